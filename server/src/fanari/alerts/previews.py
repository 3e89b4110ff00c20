"""Tells an editor what an action would send, without sending it."""

from datetime import date, datetime

from sqlalchemy.orm import Session

from fanari.alerts.drafts import build_breaking_alert, build_top_beach_alert_id
from fanari.alerts.models import AlertRow
from fanari.alerts.rules import should_send_top_beach_alert
from fanari.alerts.schemas import BreakingAlertPreview
from fanari.alerts.templates import get_templates
from fanari.alerts.top_beach import find_previous_beach_id
from fanari.content.articles.models import ArticleRow
from fanari.content.articles.schemas import Article
from fanari.content.content_row import get_visible_row
from fanari.core.island_time import get_island_date
from fanari.push.subscriptions import count_recipients


def preview_breaking_alert(
    session: Session, article_id: str, *, now: datetime
) -> BreakingAlertPreview:
    article = Article.from_row(get_visible_row(session, ArticleRow, article_id))
    draft = build_breaking_alert(article, get_templates(), now=now)
    sent_alert = session.get(AlertRow, draft.id)
    alert = sent_alert or draft
    return BreakingAlertPreview(
        title=alert.title,
        body=alert.body,
        recipient_count=count_recipients(session, draft.topic),
        sent_at=sent_alert.created_at if sent_alert else None,
    )


def would_top_beach_alert(
    session: Session, island_date: date, beach_id: str, *, now: datetime
) -> bool:
    """Whether `beach_id` at rank 1 would alert: at once today, at 08:00 on a later date."""
    previous_beach_id = find_previous_beach_id(session, island_date)
    return (
        island_date >= get_island_date(now)
        and should_send_top_beach_alert(beach_id, previous_beach_id=previous_beach_id)
        and session.get(AlertRow, build_top_beach_alert_id(island_date, beach_id)) is None
    )
