from datetime import timedelta

import pytest

from tests.admin.support import create_record, insert_source, subscribe_device
from tests.builders import NOW, TODAY, build_beach_rank, build_camera, build_event, insert_records


def get_dashboard(client):
    return client.get("/admin/dashboard").json()


@pytest.mark.parametrize(("age_days", "expected"), [(1, False), (0, True), (-1, False)])
def test_only_todays_top_ten_counts(editor, age_days, expected):
    insert_records(build_beach_rank(date=TODAY - timedelta(days=age_days)))

    assert get_dashboard(editor)["hasTopBeachesToday"] is expected


def test_failing_source_is_listed_without_its_url(editor):
    insert_source("flights")
    source = insert_source("quakes", failing_since=NOW, last_error_code="timeout")

    assert get_dashboard(editor)["failingSources"] == [
        {
            "id": source.id,
            "recordType": "quakes",
            "failingSince": "2027-06-29T07:14:00Z",
            "lastErrorCode": "timeout",
        }
    ]


def test_offline_camera_is_listed_unless_hidden(editor):
    insert_records(build_camera(id="working"))
    insert_records(build_camera(id="down"), is_stream_down=True)
    insert_records(build_camera(id="hidden", online=False), is_hidden=True)

    assert [camera["id"] for camera in get_dashboard(editor)["offlineCameras"]] == ["down"]


def test_platforms_without_credentials_are_listed(editor):
    assert get_dashboard(editor)["unconfiguredPushPlatforms"] == ["ios", "android"]


def test_subscribers_are_counted_per_topic(editor):
    subscribe_device(editor, "first", ["breaking", "quakes"])
    subscribe_device(editor, "second", ["quakes"])

    counts = {
        item["topic"]: item["subscriberCount"] for item in get_dashboard(editor)["subscribers"]
    }

    assert (counts["breaking"], counts["quakes"], counts["cruise"]) == (1, 2, 0)


def test_recent_alert_has_its_counts(editor):
    create_record(editor, "events", build_event())

    [alert] = get_dashboard(editor)["recentAlerts"]

    assert (alert["topic"], alert["sentCount"], alert["failedCount"]) == ("events-theatre", 0, 0)
