from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import pytest

from fanari.alerts.drafts import build_quake_alert
from fanari.alerts.outbox import add_alerts
from fanari.alerts.templates import ENGLISH
from fanari.core.database import open_session
from fanari.core.redis_client import build_redis_key, get_redis_client
from fanari.core.task_queue import QueueName
from tests.alerts.helpers import load_alert_ids, publish_records
from tests.builders import NOW, build_article, build_event, build_quake
from tests.push.builders import subscribe_tokens

pytestmark = pytest.mark.usefixtures("database")

DRAFT = build_quake_alert(build_quake(), ENGLISH, now=NOW)


def list_used_queues():
    return [name for name in QueueName if get_redis_client().exists(build_redis_key(name))]


def test_concurrent_transactions_create_one_alert():
    def commit_alert(draft):
        with open_session() as session:
            return add_alerts(session, [draft], now=NOW)

    with ThreadPoolExecutor(8) as executor:
        results = list(executor.map(commit_alert, [DRAFT] * 8))

    assert results.count(["quake-q1"]) == 1


def test_rolled_back_transaction_leaves_no_alert_and_no_task():
    subscribe_tokens("t1")

    with suppress(RuntimeError), open_session() as session:
        add_alerts(session, [DRAFT], now=NOW)
        raise RuntimeError

    assert (load_alert_ids(), list_used_queues()) == ([], [])


@pytest.mark.parametrize(
    ("record", "expected_queue"),
    [
        (build_quake(magnitude=5), QueueName.URGENT),
        (build_article(is_breaking=True), QueueName.URGENT),
        (build_event(), QueueName.DEFAULT),
    ],
)
def test_fan_out_is_enqueued_on_the_queue_of_its_topic(record, expected_queue):
    subscribe_tokens("t1")

    publish_records(record)

    assert list_used_queues() == [expected_queue]
