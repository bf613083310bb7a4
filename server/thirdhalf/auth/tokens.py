"""Bearer tokens. Each is a JWT that references a `Login` row."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session

from thirdhalf.auth.models import Login
from thirdhalf.core.clock import get_now
from thirdhalf.core.database import open_reader, open_transaction
from thirdhalf.core.errors import UnauthorizedError
from thirdhalf.core.events import disconnect_room, get_login_room, get_user_room
from thirdhalf.core.runtime import get_settings
from thirdhalf.core.statements import execute_statement
from thirdhalf.users.models import User

TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "thirdhalf-api"
LOGIN_IDLE_TIMEOUT = timedelta(days=365)
# `last_used_at` is written at most this often, so that authentication is normally one read.
LAST_USE_RESOLUTION = timedelta(days=1)

SELECT_LOGIN_USER = (
    select(User.id, User.display_name, Login.last_used_at)
    .join(Login, Login.user_id == User.id)
    .where(Login.id == bindparam("login_id"))
    .where(User.suspended_at.is_(None), User.deleted_at.is_(None))
)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    login_id: UUID
    display_name: str | None
    last_used_at: datetime


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(*, user_id: UUID, login_id: UUID) -> str:
    claims = {"sub": str(user_id), "jti": str(login_id), "aud": TOKEN_AUDIENCE}
    return jwt.encode(claims, load_signing_key(), TOKEN_ALGORITHM)


def issue_token(db: Session, *, user_id: UUID) -> str:
    login = Login(user_id=user_id)
    db.add(login)
    db.flush()
    return encode_token(user_id=user_id, login_id=login.id)


def read_login_id(token: str) -> UUID:
    try:
        claims = jwt.decode(
            token, load_signing_key(), algorithms=[TOKEN_ALGORITHM], audience=TOKEN_AUDIENCE
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("invalid_token", "bearer token is missing or invalid") from error
    return UUID(claims["jti"])


def authenticate_login(db: Session, login_id: UUID) -> AuthenticatedUser:
    user_row = execute_statement(db, SELECT_LOGIN_USER, login_id=login_id).first()
    if user_row is None or get_now() - user_row.last_used_at > LOGIN_IDLE_TIMEOUT:
        raise UnauthorizedError("invalid_token", "bearer token is revoked or expired")
    return AuthenticatedUser(**user_row._asdict(), login_id=login_id)


def authenticate_token(token: str) -> AuthenticatedUser:
    """Authenticate on a connection of its own, and postpone the login's idle timeout."""
    login_id = read_login_id(token)
    with open_reader() as db:
        user = authenticate_login(db, login_id)
    if get_now() - user.last_used_at > LAST_USE_RESOLUTION:
        with open_transaction() as db:
            db.execute(update(Login).where(Login.id == login_id).values(last_used_at=get_now()))
    return user


def revoke_token(db: Session, *, login_id: UUID) -> None:
    db.execute(delete(Login).where(Login.id == login_id))
    disconnect_room(db, room=get_login_room(login_id))


def revoke_all_tokens(db: Session, *, user_id: UUID) -> None:
    db.execute(delete(Login).where(Login.user_id == user_id))
    disconnect_room(db, room=get_user_room(user_id))
