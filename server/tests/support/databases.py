"""Temporary databases on the developer's PostgreSQL server. The benchmarks use this too."""

import os
import uuid
from collections.abc import Iterator
from contextlib import contextmanager

from redis import Redis
from sqlalchemy import NullPool, create_engine, make_url, text


def build_isolated_settings() -> dict[str, str]:
    """Return environment variables that name a new database and a new Redis key prefix."""
    name = f"fanari_test_{uuid.uuid4().hex[:12]}"
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql://"))
    database_url = server_url.set(drivername="postgresql+psycopg", database=name)
    return {
        "DATABASE_URL": database_url.render_as_string(hide_password=False),
        "REDIS_URL": os.environ.get("REDIS_URL", "redis://127.0.0.1:6379"),
        "REDIS_KEY_PREFIX": name,
    }


@contextmanager
def create_temporary_database(settings: dict[str, str]) -> Iterator[None]:
    """Create the empty database of `settings`; afterwards drop it and its Redis keys."""
    url = make_url(settings["DATABASE_URL"])
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {url.database} TEMPLATE template0 ENCODING UTF8"))
        try:
            yield
        finally:
            connection.execute(text(f"DROP DATABASE {url.database} WITH (FORCE)"))
            delete_redis_keys(settings)


def delete_redis_keys(settings: dict[str, str]) -> None:
    with Redis.from_url(settings["REDIS_URL"]) as redis:
        for key in redis.scan_iter(f"{settings['REDIS_KEY_PREFIX']}:*"):
            redis.delete(key)
