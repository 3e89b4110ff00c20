from datetime import datetime

from sqlalchemy.orm import Session

from fanari.admin.dashboard.schemas import Dashboard, FailingSource, OfflineCamera, TopicSubscribers
from fanari.alerts.queries import find_alert_reports
from fanari.content.beaches.queries import find_latest_ranking
from fanari.content.cameras.models import CameraRow
from fanari.content.content_row import select_visible_rows
from fanari.core.island_time import get_island_date
from fanari.ingest.sources import find_sources
from fanari.push.schemas import PushPlatform
from fanari.push.settings import get_push_settings
from fanari.push.subscriptions import count_subscribers_by_topic

RECENT_ALERT_COUNT = 20


def find_offline_cameras(session: Session) -> list[OfflineCamera]:
    cameras = session.scalars(select_visible_rows(CameraRow).order_by(CameraRow.name))
    return [OfflineCamera.model_validate(camera) for camera in cameras if not camera.is_watchable]


def find_failing_sources(session: Session) -> list[FailingSource]:
    sources = find_sources(session)
    return [FailingSource.model_validate(source) for source in sources if source.failing_since]


def build_dashboard(session: Session, *, now: datetime) -> Dashboard:
    today = get_island_date(now)
    ranking = find_latest_ranking(session, up_to=today)
    configured_platforms = get_push_settings().list_configured_platforms()
    return Dashboard(
        today=today,
        has_top_beaches_today=any(rank.date == today for rank in ranking),
        failing_sources=find_failing_sources(session),
        offline_cameras=find_offline_cameras(session),
        unconfigured_push_platforms=[
            platform for platform in PushPlatform if platform not in configured_platforms
        ],
        subscribers=[
            TopicSubscribers(topic=topic, subscriber_count=count)
            for topic, count in count_subscribers_by_topic(session).items()
        ],
        recent_alerts=find_alert_reports(session, now=now, limit=RECENT_ALERT_COUNT),
    )
