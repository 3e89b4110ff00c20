from datetime import timedelta

from tests.alerts.helpers import publish_records
from tests.builders import NOW, build_article, build_event
from tests.support.responses import get_ids


def test_alert_has_only_the_public_fields(client):
    publish_records(build_article(is_breaking=True))

    assert client.get("/alerts").json() == [
        {
            "id": "breaking-a1",
            "topic": "breaking",
            "title": "Breaking news",
            "body": "Waterfront reopens",
            "path": "/articles/a1",
            "createdAt": "2027-06-29T07:14:00Z",
        }
    ]


def test_list_covers_7_days_newest_first(client):
    publish_records(build_event(id="expired"), now=NOW - timedelta(days=7, seconds=1))
    publish_records(build_event(id="earlier"), now=NOW - timedelta(days=7))
    publish_records(build_event(id="latest"), now=NOW)

    assert get_ids(client.get("/alerts")) == ["event-latest", "event-earlier"]
