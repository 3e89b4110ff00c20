from enum import StrEnum

from pydantic import Field

from fanari.content.record import IdentifiedRecord, RecordId
from fanari.core.schemas import LongText, PublicUrl, RequiredText, ShortText, UtcDateTime


class EventCategory(StrEnum):
    CONCERT = "concert"
    THEATRE = "theatre"
    FESTIVAL = "festival"
    SPORT = "sport"
    OTHER = "other"


class Event(IdentifiedRecord):
    title: RequiredText
    category: EventCategory
    venue: ShortText
    starts_at: UtcDateTime
    description: LongText
    poster_url: PublicUrl | None = None
    price_text: ShortText | None = None
    created_at: UtcDateTime
    is_all_day: bool = False
    series_id: RecordId | None = Field(
        default=None, description="Shared by the occurrences of a recurring event."
    )
