"""Checks an editor's batch. What a poll would skip is refused here, so no input is lost."""

from dataclasses import replace

from sqlalchemy.orm import Session

from fanari.content.articles.schemas import Article
from fanari.content.record import Record
from fanari.content.record_type import RecordType
from fanari.core.errors import ApiError
from fanari.core.schemas import MAX_HTML_LENGTH
from fanari.ingest.batch import RecordBatch
from fanari.ingest.html_sanitizer import HtmlDepthError, sanitize_html
from fanari.ingest.ownership import require_editable_rows
from fanari.ingest.screening import require_storable_records
from fanari.ingest.stored_rows import load_stored_rows


def prepare_editor_batch(
    session: Session, record_type: RecordType, batch: RecordBatch
) -> RecordBatch:
    require_storable_records(batch.records)
    stored_rows = load_stored_rows(session, record_type, batch.get_mentioned_ids())
    require_editable_rows(stored_rows.values())
    # A source's HTML was sanitised while it was parsed.
    return replace(batch, records=[sanitize_record(record) for record in batch.records])


def sanitize_record(record: Record) -> Record:
    if not isinstance(record, Article):
        return record
    try:
        body_html = sanitize_html(record.body_html, base_url=record.url)
    except HtmlDepthError as error:
        raise ApiError(422, "body_too_large", str(error)) from error
    # Escaping can make the text longer.
    if len(body_html) > MAX_HTML_LENGTH:
        raise ApiError(422, "body_too_large", f"escaped HTML exceeds max_length={MAX_HTML_LENGTH}")
    return record.model_copy(update={"body_html": body_html})
