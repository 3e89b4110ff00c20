from collections.abc import Sequence

from celery.signals import setup_logging

from fanari.core.logging_config import configure_logging
from fanari.core.task_queue import QueueName, celery_app

TASK_PACKAGES = ["fanari.admin", "fanari.alerts", "fanari.content", "fanari.ingest", "fanari.push"]

celery_app.autodiscover_tasks(TASK_PACKAGES)


@setup_logging.connect
def configure_celery_logging(**_arguments: object) -> None:
    configure_logging()


def start_worker(queues: Sequence[QueueName], concurrency: int) -> None:
    celery_app.start(
        ["--quiet", "worker", f"--queues={','.join(queues)}", f"--concurrency={concurrency}"]
    )


def start_scheduler() -> None:
    # Every interval is short, so the scheduler needs no state file.
    celery_app.start(["--quiet", "beat", "--scheduler=celery.beat:Scheduler"])
