from datetime import datetime

from sqlalchemy import Computed
from sqlalchemy.orm import Mapped, mapped_column

from fanari.content.content_row import ContentRow


class PodcastEpisodeRow(ContentRow):
    __tablename__ = "podcast_episodes"

    show_title: Mapped[str]
    title: Mapped[str]
    audio_url: Mapped[str]
    duration_sec: Mapped[int | None]
    published_at: Mapped[datetime]
    image_url: Mapped[str | None]

    podcast_id: Mapped[str] = mapped_column(Computed("md5(show_title)", persisted=True), index=True)
