"""Episodes from a podcast's RSS feed."""

import re
from dataclasses import replace
from pathlib import PurePosixPath
from urllib.parse import unquote

from fanari.ingest.batch import RecordBatch
from fanari.ingest.formats.feed_document import (
    FeedElement,
    add_entry,
    get_title,
    parse_feed_document,
)
from fanari.ingest.formats.parsing import (
    ParseContext,
    choose_image_url,
    get_listed_period,
    skip_item,
)
from fanari.ingest.identity import derive_record_id

DEFAULT_SHOW_TITLE = "Podcast"
AUDIO_SUFFIXES = {".aac", ".flac", ".m4a", ".m4b", ".mp3", ".oga", ".ogg", ".opus", ".wav"}
DURATION = re.compile(r"(?:(?:(\d{1,2}):)?(\d{1,3}):)?(\d{1,5})(?:\.\d+)?")


def parse_podcast(content: bytes, context: ParseContext) -> RecordBatch:
    document = parse_feed_document(content, context)
    context = replace(context, base_url=document.base_url)
    batch = RecordBatch()
    for entry in document.entries:
        add_episode(batch, entry, document.channel, context)
    batch.coverage = get_listed_period(batch, context)
    return batch


def add_episode(
    batch: RecordBatch, entry: FeedElement, channel: FeedElement, context: ParseContext
) -> None:
    guid = entry.get("id", "").strip()
    title = get_title(entry)
    audio_url = find_audio_url(entry)
    if audio_url is None:
        label = title or "untitled item"
        skip_item(batch, label, "item has no audio enclosure", derive_record_id(guid or label))
        return
    image_urls = [element.get("image", {}).get("href") for element in (entry, channel)]
    fields = {
        "id": guid or audio_url,
        "show_title": get_title(channel) or DEFAULT_SHOW_TITLE,
        "title": title or get_file_path(audio_url).stem,
        "audio_url": audio_url,
        "duration_sec": parse_duration(entry.get("itunes_duration", "")),
        "image_url": choose_image_url(image_urls, context.base_url),
    }
    add_entry(batch, entry, fields, context)


def find_audio_url(entry: FeedElement) -> str | None:
    for enclosure in entry.get("enclosures", []):
        url: str = enclosure.get("href", "").strip()
        has_audio_suffix = get_file_path(url).suffix.lower() in AUDIO_SUFFIXES
        if url and (has_audio_suffix or enclosure.get("type", "").startswith("audio/")):
            return url
    return None


def get_file_path(url: str) -> PurePosixPath:
    return PurePosixPath(unquote(url.partition("?")[0]))


def parse_duration(text: object) -> int | None:
    """Read seconds, MM:SS or HH:MM:SS. None for anything else, and for zero."""
    duration_match = DURATION.fullmatch(str(text).strip())
    if duration_match is None:
        return None
    hours, minutes, seconds = map(int, duration_match.groups(default="0"))
    return hours * 3600 + minutes * 60 + seconds or None
