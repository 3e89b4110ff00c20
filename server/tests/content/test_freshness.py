from datetime import timedelta

import pytest

from fanari.content.freshness import mark_data_updated
from fanari.content.record_type import RecordType
from fanari.core.database import open_session
from tests.builders import NOW


def record_poll(record_type, now):
    with open_session() as session:
        mark_data_updated(session, RecordType(record_type), now=now)


@pytest.mark.parametrize(
    ("record_type", "path"),
    [("flights", "/flights"), ("quakes", "/quakes"), ("now-playing", "/radio/now")],
)
def test_live_data_carries_the_time_of_its_last_update(client, record_type, path):
    record_poll(record_type, NOW)

    assert client.get(path).headers["X-Data-Updated-At"] == "2027-06-29T07:14:00Z"


def test_header_is_absent_before_the_first_update(client):
    assert "X-Data-Updated-At" not in client.get("/quakes").headers


def test_not_modified_response_carries_the_newer_time(client):
    record_poll("quakes", NOW)
    entity_tag = client.get("/quakes").headers["ETag"]
    record_poll("quakes", NOW + timedelta(seconds=15))

    response = client.get("/quakes", headers={"If-None-Match": entity_tag})

    assert response.status_code == 304
    assert response.headers["X-Data-Updated-At"] == "2027-06-29T07:14:15Z"
