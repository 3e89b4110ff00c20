import csv
from collections.abc import Iterator
from io import StringIO

import chardet

from fanari.ingest.formats.sheet.limits import MAX_COLUMNS, MAX_SHEET_BYTES
from fanari.ingest.formats.sheet.problems import (
    RowLocation,
    SheetProblemCode,
    UnusableSheetError,
    build_problem,
)
from fanari.ingest.formats.sheet.table import TextRow, clean_cells

ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "cp1252", "cp1253"]
DELIMITERS = (",", ";", "\t", "|")


def decode_csv(content: bytes) -> str:
    detection = chardet.detect(content, max_bytes=MAX_SHEET_BYTES, include_encodings=ENCODINGS)
    try:
        return content.decode(detection["encoding"] or "utf-8")
    except UnicodeDecodeError as error:
        raise UnusableSheetError(build_problem(SheetProblemCode.FILE_UNREADABLE)) from error


def read_csv_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[TextRow]:
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict
    )
    row_number = 0
    try:
        for row_number, raw_cells in enumerate(reader, start=1):
            if any(raw_cells) and any(cells := clean_cells(raw_cells[:MAX_COLUMNS])):
                yield TextRow(RowLocation(None, row_number), cells)
    except csv.Error as error:
        location = RowLocation(None, row_number + 1)
        problem = build_problem(SheetProblemCode.INVALID_QUOTES, location=location)
        raise UnusableSheetError(problem) from error
