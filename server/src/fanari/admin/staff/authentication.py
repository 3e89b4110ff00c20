"""Cookie sessions, and the dependencies that identify the signed-in staff member."""

from collections.abc import AsyncIterator
from datetime import timedelta
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends
from fastapi_users import BaseUserManager, FastAPIUsers
from fastapi_users.authentication import AuthenticationBackend, CookieTransport
from fastapi_users.authentication.strategy import DatabaseStrategy, Strategy
from fastapi_users_db_sqlalchemy.access_token import SQLAlchemyAccessTokenDatabase
from sqlalchemy.ext.asyncio import AsyncSession

from fanari.admin.models import StaffRow, StaffSessionRow
from fanari.admin.settings import get_backoffice_config
from fanari.admin.staff.manager import StaffManager, create_async_session
from fanari.core.errors import ApiError

SESSION_COOKIE_NAME = "fanari_session"
SESSION_LIFETIME = timedelta(days=14)


class SessionStore(DatabaseStrategy[StaffRow, UUID, Any]):
    async def read_token(
        self, token: str | None, user_manager: BaseUserManager[StaffRow, UUID]
    ) -> StaffRow | None:
        # A cookie can encode U+0000, which PostgreSQL refuses in a query parameter.
        if token is None or not token.isprintable():
            return None
        return await super().read_token(token, user_manager)


async def provide_async_session() -> AsyncIterator[AsyncSession]:
    async with create_async_session() as session:
        yield session


AccountSession = Annotated[AsyncSession, Depends(provide_async_session, scope="function")]


async def build_staff_manager(session: AccountSession) -> StaffManager:
    return StaffManager(session)


async def build_session_strategy(session: AccountSession) -> Strategy[StaffRow, UUID]:
    database = SQLAlchemyAccessTokenDatabase[Any](session, StaffSessionRow)
    return SessionStore(database, lifetime_seconds=int(SESSION_LIFETIME.total_seconds()))


def build_backend(*, is_cookie_secure: bool) -> AuthenticationBackend[StaffRow, UUID]:
    transport = CookieTransport(
        cookie_name=SESSION_COOKIE_NAME,
        cookie_max_age=int(SESSION_LIFETIME.total_seconds()),
        cookie_path="/admin",
        cookie_secure=is_cookie_secure,
        cookie_samesite="strict",
    )
    return AuthenticationBackend("cookie", transport, build_session_strategy)


def build_cookie_writer() -> AuthenticationBackend[StaffRow, UUID]:
    """Browsers drop a Secure cookie that arrives over http, so the flag follows PUBLIC_URL."""
    is_https = get_backoffice_config().public_origin.startswith("https://")
    return build_backend(is_cookie_secure=is_https)


# This backend only reads the cookie, so it needs no setting.
accounts = FastAPIUsers[StaffRow, UUID](build_staff_manager, [build_backend(is_cookie_secure=True)])


async def require_staff(
    staff: Annotated[StaffRow, Depends(accounts.current_user(active=True))], session: AccountSession
) -> StaffRow:
    # Returns the connection to the pool, so that a slow route does not hold it.
    await session.commit()
    return staff


Manager = Annotated[StaffManager, Depends(build_staff_manager)]
SessionStrategy = Annotated[Strategy[StaffRow, UUID], Depends(build_session_strategy)]
CurrentStaff = Annotated[StaffRow, Depends(require_staff)]


async def require_administrator(staff: CurrentStaff) -> None:
    if not staff.is_superuser:
        raise ApiError(403, "forbidden", "this route requires role=administrator")
