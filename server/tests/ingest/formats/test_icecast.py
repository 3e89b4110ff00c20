import pytest

from fanari.ingest.formats.parsing import FormatError
from tests.ingest.helpers import parse_content

MOUNTS = [
    {"listenurl": "http://radio.example:8000/live"},
    {"listenurl": "http://radio.example:8000/auto", "title": "Harbour Waltz"},
    {"listenurl": "http://radio.example:8000/folk", "title": "Kantada"},
]


def parse_status(source, **options):
    return parse_content("icecast", {"icestats": {"source": source}}, **options)


@pytest.mark.parametrize(
    ("mount", "expected_artist", "expected_title"),
    [
        ({"title": "Waltz"}, None, "Waltz"),
        ({"title": "The Band - Waltz - Live"}, "The Band", "Waltz - Live"),
        ({"artist": "The Band", "title": "Waltz - Live"}, "The Band", "Waltz - Live"),
        ({"title": " - Waltz"}, None, "Waltz"),
        ({"title": "Unknown - Waltz"}, None, "Waltz"),
        ({"title": "&#934;&#969;&#962;"}, None, "Φως"),
        ({"title": 1953}, None, "1953"),
    ],
)
def test_track_is_read_from_a_single_mount(mount, expected_artist, expected_title):
    [track] = parse_status(mount).records

    assert (track.artist, track.title) == (expected_artist, expected_title)


def test_first_mount_with_a_title_is_the_default():
    assert parse_status(MOUNTS).records[0].title == "Harbour Waltz"


@pytest.mark.parametrize("mount_name", ["/folk", "folk"])
def test_option_selects_the_mount(mount_name):
    assert parse_status(MOUNTS, mount=mount_name).records[0].title == "Kantada"


def test_inactive_mount_is_off_air():
    assert parse_status(MOUNTS, mount="/live").withdrawn_ids == {"current"}


@pytest.mark.parametrize(
    "content", ['{"icestats": {}}', '{"icestats": {"source": {"title": - , "dummy": null}}}']
)
def test_status_without_a_usable_title_is_off_air(content):
    assert parse_content("icecast", content).withdrawn_ids == {"current"}


def test_other_json_is_refused():
    with pytest.raises(FormatError, match="icestats"):
        parse_content("icecast", {"streams": []})
