"""Whatever the damage, a parser returns storable records or raises FormatError."""

from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from pydantic_core import to_json

from fanari.ingest.formats.hls_playlist import parse_playlist
from fanari.ingest.formats.parsing import FormatError
from tests.builders import build_article
from tests.ingest import documents
from tests.ingest.helpers import parse_content

FEED = documents.build_feed(
    "<title>Pier</title><link>https://example.com/a</link><guid>a</guid><category>B</category>"
    "<pubDate>Tue, 08 Jun 2027 18:30:00 +0300</pubDate><itunes:duration>1:02</itunes:duration>"
    '<enclosure url="https://example.com/a.mp3" type="audio/mpeg"/><media:thumbnail url="a.jpg"/>'
    '<description><![CDATA[<p>Text <img src="a.jpg"></p>]]></description>'
).encode()
CALENDAR = documents.build_calendar(
    documents.build_vevent(
        "RRULE:FREQ=WEEKLY;COUNT=3",
        "EXDATE:20270717T180000Z",
        "DURATION:PT2H",
        "CATEGORIES:Music",
        "ATTACH;FMTTYPE=image/png:https://example.com/a.png",
        start="DTSTART;TZID=Europe/Athens:20270703T210000",
    ),
    documents.build_vevent("RECURRENCE-ID:20270710T180000Z"),
).encode()
DOCUMENTS = {
    "records": to_json([build_article()], by_alias=True),
    "wordpress": to_json([documents.build_post()]),
    "rss": FEED,
    "podcast": FEED,
    "fdsn-text": documents.build_fdsn_text(documents.build_fdsn_line()),
    "icalendar": CALENDAR,
    "icecast": to_json({"icestats": {"source": [{"listenurl": "/live", "title": "A - B"}]}}),
}
FRAGMENTS = [b"\x00", b"\\u0000", b"\\ud800", b"&#0;", b"&#xD800;", b"&#99999999999;", b"9" * 30]
FRAGMENTS += [b"//[", b"null", b"NaN", b"\r\n", b"<![", b"<", b">", b'"', b":", b";", b"|", b"-"]


@st.composite
def damage_document(draw, document):
    for _ in range(draw(st.integers(1, 3))):
        start = draw(st.integers(0, len(document)))
        end = start + draw(st.integers(0, 12))
        replacement = draw(st.sampled_from(FRAGMENTS) | st.text(max_size=3).map(str.encode))
        document = document[:start] + replacement + document[end:]
    return document


@pytest.mark.parametrize("format_name", DOCUMENTS)
@settings(max_examples=300)
@given(data=st.data())
def test_damaged_document_gives_storable_text_or_a_format_error(format_name, data):
    content = data.draw(damage_document(DOCUMENTS[format_name]))

    with suppress(FormatError):
        batch = parse_content(format_name, content)

        for item in [*batch.records, *batch.skipped_items]:
            assert all(b"\x00" not in str(value).encode() for value in item.model_dump().values())


@settings(max_examples=300)
@given(damage_document(documents.build_media_playlist()))
def test_damaged_playlist_gives_a_repeatable_result_or_a_format_error(content):
    with suppress(FormatError):
        assert parse_playlist(content) == parse_playlist(content)
