from datetime import date, datetime
from typing import Any

from sqlalchemy import ColumnElement, Select, case, func, literal, select, text
from sqlalchemy.orm import Session

from fanari.admin.records.editable_types import EditableType
from fanari.admin.records.schemas import RecordQuery
from fanari.content.content_row import ContentRow, RowT
from fanari.core.errors import NotFoundError
from fanari.core.island_time import get_day_start, get_island_date

COMBINING_ACCENTS = "[\u0300-\u036f]"
# Knows the case of Greek letters, whatever locale the database was created with.
UNICODE_COLLATION = "und-x-icu"
MAX_SEARCH_WORDS = 8


def select_existing_rows(model: type[RowT]) -> Select[tuple[RowT]]:
    """Select the rows that editors see: hidden ones too, but not deleted ones."""
    # The write path uses bulk statements, so rows that the session already holds are stale.
    return select(model).where(~model.is_missing).execution_options(populate_existing=True)


def find_row(session: Session, model: type[RowT], row_id: str) -> RowT | None:
    return session.scalar(select_existing_rows(model).where(model.id == row_id))


def get_row(session: Session, model: type[RowT], row_id: str) -> RowT:
    row = find_row(session, model, row_id)
    if row is None:
        raise NotFoundError(f"record of {model.__tablename__}", row_id)
    return row


def normalize_for_search(expression: ColumnElement[str]) -> ColumnElement[str]:
    decomposed = func.normalize(expression, text("NFD"))
    unaccented = func.regexp_replace(decomposed, COMBINING_ACCENTS, "", "g")
    # Upper case, because lower-case sigma has two forms.
    return func.upper(unaccented.collate(UNICODE_COLLATION))


def build_search_conditions(editable: EditableType, search: str) -> list[ColumnElement[bool]]:
    columns = [editable.model.__table__.columns[name] for name in editable.search_fields]
    searched_text = normalize_for_search(func.concat_ws(" ", *columns))
    return [
        func.strpos(searched_text, normalize_for_search(literal(word))) > 0
        for word in search.split()[:MAX_SEARCH_WORDS]
    ]


def build_order(editable: EditableType, *, now: datetime) -> list[ColumnElement[Any]]:
    columns = editable.model.__table__.columns
    order: list[ColumnElement[Any]] = []
    if editable.time_field:
        time_column = columns[editable.time_field]
        if editable.is_schedule:
            today = get_island_date(now)
            start = today if time_column.type.python_type is date else get_day_start(today)
            order.append(case((time_column >= start, time_column)).nulls_last())
        order.append(time_column.desc())
    return [*order, *(columns[name] for name in editable.sort_fields), columns["id"]]


def find_row_page(
    session: Session, editable: EditableType, query: RecordQuery, *, now: datetime
) -> tuple[list[ContentRow], int]:
    """Return one page of the matching rows, and the number of matching rows."""
    matches = select_existing_rows(editable.model).where(
        *build_search_conditions(editable, query.search)
    )
    total_count = session.scalars(select(func.count()).select_from(matches.subquery())).one()
    page = (
        matches.order_by(*build_order(editable, now=now))
        .offset((query.page - 1) * query.size)
        .limit(query.size)
    )
    return list(session.scalars(page)), total_count
