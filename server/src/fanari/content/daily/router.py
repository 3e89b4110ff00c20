from fastapi import APIRouter

from fanari.content.daily.queries import find_daily_info, find_past_words
from fanari.content.daily.schemas import DailyInfo
from fanari.core.clock import CurrentTime
from fanari.core.database import open_session
from fanari.core.island_time import get_island_date
from fanari.core.schemas import PageNumber

router = APIRouter(tags=["daily"])


@router.get("/daily")
def get_daily_info(now: CurrentTime) -> DailyInfo | None:
    """Today's name days and word. Missing names are computed, and a missing word is reused."""
    with open_session() as session:
        return find_daily_info(session, get_island_date(now))


@router.get("/daily/archive")
def list_daily_archive(now: CurrentTime, page: PageNumber = 1) -> list[DailyInfo]:
    """The words scheduled before today, newest first, 100 a page."""
    with open_session() as session:
        return find_past_words(session, today=get_island_date(now), page=page)
