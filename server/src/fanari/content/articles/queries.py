from sqlalchemy import func, select
from sqlalchemy.orm import Session

from fanari.content.articles.models import ArticleRow
from fanari.content.articles.schemas import Article
from fanari.content.content_row import select_visible_rows

RELATED_ARTICLE_COUNT = 4
# Categories come from the top of the feed, so one that the site stopped using gets no chip.
CATEGORY_SAMPLE_SIZE = 1000

FEED_ORDER = (
    ArticleRow.effective_priority.desc(),
    ArticleRow.published_at.desc(),
    ArticleRow.id.desc(),
)


def build_ranked_article(row: ArticleRow) -> Article:
    """Return the article as readers see it: with the priority and breaking flag now in force."""
    return Article.from_row(
        row, priority=row.effective_priority, is_breaking=row.is_breaking_active
    )


def find_articles(
    session: Session, *, page: int = 1, size: int, category: str | None = None
) -> list[Article]:
    # The offset is applied to the index alone, so skipped rows are never read from the table.
    page_ids = select_visible_rows(ArticleRow).with_only_columns(ArticleRow.id)
    if category:
        page_ids = page_ids.where(ArticleRow.category == category)
    page_ids = page_ids.order_by(*FEED_ORDER).offset((page - 1) * size).limit(size)
    statement = select(ArticleRow).where(ArticleRow.id.in_(page_ids)).order_by(*FEED_ORDER)
    return [build_ranked_article(row) for row in session.scalars(statement)]


def find_related_articles(session: Session, article: ArticleRow) -> list[Article]:
    """Return the leading stories of the article's category, topped up from the whole feed."""
    size = RELATED_ARTICLE_COUNT + 1
    candidates = find_articles(session, size=size, category=article.category)
    if len(candidates) < size:
        candidates += find_articles(session, size=size)
    candidates_by_id = {item.id: item for item in candidates if item.id != article.id}
    return list(candidates_by_id.values())[:RELATED_ARTICLE_COUNT]


def find_categories(session: Session) -> list[str]:
    sample = (
        select_visible_rows(ArticleRow)
        .with_only_columns(ArticleRow.category)
        .order_by(*FEED_ORDER)
        .limit(CATEGORY_SAMPLE_SIZE)
        .subquery()
    )
    statement = (
        select(sample.c.category)
        .where(sample.c.category != "")
        .group_by(sample.c.category)
        .order_by(func.count().desc(), sample.c.category)
    )
    return list(session.scalars(statement))
