import asyncio
import hmac
from concurrent.futures import ThreadPoolExecutor
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import StreamingResponse

from thirdhalf.auth.dependencies import SignedInUser
from thirdhalf.core.clock import get_now
from thirdhalf.core.database import open_reader
from thirdhalf.core.errors import ForbiddenError
from thirdhalf.core.rate_limits import UPLOADS_PER_USER, enforce_rate_limit
from thirdhalf.core.url_signing import MediaVariant, compute_media_signature
from thirdhalf.media import downloads
from thirdhalf.media.schemas import MediaDetail, build_media_detail
from thirdhalf.media.upload_form import OPENAPI_REQUEST_BODY, open_upload
from thirdhalf.media.uploads import store_upload

# A separate pool bounds the memory of decoded images and leaves the request threads free.
conversion_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="media-conversion")

router = APIRouter(prefix="/media", tags=["media"])


@router.post("", status_code=201, openapi_extra={"requestBody": OPENAPI_REQUEST_BODY})
async def upload_media(request: Request, user: SignedInUser) -> MediaDetail:
    await run_in_threadpool(enforce_rate_limit, UPLOADS_PER_USER, user.id)
    async with open_upload(request) as (upload, media_type):
        conversion = conversion_executor.submit(
            store_upload, upload.file, media_type=media_type, owner_id=user.id
        )
        return build_media_detail(await asyncio.wrap_future(conversion))


@router.get(
    "/{media_id}/{variant}",
    response_class=StreamingResponse,
    responses={
        status: {"content": {content_type: {} for content_type in downloads.CONTENT_TYPES.values()}}
        for status in (200, 206)
    },
)
def download_media(
    media_id: UUID,
    variant: MediaVariant,
    expires: int,
    signature: str,
    range_header: Annotated[str, Header(alias="Range")] = "",
) -> StreamingResponse:
    expected_signature = compute_media_signature(media_id, variant, expires)
    if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
        raise downloads.MediaNotFoundError(media_id)
    if expires <= get_now().timestamp():
        raise ForbiddenError("media_url_expired", "expires is in the past")
    with open_reader() as db:
        content_type = downloads.get_content_type(db, media_id=media_id, variant=variant)
    return downloads.stream_file(
        media_id=media_id, variant=variant, content_type=content_type, range_header=range_header
    )
