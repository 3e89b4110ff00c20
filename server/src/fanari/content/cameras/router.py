from fastapi import APIRouter

from fanari.content.cameras.queries import find_cameras
from fanari.content.cameras.schemas import Camera
from fanari.core.database import open_session

router = APIRouter(tags=["cameras"])


@router.get("/cameras")
def list_cameras() -> list[Camera]:
    """`online` is false if the source, an editor or the playlist check says so."""
    with open_session() as session:
        return find_cameras(session)
