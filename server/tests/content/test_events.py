from datetime import timedelta

from tests.builders import NOW, build_event, insert_records
from tests.support.responses import get_ids


def test_events_are_ordered_by_start(client):
    insert_records(
        build_event(id="later"), build_event(id="sooner", starts_at=NOW + timedelta(hours=1))
    )

    assert get_ids(client.get("/events")) == ["sooner", "later"]


def test_event_leaves_the_list_3_hours_after_its_start(client):
    insert_records(
        build_event(id="running", starts_at=NOW - timedelta(hours=3, seconds=-1)),
        build_event(id="ended", starts_at=NOW - timedelta(hours=3)),
    )

    assert get_ids(client.get("/events")) == ["running"]


def test_all_day_event_is_listed_for_its_whole_day(client):
    insert_records(
        build_event(id="today", starts_at="2027-06-29T00:00:00+03:00", is_all_day=True),
        build_event(id="yesterday", starts_at="2027-06-28T00:00:00+03:00", is_all_day=True),
    )

    assert get_ids(client.get("/events")) == ["today"]


def test_past_event_opens_by_id(client):
    insert_records(build_event(starts_at=NOW - timedelta(days=9)))

    assert client.get("/events/e1").json()["title"] == "The Birds"


def test_removed_event_answers_not_found(client):
    insert_records(build_event(), is_missing=True)

    response = client.get("/events/e1")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
