from dataclasses import dataclass, field
from datetime import UTC, datetime

from fanari.content.record import Record
from fanari.core.island_time import TimeRange
from fanari.core.schemas import MAX_YEAR, MIN_YEAR, ApiModel

ALL_TIME = TimeRange(
    datetime(MIN_YEAR - 1, 1, 1, tzinfo=UTC), datetime(MAX_YEAR + 2, 1, 1, tzinfo=UTC)
)


class SkippedItem(ApiModel):
    """An item of a response that could not become a record."""

    label: str
    reason: str
    record_id: str | None = None


@dataclass
class RecordBatch:
    """What one response, form or file says about the records of one type."""

    records: list[Record] = field(default_factory=list)
    skipped_items: list[SkippedItem] = field(default_factory=list)
    # Records that are stated to be gone: cancelled, deleted, off air.
    withdrawn_ids: set[str] = field(default_factory=set)
    # Records whose published_at is the time of parsing, because the source gave none.
    undated_ids: set[str] = field(default_factory=set)
    # The period for which the batch lists every record. None if absence proves nothing.
    coverage: TimeRange | None = None

    def get_mentioned_ids(self) -> set[str]:
        skipped_ids = {item.record_id for item in self.skipped_items if item.record_id}
        return {record.get_row_id() for record in self.records} | self.withdrawn_ids | skipped_ids
