from datetime import timedelta

import pytest

from fanari.content.freshness import FRESHNESS_HEADER
from fanari.core.database import open_session
from fanari.ingest.preview import preview_source
from fanari.ingest.schemas import SourceDefinition, SourceStatus
from fanari.ingest.sources import configure_source, get_source, remove_source
from tests.alerts.helpers import load_alerts
from tests.builders import NOW, build_camera, build_event, build_quake
from tests.ingest.helpers import create_source, load_visible_values, poll_source, reload_source
from tests.support.source_server import redirect_to, respond_with, send_endless_body

pytestmark = pytest.mark.usefixtures("database")

LATER = NOW + timedelta(minutes=1)
VALIDATORS = {"ETag": '"v1"', "Last-Modified": "Mon, 01 Jun 2026 09:00:00 GMT"}


@pytest.fixture
def polled_source(source_server):
    """An earthquake source whose first poll stored q1 and skipped q2."""
    source_server.routes["/"] = respond_with([build_quake(), {"id": "q2"}], headers=VALIDATORS)
    source = create_source("quakes", source_server.url)
    poll_source(source)
    return source


def get_skipped_ids(source):
    return [item["record_id"] for item in reload_source(source).skipped_items]


def test_valid_item_is_saved_beside_an_invalid_one(polled_source):
    assert load_visible_values("quakes") == ["q1"]


def test_invalid_item_is_recorded(polled_source):
    assert get_skipped_ids(polled_source) == ["q2"]


def test_next_request_is_conditional(source_server, polled_source):
    poll_source(polled_source, LATER)

    headers = source_server.requests["/"][1].headers
    assert [headers["If-None-Match"], headers["If-Modified-Since"]] == list(VALIDATORS.values())


def test_request_is_unconditional_after_an_hour(source_server, polled_source):
    poll_source(polled_source, NOW + timedelta(hours=1))

    assert "If-None-Match" not in source_server.requests["/"][1].headers


@pytest.mark.parametrize("status", [204, 304])
def test_response_without_a_body_is_a_success(source_server, polled_source, client, status):
    source_server.routes["/"] = respond_with(status=status)

    poll_source(polled_source, LATER)

    assert client.get("/quakes").headers[FRESHNESS_HEADER] == "2027-06-29T07:15:00Z"
    assert load_visible_values("quakes") == ["q1"]


def test_skipped_items_outlive_a_304(source_server, polled_source):
    source_server.routes["/"] = respond_with(status=304)

    poll_source(polled_source, LATER)

    assert get_skipped_ids(polled_source) == ["q2"]


def test_skipped_items_are_cleared_by_a_clean_response(source_server, polled_source):
    source_server.routes["/"] = respond_with([build_quake()])

    poll_source(polled_source, LATER)

    assert get_skipped_ids(polled_source) == []


@pytest.mark.parametrize(
    ("handler", "expected_code"),
    [
        (respond_with(status=500), "http_status"),
        (respond_with(b"<html>Sign in</html>"), "invalid_content"),
        (respond_with(b'[{"id": "q3", "magn'), "invalid_content"),
        (respond_with([{"error": "quota exceeded"}]), "invalid_content"),
        (redirect_to("/"), "too_many_redirects"),
        (send_endless_body, "too_large"),
    ],
)
def test_failed_poll_is_recorded_and_deletes_nothing(
    source_server, polled_source, handler, expected_code
):
    source_server.routes["/"] = handler

    poll_source(polled_source, LATER)

    source = reload_source(polled_source)
    assert (source.last_error_code, source.failing_since) == (expected_code, LATER)
    assert load_visible_values("quakes") == ["q1"]


def test_failed_poll_leaves_the_data_ageing(source_server, polled_source, client):
    source_server.routes["/"] = respond_with(status=500)

    poll_source(polled_source, LATER)

    assert client.get("/quakes").headers[FRESHNESS_HEADER] == "2027-06-29T07:14:00Z"


def test_repeated_failures_back_off_and_keep_their_start(source_server):
    source = create_source("quakes", source_server.url)

    poll_source(source, NOW)
    poll_source(source, LATER)

    source = reload_source(source)
    assert (source.failing_since, source.next_poll_at) == (NOW, LATER + timedelta(seconds=30))


def test_success_ends_a_run_of_failures(source_server):
    source = create_source("quakes", source_server.url)
    poll_source(source)
    source_server.routes["/"] = respond_with([])

    poll_source(source, LATER)

    source = reload_source(source)
    assert (source.failing_since, source.failure_count, source.last_success_at) == (None, 0, LATER)


def test_first_successful_poll_of_events_sends_no_alert(source_server):
    source = create_source("events", source_server.url)
    poll_source(source)
    source_server.routes["/"] = respond_with([build_event(id="e1")])
    poll_source(source)
    source_server.routes["/"] = respond_with([build_event(id="e1"), build_event(id="e2")])

    poll_source(source)

    assert [alert.path for alert in load_alerts()] == ["/events/e2"]


def test_source_removed_during_its_poll_saves_nothing(source_server):
    source = create_source("quakes", source_server.url)

    def remove_source_and_respond(request):
        with open_session() as session:
            remove_source(session, source.id)
        respond_with([build_quake()])(request)

    source_server.routes["/"] = remove_source_and_respond

    assert poll_source(source) is None
    assert load_visible_values("quakes") == []


def test_unlisted_private_host_is_refused(source_server, monkeypatch):
    monkeypatch.delenv("ALLOWED_PRIVATE_HOSTS")

    assert poll_source(create_source("quakes", source_server.url)).error.code == "private_address"


def build_secret_url(server):
    return f"http://desk:secret@127.0.0.1:{server.server_port}/feed?key=secret"


def test_credentials_reach_neither_the_status_nor_the_log(source_server, caplog):
    source = create_source("cameras", build_secret_url(source_server))

    poll_source(source)

    assert "poll failed" in caplog.text
    assert "secret" not in caplog.text
    assert "secret" not in SourceStatus.model_validate(reload_source(source)).model_dump_json()


def test_credentials_do_not_reach_a_resolved_url(source_server):
    camera = build_camera().model_dump(by_alias=True) | {"streamUrl": "#live"}
    source_server.routes["/feed"] = respond_with([camera])

    poll_source(create_source("cameras", build_secret_url(source_server)))

    assert load_visible_values("cameras", "stream_url") == [f"{source_server.url}/feed#live"]


def test_preview_applies_the_region_filter(source_server):
    source_server.routes["/"] = respond_with([build_quake(), build_quake(id="distant", lat=10)])
    definition = SourceDefinition(record_type="quakes", format="records", url=source_server.url)

    assert preview_source(definition, now=NOW).records == [build_quake()]


def test_first_poll_after_a_change_of_url_sends_no_event_alert(source_server):
    source_server.routes["/old"] = respond_with([build_event(id="old")])
    source_server.routes["/new"] = respond_with([build_event(id="new")])
    source = create_source("events", f"{source_server.url}/old")
    poll_source(source)
    change = SourceDefinition(
        record_type="events", format="records", url=f"{source_server.url}/new"
    )
    with open_session() as session:
        configure_source(get_source(session, source.id), change, now=NOW)

    outcome = poll_source(source)

    assert (outcome.created_count, load_alerts()) == (1, [])
