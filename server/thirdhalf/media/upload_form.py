"""Parsing of the upload body. A form parameter would make FastAPI read it before authentication."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Request
from starlette.datastructures import FormData, UploadFile
from starlette.requests import ClientDisconnect

from thirdhalf.core.body_limit import BodyTooLargeError, set_body_limit
from thirdhalf.core.errors import InvalidInputError
from thirdhalf.media.limits import MAX_SIZE_BYTES, ContentTooLargeError, check_size
from thirdhalf.media.models import MediaType

MAX_FIELD_COUNT = 8
MAX_FIELD_BYTES = 1024
MAX_BODY_BYTES = max(MAX_SIZE_BYTES.values()) + MAX_FIELD_COUNT * MAX_FIELD_BYTES

FORM_SCHEMA = {
    "type": "object",
    "required": ["file", "type"],
    "properties": {
        "file": {"type": "string", "format": "binary"},
        "type": {"type": "string", "enum": list(MediaType)},
    },
}
OPENAPI_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": FORM_SCHEMA}},
}


async def read_form(request: Request) -> FormData:
    set_body_limit(request, max_bytes=MAX_BODY_BYTES)
    try:
        return await request.form(
            max_files=1, max_fields=MAX_FIELD_COUNT, max_part_size=MAX_FIELD_BYTES
        )
    except BodyTooLargeError as error:
        raise ContentTooLargeError("upload_too_large", error.detail) from error
    except ClientDisconnect as error:
        message = "client disconnected during the upload"
        raise InvalidInputError("upload_incomplete", message) from error


@asynccontextmanager
async def open_upload(request: Request) -> AsyncIterator[tuple[UploadFile, MediaType]]:
    """Spool the body to a temporary file, and yield the validated `file` and `type` fields."""
    form = await read_form(request)
    try:
        file, type_name = form.get("file"), str(form.get("type"))
        if not isinstance(file, UploadFile):
            raise InvalidInputError("invalid_input", "file must be a multipart file", field="file")
        if type_name not in list(MediaType):
            message = f"type must be one of {', '.join(MediaType)}"
            raise InvalidInputError("invalid_input", message, field="type")
        media_type = MediaType(type_name)
        check_size(media_type, file.size or 0)
        yield file, media_type
    finally:
        await form.close()
