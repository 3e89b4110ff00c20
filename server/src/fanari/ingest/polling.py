"""Runs one poll: lease, read, save and record the result. No transaction spans a request."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial

from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy import select
from sqlalchemy.orm import Session

from fanari.content.content_types import CONTENT_TYPES
from fanari.content.freshness import mark_data_updated
from fanari.content.locking import lock_record_type
from fanari.core.clock import get_current_time
from fanari.core.database import open_session
from fanari.core.http_client import FetchError, FetchErrorCode
from fanari.ingest.models import SourceRow
from fanari.ingest.origin import SourceOrigin
from fanari.ingest.readers.reading import PollStep
from fanari.ingest.save_records import SaveResult, save_records
from fanari.ingest.schedule import acquire_lease, calculate_retry_delay, mark_source_failing
from fanari.ingest.schemas import SourceDefinition
from fanari.ingest.source_reader import read_source
from fanari.ingest.sources import request_poll

MAX_STORED_SKIPPED_ITEMS = 50

Clock = Callable[[], datetime]

logger = logging.getLogger(__name__)


class LeaseLostError(Exception):
    """The source was removed, reconfigured or taken over by another worker during the poll."""


@dataclass
class PollOutcome:
    created_count: int = 0
    updated_count: int = 0
    removed_count: int = 0
    skipped_count: int = 0
    has_backlog: bool = False
    error: FetchError | None = None

    def add_result(self, result: SaveResult) -> None:
        self.created_count += len(result.created_ids)
        self.updated_count += len(result.updated_ids)
        self.removed_count += len(result.removed_ids)
        self.skipped_count += len(result.skipped_items)


def poll_source_now(source_id: int, clock: Clock = get_current_time) -> PollOutcome | None:
    """Poll in this process, whether or not the source is due. None if a poll is running."""
    with open_session() as session:
        now = clock()
        request_poll(session, source_id, now=now)
        source = acquire_lease(session, source_id, now=now)
    return run_poll(source, clock) if source else None


def poll_due_source(source_id: int, clock: Clock = get_current_time) -> PollOutcome | None:
    with open_session() as session:
        source = acquire_lease(session, source_id, now=clock())
    return run_poll(source, clock) if source else None


def run_poll(leased_source: SourceRow, clock: Clock) -> PollOutcome | None:
    started_at = clock()
    try:
        outcome = import_source(leased_source, clock)
        with open_session() as session:
            source = lock_leased_source(session, leased_source)
            source.leased_until = None
            if outcome.error:
                record_failure(source, outcome.error, started_at=started_at)
            else:
                record_success(session, source, has_backlog=outcome.has_backlog, now=clock())
    except LeaseLostError:
        logger.info("poll abandoned: lease lost (source_id=%s)", leased_source.id)
        return None
    return outcome


def import_source(source: SourceRow, clock: Clock) -> PollOutcome:
    outcome = PollOutcome()
    try:
        for step in read_source(
            SourceDefinition.model_validate(source),
            now=clock(),
            cursor=source.cursor,
            find_stored_ids=partial(find_stored_ids, source),
        ):
            outcome.add_result(save_step(source, step, now=clock()))
            outcome.has_backlog = step.has_backlog
    except LeaseLostError:
        raise
    except FetchError as error:
        outcome.error = error
    except SoftTimeLimitExceeded:
        outcome.error = FetchError(FetchErrorCode.TIMEOUT, "parsing exceeded the poll's time limit")
    except Exception as error:
        # A defect must show as a failing source, and back off like any other failure.
        logger.exception("poll raised an unexpected error (source_id=%s)", source.id)
        message = f"unexpected {type(error).__name__}; the worker's log has the cause"
        outcome.error = FetchError(FetchErrorCode.INTERNAL_ERROR, message)
    return outcome


def lock_leased_source(session: Session, leased_source: SourceRow) -> SourceRow:
    # Every writer takes the type's lock before the source's row, which rules out a deadlock.
    lock_record_type(session, leased_source.record_type)
    source = session.get(SourceRow, leased_source.id, with_for_update=True)
    if source is None or source.leased_until != leased_source.leased_until:
        raise LeaseLostError
    return source


def save_step(leased_source: SourceRow, step: PollStep, *, now: datetime) -> SaveResult:
    with open_session() as session:
        source = lock_leased_source(session, leased_source)
        is_first_poll = source.last_success_at is None
        origin = SourceOrigin(source.id, source.url, should_alert=not is_first_poll)
        result = save_records(session, source.record_type, step.batch, origin=origin, now=now)

        skipped_items = [item.model_dump() for item in result.skipped_items]
        if step.is_partial:
            mentioned_ids = step.batch.get_mentioned_ids()
            skipped_items += [
                item
                for item in source.skipped_items
                if item["record_id"] not in mentioned_ids and item not in skipped_items
            ]
        source.skipped_items = skipped_items[:MAX_STORED_SKIPPED_ITEMS]
        source.cursor = step.cursor
    return result


def find_stored_ids(source: SourceRow, after_id: str, limit: int) -> list[str]:
    model = CONTENT_TYPES[source.record_type].model
    statement = (
        select(model.id)
        .where(model.source_id == source.id, ~model.is_missing, model.id > after_id)
        .order_by(model.id)
        .limit(limit)
    )
    with open_session() as session:
        return list(session.scalars(statement))


def record_success(
    session: Session, source: SourceRow, *, has_backlog: bool, now: datetime
) -> None:
    source.last_success_at = now
    source.failing_since = None
    source.failure_count = 0
    if has_backlog:
        source.next_poll_at = now
    mark_data_updated(session, source.record_type, now=now)


def record_failure(source: SourceRow, error: FetchError, *, started_at: datetime) -> None:
    mark_source_failing(source, error, failed_at=started_at)
    interval = timedelta(seconds=source.interval_seconds)
    source.next_poll_at = started_at + calculate_retry_delay(interval, source.failure_count)
