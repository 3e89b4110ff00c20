from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.admin.support import (
    EDITOR_EMAIL,
    get_alert_topics,
    save_source_records,
    subscribe_device,
)
from tests.builders import build_article, build_camera

ARTICLE_PATH = "/admin/records/articles/a1"


@pytest.fixture(autouse=True)
def source_article(database):
    save_source_records("articles", build_article())


def test_hidden_article_stays_hidden_after_a_poll(editor):
    editor.put(f"{ARTICLE_PATH}/visibility", json={"isHidden": True})

    save_source_records("articles", build_article(title="Corrected"))

    assert editor.get("/articles").json() == []


def test_hidden_article_can_be_shown_again(editor):
    editor.put(f"{ARTICLE_PATH}/visibility", json={"isHidden": True})

    editor.put(f"{ARTICLE_PATH}/visibility", json={"isHidden": False})

    assert editor.get("/articles/a1").status_code == 200


def test_override_records_the_editor(editor):
    editor.put(f"{ARTICLE_PATH}/visibility", json={"isHidden": True})

    assert editor.get(ARTICLE_PATH).json()["changedBy"] == EDITOR_EMAIL


def test_default_promotion_is_75_for_24_hours_and_survives_a_poll(editor):
    editor.put(f"{ARTICLE_PATH}/promotion", json={})

    save_source_records("articles", build_article(title="Corrected"))

    stored = editor.get(ARTICLE_PATH).json()
    assert (stored["effectivePriority"], stored["promotedUntil"]) == (75, "2027-06-30T07:14:00Z")


@pytest.mark.parametrize("override_name", ["promotion", "breaking"])
def test_ended_override_restores_the_priority(editor, override_name):
    editor.put(f"{ARTICLE_PATH}/{override_name}", json={}).raise_for_status()

    editor.delete(f"{ARTICLE_PATH}/{override_name}")

    assert editor.get("/articles/a1").json()["priority"] == 0


def test_flagged_camera_stays_offline_after_a_poll(editor):
    save_source_records("cameras", build_camera())
    editor.put("/admin/records/cameras/port/offline-flag", json={"isFlaggedOffline": True})

    save_source_records("cameras", build_camera(name="Port"))

    assert editor.get("/cameras").json()[0]["online"] is False


@pytest.mark.usefixtures("configured_push_channels")
def test_breaking_preview_counts_recipients(editor):
    subscribe_device(editor, "first", ["breaking"])
    subscribe_device(editor, "second", ["quakes"])

    preview = editor.get(f"{ARTICLE_PATH}/breaking").json()

    assert (preview["recipientCount"], preview["sentAt"]) == (1, None)


def test_breaking_preview_sends_nothing(editor):
    editor.get(f"{ARTICLE_PATH}/breaking").raise_for_status()

    assert get_alert_topics(editor) == []


def test_confirmation_sends_the_previewed_text(editor):
    preview = editor.get(f"{ARTICLE_PATH}/breaking").json()

    editor.put(f"{ARTICLE_PATH}/breaking")

    [alert] = editor.get("/alerts").json()
    assert (alert["title"], alert["body"]) == (preview["title"], preview["body"])


def test_confirmed_article_leads_the_feed(editor):
    editor.put(f"{ARTICLE_PATH}/breaking")

    article = editor.get("/articles/a1").json()
    assert (article["isBreaking"], article["priority"]) == (True, 100)


def test_simultaneous_confirmations_send_once(editor):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(editor.put, [f"{ARTICLE_PATH}/breaking"] * 2))

    assert [response.status_code for response in responses] == [200, 200]
    assert get_alert_topics(editor) == ["breaking"]


def test_hidden_article_cannot_be_confirmed(editor):
    editor.put(f"{ARTICLE_PATH}/visibility", json={"isHidden": True})

    assert editor.put(f"{ARTICLE_PATH}/breaking").status_code == 404
