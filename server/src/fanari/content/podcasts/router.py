from fastapi import APIRouter

from fanari.content.podcasts.queries import find_episodes, find_podcasts
from fanari.content.podcasts.schemas import Podcast, PodcastEpisode
from fanari.content.record import RecordId
from fanari.core.database import open_session
from fanari.core.errors import NotFoundError, describe_errors

router = APIRouter(tags=["podcasts"])


@router.get("/podcasts")
def list_podcasts() -> list[Podcast]:
    """Every show, the one with the newest episode first."""
    with open_session() as session:
        return find_podcasts(session)


@router.get("/podcasts/{podcast_id}/episodes", responses=describe_errors(404))
def list_podcast_episodes(podcast_id: RecordId) -> list[PodcastEpisode]:
    with open_session() as session:
        episodes = find_episodes(session, podcast_id)
    if not episodes:
        raise NotFoundError("podcast", podcast_id)
    return episodes
