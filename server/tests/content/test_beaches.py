from datetime import timedelta

from tests.builders import NOW, TODAY, build_beach_rank, insert_records


def get_beach_ids(client):
    return [beach["beachId"] for beach in client.get("/beaches/top").json()]


def test_todays_list_is_in_rank_order(client):
    insert_records(
        build_beach_rank(rank=10, beach_id="xi"),
        build_beach_rank(rank=2, beach_id="foki"),
        build_beach_rank(date=TODAY - timedelta(days=1)),
    )

    assert get_beach_ids(client) == ["foki", "xi"]


def test_latest_list_is_served_until_todays_is_published(client):
    insert_records(
        build_beach_rank(date=TODAY - timedelta(days=2), beach_id="latest"),
        build_beach_rank(date=TODAY - timedelta(days=3), beach_id="older"),
    )

    assert get_beach_ids(client) == ["latest"]


def test_list_published_ahead_is_not_served(client):
    insert_records(build_beach_rank(date=TODAY + timedelta(days=1)))

    assert get_beach_ids(client) == []


def test_update_time_defaults_to_the_time_of_the_change(client):
    insert_records(build_beach_rank(), changed_at=NOW)

    assert client.get("/beaches/top").json()[0]["updatedAt"] == "2027-06-29T07:14:00Z"
