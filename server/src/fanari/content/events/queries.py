from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from fanari.content.content_row import select_visible_rows
from fanari.content.events.models import EventRow
from fanari.content.events.schemas import Event
from fanari.core.island_time import get_day_start, get_island_date

# Events have no end time. One that has just started stays listed for latecomers.
ASSUMED_DURATION = timedelta(hours=3)


def find_upcoming_events(session: Session, *, now: datetime) -> list[Event]:
    today_start = get_day_start(get_island_date(now))
    statement = (
        select_visible_rows(EventRow)
        .where(
            (EventRow.starts_at > now - ASSUMED_DURATION)
            | (EventRow.is_all_day & (EventRow.starts_at >= today_start))
        )
        .order_by(EventRow.starts_at, EventRow.id)
    )
    return [Event.from_row(row) for row in session.scalars(statement)]
