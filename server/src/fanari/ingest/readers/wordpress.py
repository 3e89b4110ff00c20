"""Keeps a copy of a WordPress site's posts. The API has no change feed, so a poll has stages."""

from collections.abc import Collection, Iterator
from datetime import datetime, timedelta
from itertools import chain

from pydantic import BaseModel

from fanari.ingest.batch import RecordBatch
from fanari.ingest.formats.article_fields import get_post_id
from fanari.ingest.readers.reading import PollContext, PollStep
from fanari.ingest.readers.wordpress_api import (
    INDEX_PAGE_SIZE,
    POST_PAGE_SIZE,
    build_id_filter,
    fetch_index,
    fetch_posts_by_id,
)
from fanari.ingest.readers.wordpress_scan import Scan, read_scan_page

# Allows for a difference between the site's clock and ours.
EDIT_OVERLAP = timedelta(minutes=10)
REMOVAL_PAGES_PER_POLL = 5
# With less time left than this, a stage leaves its remaining pages to the next poll.
MIN_REMAINING_SECONDS = 20


class WordPressCursor(BaseModel):
    newest_ids: set[str] = set()
    sticky_ids: set[str] = set()
    edit_scan: Scan | None = None
    edit_scan_started_at: datetime | None = None
    archive_scan: Scan | None = Scan()
    # The removal check continues after this stored id.
    last_checked_id: str = ""


def read_wordpress_site(poll: PollContext) -> Iterator[PollStep]:
    cursor = WordPressCursor.model_validate(poll.cursor)
    # Each stage advances the cursor just before it yields the batch that completes that progress.
    for batch in chain(
        read_index_changes(poll, cursor),
        read_edits(poll, cursor),
        read_removals(poll, cursor),
        read_archive(poll, cursor),
    ):
        has_backlog = bool(cursor.edit_scan or cursor.archive_scan)
        yield PollStep(batch, cursor.model_dump(), is_partial=True, has_backlog=has_backlog)


def read_index_changes(poll: PollContext, cursor: WordPressCursor) -> Iterator[RecordBatch]:
    """Find what leaves `modified` as it was: scheduled posts, sticky changes, recent removals."""
    newest_ids = fetch_index(poll, {})
    # An empty response proves no removal, here or in read_removals.
    if not newest_ids:
        cursor.newest_ids = set()
        return
    sticky_ids = fetch_index(poll, {"sticky": "true"})
    changed_ids = (newest_ids ^ cursor.newest_ids) | (sticky_ids ^ cursor.sticky_ids)
    yield from refresh_posts(poll, changed_ids)
    if newest_ids.isdisjoint(cursor.newest_ids):
        # More posts may have gone live since the last poll than the index holds.
        cursor.archive_scan = Scan()
    cursor.newest_ids, cursor.sticky_ids = newest_ids, sticky_ids


def read_edits(poll: PollContext, cursor: WordPressCursor) -> Iterator[RecordBatch]:
    if cursor.edit_scan is None:
        now = poll.parse_context.now
        cursor.edit_scan = Scan(modified_after=(cursor.edit_scan_started_at or now) - EDIT_OVERLAP)
        cursor.edit_scan_started_at = now
    while cursor.edit_scan:
        batch, cursor.edit_scan = read_scan_page(poll, cursor.edit_scan)
        yield batch
        if not has_time_for_another_page(poll):
            return


def read_removals(poll: PollContext, cursor: WordPressCursor) -> Iterator[RecordBatch]:
    """Ask about the stored posts in rotation, because a trashed post only disappears."""
    if not cursor.newest_ids:
        return
    for _ in range(REMOVAL_PAGES_PER_POLL):
        stored_ids = poll.find_stored_ids(cursor.last_checked_id, INDEX_PAGE_SIZE)
        if stored_ids:
            published_ids = fetch_index(poll, build_id_filter(stored_ids))
            yield from refresh_posts(poll, set(stored_ids) - published_ids)
        cursor.last_checked_id = stored_ids[-1] if len(stored_ids) == INDEX_PAGE_SIZE else ""
        if not cursor.last_checked_id or not has_time_for_another_page(poll):
            break
    yield RecordBatch()


def read_archive(poll: PollContext, cursor: WordPressCursor) -> Iterator[RecordBatch]:
    while cursor.archive_scan:
        batch, cursor.archive_scan = read_scan_page(poll, cursor.archive_scan)
        yield batch
        if not has_time_for_another_page(poll):
            return


def refresh_posts(poll: PollContext, record_ids: Collection[str]) -> Iterator[RecordBatch]:
    ordered_ids = sorted(record_ids, key=lambda item: get_post_id(item) or 0, reverse=True)
    for start in range(0, len(ordered_ids), POST_PAGE_SIZE):
        yield fetch_posts_by_id(poll, ordered_ids[start : start + POST_PAGE_SIZE])


def has_time_for_another_page(poll: PollContext) -> bool:
    return poll.get_remaining_seconds() >= MIN_REMAINING_SECONDS
