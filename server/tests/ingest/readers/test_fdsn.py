from datetime import timedelta

import pytest

from tests.builders import NOW
from tests.ingest.documents import build_fdsn_line, build_fdsn_text
from tests.ingest.helpers import create_source, load_visible_values, poll_source
from tests.support.source_server import respond_with


@pytest.fixture
def source(database, source_server):
    source_server.routes["/query"] = respond_with(status=204)
    url = f"{source_server.url}/query?minmag=1&start=2020-01-01&format=xml&nodata=404"
    return create_source("quakes", url, "fdsn-text")


def test_query_has_the_region_the_window_and_the_operators_filter(source_server, source):
    poll_source(source)

    assert source_server.requests["/query"][0].query == {
        "format": "text",
        "orderby": "time",
        "starttime": "2027-06-28T07:14:00",
        "minlatitude": "37.2",
        "maxlatitude": "39.2",
        "minlongitude": "19.3",
        "maxlongitude": "21.7",
        "minmag": "1",
    }


def test_full_pass_runs_every_ten_minutes(source_server, source):
    for elapsed_seconds in (0, 599, 600):
        poll_source(source, NOW + timedelta(seconds=elapsed_seconds))

    start_dates = [request.query["starttime"][5:10] for request in source_server.requests["/query"]]
    assert start_dates == ["06-28", "05-30", "06-28", "06-28", "05-30"]


def test_status_204_is_an_empty_success(source):
    assert poll_source(source).error is None


def test_window_with_only_two_incomplete_events_is_a_success(source_server, source):
    lines = [build_fdsn_line(event_id, magnitude="") for event_id in ("q1", "q2")]
    source_server.routes["/query"] = respond_with(build_fdsn_text(*lines))

    assert poll_source(source).error is None


def test_window_with_only_three_invalid_events_is_a_failure(source_server, source):
    lines = [build_fdsn_line(event_id, time="29/06/2027") for event_id in ("q1", "q2", "q3")]
    source_server.routes["/query"] = respond_with(build_fdsn_text(*lines))

    assert poll_source(source).error.code == "invalid_content"


def test_revisions_update_in_place(source_server, source):
    for magnitude in ("3.9", "4.3", "4.5"):
        content = build_fdsn_text(build_fdsn_line(magnitude=magnitude))
        source_server.routes["/query"] = respond_with(content)
        poll_source(source)

    assert load_visible_values("quakes", "magnitude") == [4.5]


def test_failing_full_pass_does_not_lose_the_trailing_window(source_server, source):
    handlers = iter([respond_with(build_fdsn_text(build_fdsn_line())), respond_with(status=413)])
    source_server.routes["/query"] = lambda request: next(handlers)(request)

    assert poll_source(source).error.code == "http_status"
    assert load_visible_values("quakes") == ["q1"]
