import pytest

from tests import builders
from tests.builders import insert_records


@pytest.mark.parametrize(
    ("path", "build_record", "field_name"),
    [
        ("/articles", builders.build_article, "title"),
        ("/beaches/top", builders.build_beach_rank, "name"),
        ("/cameras", builders.build_camera, "name"),
        ("/cruise", builders.build_cruise_call, "ship"),
        ("/events", builders.build_event, "title"),
        ("/flights", builders.build_flight, "origin"),
        ("/radio/schedule", builders.build_radio_show, "title"),
        ("/yachts", builders.build_yacht, "name"),
    ],
)
def test_row_that_exceeds_a_current_limit_is_listed(client, path, build_record, field_name):
    oversized_text = "x" * 1001
    insert_records(build_record(), **{field_name: oversized_text})

    assert [item[field_name] for item in client.get(path).json()] == [oversized_text]
