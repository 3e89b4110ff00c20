from datetime import timedelta

import pytest

from tests import builders
from tests.alerts.helpers import load_alerts
from tests.builders import NOW, TODAY, build_camera, build_event, build_flight
from tests.ingest.documents import build_calendar, build_vevent
from tests.ingest.helpers import create_source, load_visible_values, save_as_editor, save_response

pytestmark = pytest.mark.usefixtures("database")

TOMORROW = TODAY + timedelta(days=1)
PORT, AIRPORT = build_camera(id="port"), build_camera(id="airport")


def find_removed_ids(record_type, first_response, second_response, format_name="records"):
    source = create_source(record_type, format_name=format_name)
    assert save_response(source, first_response).created_ids
    return save_response(source, second_response).removed_ids


def test_absent_record_is_hidden():
    assert find_removed_ids("cameras", [PORT, AIRPORT], [PORT]) == ["airport"]
    assert load_visible_values("cameras") == ["port"]


def test_record_reappears_without_a_new_alert():
    source = create_source("events")
    events = [build_event(id="e1"), build_event(id="e2")]
    save_response(source, events)
    save_response(source, events[:1])

    save_response(source, events)

    assert load_visible_values("events") == ["e1", "e2"]
    assert len(load_alerts()) == 2


def test_empty_response_hides_nothing():
    assert find_removed_ids("cameras", [PORT], []) == []


def test_invalid_item_keeps_its_record():
    assert find_removed_ids("cameras", [PORT, AIRPORT], [PORT, {"id": "airport"}]) == []


def test_invalid_item_without_an_id_keeps_every_record():
    assert find_removed_ids("cameras", [PORT, AIRPORT], [PORT, {"name": "Airport"}]) == []


def test_editors_record_is_never_absent():
    save_as_editor("cameras", AIRPORT)

    assert find_removed_ids("cameras", [PORT], [PORT]) == []
    assert load_visible_values("cameras") == ["airport", "port"]


def test_record_before_the_covered_period_stays():
    earliest_time = NOW - timedelta(hours=2)
    listed = build_flight(id="listed", scheduled_at=earliest_time)
    inside = build_flight(id="inside", scheduled_at=earliest_time)
    before = build_flight(id="before", scheduled_at=earliest_time - timedelta(seconds=1))

    assert find_removed_ids("flights", [listed, inside, before], [listed]) == ["inside"]


def test_future_events_are_covered_before_and_after_the_listed_ones():
    events = [build_event(id=f"e{days}", starts_at=NOW + timedelta(days)) for days in (1, 2, 3)]

    assert sorted(find_removed_ids("events", events, [events[1]])) == ["e1", "e3"]


@pytest.mark.parametrize(
    ("record_type", "build_record", "other_key"),
    [
        ("articles", builders.build_article, {"id": "other"}),
        ("podcast-episodes", builders.build_podcast_episode, {"id": "other"}),
        ("beach-ranks", builders.build_beach_rank, {"date": TOMORROW}),
        ("daily-info", builders.build_daily_info, {"date": TOMORROW}),
        ("weather", builders.build_weather, {"date": TOMORROW}),
    ],
)
def test_archived_type_keeps_an_absent_record(record_type, build_record, other_key):
    assert find_removed_ids(record_type, [build_record()], [build_record(**other_key)]) == []


def test_invalid_series_keeps_its_occurrences():
    valid_calendar = build_calendar(build_vevent("RRULE:FREQ=DAILY;COUNT=2"))
    broken_calendar = build_calendar(build_vevent("RRULE:FREQ=SECONDLY"), build_vevent(uid="e2"))

    assert find_removed_ids("events", valid_calendar, broken_calendar, "icalendar") == []


def test_calendar_with_only_past_events_is_not_an_empty_response():
    past_event = build_vevent(uid="past", start="DTSTART:20270101T180000Z")
    calendars = build_calendar(past_event, build_vevent()), build_calendar(past_event)

    assert find_removed_ids("events", *calendars, "icalendar") == ["e1"]
