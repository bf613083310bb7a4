"""The guest token. It is a cookie because Safari deletes script storage after 7 days."""

import re
import secrets
from typing import Annotated

from fastapi import Depends, Request, Response

from thirdhalf.core.errors import ForbiddenError
from thirdhalf.core.runtime import get_settings

COOKIE_NAME = "guestToken"
# Browsers cap a cookie's lifetime at 400 days.
COOKIE_MAX_AGE_SECONDS = 400 * 24 * 60 * 60
TOKEN_PATTERN = re.compile(r"[0-9a-f]{64}")


async def get_guest_token(request: Request) -> str:
    """Return the browser's token, or a new one."""
    # A cross-site POST arrives without the cookie, so its response would replace the token.
    if request.method == "POST" and request.headers.get("Sec-Fetch-Site") == "cross-site":
        raise ForbiddenError("cross_site_request", "Sec-Fetch-Site is cross-site")
    token = request.cookies.get(COOKIE_NAME, "")
    return token if TOKEN_PATTERN.fullmatch(token) else secrets.token_hex(32)


GuestToken = Annotated[str, Depends(get_guest_token)]


def set_guest_cookie(response: Response, guest_token: str) -> None:
    response.set_cookie(
        COOKIE_NAME,
        guest_token,
        max_age=COOKIE_MAX_AGE_SECONDS,
        httponly=True,
        samesite="lax",
        secure=get_settings().public_base_url.startswith("https:"),
    )
