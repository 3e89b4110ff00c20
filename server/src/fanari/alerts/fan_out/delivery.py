import hashlib
from collections.abc import Callable
from datetime import datetime, timedelta

import uvloop
from sqlalchemy.orm import Session

from fanari.alerts.fan_out.batches import count_remaining_recipients, find_next_retry, take_batch
from fanari.alerts.fan_out.results import increment_counts, record_results
from fanari.alerts.models import AlertRow, ShardRow
from fanari.push.notification import Notification
from fanari.push.sender import PushSender

COLLAPSE_ID_LENGTH = 32
# After this long, the task for a shard's next batch is presumed lost.
CLAIM_TIMEOUT = timedelta(seconds=3)


def advance_shard(
    session: Session, shard: ShardRow, sender: PushSender, *, get_time: Callable[[], datetime]
) -> bool:
    """Send one batch of a claimed shard. Returns whether another batch is due at once."""
    now = get_time()
    if now >= shard.alert.expires_at:
        expire_shard(session, shard)
        return False

    batch = take_batch(session, shard, now=now)
    if batch and batch.tokens_by_id:
        notification = build_notification(shard.alert)
        tokens = list(batch.tokens_by_id.values())
        results = uvloop.run(sender.send_notification(notification, tokens, now=now))
        # A provider's retry delay starts at its response.
        now = get_time()
        record_results(session, shard, batch, results, now=now)
    return schedule_next_batch(session, shard, now=now)


def schedule_next_batch(session: Session, shard: ShardRow, *, now: datetime) -> bool:
    retry = find_next_retry(session, shard)
    if shard.has_unattempted_ids() or (retry and retry.due_at <= now):
        shard.resume_at = now + CLAIM_TIMEOUT
        return True
    if retry:
        shard.resume_at = min(retry.due_at, shard.alert.expires_at)
    else:
        session.delete(shard)
    return False


def expire_shard(session: Session, shard: ShardRow) -> None:
    if remaining_count := count_remaining_recipients(session, shard):
        increment_counts(session, shard, failed_count=remaining_count, error_code="AlertExpired")
    session.delete(shard)


def build_notification(alert: AlertRow) -> Notification:
    return Notification(
        topic=alert.topic,
        title=alert.title,
        body=alert.body,
        path=alert.path,
        # An alert's id can be longer than the 64 bytes that APNs accepts.
        collapse_id=hashlib.sha256(alert.id.encode()).hexdigest()[:COLLAPSE_ID_LENGTH],
        is_quiet=alert.is_quiet,
        expires_at=alert.expires_at,
    )
