import json

import httpx2
import pytest
from redis import Redis
from websockets.sync.client import connect

from fanari.core.change_events import CHANNEL_NAME
from fanari.core.redis_client import build_redis_key
from tests.builders import build_article, insert_records
from tests.support.processes import kill_process_group, run_api, run_redis, wait_until
from tests.support.responses import get_ids


@pytest.fixture
def redis_server():
    with run_redis() as server:
        yield server


@pytest.fixture
def api_during_outage(database, redis_server):
    with run_api({"REDIS_URL": f"redis://127.0.0.1:{redis_server.port}"}) as api:
        httpx2.get(f"{api.url}/ready").raise_for_status()
        kill_process_group(redis_server.process)
        yield api


def test_reads_work(api_during_outage):
    insert_records(build_article())

    assert get_ids(httpx2.get(f"{api_during_outage.url}/articles")) == ["a1"]


def test_readiness_check_names_redis(api_during_outage):
    assert httpx2.get(f"{api_during_outage.url}/ready").json()["detail"] == "Redis is unavailable"


def test_open_websocket_gets_changes_when_redis_returns(api_during_outage, redis_server):
    with (
        connect(f"ws://127.0.0.1:{api_during_outage.port}/live") as websocket,
        run_redis(redis_server.port),
        Redis("127.0.0.1", redis_server.port) as redis,
    ):
        wait_until(lambda: redis.publish(build_redis_key(CHANNEL_NAME), "quakes") == 1)

        assert json.loads(websocket.recv(timeout=30)) == {"type": "quakes"}
