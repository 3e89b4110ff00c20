from datetime import timedelta

from fanari.alerts.fan_out.tasks import resume_fan_outs
from fanari.alerts.triggers import create_time_based_alerts
from fanari.core.clock import get_current_time
from fanari.core.database import open_session
from fanari.core.task_queue import QueueName, celery_app, schedule_periodic_task


@celery_app.task
def create_due_alerts() -> None:
    with open_session() as session:
        create_time_based_alerts(session, now=get_current_time())


schedule_periodic_task(create_due_alerts.s(), timedelta(seconds=10))

# Each queue resumes its own shards, so urgent alerts do not depend on the default worker.
for queue_name in QueueName:
    resume_task = resume_fan_outs.s(queue_name.value).set(queue=queue_name.value)
    schedule_periodic_task(resume_task, timedelta(seconds=2))
