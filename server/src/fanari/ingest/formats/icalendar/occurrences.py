"""Expands the VEVENTs that share a UID into occurrences with stable ids."""

import math
from collections import Counter
from dataclasses import dataclass
from datetime import datetime, timedelta

import recurring_ical_events
from icalendar import Calendar, Component, vRecur

from fanari.core.island import ISLAND_TIME_ZONE
from fanari.ingest.batch import ALL_TIME
from fanari.ingest.formats.icalendar.properties import convert_to_instant, get_time, get_values
from fanari.ingest.identity import derive_occurrence_id

RECURRENCE_HORIZON = timedelta(days=180)
RECURRENCE_PROPERTIES = ("RRULE", "RDATE", "RECURRENCE-ID")
MAX_OCCURRENCES_PER_DAY = 24


@dataclass(frozen=True)
class Occurrence:
    record_id: str
    series_id: str | None
    component: Component


def expand_series(series_id: str, components: list[Component], start: datetime) -> list[Occurrence]:
    """Return the occurrences that end after `start`. Raises ValueError for an unusable series."""
    calendar = Calendar()
    for component in components:
        validate_start(component)
        validate_rules(component)
        calendar.add_component(component)
    query = recurring_ical_events.of(calendar)
    # The library compares floating times and dates in the zone of the bounds.
    start = start.astimezone(ISLAND_TIME_ZONE)

    # The library adds RECURRENCE-ID to single events too, so the originals are inspected.
    if not any(name in component for component in components for name in RECURRENCE_PROPERTIES):
        return [Occurrence(series_id, None, item) for item in query.between(start, ALL_TIME.end)]
    instances = query.between(start, start + RECURRENCE_HORIZON)
    keys = build_occurrence_keys(components, instances)
    return [
        Occurrence(derive_occurrence_id(series_id, key), series_id, instance)
        for key, instance in zip(keys, instances, strict=True)
    ]


def build_occurrence_keys(components: list[Component], instances: list[Component]) -> list[str]:
    """Key each instance by the day it was first planned for, which a new time does not change."""
    planned_times = [
        convert_to_instant(get_time(instance, "RECURRENCE-ID")).astimezone(ISLAND_TIME_ZONE)
        for instance in instances
    ]
    counts_by_date = Counter(planned_time.date() for planned_time in planned_times)
    rules = [rule for component in components for rule in get_values(component, "RRULE")]
    repeats_within_day = any(count_times_per_day(rule) > 1 for rule in rules)
    keys = []
    for planned_time in planned_times:
        shares_day = repeats_within_day or counts_by_date[planned_time.date()] > 1
        keys.append(planned_time.strftime("%Y%m%dT%H%M" if shares_day else "%Y%m%d"))
    return keys


def count_times_per_day(rule: vRecur) -> int:
    return math.prod(len(rule.get(part, [0])) for part in ("BYHOUR", "BYMINUTE", "BYSECOND"))


def validate_start(component: Component) -> None:
    start = get_time(component, "DTSTART")
    zone_name = component["DTSTART"].params.get("TZID")
    # icalendar reads a time in an unknown zone as floating.
    if zone_name and isinstance(start, datetime) and start.tzinfo is None:
        raise ValueError(f"unknown time zone {zone_name!r}")


def validate_rules(component: Component) -> None:
    """Refuse the rules whose expansion would not finish in reasonable time."""
    for rule in get_values(component, "RRULE"):
        is_too_frequent = {"SECONDLY", "MINUTELY"} & set(rule.get("FREQ", []))
        if is_too_frequent or count_times_per_day(rule) > MAX_OCCURRENCES_PER_DAY:
            raise ValueError(f"RRULE exceeds max_occurrences_per_day={MAX_OCCURRENCES_PER_DAY}")
        if min(rule.get("INTERVAL", [1])) < 1:
            raise ValueError("RRULE has an INTERVAL below 1")
