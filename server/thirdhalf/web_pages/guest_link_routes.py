"""Pages behind the links that guests receive. A GET only asks; the POST makes the change."""

from typing import Literal
from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import RedirectResponse
from sqlalchemy.orm import Session

from thirdhalf.core.database import open_transaction
from thirdhalf.sessions import personal_links
from thirdhalf.sessions.guest_subscriptions import resolve_subscription_token
from thirdhalf.sessions.guest_tokens import add_guest_browser
from thirdhalf.sessions.models import Participant, SportSession
from thirdhalf.web_pages.guest_cookie import GuestToken, set_guest_cookie
from thirdhalf.web_pages.rendering import render_page

router = APIRouter()


def redirect_to_session(db: Session, *, guest_id: UUID, guest_token: str) -> Response:
    session = db.get_one(SportSession, db.get_one(Participant, guest_id).session_id)
    url = f"/s/{session.share_code}?participantId={guest_id}"
    response = RedirectResponse(url, status_code=303)
    set_guest_cookie(response, guest_token)
    return response


@router.get("/p/{token}")
def get_personal_link_page(token: str, guest_token: GuestToken) -> Response:
    with open_transaction() as db:
        link = personal_links.get_personal_link(db, link_token=token, guest_token=guest_token)
        if personal_links.is_link_holder(db, link=link, guest_token=guest_token):
            return redirect_to_session(db, guest_id=link.participant_id, guest_token=guest_token)
        guest = db.get_one(Participant, link.participant_id)
        session = db.get_one(SportSession, guest.session_id)
    return render_page("personal_link.html", guest=guest, session=session)


@router.post("/p/{token}")
def redeem_personal_link(token: str, guest_token: GuestToken) -> Response:
    with open_transaction() as db:
        link = personal_links.get_personal_link(db, link_token=token, guest_token=guest_token)
        personal_links.redeem_personal_link(db, link=link, guest_token=guest_token)
        return redirect_to_session(db, guest_id=link.participant_id, guest_token=guest_token)


@router.get("/updates/{token}/{action}")
def get_subscription_page(token: str, action: Literal["confirm", "stop"]) -> Response:
    with open_transaction() as db:
        subscription = resolve_subscription_token(db, token=token)
    return render_page("guest_updates.html", subscription=subscription, action=action)


@router.post("/updates/{token}/confirm")
def confirm_subscription(token: str, guest_token: GuestToken) -> Response:
    with open_transaction() as db:
        subscription = resolve_subscription_token(db, token=token)
        if subscription is None or subscription.is_confirmed:
            return render_page("guest_updates.html", subscription=subscription, action="confirm")
        subscription.is_confirmed = True
        guest_id = subscription.participant_id
        add_guest_browser(db, guest_id=guest_id, guest_token=guest_token)
        return redirect_to_session(db, guest_id=guest_id, guest_token=guest_token)


@router.post("/updates/{token}/stop")
def stop_subscription(token: str) -> Response:
    with open_transaction() as db:
        if subscription := resolve_subscription_token(db, token=token):
            db.delete(subscription)
    return render_page("guest_updates.html", subscription=None, action="stop")
