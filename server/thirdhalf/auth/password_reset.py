"""Password reset by emailed code. No result reveals whether an address has an account."""

from contextlib import suppress

from sqlalchemy.orm import Session

from thirdhalf.auth.accounts import find_user_by_email
from thirdhalf.auth.email_codes import consume_code, send_code
from thirdhalf.auth.models import CodePurpose
from thirdhalf.auth.passwords import set_password
from thirdhalf.auth.tokens import revoke_all_tokens
from thirdhalf.core.clock import get_now
from thirdhalf.core.errors import RateLimitError
from thirdhalf.users.models import User


def send_reset_code(db: Session, *, email: str) -> None:
    user = find_user_by_email(db, email=email)
    if user is not None:
        with suppress(RateLimitError):
            send_code(db, user_id=user.id, email=email, purpose=CodePurpose.PASSWORD_RESET)


def reset_password(db: Session, *, email: str, code: str, password: str) -> User | None:
    """Set the password and revoke every token. Return None if `email` or `code` is invalid."""
    user = find_user_by_email(db, email=email)
    if user is None:
        return None
    if not consume_code(db, user_id=user.id, purpose=CodePurpose.PASSWORD_RESET, code=code):
        return None
    set_password(db, user_id=user.id, email=email, password=password)
    revoke_all_tokens(db, user_id=user.id)
    user.email_verified_at = user.email_verified_at or get_now()
    return user
