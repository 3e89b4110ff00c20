from fastapi import APIRouter

from fanari.content.beaches.queries import find_latest_ranking
from fanari.content.beaches.schemas import BeachRank
from fanari.core.clock import CurrentTime
from fanari.core.database import open_session
from fanari.core.island_time import get_island_date

router = APIRouter(tags=["beaches"])


@router.get("/beaches/top")
def list_top_beaches(now: CurrentTime) -> list[BeachRank]:
    """Today's Top 10 or, until it is published, the latest earlier one."""
    with open_session() as session:
        return find_latest_ranking(session, up_to=get_island_date(now))
