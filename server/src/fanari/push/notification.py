from collections.abc import Callable
from dataclasses import dataclass, replace
from datetime import datetime

from fanari.push.topics import Topic

MAX_PAYLOAD_BYTES = 4096
# A notification is shortened in steps of this many characters.
TRUNCATION_STEP = 20


@dataclass(frozen=True)
class Notification:
    topic: Topic
    title: str
    body: str
    # The screen that a tap opens.
    path: str
    # A device replaces a notification that has the same value. At most 64 bytes.
    collapse_id: str
    is_quiet: bool
    expires_at: datetime


def encode_within_limit(
    notification: Notification,
    encode_payload: Callable[[Notification], bytes],
    *,
    max_bytes: int = MAX_PAYLOAD_BYTES,
) -> bytes:
    """Encode `notification`, shortening the longer of its title and body until it fits."""
    while len(payload := encode_payload(notification)) > max_bytes:
        if len(notification.title) > len(notification.body):
            notification = replace(notification, title=truncate_text(notification.title))
        else:
            notification = replace(notification, body=truncate_text(notification.body))
    return payload


def truncate_text(text: str) -> str:
    return text[:-TRUNCATION_STEP].rstrip() + "…"
