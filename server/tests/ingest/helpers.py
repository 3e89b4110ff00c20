from pydantic_core import to_json

from fanari.content.content_row import select_visible_rows
from fanari.content.content_types import CONTENT_TYPES
from fanari.content.record_type import RecordType
from fanari.core.database import open_session
from fanari.ingest.batch import RecordBatch
from fanari.ingest.formats.parsing import ParseContext
from fanari.ingest.origin import EditorOrigin, SourceOrigin
from fanari.ingest.polling import poll_source_now
from fanari.ingest.save_records import apply_override, save_records
from fanari.ingest.schemas import SourceDefinition
from fanari.ingest.source_formats import SOURCE_FORMATS
from fanari.ingest.sources import add_source, get_source
from tests.builders import NOW

EDITOR = EditorOrigin("editor@example.com")
FEED_URL = "https://feeds.example.com/feed"


def parse_content(format_name, content, *, record_type=None, now=NOW, base_url=FEED_URL, **options):
    """Parse bytes, text, or any other value as its JSON."""
    source_format = SOURCE_FORMATS[format_name]
    if not isinstance(content, bytes):
        content = content.encode() if isinstance(content, str) else to_json(content, by_alias=True)
    record_type = RecordType(record_type or source_format.record_types[0])
    return source_format.parser(content, ParseContext(record_type, now, options, base_url))


def create_source(record_type, url=FEED_URL, format_name="records", *, now=NOW, **fields):
    definition = SourceDefinition(record_type=record_type, format=format_name, url=url, **fields)
    with open_session() as session:
        return add_source(session, definition, now=now)


def reload_source(source):
    with open_session() as session:
        return get_source(session, source.id)


def poll_source(source, now=NOW):
    return poll_source_now(source.id, lambda: now)


def save_response(source, content, now=NOW):
    """Parse and save `content` as a response of `source`, without a request."""
    batch = parse_content(source.format, content, record_type=source.record_type, now=now)
    origin = SourceOrigin(source.id, source.url)
    with open_session() as session:
        return save_records(session, source.record_type, batch, origin=origin, now=now)


def save_as_editor(record_type, *records, **batch_fields):
    batch = RecordBatch(list(records), **batch_fields)
    with open_session() as session:
        return save_records(session, RecordType(record_type), batch, origin=EDITOR, now=NOW)


def override_record(record_type, row_id, **values):
    with open_session() as session:
        apply_override(session, RecordType(record_type), row_id, values, origin=EDITOR, now=NOW)


def load_row(record_type, row_id):
    with open_session() as session:
        return session.get(CONTENT_TYPES[record_type].model, row_id)


def load_visible_values(record_type, column_name="id"):
    with open_session() as session:
        rows = session.scalars(select_visible_rows(CONTENT_TYPES[record_type].model))
        return sorted(getattr(row, column_name) for row in rows)
