from fastapi import APIRouter, Response

from fanari.content.freshness import set_freshness_header
from fanari.content.radio.queries import find_now_playing, find_radio_shows, find_radio_station
from fanari.content.radio.schemas import NowPlaying, RadioShow, RadioStation
from fanari.content.record_type import RecordType
from fanari.core.database import open_session

router = APIRouter(prefix="/radio", tags=["radio"])


@router.get("/station")
def get_radio_station() -> RadioStation | None:
    with open_session() as session:
        return find_radio_station(session)


@router.get("/schedule")
def list_radio_shows() -> list[RadioShow]:
    """The whole week, in island time."""
    with open_session() as session:
        return find_radio_shows(session)


@router.get("/now")
def get_now_playing(response: Response) -> NowPlaying | None:
    with open_session() as session:
        set_freshness_header(response, session, RecordType.NOW_PLAYING)
        return find_now_playing(session)
