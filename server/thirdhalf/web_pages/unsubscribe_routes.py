"""The page behind "Stop these emails". Its POST is also the RFC 8058 one-click target."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from sqlalchemy import select
from sqlalchemy.orm import Session

from thirdhalf.core.database import open_transaction
from thirdhalf.core.errors import NotFoundError
from thirdhalf.notifications import preferences
from thirdhalf.notifications.email_fallback import read_unsubscribe_token
from thirdhalf.notifications.schemas import NotificationSettingsRequest
from thirdhalf.users.models import User
from thirdhalf.web_pages.rendering import render_page

router = APIRouter()


def find_user_id(db: Session, *, token: str) -> UUID | None:
    try:
        user_id = read_unsubscribe_token(token)
    except NotFoundError:
        return None
    return db.scalar(select(User.id).where(User.id == user_id, User.deleted_at.is_(None)))


def render_subscription(db: Session, *, user_id: UUID | None) -> HTMLResponse:
    if user_id is None:
        return render_page("unsubscribe.html", status=404, state="invalid")
    is_subscribed = preferences.get_notification_settings(db, user_id=user_id).is_email_enabled
    return render_page("unsubscribe.html", state="subscribed" if is_subscribed else "unsubscribed")


@router.get("/unsubscribe/{token}")
def get_unsubscribe_page(token: str) -> HTMLResponse:
    with open_transaction() as db:
        return render_subscription(db, user_id=find_user_id(db, token=token))


@router.post("/unsubscribe/{token}")
def unsubscribe_user(token: str) -> HTMLResponse:
    with open_transaction() as db:
        user_id = find_user_id(db, token=token)
        if user_id is not None:
            changes = NotificationSettingsRequest(is_email_enabled=False)
            preferences.update_notification_settings(db, user_id=user_id, changes=changes)
        return render_subscription(db, user_id=user_id)
