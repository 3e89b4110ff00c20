"""When each record type was last confirmed by a successful poll or, without a source, edited."""

from datetime import datetime

from fastapi import Response
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from fanari.content.record_type import RecordType
from fanari.core.clock import format_utc_time
from fanari.core.database import Base

FRESHNESS_HEADER = "X-Data-Updated-At"


class FreshnessRow(Base):
    __tablename__ = "content_freshness"

    record_type: Mapped[RecordType] = mapped_column(primary_key=True)
    updated_at: Mapped[datetime]


def mark_data_updated(session: Session, record_type: RecordType, *, now: datetime) -> None:
    session.execute(
        insert(FreshnessRow)
        .values(record_type=record_type, updated_at=now)
        .on_conflict_do_update(index_elements=[FreshnessRow.record_type], set_={"updated_at": now})
    )


def set_freshness_header(response: Response, session: Session, record_type: RecordType) -> None:
    if freshness := session.get(FreshnessRow, record_type):
        response.headers[FRESHNESS_HEADER] = format_utc_time(freshness.updated_at)
