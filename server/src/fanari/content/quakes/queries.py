from datetime import datetime

from sqlalchemy.orm import Session

from fanari.content.content_row import select_visible_rows
from fanari.content.quakes.models import QuakeRow
from fanari.content.quakes.schemas import Quake


def find_quakes(
    session: Session, *, since: datetime, min_magnitude: float | None, limit: int | None
) -> list[Quake]:
    # An aftershock month has thousands of rows, so this reads columns instead of ORM objects.
    statement = (
        select_visible_rows(QuakeRow)
        .with_only_columns(*(QuakeRow.__table__.c[name] for name in Quake.model_fields))
        .where(QuakeRow.occurred_at >= since)
        .order_by(QuakeRow.occurred_at.desc(), QuakeRow.id)
        .limit(limit)
    )
    if min_magnitude is not None:
        statement = statement.where(QuakeRow.magnitude >= min_magnitude)
    return [Quake.model_validate(row._asdict()) for row in session.execute(statement)]
