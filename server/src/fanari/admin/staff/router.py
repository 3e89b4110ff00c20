from uuid import UUID

from fastapi import APIRouter

from fanari.admin.staff.access import change_member_access, delete_member, find_staff
from fanari.admin.staff.authentication import AccountSession
from fanari.admin.staff.invitations import invite_member, repeat_invitation
from fanari.admin.staff.manager import InvitationManager
from fanari.admin.staff.schemas import Invitation, StaffAccessChange, StaffMember
from fanari.core.database import open_session
from fanari.core.errors import describe_errors

router = APIRouter(prefix="/staff")


@router.get("")
def list_staff() -> list[StaffMember]:
    with open_session() as session:
        return [StaffMember.model_validate(staff) for staff in find_staff(session)]


@router.post("", status_code=201, responses=describe_errors(409, 502))
async def invite_staff_member(invitation: Invitation, session: AccountSession) -> StaffMember:
    """Errors: `email_taken`, `mail_not_sent`."""
    return StaffMember.model_validate(await invite_member(InvitationManager(session), invitation))


@router.post("/{staff_id}/invitation", status_code=204, responses=describe_errors(404, 409, 502))
async def resend_invitation(staff_id: UUID, session: AccountSession) -> None:
    """Errors: `not_invited`, `mail_not_sent`."""
    await repeat_invitation(InvitationManager(session), staff_id)


@router.patch("/{staff_id}", responses=describe_errors(404, 409))
def update_staff_member(staff_id: UUID, change: StaffAccessChange) -> StaffMember:
    """Deactivation ends the member's sessions. Error: `last_administrator`."""
    with open_session() as session:
        return StaffMember.model_validate(change_member_access(session, staff_id, change))


@router.delete("/{staff_id}", status_code=204, responses=describe_errors(404, 409))
def delete_staff_member(staff_id: UUID) -> None:
    """Error: `last_administrator`."""
    with open_session() as session:
        delete_member(session, staff_id)
