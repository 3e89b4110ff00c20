"""Each test run creates its own database and Redis key prefix on the developer's servers."""

import itertools
import os
from dataclasses import dataclass
from datetime import datetime

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings

from fanari.app import create_api
from fanari.core.clock import get_current_time
from fanari.core.database import Base, get_engine, open_session
from fanari.core.migration import upgrade_database
from tests.builders import NOW
from tests.support.databases import (
    build_isolated_settings,
    create_temporary_database,
    delete_redis_keys,
)

SETTINGS = build_isolated_settings()
os.environ.update(SETTINGS)

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis_settings.load_profile("seeded")


@dataclass
class FixedClock:
    now: datetime


@pytest.fixture(scope="session")
def migrated_database():
    with create_temporary_database(SETTINGS):
        upgrade_database()
        yield
        get_engine().dispose()


@pytest.fixture
def database(migrated_database):
    """An empty database. Tests commit for real, so every table is emptied afterwards."""
    yield
    with open_session() as session:
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(table.delete())
    delete_redis_keys(SETTINGS)


@pytest.fixture
def clock():
    return FixedClock(NOW)


@pytest.fixture(scope="session")
def shared_api():
    # Each reading of this timer is a minute later, so no response outlives its request.
    return create_api(cache_timer=itertools.count(step=60).__next__)


@pytest.fixture
def api(shared_api, database, clock):
    shared_api.dependency_overrides[get_current_time] = lambda: clock.now
    return shared_api


@pytest.fixture
def client(api):
    with TestClient(api, base_url="https://testserver") as client:
        yield client
