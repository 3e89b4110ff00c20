from datetime import UTC, datetime, timedelta

import pytest

from fanari.ingest.formats.parsing import FormatError
from tests.builders import NOW
from tests.ingest.documents import build_calendar, build_vevent
from tests.ingest.helpers import create_source, parse_content, save_response

WEEKLY_RULE = "RRULE:FREQ=WEEKLY;COUNT=2"


def parse_events(*events, **options):
    return parse_content("icalendar", build_calendar(*events), **options)


def get_start_times(batch):
    return {event.id: f"{event.starts_at:%m-%d %H:%M}" for event in batch.records}


@pytest.mark.parametrize(
    "start",
    [
        "DTSTART:20270703T180000Z",
        "DTSTART:20270703T210000",
        "DTSTART;TZID=Europe/London:20270703T190000",
        "DTSTART;TZID=GMT Standard Time:20270703T190000",
    ],
)
def test_start_is_read_in_its_zone_or_as_island_time(start):
    assert get_start_times(parse_events(build_vevent(start=start))) == {"e1": "07-03 18:00"}


def test_all_day_event_of_today_starts_at_island_midnight():
    [event] = parse_events(build_vevent(start="DTSTART;VALUE=DATE:20270629")).records

    assert (event.is_all_day, event.starts_at) == (True, datetime(2027, 6, 28, 21, tzinfo=UTC))


def test_single_event_beyond_the_horizon_is_listed_without_a_series():
    [event] = parse_events(build_vevent(start="DTSTART:20290703T180000Z")).records

    assert (event.id, event.series_id) == ("e1", None)


def test_series_is_expanded_180_days_ahead():
    batch = parse_events(build_vevent("RRULE:FREQ=DAILY", start="DTSTART:20200101T180000Z"))

    assert [event.series_id for event in batch.records] == ["e1"] * 180


def test_series_keeps_its_local_time_across_a_clock_change():
    event = build_vevent(WEEKLY_RULE, start="DTSTART;TZID=Europe/Athens:20271030T210000")

    assert get_start_times(parse_events(event)) == {
        "e1.20271030": "10-30 18:00",
        "e1.20271106": "11-06 19:00",
    }


def test_ids_survive_a_new_time_for_the_whole_series():
    batch = parse_events(build_vevent(WEEKLY_RULE, start="DTSTART:20270703T190000Z"))

    assert list(get_start_times(batch)) == ["e1.20270703", "e1.20270710"]


def test_two_occurrences_on_one_day_have_different_ids():
    batch = parse_events(build_vevent("RDATE:20270703T200000Z"))

    assert sorted(get_start_times(batch)) == ["e1.20270703T2100", "e1.20270703T2300"]


def test_occurrence_keeps_its_id_when_the_other_of_its_day_is_dropped():
    event = build_vevent("RRULE:FREQ=DAILY;BYHOUR=18,20;COUNT=2", "EXDATE:20270703T180000Z")

    assert get_start_times(parse_events(event)) == {"e1.20270703T2300": "07-03 20:00"}


def test_moved_occurrence_keeps_its_id():
    override = build_vevent("RECURRENCE-ID:20270710T180000Z", start="DTSTART:20270712T170000Z")

    assert get_start_times(parse_events(override, build_vevent(WEEKLY_RULE))) == {
        "e1.20270703": "07-03 18:00",
        "e1.20270710": "07-12 17:00",
    }


def test_cancelled_occurrence_is_withdrawn():
    override = build_vevent("RECURRENCE-ID:20270703T180000Z", "STATUS:CANCELLED")

    batch = parse_events(build_vevent(WEEKLY_RULE), override)

    assert (list(get_start_times(batch)), batch.withdrawn_ids) == (["e1.20270710"], {"e1.20270703"})


def test_private_event_is_not_published():
    assert parse_events(build_vevent("CLASS:PRIVATE")).records == []


@pytest.mark.parametrize(
    ("category_names", "expected_category"),
    [
        *[("Concerts", "concert"), ("ΣΥΝΑΥΛΙΑ", "concert"), ("Family,Θέατρο", "theatre")],
        *[("Music festival", "festival"), ("Πανηγύρια", "festival"), ("Αθλητισμός", "sport")],
        ("Transport", "other"),
    ],
)
def test_category_is_mapped(category_names, expected_category):
    [event] = parse_events(build_vevent(f"CATEGORIES:{category_names}")).records

    assert event.category == expected_category


def test_option_gives_the_category_of_an_event_without_one():
    assert parse_events(build_vevent(), category="theatre").records[0].category == "theatre"


@pytest.mark.parametrize(
    ("description", "expected_text"),
    [
        ("<p>Act <b>one</b></p><p>Wine &amp\\; song<br>Free</p>", "Act one\n\nWine & song\nFree"),
        ("Ask <desk@example.com>\\nAges < 12", "Ask <desk@example.com>\nAges < 12"),
    ],
)
def test_description_becomes_plain_text(description, expected_text):
    [event] = parse_events(build_vevent(f"DESCRIPTION:{description}")).records

    assert event.description == expected_text


def test_image_attachment_is_the_poster():
    event = build_vevent("ATTACH:https://a.example/a.pdf", "ATTACH;FMTTYPE=image/png:/a.png")

    assert parse_events(event).records[0].poster_url == "https://feeds.example.com/a.png"


@pytest.mark.parametrize(
    "broken_event",
    [
        build_vevent(start="DTSTART:tomorrow"),
        build_vevent(start="LOCATION:No start"),
        build_vevent(start="DTSTART;TZID=Atlantis:20270703T190000"),
        build_vevent("RRULE:FREQ=SECONDLY"),
        build_vevent("RRULE:FREQ=DAILY;INTERVAL=0"),
        build_vevent("RRULE:FREQ=SOMETIMES"),
    ],
)
def test_broken_event_is_skipped_and_the_rest_are_read(broken_event):
    batch = parse_events(broken_event, build_vevent(uid="e2"))

    assert [item.record_id for item in batch.skipped_items] == ["e1"]
    assert list(get_start_times(batch)) == ["e2"]


@pytest.mark.parametrize(
    ("original", "replacement"),
    [(b"\r\n", b"\n"), (b"\r\n", b"\r"), (b"\r\n", b"  \r\n"), (b"\xce\x8c", b"\xce\r\n \x8c")],
    ids=["LF", "CR", "trailing spaces", "fold inside a character"],
)
def test_line_format_does_not_matter(original, replacement):
    content = build_calendar(build_vevent()).encode().replace(original, replacement)

    assert parse_content("icalendar", content).records[0].title == "Όρνιθες"


def test_unchanged_calendar_writes_nothing(database):
    source = create_source("events", format_name="icalendar")
    calendar = build_calendar(build_vevent(WEEKLY_RULE))
    save_response(source, calendar)

    assert save_response(source, calendar, NOW + timedelta(days=1)).unchanged_count == 2


def test_truncated_calendar_is_refused():
    with pytest.raises(FormatError, match="truncated"):
        parse_content("icalendar", build_calendar(build_vevent()).replace("END:VCALENDAR", ""))
