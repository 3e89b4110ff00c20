from datetime import timedelta

from fanari.core.clock import get_current_time
from fanari.core.database import open_session
from fanari.core.task_queue import (
    QueueName,
    celery_app,
    enqueue_after_commit,
    schedule_periodic_task,
)
from fanari.ingest.camera_checks import check_cameras
from fanari.ingest.polling import poll_due_source
from fanari.ingest.schedule import ENQUEUE_TIMEOUT, get_poll_limits, mark_due_sources_enqueued

# The time that an interrupted poll has to record its failure before it is killed.
CLEANUP_SECONDS = 3


@celery_app.task
def poll_source(source_id: int) -> None:
    poll_due_source(source_id)


@celery_app.task
def enqueue_due_polls() -> None:
    with open_session() as session:
        for source in mark_due_sources_enqueued(session, now=get_current_time()):
            limits = get_poll_limits(source.record_type)
            task = poll_source.signature(
                (source.id,),
                queue=limits.queue.value,
                expires=ENQUEUE_TIMEOUT.total_seconds(),
                soft_time_limit=limits.lease_seconds - CLEANUP_SECONDS,
                time_limit=limits.lease_seconds,
            )
            enqueue_after_commit(session, task)


@celery_app.task
def check_camera_playlists() -> None:
    check_cameras(now=get_current_time())


schedule_periodic_task(check_camera_playlists.s(), timedelta(seconds=30))
# On the urgent queue, so that slow polls on the default queue cannot delay the earthquake poll.
schedule_periodic_task(
    enqueue_due_polls.s().set(queue=QueueName.URGENT.value), timedelta(seconds=1)
)
