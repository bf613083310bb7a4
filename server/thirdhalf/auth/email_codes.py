"""Six-digit codes that prove access to a user's email address."""

import hashlib
import hmac
import math
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from thirdhalf.auth.accounts import acquire_advisory_lock
from thirdhalf.auth.models import CodePurpose, EmailCode
from thirdhalf.core.clock import get_now
from thirdhalf.core.errors import RateLimitError
from thirdhalf.core.runtime import get_settings
from thirdhalf.core.services import MailMessage
from thirdhalf.mail.queue import queue_mail

CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5
RESEND_INTERVAL = timedelta(seconds=30)
# Each code brings new attempts, so the number of codes bounds the number of guesses.
MAX_ISSUE_COUNT = 10
ISSUE_WINDOW = timedelta(days=1)

SUBJECTS = {
    CodePurpose.EMAIL_VERIFICATION: "Confirm your email",
    CodePurpose.PASSWORD_RESET: "Reset your password",
}
PARAGRAPHS = [
    f"Enter this code in the Third Half app. It works for {CODE_LIFETIME_MINUTES} minutes.",
    "If you didn't ask for it, you can ignore this email. Never share the code with anyone.",
]


def hash_code(*, user_id: UUID, code: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(key, f"email-code:{user_id}:{code}".encode(), hashlib.sha256).hex()


def find_code_for_update(db: Session, *, user_id: UUID, purpose: CodePurpose) -> EmailCode | None:
    acquire_advisory_lock(db, key=f"{purpose}:{user_id}")
    return db.get(EmailCode, (user_id, purpose), with_for_update=True)


def send_code(db: Session, *, user_id: UUID, email: str, purpose: CodePurpose) -> None:
    """Replace the user's code for `purpose`, unless it is younger than `RESEND_INTERVAL`."""
    now = get_now()
    email_code = find_code_for_update(db, user_id=user_id, purpose=purpose)
    if email_code is None:
        email_code = EmailCode(
            user_id=user_id, purpose=purpose, issue_count=0, window_started_at=now
        )
    elif now - email_code.issued_at < RESEND_INTERVAL:
        return
    elif now - email_code.window_started_at > ISSUE_WINDOW:
        email_code.issue_count = 0
        email_code.window_started_at = now
    elif email_code.issue_count >= MAX_ISSUE_COUNT:
        remaining_time = email_code.window_started_at + ISSUE_WINDOW - now
        reason = f"{MAX_ISSUE_COUNT} codes were sent within a day"
        raise RateLimitError("too_many_codes", reason, math.ceil(remaining_time.total_seconds()))

    code = f"{secrets.randbelow(1_000_000):06}"
    email_code.code_hash = hash_code(user_id=user_id, code=code)
    email_code.attempt_count = 0
    email_code.issued_at = now
    email_code.issue_count += 1
    db.add(email_code)
    message = MailMessage(
        recipient=email, subject=SUBJECTS[purpose], paragraphs=PARAGRAPHS, code=code
    )
    queue_mail(db, message=message)


def consume_code(db: Session, *, user_id: UUID, purpose: CodePurpose, code: str) -> bool:
    """Return whether `code` is valid. Raising instead would roll back the attempt count."""
    email_code = find_code_for_update(db, user_id=user_id, purpose=purpose)
    if (
        email_code is None
        or email_code.attempt_count >= MAX_ATTEMPT_COUNT
        or get_now() - email_code.issued_at > timedelta(minutes=CODE_LIFETIME_MINUTES)
    ):
        return False
    if not hmac.compare_digest(email_code.code_hash, hash_code(user_id=user_id, code=code)):
        email_code.attempt_count += 1
        return False
    db.delete(email_code)
    return True
