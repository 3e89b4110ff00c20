import asyncio
import json
from datetime import timedelta

import pyqwest
import pytest

from fanari.push.apns import ApnsCredentials, ApnsSender
from fanari.push.credential_files import load_apns_key
from fanari.push.sender import SendOutcome, SendResult
from tests.builders import NOW
from tests.push.builders import build_notification


@pytest.fixture
def send_push(transport, apns_key_file):
    credentials = ApnsCredentials(load_apns_key(apns_key_file), "KEY", "TEAM", "gr.fanari.app")
    sender = ApnsSender(pyqwest.Client(transport), "https://127.0.0.1", credentials)

    def send_push(now=NOW, **overrides):
        notification = build_notification(**overrides)
        return asyncio.run(sender.send_notification(notification, ["t1"], now=now))[0]

    return send_push


def test_payload_has_the_shape_that_the_app_reads(send_push, transport):
    send_push()

    assert json.loads(transport.requests[0].content) == {
        "aps": {"alert": {"title": "T", "body": "B"}, "sound": "default"},
        "body": {"path": "/quakes/q43"},
    }


def test_headers_carry_the_collapse_id_and_expiry(send_push, transport):
    send_push()

    headers = transport.requests[0].headers
    assert headers["apns-collapse-id"] == "quake-q43"
    assert int(headers["apns-expiration"]) == NOW.timestamp() + 7200


def test_quiet_notification_has_no_sound(send_push, transport):
    send_push(is_quiet=True)

    assert "sound" not in json.loads(transport.requests[0].content)["aps"]


def test_provider_token_is_renewed_after_40_minutes(send_push, transport):
    for minutes in (0, 39, 40):
        send_push(now=NOW + timedelta(minutes=minutes))

    first, second, third = (request.headers["authorization"] for request in transport.requests)

    assert first == second != third


@pytest.mark.parametrize(
    ("status", "reason", "expected_outcome", "expected_delay_seconds"),
    [
        (410, "Unregistered", SendOutcome.UNREGISTERED, 0),
        (400, "BadDeviceToken", SendOutcome.REJECTED, 0),
        (400, "DeviceTokenNotForTopic", SendOutcome.REJECTED, 0),
        (403, "InvalidProviderToken", SendOutcome.REJECTED, 0),
        (400, "IdleTimeout", SendOutcome.RETRYABLE, 10),
        (429, "TooManyRequests", SendOutcome.RETRYABLE, 10),
        (503, "ServiceUnavailable", SendOutcome.RETRYABLE, 900),
    ],
)
def test_error_response_is_classified(
    send_push, transport, status, reason, expected_outcome, expected_delay_seconds
):
    transport.queue_response(status, {"reason": reason})

    expected_delay = timedelta(seconds=expected_delay_seconds)
    assert send_push() == SendResult(expected_outcome, reason, expected_delay)


def test_reason_that_is_not_a_code_is_discarded(send_push, transport):
    transport.queue_response(400, {"reason": "bad token t1"})

    assert send_push().error_code == "HTTP 400"
