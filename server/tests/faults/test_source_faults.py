"""Polling on the real scheduler and workers, with a Redis server of the test's own."""

from contextlib import ExitStack

import pytest
from redis import Redis

from fanari.core.clock import get_current_time
from fanari.core.database import open_session
from fanari.ingest.sources import find_sources, remove_source
from tests.builders import build_article, build_quake
from tests.ingest.helpers import create_source, load_visible_values, reload_source
from tests.support import source_server as handlers
from tests.support.processes import FANARI_COMMAND, run_process, run_redis, wait_until
from tests.support.source_server import redirect_to, respond_with, run_source_server

COMMANDS = [
    "scheduler",
    "worker --queue urgent --concurrency 2",
    "worker --queue default --concurrency 2",
]


@pytest.fixture(scope="module")
def redis_server(migrated_database):
    """The broker of a running scheduler and its workers."""
    with run_redis() as redis_server, ExitStack() as processes:
        environment = {
            "REDIS_URL": f"redis://127.0.0.1:{redis_server.port}",
            "ALLOWED_PRIVATE_HOSTS": "127.0.0.1",
        }
        for command in COMMANDS:
            arguments = [FANARI_COMMAND, *command.split()]
            processes.enter_context(run_process(arguments, environment=environment))
        yield redis_server


@pytest.fixture
def server(database, redis_server):
    with run_source_server() as server:
        yield server
    # This waits for a running save, and voids the polls that would write after the clean-up.
    with open_session() as session:
        for source in find_sources(session):
            remove_source(session, source.id)


def add_served_source(server, record_type, path, handler):
    server.routes[path] = handler
    return create_source(record_type, server.url + path, interval_seconds=1, now=get_current_time())


def publish_quake_and_wait(server, quake_id):
    server.routes["/quakes"] = respond_with([build_quake(id=quake_id)])
    wait_until(lambda: quake_id in load_visible_values("quakes"))


def test_earthquakes_are_polled_while_slow_sources_occupy_the_default_worker(server):
    slow_sources = [
        add_served_source(server, "articles", "/silent", handlers.send_nothing),
        add_served_source(server, "articles", "/slow", handlers.send_body_slowly),
    ]
    add_served_source(server, "quakes", "/quakes", respond_with([]))
    wait_until(lambda: server.requests["/silent"] and server.requests["/slow"])

    for quake_id in ("q1", "q2", "q3"):
        publish_quake_and_wait(server, quake_id)

    # Three earthquake polls finished inside the slow sources' first, still unfinished, polls.
    assert [reload_source(source).last_error for source in slow_sources] == [None, None]
    assert [len(server.requests[path]) for path in ("/silent", "/slow")] == [1, 1]


@pytest.mark.parametrize(
    ("handler", "expected_code"),
    [
        (redirect_to("/articles"), "too_many_redirects"),
        (respond_with(b"<html>Sign in</html>"), "invalid_content"),
        (handlers.send_endless_body, "too_large"),
        (handlers.send_gzip_of_four_gigabytes, "too_large"),
    ],
)
def test_faulty_source_is_refused_and_loses_nothing(server, handler, expected_code):
    source = add_served_source(server, "articles", "/articles", respond_with([build_article()]))
    wait_until(lambda: load_visible_values("articles"))

    server.routes["/articles"] = handler
    wait_until(lambda: reload_source(source).failing_since)

    assert reload_source(source).last_error_code == expected_code
    assert load_visible_values("articles") == ["a1"]


def test_hung_earthquake_request_times_out_and_polling_continues(server):
    source = add_served_source(server, "quakes", "/quakes", handlers.send_nothing)
    wait_until(lambda: server.requests["/quakes"])

    publish_quake_and_wait(server, "q1")

    assert reload_source(source).last_error_code == "timeout"


def test_polling_continues_after_redis_is_emptied(server, redis_server):
    add_served_source(server, "quakes", "/quakes", respond_with([]))
    publish_quake_and_wait(server, "q1")

    with Redis("127.0.0.1", redis_server.port) as redis:
        redis.flushall()
    publish_quake_and_wait(server, "q2")

    assert load_visible_values("quakes") == ["q2"]
