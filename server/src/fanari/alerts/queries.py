from datetime import datetime, timedelta

from sqlalchemy import Select, exists, select
from sqlalchemy.orm import Session

from fanari.alerts.models import AlertRow, ShardRow
from fanari.alerts.schemas import Alert, AlertReport

RECENT_PERIOD = timedelta(days=7)


def select_recent_alerts(now: datetime) -> Select[tuple[AlertRow]]:
    return (
        select(AlertRow)
        .where(AlertRow.created_at >= now - RECENT_PERIOD)
        .order_by(AlertRow.created_at.desc(), AlertRow.id)
    )


def find_recent_alerts(session: Session, *, now: datetime) -> list[Alert]:
    return [Alert.model_validate(row) for row in session.scalars(select_recent_alerts(now))]


def find_alert_reports(session: Session, *, now: datetime, limit: int) -> list[AlertReport]:
    is_sending = exists().where(ShardRow.alert_id == AlertRow.id).label("is_sending")
    statement = select_recent_alerts(now).with_only_columns(AlertRow.__table__, is_sending)
    return [AlertReport.model_validate(row) for row in session.execute(statement.limit(limit))]
