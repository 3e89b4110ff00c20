from datetime import date

from sqlalchemy import func
from sqlalchemy.orm import Session

from fanari.content.beaches.models import BeachRankRow
from fanari.content.beaches.schemas import BeachRank
from fanari.content.content_row import select_visible_rows


def find_latest_ranking(session: Session, *, up_to: date) -> list[BeachRank]:
    """Return the most recent list dated `up_to` or earlier, in rank order."""
    latest_date = session.scalar(
        select_visible_rows(BeachRankRow)
        .with_only_columns(func.max(BeachRankRow.date))
        .where(BeachRankRow.date <= up_to)
    )
    statement = (
        select_visible_rows(BeachRankRow)
        .where(BeachRankRow.date == latest_date)
        .order_by(BeachRankRow.rank)
    )
    return [
        BeachRank.from_row(row, updated_at=row.updated_at or row.changed_at)
        for row in session.scalars(statement)
    ]
