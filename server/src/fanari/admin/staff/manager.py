"""fastapi-users' account logic, with Fanari's mail, password rule and session revocation."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from uuid import UUID

from fastapi import Request
from fastapi.security import OAuth2PasswordRequestForm
from fastapi_users import BaseUserManager, InvalidPasswordException, UUIDIDMixin
from fastapi_users.schemas import BaseUserCreate
from fastapi_users_db_sqlalchemy import SQLAlchemyUserDatabase
from sqlalchemy import Delete, delete
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from fanari.admin.models import StaffRow, StaffSessionRow
from fanari.admin.settings import get_backoffice_config
from fanari.admin.staff.mails import INVITATION_MAIL, PASSWORD_RESET_MAIL, send_staff_mail
from fanari.core.database import ENGINE_OPTIONS, get_database_url

MIN_DISTINCT_PASSWORD_CHARACTERS = 5

# One thread, so that a flood of sign-in attempts cannot take the CPU from public reads.
password_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password")


@cache
def get_async_engine() -> AsyncEngine:
    """fastapi-users' database adapter is async-only. Nothing else uses this engine."""
    return create_async_engine(get_database_url(), pool_size=1, max_overflow=4, **ENGINE_OPTIONS)


def create_async_session() -> AsyncSession:
    return AsyncSession(get_async_engine(), expire_on_commit=False)


def build_session_revocation(staff_id: UUID) -> Delete:
    return delete(StaffSessionRow).where(StaffSessionRow.user_id == staff_id)


class StaffManager(UUIDIDMixin, BaseUserManager[StaffRow, UUID]):
    reset_password_token_lifetime_seconds = 60 * 60
    link_mail = PASSWORD_RESET_MAIL

    def __init__(self, session: AsyncSession) -> None:
        super().__init__(SQLAlchemyUserDatabase(session, StaffRow))
        self.session = session
        self.reset_password_token_secret = get_backoffice_config().token_secret

    async def authenticate(self, credentials: OAuth2PasswordRequestForm) -> StaffRow | None:
        """Replaces the inherited method, which hashes on the event loop and so blocks it."""
        staff = await self.user_db.get_by_email(credentials.username)
        # Returns the connection to the pool before waiting for the executor.
        await self.session.commit()
        is_correct = await asyncio.get_running_loop().run_in_executor(
            password_executor, self.verify_password, staff, credentials.password
        )
        return staff if is_correct else None

    def verify_password(self, staff: StaffRow | None, password: str) -> bool:
        if staff is None:
            # An unknown address must take as long as a known one.
            self.password_helper.hash(password)
            return False
        return self.password_helper.verify_and_update(password, staff.hashed_password)[0]

    async def validate_password(self, password: str, user: BaseUserCreate | StaffRow) -> None:
        is_repetitive = len(set(password)) < MIN_DISTINCT_PASSWORD_CHARACTERS
        if is_repetitive or user.email.casefold() in password.casefold():
            raise InvalidPasswordException(
                f"password must have {MIN_DISTINCT_PASSWORD_CHARACTERS} distinct characters "
                "and must not contain the email address"
            )

    async def on_after_forgot_password(
        self, user: StaffRow, token: str, request: Request | None = None
    ) -> None:
        # Returns the connection to the pool before waiting for the SMTP server.
        await self.session.commit()
        await send_staff_mail(user, self.link_mail, token=token)

    async def on_after_reset_password(self, user: StaffRow, request: Request | None = None) -> None:
        await self.session.execute(build_session_revocation(user.id))
        await self.user_db.update(user, {"is_verified": True})


class InvitationManager(StaffManager):
    """An invitation is a reset link for an account whose random password nobody knows."""

    reset_password_token_lifetime_seconds = 7 * 24 * 60 * 60
    link_mail = INVITATION_MAIL
