from enum import StrEnum

from pydantic import Field

from fanari.content.daily.schemas import DailyInfo
from fanari.content.events.schemas import Event
from fanari.content.flights.schemas import Flight
from fanari.content.radio.schemas import RadioShow
from fanari.content.record_type import RecordType
from fanari.content.vessels.schemas import CruiseCall
from fanari.core.schemas import ApiModel
from fanari.ingest.formats.sheet.columns import SheetColumnKind
from fanari.ingest.formats.sheet.problems import SheetProblem


class SheetType(StrEnum):
    FLIGHTS = RecordType.FLIGHTS
    CRUISE_CALLS = RecordType.CRUISE_CALLS
    EVENTS = RecordType.EVENTS
    RADIO_SHOWS = RecordType.RADIO_SHOWS
    DAILY_INFO = RecordType.DAILY_INFO


class SheetColumn(ApiModel):
    header: str
    kind: SheetColumnKind
    is_required: bool
    example: str
    choices: list[str]


class SheetRowAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    UNCHANGED = "unchanged"


class SheetRowPreview(ApiModel):
    worksheet: str | None
    row_number: int
    action: SheetRowAction
    changed_fields: list[str] = Field(description="What an update changes.")
    record: Flight | CruiseCall | Event | RadioShow | DailyInfo


class SheetCounts(ApiModel):
    created_count: int
    updated_count: int
    unchanged_count: int


class SheetPreview(SheetCounts):
    rows: list[SheetRowPreview]
    problems: list[SheetProblem] = Field(description="The file imports only if there are none.")
    ignored_columns: list[str] = Field(description="Headers that name no field.")
    new_upcoming_event_count: int = Field(description="The events that `shouldAlert` announces.")
