from datetime import date

from pydantic import Field

from fanari.alerts.schemas import AlertReport
from fanari.content.record_type import RecordType
from fanari.core.http_client import FetchErrorCode
from fanari.core.schemas import ApiModel, UtcDateTime
from fanari.push.schemas import PushPlatform
from fanari.push.topics import Topic


class FailingSource(ApiModel):
    """Editors see this too, so it has no URL."""

    id: int
    record_type: RecordType
    failing_since: UtcDateTime
    last_error_code: FetchErrorCode | None


class OfflineCamera(ApiModel):
    id: str
    name: str
    is_flagged_offline: bool


class TopicSubscribers(ApiModel):
    topic: Topic
    subscriber_count: int


class Dashboard(ApiModel):
    today: date
    has_top_beaches_today: bool
    failing_sources: list[FailingSource]
    offline_cameras: list[OfflineCamera]
    unconfigured_push_platforms: list[PushPlatform] = Field(
        description="Platforms without credentials, whose phones get no alert."
    )
    subscribers: list[TopicSubscribers]
    recent_alerts: list[AlertReport]
