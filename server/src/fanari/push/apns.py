from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import jwt
import pyqwest
from pydantic import BaseModel, Field, ValidationError
from pydantic_core import to_json

from fanari.push.notification import Notification, encode_within_limit
from fanari.push.sender import SENT, SendOutcome, SendResult
from fanari.push.transport import send_concurrently

# APNs refuses a provider token that is renewed within 20 minutes or is older than 60.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
THROTTLED_RETRY_DELAY = timedelta(seconds=10)
SERVER_ERROR_RETRY_DELAY = timedelta(minutes=15)


@dataclass(frozen=True)
class ApnsCredentials:
    key: jwt.Key
    key_id: str
    team_id: str
    bundle_id: str


class ApnsError(BaseModel):
    reason: str = Field(pattern=r"^[A-Za-z]{1,40}$")


class ApnsSender:
    def __init__(self, client: pyqwest.Client, url: str, credentials: ApnsCredentials) -> None:
        self.client = client
        self.url = url
        self.credentials = credentials
        self.provider_token = ""
        self.renew_token_at = datetime.min.replace(tzinfo=UTC)

    async def send_notification(
        self, notification: Notification, tokens: Sequence[str], *, now: datetime
    ) -> list[SendResult]:
        payload = encode_within_limit(notification, encode_payload)
        headers = pyqwest.Headers(self.build_headers(notification, now).items())

        async def send_request(token: str) -> SendResult:
            url = f"{self.url}/3/device/{token}"
            return classify_response(await self.client.post(url, headers, payload))

        return await send_concurrently(send_request, tokens)

    def build_headers(self, notification: Notification, now: datetime) -> dict[str, str]:
        return {
            "authorization": f"bearer {self.get_provider_token(now)}",
            "apns-topic": self.credentials.bundle_id,
            "apns-push-type": "alert",
            "apns-priority": "10",
            "apns-collapse-id": notification.collapse_id,
            "apns-expiration": str(int(notification.expires_at.timestamp())),
        }

    def get_provider_token(self, now: datetime) -> str:
        if now >= self.renew_token_at:
            claims = {"iss": self.credentials.team_id, "iat": now}
            headers = {"kid": self.credentials.key_id}
            self.provider_token = jwt.encode(claims, self.credentials.key, headers=headers)
            self.renew_token_at = now + PROVIDER_TOKEN_LIFETIME
        return self.provider_token


def encode_payload(notification: Notification) -> bytes:
    alert = {"title": notification.title, "body": notification.body}
    presentation = (
        {"interruption-level": "passive"} if notification.is_quiet else {"sound": "default"}
    )
    # expo-notifications reads custom data from "body".
    return to_json({"aps": {"alert": alert, **presentation}, "body": {"path": notification.path}})


def classify_response(response: pyqwest.FullResponse) -> SendResult:
    if response.status == 200:
        return SENT
    error_code = parse_error_code(response)
    if response.status == 410:
        return SendResult(SendOutcome.UNREGISTERED, error_code)
    if response.status == 429 or error_code == "IdleTimeout":
        return SendResult(SendOutcome.RETRYABLE, error_code, THROTTLED_RETRY_DELAY)
    if response.status >= 500:
        return SendResult(SendOutcome.RETRYABLE, error_code, SERVER_ERROR_RETRY_DELAY)
    # A wrong APNS_URL or APNS_BUNDLE_ID also causes BadDeviceToken and DeviceTokenNotForTopic.
    return SendResult(SendOutcome.REJECTED, error_code)


def parse_error_code(response: pyqwest.FullResponse) -> str:
    try:
        return ApnsError.model_validate_json(response.content).reason
    except ValidationError:
        return f"HTTP {response.status}"
