"""Server tests that need the Node push mocks. The server's own suite needs only Python."""

import os
from contextlib import ExitStack

import pytest

from fanari.core.database import get_engine
from fanari.core.migration import upgrade_database
from integration.support.alert_data import empty_tables
from integration.support.push_mocks import run_push_mocks
from server.tests.support.databases import build_isolated_settings, create_temporary_database
from server.tests.support.processes import FANARI_COMMAND, find_free_port, run_process, run_redis

SETTINGS = build_isolated_settings()
# Each test starts a Redis server of its own on this port, which it may stop or empty.
REDIS_PORT = find_free_port()
os.environ.update(SETTINGS, REDIS_URL=f"redis://127.0.0.1:{REDIS_PORT}")


@pytest.fixture(scope="session")
def migrated_database():
    with create_temporary_database(SETTINGS):
        upgrade_database()
        yield
        get_engine().dispose()


@pytest.fixture(scope="session")
def running_mocks():
    # The latency makes a large fan-out last long enough to be interrupted on any machine.
    with run_push_mocks("--latency-ms=100") as mocks:
        os.environ.update(mocks.get_server_environment())
        yield mocks


@pytest.fixture
def mocks(running_mocks):
    running_mocks.clear_pushes()
    return running_mocks


@pytest.fixture
def redis_server():
    with run_redis(REDIS_PORT) as server:
        yield server


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


@pytest.fixture
def log_file(log_path):
    with log_path.open("ab") as log_file:
        yield log_file
    print(log_path.read_text())


@pytest.fixture
def start_command(migrated_database, mocks, redis_server, log_file):
    """Starts `fanari` commands on an empty database, and kills them after the test."""
    empty_tables()
    with ExitStack() as stack:

        def start_command(*arguments, environment=None):
            command = [FANARI_COMMAND, *arguments]
            process = run_process(command, environment=environment, log_file=log_file)
            return stack.enter_context(process)

        yield start_command
