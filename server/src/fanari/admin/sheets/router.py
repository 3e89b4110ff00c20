from dataclasses import replace
from typing import Annotated

from fastapi import APIRouter, Query, Response, UploadFile

from fanari.admin.editor import CurrentEditor
from fanari.admin.sheets.importing import build_preview, read_uploaded_sheet, save_sheet
from fanari.admin.sheets.schemas import SheetColumn, SheetCounts, SheetPreview, SheetType
from fanari.admin.uploads.limits import FileSizeLimit
from fanari.content.record_type import RecordType
from fanari.core.clock import CurrentTime
from fanari.core.database import open_session
from fanari.core.errors import describe_errors
from fanari.ingest.formats.sheet.layouts import SHEET_LAYOUTS
from fanari.ingest.formats.sheet.limits import MAX_SHEET_MEGABYTES

SHEET_LIMIT = FileSizeLimit(MAX_SHEET_MEGABYTES)
XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
XLSX_CONTENT = {XLSX_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}

router = APIRouter(prefix="/sheets/{sheet_type}")


@router.get("/columns")
def list_sheet_columns(sheet_type: SheetType) -> list[SheetColumn]:
    columns = SHEET_LAYOUTS[RecordType(sheet_type)].columns
    return [SheetColumn.model_validate(column) for column in columns]


@router.get("/template", response_class=Response, responses={200: {"content": XLSX_CONTENT}})
def download_sheet_template(sheet_type: SheetType) -> Response:
    # openpyxl is slow to import, and most processes never write a workbook.
    from fanari.admin.sheets.template import build_template

    return Response(
        build_template(RecordType(sheet_type)),
        media_type=XLSX_MEDIA_TYPE,
        headers={"Content-Disposition": f'attachment; filename="fanari-{sheet_type}.xlsx"'},
    )


@router.post("/preview", responses=describe_errors(413), max_body_size=SHEET_LIMIT.max_body_bytes)
def preview_sheet(sheet_type: SheetType, file: UploadFile, now: CurrentTime) -> SheetPreview:
    """Takes a CSV or XLSX file of up to 5 MB and 5,000 rows, and saves nothing."""
    record_type = RecordType(sheet_type)
    sheet = read_uploaded_sheet(SHEET_LIMIT.read_file(file), record_type, now=now)
    with open_session() as session:
        return build_preview(session, record_type, sheet, now=now)


@router.post(
    "/import", responses=describe_errors(409, 413), max_body_size=SHEET_LIMIT.max_body_bytes
)
def import_sheet(
    sheet_type: SheetType,
    file: UploadFile,
    editor: CurrentEditor,
    now: CurrentTime,
    should_alert: Annotated[
        bool, Query(alias="shouldAlert", description="Whether new events are announced.")
    ] = False,
) -> SheetCounts:
    """Saves every row or none. Errors: `sheet_has_problems`, `read_only_record`."""
    record_type = RecordType(sheet_type)
    sheet = read_uploaded_sheet(SHEET_LIMIT.read_file(file), record_type, now=now)
    origin = replace(editor, should_alert=should_alert)
    with open_session() as session:
        return save_sheet(session, record_type, sheet, origin=origin, now=now)
