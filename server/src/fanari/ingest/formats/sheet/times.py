"""Times of day, alone or after a date. They are in island time unless they carry an offset."""

import re
from datetime import UTC, date, datetime, time, timedelta, timezone, tzinfo

from fanari.core.island import ISLAND_TIME_ZONE
from fanari.ingest.formats.sheet.dates import parse_date
from fanari.ingest.formats.sheet.problems import CellError, SheetProblemCode

MAX_TEXT_LENGTH = 80

TIME_PATTERN = re.compile(
    r"""
    (?:^|(?<=\d)T|[\s,]+(?:-\s+|at\s+)?)
    (?P<hour>\d{1,2})
    (?: :(?P<minute>\d{2}) (?::(?P<second>\d{2})(?:\.\d+)?)? | \.(?P<dotted_minute>\d{2}) )?
    \s*(?: (?P<am>a\.?m|π\.?μ)\.? | (?P<pm>p\.?m|μ\.?μ)\.? )?
    \s*(?P<utc>Z|UTC|GMT)? (?: (?P<offset_hours>[+-]\d{1,2}) :? (?P<offset_minutes>[0-5]\d)? )?
    $
    """,
    re.IGNORECASE | re.VERBOSE,
)


def parse_date_and_time(text: str) -> tuple[date | None, time | None]:
    """Return the parts that `text` has, which are at least one."""
    if len(text) > MAX_TEXT_LENGTH:
        raise CellError(SheetProblemCode.INVALID_DATE)
    match = TIME_PATTERN.search(text)
    # A number without minutes, "am" or "pm" is the end of a date.
    if not match or not any(match.group("minute", "dotted_minute", "am", "pm")):
        return parse_date(text), None

    parsed_time = build_time(match)
    if not (date_text := text[: match.start()]):
        return None, parsed_time
    is_end_of_day = match["hour"] == "24"
    return parse_date(date_text) + timedelta(days=1 if is_end_of_day else 0), parsed_time


def build_time(match: re.Match[str]) -> time:
    hour = int(match["hour"])
    minute = int(match["minute"] or match["dotted_minute"] or 0)
    if match["am"] and hour > 12:
        raise CellError(SheetProblemCode.INVALID_TIME)
    if match["pm"] and hour < 12:
        hour += 12
    elif (match["am"] and hour == 12) or (hour, minute) == (24, 0):
        hour = 0
    try:
        return time(hour, minute, int(match["second"] or 0), tzinfo=build_offset(match))
    except ValueError as error:
        raise CellError(SheetProblemCode.INVALID_TIME) from error


def build_offset(match: re.Match[str]) -> tzinfo | None:
    if hours := match["offset_hours"]:
        offset = timedelta(hours=abs(int(hours)), minutes=int(match["offset_minutes"] or 0))
        return timezone(-offset if hours.startswith("-") else offset)
    return UTC if match["utc"] else None


def build_instant(local_date: date, local_time: time) -> datetime:
    """Refuse an island time that a clock change skips or repeats."""
    first = datetime.combine(local_date, local_time, local_time.tzinfo or ISLAND_TIME_ZONE)
    second = first.replace(fold=1)
    if first.timestamp() > second.timestamp():
        raise CellError(SheetProblemCode.NONEXISTENT_TIME)
    if first.timestamp() < second.timestamp():
        raise CellError(
            SheetProblemCode.AMBIGUOUS_TIME,
            {"firstOffset": format_offset(first), "secondOffset": format_offset(second)},
        )
    return first.astimezone(UTC)


def format_offset(instant: datetime) -> str:
    offset = f"{instant:%z}"
    return f"{offset[:3]}:{offset[3:]}"
