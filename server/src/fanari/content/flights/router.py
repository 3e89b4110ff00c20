from fastapi import APIRouter, Response

from fanari.content.flights.queries import find_flights
from fanari.content.flights.schemas import Flight
from fanari.content.freshness import set_freshness_header
from fanari.content.record_type import RecordType
from fanari.core.clock import CurrentTime
from fanari.core.database import open_session
from fanari.core.island_time import get_island_date
from fanari.core.schemas import IslandDate

router = APIRouter(tags=["flights"])


@router.get("/flights")
def list_flights(
    response: Response, now: CurrentTime, date: IslandDate | None = None
) -> list[Flight]:
    """Arrivals of one island date (default: today), with those delayed into it, by arrival time."""
    with open_session() as session:
        set_freshness_header(response, session, RecordType.FLIGHTS)
        return find_flights(session, date or get_island_date(now))
