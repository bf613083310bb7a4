"""Bearer tokens. Each is a JWT that references a `Login` row."""

from dataclasses import dataclass
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from thirdhalf.auth.models import Login
from thirdhalf.core.database import open_transaction
from thirdhalf.core.errors import UnauthorizedError
from thirdhalf.core.runtime import get_settings
from thirdhalf.users.models import User

TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "thirdhalf-api"

SELECT_LOGIN_USER = (
    select(User.id, User.display_name)
    .join(Login, Login.user_id == User.id)
    .where(Login.id == bindparam("login_id"))
)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    login_id: UUID
    display_name: str | None


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), TOKEN_ALGORITHM)


def issue_token(db: Session, *, user_id: UUID) -> str:
    login = Login(user_id=user_id)
    db.add(login)
    db.flush()
    claims = {"sub": str(user_id), "jti": str(login.id), "aud": TOKEN_AUDIENCE}
    return jwt.encode(claims, load_signing_key(), TOKEN_ALGORITHM)


def authenticate_token(token: str) -> AuthenticatedUser:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(),
            algorithms=[TOKEN_ALGORITHM],
            audience=TOKEN_AUDIENCE,
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("invalid_token", "bearer token is missing or invalid") from error
    login_id = UUID(claims["jti"])
    with open_transaction() as db:
        user_row = db.execute(SELECT_LOGIN_USER, {"login_id": login_id}).one_or_none()
    if user_row is None:
        raise UnauthorizedError("invalid_token", "bearer token has been revoked")
    return AuthenticatedUser(id=user_row.id, login_id=login_id, display_name=user_row.display_name)


def revoke_token(db: Session, *, login_id: UUID) -> None:
    db.execute(delete(Login).where(Login.id == login_id))
