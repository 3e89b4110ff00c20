from dataclasses import dataclass, field
from datetime import timedelta

import pytest
from sqlalchemy import select

from fanari.alerts.fan_out.delivery import advance_shard
from fanari.alerts.fan_out.shards import claim_shard
from fanari.alerts.models import ShardRow
from fanari.alerts.queries import find_alert_reports
from fanari.core.database import open_session
from fanari.push.sender import SENT, SendOutcome, SendResult, UnconfiguredSender
from tests.alerts.helpers import publish_records
from tests.builders import NOW, build_event, build_quake
from tests.push.builders import load_subscriptions, subscribe_tokens

pytestmark = pytest.mark.usefixtures("database")

QUAKE = build_quake(magnitude=5)
EXPIRY = NOW + timedelta(hours=2)
THROTTLED = SendResult(SendOutcome.RETRYABLE, "TooManyRequests", timedelta(seconds=60))
# The provider's delay and the greatest jitter.
RETRY_TIME = NOW + timedelta(seconds=72)


@dataclass
class FakeSender:
    first_results: dict = field(default_factory=dict)
    tokens: list = field(default_factory=list)
    collapse_ids: list = field(default_factory=list)

    async def send_notification(self, notification, tokens, *, now):
        self.tokens += tokens
        self.collapse_ids.append(notification.collapse_id)
        return [self.first_results.pop(token, SENT) for token in tokens]


def send_due_batches(sender, now=NOW):
    with open_session() as session:
        for shard_id in session.scalars(select(ShardRow.id).order_by(ShardRow.id)).all():
            shard = claim_shard(session, shard_id)
            while advance_shard(session, shard, sender, get_time=lambda: now):
                pass
    return sender


def load_report():
    with open_session() as session:
        return find_alert_reports(session, now=NOW, limit=1)[0]


def test_each_subscriber_is_reached_once_across_batches(monkeypatch):
    monkeypatch.setattr("fanari.alerts.fan_out.batches.BATCH_SIZE", 2)
    subscribe_tokens(*"abcde", platform="ios")
    subscribe_tokens("other", topics=["cruise"])
    subscribe_tokens(*"fghi", platform="android")
    publish_records(QUAKE)

    sender = send_due_batches(FakeSender())

    assert sorted(sender.tokens) == list("abcdefghi")
    assert (load_report().sent_count, load_report().is_sending) == (9, False)


def test_event_alert_reaches_its_category_and_all_events_once():
    subscribe_tokens("all", topics=["events-all"])
    subscribe_tokens("both", topics=["events-all", "events-theatre"])
    subscribe_tokens("concert", topics=["events-concert"])
    subscribe_tokens("theatre", topics=["events-theatre"])
    publish_records(build_event(category="theatre"))

    assert send_due_batches(FakeSender()).tokens == ["all", "both", "theatre"]


def test_unregistered_token_is_deleted():
    subscribe_tokens("t1", "t2")
    publish_records(QUAKE)

    send_due_batches(FakeSender({"t1": SendResult(SendOutcome.UNREGISTERED)}))

    assert list(load_subscriptions()) == ["t2"]
    assert (load_report().unregistered_count, load_report().failed_count) == (1, 0)


def test_rejected_token_is_kept_and_reported():
    subscribe_tokens("t1", "t2")
    publish_records(QUAKE)

    send_due_batches(FakeSender({"t1": SendResult(SendOutcome.REJECTED, "BadDeviceToken")}))

    assert "t1" in load_subscriptions()
    assert (load_report().failed_count, load_report().last_error) == (1, "ios: BadDeviceToken")


def test_unconfigured_platform_is_reported():
    subscribe_tokens("t1", platform="android")
    publish_records(QUAKE)

    send_due_batches(UnconfiguredSender())

    assert (load_report().failed_count, load_report().last_error) == (1, "android: NotConfigured")


@pytest.mark.parametrize(
    ("now", "expected_tokens"), [(NOW + timedelta(seconds=59), []), (RETRY_TIME, ["t2"])]
)
def test_only_the_failed_token_is_retried_after_the_delay(now, expected_tokens):
    subscribe_tokens("t1", "t2", "t3", "t4")
    publish_records(QUAKE)
    send_due_batches(FakeSender({"t2": THROTTLED}))

    assert send_due_batches(FakeSender(), now).tokens == expected_tokens


def test_retry_has_the_same_collapse_id():
    subscribe_tokens("t1")
    publish_records(QUAKE)
    sender = send_due_batches(FakeSender({"t1": THROTTLED}))

    first_id, second_id = send_due_batches(sender, RETRY_TIME).collapse_ids

    assert first_id == second_id


def test_long_record_ids_get_distinct_collapse_ids_within_64_bytes():
    subscribe_tokens("t1")
    publish_records(*(build_quake(id="q" * 127 + suffix, magnitude=5) for suffix in "12"))

    first_id, second_id = send_due_batches(FakeSender()).collapse_ids

    assert first_id != second_id
    assert len(first_id.encode()) <= 64


def test_device_that_left_the_topic_gets_no_retry():
    subscribe_tokens("t1")
    publish_records(QUAKE)
    send_due_batches(FakeSender({"t1": THROTTLED}))

    subscribe_tokens("t1", topics=["cruise"])

    assert send_due_batches(FakeSender(), RETRY_TIME).tokens == []


@pytest.mark.parametrize(
    ("now", "expected_tokens"), [(EXPIRY - timedelta(seconds=1), ["t1"]), (EXPIRY, [])]
)
def test_expired_alert_is_not_sent(now, expected_tokens):
    subscribe_tokens("t1")
    publish_records(QUAKE)

    assert send_due_batches(FakeSender(), now).tokens == expected_tokens


def test_retry_that_is_pending_at_the_expiry_counts_as_failed():
    subscribe_tokens("t1", "t2")
    publish_records(QUAKE)
    send_due_batches(FakeSender({"t1": THROTTLED}))

    send_due_batches(FakeSender(), EXPIRY)

    report = load_report()
    assert (report.sent_count, report.failed_count, report.is_sending) == (1, 1, False)
