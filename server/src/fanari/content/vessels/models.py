from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from fanari.content.content_row import ContentRow


class YachtRow(ContentRow):
    __tablename__ = "yachts"

    name: Mapped[str]
    photo_url: Mapped[str | None]
    length_m: Mapped[float]
    flag: Mapped[str]
    area: Mapped[str]
    seen_at: Mapped[datetime] = mapped_column(index=True)


class CruiseCallRow(ContentRow):
    __tablename__ = "cruise_calls"

    ship: Mapped[str]
    photo_url: Mapped[str | None]
    line: Mapped[str]
    capacity: Mapped[int]
    arrive_at: Mapped[datetime] = mapped_column(index=True)
    depart_at: Mapped[datetime]
