from enum import StrEnum

from fanari.content.record import IdentifiedRecord
from fanari.core.schemas import RequiredText, ShortText, UtcDateTime


class FlightStatus(StrEnum):
    SCHEDULED = "scheduled"
    DELAYED = "delayed"
    LANDED = "landed"
    CANCELLED = "cancelled"
    DIVERTED = "diverted"


class Flight(IdentifiedRecord):
    flight_no: RequiredText
    airline: ShortText
    origin: RequiredText
    scheduled_at: UtcDateTime
    estimated_at: UtcDateTime | None = None
    status: FlightStatus
    is_private_jet: bool
