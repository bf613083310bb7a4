from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from thirdhalf.auth.tokens import AuthenticatedUser, authenticate_token
from thirdhalf.core.errors import ForbiddenError

bearer_scheme = HTTPBearer(auto_error=False)


def get_signed_in_user(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> AuthenticatedUser:
    return authenticate_token(credentials.credentials if credentials else "")


# Any valid token, also before profile setup.
SignedInUser = Annotated[AuthenticatedUser, Depends(get_signed_in_user)]


async def get_current_user(user: SignedInUser) -> AuthenticatedUser:
    if user.display_name is None:
        raise ForbiddenError("profile_incomplete", "displayName must be set with PATCH /me first")
    return user


# A user who has finished profile setup and can therefore be shown to others.
CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]
