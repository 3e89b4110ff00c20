"""Compares a sheet with the stored records. An import saves exactly what its preview lists."""

from collections import Counter
from datetime import datetime, timedelta

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, true
from sqlalchemy.orm import Session

from fanari.admin.records.queries import select_existing_rows
from fanari.admin.sheets.matching import match_rows
from fanari.admin.sheets.schemas import SheetCounts, SheetPreview, SheetRowAction, SheetRowPreview
from fanari.content.content_row import ContentRow, match_ids
from fanari.content.content_types import CONTENT_TYPES
from fanari.content.events.schemas import Event
from fanari.content.locking import lock_record_type
from fanari.content.record_type import RecordType
from fanari.core.errors import ApiError
from fanari.ingest.batch import RecordBatch
from fanari.ingest.formats.sheet.layouts import SHEET_LAYOUTS
from fanari.ingest.formats.sheet.parser import Sheet, read_sheet
from fanari.ingest.formats.sheet.problems import SheetProblemCode, UnusableSheetError, build_problem
from fanari.ingest.formats.sheet.rows import SheetRow
from fanari.ingest.origin import EditorOrigin
from fanari.ingest.save_records import save_records
from fanari.ingest.type_rules import PERIOD_FIELDS

MAX_ISLAND_DAY_LENGTH = timedelta(hours=25)


def read_uploaded_sheet(content: bytes, record_type: RecordType, *, now: datetime) -> Sheet:
    """Report an unusable file as a problem, so that editors see every cause in one list."""
    try:
        sheet = read_sheet(content, record_type, now=now)
    except UnusableSheetError as error:
        return Sheet(rows=[], problems=[error.problem], ignored_columns=[])
    if not sheet.rows and not sheet.problems:
        sheet.problems.append(build_problem(SheetProblemCode.NO_ROWS))
    return sheet


def load_candidate_rows(
    session: Session, record_type: RecordType, sheet_rows: list[SheetRow]
) -> dict[str, ContentRow]:
    """Load the stored rows that a sheet row could match: those of its period, or with its id."""
    if not sheet_rows:
        return {}
    model = CONTENT_TYPES[record_type].model
    is_in_period: ColumnElement[bool] = true()
    if period_field := PERIOD_FIELDS.get(record_type):
        times = [getattr(row.record, period_field) for row in sheet_rows]
        is_in_period = model.__table__.columns[period_field].between(
            min(times) - MAX_ISLAND_DAY_LENGTH, max(times) + MAX_ISLAND_DAY_LENGTH
        )
    has_sheet_id = match_ids(model.id, [row.record.get_row_id() for row in sheet_rows])
    statement = select_existing_rows(model).where(is_in_period | has_sheet_id).order_by(model.id)
    return {row.id: row for row in session.scalars(statement)}


def preview_row(sheet_row: SheetRow, stored_row: ContentRow | None) -> SheetRowPreview:
    record, action, changes = sheet_row.record, SheetRowAction.CREATE, {}
    if stored_row:
        stored_record = record.from_row(stored_row)
        changes = {
            name: value
            for name, value in record
            if name in sheet_row.stated_field_names and value != getattr(stored_record, name)
        }
        record = stored_record.model_copy(update=changes)
        action = SheetRowAction.UPDATE if changes else SheetRowAction.UNCHANGED
    return SheetRowPreview(
        worksheet=sheet_row.location.worksheet,
        row_number=sheet_row.location.row_number,
        action=action,
        changed_fields=[to_camel(name) for name in changes],
        record=record,
    )


def is_new_upcoming_event(row: SheetRowPreview, *, now: datetime) -> bool:
    is_upcoming_event = isinstance(row.record, Event) and row.record.starts_at > now
    return is_upcoming_event and row.action is SheetRowAction.CREATE


def build_preview(
    session: Session, record_type: RecordType, sheet: Sheet, *, now: datetime
) -> SheetPreview:
    stored_rows = load_candidate_rows(session, record_type, sheet.rows)
    rows = []
    problems = list(sheet.problems)
    for sheet_row in match_rows(sheet.rows, stored_rows.values(), SHEET_LAYOUTS[record_type]):
        stored_row = stored_rows.get(sheet_row.record.get_row_id())
        if stored_row and stored_row.source_id:
            code = SheetProblemCode.READ_ONLY_RECORD
            problems.append(build_problem(code, location=sheet_row.location))
        else:
            rows.append(preview_row(sheet_row, stored_row))

    action_counts = Counter(row.action for row in rows)
    return SheetPreview(
        rows=rows,
        problems=problems,
        ignored_columns=sheet.ignored_columns,
        created_count=action_counts[SheetRowAction.CREATE],
        updated_count=action_counts[SheetRowAction.UPDATE],
        unchanged_count=action_counts[SheetRowAction.UNCHANGED],
        new_upcoming_event_count=sum(is_new_upcoming_event(row, now=now) for row in rows),
    )


def save_sheet(
    session: Session, record_type: RecordType, sheet: Sheet, *, origin: EditorOrigin, now: datetime
) -> SheetCounts:
    lock_record_type(session, record_type)
    preview = build_preview(session, record_type, sheet, now=now)
    if problem_count := len(preview.problems):
        detail = f"nothing was saved (problem_count={problem_count}); the preview lists each"
        raise ApiError(422, "sheet_has_problems", detail, values={"problemCount": problem_count})
    changed_rows = [row for row in preview.rows if row.action is not SheetRowAction.UNCHANGED]
    batch = RecordBatch(records=[row.record for row in changed_rows])
    save_records(session, record_type, batch, origin=origin, now=now)
    return preview
