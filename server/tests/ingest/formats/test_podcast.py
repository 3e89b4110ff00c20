import pytest

from tests.ingest.documents import build_feed
from tests.ingest.helpers import create_source, parse_content, save_response

ENCLOSURE = '<enclosure url="http://cdn.example/summer.mp3" type="audio/mpeg"/>'


def parse_episode(elements, **feed_parts):
    [episode] = parse_content("podcast", build_feed(elements, **feed_parts)).records
    return episode


@pytest.mark.parametrize(
    ("duration_text", "expected_seconds"),
    [
        *[("3156", 3156), ("3156.4", 3156), ("52:36", 3156), ("75:00", 4500), ("01:02:03", 3723)],
        *[("", None), ("0", None), ("about an hour", None)],
    ],
)
def test_duration_is_read(duration_text, expected_seconds):
    episode = parse_episode(f"{ENCLOSURE}<itunes:duration>{duration_text}</itunes:duration>")

    assert episode.duration_sec == expected_seconds


def test_guid_is_the_identity():
    assert parse_episode(f'<guid isPermaLink="false">ep-1</guid>{ENCLOSURE}').id == "ep-1"


def test_audio_url_is_the_identity_without_a_guid():
    renamed_episode = parse_episode(f"<title>Renamed</title><link>/new</link>{ENCLOSURE}")

    assert renamed_episode.id == parse_episode(ENCLOSURE).id


def test_untitled_episode_is_named_after_its_file():
    assert parse_episode(ENCLOSURE).title == "summer"


def test_audio_of_an_https_feed_is_upgraded():
    assert parse_episode(ENCLOSURE).audio_url == "https://cdn.example/summer.mp3"


def test_relative_enclosure_without_a_type_is_audio():
    assert parse_episode('<enclosure url="a.ogg"/>').audio_url == "https://feeds.example.com/a.ogg"


def test_episode_inherits_the_shows_title_and_cover():
    channel = '<title>Voices</title><itunes:image href="https://cdn.example/cover.jpg"/>'

    episode = parse_episode(ENCLOSURE, channel=channel)

    assert (episode.show_title, episode.image_url) == ("Voices", "https://cdn.example/cover.jpg")


def test_item_without_audio_is_skipped():
    notice = '<title>Notice</title><enclosure url="a.jpg" type="image/jpeg"/>'

    batch = parse_content("podcast", build_feed(notice, ENCLOSURE))

    assert (len(batch.records), batch.skipped_items[0].label) == (1, "Notice")


def test_deleted_episode_is_removed_and_an_older_one_stays(database):
    source = create_source("podcast-episodes", format_name="podcast")
    items = {
        day: f"<guid>p{day}</guid><pubDate>2027-06-0{day}</pubDate>{ENCLOSURE}" for day in (1, 2, 3)
    }
    save_response(source, build_feed(*items.values()))

    assert save_response(source, build_feed(items[2])).removed_ids == ["p3"]
