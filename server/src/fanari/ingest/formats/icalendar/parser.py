"""Events from an iCalendar file."""

import re
from collections import defaultdict
from datetime import datetime

from icalendar import Calendar, Component

from fanari.core.island_time import TimeRange, get_day_start, get_island_date
from fanari.ingest.batch import ALL_TIME, RecordBatch
from fanari.ingest.formats.icalendar.categories import map_category
from fanari.ingest.formats.icalendar.occurrences import Occurrence, expand_series
from fanari.ingest.formats.icalendar.properties import (
    convert_to_instant,
    get_text,
    get_time,
    get_values,
)
from fanari.ingest.formats.parsing import (
    FormatError,
    ParseContext,
    add_item,
    choose_image_url,
    decode_text,
    skip_item,
)
from fanari.ingest.html_sanitizer import HtmlDepthError
from fanari.ingest.identity import derive_series_id
from fanari.ingest.plain_text import convert_html_to_text

CATEGORY_OPTION = "category"
MAX_CAUSE_LENGTH = 100
PRIVATE_CLASSES = {"PRIVATE", "CONFIDENTIAL"}
FOLDED_LINE_BREAK = re.compile(rb"(\r\n|\r|\n)[ \t]")
# A description is HTML only if it has a known tag: plain text may hold "<name@example.com>".
HTML_TAG = re.compile(r"</?(a|b|br|div|em|h[1-6]|html-blob|i|li|p|span|strong|u)[\s/>]", re.I)
# What icalendar, recurring-ical-events and dateutil raise for malformed input.
MALFORMED_INPUT_ERRORS = (
    ValueError,
    TypeError,
    LookupError,
    AttributeError,
    OverflowError,
    OSError,
)


def parse_icalendar(content: bytes, context: ParseContext) -> RecordBatch:
    components_by_series: dict[str, list[Component]] = defaultdict(list)
    for component in parse_calendar(content).walk("VEVENT"):
        components_by_series[get_series_id(component)].append(component)

    today_start = get_day_start(get_island_date(context.now))
    batch = RecordBatch()
    for series_id, components in components_by_series.items():
        try:
            for occurrence in expand_series(series_id, components, today_start):
                add_occurrence(batch, occurrence, context)
        except (*MALFORMED_INPUT_ERRORS, HtmlDepthError) as error:
            skip_item(batch, get_label(components[0]), str(error), series_id)
    if components_by_series:
        batch.coverage = TimeRange(today_start, ALL_TIME.end)
    return batch


def parse_calendar(content: bytes) -> Component:
    # Lines are unfolded before decoding, because some exporters fold inside a UTF-8 sequence.
    lines = FOLDED_LINE_BREAK.sub(b"", content).splitlines()
    text = decode_text(b"\n".join(line.rstrip() for line in lines)).strip()
    if not text.upper().startswith("BEGIN:VCALENDAR"):
        raise FormatError("content does not start with BEGIN:VCALENDAR")
    if not text.upper().endswith("END:VCALENDAR"):
        raise FormatError("calendar is truncated: it does not end with END:VCALENDAR")
    try:
        # Given text instead of bytes, icalendar may open it as a path.
        return Calendar.from_ical(text.encode())
    except MALFORMED_INPUT_ERRORS as error:
        # The rest of the message quotes the line, which may hold the calendar's secret URL.
        cause = str(error).partition(":")[0][:MAX_CAUSE_LENGTH]
        raise FormatError(f"calendar is malformed: {cause!r}") from error


def get_series_id(component: Component) -> str:
    if uid := get_text(component, "UID"):
        return derive_series_id(uid)
    start_dates = [value.to_ical()[:8] for value in get_values(component, "DTSTART")]
    return derive_series_id(f"{get_text(component, 'SUMMARY')} {start_dates}")


def get_label(component: Component) -> str:
    return get_text(component, "SUMMARY") or "untitled event"


def add_occurrence(batch: RecordBatch, occurrence: Occurrence, context: ParseContext) -> None:
    component = occurrence.component
    is_cancelled = get_text(component, "STATUS").upper() == "CANCELLED"
    if is_cancelled or get_text(component, "CLASS").upper() in PRIVATE_CLASSES:
        batch.withdrawn_ids.add(occurrence.record_id)
        return
    start = get_time(component, "DTSTART")
    description = get_text(component, "DESCRIPTION")
    category_names = [name for line in get_values(component, "CATEGORIES") for name in line.cats]
    fields = {
        "id": occurrence.record_id,
        "series_id": occurrence.series_id,
        "title": " ".join(get_text(component, "SUMMARY").split()),
        "category": map_category([*category_names, context.options.get(CATEGORY_OPTION, "")]),
        "venue": ", ".join(get_text(component, "LOCATION").splitlines()),
        "starts_at": convert_to_instant(start),
        "is_all_day": not isinstance(start, datetime),
        "description": (
            convert_html_to_text(description) if HTML_TAG.search(description) else description
        ),
        "poster_url": choose_image_url(list_image_urls(component), context.base_url),
        "price_text": get_text(component, "X-COST") or None,
        "created_at": context.now,
    }
    add_item(batch, fields, label=get_label(component), context=context)


def list_image_urls(component: Component) -> list[object]:
    image_attachments = [
        attachment
        for attachment in get_values(component, "ATTACH")
        if str(attachment.params.get("FMTTYPE", "")).startswith("image/")
    ]
    return [*get_values(component, "IMAGE"), *image_attachments]
