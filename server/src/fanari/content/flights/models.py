from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from fanari.content.content_row import ContentRow
from fanari.content.flights.schemas import FlightStatus


class FlightRow(ContentRow):
    __tablename__ = "flights"

    flight_no: Mapped[str]
    airline: Mapped[str]
    origin: Mapped[str]
    scheduled_at: Mapped[datetime] = mapped_column(index=True)
    estimated_at: Mapped[datetime | None] = mapped_column(index=True)
    status: Mapped[FlightStatus]
    is_private_jet: Mapped[bool]
