"""The statements of the write path."""

from collections.abc import Collection, Mapping, Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import (
    JSON,
    ColumnElement,
    Row,
    bindparam,
    select,
    text,
    update,
)
from sqlalchemy.orm import Session

from fanari.content.content_row import ContentRow, match_ids
from fanari.content.content_types import CONTENT_TYPES
from fanari.content.record_type import RecordType
from fanari.ingest.origin import Origin, get_editor_email, get_source_id
from fanari.ingest.type_rules import DISTINGUISHING_FIELDS

STATE_COLUMNS = {"id", "source_id", "content_hash", "is_missing", "title", "published_at"}
INSERT_ONLY_COLUMNS = {"id", "created_at"}

StoredRow = Row[Any]


def load_stored_rows(
    session: Session, record_type: RecordType, row_ids: Collection[str]
) -> dict[str, StoredRow]:
    """Load the few columns that decide whether and where a record is written."""
    model = CONTENT_TYPES[record_type].model
    column_names = STATE_COLUMNS | {DISTINGUISHING_FIELDS.get(record_type)}
    columns = [column for column in model.__table__.columns if column.name in column_names]
    rows = session.execute(select(*columns).where(match_ids(model.id, row_ids)))
    return {row.id: row for row in rows}


def upsert_rows(
    session: Session, model: type[ContentRow], rows: Sequence[Mapping[str, object]]
) -> None:
    """Write the columns named in `rows`. The editors' columns are not among them."""
    table_name = model.__tablename__
    column_list = ", ".join(f'"{name}"' for name in rows[0])
    assignments = ", ".join(
        f'"{name}" = excluded."{name}"' for name in rows[0] if name not in INSERT_ONLY_COLUMNS
    )
    # Written as text, because SQLAlchemy compiles its own ON CONFLICT construct at every call.
    statement = text(f"""
        INSERT INTO {table_name} ({column_list})
        SELECT {column_list} FROM json_populate_recordset(NULL::{table_name}, :rows)
        ON CONFLICT (id) DO UPDATE
        SET {assignments}, is_missing = false, version = {table_name}.version + 1
    """)
    session.execute(statement.bindparams(bindparam("rows", rows, JSON)))


def update_rows(
    session: Session,
    model: type[ContentRow],
    condition: ColumnElement[bool],
    values: Mapping[str, object],
    *,
    origin: Origin,
    now: datetime,
) -> list[str]:
    """Set `values` on the rows that match `condition`, record who did, and return their ids."""
    statement = (
        update(model)
        .where(condition)
        .values(
            **values, version=model.version + 1, changed_at=now, changed_by=get_editor_email(origin)
        )
        .returning(model.id)
    )
    return list(session.scalars(statement))


def mark_rows_missing(
    session: Session,
    model: type[ContentRow],
    condition: ColumnElement[bool],
    *,
    origin: Origin,
    now: datetime,
) -> list[str]:
    """Hide the rows of `origin` that match `condition`. Nobody removes another's records."""
    is_own_row = (model.source_id == get_source_id(origin)) & ~model.is_missing
    return update_rows(
        session, model, is_own_row & condition, {"is_missing": True}, origin=origin, now=now
    )
