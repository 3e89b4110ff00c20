"""The API's own JSON: an array of records, or a single one."""

from fanari.content.content_types import CONTENT_TYPES
from fanari.content.record import SINGLETON_ID
from fanari.content.record_type import RecordType
from fanari.ingest.batch import RecordBatch
from fanari.ingest.formats.json_document import parse_json
from fanari.ingest.formats.parsing import (
    FormatError,
    ParseContext,
    add_item,
    infer_coverage,
    skip_item,
)


def parse_records(content: bytes, context: ParseContext) -> RecordBatch:
    match parse_json(content):
        case list() as items:
            return parse_array(items, context)
        case dict() as item:
            return parse_object(item, context)
        case None if context.record_type is RecordType.NOW_PLAYING:
            return RecordBatch(withdrawn_ids={SINGLETON_ID})
        case None:
            return RecordBatch()
        case _:
            raise FormatError("content is neither a JSON array nor an object")


def parse_array(items: list[object], context: ParseContext) -> RecordBatch:
    batch = RecordBatch()
    for item_number, item in enumerate(items, start=1):
        label = f"item {item_number}"
        if isinstance(item, dict):
            add_item(batch, replace_null_text(item, context), label=label, context=context)
        else:
            skip_item(batch, label, "item is not a JSON object")
    batch.coverage = infer_coverage(batch, context)
    return batch


def parse_object(item: dict[str, object], context: ParseContext) -> RecordBatch:
    batch = RecordBatch()
    add_item(batch, replace_null_text(item, context), label="object", context=context)
    if batch.skipped_items:
        reason = batch.skipped_items[0].reason
        raise FormatError(f"object is not a record of type {context.record_type}: {reason}")
    return batch


def replace_null_text(item: dict[str, object], context: ParseContext) -> dict[str, object]:
    """Databases export absent text, such as a private jet's airline, as null."""
    model_fields = CONTENT_TYPES[context.record_type].schema.model_fields.values()
    text_keys = {model_field.alias for model_field in model_fields if model_field.annotation is str}
    return {key: "" if value is None and key in text_keys else value for key, value in item.items()}
