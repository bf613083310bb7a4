"""Parsing of the upload body. A form parameter would make FastAPI read it before authentication."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Request
from starlette.datastructures import UploadFile
from starlette.types import Message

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


def check_body_size(size_bytes: int) -> None:
    if size_bytes > MAX_BODY_BYTES:
        raise ContentTooLargeError("upload_too_large", f"body exceeds {MAX_BODY_BYTES} bytes")


def limit_body_size(request: Request) -> Request:
    check_body_size(int(request.headers.get("content-length", 0)))
    received_bytes = 0

    async def receive_message() -> Message:
        nonlocal received_bytes
        message = await request.receive()
        if message["type"] == "http.disconnect":
            raise InvalidInputError("upload_incomplete", "client disconnected during the upload")
        received_bytes += len(message.get("body", b""))
        check_body_size(received_bytes)
        return message

    return Request(request.scope, receive_message)


@asynccontextmanager
async def open_upload(request: Request) -> AsyncIterator[tuple[UploadFile, MediaType]]:
    """Spool the body to a temporary file, and yield the validated `file` and `type` fields."""
    async with limit_body_size(request).form(
        max_files=1, max_fields=MAX_FIELD_COUNT, max_part_size=MAX_FIELD_BYTES
    ) as form:
        file, type_name = form.get("file"), str(form.get("type"))
        if not isinstance(file, UploadFile):
            raise InvalidInputError("invalid_input", "file must be a multipart file", field="file")
        if type_name not in list(MediaType):
            message = f"type must be one of {', '.join(MediaType)}"
            raise InvalidInputError("invalid_input", message, field="type")
        media_type = MediaType(type_name)
        check_size(media_type, file.size or 0)
        yield file, media_type
