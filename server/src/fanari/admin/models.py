from datetime import datetime
from enum import StrEnum
from uuid import UUID

from fastapi_users_db_sqlalchemy import SQLAlchemyBaseUserTableUUID
from fastapi_users_db_sqlalchemy.access_token import SQLAlchemyBaseAccessTokenTable
from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fanari.core.database import Base


class StaffRole(StrEnum):
    EDITOR = "editor"
    ADMINISTRATOR = "administrator"


class StaffStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    DEACTIVATED = "deactivated"


class StaffLanguage(StrEnum):
    ENGLISH = "en"
    GREEK = "el"


class StaffRow(SQLAlchemyBaseUserTableUUID, Base):
    """In fastapi-users' terms, an administrator is a superuser and an invitee is unverified."""

    __tablename__ = "staff"

    language: Mapped[StaffLanguage]
    last_sign_in_at: Mapped[datetime | None]

    @property
    def role(self) -> StaffRole:
        return StaffRole.ADMINISTRATOR if self.is_superuser else StaffRole.EDITOR

    @property
    def status(self) -> StaffStatus:
        if not self.is_active:
            return StaffStatus.DEACTIVATED
        return StaffStatus.ACTIVE if self.is_verified else StaffStatus.INVITED


class StaffSessionRow(SQLAlchemyBaseAccessTokenTable[UUID], Base):
    __tablename__ = "staff_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("staff.id", ondelete="CASCADE"))


class AttemptCounterRow(Base):
    """Counts sign-in attempts or reset requests for one email address."""

    __tablename__ = "staff_attempt_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class ReportedOutageRow(Base):
    """A source whose failure was mailed to an administrator, who awaits the recovery mail."""

    __tablename__ = "reported_outages"

    source_id: Mapped[int] = mapped_column(
        ForeignKey("sources.id", ondelete="CASCADE"), primary_key=True
    )
    staff_id: Mapped[UUID] = mapped_column(
        ForeignKey("staff.id", ondelete="CASCADE"), primary_key=True
    )
