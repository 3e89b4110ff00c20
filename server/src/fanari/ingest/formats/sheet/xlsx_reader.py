"""Streams a workbook's rows, so memory depends on its content and not on its cell addresses."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, time, timedelta
from io import BytesIO
from typing import Any
from zipfile import ZipFile

from openpyxl.reader.excel import ExcelReader
from openpyxl.styles.numbers import is_datetime
from openpyxl.utils.datetime import MAC_EPOCH
from openpyxl.utils.escape import unescape
from openpyxl.xml.constants import MAX_ROW

from fanari.ingest.formats.sheet.limits import (
    MAX_COLUMNS,
    MAX_UNPACKED_BYTES,
    MAX_UNPACKED_MEGABYTES,
    MAX_WORKSHEETS,
)
from fanari.ingest.formats.sheet.merged_cells import MergedCellFiller, parse_last_row_numbers
from fanari.ingest.formats.sheet.problems import (
    RowLocation,
    SheetProblemCode,
    UnusableSheetError,
    build_problem,
)
from fanari.ingest.formats.sheet.table import TextRow, clean_cells

WORKBOOK_TOO_LARGE = build_problem(
    SheetProblemCode.WORKBOOK_TOO_LARGE, {"maxMegabytes": MAX_UNPACKED_MEGABYTES}
)
TOO_MANY_WORKSHEETS = build_problem(
    SheetProblemCode.TOO_MANY_WORKSHEETS, {"maxWorksheets": MAX_WORKSHEETS}
)


@contextmanager
def report_damaged_workbook() -> Iterator[None]:
    try:
        yield
    except UnusableSheetError:
        raise
    # openpyxl lets through whatever zipfile, the XML parser or a missing key raises.
    except Exception as error:
        raise UnusableSheetError(build_problem(SheetProblemCode.FILE_UNREADABLE)) from error


def read_worksheets(content: bytes) -> list[Iterator[TextRow]]:
    """Return the rows of each visible worksheet."""
    with report_damaged_workbook():
        # zipfile stops reading a member at its declared size, so the sizes can be trusted.
        if sum(item.file_size for item in ZipFile(BytesIO(content)).filelist) > MAX_UNPACKED_BYTES:
            raise UnusableSheetError(WORKBOOK_TOO_LARGE)
        reader = ExcelReader(BytesIO(content), read_only=True, data_only=True, keep_links=False)
        reader.read()
        if len(reader.wb.worksheets) > MAX_WORKSHEETS:
            raise UnusableSheetError(TOO_MANY_WORKSHEETS)
        paths_by_title = {sheet.name: link.target for sheet, link in reader.parser.find_sheets()}
        return [
            read_rows(worksheet, reader.archive.read(paths_by_title[worksheet.title]))
            for worksheet in reader.wb.worksheets
            if worksheet.sheet_state == "visible"
        ]


def read_rows(worksheet: Any, worksheet_xml: bytes) -> Iterator[TextRow]:
    character_count = 0
    empty_row = None
    # Explicit bounds, because some programs store wrong dimensions in the file.
    rows = worksheet.iter_rows(max_row=MAX_ROW, max_col=MAX_COLUMNS)
    with report_damaged_workbook():
        filler = MergedCellFiller(parse_last_row_numbers(worksheet_xml))
        for row_number, row in enumerate(rows, start=1):
            # One object stands for all the absent rows, which can be a million.
            if row is empty_row or all(cell.value is None for cell in row):
                empty_row = row
                continue
            own_cells = [format_cell(cell.value, cell.number_format or "") for cell in row]
            raw_cells = filler.fill_row(row_number, own_cells)
            character_count += sum(map(len, raw_cells))
            if character_count > MAX_UNPACKED_BYTES:
                raise UnusableSheetError(WORKBOOK_TOO_LARGE)
            if any(cells := clean_cells(map(unescape, raw_cells))):
                yield TextRow(RowLocation(worksheet.title, row_number), cells)


def format_cell(value: object, number_format: str) -> str:
    match value:
        case None:
            return ""
        # A spreadsheet stores a typed "12 €" as the number 12 with a currency format.
        case int() | float() if "€" in number_format:
            return f"{value:.2f}".removesuffix(".00") + " €"
        case float() if value.is_integer():
            return str(int(value))
        case time():
            return format_cell(datetime.combine(MAC_EPOCH, value), number_format)
        case timedelta():
            return format_cell(MAC_EPOCH + value, number_format)
        case datetime():
            return format_date_cell(value, number_format)
        case _:
            return str(value)


def format_date_cell(value: datetime, number_format: str) -> str:
    # A cell stores a fraction of a day, so 10:00 may be read as 09:59:59.999.
    rounded_value = (value + timedelta(milliseconds=500)).replace(microsecond=0)
    # A time alone is dated at the workbook's epoch: 1900, or 1904 on old Macs.
    if rounded_value.year <= MAC_EPOCH.year:
        return f"{rounded_value:%H:%M}"
    if rounded_value.time() == time.min and is_datetime(number_format.lower()) == "date":
        return f"{rounded_value:%d/%m/%Y}"
    return f"{rounded_value:%d/%m/%Y %H:%M:%S}".removesuffix(":00")
