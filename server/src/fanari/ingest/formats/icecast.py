"""Icecast's status-json.xsl."""

import html
import re

from pydantic import BaseModel, ValidationError, field_validator

from fanari.content.record import SINGLETON_ID
from fanari.ingest.batch import RecordBatch
from fanari.ingest.formats.json_document import parse_json
from fanari.ingest.formats.parsing import (
    FormatError,
    ParseContext,
    add_item,
    describe_validation_error,
)

MOUNT_OPTION = "mount"
ARTIST_SEPARATOR = " - "
PLACEHOLDER_NAMES = {"unknown", "unknown artist", "untitled"}
# Icecast 2.4.4 leaves out the quotes of any text that resembles a number, a lone "-" included.
UNQUOTED_TEXT = re.compile(
    rb'("(?:title|artist|yp_currently_playing|genre|server_\w+)":)'
    rb"( {0,9}[-\d][-\d. ]{0,99})(?=\s*[,}])"
)


class Mount(BaseModel):
    listenurl: str = ""
    title: str | None = None
    artist: str | None = None


class ServerStatus(BaseModel):
    source: list[Mount] = []

    @field_validator("source", mode="before")
    @classmethod
    def wrap_single_mount(cls, source: object) -> object:
        return [source] if isinstance(source, dict) else source or []


class StatusDocument(BaseModel):
    icestats: ServerStatus


def parse_icecast(content: bytes, context: ParseContext) -> RecordBatch:
    document = parse_json(UNQUOTED_TEXT.sub(rb'\1"\2"', content))
    try:
        mounts = StatusDocument.model_validate(document).icestats.source
    except ValidationError as error:
        reason = describe_validation_error(error)
        raise FormatError(f"content is not an Icecast status: {reason}") from error
    if mount_name := context.options.get(MOUNT_OPTION):
        mount_path = f"/{mount_name.lstrip('/')}"
        mounts = [mount for mount in mounts if mount.listenurl.endswith(mount_path)]

    for mount in mounts:
        artist, title = split_track(mount)
        if title:
            batch = RecordBatch()
            fields = {"title": title, "artist": artist or None, "updated_at": context.now}
            add_item(batch, fields, label="track", context=context)
            return batch
    return RecordBatch(withdrawn_ids={SINGLETON_ID})


def split_track(mount: Mount) -> tuple[str, str]:
    """Return the artist and the title. Either is empty if it is unusable."""
    artist, title = clean_name(mount.artist), clean_name(mount.title)
    if not artist and ARTIST_SEPARATOR in title:
        artist, title = map(clean_name, title.split(ARTIST_SEPARATOR, maxsplit=1))
    return artist, title


def clean_name(name: str | None) -> str:
    # Encoders send Greek letters as numeric character references.
    text = " ".join(html.unescape(name or "").split()).strip(" -")
    return "" if text.lower() in PLACEHOLDER_NAMES else text
