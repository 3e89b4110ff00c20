from fanari.core.task_queue import celery_app
from fanari.ingest.tasks import enqueue_due_polls


def test_task_scheduled_each_second_waits_10_seconds_for_a_worker():
    entries = celery_app.conf.beat_schedule.values()

    [entry] = [entry for entry in entries if entry["task"] == enqueue_due_polls.name]

    assert (entry["schedule"], entry["options"]["expires"]) == (1, 10)
