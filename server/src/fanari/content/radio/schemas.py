from typing import Annotated

from pydantic import Field, StringConstraints, field_validator

from fanari.content.record import IdentifiedRecord, SingletonRecord
from fanari.core.schemas import PublicUrl, RequiredText, ShortText, UtcDateTime

ClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class RadioStation(SingletonRecord):
    name: RequiredText
    stream_url: PublicUrl
    image_url: PublicUrl | None = None


class RadioShow(IdentifiedRecord):
    title: RequiredText
    host: ShortText
    day: int = Field(ge=0, le=6, description="0 is Sunday.")
    start: ClockTime
    end: ClockTime = Field(description="An end before the start is on the next day.")

    @field_validator("end", mode="before")
    @classmethod
    def normalize_midnight(cls, end: object) -> object:
        return "00:00" if end == "24:00" else end


class NowPlaying(SingletonRecord):
    title: RequiredText
    artist: ShortText | None = None
    updated_at: UtcDateTime
