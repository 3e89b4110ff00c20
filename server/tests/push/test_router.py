from datetime import timedelta

import pytest

from tests.builders import TODAY
from tests.push.builders import load_subscriptions


def put_subscription(client, **overrides):
    body = {"token": "t1", "platform": "ios", "topics": ["quakes"]} | overrides
    return client.put("/push/subscriptions", json=body)


def test_subscription_is_stored(client):
    response = put_subscription(client, topics=["quakes", "breaking", "quakes"])

    row = load_subscriptions()["t1"]
    assert response.status_code == 204
    assert (row.platform, row.topics, row.confirmed_on) == ("ios", ["breaking", "quakes"], TODAY)


def test_topics_are_replaced(client):
    put_subscription(client, topics=["quakes"])

    put_subscription(client, topics=["cruise"])

    assert load_subscriptions()["t1"].topics == ["cruise"]


def test_repeated_request_confirms_the_token(client, clock):
    put_subscription(client)
    clock.now += timedelta(days=14)

    put_subscription(client)

    assert load_subscriptions()["t1"].confirmed_on == TODAY + timedelta(days=14)


def test_empty_topic_list_deletes_only_that_token(client):
    put_subscription(client, token="t1")
    put_subscription(client, token="t2")

    put_subscription(client, token="t1", topics=[])

    assert list(load_subscriptions()) == ["t2"]


def test_deleting_an_unknown_token_succeeds(client):
    assert put_subscription(client, topics=[]).status_code == 204


def test_token_of_the_maximum_length_is_accepted(client):
    assert put_subscription(client, token="fcm:A_-9" * 128).status_code == 204


@pytest.mark.parametrize(
    "overrides",
    [
        {"token": ""},
        {"token": "a" * 1025},
        {"token": "../other"},
        {"token": 'a"b'},
        {"token": "a\n"},
        {"platform": "web"},
        {"topics": ["weather"]},
        {"topics": ["quakes"] * 101},
    ],
)
def test_invalid_request_is_refused(client, overrides):
    response = put_subscription(client, **overrides)

    assert response.status_code == 422
    assert load_subscriptions() == {}


def test_validation_error_does_not_quote_the_token(client):
    assert "secret" not in put_subscription(client, token="secret token").text
