from dataclasses import dataclass
from datetime import datetime
from itertools import zip_longest

from pydantic import ValidationError
from pydantic.alias_generators import to_camel, to_snake

from fanari.content.content_types import CONTENT_TYPES
from fanari.content.record import Record
from fanari.content.record_type import RecordType
from fanari.core.errors import get_constraint_values
from fanari.ingest.formats.sheet.columns import FieldValues, SheetColumnKind
from fanari.ingest.formats.sheet.header import Header
from fanari.ingest.formats.sheet.layouts import SHEET_LAYOUTS
from fanari.ingest.formats.sheet.problems import (
    CellError,
    RowLocation,
    SheetProblem,
    SheetProblemCode,
    build_problem,
)
from fanari.ingest.formats.sheet.table import TextRow
from fanari.ingest.identity import derive_record_id

# Replaced once every row is read, since an id depends on the other rows with its natural key.
UNASSIGNED_ID = "unassigned"
MAX_QUOTED_LENGTH = 80

CODES_BY_PYDANTIC_ERROR = {
    "departure_before_arrival": SheetProblemCode.DEPARTURE_BEFORE_ARRIVAL,
    "less_than_equal": SheetProblemCode.NUMBER_TOO_LARGE,
    "string_too_long": SheetProblemCode.TEXT_TOO_LONG,
    "url_has_credentials": SheetProblemCode.INVALID_URL,
    "url_parsing": SheetProblemCode.INVALID_URL,
    "url_scheme": SheetProblemCode.INVALID_URL,
    "url_too_long": SheetProblemCode.INVALID_URL,
}


@dataclass(frozen=True)
class SheetRow:
    location: RowLocation
    record: Record
    # The fields that the sheet decides. An import keeps the stored value of every other field.
    stated_field_names: frozenset[str]

    @property
    def has_own_id(self) -> bool:
        return "id" in self.stated_field_names


def parse_row(
    row: TextRow, header: Header, record_type: RecordType, *, now: datetime
) -> SheetRow | list[SheetProblem]:
    if extra_text := find_extra_cell(row, header):
        code = SheetProblemCode.EXTRA_CELLS
        return [
            build_problem(code, {"value": extra_text[:MAX_QUOTED_LENGTH]}, location=row.location)
        ]

    columns = SHEET_LAYOUTS[record_type].columns
    texts = {name: text or "" for name, text in zip_longest(header.field_names, row.cells) if name}
    values: FieldValues = {}
    errors: dict[str, CellError] = {}
    for column in columns:
        try:
            values |= column.parse_cell(texts.get(column.field_name, ""), values)
        except CellError as error:
            errors[column.field_name] = error
    if errors:
        return build_cell_problems(errors, texts, row.location)

    try:
        record = build_record(record_type, values, now=now)
    except ValidationError as error:
        return build_cell_problems(convert_validation_error(error), texts, row.location)

    # An empty cell clears its field, except an image: those are uploaded after the import.
    clearable_names = {
        column.field_name for column in columns if column.kind is not SheetColumnKind.IMAGE_URL
    } - {"id"}
    return SheetRow(
        row.location, record, frozenset(values.keys() | (texts.keys() & clearable_names))
    )


def find_extra_cell(row: TextRow, header: Header) -> str | None:
    """In a CSV file, text right of the last header means that a delimiter split a value."""
    if row.location.worksheet is not None:
        return None
    last_index = max(index for index, text in enumerate(header.row.cells) if text)
    return next(filter(None, row.cells[last_index + 1 :]), None)


def build_record(record_type: RecordType, values: FieldValues, *, now: datetime) -> Record:
    defaults = {column.field_name: column.default for column in SHEET_LAYOUTS[record_type].columns}
    record_id = derive_record_id(values["id"]) if "id" in values else UNASSIGNED_ID
    return CONTENT_TYPES[record_type].schema.model_validate(
        defaults | values | {"id": record_id, "created_at": now}
    )


def convert_validation_error(error: ValidationError) -> dict[str, CellError]:
    return {
        to_snake(str(item["loc"][0])): CellError(
            CODES_BY_PYDANTIC_ERROR.get(item["type"], SheetProblemCode.INVALID_VALUE),
            get_constraint_values(item),
        )
        for item in error.errors()
    }


def build_cell_problems(
    errors: dict[str, CellError], texts: dict[str, str], location: RowLocation
) -> list[SheetProblem]:
    return [
        build_problem(
            error.code,
            error.values | {"value": texts[field_name][:MAX_QUOTED_LENGTH]},
            location=location,
            column=to_camel(field_name),
        )
        for field_name, error in errors.items()
    ]
