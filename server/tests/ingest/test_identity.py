import re
from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from fanari.content.record import RECORD_ID_PATTERN
from fanari.core.database import open_session
from fanari.core.errors import ApiError
from fanari.ingest.identity import derive_id_suffix, derive_record_id
from fanari.ingest.sources import remove_source
from tests.alerts.helpers import load_alerts
from tests.builders import NOW, build_article, build_event, build_quake, build_radio_station
from tests.ingest.documents import build_feed, build_post
from tests.ingest.helpers import (
    create_source,
    load_row,
    load_visible_values,
    override_record,
    save_as_editor,
    save_response,
)

SECOND_URL = "https://second.example.com/feed"
OTHER_ARTICLE = build_article(title="Another story", url="https://second.example.com/story")


def delete_source(source):
    with open_session() as session:
        remove_source(session, source.id)


@given(st.text())
def test_derived_id_is_url_safe(id_at_source):
    assert re.fullmatch(RECORD_ID_PATTERN, derive_record_id(id_at_source))


def test_url_safe_id_is_kept():
    assert derive_record_id("20270629_0001.a-b") == "20270629_0001.a-b"


def test_first_of_two_items_with_one_id_is_stored(database):
    result = save_response(create_source("articles"), [build_article(), OTHER_ARTICLE])

    assert load_visible_values("articles", "title") == ["Waterfront reopens"]
    assert [item.reason for item in result.skipped_items] == ["an earlier item has the same id"]


def test_two_wordpress_sites_keep_their_own_posts(database):
    for site in ("https://a.example.com", "https://b.example.com"):
        save_response(create_source("articles", site, "wordpress"), [build_post(1, site=site)])

    assert len(load_visible_values("articles")) == 2


def test_changing_a_site_from_rss_to_wordpress_duplicates_nothing(database):
    rss_source = create_source("articles", format_name="rss")
    item = "<title>New pier</title><guid>https://news.example.com/?p=7</guid>"
    save_response(rss_source, build_feed(item))
    delete_source(rss_source)

    result = save_response(create_source("articles", format_name="wordpress"), [build_post(7)])

    assert (len(result.created_ids), len(result.updated_ids)) == (0, 1)


def test_different_records_of_two_sources_with_one_id_are_both_stored(database):
    save_response(create_source("articles"), [build_article()])

    save_response(create_source("articles", SECOND_URL), [OTHER_ARTICLE])

    assert load_visible_values("articles", "title") == ["Another story", "Waterfront reopens"]


def test_second_record_keeps_its_id_after_the_first_source_is_removed(database):
    first_source, second_source = create_source("articles"), create_source("articles", SECOND_URL)
    save_response(first_source, [build_article()])
    save_response(second_source, [OTHER_ARTICLE])

    delete_source(first_source)

    assert save_response(second_source, [OTHER_ARTICLE]).unchanged_count == 1


def test_record_under_a_qualified_id_is_not_absent(database):
    save_response(create_source("events"), [build_event()])
    other_event = build_event(title="Regatta", starts_at=NOW + timedelta(days=9))

    save_response(create_source("events", SECOND_URL), [other_event])

    assert load_visible_values("events", "title") == ["Regatta", "The Birds"]


def test_record_that_two_sources_supply_stays_with_the_first(database):
    first_source = create_source("articles")
    save_response(first_source, [build_article()])

    save_response(create_source("articles", SECOND_URL), [build_article(category="Sport")])

    assert load_visible_values("articles", "source_id") == [first_source.id]


def test_second_source_takes_over_a_record_that_the_first_dropped(database):
    first_source = create_source("events")
    save_response(first_source, [build_event()])
    save_response(first_source, [build_event(id="e2")])

    save_response(create_source("events", SECOND_URL), [build_event()])

    assert load_visible_values("events") == ["e1", "e2"]


def test_source_added_again_takes_back_its_records(database):
    source = create_source("events")
    save_response(source, [build_event()])
    override_record("events", "e1", is_hidden=True)
    delete_source(source)

    new_source = create_source("events")
    result = save_response(new_source, [build_event()])

    row = load_row("events", "e1")
    assert (result.created_ids, row.source_id, row.is_hidden) == ([], new_source.id, True)
    assert len(load_alerts()) == 1


def test_source_does_not_overwrite_an_editors_different_record(database):
    save_as_editor("articles", build_article())

    save_response(create_source("articles"), [OTHER_ARTICLE])

    assert load_visible_values("articles", "title") == ["Another story", "Waterfront reopens"]


def test_only_source_of_a_type_takes_over_the_editors_record(database):
    save_as_editor("radio-station", build_radio_station())

    save_response(create_source("radio-station"), build_radio_station(name="Radio Ainos"))

    assert load_visible_values("radio-station", "name") == ["Radio Ainos"]


def test_editor_cannot_edit_a_sources_record(database):
    save_response(create_source("articles"), [build_article()])

    with pytest.raises(ApiError, match="belongs to a source"):
        save_as_editor("articles", build_article(title="Edited"))


def test_editor_can_delete_the_record_of_a_removed_source(database):
    source = create_source("articles")
    save_response(source, [build_article()])
    delete_source(source)

    assert save_as_editor("articles", withdrawn_ids={"a1"}).removed_ids == ["a1"]


def test_sources_that_differ_only_in_their_query_keep_their_own_records(database):
    for name in ("A", "B", "C"):
        article = build_article(title=name, url=f"https://news.example.com/{name}")
        save_response(create_source("articles", f"{SECOND_URL}?section={name}"), [article])

    assert load_visible_values("articles", "title") == ["A", "B", "C"]


def test_password_does_not_affect_the_id_suffix():
    url_with_password = SECOND_URL.replace("//", "//desk:hunter2@")

    assert derive_id_suffix(url_with_password) == derive_id_suffix(SECOND_URL)


def test_replacement_source_hides_the_duplicates_of_the_removed_one(database):
    removed_source = create_source("quakes")
    save_response(removed_source, [build_quake(id="first-agency-1")])
    delete_source(removed_source)

    save_response(create_source("quakes", SECOND_URL), [build_quake(id="second-agency-1")])

    assert load_visible_values("quakes") == ["second-agency-1"]
