from datetime import datetime

from sqlalchemy import Computed, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from fanari.content.content_row import ContentRow

IS_VISIBLE = text("NOT is_missing AND NOT is_hidden")
FEED_COLUMNS = ("effective_priority", "published_at", "id")


class ArticleRow(ContentRow):
    __tablename__ = "articles"
    __table_args__ = (
        Index("ix_articles_feed", *FEED_COLUMNS, postgresql_where=IS_VISIBLE),
        Index("ix_articles_category_feed", "category", *FEED_COLUMNS, postgresql_where=IS_VISIBLE),
        Index("ix_articles_ranked", "id", postgresql_where=text("assigned_priority IS NOT NULL")),
    )

    title: Mapped[str]
    excerpt: Mapped[str]
    body_html: Mapped[str]
    image_url: Mapped[str | None]
    category: Mapped[str]
    author: Mapped[str]
    published_at: Mapped[datetime]
    priority: Mapped[int]
    url: Mapped[str]
    is_breaking: Mapped[bool]

    # An editor's decisions. Polls do not change them.
    breaking_confirmed_at: Mapped[datetime | None]
    promotion_priority: Mapped[int | None]
    promoted_until: Mapped[datetime | None]

    # Derived from the columns above by ranking.py, and stored so that the feed can use an index.
    is_breaking_active: Mapped[bool] = mapped_column(server_default=false())
    assigned_priority: Mapped[int | None]
    effective_priority: Mapped[int] = mapped_column(
        Computed("GREATEST(priority, assigned_priority)", persisted=True)
    )
