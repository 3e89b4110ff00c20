from datetime import datetime, timedelta

import pytest

from fanari.alerts import rules
from fanari.core.island import QUAKE_REGION
from fanari.push.topics import Topic
from tests.builders import NOW, build_article, build_cruise_call, build_event, build_quake

SECOND = timedelta(seconds=1)
HOUR = timedelta(hours=1)
AGE_BOUNDARY = [(2 * HOUR, True), (2 * HOUR + SECOND, False)]


@pytest.mark.parametrize(("age", "expected"), AGE_BOUNDARY)
def test_source_flag_alerts_within_2_hours_of_publication(age, expected):
    article = build_article(is_breaking=True, published_at=NOW - age)

    assert rules.should_send_breaking_alert(article, confirmed_at=None, now=NOW) is expected


def test_editor_confirmation_alerts_for_an_old_article():
    article = build_article(published_at=NOW - 24 * HOUR)

    assert rules.should_send_breaking_alert(article, confirmed_at=NOW, now=NOW)


def test_ordinary_article_sends_no_alert():
    assert not rules.should_send_breaking_alert(build_article(), confirmed_at=None, now=NOW)


@pytest.mark.parametrize(("magnitude", "expected"), [(4.0, False), (4.04, False), (4.05, True)])
def test_quake_alerts_when_the_rounded_magnitude_exceeds_4(magnitude, expected):
    quake = build_quake(magnitude=magnitude)

    assert rules.should_send_quake_alert(quake, region=QUAKE_REGION, now=NOW) is expected


@pytest.mark.parametrize(("lat", "expected"), [(39.2, True), (39.21, False)])
def test_quake_alerts_inside_the_region(lat, expected):
    quake = build_quake(magnitude=5, lat=lat)

    assert rules.should_send_quake_alert(quake, region=QUAKE_REGION, now=NOW) is expected


@pytest.mark.parametrize(("age", "expected"), AGE_BOUNDARY)
def test_quake_alerts_within_2_hours_of_its_origin_time(age, expected):
    quake = build_quake(magnitude=5, occurred_at=NOW - age)

    assert rules.should_send_quake_alert(quake, region=QUAKE_REGION, now=NOW) is expected


@pytest.mark.parametrize(("starts_at", "expected"), [(NOW, False), (NOW + SECOND, True)])
def test_only_a_future_event_alerts(starts_at, expected):
    assert rules.should_send_event_alert(build_event(starts_at=starts_at), now=NOW) is expected


@pytest.mark.parametrize(
    ("lead_time", "expected"),
    [(HOUR + SECOND, False), (HOUR, True), (SECOND, True), (timedelta(0), False)],
)
def test_cruise_call_alerts_in_the_hour_before_arrival(lead_time, expected):
    call = build_cruise_call(arrive_at=NOW + lead_time)

    assert rules.should_send_cruise_alert(call, now=NOW) is expected


@pytest.mark.parametrize(("previous", "expected"), [("xi", True), ("myrtos", False), (None, False)])
def test_top_beach_alerts_when_it_replaces_another(previous, expected):
    assert rules.should_send_top_beach_alert("myrtos", previous_beach_id=previous) is expected


@pytest.mark.parametrize("topic", [Topic.EVENTS_SPORT, Topic.CRUISE, Topic.TOP_BEACH])
@pytest.mark.parametrize(
    ("instant", "expected"),
    [
        ("2027-06-29T21:59:59+03:00", False),
        ("2027-06-29T22:00:00+03:00", True),
        ("2027-01-10T07:59:59+02:00", True),
        ("2027-01-10T08:00:00+02:00", False),
    ],
)
def test_quiet_hours_are_22_to_8_island_time(topic, instant, expected):
    now = datetime.fromisoformat(instant)

    assert rules.should_deliver_quietly(topic, is_first_of_write=True, now=now) is expected


@pytest.mark.parametrize("topic", [Topic.QUAKES, Topic.BREAKING])
def test_urgent_alert_has_sound_at_night(topic):
    night = datetime.fromisoformat("2027-06-29T03:00:00+03:00")

    assert not rules.should_deliver_quietly(topic, is_first_of_write=True, now=night)
