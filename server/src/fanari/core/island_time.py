from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta

from fanari.core.island import ISLAND_TIME_ZONE


@dataclass(frozen=True)
class TimeRange:
    """Includes `start` and excludes `end`."""

    start: datetime
    end: datetime


def get_island_date(instant: datetime) -> date:
    return instant.astimezone(ISLAND_TIME_ZONE).date()


def get_day_start(island_date: date) -> datetime:
    return datetime.combine(island_date, time.min, ISLAND_TIME_ZONE).astimezone(UTC)


def get_day_range(island_date: date) -> TimeRange:
    return TimeRange(get_day_start(island_date), get_day_start(island_date + timedelta(days=1)))


def get_week_range(island_date: date) -> TimeRange:
    """Return the Monday-to-Sunday week that contains `island_date`."""
    monday = island_date - timedelta(days=island_date.weekday())
    return TimeRange(get_day_start(monday), get_day_start(monday + timedelta(weeks=1)))
