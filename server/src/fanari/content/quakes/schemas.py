from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated

from pydantic import AfterValidator, Field

from fanari.content.record import IdentifiedRecord
from fanari.core.schemas import Latitude, Longitude, ShortText, UtcDateTime


def round_magnitude(magnitude: float) -> float:
    """Round half up to one decimal. The built-in `round` would turn 4.05 into 4.0."""
    return float(Decimal(str(magnitude)).quantize(Decimal("0.1"), ROUND_HALF_UP))


class Quake(IdentifiedRecord):
    magnitude: Annotated[float, Field(ge=-3, le=10), AfterValidator(round_magnitude)]
    lat: Latitude
    lon: Longitude
    depth_km: float | None = Field(default=None, ge=-10, le=1000, description="Null if unknown.")
    place: ShortText
    occurred_at: UtcDateTime
