"""One parser for each kind of column. Each takes a cell's text, which is never empty."""

import re
from collections.abc import Mapping
from datetime import date, datetime, time, timedelta
from enum import StrEnum

from fanari.core.island_time import get_day_start, get_island_date
from fanari.ingest.formats.sheet.problems import CellError, SheetProblemCode
from fanari.ingest.formats.sheet.spellings import BOOLEANS, WEEKDAYS, find_abbreviated_name
from fanari.ingest.formats.sheet.table import normalize_spelling
from fanari.ingest.formats.sheet.times import build_instant, parse_date_and_time

# A count has no fraction, so "2.500" and "2,500" can only be 2500.
INTEGER_PATTERN = re.compile(r"(?P<digits>[1-9]\d{0,2}(?:[.,'\s]\d{3}){1,3}|\d{1,12})(?:[.,]00?)?")
NAME_SEPARATOR_PATTERN = re.compile(r"[,;·\n]")

# Further than this from the row's main time, a time without a date may be on another day.
MAX_UNDATED_ADVANCE = timedelta(hours=3)
MAX_UNDATED_DELAY = timedelta(hours=20)


def parse_integer(text: str) -> int:
    if match := INTEGER_PATTERN.fullmatch(text):
        return int(re.sub(r"\D", "", match["digits"]))
    raise CellError(SheetProblemCode.INVALID_NUMBER)


def parse_boolean(text: str) -> bool:
    value = BOOLEANS.get(normalize_spelling(text))
    if value is None:
        raise CellError(SheetProblemCode.INVALID_BOOLEAN)
    return value


def parse_choice(text: str, choices_by_spelling: Mapping[str, StrEnum]) -> StrEnum:
    choice = choices_by_spelling.get(normalize_spelling(text))
    if choice is None:
        choices = ", ".join(dict.fromkeys(choices_by_spelling.values()))
        raise CellError(SheetProblemCode.INVALID_CHOICE, {"choices": choices})
    return choice


def parse_weekday(text: str) -> int:
    """Monday is 1, and Sunday is 0 or 7."""
    if INTEGER_PATTERN.fullmatch(text) and (number := parse_integer(text)) <= 7:
        return number % 7
    weekday = find_abbreviated_name(text, WEEKDAYS)
    if weekday is None:
        raise CellError(SheetProblemCode.INVALID_WEEKDAY)
    return weekday


def parse_names(text: str) -> list[str]:
    return [name.strip() for name in NAME_SEPARATOR_PATTERN.split(text) if name.strip()]


def parse_island_date(text: str) -> date:
    parsed_date, parsed_time = parse_date_and_time(text)
    if parsed_date is None:
        raise CellError(SheetProblemCode.INVALID_DATE)
    return get_island_date(build_instant(parsed_date, parsed_time or time.min))


def parse_clock_time(text: str) -> str:
    try:
        parsed_date, parsed_time = parse_date_and_time(text)
    except CellError as error:
        raise CellError(SheetProblemCode.INVALID_TIME) from error
    if parsed_date or parsed_time is None or parsed_time.tzinfo:
        raise CellError(SheetProblemCode.INVALID_TIME)
    return f"{parsed_time:%H:%M}"


def parse_instant(text: str) -> datetime:
    parsed_date, parsed_time = parse_date_and_time(text)
    if parsed_date is None:
        raise CellError(SheetProblemCode.DATE_MISSING)
    if parsed_time is None:
        raise CellError(SheetProblemCode.TIME_MISSING)
    return build_instant(parsed_date, parsed_time)


def parse_related_instant(text: str, main_instant: datetime) -> datetime:
    """A time without a date is on the island date of `main_instant`."""
    parsed_date, parsed_time = parse_date_and_time(text)
    if parsed_date or parsed_time is None:
        return parse_instant(text)
    instant = build_instant(get_island_date(main_instant), parsed_time)
    if not -MAX_UNDATED_ADVANCE <= instant - main_instant <= MAX_UNDATED_DELAY:
        raise CellError(SheetProblemCode.DATE_MISSING)
    return instant


def parse_event_start(text: str, *, is_all_day: bool | None) -> tuple[datetime, bool]:
    """Return the start and the all-day flag. Where that is None, a date alone sets it."""
    _parsed_date, parsed_time = parse_date_and_time(text)
    if is_all_day or (is_all_day is None and parsed_time is None):
        return get_day_start(parse_island_date(text)), True
    return parse_instant(text), False
