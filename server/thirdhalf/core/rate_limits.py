"""The request rates that docs/limits.md states, and their enforcement."""

import hashlib
import hmac
from functools import cache

from limits import RateLimitItem, RateLimitItemPerHour, RateLimitItemPerMinute

from thirdhalf.core.errors import RateLimitError
from thirdhalf.core.rate_limiter import RateLimiter
from thirdhalf.core.runtime import get_settings

# The arguments are a count and a number of minutes or hours. The namespace is the error code.
SIGN_INS_PER_ADDRESS = RateLimitItemPerMinute(300, 10, namespace="too_many_sign_ins")
SIGN_INS_PER_EMAIL_AND_ADDRESS = RateLimitItemPerMinute(10, 10, namespace="too_many_sign_ins")
SIGN_INS_PER_EMAIL = RateLimitItemPerMinute(30, 10, namespace="too_many_sign_ins")
REGISTRATIONS_PER_ADDRESS = RateLimitItemPerMinute(500, 10, namespace="too_many_registrations")
EMAILS_PER_ADDRESS = RateLimitItemPerHour(120, namespace="too_many_emails")
EMAILS_PER_RECIPIENT = RateLimitItemPerHour(8, namespace="too_many_emails")
GUESSES_PER_ADDRESS = RateLimitItemPerMinute(120, 10, namespace="too_many_guesses")
ANSWERS_PER_SESSION_AND_ADDRESS = RateLimitItemPerMinute(600, 5, namespace="too_many_answers")
UPLOADS_PER_USER = RateLimitItemPerMinute(100, 10, namespace="too_many_uploads")
REPORTS_PER_USER = RateLimitItemPerHour(30, namespace="too_many_reports")
EXPORTS_PER_USER = RateLimitItemPerHour(10, namespace="too_many_exports")


@cache
def get_rate_limiter() -> RateLimiter:
    settings = get_settings()
    return RateLimiter(redis_url=str(settings.redis_url), key_prefix=settings.redis_key_prefix)


def build_counter_key(limit: RateLimitItem, identifiers: tuple[object, ...]) -> str:
    """The key is a digest, so that Redis holds no email address, IP address or share code."""
    secret_key = get_settings().secret_key.get_secret_value().encode()
    message = limit.key_for(*map(str, identifiers)).encode()
    return hmac.digest(secret_key, message, hashlib.sha256)[:16].hex()


def enforce_rate_limit(limit: RateLimitItem, *identifiers: object) -> None:
    """Count one request of `identifiers`, and raise `RateLimitError` if it exceeds `limit`."""
    key = build_counter_key(limit, identifiers)
    if retry_after_seconds := get_rate_limiter().increment_counter(limit, key):
        raise RateLimitError(limit.namespace, f"rate exceeds {limit}", retry_after_seconds)


def reject_if_exceeded(limit: RateLimitItem, *identifiers: object) -> None:
    """Raise `RateLimitError` if this process has refused `identifiers` in the current window."""
    key = build_counter_key(limit, identifiers)
    if retry_after_seconds := get_rate_limiter().get_cached_retry_after(key):
        raise RateLimitError(limit.namespace, f"rate exceeded {limit}", retry_after_seconds)


def reset_rate_limit(limit: RateLimitItem, *identifiers: object) -> None:
    get_rate_limiter().clear_counter(limit, build_counter_key(limit, identifiers))


def enforce_mail_limits(*, client_address: str, recipient: str) -> None:
    """Limit an email that anyone can request for any `recipient`."""
    enforce_rate_limit(EMAILS_PER_ADDRESS, client_address)
    enforce_rate_limit(EMAILS_PER_RECIPIENT, recipient)
