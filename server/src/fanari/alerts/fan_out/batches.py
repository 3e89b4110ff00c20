"""Takes work from a claimed shard. A rollback returns the work to it."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import Session

from fanari.alerts.models import RetryRow, ShardRow
from fanari.push.models import SubscriptionRow
from fanari.push.subscriptions import build_recipient_condition, count_subscriptions

BATCH_SIZE = 5000


@dataclass(frozen=True)
class Batch:
    tokens_by_id: dict[int, str]
    # Includes the attempt that is about to be made.
    attempt_count: int


def take_batch(session: Session, shard: ShardRow, *, now: datetime) -> Batch | None:
    """Take first attempts before retries. Returns None if nothing is due."""
    if shard.has_unattempted_ids():
        tokens_by_id = find_tokens(session, shard, build_unattempted_condition(shard))
        if len(tokens_by_id) == BATCH_SIZE:
            shard.next_subscription_id = max(tokens_by_id) + 1
        else:
            shard.next_subscription_id = shard.end_subscription_id
        return Batch(tokens_by_id, attempt_count=1)

    retry = find_next_retry(session, shard)
    if retry is None or retry.due_at > now:
        return None
    session.delete(retry)
    tokens_by_id = find_tokens(session, shard, SubscriptionRow.id.in_(retry.subscription_ids))
    return Batch(tokens_by_id, attempt_count=retry.attempt_count + 1)


def find_next_retry(session: Session, shard: ShardRow) -> RetryRow | None:
    return session.scalar(
        select(RetryRow).where(RetryRow.shard_id == shard.id).order_by(RetryRow.due_at).limit(1)
    )


def find_tokens(
    session: Session, shard: ShardRow, id_condition: ColumnElement[bool]
) -> dict[int, str]:
    statement = (
        select(SubscriptionRow.id, SubscriptionRow.token)
        .where(build_subscriber_condition(shard), id_condition)
        .order_by(SubscriptionRow.id)
        .limit(BATCH_SIZE)
    )
    return dict(session.execute(statement).tuples().all())


def count_remaining_recipients(session: Session, shard: ShardRow) -> int:
    retry_ids = select(func.unnest(RetryRow.subscription_ids)).where(RetryRow.shard_id == shard.id)
    return sum(
        count_subscriptions(session, build_subscriber_condition(shard), id_condition)
        for id_condition in (build_unattempted_condition(shard), SubscriptionRow.id.in_(retry_ids))
    )


def build_subscriber_condition(shard: ShardRow) -> ColumnElement[bool]:
    return and_(
        SubscriptionRow.platform == shard.platform, build_recipient_condition(shard.alert.topic)
    )


def build_unattempted_condition(shard: ShardRow) -> ColumnElement[bool]:
    return and_(
        SubscriptionRow.id >= shard.next_subscription_id,
        SubscriptionRow.id < shard.end_subscription_id,
    )
