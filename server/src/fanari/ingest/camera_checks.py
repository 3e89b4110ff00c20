"""Marks a camera's stream as down while its playlist is unreachable, ended or frozen."""

import asyncio
import logging
from datetime import datetime

from fanari.content.cameras.models import CameraRow
from fanari.content.content_row import select_visible_rows
from fanari.content.locking import lock_record_type
from fanari.content.record_type import RecordType
from fanari.core.change_events import publish_change_after_commit
from fanari.core.database import open_session
from fanari.core.http_client import FetchError, HttpClient
from fanari.ingest.formats.hls_playlist import MasterPlaylist, MediaPlaylist, parse_playlist
from fanari.ingest.formats.parsing import FormatError
from fanari.ingest.settings import IngestSettings
from fanari.ingest.urls import resolve_url

PLAYLIST_TIMEOUT_SECONDS = 10
MAX_PLAYLIST_BYTES = 2 * 1024 * 1024
# A stream is frozen once its playlist is unchanged for both of these.
FROZEN_AFTER_SECONDS = 45
FROZEN_AFTER_SEGMENTS = 3

PlaylistResult = MediaPlaylist | FetchError

logger = logging.getLogger(__name__)


def check_cameras(*, now: datetime) -> None:
    with open_session() as session:
        stream_urls = {row.stream_url for row in session.scalars(select_visible_rows(CameraRow))}
    results_by_url = asyncio.run(fetch_playlists(list(stream_urls)))

    with open_session() as session:
        lock_record_type(session, RecordType.CAMERAS)
        statement = select_visible_rows(CameraRow).where(CameraRow.stream_url.in_(stream_urls))
        has_changes = False
        for camera in session.scalars(statement):
            has_changes |= update_camera(camera, results_by_url[camera.stream_url], now=now)
        if has_changes:
            publish_change_after_commit(session, RecordType.CAMERAS)


async def fetch_playlists(stream_urls: list[str]) -> dict[str, PlaylistResult]:
    client = HttpClient(IngestSettings().allowed_private_hosts, MAX_PLAYLIST_BYTES)
    results = await asyncio.gather(*(fetch_media_playlist(client, url) for url in stream_urls))
    return dict(zip(stream_urls, results, strict=True))


async def fetch_media_playlist(client: HttpClient, stream_url: str) -> PlaylistResult:
    try:
        response = await client.fetch_url(stream_url, timeout_seconds=PLAYLIST_TIMEOUT_SECONDS)
        playlist = parse_playlist(response.content)
        if isinstance(playlist, MasterPlaylist):
            # A master playlist is static, so it says nothing about the stream's health.
            variant_url = resolve_url(playlist.variant_uris[0], response.url)
            response = await client.fetch_url(variant_url, timeout_seconds=PLAYLIST_TIMEOUT_SECONDS)
            playlist = parse_playlist(response.content)
    except FetchError as error:
        return error
    if isinstance(playlist, MasterPlaylist):
        return FormatError("the variant of a master playlist is another master playlist")
    return playlist


def update_camera(camera: CameraRow, result: PlaylistResult, *, now: datetime) -> bool:
    """Store the result of a check. Returns whether the stream went down or recovered."""
    if isinstance(result, MediaPlaylist) and result.position_hash != camera.playlist_hash:
        camera.playlist_hash = result.position_hash
        camera.playlist_changed_at = now
    unchanged_seconds = (now - (camera.playlist_changed_at or now)).total_seconds()
    fault = describe_fault(result, unchanged_seconds)
    if camera.is_stream_down == bool(fault):
        return False
    camera.is_stream_down = bool(fault)
    logger.info("camera state changed (camera_id=%s): %s", camera.id, fault or "recovered")
    return True


def describe_fault(result: PlaylistResult, unchanged_seconds: float) -> str | None:
    if isinstance(result, FetchError):
        return str(result)
    if result.is_ended:
        return "playlist has ended"
    if result.segment_count == 0:
        return "playlist has no segments"
    segment_limit_seconds = FROZEN_AFTER_SEGMENTS * result.target_duration_seconds
    if unchanged_seconds > max(FROZEN_AFTER_SECONDS, segment_limit_seconds):
        return f"playlist is frozen (unchanged_seconds={unchanged_seconds:.0f})"
    return None
