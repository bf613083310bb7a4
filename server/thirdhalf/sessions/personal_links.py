"""Single-use links that give a guest's identity in one session to another browser."""

import secrets
from uuid import UUID

from sqlalchemy.orm import Session

from thirdhalf.core.errors import NotFoundError
from thirdhalf.core.runtime import get_settings
from thirdhalf.sessions.guest_tokens import add_guest_browser, hash_token
from thirdhalf.sessions.models import GuestBrowser, PersonalLink


def create_personal_link(db: Session, *, guest_id: UUID) -> str:
    link_token = secrets.token_hex(16)
    db.add(PersonalLink(token_hash=hash_token(link_token), participant_id=guest_id))
    return f"{get_settings().public_base_url}/p/{link_token}"


def is_link_holder(db: Session, *, link: PersonalLink, guest_token: str) -> bool:
    key = {"token_hash": hash_token(guest_token), "participant_id": link.participant_id}
    return db.get(GuestBrowser, key) is not None


def get_personal_link(db: Session, *, link_token: str, guest_token: str) -> PersonalLink:
    """Return the link if it is unused, or if `guest_token` holds its guest already."""
    link = db.get(PersonalLink, hash_token(link_token), with_for_update=True)
    if link is None or (
        link.is_used and not is_link_holder(db, link=link, guest_token=guest_token)
    ):
        raise NotFoundError("link_invalid", "personal link is unknown or has been used")
    return link


def redeem_personal_link(db: Session, *, link: PersonalLink, guest_token: str) -> None:
    link.is_used = True
    add_guest_browser(db, guest_id=link.participant_id, guest_token=guest_token)
