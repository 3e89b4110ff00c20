"""Each alert's id, text, path and expiry."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta

from fanari.alerts.distance import calculate_distance_km
from fanari.alerts.formatting import (
    format_count,
    format_date,
    format_date_time,
    format_depth,
    format_magnitude,
    format_time,
    join_details,
    round_kilometres,
)
from fanari.alerts.templates import AlertTemplates
from fanari.content.articles.schemas import Article
from fanari.content.beaches.schemas import BeachRank
from fanari.content.events.schemas import Event
from fanari.content.quakes.schemas import Quake
from fanari.content.vessels.schemas import CruiseCall
from fanari.core.geography import Point
from fanari.core.island import MAIN_TOWN
from fanari.core.island_time import get_day_range, get_island_date
from fanari.push.topics import EVENT_TOPIC_PREFIX, Topic

URGENT_ALERT_LIFETIME = timedelta(hours=2)
EVENT_ALERT_LIFETIME = timedelta(hours=24)


@dataclass(frozen=True)
class AlertDraft:
    # An id is used once, so it states what "once" means for the topic.
    id: str
    topic: Topic
    title: str
    body: str
    path: str
    expires_at: datetime


def build_breaking_alert(
    article: Article, templates: AlertTemplates, *, now: datetime
) -> AlertDraft:
    return AlertDraft(
        id=f"breaking-{article.id}",
        topic=Topic.BREAKING,
        title=templates.breaking_title,
        body=article.title,
        path=f"/articles/{article.id}",
        expires_at=now + URGENT_ALERT_LIFETIME,
    )


def build_quake_alert(quake: Quake, templates: AlertTemplates, *, now: datetime) -> AlertDraft:
    distance_km = round_kilometres(calculate_distance_km(MAIN_TOWN, Point(quake.lat, quake.lon)))
    return AlertDraft(
        id=f"quake-{quake.id}",
        topic=Topic.QUAKES,
        title=templates.quake_title.format(magnitude=format_magnitude(quake.magnitude, templates)),
        body=join_details(
            quake.place,
            templates.quake_distance.format(distance_km=distance_km, town=templates.main_town),
            format_depth(quake.depth_km, templates),
        ),
        path=f"/quakes/{quake.id}",
        expires_at=now + URGENT_ALERT_LIFETIME,
    )


def get_listing_id(event: Event) -> str:
    return event.series_id or event.id


def build_event_alert(event: Event, templates: AlertTemplates, *, now: datetime) -> AlertDraft:
    format_start = format_date if event.is_all_day else format_date_time
    return AlertDraft(
        id=f"event-{get_listing_id(event)}",
        topic=Topic(EVENT_TOPIC_PREFIX + event.category),
        title=templates.event_title.format(title=event.title),
        body=join_details(format_start(event.starts_at, templates), event.venue),
        path=f"/events/{event.id}",
        expires_at=min(now + EVENT_ALERT_LIFETIME, event.starts_at),
    )


def build_cruise_alert(call: CruiseCall, templates: AlertTemplates) -> AlertDraft:
    if get_island_date(call.depart_at) == get_island_date(call.arrive_at):
        departure = format_time(call.depart_at)
    else:
        departure = format_date_time(call.depart_at, templates)
    capacity = templates.cruise_capacity.format(capacity=format_count(call.capacity, templates))
    return AlertDraft(
        id=f"cruise-{call.id}",
        topic=Topic.CRUISE,
        title=templates.cruise_title.format(ship=call.ship, time=format_time(call.arrive_at)),
        body=join_details(
            templates.cruise_stay.format(town=templates.main_town, time=departure),
            capacity if call.capacity else "",
        ),
        path="/cruise",
        expires_at=call.depart_at,
    )


def build_top_beach_alert_id(island_date: date, beach_id: str) -> str:
    return f"topbeach-{island_date}-{beach_id}"


def build_top_beach_alert(top_beach: BeachRank, templates: AlertTemplates) -> AlertDraft:
    return AlertDraft(
        id=build_top_beach_alert_id(top_beach.date, top_beach.beach_id),
        topic=Topic.TOP_BEACH,
        title=templates.top_beach_title.format(name=top_beach.name),
        body=join_details(top_beach.area, top_beach.reason),
        path="/beaches",
        expires_at=get_day_range(top_beach.date).end,
    )
