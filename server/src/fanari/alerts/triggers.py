"""Applies the rules to stored content, on behalf of the write path and the scheduler."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import Select, Text, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import Session

from fanari.alerts import drafts, rules
from fanari.alerts.drafts import AlertDraft
from fanari.alerts.models import EventListingRow
from fanari.alerts.outbox import add_alerts
from fanari.alerts.templates import get_templates
from fanari.alerts.top_beach import evaluate_top_beach, lock_top_beach
from fanari.content.articles.models import ArticleRow
from fanari.content.articles.schemas import Article
from fanari.content.content_row import RowT, match_ids, select_visible_rows
from fanari.content.events.models import EventRow
from fanari.content.events.schemas import Event
from fanari.content.quakes.models import QuakeRow
from fanari.content.quakes.schemas import Quake
from fanari.content.record_type import RecordType
from fanari.content.vessels.models import CruiseCallRow
from fanari.content.vessels.schemas import CruiseCall
from fanari.core.island import QUAKE_REGION


def create_alerts(
    session: Session,
    record_type: RecordType,
    changed_ids: Collection[str],
    *,
    now: datetime,
    announce_events: bool = True,
) -> list[str]:
    """Create the alerts that the rows `changed_ids` cause, and return their ids.

    Call this once per poll, import or edit, in its transaction, after the rows are written.
    With `announce_events=False`, neither those events nor their later occurrences alert.
    """
    match record_type:
        case RecordType.ARTICLES:
            alert_drafts = draft_breaking_alerts(session, changed_ids, now)
        case RecordType.QUAKES:
            alert_drafts = draft_quake_alerts(session, changed_ids, now)
        case RecordType.EVENTS:
            listing_drafts = draft_event_alerts(session, changed_ids, now)
            alert_drafts = listing_drafts if announce_events else []
        case RecordType.BEACH_RANKS:
            row = lock_top_beach(session, now=now)
            alert_drafts = evaluate_top_beach(session, row) if row and row.id in changed_ids else []
        case _:
            return []
    return add_alerts(session, alert_drafts, now=now)


def create_time_based_alerts(session: Session, *, now: datetime) -> None:
    alert_drafts = draft_cruise_alerts(session, now)
    if rules.should_evaluate_top_beach(now) and (row := lock_top_beach(session, now=now)):
        alert_drafts += evaluate_top_beach(session, row)
    add_alerts(session, alert_drafts, now=now)


def select_rows_by_id(model: type[RowT], ids: Collection[str]) -> Select[tuple[RowT]]:
    statement = select_visible_rows(model).where(match_ids(model.id, ids))
    # The write path uses bulk statements, so rows that the session already holds are stale.
    return statement.execution_options(populate_existing=True)


def draft_breaking_alerts(
    session: Session, ids: Collection[str], now: datetime
) -> list[AlertDraft]:
    statement = select_rows_by_id(ArticleRow, ids).where(
        ArticleRow.is_breaking | ArticleRow.breaking_confirmed_at.is_not(None)
    )
    alert_drafts = []
    for row in session.scalars(statement):
        article = Article.from_row(row)
        confirmed_at = row.breaking_confirmed_at
        if rules.should_send_breaking_alert(article, confirmed_at=confirmed_at, now=now):
            alert_drafts.append(drafts.build_breaking_alert(article, get_templates(), now=now))
    return alert_drafts


def draft_quake_alerts(session: Session, ids: Collection[str], now: datetime) -> list[AlertDraft]:
    statement = select_rows_by_id(QuakeRow, ids).where(
        QuakeRow.occurred_at >= now - rules.MAX_ALERT_AGE
    )
    return [
        drafts.build_quake_alert(quake, get_templates(), now=now)
        for quake in map(Quake.from_row, session.scalars(statement))
        if rules.should_send_quake_alert(quake, region=QUAKE_REGION, now=now)
    ]


def draft_event_alerts(session: Session, ids: Collection[str], now: datetime) -> list[AlertDraft]:
    """Record the events as listed, and draft an alert for each listing that is new."""
    statement = select_rows_by_id(EventRow, ids).order_by(EventRow.starts_at, EventRow.id)
    next_occurrences: dict[str, Event] = {}
    for event in map(Event.from_row, session.scalars(statement)):
        if rules.should_send_event_alert(event, now=now):
            next_occurrences.setdefault(drafts.get_listing_id(event), event)
    new_listing_ids = insert_listings(session, list(next_occurrences))
    return [
        drafts.build_event_alert(event, get_templates(), now=now)
        for listing_id, event in next_occurrences.items()
        if listing_id in new_listing_ids
    ]


def insert_listings(session: Session, listing_ids: list[str]) -> set[str]:
    """Return the ids that were not stored before."""
    statement = (
        insert(EventListingRow)
        .from_select(["id"], select(func.unnest(literal(listing_ids, ARRAY(Text)))))
        .on_conflict_do_nothing()
        .returning(EventListingRow.id)
    )
    return set(session.scalars(statement))


def draft_cruise_alerts(session: Session, now: datetime) -> list[AlertDraft]:
    statement = select_visible_rows(CruiseCallRow).where(
        CruiseCallRow.arrive_at.between(now, now + rules.CRUISE_LEAD_TIME)
    )
    return [
        drafts.build_cruise_alert(call, get_templates())
        for call in map(CruiseCall.from_row, session.scalars(statement))
        if rules.should_send_cruise_alert(call, now=now)
    ]
