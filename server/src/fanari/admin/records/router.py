"""The same five routes for every record type, each with that type's own models."""

from typing import Annotated

from fastapi import APIRouter, Query

from fanari.admin.editor import CurrentEditor
from fanari.admin.records.api_models import (
    build_draft_model,
    build_page_model,
    build_stored_model,
    describe_row,
)
from fanari.admin.records.editable_types import EDITABLE_TYPES, EditableType
from fanari.admin.records.editing import RecordWriter
from fanari.admin.records.queries import find_row_page, get_row
from fanari.admin.records.schemas import RecordQuery
from fanari.content.record import RecordId
from fanari.core.clock import CurrentTime
from fanari.core.database import open_session
from fanari.core.errors import describe_errors

Version = Annotated[int, Query(description="The version that the editor last read.")]

router = APIRouter(prefix="/records")


def add_record_routes(editable: EditableType) -> None:
    draft_model = build_draft_model(editable.schema)
    stored_model = build_stored_model(editable)
    page_model = build_page_model(stored_model)
    type_name = editable.schema.__name__
    list_path = f"/{editable.record_type}"
    item_path = f"{list_path}/{{record_id}}"

    @router.get(list_path, operation_id=f"list{type_name}Records", response_model=page_model)
    def list_records(query: Annotated[RecordQuery, Query()], now: CurrentTime) -> object:
        with open_session() as session:
            rows, total_count = find_row_page(session, editable, query, now=now)
        return {"items": [describe_row(editable, row) for row in rows], "total_count": total_count}

    @router.get(
        item_path,
        operation_id=f"get{type_name}Record",
        response_model=stored_model,
        responses=describe_errors(404),
    )
    def get_record(record_id: RecordId) -> object:
        with open_session() as session:
            return describe_row(editable, get_row(session, editable.model, record_id))

    @router.post(
        list_path,
        operation_id=f"create{type_name}Record",
        status_code=201,
        response_model=stored_model,
        responses=describe_errors(409),
    )
    def create_record(
        draft: draft_model,  # type: ignore[valid-type]
        editor: CurrentEditor,
        now: CurrentTime,
    ) -> object:
        """Errors: `record_exists`, `read_only_record`, and `outside_region` for an earthquake."""
        with open_session() as session:
            row = RecordWriter(session, editable, editor, now).create_record(draft)
        return describe_row(editable, row)

    @router.put(
        item_path,
        operation_id=f"update{type_name}Record",
        response_model=stored_model,
        responses=describe_errors(404, 409),
    )
    def update_record(
        record_id: RecordId,
        version: Version,
        draft: draft_model,  # type: ignore[valid-type]
        editor: CurrentEditor,
        now: CurrentTime,
    ) -> object:
        """Errors: `stale_version`, and those of creating a record."""
        with open_session() as session:
            writer = RecordWriter(session, editable, editor, now)
            return describe_row(editable, writer.update_record(record_id, draft, version=version))

    @router.delete(
        item_path,
        operation_id=f"delete{type_name}Record",
        status_code=204,
        responses=describe_errors(404, 409),
    )
    def delete_record(
        record_id: RecordId, version: Version, editor: CurrentEditor, now: CurrentTime
    ) -> None:
        """Errors: `stale_version`, `read_only_record`."""
        with open_session() as session:
            RecordWriter(session, editable, editor, now).delete_record(record_id, version=version)


for editable_type in EDITABLE_TYPES:
    add_record_routes(editable_type)
