import logging
from uuid import UUID

from fastapi_users.exceptions import UserAlreadyExists
from sqlalchemy.exc import IntegrityError

from fanari.admin.models import StaffRole, StaffRow, StaffStatus
from fanari.admin.staff.manager import InvitationManager
from fanari.admin.staff.schemas import Invitation, NewAccount
from fanari.core.errors import ApiError, NotFoundError
from fanari.core.mail import MailError

logger = logging.getLogger(__name__)


async def send_invitation(manager: InvitationManager, staff: StaffRow) -> None:
    try:
        await manager.forgot_password(staff)
    except MailError as error:
        logger.error("invitation not sent (staff_id=%s): %s", staff.id, error)
        raise ApiError(502, "mail_not_sent", str(error)) from error


async def invite_member(manager: InvitationManager, invitation: Invitation) -> StaffRow:
    """Create the account and mail its link. If the mail fails, no account remains."""
    account = NewAccount(
        email=invitation.email,
        password=manager.password_helper.generate(),
        is_superuser=invitation.role is StaffRole.ADMINISTRATOR,
        language=invitation.language,
    )
    try:
        staff = await manager.create(account)
    except (UserAlreadyExists, IntegrityError) as error:
        raise ApiError(409, "email_taken", "an account with this email exists") from error
    try:
        await send_invitation(manager, staff)
    except ApiError:
        await manager.delete(staff)
        raise
    return staff


async def repeat_invitation(manager: InvitationManager, staff_id: UUID) -> None:
    staff = await manager.user_db.get(staff_id)
    if staff is None:
        raise NotFoundError("staff member", staff_id)
    if staff.status is not StaffStatus.INVITED:
        raise ApiError(409, "not_invited", f"member has status={staff.status}, not invited")
    await send_invitation(manager, staff)
