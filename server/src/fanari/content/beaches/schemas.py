from pydantic import Field

from fanari.content.record import IdentifiedRecord, Record, RecordId
from fanari.core.schemas import (
    ApiModel,
    IslandDate,
    Latitude,
    Longitude,
    LongText,
    PublicUrl,
    RequiredText,
    ShortText,
    UtcDateTime,
)


class BeachDetails(ApiModel):
    name: RequiredText
    area: ShortText
    photo_url: PublicUrl | None = None
    description: LongText | None = None
    lat: Latitude | None = None
    lon: Longitude | None = None


class Beach(BeachDetails, IdentifiedRecord):
    """An entry of the catalogue from which editors compose the Top 10."""


class BeachRank(BeachDetails, Record):
    date: IslandDate
    rank: int = Field(ge=1, le=10)
    beach_id: RecordId
    reason: ShortText
    updated_at: UtcDateTime | None = None

    def get_row_id(self) -> str:
        return f"{self.date}-{self.rank}"
