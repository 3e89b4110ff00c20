from typing import Any

from celery.canvas import Signature
from sqlalchemy.orm import Session

from fanari.alerts.fan_out.delivery import advance_shard
from fanari.alerts.fan_out.shards import claim_shard, find_due_shards
from fanari.alerts.models import ShardRow
from fanari.core.clock import get_current_time
from fanari.core.database import open_session
from fanari.core.task_queue import QueueName, celery_app, enqueue_after_commit
from fanari.push.sender_factory import get_sender
from fanari.push.topics import URGENT_TOPICS, Topic


def get_queue_name(topic: Topic) -> QueueName:
    return QueueName.URGENT if topic in URGENT_TOPICS else QueueName.DEFAULT


def enqueue_shard_after_commit(session: Session, shard: ShardRow) -> None:
    queue_name = get_queue_name(shard.alert.topic)
    enqueue_after_commit(session, send_next_batch.s(shard.id).set(queue=queue_name.value))


@celery_app.task
def send_next_batch(shard_id: int) -> None:
    """Send one batch, then go to the end of the queue, so that no task waits for a whole alert."""
    with open_session() as session:
        shard = claim_shard(session, shard_id)
        if shard is None:
            return
        if advance_shard(session, shard, get_sender(shard.platform), get_time=get_current_time):
            enqueue_shard_after_commit(session, shard)


@celery_app.task
def dispatch_shards(queue_name: str) -> None:
    """Enqueue the shards that are new, have a retry due, or whose task was lost."""
    topics = [topic for topic in Topic if get_queue_name(topic) == queue_name]
    with open_session() as session:
        for shard in find_due_shards(session, topics, now=get_current_time()):
            enqueue_shard_after_commit(session, shard)


def build_dispatch_task(queue_name: QueueName) -> "Signature[Any]":
    # Each queue dispatches its own shards, so urgent alerts do not depend on the default worker.
    return dispatch_shards.s(queue_name.value).set(queue=queue_name.value)
