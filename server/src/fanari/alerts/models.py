import datetime as dt

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanari.core.database import Base
from fanari.push.schemas import PushPlatform
from fanari.push.topics import Topic


class AlertRow(Base):
    __tablename__ = "alerts"

    # Derived from the cause, such as "quake-q43". Rows are kept, so a cause alerts only once.
    id: Mapped[str] = mapped_column(primary_key=True)
    topic: Mapped[Topic]
    title: Mapped[str]
    body: Mapped[str]
    path: Mapped[str]
    is_quiet: Mapped[bool]
    created_at: Mapped[dt.datetime] = mapped_column(index=True)
    expires_at: Mapped[dt.datetime]

    sent_count: Mapped[int] = mapped_column(server_default="0")
    failed_count: Mapped[int] = mapped_column(server_default="0")
    unregistered_count: Mapped[int] = mapped_column(server_default="0")
    last_error: Mapped[str | None]


class ShardRow(Base):
    """The unfinished delivery of one alert to one platform's range of subscription ids."""

    __tablename__ = "fan_out_shards"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    alert_id: Mapped[str] = mapped_column(ForeignKey("alerts.id", ondelete="CASCADE"))
    platform: Mapped[PushPlatform]
    # The ids that have had no attempt yet. The end is exclusive.
    next_subscription_id: Mapped[int] = mapped_column(BigInteger)
    end_subscription_id: Mapped[int] = mapped_column(BigInteger)
    # From this time on, dispatch_shards enqueues a task for the shard.
    resume_at: Mapped[dt.datetime]

    alert: Mapped[AlertRow] = relationship()

    def has_unattempted_ids(self) -> bool:
        return self.next_subscription_id < self.end_subscription_id


class RetryRow(Base):
    """Subscriptions of a shard that wait for another attempt."""

    __tablename__ = "fan_out_retries"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    shard_id: Mapped[int] = mapped_column(
        ForeignKey("fan_out_shards.id", ondelete="CASCADE"), index=True
    )
    subscription_ids: Mapped[list[int]] = mapped_column(ARRAY(BigInteger))
    attempt_count: Mapped[int]
    due_at: Mapped[dt.datetime]


class EventListingRow(Base):
    """An event or recurring series that has been listed, and so is no longer new."""

    __tablename__ = "event_listings"

    id: Mapped[str] = mapped_column(primary_key=True)


class TopBeachRow(Base):
    """A day's rank 1 when it was last evaluated. A new list overwrites the ranking itself."""

    __tablename__ = "top_beaches"

    date: Mapped[dt.date] = mapped_column(primary_key=True)
    beach_id: Mapped[str]
