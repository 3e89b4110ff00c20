import logging

# HTTP clients log request URLs, which hold source credentials and APNs tokens. The WebSocket
# handshake lines of uvicorn.error hold client addresses. Celery logs three lines a task.
WARNING_LEVEL_LOGGERS = ["httpx2", "httpcore2", "pyqwest", "uvicorn.error", "celery"]


def configure_logging() -> None:
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s %(message)s")
    for logger_name in WARNING_LEVEL_LOGGERS:
        logging.getLogger(logger_name).setLevel(logging.WARNING)
