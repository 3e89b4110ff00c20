"""The `sheet` format: a CSV or XLSX file with one record in each row."""

from dataclasses import dataclass
from datetime import datetime
from itertools import islice

from fanari.content.record_type import RecordType
from fanari.ingest.batch import RecordBatch
from fanari.ingest.formats.parsing import ParseContext, add_item, infer_coverage, skip_item
from fanari.ingest.formats.sheet.header import Header, Table, find_tables
from fanari.ingest.formats.sheet.layouts import SHEET_LAYOUTS
from fanari.ingest.formats.sheet.limits import MAX_DATA_ROWS, MAX_SHEET_BYTES, MAX_SHEET_MEGABYTES
from fanari.ingest.formats.sheet.problems import (
    SheetProblem,
    SheetProblemCode,
    UnusableSheetError,
    build_problem,
)
from fanari.ingest.formats.sheet.row_identity import assign_natural_ids, build_duplicate_key
from fanari.ingest.formats.sheet.rows import SheetRow, parse_row
from fanari.ingest.formats.sheet.spellings import TOTAL_LABELS
from fanari.ingest.formats.sheet.table import TextRow, normalize_spelling

FILE_TOO_LARGE = build_problem(
    SheetProblemCode.FILE_TOO_LARGE, {"maxMegabytes": MAX_SHEET_MEGABYTES}
)
TOO_MANY_ROWS = build_problem(SheetProblemCode.TOO_MANY_ROWS, {"maxRows": MAX_DATA_ROWS})


@dataclass(frozen=True)
class Sheet:
    rows: list[SheetRow]
    problems: list[SheetProblem]
    ignored_columns: list[str]


def read_data_rows(tables: list[Table]) -> list[tuple[TextRow, Header]]:
    all_rows = (
        (row, table.header)
        for table in tables
        for row in table.rows
        # A sheet made for printing repeats its header on each page.
        if row.cells != table.header.row.cells
    )
    rows = list(islice(all_rows, MAX_DATA_ROWS + 1))
    if len(rows) > MAX_DATA_ROWS:
        raise UnusableSheetError(TOO_MANY_ROWS)
    return rows


def is_total_row(row: TextRow, problems: list[SheetProblem]) -> bool:
    first_text = next(filter(None, row.cells))
    is_incomplete = any(problem.code is SheetProblemCode.VALUE_MISSING for problem in problems)
    return is_incomplete and normalize_spelling(first_text) in TOTAL_LABELS


def build_duplicate_problem(row: SheetRow, first_row: SheetRow) -> SheetProblem:
    return build_problem(
        SheetProblemCode.DUPLICATE_ROW,
        {"firstRowNumber": first_row.location.row_number},
        location=row.location,
    )


def reject_month_first_dates(problems: list[SheetProblem]) -> None:
    """One date such as 7/25 shows that the file's other dates, such as 7/5, were misread."""
    for problem in problems:
        if problem.code is SheetProblemCode.MONTH_FIRST_DATE:
            raise UnusableSheetError(problem)


def read_sheet(content: bytes, record_type: RecordType, *, now: datetime) -> Sheet:
    """Raises UnusableSheetError if no row of the file can be trusted."""
    if len(content) > MAX_SHEET_BYTES:
        raise UnusableSheetError(FILE_TOO_LARGE)
    layout = SHEET_LAYOUTS[record_type]
    tables = find_tables(content, layout)

    rows_by_key: dict[tuple[str, ...], SheetRow] = {}
    problems: list[SheetProblem] = []
    for text_row, header in read_data_rows(tables):
        result = parse_row(text_row, header, record_type, now=now)
        if not isinstance(result, SheetRow):
            problems += [] if is_total_row(text_row, result) else result
        elif (key := build_duplicate_key(result, layout)) in rows_by_key:
            problems.append(build_duplicate_problem(result, rows_by_key[key]))
        else:
            rows_by_key[key] = result
    reject_month_first_dates(problems)

    ignored_headers = [text for table in tables for text in table.header.get_ignored_headers()]
    return Sheet(
        rows=assign_natural_ids(list(rows_by_key.values()), layout),
        problems=problems,
        ignored_columns=list(dict.fromkeys(ignored_headers)),
    )


def parse_sheet(content: bytes, context: ParseContext) -> RecordBatch:
    sheet = read_sheet(content, context.record_type, now=context.now)
    batch = RecordBatch()
    for problem in sheet.problems:
        skip_item(batch, problem.describe_row(), problem.describe_cause())
    for row in sheet.rows:
        label = f"row {row.location.row_number}"
        add_item(batch, row.record.model_dump(), label=label, context=context)
    batch.coverage = infer_coverage(batch, context)
    return batch
