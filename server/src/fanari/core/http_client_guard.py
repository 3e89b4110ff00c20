"""Keeps outgoing requests away from private addresses."""

import asyncio
import socket
import ssl
from collections.abc import Callable, Collection
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from functools import cache
from ipaddress import IPv4Address, IPv6Address, IPv6Network, ip_address

import httpx2

# The last 32 bits of these addresses are the IPv4 address that they reach.
IPV4_EMBEDDING_NETWORKS = [IPv6Network(text) for text in ("::/96", "::ffff:0:0/96", "64:ff9b::/96")]

VALID_PORTS = range(65536)

Resolver = Callable[[str], list[str]]

# asyncio.run waits for its default executor, so a stalled DNS query there outlasts the deadline.
resolver_executor = ThreadPoolExecutor(max_workers=32, thread_name_prefix="resolver")


class PrivateAddressError(Exception):
    pass


def resolve_host(host: str) -> list[str]:
    results = socket.getaddrinfo(host.encode(), None, type=socket.SOCK_STREAM)
    return [str(socket_address[0]) for *_, socket_address in results]


def is_public_address(text: str) -> bool:
    address = ip_address(text)
    if isinstance(address, IPv6Address):
        if any(address in network for network in IPV4_EMBEDDING_NETWORKS):
            address = IPv4Address(address.packed[-4:])
        elif address.is_site_local or address.is_reserved or address.sixtofour:
            return False
    return address.is_global and not address.is_multicast


@cache
def get_ssl_context() -> ssl.SSLContext:
    return httpx2.create_ssl_context()


class GuardedTransport(httpx2.AsyncHTTPTransport):
    """Resolves the host once and connects to a checked address, which defeats DNS rebinding."""

    def __init__(self, allowed_private_hosts: Collection[str], resolver: Resolver) -> None:
        # The pool is keyed by address, so a kept connection could serve another host's request.
        super().__init__(
            verify=get_ssl_context(), limits=httpx2.Limits(max_keepalive_connections=0)
        )
        self.allowed_private_hosts = allowed_private_hosts
        self.resolver = resolver

    async def handle_async_request(self, request: httpx2.Request) -> httpx2.Response:
        # A redirect or a playlist can name any port, and httpx2 does not check its range.
        if (request.url.port or 0) not in VALID_PORTS:
            raise httpx2.InvalidURL(f"invalid port={request.url.port}")
        host = request.url.raw_host.decode()
        loop = asyncio.get_running_loop()
        addresses = await loop.run_in_executor(resolver_executor, self.resolver, host)
        if host not in self.allowed_private_hosts and not all(map(is_public_address, addresses)):
            raise PrivateAddressError(
                f"host {host} has a private address and is not in ALLOWED_PRIVATE_HOSTS"
            )
        *preferred_addresses, last_address = addresses
        for address in preferred_addresses:
            with suppress(httpx2.ConnectError, httpx2.ConnectTimeout):
                return await super().handle_async_request(pin_request(request, address))
        return await super().handle_async_request(pin_request(request, last_address))


def pin_request(request: httpx2.Request, address: str) -> httpx2.Request:
    """Aim `request` at `address`, keeping its Host header and the name that TLS verifies."""
    return httpx2.Request(
        request.method,
        request.url.copy_with(host=address),
        headers=request.headers,
        extensions={**request.extensions, "sni_hostname": request.url.raw_host.decode()},
    )
