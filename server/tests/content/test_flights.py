from datetime import UTC, datetime, timedelta

from tests.builders import NOW, build_flight, insert_records
from tests.support.responses import get_ids


def test_default_date_is_the_island_date(client, clock):
    clock.now = datetime(2027, 6, 29, 21, 0, tzinfo=UTC)
    insert_records(
        build_flight(id="yesterday", scheduled_at="2027-06-29T23:59:00+03:00"),
        build_flight(id="today", scheduled_at="2027-06-30T00:00:00+03:00"),
    )

    assert get_ids(client.get("/flights")) == ["today"]


def test_25_hour_day_includes_its_last_hour(client):
    insert_records(
        build_flight(id="first", scheduled_at="2027-10-31T00:00:00+03:00"),
        build_flight(id="last", scheduled_at="2027-10-31T23:59:00+02:00"),
    )

    assert get_ids(client.get("/flights?date=2027-10-31")) == ["first", "last"]


def test_23_hour_day_excludes_the_next_midnight(client):
    insert_records(build_flight(scheduled_at="2027-03-29T00:00:00+03:00"))

    assert get_ids(client.get("/flights?date=2027-03-28")) == []


def test_flights_are_ordered_by_estimated_arrival(client):
    insert_records(
        build_flight(id="delayed", estimated_at=NOW + timedelta(hours=2)),
        build_flight(id="punctual", scheduled_at=NOW + timedelta(hours=1)),
    )

    assert get_ids(client.get("/flights")) == ["punctual", "delayed"]


def test_flight_delayed_past_midnight_stays_listed(client):
    insert_records(
        build_flight(
            scheduled_at="2027-06-28T23:30:00+03:00", estimated_at="2027-06-29T00:40:00+03:00"
        )
    )

    assert get_ids(client.get("/flights")) == ["f1"]


def test_evening_flight_delayed_without_an_estimate_stays_listed(client):
    insert_records(build_flight(scheduled_at="2027-06-28T23:30:00+03:00", status="delayed"))

    assert get_ids(client.get("/flights")) == ["f1"]
