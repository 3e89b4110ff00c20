from datetime import UTC, datetime

import pytest

from fanari.ingest.formats.sheet import cells
from fanari.ingest.formats.sheet.problems import CellError
from fanari.ingest.formats.sheet.spellings import EVENT_CATEGORIES, FLIGHT_STATUSES

# 5 July, 21:30 island time.
INSTANT = datetime(2027, 7, 5, 18, 30, tzinfo=UTC)


@pytest.mark.parametrize(
    "text",
    [
        "5/7/2027 21:30",
        "05.07.27 21.30",
        "5-7-2027, 9:30 PM",
        "5/7/2027 9:30:00 μ.μ.",
        "Δευτέρα, 5 Ιουλίου 2027 21:30",
        "05-Jul-27 21:30",
        "Mon July 5th, 2027 at 9:30pm",
        "2027-07-05T21:30",
        "2027-07-05T18:30:00.000Z",
        "2027-07-05 20:30+02:00",
        "2027-07-05 15:00 -03:30",
    ],
)
def test_instant_spellings(text):
    assert cells.parse_instant(text) == INSTANT


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("7/25/2027 10:00", "month_first_date"),
        ("31/6/2027 10:00", "invalid_date"),
        ("5/7 10:00", "invalid_date"),
        ("5 Ιου 2027 10:00", "invalid_date"),
        ("46573.5", "invalid_date"),
        ("Tuesday 5/7/2027 10:00", "weekday_mismatch"),
        ("5/7/2027 25:00", "invalid_time"),
        ("5/7/2027", "time_missing"),
        ("05.07.27", "time_missing"),
        ("10:00", "date_missing"),
        ("28/3/2027 03:00", "nonexistent_time"),
        ("31/10/2027 03:59", "ambiguous_time"),
    ],
)
def test_unclear_instant_is_named_and_not_guessed(text, expected_code):
    with pytest.raises(CellError, match=expected_code):
        cells.parse_instant(text)


@pytest.mark.parametrize(
    ("text", "expected_utc_time"),
    [
        ("28/3/2027 02:59", "00:59"),
        ("28/3/2027 04:00", "01:00"),
        ("31/10/2027 03:30+03:00", "00:30"),
        ("31/10/2027 03:30 +02:00", "01:30"),
        ("31/10/2027 04:00", "02:00"),
    ],
)
def test_times_around_a_clock_change(text, expected_utc_time):
    assert f"{cells.parse_instant(text):%H:%M}" == expected_utc_time


def test_hour_24_is_the_start_of_the_next_day():
    assert cells.parse_instant("5/7/2027 24:00") == cells.parse_instant("6/7/2027 00:00")


def test_time_alone_takes_the_date_of_the_main_time():
    assert cells.parse_related_instant("21:45", INSTANT) == INSTANT.replace(minute=45)


def test_time_alone_past_midnight_needs_its_date():
    with pytest.raises(CellError, match="date_missing"):
        cells.parse_related_instant("00:20", INSTANT)


def test_event_with_a_date_alone_lasts_all_day():
    expected_start = datetime(2027, 7, 4, 21, tzinfo=UTC)

    assert cells.parse_event_start("5/7/2027", is_all_day=None) == (expected_start, True)


def test_event_that_is_not_all_day_needs_a_time():
    with pytest.raises(CellError, match="time_missing"):
        cells.parse_event_start("5/7/2027", is_all_day=False)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("7:00", "07:00"),
        ("7.30", "07:30"),
        ("12 am", "00:00"),
        ("12:15 μμ", "12:15"),
        ("24:00", "00:00"),
    ],
)
def test_clock_time_spellings(text, expected):
    assert cells.parse_clock_time(text) == expected


@pytest.mark.parametrize("text", ["2500", "2.500", "2,500", "2\u00a0500", "2500.0", "2.500,00"])
def test_integer_spellings(text):
    assert cells.parse_integer(text) == 2500


@pytest.mark.parametrize("text", ["2.5", "25,00,0", "-1", "about 2500"])
def test_other_numbers_are_refused(text):
    with pytest.raises(CellError, match="invalid_number"):
        cells.parse_integer(text)


@pytest.mark.parametrize(
    ("text", "expected"), [("0", 0), ("7", 0), ("5.0", 5), ("Tues.", 2), ("ΠΕΜΠΤΗ", 4), ("Σάβ", 6)]
)
def test_weekday_spellings(text, expected):
    assert cells.parse_weekday(text) == expected


@pytest.mark.parametrize("text", ["T", "8", "Mon-Fri"])
def test_text_that_is_not_one_weekday_is_refused(text):
    with pytest.raises(CellError, match="invalid_weekday"):
        cells.parse_weekday(text)


@pytest.mark.parametrize(
    ("text", "expected"), [("TRUE", True), ("Ναι", True), ("ΟΧΙ", False), ("ΨΕΥΔΕΣ", False)]
)
def test_boolean_spellings(text, expected):
    assert cells.parse_boolean(text) is expected


@pytest.mark.parametrize(
    ("text", "choices", "expected"),
    [
        ("Canceled", FLIGHT_STATUSES, "cancelled"),
        ("ΚΑΘΥΣΤΕΡΗΣΗ", FLIGHT_STATUSES, "delayed"),
        ("Theater", EVENT_CATEGORIES, "theatre"),
        ("Πανηγύρι", EVENT_CATEGORIES, "festival"),
    ],
)
def test_choice_spellings(text, choices, expected):
    assert cells.parse_choice(text, choices) == expected
