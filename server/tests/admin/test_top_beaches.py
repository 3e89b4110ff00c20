from datetime import timedelta

import pytest

from tests.admin.support import get_alert_topics, get_error, save_source_records, subscribe_device
from tests.builders import TODAY, build_beach, build_beach_rank, insert_records

YESTERDAY = TODAY - timedelta(days=1)
TOMORROW = TODAY + timedelta(days=1)
BEACH_IDS = [f"beach{index}" for index in range(10)]
REVERSED_IDS = BEACH_IDS[::-1]


@pytest.fixture(autouse=True)
def yesterdays_list(database):
    insert_records(
        *(
            build_beach_rank(date=YESTERDAY, rank=rank, beach_id=beach_id)
            for rank, beach_id in enumerate(BEACH_IDS, start=1)
        )
    )


def publish_list(client, beach_ids, list_date=TODAY, version=0):
    entries = [{"beachId": beach_id, "reason": "Calm"} for beach_id in beach_ids]
    return client.put(
        f"/admin/top-beaches/{list_date}", json={"version": version, "entries": entries}
    )


def get_draft(client):
    return client.get(f"/admin/top-beaches/{TODAY}").json()


def get_published_ids(client):
    return [rank["beachId"] for rank in client.get("/beaches/top").json()]


def test_draft_starts_from_yesterdays_list(editor):
    draft = get_draft(editor)

    assert [entry["beachId"] for entry in draft["entries"]] == BEACH_IDS
    assert (draft["listDate"], draft["isPublished"]) == (str(YESTERDAY), False)


def test_published_order_reaches_the_app(editor):
    publish_list(editor, REVERSED_IDS)

    assert get_published_ids(editor) == REVERSED_IDS


def test_details_come_from_the_catalogue(editor):
    insert_records(build_beach(id="beach0", name="Antisamos"))

    publish_list(editor, BEACH_IDS)

    assert editor.get("/beaches/top").json()[0]["name"] == "Antisamos"


@pytest.mark.parametrize(
    ("list_date", "beach_ids", "expected_timing", "expected_topics"),
    [
        (TODAY, BEACH_IDS, "never", []),
        (TODAY, REVERSED_IDS, "on-publish", ["topbeach"]),
        (TOMORROW, REVERSED_IDS, "on-list-date", []),
    ],
)
@pytest.mark.usefixtures("configured_push_channels")
def test_alert_follows_its_preview(editor, list_date, beach_ids, expected_timing, expected_topics):
    subscribe_device(editor, "phone", ["topbeach"])
    preview = editor.get(f"/admin/top-beaches/{list_date}/alert", params={"beachId": beach_ids[0]})

    publish_list(editor, beach_ids, list_date)

    assert preview.json() == {"timing": expected_timing, "recipientCount": 1}
    assert get_alert_topics(editor) == expected_topics


@pytest.mark.parametrize(
    ("beach_ids", "expected_code"),
    [(BEACH_IDS[:9], "too_short"), ([*BEACH_IDS[:9], "beach0"], "duplicate_beach")],
)
def test_list_needs_ten_distinct_beaches(editor, beach_ids, expected_code):
    assert publish_list(editor, beach_ids).json()["fieldErrors"][0]["code"] == expected_code


def test_unknown_beach_saves_nothing(editor):
    response = publish_list(editor, [*REVERSED_IDS[:9], "unknown"])

    assert get_error(response) == (422, "unknown_beach")
    assert get_published_ids(editor) == BEACH_IDS


def test_stale_list_is_a_conflict(editor, administrator):
    publish_list(administrator, REVERSED_IDS)

    assert get_error(publish_list(editor, BEACH_IDS)) == (409, "stale_version")


def test_republishing_replaces_all_ten_including_a_hidden_rank(editor):
    publish_list(editor, BEACH_IDS)
    editor.put(f"/admin/records/beach-ranks/{TODAY}-3/visibility", json={"isHidden": True})

    publish_list(editor, REVERSED_IDS, version=get_draft(editor)["version"])

    assert get_published_ids(editor) == REVERSED_IDS


def test_past_list_cannot_be_published(editor):
    assert get_error(publish_list(editor, BEACH_IDS, YESTERDAY)) == (422, "date_in_past")


def test_list_from_a_source_is_read_only(editor):
    save_source_records("beach-ranks", build_beach_rank())
    draft = get_draft(editor)

    response = publish_list(editor, BEACH_IDS, version=draft["version"])

    assert draft["isReadOnly"] is True
    assert get_error(response) == (409, "read_only_record")
