from datetime import datetime

from fanari.ingest.batch import RecordBatch
from fanari.ingest.schemas import SourceDefinition
from fanari.ingest.screening import screen_batch
from fanari.ingest.source_reader import read_source


def preview_source(definition: SourceDefinition, *, now: datetime) -> RecordBatch:
    """Return the first records that a poll would save, or raise FetchError. Saves nothing."""
    batch = RecordBatch()
    for step in read_source(definition, now=now, cursor={}, find_stored_ids=lambda _id, _limit: []):
        batch = screen_batch(step.batch)
        if batch.records:
            break
    return batch
