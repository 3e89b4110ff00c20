from fastapi import APIRouter

from fanari.alerts.queries import find_recent_alerts
from fanari.alerts.schemas import Alert
from fanari.core.clock import CurrentTime
from fanari.core.database import open_session

router = APIRouter(tags=["alerts"])


@router.get("/alerts")
def list_alerts(now: CurrentTime) -> list[Alert]:
    """The alerts of the last 7 days, newest first."""
    with open_session() as session:
        return find_recent_alerts(session, now=now)
