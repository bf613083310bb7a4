"""Signed values in URLs: media addresses and the tokens of emailed links."""

import hashlib
import hmac
from datetime import timedelta
from typing import Literal
from uuid import UUID

from itsdangerous import BadData, URLSafeTimedSerializer

from thirdhalf.core.clock import get_now
from thirdhalf.core.errors import NotFoundError
from thirdhalf.core.runtime import get_settings

MediaVariant = Literal["original", "thumbnail"]

# A media URL is identical for one period, so image caches hit, and valid through the next one.
MEDIA_URL_PERIOD_SECONDS = 24 * 60 * 60


def compute_media_signature(media_id: UUID, variant: MediaVariant, expires: int) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    message = f"media:{media_id}:{variant}:{expires}".encode()
    return hmac.digest(key, message, hashlib.sha256)[:16].hex()


def build_media_url(media_id: UUID, variant: MediaVariant) -> str:
    period_index = int(get_now().timestamp()) // MEDIA_URL_PERIOD_SECONDS
    expires = (period_index + 2) * MEDIA_URL_PERIOD_SECONDS
    query = f"expires={expires}&signature={compute_media_signature(media_id, variant, expires)}"
    return f"{get_settings().public_base_url}/media/{media_id}/{variant}?{query}"


def create_serializer(purpose: str) -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(get_settings().secret_key.get_secret_value(), salt=purpose)


def create_link_token(value: str, *, purpose: str) -> str:
    """Return a URL-safe token for `value`, which is signed but not encrypted."""
    return create_serializer(purpose).dumps(value)


def read_link_token(token: str, *, purpose: str, max_age: timedelta | None = None) -> str:
    max_age_seconds = int(max_age.total_seconds()) if max_age else None
    try:
        return str(create_serializer(purpose).loads(token, max_age=max_age_seconds))
    except BadData as error:
        raise NotFoundError("link_invalid", f"{purpose} token is invalid or expired") from error
