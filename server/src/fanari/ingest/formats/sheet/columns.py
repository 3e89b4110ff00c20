from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any

from pydantic.alias_generators import to_camel

from fanari.ingest.formats.sheet import cells
from fanari.ingest.formats.sheet.problems import CellError, SheetProblemCode

EMPTY_CELL_MARKERS = {"", "-", "–", "—", "n/a", "null"}
FORMULA_ERRORS = {"#DIV/0!", "#N/A", "#NAME?", "#NULL!", "#NUM!", "#REF!", "#VALUE!"}

FieldValues = dict[str, Any]


class SheetColumnKind(StrEnum):
    TEXT = "text"
    IMAGE_URL = "image-url"
    INTEGER = "integer"
    BOOLEAN = "boolean"
    CHOICE = "choice"
    NAMES = "names"
    WEEKDAY = "weekday"
    DATE = "date"
    TIME = "time"
    DATE_TIME = "date-time"
    DATE_WITH_OPTIONAL_TIME = "date-with-optional-time"


PARSERS_BY_KIND: dict[SheetColumnKind, Callable[[str], object]] = {
    SheetColumnKind.TEXT: str,
    SheetColumnKind.IMAGE_URL: str,
    SheetColumnKind.INTEGER: cells.parse_integer,
    SheetColumnKind.BOOLEAN: cells.parse_boolean,
    SheetColumnKind.NAMES: cells.parse_names,
    SheetColumnKind.WEEKDAY: cells.parse_weekday,
    SheetColumnKind.DATE: cells.parse_island_date,
    SheetColumnKind.TIME: cells.parse_clock_time,
    SheetColumnKind.DATE_TIME: cells.parse_instant,
}


@dataclass(frozen=True)
class Column:
    field_name: str
    kind: SheetColumnKind
    example: str
    is_required: bool = False
    default: object = None
    choices_by_spelling: Mapping[str, StrEnum] = field(default_factory=dict)
    # The field whose date applies when the cell holds only a time.
    date_field_name: str | None = None

    @property
    def header(self) -> str:
        return to_camel(self.field_name)

    @property
    def choices(self) -> list[str]:
        return list(dict.fromkeys(self.choices_by_spelling.values()))

    def parse_cell(self, text: str, earlier_values: FieldValues) -> FieldValues:
        """Return the fields that the cell sets, given those of the layout's earlier columns."""
        if text.lower() in EMPTY_CELL_MARKERS:
            if self.is_required:
                raise CellError(SheetProblemCode.VALUE_MISSING)
            return {}
        if text in FORMULA_ERRORS:
            raise CellError(SheetProblemCode.FORMULA_ERROR)
        if self.kind is SheetColumnKind.CHOICE:
            return {self.field_name: cells.parse_choice(text, self.choices_by_spelling)}
        if self.kind is SheetColumnKind.DATE_WITH_OPTIONAL_TIME:
            start, is_all_day = cells.parse_event_start(
                text, is_all_day=earlier_values.get("is_all_day")
            )
            return {self.field_name: start, "is_all_day": is_all_day}
        if self.date_field_name:
            # Without the main time the row already has a problem, which a second would obscure.
            main_instant = earlier_values.get(self.date_field_name)
            return {
                self.field_name: main_instant and cells.parse_related_instant(text, main_instant)
            }
        return {self.field_name: PARSERS_BY_KIND[self.kind](text)}
