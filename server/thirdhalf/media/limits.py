"""The limits of an upload. Each error code names the type and the rule, as in `video_too_long`."""

from thirdhalf.core.errors import DomainError
from thirdhalf.media.models import MediaType

MEGABYTE = 1024 * 1024
MAX_SIZE_BYTES = {
    MediaType.PHOTO: 10 * MEGABYTE,
    MediaType.VIDEO: 100 * MEGABYTE,
    # Two minutes of 48 kHz stereo WAV.
    MediaType.VOICE: 25 * MEGABYTE,
}
MAX_DURATION_SECONDS = {MediaType.VIDEO: 60, MediaType.VOICE: 120}
DURATION_TOLERANCE_SECONDS = 1


class ContentTooLargeError(DomainError):
    status = 413


class UnsupportedMediaError(DomainError):
    status = 415

    def __init__(self, media_type: MediaType) -> None:
        message = f"file is not a readable {media_type} in an accepted format"
        super().__init__(f"{media_type}_unsupported", message)


def check_size(media_type: MediaType, size_bytes: int) -> None:
    limit = MAX_SIZE_BYTES[media_type]
    if size_bytes > limit:
        message = f"file has {size_bytes} bytes; the limit is {limit}"
        raise ContentTooLargeError(f"{media_type}_too_large", message)


def check_duration(media_type: MediaType, duration_seconds: float) -> None:
    limit = MAX_DURATION_SECONDS[media_type]
    if duration_seconds > limit + DURATION_TOLERANCE_SECONDS:
        raise ContentTooLargeError(f"{media_type}_too_long", f"duration exceeds {limit} seconds")


def check_pixel_count(media_type: MediaType, pixel_count: int, *, limit: int) -> None:
    """Call this before decoding: a small file can declare a huge image."""
    if pixel_count > limit:
        message = f"image has {pixel_count} pixels; the limit is {limit}"
        raise ContentTooLargeError(f"{media_type}_too_many_pixels", message)
