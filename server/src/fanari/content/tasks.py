from datetime import timedelta

from fanari.content.articles.ranking import expire_priorities
from fanari.content.locking import lock_record_type
from fanari.content.record_type import RecordType
from fanari.core.change_events import publish_change_after_commit
from fanari.core.clock import get_current_time
from fanari.core.database import open_session
from fanari.core.task_queue import celery_app, schedule_periodic_task


@celery_app.task
def expire_article_priorities() -> None:
    with open_session() as session:
        # A poll updates the same rows in another order, which could deadlock.
        lock_record_type(session, RecordType.ARTICLES)
        if expire_priorities(session, now=get_current_time()):
            publish_change_after_commit(session, RecordType.ARTICLES)


schedule_periodic_task(expire_article_priorities.s(), timedelta(minutes=1))
