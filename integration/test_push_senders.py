import asyncio
from datetime import timedelta

import pytest

from fanari.core.clock import get_current_time
from fanari.push.notification import Notification
from fanari.push.schemas import MAX_TOKEN_LENGTH, PushPlatform
from fanari.push.sender import SENT, SendOutcome
from fanari.push.sender_factory import create_sender
from fanari.push.settings import PushSettings
from fanari.push.topics import Topic

pytestmark = pytest.mark.usefixtures("mocks")


@pytest.fixture(params=PushPlatform)
def platform(request):
    return request.param


def send_push(platform, *, token="t1", body="B", clock_offset=timedelta(0), **settings):
    now = get_current_time() + clock_offset
    notification = Notification(
        topic=Topic.QUAKES,
        title="T",
        body=body,
        path="/quakes/q43",
        collapse_id="quake-q43",
        is_quiet=False,
        expires_at=now + timedelta(hours=2),
    )
    sender = create_sender(platform, PushSettings(**settings))
    return asyncio.run(sender.send_notification(notification, [token], now=now))[0]


def test_signed_request_is_accepted(platform, mocks):
    send_push(platform)

    [push] = mocks.list_pushes()

    assert (push["platform"], push["token"], push["path"]) == (platform, "t1", "/quakes/q43")


def test_long_greek_headline_is_shortened_to_fit(platform, mocks):
    result = send_push(platform, token="t" * MAX_TOKEN_LENGTH, body="Σεισμός στο Ληξούρι " * 200)

    assert result == SENT
    assert mocks.list_pushes()[0]["body"].endswith("…")


@pytest.mark.parametrize(
    ("fault", "expected_outcome"),
    [
        ("unregistered", SendOutcome.UNREGISTERED),
        ("rejected", SendOutcome.REJECTED),
        ("throttled", SendOutcome.RETRYABLE),
        ("unavailable", SendOutcome.RETRYABLE),
        ("goaway", SendOutcome.RETRYABLE),
    ],
)
def test_provider_fault_is_classified(platform, fault, expected_outcome):
    assert send_push(platform, token=f"fault-{fault}").outcome is expected_outcome


def test_timeout_is_retryable(platform):
    result = send_push(platform, token="fault-timeout", push_timeout_seconds=1)

    assert result.outcome is SendOutcome.RETRYABLE


def test_server_with_an_untrusted_certificate_gets_no_push(platform, mocks):
    send_push(platform, push_ca_file=None)

    assert mocks.list_pushes() == []


@pytest.mark.parametrize(
    ("platform", "expected_code"),
    [(PushPlatform.IOS, "InvalidProviderToken"), (PushPlatform.ANDROID, "OAuth HTTP 400")],
)
def test_refused_credential_is_reported(platform, expected_code):
    assert send_push(platform, clock_offset=-timedelta(hours=2)).error_code == expected_code
