"""Files as people save them."""

from datetime import date, datetime, time, timedelta
from io import BytesIO
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from fanari.content.record_type import RecordType
from fanari.ingest.formats.parsing import ParseContext
from fanari.ingest.formats.sheet.layouts import SHEET_LAYOUTS
from fanari.ingest.formats.sheet.limits import MAX_SHEET_BYTES, MAX_UNPACKED_BYTES
from fanari.ingest.formats.sheet.parser import parse_sheet, read_sheet
from fanari.ingest.formats.sheet.problems import UnusableSheetError
from tests.builders import NOW
from tests.support.sheets import build_csv, build_workbook, build_xlsx, encode_workbook

SAMPLE_DIRECTORY = Path(__file__).with_name("samples")
HEADER = ["title", "venue", "startsAt"]
ROW = ["Όρνιθες του Αριστοφάνη", "Θέατρο Κέφαλος", "05/07/2027 21:00"]
HEADER_LINE = ",".join(HEADER)
ROW_LINE = ",".join(ROW)
PLAIN_TEXT = f"{HEADER_LINE}\n{ROW_LINE}\n"


def read_events(content):
    return read_sheet(content, RecordType.EVENTS, now=NOW)


def parse_records(content, record_type=RecordType.EVENTS):
    batch = parse_sheet(content, ParseContext(record_type, NOW))
    assert batch.skipped_items == []
    return batch.records


def build_numbered_events(row_count):
    return build_csv(HEADER_LINE, *(f"Event {index},,5/7/2027" for index in range(row_count)))


def build_zip_bomb():
    output = BytesIO(build_xlsx(Events=[HEADER, ROW]))
    with ZipFile(output, "a", ZIP_DEFLATED) as archive:
        archive.writestr("xl/padding.xml", b" " * MAX_UNPACKED_BYTES)
    return output.getvalue()


EQUIVALENT_FILES = {
    "byte order mark": PLAIN_TEXT.encode("utf-8-sig"),
    "UTF-16 with tabs": PLAIN_TEXT.replace(",", "\t").encode("utf-16"),
    "Windows-1253 with semicolons": PLAIN_TEXT.replace(",", ";").encode("cp1253"),
    "CRLF": PLAIN_TEXT.replace("\n", "\r\n").encode(),
    "title and empty rows": build_csv("Events; July, 2027", "", HEADER_LINE, ",,", ROW_LINE, " "),
    "header spelling": build_csv("TITLE, Venue ,Starts at", ROW_LINE),
    "no-break spaces": PLAIN_TEXT.replace(" ", "\u00a0").encode(),
    "total row": build_csv(HEADER_LINE, ROW_LINE, "ΣΥΝΟΛΟ:,1,"),
    "repeated header": build_csv(HEADER_LINE, ROW_LINE, HEADER_LINE),
    "XLSX text cells": build_xlsx(Events=[["July"], [], [None, *HEADER], [None, *ROW]]),
    "XLSX date cell": build_xlsx(
        Events=[HEADER, [*ROW[:2], datetime.fromisoformat("2027-07-05 20:59:59.999")]]
    ),
    "XLSX with notes": build_xlsx(Notes=[["Title", "Summer programme"]], Events=[HEADER, ROW]),
}

UNUSABLE_FILES = {
    "columns_missing": build_csv("title,venue", "The Birds,Kefalos"),
    "duplicate_column": build_csv("title,startsAt,Starts At"),
    "file_too_large": b" " * (MAX_SHEET_BYTES + 1),
    "file_unreadable": build_xlsx(Events=[HEADER, ROW])[:-100],
    "invalid_quotes": build_csv(HEADER_LINE, '"The Birds,,5/7/2027', ROW_LINE),
    "month_first_date": build_csv(HEADER_LINE, "First,,7/5/2027", "Second,,7/25/2027"),
    "too_many_rows": build_numbered_events(5001),
    "too_many_worksheets": build_xlsx(**{f"Sheet{index}": [] for index in range(21)}),
    "workbook_too_large": build_zip_bomb(),
}


@pytest.mark.parametrize("record_type", SHEET_LAYOUTS)
def test_sample_of_each_type_is_read(record_type):
    content = (SAMPLE_DIRECTORY / f"{record_type}.csv").read_bytes()

    assert len({record.get_row_id() for record in parse_records(content, record_type)}) == 3


def test_date_is_day_first_in_island_time():
    [event] = parse_records(PLAIN_TEXT.encode())

    assert (event.title, event.starts_at.isoformat()) == (ROW[0], "2027-07-05T18:00:00+00:00")


@pytest.mark.parametrize("variant", EQUIVALENT_FILES)
def test_variant_gives_the_same_records(variant):
    assert parse_records(EQUIVALENT_FILES[variant]) == parse_records(PLAIN_TEXT.encode())


@pytest.mark.parametrize("expected_code", UNUSABLE_FILES)
def test_unusable_file_is_refused(expected_code):
    with pytest.raises(UnusableSheetError) as error:
        read_events(UNUSABLE_FILES[expected_code])

    assert error.value.problem.code == expected_code


