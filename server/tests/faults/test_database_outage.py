import httpx2
import pytest
from anyio.from_thread import start_blocking_portal

from tests.support.database_proxy import DatabaseProxy
from tests.support.processes import run_api


@pytest.fixture
def proxy(database):
    with start_blocking_portal() as portal:
        proxy = DatabaseProxy(portal)
        proxy.start_listening()
        yield proxy
        proxy.stop_listening()


@pytest.fixture
def client_during_outage(proxy):
    with (
        run_api({"DATABASE_URL": proxy.get_url()}) as api,
        httpx2.Client(base_url=api.url, timeout=10) as client,
    ):
        client.get("/ready").raise_for_status()
        proxy.stop_listening()
        yield client


def test_read_answers_503(client_during_outage):
    response = client_during_outage.get("/quakes")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_process_is_alive_but_not_ready(client_during_outage):
    statuses = [client_during_outage.get(path).status_code for path in ("/health", "/ready")]

    assert statuses == [200, 503]


def test_reads_recover_without_a_restart(client_during_outage, proxy):
    client_during_outage.get("/quakes")

    proxy.start_listening()

    assert client_during_outage.get("/quakes").status_code == 200
