"""The rules that every way to sign in shares."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from thirdhalf.auth.schemas import AuthResponse
from thirdhalf.auth.tokens import issue_token
from thirdhalf.core.errors import ForbiddenError, UnauthorizedError
from thirdhalf.users.models import User
from thirdhalf.users.schemas import build_account


def acquire_advisory_lock(db: Session, *, key: str) -> None:
    """Serialise the transactions that use `key`, which may have no row to lock yet."""
    db.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def find_user_by_email(db: Session, *, email: str) -> User | None:
    """Locks `email` until the transaction ends, so an address belongs to at most one account."""
    acquire_advisory_lock(db, key=f"email:{email}")
    return db.scalar(select(User).where(User.email == email, User.deleted_at.is_(None)))


def sign_in_user(db: Session, *, user: User, suggested_name: str | None = None) -> AuthResponse:
    if user.deleted_at is not None:
        raise UnauthorizedError("invalid_credentials", "credentials match no account")
    if user.suspended_at is not None:
        raise ForbiddenError("account_suspended", "account is suspended")
    return AuthResponse(
        token=issue_token(db, user_id=user.id),
        user=build_account(user),
        suggested_name=suggested_name,
    )
