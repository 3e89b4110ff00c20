from datetime import timedelta

from fanari.alerts.fan_out.tasks import build_dispatch_task
from fanari.alerts.triggers import create_time_based_alerts
from fanari.core.clock import get_current_time
from fanari.core.database import open_session
from fanari.core.task_queue import QueueName, celery_app, schedule_periodic_task


@celery_app.task
def create_due_alerts() -> None:
    with open_session() as session:
        create_time_based_alerts(session, now=get_current_time())


schedule_periodic_task(create_due_alerts.s(), timedelta(seconds=10))
for queue_name in QueueName:
    schedule_periodic_task(build_dispatch_task(queue_name), timedelta(seconds=2))
