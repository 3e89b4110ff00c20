from datetime import UTC, datetime

import pytest

from fanari.ingest.formats.parsing import FormatError
from tests.builders import build_quake
from tests.ingest.documents import build_fdsn_line, build_fdsn_text
from tests.ingest.helpers import parse_content


def parse_lines(*lines):
    return parse_content("fdsn-text", build_fdsn_text(*lines))


def test_columns_are_read_by_header_name():
    content = (
        "# Magnitude | EventID | Author | Depth/Km | Longitude | Latitude | Time\r\n"
        "3.4 | q1 | HL | 12 | 20.18 | 38.02 | 2027-06-29T07:14:00Z\r\n"
    )

    assert parse_content("fdsn-text", content).records == [build_quake(place="")]


def test_time_without_a_zone_is_utc():
    [quake] = parse_lines(build_fdsn_line(time="2027-06-29T07:00:00.12")).records

    assert quake.occurred_at == datetime(2027, 6, 29, 7, 0, 0, 120_000, tzinfo=UTC)


def test_event_without_a_depth_is_kept():
    [quake] = parse_lines("q1|2027-06-29T07:00:00|38.02|20.18||5.1|Lixouri|earthquake").records

    assert (quake.magnitude, quake.depth_km) == (5.1, None)


def test_magnitude_is_rounded_half_up():
    assert parse_lines(build_fdsn_line(magnitude="4.05")).records[0].magnitude == 4.1


@pytest.mark.parametrize("event_type", ["quarry blast", "Explosion", "not existing"])
def test_blast_or_withdrawn_event_is_withdrawn(event_type):
    batch = parse_lines(build_fdsn_line(event_type=event_type))

    assert (batch.records, batch.withdrawn_ids) == ([], {"q1"})


@pytest.mark.parametrize("event_type", ["", "earthquake", "not reported", "ke"])
def test_other_event_type_stays(event_type):
    assert len(parse_lines(build_fdsn_line(event_type=event_type)).records) == 1


def test_line_cut_inside_its_magnitude_is_skipped():
    batch = parse_lines("q1|2027-06-29T07:00:00|38.02|20.18|12|4")

    assert [item.reason for item in batch.skipped_items] == ["expected 8 columns, found 6"]


def test_error_text_is_refused():
    with pytest.raises(FormatError, match="FDSN header"):
        parse_content("fdsn-text", "Error 400: unknown parameter")
