from fastapi import APIRouter

from fanari.content.content_row import get_visible_row
from fanari.content.events.models import EventRow
from fanari.content.events.queries import find_upcoming_events
from fanari.content.events.schemas import Event
from fanari.content.record import RecordId
from fanari.core.clock import CurrentTime
from fanari.core.database import open_session
from fanari.core.errors import describe_errors

router = APIRouter(tags=["events"])


@router.get("/events")
def list_events(now: CurrentTime) -> list[Event]:
    """Upcoming events, today's all-day events and those of the last 3 hours, by start time."""
    with open_session() as session:
        return find_upcoming_events(session, now=now)


@router.get("/events/{event_id}", responses=describe_errors(404))
def get_event(event_id: RecordId) -> Event:
    """Answers for past events too. A 404 means that the event was removed."""
    with open_session() as session:
        return Event.from_row(get_visible_row(session, EventRow, event_id))
