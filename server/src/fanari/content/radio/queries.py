from sqlalchemy.orm import Session

from fanari.content.content_row import select_visible_rows
from fanari.content.radio.models import NowPlayingRow, RadioShowRow, RadioStationRow
from fanari.content.radio.schemas import NowPlaying, RadioShow, RadioStation


def find_radio_station(session: Session) -> RadioStation | None:
    row = session.scalar(select_visible_rows(RadioStationRow))
    return RadioStation.from_row(row) if row else None


def find_radio_shows(session: Session) -> list[RadioShow]:
    statement = select_visible_rows(RadioShowRow).order_by(
        RadioShowRow.day, RadioShowRow.start, RadioShowRow.id
    )
    return [RadioShow.from_row(row) for row in session.scalars(statement)]


def find_now_playing(session: Session) -> NowPlaying | None:
    row = session.scalar(select_visible_rows(NowPlayingRow))
    return NowPlaying.from_row(row) if row else None
