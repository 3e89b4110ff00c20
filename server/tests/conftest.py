"""Each test run creates its own database and Redis key prefix on the developer's servers."""

import itertools
import os
import uuid
from dataclasses import dataclass
from datetime import datetime

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import create_engine, make_url, text

from fanari.app import create_api
from fanari.core.clock import get_current_time
from fanari.core.database import Base, get_engine, open_session
from fanari.core.migration import upgrade_database
from fanari.core.redis_client import build_redis_key, get_redis_client
from tests.builders import NOW

RUN_NAME = f"fanari_test_{uuid.uuid4().hex[:12]}"
SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql:///postgres")).set(
    drivername="postgresql+psycopg", database="postgres"
)

os.environ["DATABASE_URL"] = SERVER_URL.set(database=RUN_NAME).render_as_string(hide_password=False)
os.environ["REDIS_KEY_PREFIX"] = RUN_NAME
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379")

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis_settings.load_profile("seeded")


@dataclass
class FixedClock:
    now: datetime


@pytest.fixture(scope="session")
def migrated_database():
    server_engine = create_engine(SERVER_URL, isolation_level="AUTOCOMMIT")
    with server_engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {RUN_NAME} TEMPLATE template0 ENCODING 'UTF8'"))
        try:
            upgrade_database()
            yield
        finally:
            get_engine().dispose()
            connection.execute(text(f"DROP DATABASE {RUN_NAME} WITH (FORCE)"))
    server_engine.dispose()


@pytest.fixture
def database(migrated_database):
    """An empty database. Tests commit for real, so every table is emptied afterwards."""
    yield
    with open_session() as session:
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(table.delete())
    redis = get_redis_client()
    for key in redis.scan_iter(build_redis_key("*")):
        redis.delete(key)


@pytest.fixture
def clock():
    return FixedClock(NOW)


@pytest.fixture
def api(database, clock):
    # Each reading of this timer is a minute later, so no response outlives its request.
    api = create_api(cache_timer=itertools.count(step=60).__next__)
    api.dependency_overrides[get_current_time] = lambda: clock.now
    return api


@pytest.fixture
def client(api):
    with TestClient(api, base_url="https://testserver") as client:
        yield client
