from datetime import datetime, timedelta

from sqlalchemy import delete

from fanari.admin.models import AttemptCounterRow, StaffSessionRow
from fanari.admin.settings import find_backoffice_config
from fanari.admin.sources.outage_mail import send_outage_mails
from fanari.admin.staff.authentication import SESSION_LIFETIME
from fanari.core.clock import get_current_time
from fanari.core.database import open_session
from fanari.core.task_queue import celery_app, schedule_periodic_task


def delete_expired_rows(*, now: datetime) -> None:
    session_start = StaffSessionRow.__table__.columns["created_at"]
    with open_session() as session:
        session.execute(delete(StaffSessionRow).where(session_start < now - SESSION_LIFETIME))
        session.execute(delete(AttemptCounterRow).where(AttemptCounterRow.expires_at <= now))


@celery_app.task
def purge_sessions_and_counters() -> None:
    delete_expired_rows(now=get_current_time())


@celery_app.task
def report_source_outages() -> None:
    if find_backoffice_config():
        send_outage_mails(now=get_current_time())


schedule_periodic_task(purge_sessions_and_counters.s(), timedelta(minutes=10))
schedule_periodic_task(report_source_outages.s(), timedelta(minutes=1))
