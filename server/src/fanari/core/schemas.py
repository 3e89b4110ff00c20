"""The base class and field types of every JSON body."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    HttpUrl,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

MIN_YEAR = 1900
MAX_YEAR = 2200
MAX_HTML_LENGTH = 500_000


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def remove_null_characters(value: object) -> object:
    """PostgreSQL cannot store U+0000 in text."""
    return value.replace("\x00", "") if isinstance(value, str) else value


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise PydanticCustomError(
            "year_out_of_range",
            "year must be from {min_year} to {max_year}, not {year}",
            {"min_year": MIN_YEAR, "max_year": MAX_YEAR, "year": value.year},
        )
    return value


def convert_to_utc(value: datetime) -> datetime:
    # The first check prevents an overflow, and the conversion can then change the year.
    validate_year(value)
    utc_value = value.astimezone(UTC)
    validate_year(utc_value)
    return utc_value


def normalize_public_url(value: str) -> str:
    url = HttpUrl(value)
    if url.username or url.password:
        raise PydanticCustomError(
            "url_has_credentials", "a published URL must not contain credentials"
        )
    # HttpUrl limits the length of its input, which percent-encoding can multiply.
    return str(HttpUrl(str(url)))


def limit_length(max_length: int, min_length: int = 0) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


STORABLE_TEXT = BeforeValidator(remove_null_characters)

RequiredText = Annotated[str, limit_length(1000, min_length=1), STORABLE_TEXT]
ShortText = Annotated[str, limit_length(1000), STORABLE_TEXT]
LongText = Annotated[str, limit_length(20_000), STORABLE_TEXT]
HtmlText = Annotated[str, limit_length(MAX_HTML_LENGTH), STORABLE_TEXT]
PublicUrl = Annotated[
    str, AfterValidator(normalize_public_url), Field(json_schema_extra={"pattern": "^https?://"})
]
UtcDateTime = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
IslandDate = Annotated[date, AfterValidator(validate_year)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
PageNumber = Annotated[int, Field(ge=1, le=1_000_000)]
