from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from starlette.exceptions import HTTPException

from thirdhalf.core.errors import DomainError
from thirdhalf.core.schemas import Schema


class ErrorBody(Schema):
    code: str
    message: str
    fields: dict[str, str] | None = Field(
        default=None, description="Error code by dotted field path, such as slots.0.localStart."
    )


def render_error(
    status: int, body: ErrorBody, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code=status, headers=headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(request: Request, error: DomainError) -> JSONResponse:
        fields = {error.field: error.code} if error.field else None
        body = ErrorBody(code=error.code, message=error.message, fields=fields)
        return render_error(error.status, body)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        details = {
            ".".join(map(str, detail["loc"][1:] or detail["loc"])): detail
            for detail in error.errors()
        }
        body = ErrorBody(
            code="invalid_input",
            message="; ".join(f"{path}: {detail['msg']}" for path, detail in details.items()),
            fields={path: detail["type"] for path, detail in details.items()},
        )
        return render_error(422, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        body = ErrorBody(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return render_error(error.status_code, body, error.headers)
