from sqlalchemy import select

from fanari.alerts.models import AlertRow
from fanari.alerts.triggers import create_time_based_alerts
from fanari.content.content_types import CONTENT_TYPES
from fanari.core.database import open_session
from fanari.ingest.batch import RecordBatch
from fanari.ingest.save_records import save_records
from tests.builders import NOW
from tests.ingest.helpers import EDITOR

RECORD_TYPES_BY_SCHEMA = {content.schema: name for name, content in CONTENT_TYPES.items()}


def publish_records(*records, now=NOW, origin=EDITOR):
    """Store `records` through the write path."""
    record_type = RECORD_TYPES_BY_SCHEMA[type(records[0])]
    batch = RecordBatch(records=list(records))
    with open_session() as session:
        save_records(session, record_type, batch, origin=origin, now=now)


def run_time_based_rules(now):
    with open_session() as session:
        create_time_based_alerts(session, now=now)


def load_alerts():
    with open_session() as session:
        return list(session.scalars(select(AlertRow).order_by(AlertRow.id)))


def load_alert_ids():
    return [alert.id for alert in load_alerts()]
