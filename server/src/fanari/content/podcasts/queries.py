from sqlalchemy import func
from sqlalchemy.orm import Session

from fanari.content.content_row import select_visible_rows
from fanari.content.podcasts.models import PodcastEpisodeRow
from fanari.content.podcasts.schemas import Podcast, PodcastEpisode


def find_podcasts(session: Session) -> list[Podcast]:
    statement = (
        select_visible_rows(PodcastEpisodeRow)
        .with_only_columns(
            PodcastEpisodeRow.podcast_id.label("id"),
            PodcastEpisodeRow.show_title.label("title"),
            # Episodes without their own image carry the show's cover, so it is the most frequent.
            func.mode().within_group(PodcastEpisodeRow.image_url).label("image_url"),
            func.count().label("episode_count"),
        )
        .group_by(PodcastEpisodeRow.podcast_id, PodcastEpisodeRow.show_title)
        .order_by(func.max(PodcastEpisodeRow.published_at).desc(), PodcastEpisodeRow.show_title)
    )
    return [Podcast.model_validate(row) for row in session.execute(statement)]


def find_episodes(session: Session, podcast_id: str) -> list[PodcastEpisode]:
    statement = (
        select_visible_rows(PodcastEpisodeRow)
        .where(PodcastEpisodeRow.podcast_id == podcast_id)
        .order_by(PodcastEpisodeRow.published_at.desc(), PodcastEpisodeRow.id)
    )
    return [PodcastEpisode.from_row(row) for row in session.scalars(statement)]
