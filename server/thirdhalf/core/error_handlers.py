"""The status, body and headers with which each exception is answered."""

import logging
from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from thirdhalf.core.body_limit import BodyTooLargeError
from thirdhalf.core.errors import DomainError
from thirdhalf.core.log_redaction import summarise_exception
from thirdhalf.core.schemas import Schema

# A lost or refused connection, an aborted transaction, or an exhausted pool.
DATABASE_ERRORS = (
    sqlalchemy_errors.OperationalError,
    sqlalchemy_errors.InterfaceError,
    sqlalchemy_errors.TimeoutError,
)
DATABASE_RETRY_AFTER_SECONDS = 5

logger = logging.getLogger(__name__)


class ErrorBody(Schema):
    code: str
    message: str
    fields: dict[str, str] | None = Field(
        default=None, description="Error code by dotted field path, such as slots.0.localStart."
    )


@dataclass(frozen=True)
class ErrorDescription:
    status: int
    body: ErrorBody
    headers: Mapping[str, str] = field(default_factory=dict)


def build_validation_body(error: RequestValidationError) -> ErrorBody:
    details = {
        ".".join(map(str, detail["loc"][1:] or detail["loc"])): detail for detail in error.errors()
    }
    return ErrorBody(
        code="invalid_input",
        message="; ".join(f"{path}: {detail['msg']}" for path, detail in details.items()),
        fields={path: detail["type"] for path, detail in details.items()},
    )


def describe_error(error: Exception) -> ErrorDescription:
    if isinstance(error, DomainError):
        fields = {error.field: error.code} if error.field else None
        body = ErrorBody(code=error.code, message=error.message, fields=fields)
        return ErrorDescription(error.status, body, error.headers)
    if isinstance(error, RequestValidationError):
        return ErrorDescription(422, build_validation_body(error))
    if isinstance(error, BodyTooLargeError):
        return ErrorDescription(413, ErrorBody(code="body_too_large", message=error.detail))
    if isinstance(error, HTTPException):
        body = ErrorBody(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return ErrorDescription(error.status_code, body, error.headers or {})
    if isinstance(error, DATABASE_ERRORS):
        body = ErrorBody(code="service_unavailable", message="database is unavailable")
        return ErrorDescription(503, body, {"Retry-After": str(DATABASE_RETRY_AFTER_SECONDS)})
    return ErrorDescription(500, ErrorBody(code="internal_error", message="request failed"))


def render_json_error(description: ErrorDescription) -> Response:
    content = description.body.model_dump(exclude_none=True)
    return JSONResponse(content, status_code=description.status, headers=description.headers)


def add_error_handlers(
    app: FastAPI, *, render_error: Callable[[Request, ErrorDescription], Response]
) -> None:
    async def handle_error(request: Request, error: Exception) -> Response:
        if isinstance(error, DATABASE_ERRORS):
            logger.error("database failed: %s", summarise_exception(error.__cause__ or error))
        return render_error(request, describe_error(error))

    # After the handler for `Exception`, Starlette raises the error again and uvicorn logs it.
    expected_errors = (DomainError, RequestValidationError, HTTPException, *DATABASE_ERRORS)
    for error_class in (*expected_errors, Exception):
        app.add_exception_handler(error_class, handle_error)
