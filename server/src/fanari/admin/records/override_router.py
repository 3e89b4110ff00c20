"""An editor's decisions about a record of any origin. Polls do not undo them."""

from datetime import datetime, timedelta

from fastapi import APIRouter

from fanari.admin.editor import CurrentEditor
from fanari.admin.records.queries import get_row
from fanari.admin.records.schemas import ArticlePromotion, CameraOfflineFlag, RecordVisibility
from fanari.alerts.previews import preview_breaking_alert
from fanari.alerts.schemas import BreakingAlertPreview
from fanari.content.articles.models import ArticleRow
from fanari.content.content_row import get_visible_row
from fanari.content.content_types import CONTENT_TYPES
from fanari.content.record import RecordId
from fanari.content.record_type import RecordType
from fanari.core.clock import CurrentTime
from fanari.core.database import open_session
from fanari.core.errors import describe_errors
from fanari.ingest.origin import EditorOrigin
from fanari.ingest.save_records import apply_override

router = APIRouter(prefix="/records", responses=describe_errors(404))


def save_override(
    record_type: RecordType, record_id: str, editor: EditorOrigin, now: datetime, **values: object
) -> None:
    with open_session() as session:
        row = get_row(session, CONTENT_TYPES[record_type].model, record_id)
        apply_override(session, record_type, row.id, values, origin=editor, now=now)


@router.put("/{record_type}/{record_id}/visibility", status_code=204)
def set_record_visibility(
    record_type: RecordType,
    record_id: RecordId,
    visibility: RecordVisibility,
    editor: CurrentEditor,
    now: CurrentTime,
) -> None:
    save_override(record_type, record_id, editor, now, is_hidden=visibility.is_hidden)


@router.put("/cameras/{record_id}/offline-flag", status_code=204)
def set_camera_offline_flag(
    record_id: RecordId, flag: CameraOfflineFlag, editor: CurrentEditor, now: CurrentTime
) -> None:
    save_override(
        RecordType.CAMERAS, record_id, editor, now, is_flagged_offline=flag.is_flagged_offline
    )


@router.put("/articles/{record_id}/promotion", status_code=204)
def promote_article(
    record_id: RecordId, promotion: ArticlePromotion, editor: CurrentEditor, now: CurrentTime
) -> None:
    save_override(
        RecordType.ARTICLES,
        record_id,
        editor,
        now,
        promotion_priority=promotion.priority,
        promoted_until=now + timedelta(hours=promotion.duration_hours),
    )


@router.delete("/articles/{record_id}/promotion", status_code=204)
def end_article_promotion(record_id: RecordId, editor: CurrentEditor, now: CurrentTime) -> None:
    save_override(
        RecordType.ARTICLES, record_id, editor, now, promotion_priority=None, promoted_until=None
    )


@router.get("/articles/{record_id}/breaking")
def preview_breaking_news(record_id: RecordId, now: CurrentTime) -> BreakingAlertPreview:
    with open_session() as session:
        return preview_breaking_alert(session, record_id, now=now)


@router.put("/articles/{record_id}/breaking")
def confirm_breaking_news(
    record_id: RecordId, editor: CurrentEditor, now: CurrentTime
) -> BreakingAlertPreview:
    """Marks the article as breaking and sends its alert. An article alerts at most once."""
    with open_session() as session:
        article = get_visible_row(session, ArticleRow, record_id)
        values = {"breaking_confirmed_at": now}
        apply_override(session, RecordType.ARTICLES, article.id, values, origin=editor, now=now)
        return preview_breaking_alert(session, article.id, now=now)


@router.delete("/articles/{record_id}/breaking", status_code=204)
def end_breaking_news(record_id: RecordId, editor: CurrentEditor, now: CurrentTime) -> None:
    """Removes an editor's breaking mark. An alert that was sent cannot be recalled."""
    save_override(RecordType.ARTICLES, record_id, editor, now, breaking_confirmed_at=None)
