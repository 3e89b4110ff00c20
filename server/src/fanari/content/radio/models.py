from datetime import datetime

from sqlalchemy.orm import Mapped

from fanari.content.content_row import ContentRow


class RadioStationRow(ContentRow):
    __tablename__ = "radio_station"

    name: Mapped[str]
    stream_url: Mapped[str]
    image_url: Mapped[str | None]


class RadioShowRow(ContentRow):
    __tablename__ = "radio_shows"

    title: Mapped[str]
    host: Mapped[str]
    day: Mapped[int]
    start: Mapped[str]
    end: Mapped[str]


class NowPlayingRow(ContentRow):
    __tablename__ = "now_playing"

    title: Mapped[str]
    artist: Mapped[str | None]
    updated_at: Mapped[datetime]
