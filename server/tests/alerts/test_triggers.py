from dataclasses import replace
from datetime import timedelta

import pytest

from fanari.content.record_type import RecordType
from tests.alerts.helpers import (
    load_alert_ids,
    load_alerts,
    publish_records,
    run_time_based_rules,
)
from tests.builders import (
    NOW,
    build_article,
    build_cruise_call,
    build_event,
    build_quake,
    insert_records,
)
from tests.ingest.helpers import EDITOR, override_record

pytestmark = pytest.mark.usefixtures("database")

IMPORT_WITHOUT_ALERTS = replace(EDITOR, should_alert=False)


def build_occurrence(day_count):
    starts_at = NOW + timedelta(days=day_count)
    return build_event(id=f"weekly-{day_count}", series_id="weekly", starts_at=starts_at)


def test_editor_confirmation_creates_a_breaking_alert():
    publish_records(build_article(published_at=NOW - timedelta(days=1)))

    override_record(RecordType.ARTICLES, "a1", breaking_confirmed_at=NOW)

    assert load_alert_ids() == ["breaking-a1"]


def test_edited_breaking_article_keeps_its_one_alert():
    publish_records(build_article(is_breaking=True, title="First headline"))

    publish_records(build_article(is_breaking=True, title="Second headline"))

    assert [alert.body for alert in load_alerts()] == ["First headline"]


def test_hidden_article_sends_no_alert():
    insert_records(build_article(), is_hidden=True)

    publish_records(build_article(is_breaking=True))

    assert load_alert_ids() == []


def test_quake_alerts_at_the_first_revision_above_the_threshold_only():
    for magnitude in (3.9, 4.3, 4.8, 3.8, 4.5):
        publish_records(build_quake(magnitude=magnitude))

    assert [alert.title for alert in load_alerts()] == ["Magnitude 4.3 earthquake"]


def test_quake_without_a_depth_alerts_without_one():
    publish_records(build_quake(magnitude=5.1, depth_km=None))

    [alert] = load_alerts()
    assert alert.body == "South-west of Lixouri · 32 km from Argostoli"


def test_every_quake_of_one_write_has_sound():
    publish_records(build_quake(id="q1", magnitude=5), build_quake(id="q2", magnitude=5))

    assert [alert.is_quiet for alert in load_alerts()] == [False, False]


def test_series_alerts_once_and_opens_its_next_occurrence():
    publish_records(build_occurrence(8), build_occurrence(1), build_occurrence(-6))
    publish_records(build_occurrence(15))

    assert [alert.path for alert in load_alerts()] == ["/events/weekly-1"]


def test_series_listed_without_an_alert_never_alerts():
    publish_records(build_occurrence(1), origin=IMPORT_WITHOUT_ALERTS)

    publish_records(build_occurrence(8))

    assert load_alert_ids() == []


def test_event_listed_without_an_alert_does_not_alert_when_it_reappears():
    publish_records(build_event(), origin=IMPORT_WITHOUT_ALERTS)
    override_record(RecordType.EVENTS, "e1", is_missing=True)

    publish_records(build_event())

    assert load_alert_ids() == []


def test_only_the_first_event_alert_of_one_write_has_sound():
    publish_records(build_event(id="e1"), build_event(id="e2"), build_event(id="e3"))
    publish_records(build_event(id="e4"))

    assert [alert.is_quiet for alert in load_alerts()] == [False, True, True, False]


def test_event_alert_at_night_is_quiet():
    publish_records(build_event(), now=NOW + timedelta(hours=13))

    assert [alert.is_quiet for alert in load_alerts()] == [True]


def test_cruise_call_alerts_once_at_60_minutes_before_arrival():
    call = build_cruise_call()
    insert_records(call)

    for minutes in (61, 60, 59):
        run_time_based_rules(call.arrive_at - timedelta(minutes=minutes))

    assert [alert.created_at for alert in load_alerts()] == [call.arrive_at - timedelta(hours=1)]


def test_withdrawn_cruise_call_sends_no_alert():
    insert_records(build_cruise_call(arrive_at=NOW + timedelta(minutes=30)), is_missing=True)

    run_time_based_rules(NOW)

    assert load_alert_ids() == []
