from dataclasses import asdict
from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from fanari.alerts.drafts import AlertDraft
from fanari.alerts.fan_out.shards import create_shards
from fanari.alerts.fan_out.tasks import enqueue_shard_after_commit
from fanari.alerts.models import AlertRow
from fanari.alerts.rules import should_deliver_quietly


def add_alert(
    session: Session, draft: AlertDraft, *, now: datetime, is_quiet: bool = False
) -> bool:
    """Store the alert and its fan-out in the caller's transaction.

    Returns False, and stores nothing, if an alert with the draft's id exists.
    """
    is_quiet = is_quiet or should_deliver_quietly(draft.topic, now=now)
    alert = session.scalar(
        insert(AlertRow)
        .values(**asdict(draft), is_quiet=is_quiet, created_at=now)
        .on_conflict_do_nothing()
        .returning(AlertRow)
    )
    if alert is None:
        return False
    for shard in create_shards(session, alert):
        enqueue_shard_after_commit(session, shard)
    return True
