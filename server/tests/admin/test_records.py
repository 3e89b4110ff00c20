from datetime import timedelta

import pytest

from fanari.content.record_type import RecordType
from tests import builders
from tests.admin.samples import SAMPLES
from tests.admin.support import (
    EDITOR_EMAIL,
    create_record,
    get_alert_topics,
    get_error,
    save_source_records,
    serialize_record,
)
from tests.builders import NOW, TODAY, build_article, build_daily_info, build_event, build_flight

TOMORROW = TODAY + timedelta(days=1)


def update_record(client, record_type, stored, **changes):
    return client.put(
        f"/admin/records/{record_type}/{stored['id']}",
        params={"version": stored["version"]},
        json=stored["record"] | changes,
    )


def delete_record(client, record_type, stored):
    path = f"/admin/records/{record_type}/{stored['id']}"
    return client.delete(path, params={"version": stored["version"]})


@pytest.mark.parametrize("record_type", RecordType)
def test_created_record_is_listed(editor, record_type):
    stored = create_record(editor, record_type, SAMPLES[record_type][0])

    page = editor.get(f"/admin/records/{record_type}").json()

    assert page == {"items": [stored], "totalCount": 1}


@pytest.mark.parametrize("record_type", RecordType)
def test_edit_is_stored(editor, record_type):
    record, field_name = SAMPLES[record_type]
    stored = create_record(editor, record_type, record)

    update_record(editor, record_type, stored, **{field_name: "rain"})

    edited = editor.get(f"/admin/records/{record_type}/{stored['id']}").json()
    assert edited["record"] == stored["record"] | {field_name: "rain"}


@pytest.mark.parametrize("record_type", RecordType)
def test_deleted_record_is_not_found(editor, record_type):
    stored = create_record(editor, record_type, SAMPLES[record_type][0])

    delete_record(editor, record_type, stored)

    assert editor.get(f"/admin/records/{record_type}/{stored['id']}").status_code == 404


def test_edit_records_who_and_when(administrator, editor, clock):
    stored = create_record(administrator, "flights", build_flight())
    clock.now += timedelta(hours=1)

    edited = update_record(editor, "flights", stored, status="landed").json()

    assert (edited["changedBy"], edited["changedAt"]) == (EDITOR_EMAIL, "2027-06-29T08:14:00Z")


@pytest.mark.parametrize("change_record", [update_record, delete_record])
def test_stale_change_is_a_conflict_that_names_the_editor(administrator, editor, change_record):
    stored = create_record(editor, "flights", build_flight())
    update_record(editor, "flights", stored, status="landed")

    response = change_record(administrator, "flights", stored)

    assert get_error(response) == (409, "stale_version")
    assert response.json()["values"]["changedBy"] == EDITOR_EMAIL
    assert editor.get("/flights").json()[0]["status"] == "landed"


@pytest.mark.parametrize("change_record", [update_record, delete_record])
def test_record_of_a_source_is_read_only(editor, change_record):
    save_source_records("flights", build_flight())
    stored = editor.get("/admin/records/flights/f1").json()

    assert get_error(change_record(editor, "flights", stored)) == (409, "read_only_record")


def test_invalid_value_is_reported_at_its_field(editor):
    draft = serialize_record(builders.build_cruise_call()) | {"departAt": NOW.isoformat()}

    [error] = editor.post("/admin/records/cruise-calls", json=draft).json()["fieldErrors"]

    assert (error["field"], error["code"]) == ("departAt", "departure_before_arrival")


def test_form_cannot_set_the_id_or_the_rank_of_an_article(editor):
    article = build_article(id="chosen", priority=500, is_breaking=True)

    record = create_record(editor, "articles", article)["record"]

    assert record["id"] != "chosen"
    assert (record["priority"], record["isBreaking"]) == (0, False)


def test_article_body_is_sanitized(editor):
    article = build_article(body_html="<p>Text</p><script>alert(1)</script>")

    assert create_record(editor, "articles", article)["record"]["bodyHtml"] == "<p>Text</p>"


def test_event_alerts_when_created_and_not_when_edited(editor):
    stored = create_record(editor, "events", build_event())

    update_record(editor, "events", stored, venue="Harbour")

    assert get_alert_topics(editor) == ["events-theatre"]


def test_second_word_for_a_date_is_refused(editor):
    create_record(editor, "daily-info", build_daily_info())

    response = editor.post("/admin/records/daily-info", json=serialize_record(build_daily_info()))

    assert get_error(response) == (409, "record_exists")


def test_edited_date_moves_the_word(editor):
    stored = create_record(editor, "daily-info", build_daily_info())

    update_record(editor, "daily-info", stored, date=str(TOMORROW))

    items = editor.get("/admin/records/daily-info").json()["items"]
    assert [item["id"] for item in items] == [str(TOMORROW)]


def test_word_cannot_move_onto_another(editor):
    stored = create_record(editor, "daily-info", build_daily_info())
    create_record(editor, "daily-info", build_daily_info(date=TOMORROW))

    response = update_record(editor, "daily-info", stored, date=str(TOMORROW))

    assert get_error(response) == (409, "record_exists")


def test_word_that_replaces_a_deleted_hidden_one_is_visible(editor):
    path = f"/admin/records/daily-info/{TODAY}"
    create_record(editor, "daily-info", build_daily_info())
    editor.put(f"{path}/visibility", json={"isHidden": True})
    delete_record(editor, "daily-info", editor.get(path).json())

    assert create_record(editor, "daily-info", build_daily_info())["isHidden"] is False
