import pytest

from fanari.ingest.format_name import FormatName
from tests.admin.support import get_error
from tests.builders import build_flight
from tests.support.source_server import respond_with, run_source_server


@pytest.fixture
def feed(monkeypatch):
    monkeypatch.setenv("ALLOWED_PRIVATE_HOSTS", "127.0.0.1")
    with run_source_server() as server:
        server.routes["/flights"] = respond_with([build_flight(), {"id": "incomplete"}])
        yield server


@pytest.fixture
def definition(feed):
    url = f"{feed.url}/flights?key=s3cret".replace("//", "//user:s3cret@")
    return {"recordType": "flights", "format": "records", "url": url}


@pytest.fixture
def source_path(administrator, definition):
    return f"/admin/sources/{administrator.post('/admin/sources', json=definition).json()['id']}"


def test_every_format_is_offered(administrator):
    formats = administrator.get("/admin/source-formats").json()

    assert {item["format"] for item in formats} == set(FormatName)


def test_preview_shows_records(administrator, definition):
    preview = administrator.post("/admin/source-previews", json=definition).json()

    assert (preview["records"][0]["flightNo"], preview["skippedCount"]) == ("XY204", 1)


def test_preview_saves_nothing(administrator, definition):
    administrator.post("/admin/source-previews", json=definition).raise_for_status()

    assert administrator.get("/flights").json() == administrator.get("/admin/sources").json() == []


def test_preview_does_not_reach_an_unlisted_private_host(
    administrator, definition, feed, monkeypatch
):
    monkeypatch.delenv("ALLOWED_PRIVATE_HOSTS")

    response = administrator.post("/admin/source-previews", json=definition)

    assert get_error(response) == (424, "private_address")
    assert not feed.requests


def test_poll_now_publishes_the_records(administrator, source_path):
    report = administrator.post(f"{source_path}/poll").json()

    assert (report["createdCount"], len(administrator.get("/flights").json())) == (1, 1)


def test_failed_poll_reports_its_error_without_credentials(administrator, source_path, feed):
    feed.routes["/flights"] = respond_with(status=500)

    response = administrator.post(f"{source_path}/poll")

    assert response.json()["source"]["lastErrorCode"] == "http_status"
    assert "s3cret" not in response.text + administrator.get("/admin/sources").text


@pytest.mark.parametrize("url", ["ftp://user:s3cret@example.com", "https://user:s3cret@"])
def test_invalid_url_is_not_echoed(administrator, definition, url):
    response = administrator.post("/admin/sources", json=definition | {"url": url})

    assert response.json()["fieldErrors"][0]["field"] == "url"
    assert "s3cret" not in response.text


def test_sending_the_displayed_url_back_keeps_the_credentials(administrator, source_path, feed):
    [source] = administrator.get("/admin/sources").json()

    administrator.patch(source_path, json={"url": source["displayUrl"], "intervalSeconds": 90})

    assert administrator.post(f"{source_path}/poll").json()["source"]["intervalSeconds"] == 90
    assert feed.requests["/flights"][0].query == {"key": "s3cret"}


@pytest.mark.parametrize(
    ("change", "expected_error"),
    [
        ({"format": "rss"}, ("format", "unsupported_record_type")),
        ({"options": {"mount": "/live"}}, ("options", "unknown_option")),
    ],
)
def test_invalid_change_names_its_field(administrator, source_path, change, expected_error):
    [error] = administrator.patch(source_path, json=change).json()["fieldErrors"]

    assert (error["field"], error["code"]) == expected_error


def test_records_of_a_deleted_source_become_editable(administrator, source_path):
    administrator.post(f"{source_path}/poll")

    administrator.delete(source_path)

    assert administrator.get("/admin/records/flights/f1").json()["sourceId"] is None
