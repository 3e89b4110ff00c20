import csv
import re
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
WORD_BYTES = re.compile(rb"[A-Za-z\x80-\xff]+")
# The two Windows code pages use the same bytes for accented Latin letters and for Greek ones.
CODE_PAGE_LETTER = re.compile("[À-ÖØ-öø-ÿΆ-ώ]")
PLAUSIBLE_LETTER_PAIR = re.compile("[Ά-ώ]{2}|[A-Za-z][À-ÿ]|[À-ÿ][A-Za-z]")


def decode_csv(content: bytes) -> str:
    # English headers and values would outweigh the few Greek words of a short sheet.
    sample = b" ".join(word for word in WORD_BYTES.findall(content) if not word.isascii())
    detection = chardet.detect(sample, max_bytes=MAX_SHEET_BYTES, include_encodings=ENCODINGS)
    encoding = detection["encoding"] or "utf-8"
    try:
        text = content.decode(encoding)
    except UnicodeDecodeError as error:
        raise UnusableSheetError(build_problem(SheetProblemCode.FILE_UNREADABLE)) from error
    if encoding.startswith("Windows-") and has_only_ambiguous_letters(text):
        raise UnusableSheetError(build_problem(SheetProblemCode.AMBIGUOUS_ENCODING))
    return text


def has_only_ambiguous_letters(text: str) -> bool:
    return bool(CODE_PAGE_LETTER.search(text)) and not PLAUSIBLE_LETTER_PAIR.search(text)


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
