import logging
from datetime import datetime

from fastapi import APIRouter, BackgroundTasks, Request, Response
from fastapi.security import OAuth2PasswordRequestForm
from fastapi_users import exceptions

from fanari.admin.models import StaffRow
from fanari.admin.staff.authentication import (
    SESSION_COOKIE_NAME,
    CurrentStaff,
    Manager,
    SessionStrategy,
    build_cookie_writer,
)
from fanari.admin.staff.manager import StaffManager, create_async_session
from fanari.admin.staff.schemas import (
    Credentials,
    PasswordReset,
    PasswordResetRequest,
    StaffMember,
    StaffPreferences,
)
from fanari.admin.staff.throttling import (
    RESET_REQUEST_LIMIT,
    SIGN_IN_LIMIT,
    clear_attempts,
    count_attempt,
)
from fanari.core.clock import CurrentTime
from fanari.core.errors import ApiError, describe_errors
from fanari.core.mail import MailError

INVALID_LINK_ERRORS = (
    exceptions.InvalidResetPasswordToken,
    exceptions.UserNotExists,
    exceptions.UserInactive,
)

logger = logging.getLogger(__name__)
router = APIRouter(prefix="/auth")


async def start_session(
    staff: StaffRow, manager: StaffManager, strategy: SessionStrategy, *, now: datetime
) -> Response:
    await clear_attempts(manager.session, SIGN_IN_LIMIT, staff.email)
    await manager.user_db.update(staff, {"last_sign_in_at": now})
    return await build_cookie_writer().login(strategy, staff)


async def send_reset_link(email: str) -> None:
    async with create_async_session() as session:
        manager = StaffManager(session)
        staff = await manager.user_db.get_by_email(email)
        if staff is None or not staff.is_active:
            return
        try:
            await manager.forgot_password(staff)
        except MailError as error:
            logger.error("reset link not sent (staff_id=%s): %s", staff.id, error)


@router.post("/sign-in", status_code=204, responses=describe_errors(400, 429))
async def sign_in(
    credentials: Credentials, manager: Manager, strategy: SessionStrategy, now: CurrentTime
) -> Response:
    """Sets the session cookie. Errors: `invalid_credentials`, `too_many_attempts`."""
    await count_attempt(manager.session, SIGN_IN_LIMIT, credentials.email, now=now)
    staff = await manager.authenticate(
        OAuth2PasswordRequestForm(username=credentials.email, password=credentials.password)
    )
    if staff is None or not staff.is_active:
        raise ApiError(400, "invalid_credentials", "email or password is incorrect")
    return await start_session(staff, manager, strategy, now=now)


@router.post("/sign-out", status_code=204)
async def sign_out(request: Request, staff: CurrentStaff, strategy: SessionStrategy) -> Response:
    return await build_cookie_writer().logout(strategy, staff, request.cookies[SESSION_COOKIE_NAME])


@router.post("/forgot-password", status_code=204, responses=describe_errors(429))
async def request_password_reset(
    body: PasswordResetRequest, manager: Manager, tasks: BackgroundTasks, now: CurrentTime
) -> None:
    """Answers before it looks the address up, so the response reveals no account."""
    await count_attempt(manager.session, RESET_REQUEST_LIMIT, body.email, now=now)
    tasks.add_task(send_reset_link, body.email)


@router.post("/reset-password", status_code=204, responses=describe_errors(400))
async def reset_password(
    body: PasswordReset, manager: Manager, strategy: SessionStrategy, now: CurrentTime
) -> Response:
    """Also accepts an invitation. Ends the member's sessions and starts a new one.

    Errors: `invalid_token`, `weak_password`.
    """
    try:
        staff = await manager.reset_password(body.token, body.password)
    except INVALID_LINK_ERRORS as error:
        raise ApiError(400, "invalid_token", "token is invalid, used or expired") from error
    except exceptions.InvalidPasswordException as error:
        raise ApiError(400, "weak_password", error.reason) from error
    return await start_session(staff, manager, strategy, now=now)


@router.get("/me")
async def get_own_account(staff: CurrentStaff) -> StaffMember:
    return StaffMember.model_validate(staff)


@router.patch("/me")
async def update_own_account(
    preferences: StaffPreferences, staff: CurrentStaff, manager: Manager
) -> StaffMember:
    return StaffMember.model_validate(await manager.user_db.update(staff, preferences.model_dump()))
