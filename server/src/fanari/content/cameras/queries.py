from sqlalchemy.orm import Session

from fanari.content.cameras.models import CameraRow
from fanari.content.cameras.schemas import Camera
from fanari.content.content_row import select_visible_rows


def find_cameras(session: Session) -> list[Camera]:
    statement = select_visible_rows(CameraRow).order_by(CameraRow.name, CameraRow.id)
    return [Camera.from_row(row, online=row.is_watchable) for row in session.scalars(statement)]
