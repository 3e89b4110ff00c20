"""The real worker, scheduler and API processes, sending to the mocks."""

from datetime import timedelta

import httpx2
import psutil
import pytest
from redis import Redis

from fanari.alerts.fan_out.batches import BATCH_SIZE
from fanari.content.record_type import RecordType
from fanari.core.clock import get_current_time
from fanari.push.topics import Topic
from integration.support.alert_data import (
    insert_subscriptions,
    publish_quake,
    publish_record,
    wait_for_delivery,
)
from server.tests.builders import build_article, build_event
from server.tests.support.processes import kill_process_group, run_api, run_redis, wait_until

TOKEN_COUNT = 6 * BATCH_SIZE
SINGLE_PROCESS_WORKER = ("worker", "--concurrency=1")


@pytest.fixture(autouse=True)
def _scheduler(start_command):
    start_command("scheduler")


@pytest.fixture
def subscribe_token(log_file):
    with run_api(log_file=log_file) as api, httpx2.Client(base_url=api.url, timeout=60) as client:

        def subscribe_token(token, platform="ios"):
            body = {"token": token, "platform": platform, "topics": ["quakes"]}
            client.put("/push/subscriptions", json=body).raise_for_status()

        yield subscribe_token


@pytest.fixture
def busy_worker(start_command, mocks):
    """A worker that has committed one batch of an alert and is sending the second."""
    insert_subscriptions(TOKEN_COUNT)
    worker = start_command(*SINGLE_PROCESS_WORKER)
    publish_quake()
    wait_until(lambda: mocks.count_pushes() > BATCH_SIZE)
    return worker


def list_tokens(mocks):
    return [push["token"] for push in mocks.list_pushes()]


def publish_event():
    publish_record(RecordType.EVENTS, build_event(starts_at=get_current_time() + timedelta(days=1)))


def publish_breaking_news():
    article = build_article(is_breaking=True, published_at=get_current_time())
    publish_record(RecordType.ARTICLES, article)


def test_killed_worker_loses_no_token_and_repeats_one_batch(busy_worker, start_command, mocks):
    kill_process_group(busy_worker)
    assert mocks.count_pushes() < TOKEN_COUNT

    start_command(*SINGLE_PROCESS_WORKER)
    wait_for_delivery()

    assert len(set(list_tokens(mocks))) == TOKEN_COUNT
    assert mocks.count_pushes() <= TOKEN_COUNT + BATCH_SIZE


def test_killed_child_process_loses_no_token_and_repeats_one_batch(busy_worker, mocks):
    [child_process] = psutil.Process(busy_worker.pid).children()

    child_process.kill()
    wait_for_delivery()

    assert len(set(list_tokens(mocks))) == TOKEN_COUNT
    assert mocks.count_pushes() <= TOKEN_COUNT + BATCH_SIZE


def test_emptied_redis_loses_no_token_and_repeats_none(busy_worker, redis_server, mocks):
    with Redis("127.0.0.1", redis_server.port) as redis:
        redis.flushall()
    assert mocks.count_pushes() < TOKEN_COUNT

    wait_for_delivery()

    assert len(set(list_tokens(mocks))) == mocks.count_pushes() == TOKEN_COUNT


def test_two_workers_send_each_token_once(busy_worker, start_command, mocks):
    start_command("worker", "--concurrency=3")

    wait_for_delivery()

    assert len(set(list_tokens(mocks))) == mocks.count_pushes() == TOKEN_COUNT


def test_alert_created_while_redis_is_down_is_sent_when_it_returns(
    start_command, subscribe_token, redis_server, mocks, log_path
):
    start_command(*SINGLE_PROCESS_WORKER)
    insert_subscriptions(1, topic=Topic.BREAKING)
    publish_breaking_news()
    wait_for_delivery()
    kill_process_group(redis_server.process)
    wait_until(lambda: "Couldn't apply scheduled task" in log_path.read_text())

    subscribe_token("subscribed-during-outage")
    publish_quake()
    with run_redis(redis_server.port):
        wait_for_delivery()

    assert list_tokens(mocks)[1:] == ["subscribed-during-outage"]


def test_worker_reconnects_to_redis_at_a_fixed_interval(busy_worker, redis_server, log_path):
    kill_process_group(redis_server.process)

    wait_until(lambda: "broker unreachable" in log_path.read_text())

    # Celery's own back-off announces each growing delay.
    assert "Trying again in" not in log_path.read_text()


def test_urgent_worker_sends_a_quake_while_the_default_queue_is_stalled(start_command, mocks):
    insert_subscriptions(2, topic=Topic.EVENTS_ALL)
    insert_subscriptions(1, topic=Topic.QUAKES)
    publish_event()
    publish_quake()

    start_command(*SINGLE_PROCESS_WORKER, "--queue=urgent")
    wait_for_delivery()

    assert [push["path"] for push in mocks.list_pushes()] == ["/quakes/q1"]


def test_quake_is_sent_during_a_large_breaking_alert(start_command, mocks):
    insert_subscriptions(TOKEN_COUNT, topic=Topic.BREAKING)
    insert_subscriptions(1, topic=Topic.QUAKES)
    start_command("worker", "--queue=urgent", "--concurrency=6")

    publish_breaking_news()
    publish_quake()
    wait_until(lambda: mocks.count_pushes() > TOKEN_COUNT, timeout_seconds=120)

    assert mocks.list_pushes()[-1]["path"] == "/articles/a1"


def test_goaway_during_a_batch_loses_no_token(start_command, subscribe_token, mocks):
    subscribe_token("fault-goaway-1", "ios")
    subscribe_token("fault-goaway-2", "android")
    insert_subscriptions(BATCH_SIZE)
    start_command(*SINGLE_PROCESS_WORKER)

    publish_quake()
    wait_for_delivery()

    assert len(set(list_tokens(mocks))) == BATCH_SIZE + 2


def test_failed_requests_are_retried_and_leave_no_token_in_a_log_or_report(
    start_command, subscribe_token, log_path
):
    for platform in ("ios", "android"):
        for fault in ("unregistered", "rejected", "throttled", "goaway", "timeout"):
            subscribe_token(f"fault-{fault}-{platform}-secret", platform)
    start_command(*SINGLE_PROCESS_WORKER, environment={"PUSH_TIMEOUT_SECONDS": "2"})

    publish_quake()
    report = wait_for_delivery()

    assert (report.sent_count, report.failed_count, report.unregistered_count) == (6, 2, 2)
    assert "push failed" in log_path.read_text()
    assert "secret" not in log_path.read_text() + report.model_dump_json()
