import logging
from datetime import timedelta
from enum import StrEnum
from typing import Any

from celery import Celery
from celery.canvas import Signature
from kombu.exceptions import OperationalError
from sqlalchemy.orm import Session

from fanari.core.database import run_after_commit
from fanari.core.redis_client import REDIS_TIMEOUT_SECONDS, build_redis_key
from fanari.core.settings import get_settings

BROKER_READ_TIMEOUT_SECONDS = 5
# With a shorter expiry, a worker that is busy or whose clock is ahead would discard every run.
MIN_PERIODIC_TASK_EXPIRY = timedelta(seconds=10)

logger = logging.getLogger(__name__)


class QueueName(StrEnum):
    DEFAULT = "default"
    URGENT = "urgent"


def build_celery_config() -> dict[str, Any]:
    return {
        "broker_url": get_settings().redis_url,
        "broker_transport_options": {
            "global_keyprefix": build_redis_key(""),
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_READ_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        "broker_connection_max_retries": None,
        "task_default_queue": QueueName.DEFAULT.value,
        "task_ignore_result": True,
        # No task acknowledges late, so this only silences a deprecation warning at each outage.
        "worker_cancel_long_running_tasks_on_connection_loss": True,
        "worker_consumer": "fanari.core.broker_consumer:ReconnectingConsumer",
        "worker_enable_remote_control": False,
        "worker_prefetch_multiplier": 1,
    }


celery_app = Celery("fanari")
# A callable is evaluated on first use, so importing a task module needs no settings.
celery_app.add_defaults(build_celery_config)


def schedule_periodic_task(task: "Signature[Any]", interval: timedelta) -> None:
    """Run `task` every `interval`. Runs expire, so a worker outage leaves no backlog."""
    expiry = max(interval, MIN_PERIODIC_TASK_EXPIRY)
    celery_app.add_periodic_task(interval.total_seconds(), task, expires=expiry.total_seconds())


def enqueue_after_commit(session: Session, task: "Signature[Any]") -> None:
    run_after_commit(session, lambda: enqueue_task(task))


def enqueue_task(task: "Signature[Any]") -> None:
    """Enqueue `task` if the broker is reachable.

    The work itself must be recorded in PostgreSQL, where a periodic task finds it after an outage.
    """
    try:
        task.apply_async()
    except OperationalError as error:
        logger.warning("task not enqueued (task=%s): %s", task.name, error)
