"""What every format shares: its inputs, its error, and the step from an item to a record."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from datetime import datetime
from functools import cache
from typing import Any

from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from fanari.content.content_types import CONTENT_TYPES
from fanari.content.record_type import RecordType
from fanari.core.http_client import FetchError, FetchErrorCode
from fanari.core.island_time import TimeRange
from fanari.core.schemas import normalize_public_url
from fanari.ingest.batch import ALL_TIME, RecordBatch, SkippedItem
from fanari.ingest.html_sanitizer import HtmlDepthError, sanitize_html
from fanari.ingest.identity import derive_record_id
from fanari.ingest.type_rules import ARCHIVED_TYPES, PERIOD_FIELDS
from fanari.ingest.urls import resolve_media_url, resolve_url

ID_FIELDS = {"id", "beach_id", "series_id"}
IMAGE_FIELDS = {"image_url", "photo_url", "poster_url", "thumb_url"}
MEDIA_FIELDS = {*IMAGE_FIELDS, "stream_url", "audio_url"}
MAX_LABEL_LENGTH = 120
MAX_REASON_LENGTH = 500


@dataclass(frozen=True)
class ParseContext:
    record_type: RecordType
    now: datetime
    options: Mapping[str, str] = field(default_factory=dict)
    # The document's URL without credentials. Empty for a file.
    base_url: str = ""


class FormatError(FetchError):
    """The document as a whole is unusable."""

    def __init__(self, message: str) -> None:
        super().__init__(FetchErrorCode.INVALID_CONTENT, message)


def decode_text(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise FormatError(f"content is not UTF-8 (byte_offset={error.start})") from error


def add_item(
    batch: RecordBatch, fields: Mapping[str, Any], *, label: str, context: ParseContext
) -> None:
    """Validate `fields` into a record of `batch`, or list the item as skipped."""
    field_names = get_field_names(context.record_type)
    values = {field_names.get(key, key): value for key, value in fields.items()}
    values = {name: normalize_value(name, value, context) for name, value in values.items()}
    record_id = values["id"] if isinstance(values.get("id"), str) else None
    try:
        if isinstance(values.get("body_html"), str):
            base_url = resolve_media_url(str(values.get("url") or ""), context.base_url)
            values["body_html"] = sanitize_html(values["body_html"], base_url=base_url)
        batch.records.append(CONTENT_TYPES[context.record_type].schema.model_validate(values))
    except ValidationError as error:
        skip_item(batch, label, describe_validation_error(error), record_id)
    except HtmlDepthError as error:
        skip_item(batch, label, str(error), record_id)


def skip_item(batch: RecordBatch, label: str, reason: str, record_id: str | None = None) -> None:
    batch.skipped_items.append(
        SkippedItem(
            label=remove_unprintable_characters(label[:MAX_LABEL_LENGTH]),
            reason=remove_unprintable_characters(reason[:MAX_REASON_LENGTH]),
            record_id=record_id,
        )
    )


def remove_unprintable_characters(text: str) -> str:
    return "".join(character if character.isprintable() else " " for character in text)


@cache
def get_field_names(record_type: RecordType) -> dict[str | None, str]:
    """Map the camelCase aliases of a type's fields to their names."""
    model_fields = CONTENT_TYPES[record_type].schema.model_fields
    return {model_field.alias: name for name, model_field in model_fields.items()}


def normalize_value(field_name: str, value: Any, context: ParseContext) -> Any:
    if field_name in ID_FIELDS and type(value) in (str, int):
        id_at_source = str(value).strip()
        return derive_record_id(id_at_source) if id_at_source else None
    if field_name in MEDIA_FIELDS and isinstance(value, str):
        return resolve_media_url(value, context.base_url) if value.strip() else None
    if field_name == "url" and isinstance(value, str):
        return resolve_url(value, context.base_url) if value.strip() else None
    return value


def choose_image_url(candidates: Iterable[object], base_url: str) -> str | None:
    """Return the first usable URL, so that a broken image does not cost the whole item."""
    for candidate in candidates:
        if isinstance(candidate, str) and candidate.strip():
            try:
                return normalize_public_url(resolve_media_url(candidate, base_url))
            except ValueError:
                continue
    return None


def describe_validation_error(error: ValidationError) -> str:
    """List the invalid fields. Their values are left out, because a URL can hold credentials."""
    problems = []
    for item in error.errors():
        field_path = ".".join(to_camel(str(part)) for part in item["loc"])
        message = item["msg"].removeprefix("Value error, ")
        problems.append(f"{field_path}: {message}" if field_path else message)
    return "; ".join(problems)


def infer_coverage(batch: RecordBatch, context: ParseContext) -> TimeRange | None:
    """Return the period covered by a plain list of records, which does not state one."""
    return None if context.record_type in ARCHIVED_TYPES else get_listed_period(batch, context)


def get_listed_period(batch: RecordBatch, context: ParseContext) -> TimeRange | None:
    """Return the time from the earliest record on. An empty response covers nothing."""
    if not batch.get_mentioned_ids():
        return None
    period_field = PERIOD_FIELDS.get(context.record_type)
    if period_field is None:
        return ALL_TIME
    times = [getattr(record, period_field) for record in batch.records]
    return TimeRange(min([context.now, *times]), ALL_TIME.end)


def require_valid_item(batch: RecordBatch) -> RecordBatch:
    """Refuse a whole document that has items, of which not one is usable."""
    if batch.skipped_items and not batch.records and not batch.withdrawn_ids:
        first_item = batch.skipped_items[0]
        raise FormatError(
            f"no item is valid (item_count={len(batch.skipped_items)}); "
            f"{first_item.label}: {first_item.reason}"
        )
    return batch
