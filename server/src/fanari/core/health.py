from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from fanari.core.database import open_session
from fanari.core.errors import ApiError
from fanari.core.redis_client import get_redis_client
from fanari.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthStatus(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> HealthStatus:
    """Answers while the process is running."""
    return HealthStatus(status="ok")


@router.get("/ready")
def get_readiness() -> HealthStatus:
    """Answers 503 unless both PostgreSQL and Redis respond."""
    with open_session() as session:
        session.execute(select(1))
    try:
        get_redis_client().ping()
    except RedisError as error:
        raise ApiError(503, "service_unavailable", "Redis is unavailable") from error
    return HealthStatus(status="ok")
