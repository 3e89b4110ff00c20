"""A loopback HTTP server whose routes a test sets, and handlers that misbehave."""

import threading
import zlib
from collections import defaultdict
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl, urlsplit

from pydantic_core import to_json

MEGABYTE = 1024 * 1024


class SourceRequest(BaseHTTPRequestHandler):
    def do_GET(self):
        url = urlsplit(self.path)
        self.query = dict(parse_qsl(url.query))
        self.server.requests[url.path].append(self)
        with suppress(ConnectionError):
            self.server.routes.get(url.path, respond_with(status=404))(self)

    def send_head(self, status=200, headers=None):
        self.send_response(status)
        for name, value in (headers or {}).items():
            self.send_header(name, value)
        self.end_headers()

    def log_message(self, *_arguments):
        pass


class SourceServer(ThreadingHTTPServer):
    request_queue_size = 64

    def __init__(self):
        super().__init__(("127.0.0.1", 0), SourceRequest)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.routes = {}
        self.requests = defaultdict(list)
        self.stopped = threading.Event()


@contextmanager
def run_source_server(ssl_context=None):
    with SourceServer() as server:
        if ssl_context:
            server.socket = ssl_context.wrap_socket(server.socket, server_side=True)
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.stopped.set()
            server.shutdown()


def respond_with(body=b"", *, status=200, headers=None):
    """Return a handler. A `body` that is not bytes is sent as JSON in API shape."""
    content = body if isinstance(body, bytes) else to_json(body, by_alias=True)

    def send_response(request):
        request.send_head(status, {"Content-Length": len(content), **(headers or {})})
        request.wfile.write(content)

    return send_response


def redirect_to(location):
    return respond_with(status=302, headers={"Location": location})


def send_nothing(request):
    request.server.stopped.wait()


def send_headers_slowly(request):
    request.wfile.write(b"HTTP/1.1 200 OK\r\nX-Padding: ")
    while not request.server.stopped.wait(0.05):
        request.wfile.write(b"x")


def send_body_slowly(request):
    request.send_head()
    while not request.server.stopped.wait(0.05):
        request.wfile.write(b" ")


def send_endless_body(request, status=200, headers=None):
    request.send_head(status, headers)
    while not request.server.stopped.is_set():
        request.wfile.write(bytes(MEGABYTE))


def send_gzip_of_four_gigabytes(request):
    compressor = zlib.compressobj(wbits=31)
    first_block, repeated_block = (
        compressor.compress(bytes(MEGABYTE)) + compressor.flush(zlib.Z_FULL_FLUSH) for _ in range(2)
    )
    respond_with(first_block + repeated_block * 4095, headers={"Content-Encoding": "gzip"})(request)
