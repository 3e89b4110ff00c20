from datetime import timedelta

import pytest

from fanari.content.record_type import RecordType
from tests.builders import NOW, build_article, build_camera, build_event, insert_records


def list_ids(client, record_type, **parameters):
    page = client.get(f"/admin/records/{record_type}", params=parameters).json()
    return [item["id"] for item in page["items"]]


def test_page_holds_its_slice_and_the_total(editor):
    insert_records(
        *(build_article(id=f"a{age}", published_at=NOW - timedelta(hours=age)) for age in range(5))
    )

    page = editor.get("/admin/records/articles", params={"page": 2, "size": 2}).json()

    assert ([item["id"] for item in page["items"]], page["totalCount"]) == (["a2", "a3"], 5)


def test_schedule_lists_the_future_and_then_the_past(editor):
    insert_records(
        *(build_event(id=f"e{days}", starts_at=NOW + timedelta(days=days)) for days in range(-2, 3))
    )

    assert list_ids(editor, "events") == ["e0", "e1", "e2", "e-1", "e-2"]


@pytest.mark.parametrize("search", ["σεισμος", "ΣΕΙΣΜΌΣ", "σεις", "ληξουρι local", "100%"])
def test_search_ignores_case_accents_and_word_order(editor, search):
    insert_records(
        build_article(id="match", title="Σεισμός στο Ληξούρι, 100% ασφαλείς"),
        build_article(id="other", title="100 boats"),
    )

    assert list_ids(editor, "articles", search=search) == ["match"]


def test_every_type_can_be_searched(editor):
    results = [list_ids(editor, record_type, search="x") for record_type in RecordType]

    assert results == [[]] * len(RecordType)


def test_http_media_is_flagged(editor):
    insert_records(
        build_camera(stream_url="http://example.com/a.m3u8", thumb_url="https://example.com/a.jpg")
    )

    assert editor.get("/admin/records/cameras/port").json()["insecureUrlFields"] == ["streamUrl"]


def test_row_that_exceeds_a_current_limit_is_listed(editor):
    insert_records(build_article(), title="x" * 1001)

    assert editor.get("/admin/records/articles").json()["totalCount"] == 1
