import pytest
from pydantic import ValidationError

from tests.builders import build_article, build_quake


@pytest.mark.parametrize(
    "url",
    [
        "javascript:alert(1)",
        "ftp://news.example.com/story",
        "/relative/story",
        "https://editor:secret@news.example.com/story",
    ],
)
def test_url_must_be_public_http(url):
    with pytest.raises(ValidationError, match="url"):
        build_article(url=url)


def test_null_characters_are_removed_from_text():
    assert build_article(title="Water\x00front").title == "Waterfront"


def test_unpaired_surrogate_is_invalid():
    with pytest.raises(ValidationError, match="title"):
        build_article(title="\ud83d")


def test_blank_required_text_is_invalid():
    with pytest.raises(ValidationError, match="title"):
        build_article(title="  ")


def test_url_length_is_measured_after_percent_encoding():
    with pytest.raises(ValidationError, match="url_too_long"):
        build_article(url="https://news.example.com/" + "α" * 400)


def test_time_needs_an_offset():
    with pytest.raises(ValidationError, match="timezone_aware"):
        build_article(published_at="2027-06-29T10:00:00")


@pytest.mark.parametrize(
    "published_at",
    ["0001-01-01T00:00:00+03:00", "1900-01-01T00:00:00+02:00", "2200-12-31T23:00:00-05:00"],
)
def test_year_must_be_in_range_in_utc(published_at):
    with pytest.raises(ValidationError, match="year_out_of_range"):
        build_article(published_at=published_at)


def test_number_must_be_finite():
    with pytest.raises(ValidationError, match="magnitude"):
        build_quake(magnitude="NaN")
