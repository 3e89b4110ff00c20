from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy import case, func, update
from sqlalchemy.orm import Session

from fanari.content.articles.models import ArticleRow
from fanari.content.content_row import match_ids

BREAKING_PRIORITY = 100
BREAKING_DURATION = timedelta(hours=12)
DEFAULT_PROMOTION_PRIORITY = 75
DEFAULT_PROMOTION_DURATION = timedelta(hours=24)


def refresh_article_ranking(
    session: Session, *, now: datetime, changed_ids: Collection[str] = ()
) -> list[str]:
    """Assign the priorities of `changed_ids`, and expire those that were assigned earlier.

    Returns the ids of the articles whose ranking changed.
    """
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
            match_ids(ArticleRow.id, changed_ids) | ArticleRow.assigned_priority.is_not(None),
            ArticleRow.assigned_priority.is_distinct_from(assigned_priority)
            | (ArticleRow.is_breaking_active != is_breaking_active),
        )
        .values(assigned_priority=assigned_priority, is_breaking_active=is_breaking_active)
        .returning(ArticleRow.id)
        .execution_options(synchronize_session=False)
    )
    return list(session.scalars(statement))
