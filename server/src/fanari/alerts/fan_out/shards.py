"""A shard is claimed with a row lock, which PostgreSQL releases when its worker dies."""

from collections.abc import Collection
from datetime import datetime
from itertools import pairwise

from sqlalchemy import func, select, text
from sqlalchemy.orm import Session, contains_eager

from fanari.alerts.models import AlertRow, ShardRow
from fanari.alerts.settings import get_alert_settings
from fanari.push.models import SubscriptionRow
from fanari.push.schemas import PushPlatform
from fanari.push.topics import Topic


def create_shards(session: Session, alert: AlertRow) -> None:
    id_bounds = select(func.min(SubscriptionRow.id), func.max(SubscriptionRow.id))
    first_id, last_id = session.execute(id_bounds).one()
    if first_id is None:
        return
    shard_count = get_alert_settings().alert_shards_per_platform
    session.add_all(
        ShardRow(
            alert=alert,
            platform=platform,
            next_subscription_id=id_range.start,
            end_subscription_id=id_range.stop,
            resume_at=alert.created_at,
        )
        for id_range in split_range(range(first_id, last_id + 1), shard_count)
        for platform in PushPlatform
    )


def split_range(ids: range, part_count: int) -> list[range]:
    """Split `ids` evenly into at most `part_count` non-empty ranges."""
    boundaries = [ids.start + len(ids) * index // part_count for index in range(part_count + 1)]
    return [range(start, stop) for start, stop in pairwise(boundaries) if start < stop]


def claim_shard(session: Session, shard_id: int) -> ShardRow | None:
    """Lock the shard until the transaction ends. Returns None if it is locked or finished."""
    # Releases the lock of a worker that hangs, or whose machine fails without closing its socket.
    session.execute(text("SET LOCAL idle_in_transaction_session_timeout = '2min'"))
    return session.get(ShardRow, shard_id, with_for_update={"skip_locked": True})


def find_due_shards(
    session: Session, topics: Collection[Topic], *, now: datetime
) -> list[ShardRow]:
    statement = (
        select(ShardRow)
        .join(ShardRow.alert)
        .options(contains_eager(ShardRow.alert))
        .where(ShardRow.resume_at <= now, AlertRow.topic.in_(topics))
        .order_by(ShardRow.id)
    )
    return list(session.scalars(statement))
