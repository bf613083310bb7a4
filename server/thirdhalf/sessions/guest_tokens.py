"""The browsers that hold a guest. A browser can hold several guests, and the reverse."""

import hashlib
from uuid import UUID

from sqlalchemy import (
    bindparam,
    select,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from thirdhalf.core.statements import execute_statement
from thirdhalf.sessions.models import GuestBrowser, Participant


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


# The participants that a guest token holds, latest answer first.
SELECT_OWN_GUESTS = (
    select(Participant)
    .join(GuestBrowser, GuestBrowser.participant_id == Participant.id)
    .where(GuestBrowser.token_hash == bindparam("token_hash"))
    .order_by(Participant.answered_at.desc().nulls_last())
)
SELECT_SESSION_GUESTS = SELECT_OWN_GUESTS.where(Participant.session_id == bindparam("session_id"))
SELECT_LAST_NAME = SELECT_OWN_GUESTS.with_only_columns(Participant.guest_name).limit(1)


def list_own_guests(db: Session, *, session_id: UUID, guest_token: str) -> list[Participant]:
    parameters = {"token_hash": hash_token(guest_token), "session_id": session_id}
    return list(db.scalars(SELECT_SESSION_GUESTS, parameters))


def get_active_guest(
    own_guests: list[Participant], participant_id: UUID | None
) -> Participant | None:
    """Return the guest with `participant_id`, by default the one who answered last."""
    default_guest = own_guests[0] if own_guests else None
    return next((guest for guest in own_guests if guest.id == participant_id), default_guest)


def find_last_guest_name(db: Session, *, guest_token: str) -> str | None:
    """Return the name under which `guest_token` last answered in any session."""
    return execute_statement(db, SELECT_LAST_NAME, token_hash=hash_token(guest_token)).scalar()


def add_guest_browser(db: Session, *, guest_id: UUID, guest_token: str) -> None:
    db.execute(
        insert(GuestBrowser)
        .values(participant_id=guest_id, token_hash=hash_token(guest_token))
        .on_conflict_do_nothing()
    )
