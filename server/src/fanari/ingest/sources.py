from datetime import datetime

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from fanari.content.content_types import CONTENT_TYPES
from fanari.content.locking import lock_record_type
from fanari.core.errors import ApiError, NotFoundError
from fanari.ingest.models import SourceRow
from fanari.ingest.schemas import SourceDefinition
from fanari.ingest.type_rules import DEFAULT_INTERVAL_SECONDS, INTERVAL_SECONDS, MULTI_SOURCE_TYPES


def find_sources(session: Session) -> list[SourceRow]:
    return list(session.scalars(select(SourceRow).order_by(SourceRow.id)))


def get_source(session: Session, source_id: int) -> SourceRow:
    source = session.get(SourceRow, source_id)
    if source is None:
        raise NotFoundError("source", source_id)
    return source


def add_source(session: Session, definition: SourceDefinition, *, now: datetime) -> SourceRow:
    """Create the source, or apply `definition` to the one that has its type and URL."""
    record_type = definition.record_type
    lock_record_type(session, record_type)
    sources = [source for source in find_sources(session) if source.record_type is record_type]
    source = next((source for source in sources if source.url == definition.url), None)
    if source is None:
        if sources and record_type not in MULTI_SOURCE_TYPES:
            detail = f"type {record_type} takes one source and has it (source_id={sources[0].id})"
            raise ApiError(409, "source_exists", detail)
        source = SourceRow(record_type=record_type)
        session.add(source)
    configure_source(source, definition, now=now)
    session.flush()
    if record_type not in MULTI_SOURCE_TYPES:
        reassign_orphaned_rows(session, source)
    return source


def reassign_orphaned_rows(session: Session, source: SourceRow) -> None:
    """Give `source` the unedited rows of a removed source, so that it hides those it does not list.

    Otherwise a change of agency would show each earthquake twice, under two ids.
    """
    model = CONTENT_TYPES[source.record_type].model
    is_orphaned = model.source_id.is_(None) & model.changed_by.is_(None)
    session.execute(update(model).where(is_orphaned).values(source_id=source.id))


def configure_source(source: SourceRow, definition: SourceDefinition, *, now: datetime) -> None:
    """Apply all of `definition` but its type. An equal definition changes nothing."""
    interval_seconds = definition.interval_seconds or INTERVAL_SECONDS.get(
        source.record_type, DEFAULT_INTERVAL_SECONDS
    )
    if source.interval_seconds != interval_seconds:
        source.interval_seconds = interval_seconds
        source.next_poll_at = now
    reader_settings = (definition.url, definition.format, definition.options)
    if (source.url, source.format, source.options) != reader_settings:
        source.url, source.format, source.options = reader_settings
        # Everything is read again, and a poll that is running with the old settings is void.
        source.cursor = {}
        source.leased_until = None
        # The next poll counts as the first, or another calendar's events would all alert.
        source.last_success_at = None
        source.next_poll_at = now


def remove_source(session: Session, source_id: int) -> None:
    """Stop polling the source. Its records stay published, and become editable."""
    source = get_source(session, source_id)
    lock_record_type(session, source.record_type)
    session.delete(source)
    session.flush()


def request_poll(session: Session, source_id: int, *, now: datetime) -> None:
    source = get_source(session, source_id)
    source.next_poll_at = min(source.next_poll_at, now)
