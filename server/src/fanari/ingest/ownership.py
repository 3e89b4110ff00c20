"""Decides which row stores a record when its id is already taken."""

from collections.abc import Collection, Mapping

from fanari.content.events.schemas import Event
from fanari.content.record import Record
from fanari.content.record_type import RecordType
from fanari.core.errors import ApiError
from fanari.ingest.identity import qualify_record_id
from fanari.ingest.origin import EditorOrigin, Origin, SourceOrigin
from fanari.ingest.stored_rows import StoredRow
from fanari.ingest.type_rules import DISTINGUISHING_FIELDS, MULTI_SOURCE_TYPES


def expand_row_ids(
    record_type: RecordType, record_ids: Collection[str], origin: Origin
) -> set[str]:
    """Return every row id under which `origin` may have stored `record_ids`."""
    if isinstance(origin, EditorOrigin) or record_type not in MULTI_SOURCE_TYPES:
        return set(record_ids)
    return {*record_ids, *(qualify_record_id(item, origin.id_suffix) for item in record_ids)}


def require_editable_rows(stored_rows: Collection[StoredRow]) -> None:
    for row in stored_rows:
        if row.source_id is not None:
            detail = f"record belongs to a source (id={row.id}, source_id={row.source_id})"
            raise ApiError(409, "read_only_record", detail)


def assign_row(
    record_type: RecordType, record: Record, stored_rows: Mapping[str, StoredRow], origin: Origin
) -> Record | None:
    """Return `record` with the id of the row to write, or None if another source supplies it."""
    if isinstance(origin, EditorOrigin) or record_type not in MULTI_SOURCE_TYPES:
        return record

    row = stored_rows.get(record.get_row_id())
    qualified_row = stored_rows.get(qualify_record_id(record.get_row_id(), origin.id_suffix))
    if qualified_row or (row and not is_same_record(record_type, record, row, origin)):
        record, row = qualify_record(record, origin), qualified_row
    if row and row.source_id not in (None, origin.source_id) and not row.is_missing:
        return None
    return record


def is_same_record(
    record_type: RecordType, record: Record, row: StoredRow, origin: SourceOrigin
) -> bool:
    field_names = ("title", DISTINGUISHING_FIELDS[record_type])
    return row.source_id == origin.source_id or any(
        getattr(record, name) == getattr(row, name) for name in field_names
    )


def qualify_record(record: Record, origin: SourceOrigin) -> Record:
    new_ids = {"id": qualify_record_id(record.get_row_id(), origin.id_suffix)}
    if isinstance(record, Event) and record.series_id:
        new_ids["series_id"] = qualify_record_id(record.series_id, origin.id_suffix)
    return record.model_copy(update=new_ids)
