from fastapi import APIRouter

from fanari.content.vessels.queries import find_recent_yachts, find_week_cruise_calls
from fanari.content.vessels.schemas import CruiseCall, Yacht
from fanari.core.clock import CurrentTime
from fanari.core.database import open_session
from fanari.core.island_time import get_island_date
from fanari.core.schemas import IslandDate

router = APIRouter(tags=["vessels"])


@router.get("/yachts")
def list_yachts(now: CurrentTime) -> list[Yacht]:
    """Yachts seen in the last 24 hours, longest first."""
    with open_session() as session:
        return find_recent_yachts(session, now=now)


@router.get("/cruise")
def list_cruise_calls(now: CurrentTime, week: IslandDate | None = None) -> list[CruiseCall]:
    """Arrivals of the Monday-to-Sunday week that contains the date `week` (default: today)."""
    with open_session() as session:
        return find_week_cruise_calls(session, week or get_island_date(now), now=now)
