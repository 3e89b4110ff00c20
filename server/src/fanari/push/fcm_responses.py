from datetime import datetime, timedelta
from email.utils import parsedate_to_datetime

import pyqwest
from pydantic import Field, ValidationError

from fanari.core.schemas import ApiModel
from fanari.push.sender import SENT, SendOutcome, SendResult

DEFAULT_THROTTLED_RETRY_DELAY = timedelta(seconds=60)
MIN_SERVER_ERROR_RETRY_DELAY = timedelta(seconds=10)
# No alert is valid for longer.
MAX_RETRY_AFTER = timedelta(days=28)
ERROR_CODE_PATTERN = r"^[A-Z_]{1,40}$"

ACCESS_TOKEN_REFUSED = SendResult(
    SendOutcome.RETRYABLE, "UNAUTHENTICATED", MIN_SERVER_ERROR_RETRY_DELAY
)


class FieldViolation(ApiModel):
    field: str = ""


class ErrorDetail(ApiModel):
    error_code: str | None = Field(default=None, pattern=ERROR_CODE_PATTERN)
    field_violations: list[FieldViolation] = Field(default_factory=list)


class FcmError(ApiModel):
    status: str | None = Field(default=None, pattern=ERROR_CODE_PATTERN)
    details: list[ErrorDetail] = Field(default_factory=list)

    def get_error_code(self) -> str | None:
        return next((item.error_code for item in self.details if item.error_code), self.status)

    def list_invalid_fields(self) -> list[str]:
        return [violation.field for item in self.details for violation in item.field_violations]


class ErrorBody(ApiModel):
    error: FcmError


def classify_response(response: pyqwest.FullResponse, *, now: datetime) -> SendResult:
    if response.status == 200:
        return SENT
    error = parse_error(response)
    error_code = error.get_error_code() or f"HTTP {response.status}"
    if error_code == "UNREGISTERED" or "message.token" in error.list_invalid_fields():
        return SendResult(SendOutcome.UNREGISTERED, error_code)
    if error_code == "UNAUTHENTICATED":
        return ACCESS_TOKEN_REFUSED

    retry_after = parse_retry_after(response.headers.get("retry-after", ""), now=now)
    if response.status == 429:
        delay = retry_after or DEFAULT_THROTTLED_RETRY_DELAY
        return SendResult(SendOutcome.RETRYABLE, error_code, delay)
    if response.status >= 500:
        delay = max(retry_after, MIN_SERVER_ERROR_RETRY_DELAY)
        return SendResult(SendOutcome.RETRYABLE, error_code, delay)
    return SendResult(SendOutcome.REJECTED, error_code)


def parse_error(response: pyqwest.FullResponse) -> FcmError:
    try:
        return ErrorBody.model_validate_json(response.content).error
    except ValidationError:
        return FcmError()


def parse_retry_after(value: str, *, now: datetime) -> timedelta:
    """Parse seconds or an HTTP date. Returns zero for any other value and for a past date."""
    try:
        if value.isdecimal():
            delay = timedelta(seconds=int(value))
        else:
            delay = parsedate_to_datetime(value) - now
    except (ValueError, TypeError, OverflowError):
        return timedelta(0)
    return min(max(delay, timedelta(0)), MAX_RETRY_AFTER)
