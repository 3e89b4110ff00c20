"""A rank's row is keyed by its position, but what an editor hides is the beach that holds it."""

from datetime import date

from sqlalchemy import select, tuple_, update
from sqlalchemy.orm import Session

from fanari.content.beaches.models import BeachRankRow
from fanari.content.content_row import match_ids

DatedBeachId = tuple[date, str]


def find_hidden_beaches(session: Session) -> list[DatedBeachId]:
    statement = select(BeachRankRow.date, BeachRankRow.beach_id).where(BeachRankRow.is_hidden)
    return list(session.execute(statement).tuples())


def restore_hidden_beaches(
    session: Session, hidden_beaches: list[DatedBeachId], written_ids: list[str]
) -> None:
    is_hidden = tuple_(BeachRankRow.date, BeachRankRow.beach_id).in_(hidden_beaches)
    statement = update(BeachRankRow).where(match_ids(BeachRankRow.id, written_ids))
    session.execute(statement.values(is_hidden=is_hidden))
