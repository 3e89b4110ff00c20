from datetime import timedelta

import pytest

from fanari.alerts.previews import preview_breaking_alert, would_top_beach_alert
from fanari.core.database import open_session
from tests.alerts.helpers import load_alert_ids, publish_records
from tests.builders import NOW, TODAY, build_article, build_beach_rank

pytestmark = pytest.mark.usefixtures("database")


def test_breaking_preview_shows_the_text_without_sending_it():
    publish_records(build_article())

    with open_session() as session:
        preview = preview_breaking_alert(session, "a1", now=NOW)

    assert (preview.body, preview.sent_at) == ("Waterfront reopens", None)
    assert load_alert_ids() == []


def test_breaking_preview_reports_an_earlier_alert():
    publish_records(build_article(is_breaking=True))

    with open_session() as session:
        assert preview_breaking_alert(session, "a1", now=NOW).sent_at == NOW


@pytest.mark.parametrize(
    ("day_offset", "beach_id", "expected"),
    [
        pytest.param(0, "petani", True, id="new beach"),
        pytest.param(0, "skala", False, id="current beach"),
        pytest.param(0, "xi", False, id="alerted today"),
        pytest.param(1, "xi", True, id="new beach tomorrow"),
        pytest.param(1, "skala", False, id="current beach tomorrow"),
        pytest.param(-1, "petani", False, id="past list"),
    ],
)
def test_top_beach_preview(day_offset, beach_id, expected):
    publish_records(build_beach_rank(date=TODAY - timedelta(days=2)))
    publish_records(build_beach_rank(beach_id="xi"))
    publish_records(build_beach_rank(beach_id="skala"))
    list_date = TODAY + timedelta(days=day_offset)

    with open_session() as session:
        assert would_top_beach_alert(session, list_date, beach_id, now=NOW) is expected
