from datetime import datetime

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from fanari.content.record import IdentifiedRecord
from fanari.core.schemas import PublicUrl, RequiredText, ShortText, UtcDateTime


class Yacht(IdentifiedRecord):
    name: RequiredText
    photo_url: PublicUrl | None = None
    length_m: float = Field(gt=0, le=1000)
    flag: ShortText
    area: ShortText
    seen_at: UtcDateTime


class CruiseCall(IdentifiedRecord):
    ship: RequiredText
    photo_url: PublicUrl | None = None
    line: ShortText
    capacity: int = Field(ge=0, le=100_000)
    arrive_at: UtcDateTime
    depart_at: UtcDateTime

    @field_validator("depart_at")
    @classmethod
    def validate_departure(cls, depart_at: datetime, info: ValidationInfo) -> datetime:
        if "arrive_at" in info.data and depart_at < info.data["arrive_at"]:
            raise PydanticCustomError(
                "departure_before_arrival", "departAt must not be before arriveAt"
            )
        return depart_at
