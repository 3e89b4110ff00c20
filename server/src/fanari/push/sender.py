from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import Enum, auto
from typing import Protocol

from fanari.push.notification import Notification


class SendOutcome(Enum):
    SENT = auto()
    # The token no longer belongs to an installation and must be deleted.
    UNREGISTERED = auto()
    # Repeating the request would not help, but the token may be valid.
    REJECTED = auto()
    RETRYABLE = auto()


@dataclass(frozen=True)
class SendResult:
    outcome: SendOutcome
    # Logged and stored, so it is a fixed code and never a message, which could quote the token.
    error_code: str | None = None
    min_retry_delay: timedelta = timedelta(0)


SENT = SendResult(SendOutcome.SENT)


class PushSender(Protocol):
    async def send_notification(
        self, notification: Notification, tokens: Sequence[str], *, now: datetime
    ) -> list[SendResult]:
        """Attempt each token once, and return the results in the order of `tokens`."""


class UnconfiguredSender:
    """The sender of a platform whose credentials the operator has not supplied."""

    async def send_notification(
        self, notification: Notification, tokens: Sequence[str], *, now: datetime
    ) -> list[SendResult]:
        return [SendResult(SendOutcome.REJECTED, "NotConfigured")] * len(tokens)
