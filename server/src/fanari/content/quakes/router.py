from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Query, Response
from pydantic_core import to_json

from fanari.content.content_row import get_visible_row
from fanari.content.freshness import set_freshness_header
from fanari.content.quakes.models import QuakeRow
from fanari.content.quakes.queries import find_quakes
from fanari.content.quakes.schemas import Quake
from fanari.content.record import RecordId
from fanari.content.record_type import RecordType
from fanari.core.clock import CurrentTime
from fanari.core.database import open_session
from fanari.core.errors import describe_errors
from fanari.core.schemas import UtcDateTime

DEFAULT_PERIOD = timedelta(days=30)

router = APIRouter(tags=["quakes"])


@router.get("/quakes", response_model=list[Quake])
def list_quakes(
    now: CurrentTime,
    since: UtcDateTime | None = None,
    min_magnitude: Annotated[float | None, Query(alias="minMag", ge=-3, le=10)] = None,
    limit: Annotated[int | None, Query(ge=1, le=100_000)] = None,
) -> Response:
    """Earthquakes from `since` (default: 30 days ago), newest first."""
    with open_session() as session:
        quakes = find_quakes(
            session, since=since or now - DEFAULT_PERIOD, min_magnitude=min_magnitude, limit=limit
        )
        response = Response(to_json(quakes), media_type="application/json")
        set_freshness_header(response, session, RecordType.QUAKES)
        return response


@router.get("/quakes/{quake_id}", responses=describe_errors(404))
def get_quake(quake_id: RecordId) -> Quake:
    with open_session() as session:
        return Quake.from_row(get_visible_row(session, QuakeRow, quake_id))
