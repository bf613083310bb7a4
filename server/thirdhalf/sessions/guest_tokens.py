"""The browsers that hold a guest. A browser can hold several guests, and the reverse."""

import hashlib
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from thirdhalf.sessions.models import GuestBrowser, Participant


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def select_own_guests(guest_token: str) -> Select[Participant]:
    """Select the participants that `guest_token` holds, latest answer first."""
    return (
        select(Participant)
        .join(GuestBrowser, GuestBrowser.participant_id == Participant.id)
        .where(GuestBrowser.token_hash == hash_token(guest_token))
        .order_by(Participant.answered_at.desc().nulls_last())
    )


def list_own_guests(db: Session, *, session_id: UUID, guest_token: str) -> list[Participant]:
    statement = select_own_guests(guest_token).where(Participant.session_id == session_id)
    return list(db.scalars(statement))


def get_active_guest(
    own_guests: list[Participant], participant_id: UUID | None
) -> Participant | None:
    """Return the guest with `participant_id`, by default the one who answered last."""
    default_guest = own_guests[0] if own_guests else None
    return next((guest for guest in own_guests if guest.id == participant_id), default_guest)


def find_last_guest_name(db: Session, *, guest_token: str) -> str | None:
    """Return the name under which `guest_token` last answered in any session."""
    guest = db.scalar(select_own_guests(guest_token).limit(1))
    return guest.guest_name if guest else None


def add_guest_browser(db: Session, *, guest_id: UUID, guest_token: str) -> None:
    db.execute(
        insert(GuestBrowser)
        .values(participant_id=guest_id, token_hash=hash_token(guest_token))
        .on_conflict_do_nothing()
    )
