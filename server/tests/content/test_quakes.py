from datetime import timedelta

import pytest

from tests.builders import NOW, build_quake, insert_records
from tests.support.responses import get_ids


@pytest.mark.parametrize(("magnitude", "expected"), [(4.04, 4.0), (4.05, 4.1), (2.25, 2.3)])
def test_magnitude_is_rounded_half_up(magnitude, expected):
    assert build_quake(magnitude=magnitude).magnitude == expected


def test_default_period_is_30_days(client):
    insert_records(
        build_quake(id="inside", occurred_at=NOW - timedelta(days=30)),
        build_quake(id="outside", occurred_at=NOW - timedelta(days=30, seconds=1)),
    )

    assert get_ids(client.get("/quakes")) == ["inside"]


def test_filters_combine_with_and(client):
    insert_records(
        build_quake(id="match", magnitude=4.0),
        build_quake(id="weak", magnitude=3.9),
        build_quake(id="old", magnitude=5.0, occurred_at=NOW - timedelta(days=2)),
    )

    assert get_ids(client.get("/quakes?since=2027-06-29T00:00:00Z&minMag=4")) == ["match"]


def test_limit_keeps_the_newest(client):
    insert_records(
        build_quake(id="older", occurred_at=NOW - timedelta(hours=1)), build_quake(id="newest")
    )

    assert get_ids(client.get("/quakes?limit=1")) == ["newest"]


def test_quake_outside_the_default_period_opens_by_id(client):
    insert_records(build_quake(occurred_at=NOW - timedelta(days=90)))

    assert client.get("/quakes/q1").json()["depthKm"] == 12


def test_listed_quake_equals_its_detail(client):
    insert_records(build_quake(occurred_at=NOW + timedelta(milliseconds=890)))

    assert client.get("/quakes").json() == [client.get("/quakes/q1").json()]
