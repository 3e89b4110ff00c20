"""Derives record ids from the ids that sources give."""

import hashlib
import re

from httpx2 import URL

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


def derive_id_suffix(source_url: str) -> str:
    """Two feeds may differ only in their query. A new password must not change any id."""
    return calculate_digest(str(URL(source_url).copy_with(userinfo=b"")), 8)


def qualify_record_id(record_id: str, id_suffix: str) -> str:
    """Return the id under which a source's record is stored if another record has `record_id`."""
    return derive_record_id(f"{record_id}-{id_suffix}")
