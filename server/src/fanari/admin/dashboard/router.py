from fastapi import APIRouter

from fanari.admin.dashboard.queries import build_dashboard
from fanari.admin.dashboard.schemas import Dashboard
from fanari.core.clock import CurrentTime
from fanari.core.database import open_session

router = APIRouter()


@router.get("/dashboard")
def get_dashboard(now: CurrentTime) -> Dashboard:
    with open_session() as session:
        return build_dashboard(session, now=now)
