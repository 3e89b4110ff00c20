import asyncio
from dataclasses import dataclass

import httpx2
import pytest
from fastapi.responses import JSONResponse
from fastapi.testclient import TestClient

from fanari.core.response_cache import ENTRY_OVERHEAD_BYTES, ResponseCacheMiddleware


@dataclass
class CountingRoute:
    status_code: int = 200
    body: str = "first"
    call_count: int = 0
    elapsed_seconds: float = 0

    async def __call__(self, scope, receive, send):
        self.call_count += 1
        await asyncio.sleep(0)
        await JSONResponse(self.body, self.status_code)(scope, receive, send)


def build_cache(route, **options):
    return ResponseCacheMiddleware(
        route, path_prefixes=("/public",), timer=lambda: route.elapsed_seconds, **options
    )


@pytest.fixture
def route():
    return CountingRoute()


@pytest.fixture
def client(route):
    return TestClient(build_cache(route))


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(0.999, "first"), (1, "second")])
def test_response_is_reused_for_one_second(client, route, elapsed_seconds, expected):
    client.get("/public")
    route.body, route.elapsed_seconds = "second", elapsed_seconds

    assert client.get("/public").json() == expected


def test_each_query_string_has_its_own_entry(client, route):
    client.get("/public?page=1")
    client.get("/public?page=2")

    assert route.call_count == 2


def test_other_paths_are_not_cached(client, route):
    client.get("/admin")
    client.get("/admin")

    assert route.call_count == 2


@pytest.mark.parametrize("status_code", [404, 503])
def test_error_is_not_cached(client, route, status_code):
    route.status_code = status_code
    client.get("/public")
    route.status_code = 200

    assert client.get("/public").status_code == 200


def test_concurrent_requests_share_one_call(route):
    async def send_requests():
        transport = httpx2.ASGITransport(build_cache(route))
        async with httpx2.AsyncClient(transport=transport, base_url="http://test") as client:
            return await asyncio.gather(*(client.get("/public") for _ in range(1000)))

    responses = asyncio.run(send_requests())

    assert {response.json() for response in responses} == {"first"}
    assert route.call_count == 1


def test_matching_entity_tag_gets_no_body(client):
    entity_tag = client.get("/public").headers["ETag"]

    response = client.get("/public", headers={"If-None-Match": f'"other", {entity_tag}'})

    assert (response.status_code, response.content) == (304, b"")


def test_outdated_entity_tag_gets_the_new_body(client, route):
    entity_tag = client.get("/public").headers["ETag"]
    route.body, route.elapsed_seconds = "second", 1

    assert client.get("/public", headers={"If-None-Match": entity_tag}).json() == "second"


@pytest.mark.parametrize(("accepted", "expected"), [("gzip, br", "gzip"), ("identity", None)])
def test_body_is_compressed_only_on_request(client, accepted, expected):
    response = client.get("/public", headers={"Accept-Encoding": accepted})

    assert (response.headers.get("Content-Encoding"), response.json()) == (expected, "first")


def test_full_cache_evicts_an_entry(route):
    client = TestClient(build_cache(route, max_bytes=ENTRY_OVERHEAD_BYTES + 100))

    for path in ["/public/1", "/public/2", "/public/1"]:
        client.get(path)

    assert route.call_count == 3


def test_response_larger_than_the_cache_is_served(route):
    client = TestClient(build_cache(route, max_bytes=10))

    assert client.get("/public").json() == "first"


def test_public_read_is_kept_out_of_the_phones_http_cache(api):
    assert TestClient(api).get("/articles").headers["Cache-Control"] == "no-store"
