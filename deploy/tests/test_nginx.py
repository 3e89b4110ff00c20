import json
import time

import httpx2
from websockets.sync.client import connect

from fanari.core.change_events import publish_change
from server.tests.builders import build_article, build_camera, insert_records
from server.tests.support.processes import wait_until


def connect_to_live(deployment):
    return connect(
        f"wss://127.0.0.1:{deployment.https_port}/live",
        ssl=deployment.create_tls_context(),
        source_address=(deployment.client_address, 0),
    )


def is_cached(deployment, path):
    key_line = f"KEY: http://fanari_api{path}\n".encode()
    # A complete entry is named by its 32-digit digest alone.
    cache_files = (deployment.directory / "nginx-fanari").glob("?" * 32)
    return any(key_line in cache_file.read_bytes() for cache_file in cache_files)


def test_http2_is_offered(deployment):
    with httpx2.Client(verify=deployment.create_tls_context(), http2=True) as client:
        response = client.get(f"https://127.0.0.1:{deployment.https_port}/health")

    assert response.http_version == "HTTP/2"


def test_read_is_served_compressed(client):
    response = client.get("/yachts")

    assert (response.headers["Content-Encoding"], response.json()) == ("gzip", [])


def test_client_without_gzip_gets_a_plain_body(client):
    response = client.get("/yachts", headers={"Accept-Encoding": "identity"})

    assert (response.headers.get("Content-Encoding"), response.json()) == (None, [])


def test_http_redirects_to_https(deployment):
    response = httpx2.get(f"http://127.0.0.1:{deployment.http_port}/articles?page=2")

    assert response.headers["Location"] == "https://127.0.0.1/articles?page=2"


def test_only_public_reads_are_cached(client, deployment):
    client.get("/ready")
    client.get("/events")

    wait_until(lambda: is_cached(deployment, "/events"))

    assert not is_cached(deployment, "/ready")


def test_unchanged_response_has_no_body(client):
    entity_tag = client.get("/weather").headers["ETag"]

    response = client.get("/weather", headers={"If-None-Match": entity_tag})

    assert (response.status_code, response.content) == (304, b"")


def test_cached_response_expires_within_2_seconds(client):
    client.get("/cameras")
    insert_records(build_camera())

    time.sleep(2)

    assert len(client.get("/cameras").json()) == 1


def test_not_found_is_not_cached(client):
    client.get("/articles/a1")
    insert_records(build_article())

    assert client.get("/articles/a1").status_code == 200


def test_live_message_passes_through(deployment):
    with connect_to_live(deployment) as websocket:
        publish_change("quakes")

        assert json.loads(websocket.recv(timeout=30)) == {"type": "quakes"}


def test_no_log_holds_the_client_address(client, deployment):
    client.get("/articles")
    client.get("/unknown")
    client.put("/push/subscriptions", content=bytes(2_000_000))
    with connect_to_live(deployment):
        pass

    logs = {path.name: path.read_text() for path in deployment.directory.glob("*.log")}

    assert logs.keys() == {"access.log", "api.log", "error.log"}
    assert deployment.client_address not in "".join(logs.values())
