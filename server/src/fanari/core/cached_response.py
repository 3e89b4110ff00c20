"""One response, prepared once in each form that a client can ask for."""

import gzip
import hashlib
from dataclasses import dataclass

from starlette.types import Send

GZIP_LEVEL = 5

RawHeaders = list[tuple[bytes, bytes]]


@dataclass(frozen=True)
class BufferedResponse:
    status: int
    headers: RawHeaders
    body: bytes

    async def send_to_client(self, send: Send) -> None:
        await send({"type": "http.response.start", "status": self.status, "headers": self.headers})
        await send({"type": "http.response.body", "body": self.body})


@dataclass(frozen=True)
class CachedResponse:
    entity_tag: bytes
    uncompressed: BufferedResponse
    compressed: BufferedResponse
    not_modified: BufferedResponse

    def select_variant(self, request_headers: dict[bytes, bytes]) -> BufferedResponse:
        if self.entity_tag in request_headers.get(b"if-none-match", b""):
            return self.not_modified
        if b"gzip" in request_headers.get(b"accept-encoding", b""):
            return self.compressed
        return self.uncompressed


def build_cached_response(response: BufferedResponse, *, proxy_expiry: int) -> CachedResponse:
    """`proxy_expiry` is the last Unix second in which nginx may serve its own copy."""
    entity_tag = b'"%s"' % hashlib.sha256(response.body).hexdigest()[:32].encode()
    common_headers = [
        *(header for header in response.headers if not header[0].startswith(b"content-")),
        (b"etag", b"W/" + entity_tag),
        (b"vary", b"Accept-Encoding"),
        (b"x-accel-expires", b"@%d" % proxy_expiry),
        # The app stores responses itself. A copy in the phone's HTTP cache could not be erased.
        (b"cache-control", b"no-store"),
    ]

    def build_variant(body: bytes, encoding_headers: RawHeaders) -> BufferedResponse:
        body_headers = [
            (b"content-type", b"application/json"),
            (b"content-length", b"%d" % len(body)),
        ]
        return BufferedResponse(200, common_headers + body_headers + encoding_headers, body)

    compressed_body = gzip.compress(response.body, GZIP_LEVEL, mtime=0)
    return CachedResponse(
        entity_tag=entity_tag,
        uncompressed=build_variant(response.body, []),
        compressed=build_variant(compressed_body, [(b"content-encoding", b"gzip")]),
        not_modified=BufferedResponse(304, common_headers, b""),
    )
