import pytest
from fastapi.testclient import TestClient

from fanari.push.rate_limit import rate_limiter


@pytest.fixture
def subscribe_from_address(api, monkeypatch):
    """The address is only the ASGI scope's value: these requests stay in this process."""
    monkeypatch.setenv("PUSH_SUBSCRIPTION_REQUESTS_PER_MINUTE", "1")
    rate_limiter.storage.reset()
    body = {"token": "t1", "platform": "ios", "topics": ["quakes"]}
    return lambda host: TestClient(api, client=(host, 1)).put("/push/subscriptions", json=body)


def test_request_past_the_limit_is_refused_with_a_retry_time(subscribe_from_address):
    subscribe_from_address("192.0.2.1")

    response = subscribe_from_address("192.0.2.1")

    assert (response.status_code, response.headers["retry-after"]) == (429, "60")


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 204),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
def test_limit_is_per_ipv4_address_or_ipv6_network(
    subscribe_from_address, first_host, second_host, expected_status
):
    subscribe_from_address(first_host)

    assert subscribe_from_address(second_host).status_code == expected_status


def test_counter_key_holds_no_address(subscribe_from_address):
    subscribe_from_address("192.0.2.1")

    [counter_key] = rate_limiter.storage.storage

    assert "192.0.2.1" not in counter_key
