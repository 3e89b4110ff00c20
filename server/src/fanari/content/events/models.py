from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from fanari.content.content_row import ContentRow
from fanari.content.events.schemas import EventCategory


class EventRow(ContentRow):
    __tablename__ = "events"

    title: Mapped[str]
    category: Mapped[EventCategory]
    venue: Mapped[str]
    starts_at: Mapped[datetime] = mapped_column(index=True)
    description: Mapped[str]
    poster_url: Mapped[str | None]
    price_text: Mapped[str | None]
    created_at: Mapped[datetime]
    is_all_day: Mapped[bool]
    series_id: Mapped[str | None] = mapped_column(index=True)
