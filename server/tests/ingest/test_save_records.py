from datetime import timedelta

import pytest

from fanari.content.content_types import CONTENT_TYPES
from fanari.content.freshness import FRESHNESS_HEADER
from fanari.core.change_events import CHANNEL_NAME
from fanari.core.errors import ApiError
from fanari.core.redis_client import build_redis_key, get_redis_client
from fanari.ingest.save_records import CHUNK_SIZE
from tests import builders
from tests.builders import (
    NOW,
    TODAY,
    build_article,
    build_beach_rank,
    build_event,
    build_now_playing,
    build_quake,
)
from tests.ingest.helpers import (
    EDITOR,
    create_source,
    load_row,
    load_visible_values,
    override_record,
    save_as_editor,
    save_response,
)

pytestmark = pytest.mark.usefixtures("database")

LATER = NOW + timedelta(minutes=5)
FORECAST_DAY = {"date": TODAY, "min_c": 21, "max_c": 30, "icon": "clear"}
RECORDS_BY_TYPE = {
    "articles": build_article(title='Tab\t, "quote", back\\slash, \\N and 100%'),
    "flights": builders.build_flight(),
    "quakes": build_quake(),
    "yachts": builders.build_yacht(),
    "cruise-calls": builders.build_cruise_call(),
    "events": build_event(),
    "beaches": builders.build_beach(),
    "beach-ranks": builders.build_beach_rank(),
    "cameras": builders.build_camera(),
    "radio-station": builders.build_radio_station(),
    "radio-shows": builders.build_radio_show(),
    "now-playing": build_now_playing(),
    "podcast-episodes": builders.build_podcast_episode(),
    "daily-info": builders.build_daily_info(name_days=["Πέτρος", 'a,"b"}']),
    "weather": builders.build_weather(forecast=[FORECAST_DAY]),
}


@pytest.mark.parametrize("record_type", CONTENT_TYPES)
def test_record_is_stored_unaltered(record_type):
    record = RECORDS_BY_TYPE[record_type]

    save_response(create_source(record_type), [record])

    assert type(record).model_validate(load_row(record_type, record.get_row_id())) == record


@pytest.mark.parametrize("record_type", CONTENT_TYPES)
def test_unchanged_record_is_not_written(record_type):
    source, record = create_source(record_type), RECORDS_BY_TYPE[record_type]
    save_response(source, [record])

    result = save_response(source, [record], LATER)

    row = load_row(record_type, record.get_row_id())
    assert (result.unchanged_count, row.version, row.changed_at) == (1, 1, NOW)


def test_change_records_its_version_and_author():
    save_as_editor("articles", build_article())

    result = save_as_editor("articles", build_article(title="Corrected"))

    row = load_row("articles", "a1")
    assert result.updated_ids == ["a1"]
    assert (row.title, row.version, row.changed_by) == ("Corrected", 2, EDITOR.email)


def test_batch_larger_than_a_chunk_is_saved_whole():
    quakes = [build_quake(id=f"q{index}") for index in range(CHUNK_SIZE + 1)]

    save_response(create_source("quakes"), quakes)

    assert len(load_visible_values("quakes")) == CHUNK_SIZE + 1


def test_event_keeps_its_first_created_at():
    save_as_editor("events", build_event())

    save_as_editor("events", build_event(title="Renamed", created_at=LATER))

    assert load_row("events", "e1").created_at == NOW


def test_new_timestamp_alone_does_not_change_now_playing():
    source = create_source("now-playing")
    save_response(source, build_now_playing())

    assert save_response(source, build_now_playing(updated_at=LATER)).unchanged_count == 1


def test_poll_keeps_the_editors_overrides():
    source = create_source("articles")
    save_response(source, [build_article()])
    override_record("articles", "a1", is_hidden=True, promotion_priority=75, promoted_until=LATER)

    save_response(source, [build_article(title="Corrected")])

    row = load_row("articles", "a1")
    assert (row.title, row.is_hidden, row.effective_priority) == ("Corrected", True, 75)


def test_confirming_breaking_assigns_priority_100():
    save_as_editor("articles", build_article())

    override_record("articles", "a1", breaking_confirmed_at=NOW)

    assert load_row("articles", "a1").effective_priority == 100


def test_repeated_override_is_not_written():
    save_as_editor("articles", build_article())

    override_record("articles", "a1", is_hidden=False)

    assert load_row("articles", "a1").version == 1


def test_override_of_an_unknown_record_is_not_found():
    with pytest.raises(ApiError, match="not found"):
        override_record("articles", "a1", is_hidden=True)


def test_quake_outside_the_region_is_not_stored():
    save_response(create_source("quakes"), [build_quake(lat=39.2), build_quake(id="q2", lat=39.21)])

    assert load_visible_values("quakes") == ["q1"]


def test_quake_revised_out_of_the_region_is_removed():
    source = create_source("quakes")
    save_response(source, [build_quake()])

    assert save_response(source, [build_quake(lat=39.21)]).removed_ids == ["q1"]


@pytest.mark.parametrize(
    ("quakes", "expected_code"),
    [([build_quake(lat=10)], "outside_region"), ([build_quake(), build_quake()], "duplicate_id")],
)
def test_editor_is_told_about_a_record_that_cannot_be_stored(quakes, expected_code):
    with pytest.raises(ApiError) as raised:
        save_as_editor("quakes", *quakes)

    assert raised.value.code == expected_code


def test_editors_html_is_sanitised():
    save_as_editor("articles", build_article(body_html="<p>Text</p><script>run()</script>"))

    assert load_row("articles", "a1").body_html == "<p>Text</p>"


def test_edit_marks_a_type_without_a_source_as_updated(client):
    save_as_editor("quakes", build_quake())

    assert client.get("/quakes").headers[FRESHNESS_HEADER] == "2027-06-29T07:14:00Z"


def test_edit_does_not_mark_a_type_with_a_source_as_updated(client):
    create_source("quakes")

    save_as_editor("quakes", build_quake())

    assert FRESHNESS_HEADER not in client.get("/quakes").headers


def test_only_a_change_is_published():
    save_as_editor("articles", build_article())
    with get_redis_client().pubsub() as subscription:
        subscription.subscribe(build_redis_key(CHANNEL_NAME))
        assert subscription.get_message(timeout=10)["type"] == "subscribe"

        save_as_editor("articles", build_article())
        save_as_editor("quakes", build_quake())

        assert subscription.get_message(timeout=10)["data"] == b"quakes"


def test_editors_body_that_escaping_makes_too_long_is_refused():
    with pytest.raises(ApiError, match="exceeds max_length=500000"):
        save_as_editor("articles", build_article(body_html="&" * 100_001))


def test_editors_body_past_the_nesting_limit_is_refused():
    with pytest.raises(ApiError, match="exceeds max_nesting_depth=1000"):
        save_as_editor("articles", build_article(body_html="<div>" * 1001))


def test_hidden_beach_stays_hidden_when_its_source_reorders_the_list():
    source = create_source("beach-ranks")
    save_response(source, [build_beach_rank(), build_beach_rank(rank=2, beach_id="xi")])
    override_record("beach-ranks", "2027-06-29-1", is_hidden=True)

    save_response(source, [build_beach_rank(beach_id="xi"), build_beach_rank(rank=2)])

    assert load_visible_values("beach-ranks", "beach_id") == ["xi"]
