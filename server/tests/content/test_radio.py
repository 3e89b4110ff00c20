from tests.builders import build_now_playing, build_radio_show, build_radio_station, insert_records
from tests.support.responses import get_ids


def test_schedule_is_ordered_by_day_then_start(client):
    insert_records(
        build_radio_show(id="monday-late", day=1, start="22:00", end="01:00"),
        build_radio_show(id="monday-early", day=1),
        build_radio_show(id="sunday", day=0, start="23:00"),
    )

    assert get_ids(client.get("/radio/schedule")) == ["sunday", "monday-early", "monday-late"]


def test_show_ending_at_24_00_ends_at_midnight():
    assert build_radio_show(end="24:00").end == "00:00"


def test_station_gives_its_stream(client):
    insert_records(build_radio_station())

    assert client.get("/radio/station").json()["streamUrl"] == "https://radio.example.com/live"


def test_now_playing_gives_the_title(client):
    insert_records(build_now_playing())

    assert client.get("/radio/now").json()["title"] == "Harbour Waltz"


def test_now_playing_is_null_off_air(client):
    insert_records(build_now_playing(), is_missing=True)

    assert client.get("/radio/now").json() is None
