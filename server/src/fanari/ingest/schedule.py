"""When each source is polled. Due times and leases are in PostgreSQL; the broker only delivers."""

import logging
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from fanari.content.record_type import RecordType
from fanari.core.http_client import FetchError, FetchErrorCode
from fanari.core.task_queue import QueueName
from fanari.ingest.models import SourceRow

# A task that no worker took within this time is presumed lost, and is sent again.
ENQUEUE_TIMEOUT = timedelta(seconds=10)
MAX_BACKOFF_DOUBLINGS = 2
MAX_BACKOFF = timedelta(minutes=15)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PollLimits:
    queue: QueueName
    # The deadline for all requests of one poll.
    timeout_seconds: float
    # Also covers parsing and saving. The worker kills a poll that outlasts it.
    lease_seconds: int


# The timeout is below the 15 s interval, so a hung request does not postpone the next poll.
QUAKE_POLL_LIMITS = PollLimits(QueueName.URGENT, timeout_seconds=12, lease_seconds=25)
DEFAULT_POLL_LIMITS = PollLimits(QueueName.DEFAULT, timeout_seconds=30, lease_seconds=90)


def get_poll_limits(record_type: RecordType) -> PollLimits:
    return QUAKE_POLL_LIMITS if record_type is RecordType.QUAKES else DEFAULT_POLL_LIMITS


def match_due_sources(now: datetime) -> ColumnElement[bool]:
    is_idle = SourceRow.leased_until.is_(None) | (SourceRow.leased_until <= now)
    return is_idle & (SourceRow.next_poll_at <= now)


def mark_due_sources_enqueued(session: Session, *, now: datetime) -> list[SourceRow]:
    """Return the due sources for which no task is waiting in the broker."""
    has_no_task = SourceRow.enqueued_at.is_(None) | (SourceRow.enqueued_at <= now - ENQUEUE_TIMEOUT)
    statement = select(SourceRow).where(match_due_sources(now), has_no_task)
    sources = list(session.scalars(statement.with_for_update(skip_locked=True)))
    for source in sources:
        source.enqueued_at = now
    return sources


def acquire_lease(session: Session, source_id: int, *, now: datetime) -> SourceRow | None:
    """Start a poll. Returns None if the source is gone, not due or already being polled."""
    statement = select(SourceRow).where(SourceRow.id == source_id, match_due_sources(now))
    source = session.scalar(statement.with_for_update())
    if source is None:
        return None
    if source.leased_until:
        # A poll that was killed could not record its own failure.
        error = FetchError(FetchErrorCode.TIMEOUT, "the previous poll did not finish in its lease")
        mark_source_failing(source, error, failed_at=now)
    source.enqueued_at = None
    source.leased_until = now + timedelta(seconds=get_poll_limits(source.record_type).lease_seconds)
    # Counting from the due time keeps scheduling delays from adding up.
    interval = timedelta(seconds=source.interval_seconds)
    is_on_schedule = now - source.next_poll_at < interval
    source.next_poll_at = (source.next_poll_at if is_on_schedule else now) + interval
    return source


def calculate_retry_delay(interval: timedelta, failure_count: int) -> timedelta:
    backoff: timedelta = interval * 2 ** min(failure_count - 1, MAX_BACKOFF_DOUBLINGS)
    return max(interval, min(backoff, MAX_BACKOFF))


def mark_source_failing(source: SourceRow, error: FetchError, *, failed_at: datetime) -> None:
    logger.warning("poll failed (source_id=%s, code=%s): %s", source.id, error.code, error)
    source.last_error_at = failed_at
    source.last_error_code = error.code
    source.last_error = str(error)
    source.failing_since = source.failing_since or failed_at
    source.failure_count += 1
