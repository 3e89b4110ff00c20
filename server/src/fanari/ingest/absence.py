"""Decides which stored records a batch removes."""

from sqlalchemy import ColumnElement, func

from fanari.content.content_row import match_ids
from fanari.content.content_types import CONTENT_TYPES
from fanari.content.events.models import EventRow
from fanari.content.record_type import RecordType
from fanari.ingest.batch import RecordBatch
from fanari.ingest.origin import EditorOrigin, Origin
from fanari.ingest.ownership import expand_row_ids
from fanari.ingest.type_rules import PERIOD_FIELDS


def build_absence_condition(
    record_type: RecordType, batch: RecordBatch, origin: Origin
) -> ColumnElement[bool] | None:
    """Match the rows that `batch` should list and does not. None if it proves no absence."""
    mentioned_ids = batch.get_mentioned_ids()
    skipped_ids = [item.record_id for item in batch.skipped_items if item.record_id]
    # A skipped item without an id could be any of the stored records.
    has_unidentified_item = len(skipped_ids) < len(batch.skipped_items)
    if isinstance(origin, EditorOrigin) or batch.coverage is None or has_unidentified_item:
        return None

    model = CONTENT_TYPES[record_type].model
    condition = ~match_ids(model.id, expand_row_ids(record_type, mentioned_ids, origin))
    if period_field := PERIOD_FIELDS.get(record_type):
        time_column = model.__table__.columns[period_field]
        condition &= (time_column >= batch.coverage.start) & (time_column < batch.coverage.end)
    if record_type is RecordType.EVENTS:
        # A skipped series stands for all of its occurrences.
        skipped_series_ids = expand_row_ids(record_type, skipped_ids, origin)
        condition &= ~match_ids(func.coalesce(EventRow.series_id, ""), skipped_series_ids)
    return condition
