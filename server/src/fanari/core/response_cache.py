"""Serves public reads from process memory. Entries live for 1 s, so nothing invalidates them."""

import asyncio
import time
from collections.abc import Callable
from dataclasses import dataclass

from cachetools import TLRUCache
from starlette.concurrency import run_in_threadpool
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fanari.core.cached_response import BufferedResponse, CachedResponse, build_cached_response

TIME_TO_LIVE_SECONDS = 1
MAX_CACHE_BYTES = 64 * 1024 * 1024
# Counted for every entry, so that many empty responses cannot grow the cache without bound.
ENTRY_OVERHEAD_BYTES = 4096

CacheKey = tuple[str, bytes]


@dataclass(frozen=True)
class CacheEntry:
    response: CachedResponse
    expires_at: float

    def count_bytes(self) -> int:
        body_bytes = len(self.response.uncompressed.body) + len(self.response.compressed.body)
        return body_bytes + ENTRY_OVERHEAD_BYTES


class ResponseCacheMiddleware:
    """Caches the 200 responses to GET requests under `path_prefixes`.

    Concurrent requests for one URL share a single call of the route.
    """

    def __init__(
        self,
        app: ASGIApp,
        *,
        path_prefixes: tuple[str, ...],
        timer: Callable[[], float],
        max_bytes: int = MAX_CACHE_BYTES,
    ) -> None:
        self.app = app
        self.path_prefixes = path_prefixes
        self.timer = timer
        self.entries: TLRUCache[CacheKey, CacheEntry] = TLRUCache(
            maxsize=max_bytes,
            ttu=lambda _key, entry, _now: entry.expires_at,
            timer=timer,
            getsizeof=CacheEntry.count_bytes,
        )
        self.pending_loads: dict[CacheKey, asyncio.Task[CachedResponse | BufferedResponse]] = {}

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("method") != "GET" or not scope["path"].startswith(self.path_prefixes):
            await self.app(scope, receive, send)
            return

        response = await self.get_response(scope)
        if isinstance(response, CachedResponse):
            response = response.select_variant(dict(scope["headers"]))
        await response.send_to_client(send)

    async def get_response(self, scope: Scope) -> CachedResponse | BufferedResponse:
        key = (scope["path"], scope["query_string"])
        if entry := self.entries.get(key):
            return entry.response
        if key not in self.pending_loads:
            self.pending_loads[key] = asyncio.create_task(self.load_response(key, scope))
        # The shield keeps one cancelled request from failing the others that share the task.
        return await asyncio.shield(self.pending_loads[key])

    async def load_response(self, key: CacheKey, scope: Scope) -> CachedResponse | BufferedResponse:
        # Both lifetimes start before the query, so they bound the age of the data itself.
        expires_at = self.timer() + TIME_TO_LIVE_SECONDS
        proxy_expiry = int(time.time()) + TIME_TO_LIVE_SECONDS
        try:
            response = await call_route(self.app, scope)
            if response.status != 200:
                return response
            cached_response = await run_in_threadpool(
                build_cached_response, response, proxy_expiry=proxy_expiry
            )
            entry = CacheEntry(cached_response, expires_at)
            if entry.count_bytes() <= self.entries.maxsize:
                self.entries[key] = entry
            return cached_response
        finally:
            del self.pending_loads[key]


async def call_route(app: ASGIApp, scope: Scope) -> BufferedResponse:
    """Call `app` without the request's headers and body, since other clients share the result."""
    messages: list[Message] = []

    async def receive_empty_body() -> Message:
        return {"type": "http.request"}

    async def collect_message(message: Message) -> None:
        messages.append(message)

    await app({**scope, "headers": []}, receive_empty_body, collect_message)
    start_message, *body_messages = messages
    body = b"".join(message["body"] for message in body_messages)
    return BufferedResponse(start_message["status"], start_message["headers"], body)
