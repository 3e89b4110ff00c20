from datetime import date, datetime, timedelta

from sqlalchemy.orm import Session

from fanari.content.content_row import select_visible_rows
from fanari.content.vessels.models import CruiseCallRow, YachtRow
from fanari.content.vessels.schemas import CruiseCall, Yacht
from fanari.core.island_time import get_week_range

MAX_SIGHTING_AGE = timedelta(hours=24)


def find_recent_yachts(session: Session, *, now: datetime) -> list[Yacht]:
    statement = (
        select_visible_rows(YachtRow)
        .where(YachtRow.seen_at >= now - MAX_SIGHTING_AGE)
        .order_by(YachtRow.length_m.desc(), YachtRow.id)
    )
    return [Yacht.from_row(row) for row in session.scalars(statement)]


def find_week_cruise_calls(
    session: Session, date_in_week: date, *, now: datetime
) -> list[CruiseCall]:
    week = get_week_range(date_in_week)
    is_listed = (CruiseCallRow.arrive_at >= week.start) & (CruiseCallRow.arrive_at < week.end)
    if week.start <= now < week.end:
        # A ship that arrived on Sunday can still be in port on Monday.
        is_listed |= (CruiseCallRow.arrive_at <= now) & (CruiseCallRow.depart_at > now)
    statement = (
        select_visible_rows(CruiseCallRow)
        .where(is_listed)
        .order_by(CruiseCallRow.arrive_at, CruiseCallRow.id)
    )
    return [CruiseCall.from_row(row) for row in session.scalars(statement)]
