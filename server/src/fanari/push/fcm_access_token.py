from datetime import UTC, datetime, timedelta
from urllib.parse import urlencode

import jwt
import pyqwest
from pydantic import BaseModel, ValidationError

from fanari.push.credential_files import ServiceAccount

GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
ASSERTION_LIFETIME = timedelta(hours=1)
RENEWAL_MARGIN = timedelta(minutes=5)


class AccessTokenError(Exception):
    """The token endpoint issued no access token. The message is safe to store."""


class TokenResponse(BaseModel):
    access_token: str
    expires_in: timedelta


class AccessTokenProvider:
    """Exchanges a JWT signed by the service account for an OAuth access token, and caches it."""

    def __init__(self, client: pyqwest.Client, account: ServiceAccount) -> None:
        self.client = client
        self.account = account
        self.access_token: str | None = None
        self.renew_at = datetime.min.replace(tzinfo=UTC)

    async def get_access_token(self, now: datetime) -> str:
        if self.access_token is None or now >= self.renew_at:
            response = await self.request_access_token(now)
            self.access_token = response.access_token
            self.renew_at = now + response.expires_in - RENEWAL_MARGIN
        return self.access_token

    def discard_access_token(self) -> None:
        self.access_token = None

    async def request_access_token(self, now: datetime) -> TokenResponse:
        claims = {
            "iss": self.account.client_email,
            "aud": self.account.token_uri,
            "scope": MESSAGING_SCOPE,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        form = {"grant_type": GRANT_TYPE, "assertion": jwt.encode(claims, self.account.private_key)}
        try:
            response = await self.client.post(
                self.account.token_uri,
                headers={"content-type": "application/x-www-form-urlencoded"},
                content=urlencode(form).encode(),
            )
        except Exception as error:  # pyqwest's errors share no base class.
            raise AccessTokenError(f"OAuth {type(error).__name__}") from None
        try:
            return TokenResponse.model_validate_json(response.content)
        except ValidationError:
            raise AccessTokenError(f"OAuth HTTP {response.status}") from None
