from datetime import UTC, datetime, timedelta

import pytest
from pydantic import ValidationError

from tests.builders import NOW, build_cruise_call, build_yacht, insert_records
from tests.support.responses import get_ids


def insert_call(call_id, arrive_at):
    insert_records(
        build_cruise_call(id=call_id, arrive_at=arrive_at, depart_at=arrive_at + timedelta(hours=8))
    )


def test_yacht_is_listed_for_24_hours(client):
    insert_records(
        build_yacht(id="inside", seen_at=NOW - timedelta(hours=24)),
        build_yacht(id="outside", seen_at=NOW - timedelta(hours=24, seconds=1)),
    )

    assert get_ids(client.get("/yachts")) == ["inside"]


@pytest.mark.parametrize(
    ("week", "week_start", "week_end"),
    [
        ("2027-06-30", "2027-06-28T00:00+03:00", "2027-07-05T00:00+03:00"),
        ("2027-03-28", "2027-03-22T00:00+02:00", "2027-03-29T00:00+03:00"),
        ("2027-10-25", "2027-10-25T00:00+03:00", "2027-11-01T00:00+02:00"),
    ],
    ids=["ordinary", "clocks-forward", "clocks-back"],
)
def test_week_runs_monday_to_sunday_in_island_time(client, week, week_start, week_end):
    start, end = datetime.fromisoformat(week_start), datetime.fromisoformat(week_end)
    insert_call("before", start - timedelta(minutes=1))
    insert_call("first", start)
    insert_call("last", end - timedelta(minutes=1))
    insert_call("after", end)

    assert get_ids(client.get(f"/cruise?week={week}")) == ["first", "last"]


def test_default_week_changes_at_island_midnight(client, clock):
    clock.now = datetime(2027, 7, 4, 21, 0, tzinfo=UTC)
    insert_call("sunday", clock.now - timedelta(hours=12))
    insert_call("monday", clock.now + timedelta(hours=8))

    assert get_ids(client.get("/cruise")) == ["monday"]


def test_current_week_includes_a_ship_in_port_since_sunday(client, clock):
    clock.now = datetime(2027, 7, 4, 21, 0, tzinfo=UTC)
    insert_call("overnight", clock.now - timedelta(hours=2))

    assert get_ids(client.get("/cruise")) == ["overnight"]


def test_departure_before_arrival_is_invalid():
    with pytest.raises(ValidationError, match="departAt must not be before arriveAt"):
        build_cruise_call(arrive_at=NOW, depart_at=NOW - timedelta(minutes=1))
