"""Day-first dates. dateutil is not used because it swaps day and month when only that fits."""

import re
from datetime import date

from fanari.core.schemas import validate_year
from fanari.ingest.formats.sheet.problems import CellError, SheetProblemCode
from fanari.ingest.formats.sheet.spellings import MONTHS, WEEKDAYS, find_abbreviated_name

CENTURY_START = 2000
MONTH_COUNT = 12
MAX_DAY = 31

SEPARATOR = r"[\s./,-]+"
NAME = r"[^\W\d_]+"
WEEKDAY = rf"(?:(?P<weekday>{NAME}){SEPARATOR})?"
DAY = r"(?P<day>\d{1,2})(?:st|nd|rd|th|η)?"
MONTH = rf"(?P<month>\d{{1,2}}|{NAME})"
YEAR = r"(?P<year>\d{4}|\d{2})"

DATE_PATTERNS = [
    re.compile(WEEKDAY + SEPARATOR.join(parts), re.IGNORECASE)
    for parts in [
        (r"(?P<year>\d{4})", MONTH, DAY),  # 2027-07-05
        (DAY, MONTH, YEAR),  # 5/7/2027, 05.07.27, 5 Ιουλίου 2027
        (rf"(?P<month>{NAME})", DAY, YEAR),  # July 5, 2027
    ]
]


def parse_date(text: str) -> date:
    for pattern in DATE_PATTERNS:
        if match := pattern.fullmatch(text):
            parsed_date = build_date(match["year"], match["month"], int(match["day"]))
            if match["weekday"]:
                validate_weekday(match["weekday"], parsed_date)
            return parsed_date
    raise CellError(SheetProblemCode.INVALID_DATE)


def build_date(year_text: str, month_text: str, day: int) -> date:
    year = int(year_text) + (CENTURY_START if len(year_text) == 2 else 0)
    month = int(month_text) if month_text.isdecimal() else find_abbreviated_name(month_text, MONTHS)
    if month is None:
        raise CellError(SheetProblemCode.INVALID_DATE)
    if day <= MONTH_COUNT < month <= MAX_DAY:
        raise CellError(SheetProblemCode.MONTH_FIRST_DATE)
    try:
        return validate_year(date(year, month, day))
    except ValueError as error:
        raise CellError(SheetProblemCode.INVALID_DATE) from error


def validate_weekday(weekday_text: str, parsed_date: date) -> None:
    weekday = find_abbreviated_name(weekday_text, WEEKDAYS)
    if weekday is None:
        raise CellError(SheetProblemCode.INVALID_DATE)
    if weekday != parsed_date.isoweekday() % 7:
        raise CellError(SheetProblemCode.WEEKDAY_MISMATCH)
