from datetime import date, datetime

from sqlalchemy.orm import Session

from fanari.alerts.drafts import AlertDraft, build_top_beach_alert
from fanari.alerts.models import TopBeachRow
from fanari.alerts.rules import should_send_top_beach_alert
from fanari.alerts.templates import get_templates
from fanari.content.beaches.models import BeachRankRow
from fanari.content.beaches.schemas import BeachRank
from fanari.content.content_row import select_visible_rows
from fanari.core.island_time import get_island_date


def lock_top_beach(session: Session, *, now: datetime) -> BeachRankRow | None:
    """Return today's rank 1. The lock makes the scheduler wait for a list that is being saved."""
    return session.scalar(
        select_visible_rows(BeachRankRow)
        .where(BeachRankRow.rank == 1, BeachRankRow.date == get_island_date(now))
        .with_for_update()
        .execution_options(populate_existing=True)
    )


def evaluate_top_beach(session: Session, row: BeachRankRow) -> list[AlertDraft]:
    """Record `row` as its day's rank 1, and draft an alert if it replaces another beach."""
    previous_beach_id = find_previous_beach_id(session, row.date)
    session.merge(TopBeachRow(date=row.date, beach_id=row.beach_id))
    if not should_send_top_beach_alert(row.beach_id, previous_beach_id=previous_beach_id):
        return []
    return [build_top_beach_alert(BeachRank.from_row(row), get_templates())]


def find_previous_beach_id(session: Session, island_date: date) -> str | None:
    """Return the day's last evaluated rank 1, or else rank 1 of the latest earlier list."""
    if evaluated := session.get(TopBeachRow, island_date):
        return evaluated.beach_id
    return session.scalar(
        select_visible_rows(BeachRankRow)
        .with_only_columns(BeachRankRow.beach_id)
        .where(BeachRankRow.rank == 1, BeachRankRow.date < island_date)
        .order_by(BeachRankRow.date.desc())
        .limit(1)
    )
