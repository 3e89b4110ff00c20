from typing import Annotated

from fastapi import APIRouter, Query

from fanari.content.articles.models import ArticleRow
from fanari.content.articles.queries import (
    build_ranked_article,
    find_articles,
    find_categories,
    find_related_articles,
)
from fanari.content.articles.schemas import Article
from fanari.content.content_row import get_visible_row
from fanari.content.record import RecordId
from fanari.core.database import open_session
from fanari.core.errors import describe_errors
from fanari.core.schemas import PageNumber, ShortText

router = APIRouter(tags=["articles"])


@router.get("/articles")
def list_articles(
    page: PageNumber = 1,
    size: Annotated[int, Query(ge=1, le=100)] = 20,
    category: ShortText | None = None,
) -> list[Article]:
    """News by priority, then newest first."""
    with open_session() as session:
        return find_articles(session, page=page, size=size, category=category)


@router.get("/articles/{article_id}", responses=describe_errors(404))
def get_article(article_id: RecordId) -> Article:
    with open_session() as session:
        return build_ranked_article(get_visible_row(session, ArticleRow, article_id))


@router.get("/articles/{article_id}/related", responses=describe_errors(404))
def list_related_articles(article_id: RecordId) -> list[Article]:
    with open_session() as session:
        return find_related_articles(session, get_visible_row(session, ArticleRow, article_id))


@router.get("/article-categories")
def list_article_categories() -> list[str]:
    """The categories in current use, most frequent first."""
    with open_session() as session:
        return find_categories(session)
