"""Limits attempts per email address, whether or not it has an account. No IP address is used."""

import hmac
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fanari.admin.models import AttemptCounterRow
from fanari.admin.settings import get_backoffice_config
from fanari.core.errors import ApiError


@dataclass(frozen=True)
class AttemptLimit:
    name: str
    max_attempts: int
    window: timedelta


SIGN_IN_LIMIT = AttemptLimit("sign-in", max_attempts=5, window=timedelta(minutes=15))
RESET_REQUEST_LIMIT = AttemptLimit("reset-request", max_attempts=3, window=timedelta(hours=1))


def build_counter_key(limit: AttemptLimit, email: str) -> str:
    """Return a keyed digest, so that the table does not reveal which addresses were typed."""
    secret = get_backoffice_config().token_secret.get_secret_value()
    return hmac.digest(secret.encode(), f"{limit.name}:{email.lower()}".encode(), "sha256").hex()


async def count_attempt(
    session: AsyncSession, limit: AttemptLimit, email: str, *, now: datetime
) -> None:
    """Raise a 429 error past `limit`. Counting first keeps parallel attempts within it."""
    key = build_counter_key(limit, email)
    await session.execute(
        delete(AttemptCounterRow).filter_by(key=key).where(AttemptCounterRow.expires_at <= now)
    )
    result = await session.execute(
        insert(AttemptCounterRow)
        .values(key=key, attempt_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[AttemptCounterRow.key],
            set_={"attempt_count": AttemptCounterRow.attempt_count + 1},
        )
        .returning(AttemptCounterRow.attempt_count, AttemptCounterRow.expires_at)
    )
    attempt_count, expires_at = result.one()
    await session.commit()
    if attempt_count > limit.max_attempts:
        retry_after_seconds = math.ceil((expires_at - now).total_seconds())
        raise ApiError(
            429,
            "too_many_attempts",
            f"{limit.name} exceeds max_attempts={limit.max_attempts}",
            headers={"Retry-After": str(retry_after_seconds)},
            values={"retryAfterSeconds": retry_after_seconds},
        )


async def clear_attempts(session: AsyncSession, limit: AttemptLimit, email: str) -> None:
    await session.execute(delete(AttemptCounterRow).filter_by(key=build_counter_key(limit, email)))
    await session.commit()
