from datetime import date, datetime
from typing import Any

from icalendar import Component

from fanari.core.island import ISLAND_TIME_ZONE
from fanari.core.island_time import get_day_start


def get_values(component: Component, property_name: str) -> list[Any]:
    """icalendar gives a list only for a property that is repeated."""
    values = component.get(property_name, [])
    return values if isinstance(values, list) else [values]


def get_text(component: Component, property_name: str) -> str:
    values = get_values(component, property_name)
    return str(values[0]).strip() if values else ""


def get_time(component: Component, property_name: str) -> date:
    """Return a property's date or datetime. Raises ValueError unless it has exactly one."""
    times = [value.dt for value in get_values(component, property_name)]
    if len(times) != 1 or not isinstance(times[0], date):
        raise ValueError(f"{property_name} must be one date or date-time")
    return times[0]


def convert_to_instant(value: date) -> datetime:
    """A date starts at island midnight, and a floating time is island time."""
    if not isinstance(value, datetime):
        return get_day_start(value)
    return value if value.tzinfo else value.replace(tzinfo=ISLAND_TIME_ZONE)
