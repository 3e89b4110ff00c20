import asyncio
import gzip
import socket
import ssl
import tracemalloc
from functools import partial

import pytest
import trustme

from fanari.core.http_client import MAX_RESPONSE_BYTES, FetchError, HttpClient
from fanari.core.http_client_guard import get_ssl_context, is_public_address
from tests.support import source_server as handlers
from tests.support.source_server import redirect_to, respond_with, run_source_server

LOOPBACK_CLIENT = HttpClient({"127.0.0.1"})


@pytest.fixture
def server():
    with run_source_server() as server:
        server.routes["/feed"] = respond_with(b"content")
        yield server


@pytest.fixture
def tls_server(monkeypatch, tmp_path):
    """A server with a trusted certificate for feed.example."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    ssl_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.issue_cert("feed.example").configure_cert(ssl_context)
    get_ssl_context.cache_clear()
    with run_source_server(ssl_context) as server:
        server.routes["/"] = respond_with()
        yield server
    get_ssl_context.cache_clear()


def fetch_url(url, client=LOOPBACK_CLIENT, timeout_seconds=30):
    return asyncio.run(client.fetch_url(url, timeout_seconds=timeout_seconds))


def fetch_error(*arguments, **options):
    with pytest.raises(FetchError) as raised:
        fetch_url(*arguments, **options)
    return raised.value


def resolve_to_loopback(_host):
    return ["127.0.0.1"]


@pytest.mark.parametrize(
    "handler", [handlers.send_nothing, handlers.send_headers_slowly, handlers.send_body_slowly]
)
def test_slow_response_ends_at_the_deadline(server, handler):
    server.routes["/"] = handler

    assert fetch_error(server.url, timeout_seconds=0.3).code == "timeout"


@pytest.mark.parametrize(
    "handler", [handlers.send_endless_body, handlers.send_gzip_of_four_gigabytes]
)
def test_oversized_response_is_refused_in_bounded_memory(server, handler):
    server.routes["/"] = handler

    tracemalloc.start()
    error = fetch_error(server.url)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert error.code == "too_large"
    assert peak_bytes < 4 * MAX_RESPONSE_BYTES


def test_response_of_exactly_the_limit_is_accepted(server):
    content = gzip.compress(bytes(MAX_RESPONSE_BYTES))
    server.routes["/"] = respond_with(content, headers={"Content-Encoding": "gzip"})

    assert len(fetch_url(server.url).content) == MAX_RESPONSE_BYTES


def test_body_shorter_than_its_content_length_fails(server):
    server.routes["/"] = respond_with(b"cut", headers={"Content-Length": 100})

    assert fetch_error(server.url).code == "unreachable"


def test_redirect_loop_is_refused(server):
    server.routes["/"] = redirect_to("/")

    assert fetch_error(server.url).code == "too_many_redirects"


def test_body_of_a_redirect_is_not_read(server):
    server.routes["/"] = partial(
        handlers.send_endless_body, status=302, headers={"Location": "/feed"}
    )

    assert fetch_url(server.url).content == b"content"


@pytest.mark.parametrize("location", ["ftp://127.0.0.1:{port}/", "http://127.0.0.1:99999/"])
def test_redirect_to_an_unusable_url_fails(server, location):
    server.routes["/"] = redirect_to(location.format(port=server.server_port))

    assert fetch_error(server.url).code == "unreachable"


def test_error_names_neither_the_password_nor_the_query(server):
    error = fetch_error(f"http://desk:secret@127.0.0.1:{server.server_port}/gone?key=secret")

    assert str(error) == "host 127.0.0.1 answered with status 404"


def test_credentials_are_not_forwarded_to_another_host(server):
    client = HttpClient({"a.example", "b.example"}, resolver=resolve_to_loopback)
    server.routes["/"] = redirect_to(f"http://b.example:{server.server_port}/feed")

    fetch_url(f"http://desk:secret@a.example:{server.server_port}/", client)

    assert server.requests["/"][0].headers["Authorization"] == "Basic ZGVzazpzZWNyZXQ="
    assert "Authorization" not in server.requests["/feed"][0].headers


def test_private_address_is_refused_without_a_request(server):
    assert fetch_error(f"{server.url}/feed", HttpClient(set())).code == "private_address"
    assert not server.requests


def test_redirect_to_an_unlisted_private_host_is_refused(server):
    client = HttpClient({"127.0.0.1"}, resolver=resolve_to_loopback)
    server.routes["/"] = redirect_to(f"http://intranet.example:{server.server_port}/feed")

    assert fetch_error(server.url, client).code == "private_address"
    assert "/feed" not in server.requests


def test_connection_goes_to_the_address_that_was_checked(server):
    answers = [["127.0.0.1"]]
    client = HttpClient({"feed.example"}, resolver=lambda _host: answers.pop())

    fetch_url(f"http://feed.example:{server.server_port}/feed", client)

    assert server.requests["/feed"][0].headers["Host"] == f"feed.example:{server.server_port}"


def test_certificate_is_verified_against_the_host_name(tls_server):
    client = HttpClient({"feed.example"}, resolver=resolve_to_loopback)

    assert fetch_url(f"https://feed.example:{tls_server.server_port}/", client).status_code == 200


def test_certificate_of_another_host_is_refused(tls_server):
    client = HttpClient({"other.example"}, resolver=resolve_to_loopback)

    error = fetch_error(f"https://other.example:{tls_server.server_port}/", client)

    assert "CERTIFICATE_VERIFY_FAILED" in str(error)


def test_unknown_host_is_unreachable():
    def fail_resolution(_host):
        raise socket.gaierror("Name or service not known")

    client = HttpClient(set(), resolver=fail_resolution)

    assert fetch_error("http://feed.example/", client).code == "unreachable"


@pytest.mark.parametrize(
    "address",
    [
        *["127.0.0.1", "10.0.0.1", "192.168.1.1", "169.254.0.1", "100.64.0.1", "0.0.0.0"],
        *["224.0.0.1", "::", "::1", "fe80::1%eth0", "fd00::1", "fec0::1", "ff0e::1"],
        *["::ffff:127.0.0.1", "64:ff9b::10.0.0.1", "2002:7f00:1::"],
    ],
)
def test_address_is_not_public(address):
    assert not is_public_address(address)


@pytest.mark.parametrize("address", ["93.184.216.34", "2a00:1450::1", "64:ff9b::93.184.216.34"])
def test_address_is_public(address):
    assert is_public_address(address)