def test_file_at_the_row_limit_is_read():
    assert len(read_events(build_numbered_events(5000)).rows) == 5000


@pytest.mark.parametrize(
    ("line", "expected_reason"),
    [
        (",5/7/2027,,", "title: a value is required"),
        ("#REF!,5/7/2027,,", "title: the cell holds the formula error #REF!"),
        (f"{'x' * 1001},5/7/2027,,", "title: text exceeds max_length=1000"),
        ("Birds,5/7/2027,opera,", "category: 'opera' is not one of: concert, theatre"),
        ("Birds,5/7/2027,,poster.jpg", "posterUrl: the value is not an http or https URL"),
        ("Birds,31/10/2027 03:30,,", "startsAt: '31/10/2027 03:30' occurs twice"),
        ("Birds,5/7/2027,,,extra", "'extra' is under no header"),
        ("FIRST,1/7/2027,,", "the row repeats row 2"),
    ],
    ids=lambda text: text[:30],
)
def test_unusable_row_is_skipped_with_its_reason(line, expected_reason):
    content = build_csv("title,startsAt,category,posterUrl", "First,1/7/2027", line)

    batch = parse_sheet(content, ParseContext(RecordType.EVENTS, NOW))

    [skipped_item] = batch.skipped_items
    assert (len(batch.records), skipped_item.label) == (1, "row 3")
    assert skipped_item.reason.startswith(expected_reason)


def test_unknown_columns_are_reported():
    sheet = read_events(build_csv(f"{HEADER_LINE},Contact", f"{ROW_LINE},Eleni"))

    assert sheet.ignored_columns == ["Contact"]


def test_every_visible_worksheet_is_read():
    workbook = build_workbook(
        **{name: [HEADER, [name, "", "5/7/2027"]] for name in ["July", "Draft", "August"]}
    )
    workbook["Draft"].sheet_state = "hidden"

    assert [event.title for event in parse_records(encode_workbook(workbook))] == ["July", "August"]


def test_cell_at_the_last_address_is_harmless():
    workbook = build_workbook(Events=[HEADER, ROW])
    workbook["Events"]["XFD1048576"] = "note"

    assert len(parse_records(encode_workbook(workbook))) == 1


def test_xlsx_date_cell_is_all_day_and_midnight_is_not():
    midnight = datetime.fromisoformat("2027-07-05 00:00")
    content = build_xlsx(Events=[HEADER, ["Fair", "", date(2027, 7, 5)], ["Party", "", midnight]])

    assert [event.is_all_day for event in parse_records(content)] == [True, False]


def test_xlsx_time_cells_are_clock_times():
    rows = [["title", "day", "start", "end"], ["Late", 5.0, time(22, 30), timedelta(hours=24)]]

    [show] = parse_records(build_xlsx(Shows=rows), RecordType.RADIO_SHOWS)

    assert (show.day, show.start, show.end) == (5, "22:30", "00:00")


@pytest.mark.parametrize(
    ("title", "encoding"),
    [
        *((title, "cp1253") for title in ["Αθήνα", "ΑΘΗΝΑ", "Κως", "όχι", "Jazz στο Κάστρο"]),
        *((title, "cp1252") for title in ["Café", "Théâtre", "Zürich", "Jazz – 12 €"]),
    ],
)
def test_one_non_ascii_value_identifies_the_code_page(title, encoding):
    content = f"{HEADER_LINE}\n{title},Main square,25/07/2027 21:00".encode(encoding)

    assert [event.title for event in parse_records(content)] == [title]


@pytest.mark.parametrize(("title", "encoding"), [("Gate Δ", "cp1253"), ("Cefalù", "cp1252")])
def test_file_that_fits_either_code_page_is_refused(title, encoding):
    with pytest.raises(UnusableSheetError, match="save it as UTF-8 or XLSX"):
        read_events(f"{HEADER_LINE}\n{title},,25/07/2027".encode(encoding))


def test_merged_cell_applies_to_each_of_its_rows():
    rows = [["First", "Castle", "5/7/2027"], ["Second", "", "6/7/2027"], ["Third", "", "7/7/2027"]]
    workbook = build_workbook(Events=[HEADER, *rows])
    workbook["Events"].merge_cells("B2:B3")

    venues = [event.venue for event in parse_records(encode_workbook(workbook))]

    assert venues == ["Castle", "Castle", ""]


def test_record_merged_across_two_rows_is_read_once():
    workbook = build_workbook(Events=[HEADER, ROW])
    for column_letter in "ABC":
        workbook["Events"].merge_cells(f"{column_letter}2:{column_letter}3")

    assert len(parse_records(encode_workbook(workbook))) == 1


@pytest.mark.parametrize(("price", "expected_text"), [(12, "12 €"), (7.5, "7.50 €")])
def test_xlsx_currency_cell_keeps_its_symbol(price, expected_text):
    workbook = build_workbook(Events=[[*HEADER, "priceText"], [*ROW, price]])
    workbook["Events"]["D2"].number_format = "#,##0.00 [$€-408]"

    [event] = parse_records(encode_workbook(workbook))

    assert event.price_text == expected_text
