import logging

from celery.worker.consumer import Consumer
from celery.worker.state import maybe_shutdown
from kombu import Connection

RECONNECT_INTERVAL_SECONDS = 1

logger = logging.getLogger(__name__)


class ReconnectingConsumer(Consumer):
    """Reconnects at a fixed interval. Celery's own grows to 32 s, and has no setting."""

    def ensure_connected(self, conn: Connection) -> Connection:
        conn.ensure_connection(
            errback=lambda error, _interval: logger.warning("broker unreachable: %s", error),
            interval_start=RECONNECT_INTERVAL_SECONDS,
            interval_step=0,
            callback=maybe_shutdown,
        )
        super().ensure_connected(conn)
        return conn
