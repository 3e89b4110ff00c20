from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, case, func, update
from sqlalchemy.orm import Session

from fanari.content.articles.models import ArticleRow
from fanari.content.content_row import match_ids

BREAKING_PRIORITY = 100
BREAKING_DURATION = timedelta(hours=12)
DEFAULT_PROMOTION_PRIORITY = 75
DEFAULT_PROMOTION_DURATION = timedelta(hours=24)


def assign_priorities(
    session: Session, article_ids: Collection[str], *, now: datetime
) -> list[str]:
    return update_ranking(session, match_ids(ArticleRow.id, article_ids), now)


def expire_priorities(session: Session, *, now: datetime) -> list[str]:
    return update_ranking(session, ArticleRow.assigned_priority.is_not(None), now)


def update_ranking(session: Session, condition: ColumnElement[bool], now: datetime) -> list[str]:
    """Rank the articles that match `condition`, and return the ids whose ranking changed."""
    breaking_since = func.greatest(
        ArticleRow.breaking_confirmed_at, case((ArticleRow.is_breaking, ArticleRow.published_at))
    )
    is_breaking_active = func.coalesce(breaking_since > now - BREAKING_DURATION, False)
    assigned_priority = func.greatest(
        case((is_breaking_active, BREAKING_PRIORITY)),
        case((ArticleRow.promoted_until > now, ArticleRow.promotion_priority)),
    )
    statement = (
        update(ArticleRow)
        .where(
            condition,
            ArticleRow.assigned_priority.is_distinct_from(assigned_priority)
            | (ArticleRow.is_breaking_active != is_breaking_active),
        )
        .values(assigned_priority=assigned_priority, is_breaking_active=is_breaking_active)
        .returning(ArticleRow.id)
        .execution_options(synchronize_session=False)
    )
    return list(session.scalars(statement))
