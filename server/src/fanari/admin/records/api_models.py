"""Derives each record type's request and response models from its one schema."""

from dataclasses import dataclass
from typing import Any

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


@dataclass(frozen=True)
class ApiModels:
    draft: type[Record]
    stored: type[StoredRecord]
    page: type[ApiModel]


def build_api_models(editable: EditableType) -> ApiModels:
    schema = editable.schema
    # A subclass keeps the schema's validators, and these overrides remove a field from it.
    removed_fields: dict[str, Any] = {
        name: (SkipJsonSchema[Any], Field(default=None, exclude=True))
        for name in schema.model_fields
        if name in ASSIGNED_FIELDS
    }
    draft = create_model(f"{schema.__name__}Draft", __base__=schema, **removed_fields)
    stored: Any = create_model(
        f"Stored{schema.__name__}", __base__=editable.state_schema, record=schema
    )
    page = create_model(
        f"{stored.__name__}Page", __base__=ApiModel, items=list[stored], total_count=int
    )
    return ApiModels(draft, stored, page)


def describe_row(editable: EditableType, row: ContentRow) -> dict[str, object]:
    """Return the fields of the type's `stored` model."""
    derived_values = {
        "record": editable.schema.model_validate(row),
        "insecure_url_fields": [
            to_camel(name)
            for name in sorted(MEDIA_FIELDS)
            if (getattr(row, name, None) or "").startswith("http://")
        ],
    }
    column_names = editable.state_schema.model_fields.keys() - derived_values.keys()
    return {name: getattr(row, name) for name in column_names} | derived_values
