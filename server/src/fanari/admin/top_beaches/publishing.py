from datetime import date, datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from fanari.admin.records.editing import build_stale_version_error
from fanari.admin.records.queries import find_row, select_existing_rows
from fanari.admin.top_beaches.schemas import (
    TopBeachAlertPreview,
    TopBeachAlertTiming,
    TopBeachesDraft,
    TopBeachesPublication,
)
from fanari.alerts.previews import would_top_beach_alert
from fanari.content.beaches.models import BeachRankRow, BeachRow
from fanari.content.beaches.queries import find_latest_ranking
from fanari.content.beaches.schemas import BeachDetails, BeachRank
from fanari.content.locking import lock_record_type
from fanari.content.record_type import RecordType
from fanari.core.errors import ApiError
from fanari.core.island_time import get_island_date
from fanari.ingest.batch import RecordBatch
from fanari.ingest.origin import EditorOrigin
from fanari.ingest.save_records import apply_override, save_records
from fanari.push.subscriptions import count_recipients
from fanari.push.topics import Topic


def find_rank_rows(session: Session, list_date: date) -> list[BeachRankRow]:
    """Return the date's rows, deleted ones included, with the latest change first."""
    statement = select(BeachRankRow).where(BeachRankRow.date == list_date)
    return list(session.scalars(statement.order_by(BeachRankRow.changed_at.desc())))


def calculate_list_version(rows: list[BeachRankRow]) -> int:
    """A row's version only grows, so any change to a list changes this sum."""
    return sum(row.version for row in rows)


def build_draft(session: Session, list_date: date) -> TopBeachesDraft:
    rows = find_rank_rows(session, list_date)
    entries = find_latest_ranking(session, up_to=list_date)
    entries_date = entries[0].date if entries else None
    return TopBeachesDraft(
        entries=entries,
        list_date=entries_date,
        is_published=entries_date == list_date,
        is_read_only=any(row.source_id for row in rows),
        version=calculate_list_version(rows),
        changed_at=rows[0].changed_at if rows else None,
        changed_by=rows[0].changed_by if rows else None,
    )


def build_alert_preview(
    session: Session, list_date: date, beach_id: str, *, now: datetime
) -> TopBeachAlertPreview:
    if not would_top_beach_alert(session, list_date, beach_id, now=now):
        timing = TopBeachAlertTiming.NEVER
    elif list_date == get_island_date(now):
        timing = TopBeachAlertTiming.ON_PUBLISH
    else:
        timing = TopBeachAlertTiming.ON_LIST_DATE
    recipient_count = count_recipients(session, Topic.TOP_BEACH)
    return TopBeachAlertPreview(timing=timing, recipient_count=recipient_count)


def get_beach_details(session: Session, beach_id: str) -> BeachDetails:
    """A beach that only a source has ranked is not in the catalogue, but may be ranked again."""
    row = find_row(session, BeachRow, beach_id) or session.scalar(
        select_existing_rows(BeachRankRow)
        .where(BeachRankRow.beach_id == beach_id)
        .order_by(BeachRankRow.date.desc())
        .limit(1)
    )
    if row is None:
        detail = f"no beach has id={beach_id}"
        raise ApiError(422, "unknown_beach", detail, values={"beachId": beach_id})
    return BeachDetails.model_validate(row)


def publish_list(
    session: Session,
    list_date: date,
    publication: TopBeachesPublication,
    *,
    origin: EditorOrigin,
    now: datetime,
) -> None:
    if list_date < get_island_date(now):
        raise ApiError(422, "date_in_past", f"list_date={list_date} is before today")
    record_type = RecordType.BEACH_RANKS
    lock_record_type(session, record_type)
    rows = find_rank_rows(session, list_date)
    if rows and calculate_list_version(rows) != publication.version:
        raise build_stale_version_error(rows[0])

    batch = RecordBatch()
    for rank, entry in enumerate(publication.entries, start=1):
        values = get_beach_details(session, entry.beach_id).model_dump() | entry.model_dump()
        batch.records.append(BeachRank(**values, date=list_date, rank=rank, updated_at=now))
    save_records(session, record_type, batch, origin=origin, now=now)
    for row in rows:
        if row.is_hidden:
            apply_override(
                session, record_type, row.id, {"is_hidden": False}, origin=origin, now=now
            )
