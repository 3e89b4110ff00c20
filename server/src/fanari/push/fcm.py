from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import partial

import pyqwest
from pydantic_core import to_json

from fanari.push.credential_files import ServiceAccount
from fanari.push.fcm_access_token import AccessTokenError, AccessTokenProvider
from fanari.push.fcm_responses import (
    ACCESS_TOKEN_REFUSED,
    MIN_SERVER_ERROR_RETRY_DELAY,
    classify_response,
)
from fanari.push.notification import MAX_PAYLOAD_BYTES, Notification, encode_within_limit
from fanari.push.schemas import MAX_TOKEN_LENGTH
from fanari.push.sender import SendOutcome, SendResult
from fanari.push.transport import send_concurrently

# The app creates this low-importance channel, and one channel named after each topic.
QUIET_CHANNEL_ID = "quiet"
MAX_TIME_TO_LIVE = timedelta(days=28)
TOKEN_PLACEHOLDER = "{token}"


class FcmSender:
    def __init__(self, client: pyqwest.Client, url: str, account: ServiceAccount) -> None:
        self.client = client
        self.send_url = f"{url}/v1/projects/{account.project_id}/messages:send"
        self.token_provider = AccessTokenProvider(client, account)

    async def send_notification(
        self, notification: Notification, tokens: Sequence[str], *, now: datetime
    ) -> list[SendResult]:
        try:
            access_token = await self.token_provider.get_access_token(now)
        except AccessTokenError as error:
            result = SendResult(SendOutcome.RETRYABLE, str(error), MIN_SERVER_ERROR_RETRY_DELAY)
            return [result] * len(tokens)

        headers = pyqwest.Headers(
            [("authorization", f"Bearer {access_token}"), ("content-type", "application/json")]
        )
        # Requests differ only in the token, so the rest is encoded once.
        before_token, _, after_token = encode_within_limit(
            notification,
            partial(encode_payload, now=now),
            max_bytes=MAX_PAYLOAD_BYTES - MAX_TOKEN_LENGTH,
        ).partition(TOKEN_PLACEHOLDER.encode())

        async def send_request(token: str) -> SendResult:
            payload = before_token + token.encode() + after_token
            response = await self.client.post(self.send_url, headers, payload)
            return classify_response(response, now=now)

        results = await send_concurrently(send_request, tokens)
        if any(result is ACCESS_TOKEN_REFUSED for result in results):
            self.token_provider.discard_access_token()
        return results


def get_channel_id(notification: Notification) -> str:
    return QUIET_CHANNEL_ID if notification.is_quiet else notification.topic.value


def encode_payload(notification: Notification, *, now: datetime) -> bytes:
    channel_id = get_channel_id(notification)
    time_to_live = min(notification.expires_at - now, MAX_TIME_TO_LIVE)
    message = {
        # First, so that it precedes any text that contains the placeholder.
        "token": TOKEN_PLACEHOLDER,
        "notification": {"title": notification.title, "body": notification.body},
        "android": {
            "priority": "HIGH",
            "ttl": f"{int(time_to_live.total_seconds())}s",
            "notification": {"channel_id": channel_id, "tag": notification.collapse_id},
        },
        # expo-notifications reads these while the app is in the foreground.
        "data": {
            "title": notification.title,
            "message": notification.body,
            "channelId": channel_id,
            "body": to_json({"path": notification.path}).decode(),
        },
    }
    return to_json({"message": message})
