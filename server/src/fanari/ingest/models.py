from datetime import datetime
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from fanari.content.record_type import RecordType
from fanari.core.database import Base
from fanari.core.http_client import FetchErrorCode
from fanari.ingest.format_name import FormatName
from fanari.ingest.urls import redact_url


class SourceRow(Base):
    __tablename__ = "sources"

    id: Mapped[int] = mapped_column(primary_key=True)
    record_type: Mapped[RecordType]
    format: Mapped[FormatName]
    # May hold credentials. Show and log display_url instead.
    url: Mapped[str]
    options: Mapped[dict[str, str]] = mapped_column(JSONB)
    interval_seconds: Mapped[int]

    next_poll_at: Mapped[datetime]
    # When a poll task was last sent to the broker. Null once a worker has taken it.
    enqueued_at: Mapped[datetime | None]
    # A worker is polling. If it dies, another may start after this time.
    leased_until: Mapped[datetime | None]
    # What the format's reader remembers between polls, such as an ETag or an archive offset.
    cursor: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)

    last_success_at: Mapped[datetime | None]
    last_error_at: Mapped[datetime | None]
    last_error_code: Mapped[FetchErrorCode | None]
    last_error: Mapped[str | None]
    # The first of the current run of failures. Null while the source is healthy.
    failing_since: Mapped[datetime | None]
    failure_count: Mapped[int] = mapped_column(default=0)
    skipped_items: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)

    @property
    def display_url(self) -> str:
        return redact_url(self.url)
