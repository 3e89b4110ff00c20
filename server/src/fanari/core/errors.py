"""Turns every failure into the `{"code", "detail"}` body."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from fanari.core.schemas import ApiModel

logger = logging.getLogger(__name__)

# The limits and names that a client needs to word an error in its own language.
ErrorValues = dict[str, str | int | float]


class FieldError(ApiModel):
    field: str
    code: str
    message: str
    values: ErrorValues | None = None


class ErrorResponse(ApiModel):
    code: str
    detail: str
    values: ErrorValues | None = None
    field_errors: list[FieldError] | None = None


class ApiError(HTTPException):
    def __init__(
        self,
        status_code: int,
        code: str,
        detail: str,
        headers: Mapping[str, str] | None = None,
        values: ErrorValues | None = None,
    ) -> None:
        super().__init__(status_code, detail, headers)
        self.code = code
        self.values = values


class NotFoundError(ApiError):
    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(404, "not_found", f"{resource_name} not found (id={resource_id})")


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` argument."""
    return {status_code: {"model": ErrorResponse} for status_code in status_codes}


def build_error_response(
    status_code: int, error: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(error.model_dump(by_alias=True, exclude_none=True), status_code, headers)


def get_error_code(error: HTTPException) -> str:
    if isinstance(error, ApiError):
        return error.code
    if error.status_code == HTTPStatus.NOT_FOUND:
        # The app cancels a reminder on `not_found`, which a wrong API address must not cause.
        return "route_not_found"
    return HTTPStatus(error.status_code).name.lower()


async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    values = error.values if isinstance(error, ApiError) else None
    body = ErrorResponse(code=get_error_code(error), detail=str(error.detail), values=values)
    return build_error_response(error.status_code, body, error.headers)


def get_constraint_values(error: ErrorDetails) -> ErrorValues:
    """Return the limits that the input broke, such as `{"maxLength": 1000}`."""
    return {
        to_camel(name): value
        for name, value in error.get("ctx", {}).items()
        if isinstance(value, str | int | float)
    }


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    field_errors = []
    for item in error.errors():
        location, *field_path = item["loc"]
        field = ".".join(map(str, field_path)) or location
        values = get_constraint_values(item) or None
        field_errors.append(
            FieldError(field=field, code=item["type"], message=item["msg"], values=values)
        )
    detail = "; ".join(f"{item.field}: {item.message}" for item in field_errors)
    body = ErrorResponse(code="invalid_request", detail=detail, field_errors=field_errors)
    return build_error_response(422, body)


async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
    logger.warning("database unavailable: %s", error)
    body = ErrorResponse(code="service_unavailable", detail="the database is unavailable")
    return build_error_response(503, body, {"Retry-After": "5"})


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    body = ErrorResponse(code="internal_server_error", detail="the server log has the cause")
    return build_error_response(500, body)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(OperationalError)(handle_database_outage)
    app.exception_handler(PoolTimeoutError)(handle_database_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
