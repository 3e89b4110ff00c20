from typing import Annotated

from fastapi import APIRouter, Query

from fanari.admin.editor import CurrentEditor
from fanari.admin.top_beaches.publishing import build_alert_preview, build_draft, publish_list
from fanari.admin.top_beaches.schemas import (
    TopBeachAlertPreview,
    TopBeachesDraft,
    TopBeachesPublication,
)
from fanari.content.record import RecordId
from fanari.core.clock import CurrentTime
from fanari.core.database import open_session
from fanari.core.errors import describe_errors
from fanari.core.schemas import IslandDate

router = APIRouter(prefix="/top-beaches/{list_date}")


@router.get("")
def get_top_beaches_draft(list_date: IslandDate) -> TopBeachesDraft:
    with open_session() as session:
        return build_draft(session, list_date)


@router.get("/alert")
def preview_top_beach_alert(
    list_date: IslandDate,
    beach_id: Annotated[RecordId, Query(alias="beachId", description="The beach at rank 1.")],
    now: CurrentTime,
) -> TopBeachAlertPreview:
    with open_session() as session:
        return build_alert_preview(session, list_date, beach_id, now=now)


@router.put("", responses=describe_errors(409))
def publish_top_beaches(
    list_date: IslandDate,
    publication: TopBeachesPublication,
    editor: CurrentEditor,
    now: CurrentTime,
) -> TopBeachesDraft:
    """Saves all ten or none.

    Errors: `stale_version`, `read_only_record`, `unknown_beach`, `date_in_past`.
    """
    with open_session() as session:
        publish_list(session, list_date, publication, origin=editor, now=now)
    with open_session() as session:
        return build_draft(session, list_date)
