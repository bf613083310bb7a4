"""The terms, privacy and support pages, and the page behind a shared profile link."""

from uuid import UUID

from fastapi import APIRouter, Response

from thirdhalf.core.database import open_transaction
from thirdhalf.core.errors import NotFoundError
from thirdhalf.users.visibility import get_visible_user
from thirdhalf.web_pages.rendering import render_page

router = APIRouter()


@router.api_route("/terms", methods=["GET", "HEAD"])
def get_terms_page() -> Response:
    return render_page("information/terms.html")


@router.api_route("/privacy", methods=["GET", "HEAD"])
def get_privacy_page() -> Response:
    return render_page("information/privacy.html")


@router.api_route("/support", methods=["GET", "HEAD"])
def get_support_page() -> Response:
    return render_page("information/support.html")


@router.api_route("/u/{user_id}", methods=["GET", "HEAD"])
def get_profile_page(user_id: str) -> Response:
    try:
        with open_transaction() as db:
            user = get_visible_user(db, user_id=UUID(user_id), viewer_id=None)
    except (ValueError, NotFoundError):
        return render_page("information/profile_not_found.html", status=404)
    return render_page("information/profile.html", user=user)
