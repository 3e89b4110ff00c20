import asyncio
import json

from websockets.sync.client import connect

from fanari.core.change_events import CHANNEL_NAME, publish_change
from fanari.core.redis_client import build_redis_key, get_redis_client
from fanari.live.broadcaster import Broadcaster
from tests.support.processes import run_api, wait_until


def count_subscribed_processes():
    [(_channel, count)] = get_redis_client().pubsub_numsub(build_redis_key(CHANNEL_NAME))
    return count


def test_change_reaches_the_clients_of_every_api_process(database):
    with (
        run_api() as first_api,
        run_api() as second_api,
        connect(f"ws://127.0.0.1:{first_api.port}/live") as first_client,
        connect(f"ws://127.0.0.1:{second_api.port}/live") as second_client,
    ):
        wait_until(lambda: count_subscribed_processes() == 2)

        publish_change("quakes")

        assert json.loads(first_client.recv(timeout=30)) == {"type": "quakes"}
        assert json.loads(second_client.recv(timeout=30)) == {"type": "quakes"}


def test_slow_client_holds_each_type_once():
    broadcaster = Broadcaster()

    with broadcaster.register_subscriber() as subscriber:
        for record_type in ["quakes", "flights", "quakes"]:
            broadcaster.broadcast_change(record_type)

    assert asyncio.run(subscriber.wait_for_changes()) == {"quakes", "flights"}


def test_disconnected_client_is_unregistered(client):
    with client.websocket_connect("/live"):
        assert len(client.app_state["broadcaster"].subscribers) == 1

    assert client.app_state["broadcaster"].subscribers == set()
