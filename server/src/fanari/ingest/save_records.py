"""The one write path of polls, forms and sheet imports."""

import hashlib
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field, replace
from datetime import datetime

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from fanari.alerts.triggers import create_alerts
from fanari.content.articles.ranking import assign_priorities
from fanari.content.content_row import match_ids
from fanari.content.content_types import CONTENT_TYPES
from fanari.content.freshness import mark_data_updated
from fanari.content.locking import lock_record_type
from fanari.content.record import Record
from fanari.content.record_type import RecordType
from fanari.core.change_events import publish_change_after_commit
from fanari.core.errors import NotFoundError
from fanari.ingest.absence import build_absence_condition
from fanari.ingest.batch import RecordBatch, SkippedItem
from fanari.ingest.editor_input import prepare_editor_batch
from fanari.ingest.hidden_beaches import find_hidden_beaches, restore_hidden_beaches
from fanari.ingest.models import SourceRow
from fanari.ingest.origin import EditorOrigin, Origin, SourceOrigin, get_editor_email, get_source_id
from fanari.ingest.ownership import assign_row, expand_row_ids
from fanari.ingest.screening import screen_batch
from fanari.ingest.stored_rows import (
    load_stored_rows,
    mark_rows_missing,
    update_rows,
    upsert_rows,
)
from fanari.ingest.type_rules import UNHASHED_FIELDS

CHUNK_SIZE = 500


@dataclass
class SaveResult:
    created_ids: list[str] = field(default_factory=list)
    # Includes the records that reappeared.
    updated_ids: list[str] = field(default_factory=list)
    removed_ids: list[str] = field(default_factory=list)
    unchanged_count: int = 0
    skipped_items: list[SkippedItem] = field(default_factory=list)


def save_records(
    session: Session, record_type: RecordType, batch: RecordBatch, *, origin: Origin, now: datetime
) -> SaveResult:
    """Store what `batch` changes, with its ranking and alerts, in the session's transaction."""
    lock_record_type(session, record_type)
    if isinstance(origin, EditorOrigin):
        batch = prepare_editor_batch(session, record_type, batch)
    batch = screen_batch(batch)
    is_ranking_poll = record_type is RecordType.BEACH_RANKS and isinstance(origin, SourceOrigin)
    hidden_beaches = find_hidden_beaches(session) if is_ranking_poll else []

    result = SaveResult(skipped_items=list(batch.skipped_items))
    for start in range(0, len(batch.records), CHUNK_SIZE):
        chunk = replace(batch, records=batch.records[start : start + CHUNK_SIZE])
        write_chunk(session, record_type, chunk, result, origin=origin, now=now)
    result.removed_ids = remove_records(session, record_type, batch, origin=origin, now=now)
    if hidden_beaches:
        restore_hidden_beaches(session, hidden_beaches, result.created_ids + result.updated_ids)

    changed_ids = result.created_ids + result.updated_ids + result.removed_ids
    finish_write(session, record_type, changed_ids, origin=origin, now=now)
    return result


def apply_override(
    session: Session,
    record_type: RecordType,
    row_id: str,
    values: Mapping[str, object],
    *,
    origin: EditorOrigin,
    now: datetime,
) -> None:
    """Set editors' columns, such as is_hidden, on a record of any origin."""
    lock_record_type(session, record_type)
    if not load_stored_rows(session, record_type, [row_id]):
        raise NotFoundError(f"record of {record_type}", row_id)
    model = CONTENT_TYPES[record_type].model
    columns = model.__table__.columns
    differs = or_(*(columns[name].is_distinct_from(value) for name, value in values.items()))
    condition = (model.id == row_id) & differs
    changed_ids = update_rows(session, model, condition, values, origin=origin, now=now)
    finish_write(session, record_type, changed_ids, origin=origin, now=now)


def calculate_content_hash(record_type: RecordType, record: Record) -> str:
    content = record.model_dump_json(exclude=UNHASHED_FIELDS.get(record_type))
    return hashlib.sha256(content.encode()).hexdigest()


def write_chunk(
    session: Session,
    record_type: RecordType,
    chunk: RecordBatch,
    result: SaveResult,
    *,
    origin: Origin,
    now: datetime,
) -> None:
    """Upsert the records of `chunk` that differ from their rows, and add them to `result`."""
    record_ids = [record.get_row_id() for record in chunk.records]
    row_ids = expand_row_ids(record_type, record_ids, origin)
    stored_rows = load_stored_rows(session, record_type, row_ids)
    source_id = get_source_id(origin)
    authorship = {"source_id": source_id, "changed_at": now, "changed_by": get_editor_email(origin)}

    new_rows = []
    for record_id, parsed_record in zip(record_ids, chunk.records, strict=True):
        record = assign_row(record_type, parsed_record, stored_rows, origin)
        if record is None:
            reason = "another source supplies this record"
            result.skipped_items.append(
                SkippedItem(label=record_id, reason=reason, record_id=record_id)
            )
            continue
        row_id = record.get_row_id()
        row = stored_rows.get(row_id)
        if row and record_id in chunk.undated_ids:
            record = record.model_copy(update={"published_at": row.published_at})
        content_hash = calculate_content_hash(record_type, record)
        is_listed = row and row.source_id == source_id and not row.is_missing
        if row and is_listed and row.content_hash == content_hash:
            result.unchanged_count += 1
            continue
        (result.updated_ids if row else result.created_ids).append(row_id)
        new_rows.append(
            record.model_dump() | authorship | {"id": row_id, "content_hash": content_hash}
        )
    if new_rows:
        upsert_rows(session, CONTENT_TYPES[record_type].model, new_rows)


def remove_records(
    session: Session, record_type: RecordType, batch: RecordBatch, *, origin: Origin, now: datetime
) -> list[str]:
    model = CONTENT_TYPES[record_type].model
    conditions = []
    if batch.withdrawn_ids:
        withdrawn_row_ids = expand_row_ids(record_type, batch.withdrawn_ids, origin)
        conditions.append(match_ids(model.id, withdrawn_row_ids))
    if (is_absent := build_absence_condition(record_type, batch, origin)) is not None:
        conditions.append(is_absent)
    if not conditions:
        return []
    return mark_rows_missing(session, model, or_(*conditions), origin=origin, now=now)


def finish_write(
    session: Session,
    record_type: RecordType,
    changed_ids: Sequence[str],
    *,
    origin: Origin,
    now: datetime,
) -> None:
    """Run the steps that follow every change of content."""
    if not changed_ids:
        return
    if record_type is RecordType.ARTICLES:
        assign_priorities(session, changed_ids, now=now)
    create_alerts(session, record_type, changed_ids, now=now, announce_events=origin.should_alert)
    # With a source, only a successful poll counts: an edit must not mask a dead source.
    if isinstance(origin, EditorOrigin) and not has_source(session, record_type):
        mark_data_updated(session, record_type, now=now)
    publish_change_after_commit(session, record_type)


def has_source(session: Session, record_type: RecordType) -> bool:
    return bool(session.scalar(select(exists().where(SourceRow.record_type == record_type))))
