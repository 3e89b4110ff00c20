"""Fetches URLs that staff or a source supplied, within a deadline and a size limit."""

import asyncio
from collections.abc import Collection, Mapping
from contextlib import aclosing
from dataclasses import dataclass, field
from enum import StrEnum
from http import HTTPStatus
from importlib.metadata import version

import httpx2

from fanari.core.http_client_guard import (
    GuardedTransport,
    PrivateAddressError,
    Resolver,
    resolve_host,
)

MAX_RESPONSE_BYTES = 15 * 1024 * 1024
MAX_REDIRECTS = 5
CONNECT_TIMEOUT_SECONDS = 5
USER_AGENT = f"Fanari/{version('fanari')}"


class FetchErrorCode(StrEnum):
    TIMEOUT = "timeout"
    TOO_LARGE = "too_large"
    PRIVATE_ADDRESS = "private_address"
    UNREACHABLE = "unreachable"
    TOO_MANY_REDIRECTS = "too_many_redirects"
    HTTP_STATUS = "http_status"
    INVALID_CONTENT = "invalid_content"
    INTERNAL_ERROR = "internal_error"


class FetchError(Exception):
    """The message names at most a host, so it is safe to show, store and log."""

    def __init__(self, code: FetchErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


@dataclass(frozen=True)
class FetchedResponse:
    status_code: int
    headers: Mapping[str, str] = field(repr=False)
    content: bytes = field(repr=False)
    # The URL after redirects. It may hold credentials.
    url: str = field(repr=False)


@dataclass(frozen=True)
class HttpClient:
    allowed_private_hosts: Collection[str]
    max_response_bytes: int = MAX_RESPONSE_BYTES
    resolver: Resolver = resolve_host

    async def fetch_url(
        self, url: str, *, timeout_seconds: float, headers: Mapping[str, str] | None = None
    ) -> FetchedResponse:
        """Return a 2xx or 304 response, or raise FetchError."""
        # Causes are dropped with `from None`, because their messages can quote the URL.
        try:
            async with asyncio.timeout(timeout_seconds):
                return await self.follow_redirects(url, headers)
        except (TimeoutError, httpx2.TimeoutException):
            message = f"no complete response within timeout_seconds={timeout_seconds:.0f}"
            raise FetchError(FetchErrorCode.TIMEOUT, message) from None
        except PrivateAddressError as error:
            raise FetchError(FetchErrorCode.PRIVATE_ADDRESS, str(error)) from None
        except (httpx2.ConnectError, OSError) as error:
            raise FetchError(FetchErrorCode.UNREACHABLE, f"connection failed: {error}") from None
        except (httpx2.HTTPError, httpx2.InvalidURL, UnicodeError) as error:
            message = f"response is incomplete or malformed ({type(error).__name__})"
            raise FetchError(FetchErrorCode.UNREACHABLE, message) from None

    async def follow_redirects(
        self, url: str, headers: Mapping[str, str] | None
    ) -> FetchedResponse:
        # The library's own follow_redirects reads each redirect's body without a size limit.
        async with httpx2.AsyncClient(
            transport=GuardedTransport(self.allowed_private_hosts, self.resolver),
            timeout=httpx2.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS),
            headers={"User-Agent": USER_AGENT},
        ) as client:
            request = client.build_request("GET", url, headers=headers)
            for _ in range(MAX_REDIRECTS + 1):
                async with aclosing(await client.send(request, stream=True)) as response:
                    if response.next_request is None:
                        return await self.read_response(response)
                    request = response.next_request
        message = f"redirects exceed max_redirects={MAX_REDIRECTS}"
        raise FetchError(FetchErrorCode.TOO_MANY_REDIRECTS, message)

    async def read_response(self, response: httpx2.Response) -> FetchedResponse:
        if not response.is_success and response.status_code != HTTPStatus.NOT_MODIFIED:
            message = f"host {response.url.host} answered with status {response.status_code}"
            raise FetchError(FetchErrorCode.HTTP_STATUS, message)
        content = bytearray()
        async for chunk in response.aiter_bytes():
            content += chunk
            if len(content) > self.max_response_bytes:
                message = f"response exceeds max_response_bytes={self.max_response_bytes}"
                raise FetchError(FetchErrorCode.TOO_LARGE, message)
        return FetchedResponse(
            response.status_code, response.headers, bytes(content), str(response.url)
        )
