"""Reads a source that is one document, with a conditional request."""

from collections.abc import Iterator, Mapping
from datetime import datetime, timedelta
from http import HTTPStatus

from pydantic import BaseModel

from fanari.ingest.batch import RecordBatch
from fanari.ingest.formats.parsing import require_valid_item
from fanari.ingest.readers.reading import PollContext, PollStep

# An unchanged document still gives new records as time passes: a calendar's window moves.
MAX_VALIDATOR_AGE = timedelta(hours=1)


class DocumentCursor(BaseModel):
    conditional_headers: dict[str, str] = {}
    fetched_at: datetime | None = None


def read_document(poll: PollContext) -> Iterator[PollStep]:
    now = poll.parse_context.now
    cursor = DocumentCursor.model_validate(poll.cursor)
    is_recent = cursor.fetched_at is not None and now - cursor.fetched_at < MAX_VALIDATOR_AGE
    response = poll.fetch_url(poll.url, cursor.conditional_headers if is_recent else None)
    if response.status_code == HTTPStatus.NOT_MODIFIED:
        yield PollStep(RecordBatch(), dict(poll.cursor), is_partial=True)
        return
    cursor = DocumentCursor(
        conditional_headers=build_conditional_headers(response.headers), fetched_at=now
    )
    yield PollStep(require_valid_item(poll.parse_response(response)), cursor.model_dump())


def build_conditional_headers(response_headers: Mapping[str, str]) -> dict[str, str]:
    headers = {"If-None-Match": response_headers.get("etag")}
    # A document modified in the second of the response can change again within that second.
    if response_headers.get("last-modified") != response_headers.get("date"):
        headers["If-Modified-Since"] = response_headers.get("last-modified")
    return {name: value for name, value in headers.items() if value and value.isascii()}
