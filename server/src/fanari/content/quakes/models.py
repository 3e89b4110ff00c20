from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from fanari.content.content_row import ContentRow


class QuakeRow(ContentRow):
    __tablename__ = "quakes"

    magnitude: Mapped[float]
    lat: Mapped[float]
    lon: Mapped[float]
    depth_km: Mapped[float | None]
    place: Mapped[str]
    occurred_at: Mapped[datetime] = mapped_column(index=True)
