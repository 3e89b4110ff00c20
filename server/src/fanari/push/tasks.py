from datetime import timedelta

from fanari.core.clock import get_current_time
from fanari.core.database import open_session
from fanari.core.island_time import get_island_date
from fanari.core.task_queue import celery_app, schedule_periodic_task
from fanari.push.subscriptions import delete_unconfirmed_subscriptions


@celery_app.task
def expire_subscriptions() -> None:
    with open_session() as session:
        delete_unconfirmed_subscriptions(session, today=get_island_date(get_current_time()))


schedule_periodic_task(expire_subscriptions.s(), timedelta(hours=1))
