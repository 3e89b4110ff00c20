"""What the `rss` and `podcast` formats share: the RSS or Atom document, its text and dates."""

import io
import re
from dataclasses import dataclass
from datetime import datetime, timedelta, timezone, tzinfo
from typing import Any
from xml.sax import SAXException

import feedparser
from dateutil import parser as date_parser

from fanari.core.island import ISLAND_TIME_ZONE
from fanari.ingest.batch import RecordBatch
from fanari.ingest.formats.parsing import FormatError, ParseContext, add_item, skip_item
from fanari.ingest.identity import derive_record_id
from fanari.ingest.plain_text import convert_html_to_line
from fanari.ingest.urls import get_http_host, remove_credentials

FeedElement = dict[str, Any]

CLOSING_ROOT_TAG = re.compile(rb"</(rss|feed|rdf:RDF)\s*>")
ZONE_OFFSET_HOURS = {
    **{"UT": 0, "WET": 0, "WEST": 1, "BST": 1, "CET": 1, "CEST": 2, "EET": 2, "EEST": 3},
    **{"EST": -5, "EDT": -4, "CST": -6, "CDT": -5, "MST": -7, "MDT": -6, "PST": -8, "PDT": -7},
}


@dataclass(frozen=True)
class FeedDocument:
    channel: FeedElement
    entries: list[FeedElement]
    base_url: str


def parse_feed_document(content: bytes, context: ParseContext) -> FeedDocument:
    try:
        # Given bytes or text instead of a stream, feedparser opens them as a path or URL.
        feed = feedparser.parse(
            io.BytesIO(content), sanitize_html=False, resolve_relative_uris=False
        )
    except (ValueError, TypeError, LookupError, OverflowError, AssertionError) as error:
        raise FormatError(f"feed is malformed ({type(error).__name__})") from error
    if not feed.get("version"):
        raise FormatError("content is not an RSS or Atom feed")
    # A stray "&" is common and harmless, but a cut-off document ends with a cut-off item.
    if isinstance(feed.get("bozo_exception"), SAXException) and not CLOSING_ROOT_TAG.search(
        content
    ):
        raise FormatError("feed is truncated: its root element is not closed")
    return FeedDocument(feed.feed, feed.entries, context.base_url or find_self_url(feed.feed))


def find_self_url(channel: FeedElement) -> str:
    for link in channel.get("links", []):
        if link.get("rel") == "self" and get_http_host(link.get("href", "")):
            return remove_credentials(link["href"])
    return ""


def get_title(element: FeedElement) -> str:
    title = element.get("title", "")
    if element.get("title_detail", {}).get("type") == "text/plain":
        return " ".join(title.split())
    return convert_html_to_line(title)


def add_entry(
    batch: RecordBatch, entry: FeedElement, fields: dict[str, Any], context: ParseContext
) -> None:
    """Add `fields`, with the entry's date as published_at."""
    label = fields["title"] or "untitled item"
    record_id = derive_record_id(fields["id"]) if fields["id"] else None
    date_text = entry.get("published") or dict(entry).get("updated")
    try:
        published_at = parse_feed_date(date_text) if date_text else context.now
    except (ValueError, ArithmeticError):
        skip_item(batch, label, f"date is neither RFC 822 nor ISO 8601: {date_text!r}", record_id)
        return
    if record_id and not date_text:
        batch.undated_ids.add(record_id)
    add_item(batch, fields | {"published_at": published_at}, label=label, context=context)


def parse_feed_date(text: str) -> datetime:
    """feedparser's own result reads EET and EEST as UTC, and ignores PM."""
    return date_parser.parse(
        # dateutil gives "GMT+3" its POSIX meaning, three hours behind.
        re.sub(r"(GMT|UTC)(?=[+-]\d)", "", text),
        # Validation refuses this year, so a date without its own is skipped.
        default=datetime.fromordinal(1),
        dayfirst=not re.match(r"\s*\d{4}", text),
        tzinfos=resolve_time_zone,
    )


def resolve_time_zone(zone_name: str | None, offset_seconds: int | None) -> tzinfo:
    if offset_seconds is not None:
        return timezone(timedelta(seconds=offset_seconds))
    if zone_name is None:
        return ISLAND_TIME_ZONE
    if zone_name not in ZONE_OFFSET_HOURS:
        raise ValueError(f"unknown zone_name={zone_name}")
    return timezone(timedelta(hours=ZONE_OFFSET_HOURS[zone_name]))
