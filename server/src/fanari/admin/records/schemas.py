from datetime import timedelta

from pydantic import Field

from fanari.content.articles.ranking import (
    BREAKING_PRIORITY,
    DEFAULT_PROMOTION_DURATION,
    DEFAULT_PROMOTION_PRIORITY,
)
from fanari.core.schemas import ApiModel, PageNumber, ShortText, UtcDateTime

MAX_PROMOTION_HOURS = 30 * 24


class StoredRecord(ApiModel):
    """What the back office knows about a record. Each type adds the typed field `record`."""

    id: str = Field(description="The `record_id` of the other operations.")
    version: int = Field(description="Send it back with an edit or a deletion.")
    source_id: int | None = Field(description="If set, the record is read-only.")
    is_hidden: bool
    changed_at: UtcDateTime
    changed_by: str | None = Field(description="An editor's email address. Null for a source.")
    insecure_url_fields: list[str] = Field(
        description="Media fields with an http:// URL, which the app cannot load."
    )


class StoredArticleState(StoredRecord):
    is_breaking_active: bool = Field(description="Whether the app now shows it as breaking.")
    breaking_confirmed_at: UtcDateTime | None
    promotion_priority: int | None
    promoted_until: UtcDateTime | None
    effective_priority: int = Field(description="The priority by which the app now orders it.")


class StoredCameraState(StoredRecord):
    is_flagged_offline: bool = Field(description="Set by an editor.")
    is_stream_down: bool = Field(description="Set by the server's playlist check.")
    is_watchable: bool


class RecordQuery(ApiModel):
    search: ShortText = Field(default="", description="Words to find, ignoring case and accents.")
    page: PageNumber = 1
    size: int = Field(default=25, ge=1, le=200)


class RecordVisibility(ApiModel):
    is_hidden: bool


class CameraOfflineFlag(ApiModel):
    is_flagged_offline: bool


class ArticlePromotion(ApiModel):
    priority: int = Field(default=DEFAULT_PROMOTION_PRIORITY, ge=1, le=BREAKING_PRIORITY)
    duration_hours: int = Field(
        default=DEFAULT_PROMOTION_DURATION // timedelta(hours=1), ge=1, le=MAX_PROMOTION_HOURS
    )
