import datetime as dt

from sqlalchemy.orm import Mapped, mapped_column

from fanari.content.content_row import ContentRow


class BeachColumns:
    name: Mapped[str]
    area: Mapped[str]
    photo_url: Mapped[str | None]
    description: Mapped[str | None]
    lat: Mapped[float | None]
    lon: Mapped[float | None]


class BeachRow(BeachColumns, ContentRow):
    __tablename__ = "beaches"


class BeachRankRow(BeachColumns, ContentRow):
    __tablename__ = "beach_ranks"

    date: Mapped[dt.date] = mapped_column(index=True)
    rank: Mapped[int]
    beach_id: Mapped[str]
    reason: Mapped[str]
    updated_at: Mapped[dt.datetime | None]
