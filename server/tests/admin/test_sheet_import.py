from io import BytesIO

import pytest
from openpyxl import load_workbook

from fanari.ingest.formats.sheet.layouts import SHEET_LAYOUTS
from tests.admin.support import create_record, get_alert_topics, get_error, save_source_records
from tests.builders import build_event, build_flight
from tests.support.sheets import build_csv, encode_workbook

FLIGHT_HEADER = "flightNo,origin,scheduledAt"
FLIGHTS = build_csv(FLIGHT_HEADER, "XY204,Athens,29/06/2027 12:00")
EVENTS = build_csv("title,startsAt", "Past,01/06/2027 21:00", "The Birds,02/07/2027 21:00")


def send_sheet(client, action, sheet_type, content, **parameters):
    path = f"/admin/sheets/{sheet_type}/{action}"
    return client.post(path, files={"file": ("sheet", content)}, params=parameters)


def import_sheet(client, sheet_type, content, **parameters):
    counts = send_sheet(client, "import", sheet_type, content, **parameters).json()
    return counts["createdCount"], counts["updatedCount"], counts["unchangedCount"]


def preview_sheet(client, sheet_type, content):
    return send_sheet(client, "preview", sheet_type, content).json()


def list_stored(client, record_type):
    return client.get(f"/admin/records/{record_type}").json()["items"]


def build_bulletins(*start_times):
    return build_csv("title,day,start,end", *(f"News,Mon,{start},23:00" for start in start_times))


@pytest.mark.parametrize("sheet_type", SHEET_LAYOUTS)
def test_importing_the_filled_template_twice_changes_nothing(editor, sheet_type):
    columns = editor.get(f"/admin/sheets/{sheet_type}/columns").json()
    workbook = load_workbook(BytesIO(editor.get(f"/admin/sheets/{sheet_type}/template").content))
    workbook.active.append([column["example"] for column in columns if column["header"] != "id"])
    content = encode_workbook(workbook)

    assert import_sheet(editor, sheet_type, content) == (1, 0, 0)
    assert import_sheet(editor, sheet_type, content) == (0, 0, 1)
    assert [item["version"] for item in list_stored(editor, sheet_type)] == [1]


def test_preview_lists_the_changes(editor):
    import_sheet(editor, "flights", FLIGHTS)
    content = build_csv(FLIGHT_HEADER, "XY204,Athens,29/06/2027 13:00", "XY9,Rome,29/06/2027 14:00")

    rows = preview_sheet(editor, "flights", content)["rows"]

    assert [(row["rowNumber"], row["action"], row["changedFields"]) for row in rows] == [
        (2, "update", ["scheduledAt"]),
        (3, "create", []),
    ]


def test_preview_saves_nothing(editor):
    preview_sheet(editor, "flights", FLIGHTS)

    assert editor.get("/flights").json() == []


def test_corrected_time_updates_its_row(editor):
    import_sheet(editor, "flights", FLIGHTS)
    [flight] = editor.get("/flights").json()

    import_sheet(editor, "flights", FLIGHTS.replace(b"12:00", b"00:30"))

    assert editor.get("/flights").json() == [flight | {"scheduledAt": "2027-06-28T21:30:00Z"}]


def test_row_with_an_id_can_change_its_date(editor):
    content = build_csv("id,title,startsAt", "7,The Birds,02/07/2027 21:00")
    import_sheet(editor, "events", content)

    assert import_sheet(editor, "events", content.replace(b"02/07", b"20/08")) == (0, 1, 0)


def test_import_keeps_what_a_form_added_and_the_sheet_does_not_state(editor):
    event = build_event(poster_url="https://example.com/birds.jpg", price_text="12 €")
    record = create_record(editor, "events", event)["record"]
    content = build_csv("title,startsAt,posterUrl,priceText", "The Birds,02/07/2027 10:14,,")

    import_sheet(editor, "events", content)

    assert editor.get("/events").json() == [record | {"priceText": None}]


@pytest.mark.parametrize(
    ("start_times", "expected_counts"),
    [
        (["06:00", "08:00", "12:00"], (1, 0, 2)),
        (["08:00", "13:00"], (0, 1, 1)),
        (["09:00", "13:00"], (0, 2, 0)),
        (["15:00"], (1, 0, 0)),
    ],
)
def test_rows_with_one_natural_key_match_by_time(editor, start_times, expected_counts):
    import_sheet(editor, "radio-shows", build_bulletins("08:00", "12:00"))

    assert import_sheet(editor, "radio-shows", build_bulletins(*start_times)) == expected_counts


def test_new_row_does_not_overwrite_a_record_that_a_form_moved(editor):
    import_sheet(editor, "flights", FLIGHTS)
    [flight] = editor.get("/flights").json()
    moved_flight = flight | {"scheduledAt": "2027-08-01T09:00:00Z"}
    editor.put(f"/admin/records/flights/{flight['id']}?version=1", json=moved_flight)

    assert import_sheet(editor, "flights", FLIGHTS) == (1, 0, 0)
    assert len(list_stored(editor, "flights")) == 2


def test_one_bad_row_saves_nothing(editor):
    response = send_sheet(editor, "import", "flights", FLIGHTS + b"\nXY9,Rome,soon")

    assert get_error(response) == (422, "sheet_has_problems")
    assert list_stored(editor, "flights") == []


def test_problem_names_its_row_column_and_value(editor):
    problems = preview_sheet(editor, "flights", FLIGHTS + b"\n\nXY9,Rome,soon")["problems"]

    assert problems == [
        {
            "code": "invalid_date",
            "worksheet": None,
            "rowNumber": 4,
            "column": "scheduledAt",
            "values": {"value": "soon"},
        }
    ]


@pytest.mark.parametrize(
    ("content", "expected_code"), [(b"", "columns_missing"), (FLIGHT_HEADER.encode(), "no_rows")]
)
def test_unusable_file_is_one_problem(editor, content, expected_code):
    [problem] = preview_sheet(editor, "flights", content)["problems"]

    assert problem["code"] == expected_code


def test_row_that_matches_a_record_of_a_source_is_a_problem(editor):
    save_source_records("flights", build_flight(flight_no="xy 204"))

    [problem] = preview_sheet(editor, "flights", FLIGHTS)["problems"]

    assert (problem["code"], problem["rowNumber"]) == ("read_only_record", 2)


def test_preview_counts_the_events_that_could_alert(editor):
    assert preview_sheet(editor, "events", EVENTS)["newUpcomingEventCount"] == 1


@pytest.mark.parametrize(
    ("should_alert", "expected_topics"), [(True, ["events-other"]), (False, [])]
)
def test_events_alert_only_on_request(editor, should_alert, expected_topics):
    import_sheet(editor, "events", EVENTS, shouldAlert=should_alert)

    assert get_alert_topics(editor) == expected_topics
