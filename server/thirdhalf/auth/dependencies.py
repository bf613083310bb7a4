from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from thirdhalf.auth.tokens import (
    AuthenticatedUser,
    authenticate_login,
    authenticate_token,
    read_login_id,
)
from thirdhalf.core.errors import ForbiddenError

bearer_scheme = HTTPBearer(auto_error=False)
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


def get_signed_in_user(credentials: Credentials) -> AuthenticatedUser:
    return authenticate_token(credentials.credentials if credentials else "")


# Any valid token, also before profile setup.
SignedInUser = Annotated[AuthenticatedUser, Depends(get_signed_in_user)]


def require_profile(user: SignedInUser) -> AuthenticatedUser:
    if user.display_name is None:
        raise ForbiddenError("profile_incomplete", "displayName must be set with PATCH /me first")
    return user


# A user who has finished profile setup and can therefore be shown to others.
CurrentUser = Annotated[AuthenticatedUser, Depends(require_profile)]


async def get_login_id(credentials: Credentials) -> UUID:
    return read_login_id(credentials.credentials if credentials else "")


# The login that an authentic token names. It may be revoked: pass it to `get_current_user`.
LoginId = Annotated[UUID, Depends(get_login_id)]


def get_current_user(db: Session, login_id: UUID) -> AuthenticatedUser:
    """The checks of `CurrentUser`, without a dependency's own thread switch and connection."""
    return require_profile(authenticate_login(db, login_id))
