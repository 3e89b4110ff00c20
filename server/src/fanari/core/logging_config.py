import logging

# HTTP clients log request URLs, which hold source credentials and APNs tokens. The WebSocket
# handshake lines of uvicorn.error hold client addresses. Celery logs three lines a task.
WARNING_LEVEL_LOGGERS = ["httpx2", "httpcore2", "pyqwest", "uvicorn.error", "celery"]
# While Redis or PostgreSQL is down, these log the same error for every task or request.
OUTAGE_LOGGERS = [
    "celery.app.trace",
    "celery.beat",
    "fanari.core.broker_consumer",
    "fanari.core.change_events",
    "fanari.core.errors",
    "fanari.core.task_queue",
]
REPEAT_INTERVAL_SECONDS = 60


class RepeatFilter(logging.Filter):
    """Passes each message template and exception type once in REPEAT_INTERVAL_SECONDS."""

    def __init__(self) -> None:
        super().__init__()
        self.next_timestamps: dict[tuple[str, object], float] = {}

    def filter(self, record: logging.LogRecord) -> bool:
        exception_type = record.exc_info[0] if record.exc_info else None
        key = (str(record.msg), exception_type)
        if record.created < self.next_timestamps.get(key, 0):
            return False
        self.next_timestamps[key] = record.created + REPEAT_INTERVAL_SECONDS
        return True


def configure_logging() -> None:
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s %(message)s")
    for logger_name in WARNING_LEVEL_LOGGERS:
        logging.getLogger(logger_name).setLevel(logging.WARNING)
    for logger_name in OUTAGE_LOGGERS:
        logging.getLogger(logger_name).addFilter(RepeatFilter())
