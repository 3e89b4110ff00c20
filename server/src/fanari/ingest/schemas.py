from datetime import datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    ConfigDict,
    Field,
    HttpUrl,
    ValidationInfo,
    field_validator,
)

from fanari.content.record_type import RecordType
from fanari.core.http_client import FetchErrorCode
from fanari.core.schemas import ApiModel, RequiredText
from fanari.ingest.batch import SkippedItem
from fanari.ingest.format_name import FormatName
from fanari.ingest.source_formats import SOURCE_FORMATS

MAX_INTERVAL_SECONDS = 24 * 60 * 60


def normalize_source_url(url: str) -> str:
    return str(HttpUrl(url))


SourceUrl = Annotated[str, AfterValidator(normalize_source_url)]
IntervalSeconds = Annotated[int, Field(ge=1, le=MAX_INTERVAL_SECONDS)]


class SourceDefinition(ApiModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    record_type: RecordType
    format: FormatName
    url: SourceUrl = Field(repr=False)
    options: dict[str, RequiredText] = Field(default_factory=dict)
    interval_seconds: IntervalSeconds | None = Field(
        default=None, description="Null for the default of the record type."
    )

    @field_validator("format")
    @classmethod
    def validate_format(cls, format_name: FormatName, info: ValidationInfo) -> FormatName:
        if "record_type" in info.data:
            SOURCE_FORMATS[format_name].validate_record_type(info.data["record_type"])
        return format_name

    @field_validator("options")
    @classmethod
    def validate_options(cls, options: dict[str, str], info: ValidationInfo) -> dict[str, str]:
        if "format" in info.data:
            SOURCE_FORMATS[info.data["format"]].validate_options(options)
        return options


class SourceStatus(ApiModel):
    id: int
    record_type: RecordType
    format: FormatName
    display_url: str = Field(description="The URL without its credentials.")
    options: dict[str, str]
    interval_seconds: int
    next_poll_at: datetime
    last_success_at: datetime | None
    last_error_at: datetime | None
    last_error_code: FetchErrorCode | None
    last_error: str | None
    failing_since: datetime | None = Field(description="Null while the source is healthy.")
    skipped_items: list[SkippedItem]
