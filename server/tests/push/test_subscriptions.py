from datetime import timedelta

from fanari.core.database import open_session
from fanari.push.subscriptions import (
    count_recipients,
    count_subscribers_by_topic,
    delete_unconfirmed_subscriptions,
)
from fanari.push.topics import Topic
from tests.builders import TODAY
from tests.push.builders import load_subscriptions, subscribe_tokens


def test_token_is_deleted_after_300_unconfirmed_days(database):
    subscribe_tokens("expired", today=TODAY - timedelta(days=300))
    subscribe_tokens("current", today=TODAY - timedelta(days=299))

    with open_session() as session:
        delete_unconfirmed_subscriptions(session, today=TODAY)

    assert list(load_subscriptions()) == ["current"]


def test_subscribers_are_counted_for_every_topic(database):
    subscribe_tokens("t1", topics=["quakes", "cruise"])
    subscribe_tokens("t2", topics=["quakes"])

    with open_session() as session:
        counts = count_subscribers_by_topic(session)

    assert counts == dict.fromkeys(Topic, 0) | {Topic.QUAKES: 2, Topic.CRUISE: 1}


def test_recipient_count_excludes_an_unconfigured_platform(
    database, monkeypatch, service_account_file
):
    monkeypatch.setenv("FCM_SERVICE_ACCOUNT_FILE", str(service_account_file))
    subscribe_tokens("t1", "t2", platform="android")
    subscribe_tokens("t3", platform="ios")

    with open_session() as session:
        assert count_recipients(session, Topic.QUAKES) == 2
