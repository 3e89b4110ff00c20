"""How the record types differ in the back office."""

from dataclasses import dataclass

from fanari.admin.records.schemas import StoredArticleState, StoredCameraState, StoredRecord
from fanari.content.content_row import ContentRow
from fanari.content.content_types import CONTENT_TYPES
from fanari.content.record import Record
from fanari.content.record_type import RecordType


@dataclass(frozen=True)
class EditableType:
    record_type: RecordType
    search_fields: tuple[str, ...]
    # Listed by this field, latest first, and then by `sort_fields`.
    time_field: str | None = None
    # A schedule lists today and the future first, soonest first, and then the past.
    is_schedule: bool = False
    sort_fields: tuple[str, ...] = ()
    state_schema: type[StoredRecord] = StoredRecord

    @property
    def schema(self) -> type[Record]:
        return CONTENT_TYPES[self.record_type].schema

    @property
    def model(self) -> type[ContentRow]:
        return CONTENT_TYPES[self.record_type].model


EDITABLE_TYPES = [
    EditableType(
        RecordType.ARTICLES,
        ("title", "category", "author"),
        "published_at",
        state_schema=StoredArticleState,
    ),
    EditableType(
        RecordType.FLIGHTS, ("flight_no", "airline", "origin"), "scheduled_at", is_schedule=True
    ),
    EditableType(RecordType.QUAKES, ("place", "magnitude"), "occurred_at"),
    EditableType(RecordType.YACHTS, ("name", "flag", "area"), "seen_at"),
    EditableType(RecordType.CRUISE_CALLS, ("ship", "line"), "arrive_at", is_schedule=True),
    EditableType(RecordType.EVENTS, ("title", "venue", "category"), "starts_at", is_schedule=True),
    EditableType(RecordType.BEACHES, ("name", "area"), sort_fields=("name",)),
    EditableType(RecordType.BEACH_RANKS, ("name", "area", "date"), "date", sort_fields=("rank",)),
    EditableType(
        RecordType.CAMERAS, ("name",), sort_fields=("name",), state_schema=StoredCameraState
    ),
    EditableType(RecordType.RADIO_STATION, ("name",)),
    EditableType(RecordType.RADIO_SHOWS, ("title", "host"), sort_fields=("day", "start")),
    EditableType(RecordType.NOW_PLAYING, ("title", "artist")),
    EditableType(RecordType.PODCAST_EPISODES, ("title", "show_title"), "published_at"),
    EditableType(
        RecordType.DAILY_INFO, ("word", "meaning", "name_days", "date"), "date", is_schedule=True
    ),
    EditableType(RecordType.WEATHER, ("date", "icon"), "date"),
]
