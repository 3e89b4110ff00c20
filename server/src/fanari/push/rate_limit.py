"""Limits requests per client network. Counters live in process memory for one minute."""

import hmac
import secrets
from ipaddress import IPv6Address, ip_network

from fastapi import Request
from limits import RateLimitItemPerMinute
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from fanari.core.errors import ApiError
from fanari.push.settings import get_push_settings

# One IPv6 client can use any address of its /64.
IPV6_PREFIX_LENGTH = 64
# Counters are keyed by a digest under this per-process secret, so they hold no address.
DIGEST_KEY = secrets.token_bytes()

rate_limiter = FixedWindowRateLimiter(MemoryStorage())


def get_client_network(host: str) -> str:
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or ip_network((address, IPV6_PREFIX_LENGTH), strict=False))


async def enforce_rate_limit(request: Request) -> None:
    limit = RateLimitItemPerMinute(get_push_settings().push_subscription_requests_per_minute)
    network = get_client_network(request.client.host if request.client else "")
    if not rate_limiter.hit(limit, hmac.digest(DIGEST_KEY, network.encode(), "sha256").hex()):
        detail = f"more than {limit.amount} requests a minute from this address"
        raise ApiError(429, "too_many_requests", detail, {"Retry-After": str(limit.get_expiry())})
