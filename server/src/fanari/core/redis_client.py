from functools import cache

from redis import Redis

from fanari.core.settings import get_settings

REDIS_TIMEOUT_SECONDS = 1


@cache
def get_redis_client() -> Redis:
    return Redis.from_url(
        get_settings().redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )


def build_redis_key(name: str) -> str:
    """Prefix a key or channel name, so that installations can share one Redis server."""
    return f"{get_settings().redis_key_prefix}:{name}"
