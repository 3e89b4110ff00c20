from datetime import date, timedelta

from sqlalchemy import and_, func
from sqlalchemy.orm import Session

from fanari.content.content_row import select_visible_rows
from fanari.content.flights.models import FlightRow
from fanari.content.flights.schemas import Flight, FlightStatus
from fanari.core.island_time import get_day_range

# An evening flight that is delayed with no estimate is still awaited after midnight.
OPEN_DELAY_CARRYOVER = timedelta(hours=6)


def find_flights(session: Session, island_date: date) -> list[Flight]:
    day = get_day_range(island_date)
    is_scheduled_on_day = and_(
        FlightRow.scheduled_at >= day.start, FlightRow.scheduled_at < day.end
    )
    is_estimated_on_day = and_(
        FlightRow.estimated_at >= day.start, FlightRow.estimated_at < day.end
    )
    is_carried_over = and_(
        FlightRow.status == FlightStatus.DELAYED,
        FlightRow.estimated_at.is_(None),
        FlightRow.scheduled_at.between(day.start - OPEN_DELAY_CARRYOVER, day.start),
    )
    statement = (
        select_visible_rows(FlightRow)
        .where(is_scheduled_on_day | is_estimated_on_day | is_carried_over)
        .order_by(func.coalesce(FlightRow.estimated_at, FlightRow.scheduled_at), FlightRow.id)
    )
    return [Flight.from_row(row) for row in session.scalars(statement)]
