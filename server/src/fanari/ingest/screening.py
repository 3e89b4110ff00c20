"""Removes from a batch the valid records that must still not be stored."""

from dataclasses import replace

from fanari.content.quakes.schemas import Quake
from fanari.content.record import Record
from fanari.core.errors import ApiError
from fanari.core.island import QUAKE_REGION
from fanari.ingest.batch import RecordBatch, SkippedItem


def is_outside_region(record: Record) -> bool:
    return isinstance(record, Quake) and not QUAKE_REGION.contains_point(record.lat, record.lon)


def screen_batch(batch: RecordBatch) -> RecordBatch:
    """Keep the first record of each id, and withdraw the earthquakes outside the region."""
    records_by_id: dict[str, Record] = {}
    skipped_items = list(batch.skipped_items)
    withdrawn_ids = set(batch.withdrawn_ids)
    for record in batch.records:
        row_id = record.get_row_id()
        if is_outside_region(record):
            # A revision can move a stored earthquake across the region's border.
            withdrawn_ids.add(row_id)
        elif row_id not in records_by_id:
            records_by_id[row_id] = record
        elif record != records_by_id[row_id]:
            reason = "an earlier item has the same id"
            skipped_items.append(SkippedItem(label=row_id, reason=reason, record_id=row_id))
    return replace(
        batch,
        records=list(records_by_id.values()),
        skipped_items=skipped_items,
        withdrawn_ids=withdrawn_ids - records_by_id.keys(),
    )


def require_storable_records(records: list[Record]) -> None:
    """Refuse what `screen_batch` would drop, so that an editor's input is never lost silently."""
    row_ids: set[str] = set()
    for record in records:
        row_id = record.get_row_id()
        if row_id in row_ids:
            raise ApiError(422, "duplicate_id", f"two records have the same id (id={row_id})")
        if is_outside_region(record):
            raise ApiError(422, "outside_region", f"earthquake is outside {QUAKE_REGION}")
        row_ids.add(row_id)
