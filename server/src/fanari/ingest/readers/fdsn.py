"""Queries an FDSN event service for the region: the last day, and periodically the last month."""

from collections.abc import Iterator
from datetime import datetime, timedelta

from httpx2 import URL
from pydantic import BaseModel

from fanari.core.island import QUAKE_REGION
from fanari.ingest.batch import RecordBatch
from fanari.ingest.formats.parsing import require_valid_item
from fanari.ingest.readers.reading import PollContext, PollStep

TRAILING_WINDOW = timedelta(hours=24)
FULL_WINDOW = timedelta(days=30)
FULL_PASS_INTERVAL = timedelta(minutes=10)
# A quiet day may hold only events that have no magnitude yet. More than this, with no valid one,
# means that the service's format changed, which must not look like a day without earthquakes.
MAX_INCOMPLETE_EVENTS = 2
# A URL from a service's query builder has these, and they conflict with the ones set here.
OVERRIDDEN_PARAMETERS = [
    "start",
    "end",
    "endtime",
    "minlat",
    "maxlat",
    "minlon",
    "maxlon",
    "nodata",
]


class FdsnCursor(BaseModel):
    full_pass_at: datetime | None = None


def read_fdsn_service(poll: PollContext) -> Iterator[PollStep]:
    now = poll.parse_context.now
    cursor = FdsnCursor.model_validate(poll.cursor)
    is_full_pass_due = not cursor.full_pass_at or now - cursor.full_pass_at >= FULL_PASS_INTERVAL
    # The trailing window and the attempt are saved first, so a failing full pass delays no alert.
    if is_full_pass_due:
        cursor.full_pass_at = now
    yield PollStep(fetch_events(poll, now - TRAILING_WINDOW), cursor.model_dump(), is_partial=True)
    if is_full_pass_due:
        yield PollStep(fetch_events(poll, now - FULL_WINDOW), cursor.model_dump())


def fetch_events(poll: PollContext, start_time: datetime) -> RecordBatch:
    batch = poll.parse_response(poll.fetch_url(build_query_url(poll.url, start_time)))
    return require_valid_item(batch) if len(batch.skipped_items) > MAX_INCOMPLETE_EVENTS else batch


def build_query_url(source_url: str, start_time: datetime) -> str:
    url = URL(source_url)
    for name in OVERRIDDEN_PARAMETERS:
        url = url.copy_remove_param(name)
    parameters = {
        "format": "text",
        "orderby": "time",
        "starttime": f"{start_time:%Y-%m-%dT%H:%M:%S}",
        "minlatitude": str(QUAKE_REGION.min_lat),
        "maxlatitude": str(QUAKE_REGION.max_lat),
        "minlongitude": str(QUAKE_REGION.min_lon),
        "maxlongitude": str(QUAKE_REGION.max_lon),
    }
    return str(url.copy_merge_params(parameters))
