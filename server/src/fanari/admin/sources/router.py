from typing import Annotated

from fastapi import APIRouter, Path
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from fanari.admin.sources.schemas import PollReport, SourceChange, SourceFormatUsage, SourcePreview
from fanari.core.clock import CurrentTime
from fanari.core.database import open_session
from fanari.core.errors import ApiError, describe_errors
from fanari.core.http_client import FetchError
from fanari.ingest.models import SourceRow
from fanari.ingest.polling import poll_source_now
from fanari.ingest.preview import preview_source
from fanari.ingest.schemas import SourceDefinition, SourceStatus
from fanari.ingest.source_formats import SOURCE_FORMATS
from fanari.ingest.sources import (
    add_source,
    configure_source,
    find_sources,
    get_source,
    remove_source,
)

PREVIEW_SIZE = 20
MAX_DATABASE_INTEGER = 2**31 - 1

SourceId = Annotated[int, Path(ge=1, le=MAX_DATABASE_INTEGER)]

router = APIRouter()


def merge_source_change(source: SourceRow, change: SourceChange) -> SourceDefinition:
    values = change.model_dump(exclude_none=True)
    # A form that sends the displayed URL back must not replace the credentials with their mask.
    if change.url == source.display_url:
        del values["url"]
    try:
        return SourceDefinition(**SourceDefinition.model_validate(source).model_dump() | values)
    except ValidationError as error:
        items = [{**item, "loc": ("body", *item["loc"])} for item in error.errors()]
        raise RequestValidationError(items) from error


@router.get("/source-formats")
def list_source_formats() -> list[SourceFormatUsage]:
    return [
        SourceFormatUsage(
            format=name,
            record_types=list(usage.record_types),
            option_names=list(usage.option_names),
        )
        for name, usage in SOURCE_FORMATS.items()
    ]


@router.post("/source-previews", responses=describe_errors(424))
def preview_source_records(definition: SourceDefinition, now: CurrentTime) -> SourcePreview:
    """Fetches the source and saves nothing. A 424 has a `FetchErrorCode` as its code."""
    try:
        batch = preview_source(definition, now=now)
    except FetchError as error:
        raise ApiError(424, error.code, str(error)) from error
    return SourcePreview(
        records=batch.records[:PREVIEW_SIZE],
        record_count=len(batch.records),
        skipped_items=batch.skipped_items[:PREVIEW_SIZE],
        skipped_count=len(batch.skipped_items),
    )


@router.get("/sources")
def list_sources() -> list[SourceStatus]:
    with open_session() as session:
        return [SourceStatus.model_validate(source) for source in find_sources(session)]


@router.post("/sources", status_code=201, responses=describe_errors(409))
def create_source(definition: SourceDefinition, now: CurrentTime) -> SourceStatus:
    """Error: `source_exists`, for a second source of a type that takes one."""
    with open_session() as session:
        return SourceStatus.model_validate(add_source(session, definition, now=now))


@router.patch("/sources/{source_id}", responses=describe_errors(404))
def update_source(source_id: SourceId, change: SourceChange, now: CurrentTime) -> SourceStatus:
    with open_session() as session:
        source = get_source(session, source_id)
        configure_source(source, merge_source_change(source, change), now=now)
        return SourceStatus.model_validate(source)


@router.delete("/sources/{source_id}", status_code=204, responses=describe_errors(404))
def delete_source(source_id: SourceId) -> None:
    """The source's records stay published, and become editable."""
    with open_session() as session:
        remove_source(session, source_id)


@router.post("/sources/{source_id}/poll", responses=describe_errors(404, 409))
def poll_source(source_id: SourceId) -> PollReport:
    """Answers when the poll has finished. Error: `poll_in_progress`."""
    outcome = poll_source_now(source_id)
    if outcome is None:
        raise ApiError(409, "poll_in_progress", f"another poll is running (source_id={source_id})")
    with open_session() as session:
        source = SourceStatus.model_validate(get_source(session, source_id))
    return PollReport(
        source=source,
        created_count=outcome.created_count,
        updated_count=outcome.updated_count,
        removed_count=outcome.removed_count,
        skipped_count=outcome.skipped_count,
    )
