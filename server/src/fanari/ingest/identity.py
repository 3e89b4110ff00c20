"""Derives record ids from the ids that sources give."""

import hashlib
import re

from fanari.content.record import RECORD_ID_PATTERN

MAX_PREFIX_LENGTH = 100


def calculate_digest(text: str, length: int = 24) -> str:
    return hashlib.sha256(text.encode(errors="replace")).hexdigest()[:length]


def derive_record_id(id_at_source: str) -> str:
    """Return `id_at_source` if it is URL-safe, otherwise its digest."""
    if re.fullmatch(RECORD_ID_PATTERN, id_at_source):
        return id_at_source
    return calculate_digest(id_at_source)


def derive_series_id(id_at_source: str) -> str:
    """Return a record id that leaves room for the suffix of `derive_occurrence_id`."""
    if len(id_at_source) > MAX_PREFIX_LENGTH:
        return calculate_digest(id_at_source)
    return derive_record_id(id_at_source)


def derive_occurrence_id(series_id: str, occurrence_key: str) -> str:
    return f"{series_id}.{occurrence_key}"


def qualify_record_id(record_id: str, source_url: str) -> str:
    """Return the id under which a source's record is stored if another record has `record_id`."""
    return derive_record_id(f"{record_id}-{calculate_digest(source_url, 8)}")
