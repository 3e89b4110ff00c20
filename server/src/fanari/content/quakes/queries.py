from datetime import datetime
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy.orm import Session

from fanari.content.content_row import select_visible_rows
from fanari.content.quakes.models import QuakeRow
from fanari.content.quakes.schemas import Quake

RECORD_COLUMNS = [QuakeRow.__table__.c[name] for name in Quake.model_fields]
JSON_KEYS = [to_camel(name) for name in Quake.model_fields]


def find_quakes(
    session: Session, *, since: datetime, min_magnitude: float | None, limit: int | None
) -> list[dict[str, Any]]:
    """Return quakes in the JSON shape of `Quake`.

    An aftershock month has thousands of rows, and a model for each would triple the time.
    """
    statement = (
        select_visible_rows(QuakeRow)
        .with_only_columns(*RECORD_COLUMNS)
        .where(QuakeRow.occurred_at >= since)
        .order_by(QuakeRow.occurred_at.desc(), QuakeRow.id)
        .limit(limit)
    )
    if min_magnitude is not None:
        statement = statement.where(QuakeRow.magnitude >= min_magnitude)
    return [dict(zip(JSON_KEYS, row, strict=True)) for row in session.execute(statement)]
