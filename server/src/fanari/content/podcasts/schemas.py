from pydantic import Field

from fanari.content.record import IdentifiedRecord
from fanari.core.schemas import ApiModel, PublicUrl, RequiredText, UtcDateTime


class Podcast(ApiModel):
    """The episodes that share a `showTitle`."""

    id: str
    title: str
    image_url: str | None
    episode_count: int


class PodcastEpisode(IdentifiedRecord):
    show_title: RequiredText
    title: RequiredText
    audio_url: PublicUrl
    duration_sec: int | None = Field(default=None, ge=0, le=1_000_000)
    published_at: UtcDateTime
    image_url: PublicUrl | None = None
