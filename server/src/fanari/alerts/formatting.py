from datetime import datetime

from fanari.alerts.templates import AlertTemplates
from fanari.core.island import ISLAND_TIME_ZONE
from fanari.core.island_time import get_island_date


def format_time(instant: datetime) -> str:
    return f"{instant.astimezone(ISLAND_TIME_ZONE):%H:%M}"


def format_date(instant: datetime, templates: AlertTemplates) -> str:
    date = get_island_date(instant)
    weekday_name = templates.weekday_names[date.weekday()]
    return f"{weekday_name} {date.day} {templates.month_names[date.month - 1]}"


def format_date_time(instant: datetime, templates: AlertTemplates) -> str:
    return f"{format_date(instant, templates)}, {format_time(instant)}"


def format_magnitude(magnitude: float, templates: AlertTemplates) -> str:
    return f"{magnitude:.1f}".replace(".", templates.decimal_separator)


def format_depth(depth_km: float | None, templates: AlertTemplates) -> str:
    if depth_km is None:
        return ""
    return templates.quake_depth.format(depth_km=round_kilometres(depth_km))


def format_count(count: int, templates: AlertTemplates) -> str:
    return f"{count:,}".replace(",", templates.thousands_separator)


def round_kilometres(kilometres: float) -> int:
    """Round half up, as the app does. A hypocentre above sea level has depth 0."""
    return int(max(kilometres, 0) + 0.5)


def join_details(*details: str) -> str:
    return " · ".join(detail for detail in details if detail)
