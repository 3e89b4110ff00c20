from datetime import UTC, datetime, timedelta

from tests.builders import NOW, TODAY, build_daily_info, insert_records


def insert_word(word, day_offset):
    insert_records(build_daily_info(date=TODAY + timedelta(days=day_offset), word=word))


def get_word(client, clock, day_offset):
    clock.now = NOW + timedelta(days=day_offset)
    return client.get("/daily").json()["word"]


def test_published_name_days_replace_the_calendar(client):
    insert_records(build_daily_info(name_days=["Petros"]))

    assert client.get("/daily").json()["nameDays"] == ["Petros"]


def test_name_days_are_computed_when_none_are_published(client):
    insert_records(build_daily_info(name_days=[]))

    assert client.get("/daily").json()["nameDays"][:2] == ["Πέτρος", "Παύλος"]


def test_day_changes_at_island_midnight(client, clock):
    clock.now = datetime(2027, 6, 29, 21, 0, tzinfo=UTC)

    assert client.get("/daily").json()["date"] == "2027-06-30"


def test_day_without_names_or_words_is_null(client, clock):
    clock.now = datetime(2027, 1, 15, 12, 0, tzinfo=UTC)

    assert client.get("/daily").json() is None


def test_unscheduled_days_reuse_the_word_shown_longest_ago(client, clock):
    insert_word("first", -3)
    insert_word("second", -2)
    insert_word("third", -1)

    words = [get_word(client, clock, day_offset) for day_offset in range(4)]

    assert words == ["first", "second", "third", "first"]


def test_word_scheduled_twice_counts_from_its_later_date(client, clock):
    insert_word("repeated", -3)
    insert_word("single", -2)
    insert_word("repeated", -1)

    assert get_word(client, clock, 0) == "single"


def test_word_scheduled_ahead_is_not_reused(client, clock):
    insert_word("future", 1)

    assert get_word(client, clock, 0) == ""


def test_archive_holds_only_past_words_newest_first(client):
    for day_offset, word in enumerate(["oldest", "", "yesterday", "today"], start=-3):
        insert_word(word, day_offset)

    words = [entry["word"] for entry in client.get("/daily/archive").json()]

    assert words == ["yesterday", "oldest"]
