"""An editor's changes to one record. Each goes through `save_records`."""

from dataclasses import dataclass
from datetime import datetime
from uuid import uuid4

from sqlalchemy.orm import Session

from fanari.admin.records.editable_types import EditableType
from fanari.admin.records.queries import find_row, get_row
from fanari.content.content_row import ContentRow
from fanari.content.locking import lock_record_type
from fanari.content.record import Record
from fanari.core.clock import format_utc_time
from fanari.core.errors import ApiError, ErrorValues
from fanari.ingest.batch import RecordBatch
from fanari.ingest.origin import EditorOrigin
from fanari.ingest.save_records import apply_override, save_records

# No form holds these. An article's rank is set by a promotion or a confirmation, which expire.
PRESERVED_FIELDS = {"id", "created_at", "series_id", "priority", "is_breaking"}
ASSIGNED_FIELDS = PRESERVED_FIELDS | {"updated_at"}


def generate_record_id() -> str:
    return uuid4().hex


def build_stale_version_error(row: ContentRow) -> ApiError:
    values: ErrorValues = {"changedAt": format_utc_time(row.changed_at)}
    if row.changed_by:
        values["changedBy"] = row.changed_by
    detail = f"record changed after it was read (id={row.id}, version={row.version})"
    return ApiError(409, "stale_version", detail, values=values)


@dataclass(frozen=True)
class RecordWriter:
    session: Session
    editable: EditableType
    origin: EditorOrigin
    now: datetime

    def create_record(self, draft: Record) -> ContentRow:
        lock_record_type(self.session, self.editable.record_type)
        initial_values = {"id": generate_record_id(), "created_at": self.now, "priority": 0}
        record = self.build_record(draft, initial_values)
        self.require_unused_id(record.get_row_id())
        self.save_batch(RecordBatch(records=[record]))
        return get_row(self.session, self.editable.model, record.get_row_id())

    def update_record(self, row_id: str, draft: Record, *, version: int) -> ContentRow:
        row = self.lock_row(row_id, version)
        preserved_names = PRESERVED_FIELDS & self.editable.schema.model_fields.keys()
        record = self.build_record(draft, {name: getattr(row, name) for name in preserved_names})
        if record.get_row_id() == row_id:
            self.save_batch(RecordBatch(records=[record]))
        else:
            self.move_record(row, record)
        return get_row(self.session, self.editable.model, record.get_row_id())

    def delete_record(self, row_id: str, *, version: int) -> None:
        self.withdraw_row(self.lock_row(row_id, version))

    def move_record(self, row: ContentRow, record: Record) -> None:
        """Store a record whose date, and so its row id, was edited."""
        is_hidden = row.is_hidden
        self.require_unused_id(record.get_row_id())
        self.withdraw_row(row)
        self.save_batch(RecordBatch(records=[record]))
        self.set_hidden(record.get_row_id(), is_hidden=is_hidden)

    def withdraw_row(self, row: ContentRow) -> None:
        self.save_batch(RecordBatch(withdrawn_ids={row.id}))
        # The next record of the same date reuses the row, and must not start out hidden.
        self.set_hidden(row.id, is_hidden=False)

    def build_record(self, draft: Record, preserved_values: dict[str, object]) -> Record:
        values = draft.model_dump() | preserved_values | {"updated_at": self.now}
        return self.editable.schema.model_validate(values)

    def lock_row(self, row_id: str, version: int) -> ContentRow:
        lock_record_type(self.session, self.editable.record_type)
        row = get_row(self.session, self.editable.model, row_id)
        if row.version != version:
            raise build_stale_version_error(row)
        return row

    def require_unused_id(self, row_id: str) -> None:
        if find_row(self.session, self.editable.model, row_id):
            detail = f"a record exists with id={row_id}"
            raise ApiError(409, "record_exists", detail, values={"id": row_id})

    def save_batch(self, batch: RecordBatch) -> None:
        record_type = self.editable.record_type
        save_records(self.session, record_type, batch, origin=self.origin, now=self.now)

    def set_hidden(self, row_id: str, *, is_hidden: bool) -> None:
        record_type, values = self.editable.record_type, {"is_hidden": is_hidden}
        apply_override(self.session, record_type, row_id, values, origin=self.origin, now=self.now)
