from datetime import timedelta

import pytest

from fanari.ingest.camera_checks import FROZEN_AFTER_SECONDS, check_cameras
from tests.builders import NOW, build_camera
from tests.ingest.documents import build_media_playlist
from tests.ingest.helpers import override_record, save_as_editor
from tests.support.source_server import redirect_to, respond_with, send_endless_body

MASTER_PLAYLIST = b"#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=300000\nlow.m3u8?session=1\n"
LIVE_RESPONSE = respond_with(build_media_playlist())


@pytest.fixture
def check_is_online(source_server, client):
    """Serve the camera's playlist with `handler`, run a check, and return what the API says."""
    save_as_editor("cameras", build_camera(stream_url=f"{source_server.url}/port.m3u8"))

    def check_is_online(handler, elapsed_seconds=0):
        source_server.routes["/port.m3u8"] = handler
        check_cameras(now=NOW + timedelta(seconds=elapsed_seconds))
        return client.get("/cameras").json()[0]["online"]

    return check_is_online


@pytest.mark.parametrize(
    "handler",
    [
        respond_with(status=404),
        respond_with(b"<html>Camera unavailable</html>"),
        respond_with(b"#EXTM3U\n#EXT-X-TARGETDURATION:6\n"),
        respond_with(build_media_playlist(suffix="#EXT-X-ENDLIST")),
        respond_with(MASTER_PLAYLIST),
        send_endless_body,
    ],
    ids=["unreachable", "html", "no segments", "ended", "unreachable variant", "endless"],
)
def test_unusable_playlist_is_offline(check_is_online, handler):
    assert not check_is_online(handler)


def test_variant_is_resolved_against_the_redirected_master(source_server, check_is_online):
    source_server.routes["/edge/master.m3u8"] = respond_with(MASTER_PLAYLIST)
    source_server.routes["/edge/low.m3u8"] = LIVE_RESPONSE

    assert check_is_online(redirect_to("/edge/master.m3u8"))


def test_unchanged_playlist_goes_offline_after_the_limit(check_is_online):
    check_is_online(LIVE_RESPONSE)

    assert check_is_online(LIVE_RESPONSE, FROZEN_AFTER_SECONDS)
    assert not check_is_online(LIVE_RESPONSE, FROZEN_AFTER_SECONDS + 1)


def test_long_segments_extend_the_limit(check_is_online):
    handler = respond_with(build_media_playlist(duration=60))
    check_is_online(handler)

    assert check_is_online(handler, 180)


def test_new_session_id_is_not_progress(check_is_online):
    check_is_online(respond_with(build_media_playlist(0, query="?session=1")))

    assert not check_is_online(respond_with(build_media_playlist(0, query="?session=2")), 60)


def test_camera_recovers_when_its_playlist_advances(check_is_online):
    check_is_online(LIVE_RESPONSE)
    check_is_online(LIVE_RESPONSE, 60)

    assert check_is_online(respond_with(build_media_playlist(2)), 90)


def test_flagged_camera_stays_offline(check_is_online):
    override_record("cameras", "port", is_flagged_offline=True)

    assert not check_is_online(LIVE_RESPONSE)


def test_playlist_on_an_unlisted_private_host_is_not_requested(
    source_server, check_is_online, monkeypatch
):
    monkeypatch.delenv("ALLOWED_PRIVATE_HOSTS")

    assert not check_is_online(LIVE_RESPONSE)
    assert not source_server.requests
