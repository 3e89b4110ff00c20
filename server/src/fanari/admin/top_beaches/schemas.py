import datetime as dt
from enum import StrEnum

from pydantic import Field, field_validator
from pydantic_core import PydanticCustomError

from fanari.content.beaches.schemas import BeachRank
from fanari.content.record import RecordId
from fanari.core.schemas import ApiModel, ShortText, UtcDateTime

RANK_COUNT = 10


class TopBeachesDraft(ApiModel):
    entries: list[BeachRank] = Field(description="The date's list, or the latest one before it.")
    list_date: dt.date | None = Field(description="The date of `entries`. Null if there are none.")
    is_published: bool = Field(description="Whether `entries` is the requested date's own list.")
    is_read_only: bool = Field(description="Whether a source supplies the requested date's list.")
    version: int = Field(description="Send it back when publishing.")
    changed_at: UtcDateTime | None
    changed_by: str | None


class TopBeachChoice(ApiModel):
    beach_id: RecordId
    reason: ShortText


class TopBeachesPublication(ApiModel):
    version: int
    entries: list[TopBeachChoice] = Field(
        min_length=RANK_COUNT, max_length=RANK_COUNT, description="In rank order."
    )

    @field_validator("entries")
    @classmethod
    def validate_distinct_beaches(cls, entries: list[TopBeachChoice]) -> list[TopBeachChoice]:
        if len({entry.beach_id for entry in entries}) < len(entries):
            raise PydanticCustomError("duplicate_beach", "each beachId must occur once")
        return entries


class TopBeachAlertTiming(StrEnum):
    NEVER = "never"
    ON_PUBLISH = "on-publish"
    ON_LIST_DATE = "on-list-date"


class TopBeachAlertPreview(ApiModel):
    timing: TopBeachAlertTiming = Field(description="`on-list-date` is at 08:00 island time.")
    recipient_count: int
