"""Writes and reads the database at DATABASE_URL. The push benchmark uses this too."""

from sqlalchemy import text

from fanari.alerts.queries import find_alert_reports
from fanari.alerts.schemas import AlertReport
from fanari.content.quakes.schemas import Quake
from fanari.content.record import Record
from fanari.content.record_type import RecordType
from fanari.core.clock import get_current_time
from fanari.core.database import Base, open_session
from fanari.ingest.batch import RecordBatch
from fanari.ingest.origin import EditorOrigin
from fanari.ingest.save_records import save_records
from fanari.push.topics import Topic
from server.tests.support.processes import wait_until

# Tokens have the lengths of real ones, and the platforms are in random order.
INSERT_SUBSCRIPTIONS = text("""
    INSERT INTO push_subscriptions (token, platform, topics, confirmed_on)
    SELECT
        CASE WHEN number <= :unregistered_count THEN 'fault-unregistered-' ELSE '' END
            || repeat(md5(:topic || number), CASE number % 2 WHEN 0 THEN 2 ELSE 5 END),
        CASE number % 2 WHEN 0 THEN 'ios' ELSE 'android' END,
        ARRAY[:topic],
        current_date
    FROM generate_series(1, CAST(:token_count AS integer)) AS number
    ORDER BY random()
""")


def insert_subscriptions(
    token_count: int, *, topic: Topic = Topic.QUAKES, unregistered_count: int = 0
) -> None:
    """Subscribe `token_count` devices, half on each platform."""
    counts = {"token_count": token_count, "unregistered_count": unregistered_count}
    with open_session() as session:
        session.execute(INSERT_SUBSCRIPTIONS, {"topic": topic.value, **counts})
        session.execute(text("ANALYZE push_subscriptions"))


def empty_tables() -> None:
    with open_session() as session:
        session.execute(text(f"TRUNCATE {', '.join(Base.metadata.tables)}"))


def publish_record(record_type: RecordType, record: Record) -> None:
    origin = EditorOrigin("editor@example.com")
    with open_session() as session:
        batch = RecordBatch(records=[record])
        save_records(session, record_type, batch, origin=origin, now=get_current_time())


def publish_quake() -> None:
    quake = Quake(
        id="q1",
        magnitude=4.3,
        lat=38.3,
        lon=20.3,
        depth_km=9,
        place="North-west of Lixouri",
        occurred_at=get_current_time(),
    )
    publish_record(RecordType.QUAKES, quake)


def load_latest_report() -> AlertReport:
    with open_session() as session:
        return find_alert_reports(session, now=get_current_time(), limit=1)[0]


def wait_for_delivery(timeout_seconds: float = 120) -> AlertReport:
    """Wait until the latest alert has no batch or retry left."""
    wait_until(lambda: not load_latest_report().is_sending, timeout_seconds)
    return load_latest_report()
