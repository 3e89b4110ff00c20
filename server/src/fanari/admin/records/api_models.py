"""Derives each record type's request and response models from its one schema."""

from typing import Annotated, Any, TypeAlias

from pydantic import Field, create_model
from pydantic.alias_generators import to_camel
from pydantic.json_schema import SkipJsonSchema

from fanari.admin.records.editable_types import EditableType
from fanari.admin.records.editing import ASSIGNED_FIELDS
from fanari.admin.records.schemas import StoredRecord
from fanari.content.content_row import ContentRow
from fanari.content.record import Record
from fanari.core.schemas import ApiModel
from fanari.ingest.formats.parsing import MEDIA_FIELDS

RemovedField: TypeAlias = Annotated[SkipJsonSchema[Any], Field(default=None, exclude=True)]


def build_draft_model(schema: type[Record]) -> type[Record]:
    # A subclass keeps the schema's validators, and these overrides remove fields from it.
    removed_fields: dict[str, Any] = {
        name: RemovedField for name in schema.model_fields if name in ASSIGNED_FIELDS
    }
    return create_model(f"{schema.__name__}Draft", __base__=schema, **removed_fields)


def build_stored_model(editable: EditableType) -> type[StoredRecord]:
    schema = editable.schema
    return create_model(f"Stored{schema.__name__}", __base__=editable.state_schema, record=schema)


def build_page_model(stored_model: Any) -> type[ApiModel]:
    name = f"{stored_model.__name__}Page"
    return create_model(name, __base__=ApiModel, items=list[stored_model], total_count=int)


def describe_row(editable: EditableType, row: ContentRow) -> dict[str, object]:
    """Return the fields of the model that `build_stored_model` builds."""
    derived_values = {
        "record": editable.schema.from_row(row),
        "insecure_url_fields": [
            to_camel(name)
            for name in sorted(MEDIA_FIELDS)
            if (getattr(row, name, None) or "").startswith("http://")
        ],
    }
    column_names = editable.state_schema.model_fields.keys() - derived_values.keys()
    return {name: getattr(row, name) for name in column_names} | derived_values
