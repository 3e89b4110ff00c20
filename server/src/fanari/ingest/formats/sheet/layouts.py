"""The columns and the natural key of each record type that a sheet can hold."""

from dataclasses import dataclass
from datetime import datetime

from fanari.content.events.schemas import EventCategory
from fanari.content.flights.schemas import FlightStatus
from fanari.content.record_type import RecordType
from fanari.core.island_time import get_island_date
from fanari.ingest.formats.sheet.columns import Column
from fanari.ingest.formats.sheet.columns import SheetColumnKind as Kind
from fanari.ingest.formats.sheet.spellings import EVENT_CATEGORIES, FLIGHT_STATUSES
from fanari.ingest.formats.sheet.table import normalize_spelling


@dataclass(frozen=True)
class SheetLayout:
    columns: list[Column]
    # A name and a day. The time is left out, so that a corrected time still matches.
    key_field_names: tuple[str, ...]
    # What tells apart rows with one key, such as a matinee and the evening performance.
    occurrence_field_names: tuple[str, ...] = ()

    def build_natural_key(self, record: object) -> str:
        """`record` is a record or its database row."""
        values = [getattr(record, name) for name in self.key_field_names]
        return join_key_values(
            [get_island_date(value) if isinstance(value, datetime) else value for value in values]
        )

    def build_occurrence_key(self, record: object) -> str:
        """Return a key that sorts the occurrences of one natural key by time."""
        return join_key_values([getattr(record, name) for name in self.occurrence_field_names])


def join_key_values(values: list[object]) -> str:
    return "/".join(normalize_spelling(str(value)) or str(value) for value in values)


ID_COLUMN = Column("id", Kind.TEXT, "2027-041")

FLIGHT_COLUMNS = [
    Column("flight_no", Kind.TEXT, "XY204", is_required=True),
    Column("airline", Kind.TEXT, "Aero", default=""),
    Column("origin", Kind.TEXT, "Athens", is_required=True),
    Column("scheduled_at", Kind.DATE_TIME, "25/07/2027 10:05", is_required=True),
    Column("estimated_at", Kind.DATE_TIME, "25/07/2027 10:20", date_field_name="scheduled_at"),
    Column(
        "status",
        Kind.CHOICE,
        "delayed",
        default=FlightStatus.SCHEDULED,
        choices_by_spelling=FLIGHT_STATUSES,
    ),
    Column("is_private_jet", Kind.BOOLEAN, "no", default=False),
    ID_COLUMN,
]

CRUISE_CALL_COLUMNS = [
    Column("ship", Kind.TEXT, "Ionian Aurora", is_required=True),
    Column("line", Kind.TEXT, "Meridian Line", default=""),
    Column("capacity", Kind.INTEGER, "2500", is_required=True),
    Column("arrive_at", Kind.DATE_TIME, "25/07/2027 08:00", is_required=True),
    Column(
        "depart_at",
        Kind.DATE_TIME,
        "25/07/2027 18:00",
        is_required=True,
        date_field_name="arrive_at",
    ),
    Column("photo_url", Kind.IMAGE_URL, "https://example.com/ship.jpg"),
    ID_COLUMN,
]

EVENT_COLUMNS = [
    Column("title", Kind.TEXT, "The Birds", is_required=True),
    Column(
        "category",
        Kind.CHOICE,
        "theatre",
        default=EventCategory.OTHER,
        choices_by_spelling=EVENT_CATEGORIES,
    ),
    Column("venue", Kind.TEXT, "Kefalos Theatre", default=""),
    Column("is_all_day", Kind.BOOLEAN, "no", default=False),
    Column("starts_at", Kind.DATE_WITH_OPTIONAL_TIME, "25/07/2027 21:00", is_required=True),
    Column("description", Kind.TEXT, "A comedy by Aristophanes.", default=""),
    Column("price_text", Kind.TEXT, "12 €"),
    Column("poster_url", Kind.IMAGE_URL, "https://example.com/poster.jpg"),
    ID_COLUMN,
]

RADIO_SHOW_COLUMNS = [
    Column("title", Kind.TEXT, "First Light", is_required=True),
    Column("host", Kind.TEXT, "News desk", default=""),
    Column("day", Kind.WEEKDAY, "Monday", is_required=True),
    Column("start", Kind.TIME, "07:00", is_required=True),
    Column("end", Kind.TIME, "09:00", is_required=True),
    ID_COLUMN,
]

DAILY_WORD_COLUMNS = [
    Column("date", Kind.DATE, "25/07/2027", is_required=True),
    Column("word", Kind.TEXT, "αμόντε", is_required=True),
    Column("meaning", Kind.TEXT, "in vain", is_required=True),
    Column("example", Kind.TEXT, "Πήγε αμόντε.", default=""),
    Column("name_days", Kind.NAMES, "Άννα, Ολυμπία", default=()),
]

SHEET_LAYOUTS = {
    RecordType.FLIGHTS: SheetLayout(
        FLIGHT_COLUMNS, ("flight_no", "scheduled_at"), ("scheduled_at",)
    ),
    RecordType.CRUISE_CALLS: SheetLayout(
        CRUISE_CALL_COLUMNS, ("ship", "arrive_at"), ("arrive_at",)
    ),
    RecordType.EVENTS: SheetLayout(EVENT_COLUMNS, ("title", "starts_at"), ("starts_at", "venue")),
    RecordType.RADIO_SHOWS: SheetLayout(RADIO_SHOW_COLUMNS, ("title", "day"), ("start",)),
    RecordType.DAILY_INFO: SheetLayout(DAILY_WORD_COLUMNS, ("date",)),
}
