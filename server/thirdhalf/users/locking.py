"""Row locks that order a user's writes against the deletion of the account."""

from uuid import UUID

from sqlalchemy import (
    bindparam,
    select,
)
from sqlalchemy.orm import Session

from thirdhalf.core.errors import UnauthorizedError
from thirdhalf.core.statements import execute_statement
from thirdhalf.users.models import User

LOCK_USER_KEY = (
    select(User.id)
    .filter_by(id=bindparam("user_id"), deleted_at=None)
    .with_for_update(read=True, key_share=True)
)


class AccountDeletedError(UnauthorizedError):
    def __init__(self, user_id: UUID) -> None:
        super().__init__("invalid_token", f"account {user_id} has been deleted")


def get_user_for_update(db: Session, *, user_id: UUID) -> User:
    """Return the user, with a row lock that also delays new rows that reference it."""
    user = db.scalar(select(User).filter_by(id=user_id, deleted_at=None).with_for_update())
    if user is None:
        raise AccountDeletedError(user_id)
    return user


def lock_against_deletion(db: Session, *, user_id: UUID) -> None:
    """Make a deletion of the account wait for this transaction, or fail if it came first."""
    if execute_statement(db, LOCK_USER_KEY, user_id=user_id).first() is None:
        raise AccountDeletedError(user_id)
