from uuid import UUID

from sqlalchemy.orm import Session

from thirdhalf.auth.email_codes import consume_code, send_code
from thirdhalf.auth.models import CodePurpose
from thirdhalf.core.clock import get_now
from thirdhalf.core.errors import ConflictError
from thirdhalf.users.models import User


def send_verification_code(db: Session, *, user_id: UUID) -> None:
    user = db.get_one(User, user_id)
    if user.email is None or user.email_verified_at is not None:
        raise ConflictError("no_unverified_email", "account has no unverified email")
    send_code(db, user_id=user_id, email=user.email, purpose=CodePurpose.EMAIL_VERIFICATION)


def verify_email(db: Session, *, user_id: UUID, code: str) -> User | None:
    """Return None if `code` is invalid."""
    if not consume_code(db, user_id=user_id, purpose=CodePurpose.EMAIL_VERIFICATION, code=code):
        return None
    user = db.get_one(User, user_id)
    user.email_verified_at = get_now()
    return user
