import asyncio
import json
from datetime import timedelta

import pyqwest
import pytest

from fanari.push.credential_files import load_service_account
from fanari.push.fcm import FcmSender
from fanari.push.sender import SendOutcome
from tests.builders import NOW
from tests.push.builders import build_notification


def queue_access_token(transport, access_token):
    transport.queue_response(200, {"access_token": access_token, "expires_in": 3600})


@pytest.fixture
def send_push(transport, service_account_file):
    account = load_service_account(service_account_file)
    sender = FcmSender(pyqwest.Client(transport), "https://127.0.0.1", account)
    queue_access_token(transport, "first")

    def send_push(now=NOW, **overrides):
        notification = build_notification(**overrides)
        return asyncio.run(sender.send_notification(notification, ["t1"], now=now))[0]

    return send_push


def get_last_message(transport):
    return json.loads(transport.requests[-1].content)["message"]


def test_payload_has_the_shape_that_the_app_reads(send_push, transport):
    send_push()

    assert get_last_message(transport) == {
        "token": "t1",
        "notification": {"title": "T", "body": "B"},
        "android": {
            "priority": "HIGH",
            "ttl": "7200s",
            "notification": {"channel_id": "quakes", "tag": "quake-q43"},
        },
        "data": {
            "title": "T",
            "message": "B",
            "channelId": "quakes",
            "body": '{"path":"/quakes/q43"}',
        },
    }


def test_text_that_resembles_the_token_placeholder_is_unchanged(send_push, transport):
    send_push(title='"{token}"')

    assert get_last_message(transport)["notification"]["title"] == '"{token}"'


def test_quiet_notification_uses_the_quiet_channel(send_push, transport):
    send_push(is_quiet=True)

    assert get_last_message(transport)["android"]["notification"]["channel_id"] == "quiet"


def test_access_token_is_reused(send_push, transport):
    send_push()

    send_push(now=NOW + timedelta(minutes=54))

    assert transport.requests[-1].headers["authorization"] == "Bearer first"


def test_access_token_is_renewed_5_minutes_before_it_expires(send_push, transport):
    send_push()
    queue_access_token(transport, "second")

    send_push(now=NOW + timedelta(minutes=55))

    assert transport.requests[-1].headers["authorization"] == "Bearer second"


def test_refused_access_token_is_replaced(send_push, transport):
    transport.queue_response(401, {"error": {"status": "UNAUTHENTICATED"}})
    queue_access_token(transport, "second")

    outcomes = [send_push().outcome, send_push().outcome]

    assert outcomes == [SendOutcome.RETRYABLE, SendOutcome.SENT]
    assert transport.requests[-1].headers["authorization"] == "Bearer second"


@pytest.mark.parametrize(
    ("reply", "expected_code"),
    [
        (pyqwest.Response(status=400), "OAuth HTTP 400"),
        (ConnectionError("refused"), "OAuth ConnectionError"),
    ],
)
def test_token_endpoint_failure_is_retried(send_push, transport, reply, expected_code):
    transport.replies = [reply]

    result = send_push()

    assert (result.outcome, result.error_code) == (SendOutcome.RETRYABLE, expected_code)


@pytest.mark.parametrize(
    ("status", "detail", "expected_outcome"),
    [
        (404, {"errorCode": "UNREGISTERED"}, SendOutcome.UNREGISTERED),
        (400, {"fieldViolations": [{"field": "message.token"}]}, SendOutcome.UNREGISTERED),
        (400, {"fieldViolations": [{"field": "message.data"}]}, SendOutcome.REJECTED),
        (400, {"errorCode": "INVALID_ARGUMENT"}, SendOutcome.REJECTED),
        (403, {"errorCode": "SENDER_ID_MISMATCH"}, SendOutcome.REJECTED),
        (404, {}, SendOutcome.REJECTED),
        (429, {"errorCode": "QUOTA_EXCEEDED"}, SendOutcome.RETRYABLE),
        (503, {"errorCode": "UNAVAILABLE"}, SendOutcome.RETRYABLE),
    ],
)
def test_error_response_is_classified(send_push, transport, status, detail, expected_outcome):
    transport.queue_response(status, {"error": {"details": [detail]}})

    assert send_push().outcome is expected_outcome


@pytest.mark.parametrize(
    ("status", "headers", "expected_seconds"),
    [
        (429, {}, 60),
        (429, {"retry-after": "5"}, 5),
        (429, {"retry-after": "Tue, 29 Jun 2027 07:16:00 GMT"}, 120),
        (429, {"retry-after": "soon"}, 60),
        (429, {"retry-after": "9" * 30}, 60),
        (500, {}, 10),
        (503, {"retry-after": "5"}, 10),
        (503, {"retry-after": "30"}, 30),
    ],
)
def test_retry_delay_follows_the_response(send_push, transport, status, headers, expected_seconds):
    transport.queue_response(status, headers=headers)

    assert send_push().min_retry_delay == timedelta(seconds=expected_seconds)
