"""Stores what happened to a batch: retries, deleted tokens and the alert's counts."""

import logging
import random
from collections import Counter, defaultdict
from datetime import datetime, timedelta

from sqlalchemy import func, update
from sqlalchemy.orm import Session

from fanari.alerts.fan_out.batches import Batch
from fanari.alerts.models import AlertRow, RetryRow, ShardRow
from fanari.push.models import SubscriptionRow
from fanari.push.sender import SendOutcome, SendResult
from fanari.push.subscriptions import delete_subscriptions

MAX_BACKOFF_SECONDS = 120
MAX_JITTER_FRACTION = 0.2

logger = logging.getLogger(__name__)


def record_results(
    session: Session, shard: ShardRow, batch: Batch, results: list[SendResult], *, now: datetime
) -> None:
    ids_by_failure: dict[SendResult, list[int]] = defaultdict(list)
    for subscription_id, result in zip(batch.tokens_by_id, results, strict=True):
        if result.outcome is not SendOutcome.SENT:
            ids_by_failure[result].append(subscription_id)

    failure_counts: Counter[SendOutcome] = Counter()
    unregistered_ids = []
    error_code = None
    for failure, ids in ids_by_failure.items():
        failure_counts[failure.outcome] += len(ids)
        if failure.outcome is SendOutcome.UNREGISTERED:
            unregistered_ids += ids
            continue
        error_code = failure.error_code
        log_failure(shard, failure, len(ids))
        if failure.outcome is SendOutcome.RETRYABLE:
            delay = calculate_retry_delay(
                failure.min_retry_delay, batch.attempt_count, jitter=random.random()
            )
            session.add(
                RetryRow(
                    shard_id=shard.id,
                    subscription_ids=ids,
                    attempt_count=batch.attempt_count,
                    due_at=now + delay,
                )
            )

    if unregistered_ids:
        delete_subscriptions(session, SubscriptionRow.id.in_(unregistered_ids))
    increment_counts(
        session,
        shard,
        sent_count=len(results) - failure_counts.total(),
        failed_count=failure_counts[SendOutcome.REJECTED],
        unregistered_count=failure_counts[SendOutcome.UNREGISTERED],
        error_code=error_code,
    )


def calculate_retry_delay(min_delay: timedelta, attempt_count: int, *, jitter: float) -> timedelta:
    """Back off exponentially, but never below the provider's `min_delay`. `jitter` is 0 to 1."""
    backoff = timedelta(seconds=min(2 ** (attempt_count - 1), MAX_BACKOFF_SECONDS))
    return max(min_delay, backoff) * (1 + MAX_JITTER_FRACTION * jitter)


def log_failure(shard: ShardRow, failure: SendResult, token_count: int) -> None:
    logger.warning(
        "push failed (alert_id=%s, platform=%s, outcome=%s, error_code=%s, token_count=%d)",
        shard.alert_id,
        shard.platform,
        failure.outcome.name,
        failure.error_code,
        token_count,
    )


def increment_counts(
    session: Session,
    shard: ShardRow,
    *,
    sent_count: int = 0,
    failed_count: int = 0,
    unregistered_count: int = 0,
    error_code: str | None = None,
) -> None:
    last_error = f"{shard.platform}: {error_code}" if error_code else None
    session.execute(
        update(AlertRow)
        .where(AlertRow.id == shard.alert_id)
        .values(
            sent_count=AlertRow.sent_count + sent_count,
            failed_count=AlertRow.failed_count + failed_count,
            unregistered_count=AlertRow.unregistered_count + unregistered_count,
            last_error=func.coalesce(last_error, AlertRow.last_error),
        )
    )
