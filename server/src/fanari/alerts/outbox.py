from collections.abc import Iterable
from dataclasses import asdict
from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from fanari.alerts.drafts import AlertDraft
from fanari.alerts.fan_out.shards import create_shards
from fanari.alerts.fan_out.tasks import build_dispatch_task, get_queue_name
from fanari.alerts.models import AlertRow
from fanari.alerts.rules import should_deliver_quietly
from fanari.core.task_queue import enqueue_after_commit


def add_alerts(session: Session, drafts: Iterable[AlertDraft], *, now: datetime) -> list[str]:
    """Store alerts and their fan-outs in the caller's transaction, and return the new ids.

    A draft is skipped if an alert with its id exists.
    """
    alerts: list[AlertRow] = []
    for draft in drafts:
        is_quiet = should_deliver_quietly(draft.topic, is_first_of_write=not alerts, now=now)
        alert = session.scalar(
            insert(AlertRow)
            .values(**asdict(draft), is_quiet=is_quiet, created_at=now)
            .on_conflict_do_nothing()
            .returning(AlertRow)
        )
        if alert:
            create_shards(session, alert)
            alerts.append(alert)

    for queue_name in {get_queue_name(alert.topic) for alert in alerts}:
        enqueue_after_commit(session, build_dispatch_task(queue_name))
    return [alert.id for alert in alerts]
