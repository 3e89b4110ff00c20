from dataclasses import dataclass
from enum import StrEnum

from pydantic import Field

from fanari.core.errors import ErrorValues
from fanari.core.schemas import ApiModel
from fanari.ingest.formats.parsing import FormatError


class SheetProblemCode(StrEnum):
    # The whole file is unusable.
    FILE_TOO_LARGE = "file_too_large"
    WORKBOOK_TOO_LARGE = "workbook_too_large"
    TOO_MANY_WORKSHEETS = "too_many_worksheets"
    TOO_MANY_ROWS = "too_many_rows"
    FILE_UNREADABLE = "file_unreadable"
    AMBIGUOUS_ENCODING = "ambiguous_encoding"
    INVALID_QUOTES = "invalid_quotes"
    COLUMNS_MISSING = "columns_missing"
    DUPLICATE_COLUMN = "duplicate_column"
    MONTH_FIRST_DATE = "month_first_date"
    NO_ROWS = "no_rows"
    # One row is unusable.
    EXTRA_CELLS = "extra_cells"
    DUPLICATE_ROW = "duplicate_row"
    READ_ONLY_RECORD = "read_only_record"
    VALUE_MISSING = "value_missing"
    FORMULA_ERROR = "formula_error"
    TEXT_TOO_LONG = "text_too_long"
    INVALID_NUMBER = "invalid_number"
    NUMBER_TOO_LARGE = "number_too_large"
    INVALID_CHOICE = "invalid_choice"
    INVALID_BOOLEAN = "invalid_boolean"
    INVALID_WEEKDAY = "invalid_weekday"
    INVALID_URL = "invalid_url"
    INVALID_DATE = "invalid_date"
    INVALID_TIME = "invalid_time"
    INVALID_VALUE = "invalid_value"
    WEEKDAY_MISMATCH = "weekday_mismatch"
    DATE_MISSING = "date_missing"
    TIME_MISSING = "time_missing"
    AMBIGUOUS_TIME = "ambiguous_time"
    NONEXISTENT_TIME = "nonexistent_time"
    DEPARTURE_BEFORE_ARRIVAL = "departure_before_arrival"


MESSAGES_BY_CODE = {
    "file_too_large": "file exceeds max_megabytes={maxMegabytes}",
    "workbook_too_large": "unpacked workbook exceeds max_megabytes={maxMegabytes}",
    "too_many_worksheets": "workbook exceeds max_worksheets={maxWorksheets}",
    "too_many_rows": "file exceeds max_rows={maxRows}",
    "file_unreadable": "file is neither CSV nor XLSX without a password",
    "ambiguous_encoding": "file may be Windows-1252 or Windows-1253; save it as UTF-8 or XLSX",
    "invalid_quotes": "a quoted value is not closed, or text follows its closing quote",
    "columns_missing": "header lacks the required columns: {columns}",
    "duplicate_column": "the column occurs twice",
    "month_first_date": "{value!r} has the month first; write every date as DD/MM/YYYY",
    "no_rows": "file has no rows under its header",
    "extra_cells": "{value!r} is under no header; quote any value that contains the delimiter",
    "duplicate_row": "the row repeats row {firstRowNumber}",
    "read_only_record": "the row matches a record that belongs to a source",
    "value_missing": "a value is required",
    "formula_error": "the cell holds the formula error {value}",
    "text_too_long": "text exceeds max_length={maxLength}",
    "invalid_number": "{value!r} is not a whole number",
    "number_too_large": "{value!r} exceeds {le}",
    "invalid_choice": "{value!r} is not one of: {choices}",
    "invalid_boolean": "{value!r} is neither yes nor no",
    "invalid_weekday": "{value!r} is not one weekday",
    "invalid_url": "the value is not an http or https URL without credentials",
    "invalid_date": "{value!r} is not a date; write DD/MM/YYYY",
    "invalid_time": "{value!r} has no valid time; write HH:MM",
    "invalid_value": "{value!r} is not valid",
    "weekday_mismatch": "the date in {value!r} is on another weekday",
    "date_missing": "{value!r} needs a date; write DD/MM/YYYY HH:MM",
    "time_missing": "{value!r} needs a time; write DD/MM/YYYY HH:MM",
    "ambiguous_time": (
        "{value!r} occurs twice as the clocks go back; "
        "append {firstOffset} for the first or {secondOffset} for the second"
    ),
    "nonexistent_time": "{value!r} is skipped as the clocks go forward",
    "departure_before_arrival": "{value!r} is before the arrival",
}


@dataclass(frozen=True)
class RowLocation:
    worksheet: str | None
    row_number: int


class SheetProblem(ApiModel):
    code: SheetProblemCode
    worksheet: str | None = Field(description="Null for a CSV file.")
    row_number: int | None = Field(description="As a spreadsheet shows it. Null for the file.")
    column: str | None
    values: ErrorValues = Field(description="`value` is the cell's text; the rest depend on code.")

    def describe_cause(self) -> str:
        message = MESSAGES_BY_CODE[self.code].format(**self.values)
        return f"{self.column}: {message}" if self.column else message

    def describe_row(self) -> str:
        row_name = f"row {self.row_number}"
        return f"{self.worksheet}, {row_name}" if self.worksheet else row_name


def build_problem(
    code: SheetProblemCode,
    values: ErrorValues | None = None,
    *,
    location: RowLocation | None = None,
    column: str | None = None,
) -> SheetProblem:
    return SheetProblem(
        code=code,
        worksheet=location.worksheet if location else None,
        row_number=location.row_number if location else None,
        column=column,
        values=values or {},
    )


class UnusableSheetError(FormatError):
    def __init__(self, problem: SheetProblem) -> None:
        cause = problem.describe_cause()
        super().__init__(f"{problem.describe_row()}: {cause}" if problem.row_number else cause)
        self.problem = problem


class CellError(Exception):
    def __init__(self, code: SheetProblemCode, values: ErrorValues | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.values = values or {}
