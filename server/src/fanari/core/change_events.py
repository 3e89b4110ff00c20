"""Tells every API process, through Redis pub/sub, that the records of one type changed."""

import asyncio
import logging
from collections.abc import Callable

import redis.asyncio
from redis import RedisError
from sqlalchemy.orm import Session

from fanari.core.database import run_after_commit
from fanari.core.redis_client import REDIS_TIMEOUT_SECONDS, build_redis_key, get_redis_client
from fanari.core.settings import get_settings

CHANNEL_NAME = "changes"
RESUBSCRIBE_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


def publish_change_after_commit(session: Session, record_type: str) -> None:
    run_after_commit(session, lambda: publish_change(record_type))


def publish_change(record_type: str) -> None:
    try:
        get_redis_client().publish(build_redis_key(CHANNEL_NAME), record_type)
    except RedisError as error:
        # The change is committed, and the app's polling picks it up.
        logger.warning("change event not published (record_type=%s): %s", record_type, error)


async def listen_for_changes(handle_change: Callable[[str], None]) -> None:
    """Call `handle_change` with each published record type, until cancelled."""
    client = redis.asyncio.Redis.from_url(
        get_settings().redis_url,
        decode_responses=True,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=None,
        socket_keepalive=True,
    )
    async with client:
        while True:
            try:
                async with client.pubsub(ignore_subscribe_messages=True) as subscription:
                    await subscription.subscribe(build_redis_key(CHANNEL_NAME))
                    async for message in subscription.listen():
                        handle_change(message["data"])
            except RedisError as error:
                logger.warning("change subscription interrupted: %s", error)
            await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)
