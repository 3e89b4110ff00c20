from pydantic import Field

from fanari.core.schemas import ApiModel, UtcDateTime
from fanari.push.topics import Topic


class Alert(ApiModel):
    id: str
    topic: Topic
    title: str
    body: str
    path: str = Field(description="The screen that the alert opens, such as /quakes/q43.")
    created_at: UtcDateTime


class AlertReport(Alert):
    sent_count: int = Field(description="Notifications that APNs or FCM accepted.")
    failed_count: int = Field(description="Notifications refused, or unsent at the expiry.")
    unregistered_count: int = Field(description="Tokens deleted because the app was removed.")
    last_error: str | None = Field(description="A platform and error code: ios: BadDeviceToken.")
    is_sending: bool


class BreakingAlertPreview(ApiModel):
    title: str
    body: str
    recipient_count: int
    sent_at: UtcDateTime | None = Field(description="Set if the article has had its one alert.")
