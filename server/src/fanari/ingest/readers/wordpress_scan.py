"""Pages through a site's posts, newest first, across polls and while the site changes."""

from datetime import datetime

from pydantic import BaseModel

from fanari.ingest.batch import RecordBatch
from fanari.ingest.readers.reading import PollContext
from fanari.ingest.readers.wordpress_api import POST_PAGE_SIZE, PostPage, fetch_page


class Scan(BaseModel):
    # None scans the whole archive.
    modified_after: datetime | None = None
    offset: int = 0
    # The posts of the last page that was known to leave no gap.
    previous_ids: set[str] = set()


def read_scan_page(poll: PollContext, scan: Scan) -> tuple[RecordBatch, Scan | None]:
    """Return the next page, and the scan to continue with. None once the scan is complete."""
    filters = {}
    if scan.modified_after:
        # Without the UTC offset, WordPress reads this as the site's local time.
        filters["modified_after"] = scan.modified_after.isoformat(timespec="seconds")
    page = fetch_page(poll, filters, offset=scan.offset)
    return page.batch, advance_scan(scan, page)


def advance_scan(scan: Scan, page: PostPage) -> Scan | None:
    # Pages overlap by one post. Without that post, removals have shifted unread posts to lower
    # offsets, so the scan goes back until it meets a post that it has read.
    if scan.offset > 0 and scan.previous_ids and scan.previous_ids.isdisjoint(page.record_ids):
        return scan.model_copy(update={"offset": max(0, scan.offset - POST_PAGE_SIZE + 1)})
    if page.is_last:
        return None
    # A short page may lack the overlapping post, so it cannot vouch for the next one.
    previous_ids = set(page.record_ids) if len(page.record_ids) == POST_PAGE_SIZE else set()
    return scan.model_copy(
        update={"offset": scan.offset + POST_PAGE_SIZE - 1, "previous_ids": previous_ids}
    )
