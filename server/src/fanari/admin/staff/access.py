"""Changes to a member's access, none of which may leave the newsroom without an administrator."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from fanari.admin.models import StaffRole, StaffRow
from fanari.admin.staff.manager import build_session_revocation
from fanari.admin.staff.schemas import StaffAccessChange
from fanari.core.errors import ApiError, NotFoundError


def find_staff(session: Session) -> list[StaffRow]:
    return list(session.scalars(select(StaffRow).order_by("email")))


def find_active_administrators(session: Session) -> list[StaffRow]:
    statement = select(StaffRow).filter_by(is_superuser=True, is_active=True, is_verified=True)
    return list(session.scalars(statement))


def get_member_for_update(session: Session, staff_id: UUID) -> StaffRow:
    # Locks every member, or two administrators could each demote the other at the same time.
    session.execute(select(StaffRow).order_by("id").with_for_update(key_share=True))
    staff = session.get(StaffRow, staff_id)
    if staff is None:
        raise NotFoundError("staff member", staff_id)
    return staff


def require_remaining_administrator(session: Session) -> None:
    if not find_active_administrators(session):
        raise ApiError(409, "last_administrator", "one active administrator must remain")


def change_member_access(session: Session, staff_id: UUID, change: StaffAccessChange) -> StaffRow:
    staff = get_member_for_update(session, staff_id)
    if change.role is not None:
        staff.is_superuser = change.role is StaffRole.ADMINISTRATOR
    if change.is_active is not None:
        staff.is_active = change.is_active
    if not staff.is_active:
        session.execute(build_session_revocation(staff_id))
    require_remaining_administrator(session)
    return staff


def delete_member(session: Session, staff_id: UUID) -> None:
    session.delete(get_member_for_update(session, staff_id))
    require_remaining_administrator(session)
