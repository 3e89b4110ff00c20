"""The HTTP behaviour that both senders share."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from datetime import timedelta

import pyqwest

from fanari.push.sender import SendOutcome, SendResult
from fanari.push.settings import PushSettings

MAX_REQUESTS_IN_FLIGHT = 1000
# FCM allows 100 streams a connection. A new APNs connection allows only one, so without this
# limit the client would open a connection for every waiting request.
MAX_CONNECTIONS = 10
TRANSPORT_RETRY_DELAY = timedelta(seconds=1)


def create_http_client(settings: PushSettings) -> pyqwest.Client:
    transport = pyqwest.HTTPTransport(
        tls_include_system_certs=True,
        tls_ca_cert=settings.push_ca_file.read_bytes() if settings.push_ca_file else None,
        http_version=pyqwest.HTTPVersion.HTTP2,
        timeout=settings.push_timeout_seconds,
        max_connections_per_address=MAX_CONNECTIONS,
        pool_max_idle_per_host=MAX_CONNECTIONS,
        follow_redirects=False,
        # A trace would record each URL, and an APNs URL contains the token.
        enable_otel=False,
    )
    return pyqwest.Client(transport)


def build_transport_failure(error: Exception) -> SendResult:
    # The error's message contains the URL.
    return SendResult(SendOutcome.RETRYABLE, type(error).__name__, TRANSPORT_RETRY_DELAY)


async def send_concurrently(
    send_request: Callable[[str], Awaitable[SendResult]], tokens: Sequence[str]
) -> list[SendResult]:
    """Call `send_request` for each token, at most MAX_REQUESTS_IN_FLIGHT at a time.

    No request starts after a timeout, so an unresponsive provider costs one timeout a batch.
    The tokens that were not attempted are reported as timed out too.
    """
    results = [build_transport_failure(TimeoutError())] * len(tokens)
    pending_tokens = enumerate(tokens)
    timed_out = asyncio.Event()

    async def consume_tokens() -> None:
        for index, token in pending_tokens:
            if timed_out.is_set():
                return
            try:
                results[index] = await send_request(token)
            except TimeoutError:
                timed_out.set()
            # pyqwest's errors share no base class, and one that escaped would log its URL.
            except Exception as error:
                results[index] = build_transport_failure(error)

    consumer_count = min(MAX_REQUESTS_IN_FLIGHT, len(tokens))
    await asyncio.gather(*(consume_tokens() for _ in range(consumer_count)))
    return results
