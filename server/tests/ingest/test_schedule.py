from datetime import timedelta

import pytest

from fanari.core.database import open_session
from fanari.ingest.polling import run_poll
from fanari.ingest.schedule import (
    ENQUEUE_TIMEOUT,
    QUAKE_POLL_LIMITS,
    acquire_lease,
    calculate_retry_delay,
    mark_due_sources_enqueued,
)
from tests.builders import NOW, build_quake
from tests.ingest.helpers import create_source, load_visible_values
from tests.support.source_server import respond_with

SECOND = timedelta(seconds=1)
LEASE_END = NOW + QUAKE_POLL_LIMITS.lease_seconds * SECOND


@pytest.fixture
def source(database, source_server):
    source_server.routes["/"] = respond_with([build_quake()])
    return create_source("quakes", source_server.url)


def lease_source(source, now):
    with open_session() as session:
        return acquire_lease(session, source.id, now=now)


def enqueue_sources(now):
    with open_session() as session:
        return [source.id for source in mark_due_sources_enqueued(session, now=now)]


def test_source_is_enqueued_once_it_is_due(source):
    assert enqueue_sources(NOW - SECOND) == []
    assert enqueue_sources(NOW) == [source.id]


def test_lost_task_is_enqueued_again(source):
    enqueue_sources(NOW)

    assert enqueue_sources(NOW + ENQUEUE_TIMEOUT - SECOND) == []
    assert enqueue_sources(NOW + ENQUEUE_TIMEOUT) == [source.id]


def test_source_does_not_overlap_itself_until_the_lease_ends(source):
    lease_source(source, NOW)

    assert lease_source(source, LEASE_END - SECOND) is None
    assert lease_source(source, LEASE_END) is not None


def test_worker_that_lost_its_lease_saves_nothing(source):
    stale_lease = lease_source(source, NOW)
    lease_source(source, LEASE_END)

    assert run_poll(stale_lease, lambda: LEASE_END) is None
    assert load_visible_values("quakes") == []


def test_killed_poll_marks_the_source_as_failing(source):
    lease_source(source, NOW)

    assert lease_source(source, LEASE_END).failing_since == LEASE_END


def test_late_start_does_not_shift_the_15_second_schedule(source):
    assert lease_source(source, NOW + 2 * SECOND).next_poll_at == NOW + 15 * SECOND


def test_polls_missed_during_an_outage_are_not_repeated(source):
    assert lease_source(source, NOW + 600 * SECOND).next_poll_at == NOW + 615 * SECOND


@pytest.mark.parametrize(
    ("interval_seconds", "failure_count", "expected_seconds"),
    [(15, 1, 15), (15, 2, 30), (15, 3, 60), (15, 100_000, 60), (300, 9, 900), (3600, 9, 3600)],
)
def test_backoff_is_capped(interval_seconds, failure_count, expected_seconds):
    delay = calculate_retry_delay(interval_seconds * SECOND, failure_count)

    assert delay == expected_seconds * SECOND
