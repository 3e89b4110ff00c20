"""Finds the tables of a file: a header row, under any title, and the rows that follow it."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from fanari.ingest.formats.sheet.csv_reader import DELIMITERS, decode_csv, read_csv_rows
from fanari.ingest.formats.sheet.layouts import SheetLayout
from fanari.ingest.formats.sheet.limits import MAX_TITLE_ROWS
from fanari.ingest.formats.sheet.problems import SheetProblemCode, UnusableSheetError, build_problem
from fanari.ingest.formats.sheet.table import TextRow, normalize_spelling

# A worksheet with fewer known headers than this holds something else, such as notes.
MIN_KNOWN_HEADER_COUNT = 3
ZIP_SIGNATURE = b"PK\x03\x04"


@dataclass(frozen=True)
class Header:
    row: TextRow
    # One entry per cell: None where the header names no field.
    field_names: list[str | None]
    missing_headers: list[str]

    def count_known_headers(self) -> int:
        return len(set(self.field_names) - {None})

    def get_ignored_headers(self) -> list[str]:
        columns = zip(self.row.cells, self.field_names, strict=True)
        return [text for text, field_name in columns if text and not field_name]


@dataclass(frozen=True)
class Table:
    header: Header
    rows: Iterator[TextRow]


def match_header(row: TextRow, layout: SheetLayout) -> Header:
    names = {normalize_spelling(column.field_name): column.field_name for column in layout.columns}
    field_names = [names.get(normalize_spelling(cell)) for cell in row.cells]
    missing_headers = [
        column.header
        for column in layout.columns
        if column.is_required and column.field_name not in field_names
    ]
    return Header(row, field_names, missing_headers)


def find_header(rows: Iterator[TextRow], layout: SheetLayout) -> Header | None:
    """Consume `rows` up to the header. Without a complete one, return the closest, if any."""
    candidates = []
    for row in islice(rows, MAX_TITLE_ROWS + 1):
        header = match_header(row, layout)
        if not header.missing_headers:
            return header
        if header.count_known_headers():
            candidates.append(header)
    return max(candidates, key=Header.count_known_headers, default=None)


def read_csv(content: bytes, layout: SheetLayout) -> Iterator[TextRow]:
    """Use the delimiter that reveals the header. A title or prose would mislead `csv.Sniffer`."""
    text = decode_csv(content)

    def count_known_headers(delimiter: str) -> int:
        header = find_header(read_csv_rows(text, delimiter, is_strict=False), layout)
        return header.count_known_headers() if header else 0

    return read_csv_rows(text, max(DELIMITERS, key=count_known_headers), is_strict=True)


def read_xlsx(content: bytes) -> list[Iterator[TextRow]]:
    # openpyxl is slow to import, and most processes never read a workbook.
    from fanari.ingest.formats.sheet.xlsx_reader import read_worksheets

    return read_worksheets(content)


def validate_header(header: Header, layout: SheetLayout) -> None:
    location = header.row.location
    if header.missing_headers:
        columns = ", ".join(header.missing_headers)
        raise UnusableSheetError(
            build_problem(SheetProblemCode.COLUMNS_MISSING, {"columns": columns}, location=location)
        )
    for column in layout.columns:
        if header.field_names.count(column.field_name) > 1:
            code = SheetProblemCode.DUPLICATE_COLUMN
            raise UnusableSheetError(build_problem(code, location=location, column=column.header))


def find_tables(content: bytes, layout: SheetLayout) -> list[Table]:
    is_workbook = content.startswith(ZIP_SIGNATURE)
    worksheets = read_xlsx(content) if is_workbook else [read_csv(content, layout)]
    candidates = [
        Table(header, rows) for rows in worksheets if (header := find_header(rows, layout))
    ]
    if not candidates:
        columns = ", ".join(column.header for column in layout.columns if column.is_required)
        raise UnusableSheetError(
            build_problem(SheetProblemCode.COLUMNS_MISSING, {"columns": columns})
        )
    tables = [
        table
        for table in candidates
        if table.header.count_known_headers() >= MIN_KNOWN_HEADER_COUNT
    ] or candidates
    for table in tables:
        validate_header(table.header, layout)
    return tables
