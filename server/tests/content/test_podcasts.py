from datetime import timedelta

from tests.builders import NOW, build_podcast_episode, insert_records
from tests.support.responses import get_ids

COVER_URL = "https://radio.example.com/cover.jpg"


def insert_two_shows():
    insert_records(
        build_podcast_episode(id="older", published_at=NOW - timedelta(days=7)),
        build_podcast_episode(id="newer"),
        build_podcast_episode(
            id="other", show_title="Καντάδες", published_at=NOW - timedelta(days=1)
        ),
    )


def test_episodes_are_grouped_by_show_title(client):
    insert_two_shows()

    counts = [(show["title"], show["episodeCount"]) for show in client.get("/podcasts").json()]

    assert counts == [("Island Voices", 2), ("Καντάδες", 1)]


def test_show_lists_its_episodes_newest_first(client):
    insert_two_shows()
    podcast_id = client.get("/podcasts").json()[0]["id"]

    assert get_ids(client.get(f"/podcasts/{podcast_id}/episodes")) == ["newer", "older"]


def test_cover_is_the_most_frequent_episode_image(client):
    insert_records(
        build_podcast_episode(id="p1", image_url="https://radio.example.com/a-guest.jpg"),
        build_podcast_episode(id="p2", image_url=COVER_URL),
        build_podcast_episode(id="p3", image_url=COVER_URL),
    )

    assert client.get("/podcasts").json()[0]["imageUrl"] == COVER_URL


def test_unknown_show_answers_not_found(client):
    assert client.get("/podcasts/unknown/episodes").json()["code"] == "not_found"
