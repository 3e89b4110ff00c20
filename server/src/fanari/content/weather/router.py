from fastapi import APIRouter

from fanari.content.weather.queries import find_latest_weather
from fanari.content.weather.schemas import Weather
from fanari.core.clock import CurrentTime
from fanari.core.database import open_session
from fanari.core.island_time import get_island_date

router = APIRouter(tags=["weather"])


@router.get("/weather")
def get_weather(now: CurrentTime) -> Weather | None:
    """Today's weather or, until it is published, the latest earlier day's."""
    with open_session() as session:
        return find_latest_weather(session, up_to=get_island_date(now))
