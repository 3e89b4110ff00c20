"""What an HLS playlist says about the health of its stream."""

from dataclasses import dataclass

import m3u8

from fanari.ingest.formats.parsing import FormatError, decode_text
from fanari.ingest.identity import calculate_digest


@dataclass(frozen=True)
class MasterPlaylist:
    variant_uris: list[str]


@dataclass(frozen=True)
class MediaPlaylist:
    segment_count: int
    is_ended: bool
    target_duration_seconds: float
    # Changes when the stream advances, and not when only a session id in its URIs does.
    position_hash: str


def parse_playlist(content: bytes) -> MasterPlaylist | MediaPlaylist:
    text = decode_text(content).strip()
    # m3u8 reads any text, an HTML error page included, as an empty playlist.
    if not text.startswith("#EXTM3U"):
        raise FormatError("content does not start with #EXTM3U")
    try:
        playlist = m3u8.loads(text)
    except (ValueError, TypeError, LookupError, AttributeError, OverflowError) as error:
        raise FormatError(f"playlist is malformed ({type(error).__name__})") from error
    if playlist.playlists:
        return MasterPlaylist([variant.uri for variant in playlist.playlists])

    segment_paths = [item.uri.partition("?")[0] for item in playlist.segments if item.uri]
    # Some encoders never number their segments, and then only the names advance.
    position = (playlist.media_sequence or segment_paths, len(segment_paths))
    return MediaPlaylist(
        segment_count=len(segment_paths),
        is_ended=playlist.is_endlist,
        target_duration_seconds=playlist.target_duration or 0,
        position_hash=calculate_digest(str(position)),
    )
