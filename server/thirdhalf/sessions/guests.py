"""Participants without an account. A browser's guest token can hold several of them."""

import hashlib
from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from thirdhalf.core.errors import ConflictError, InvalidInputError
from thirdhalf.core.text import get_comparison_key, normalise_line
from thirdhalf.sessions.access import require_status
from thirdhalf.sessions.models import Participant, SessionStatus, SportSession
from thirdhalf.sessions.participants import add_participant
from thirdhalf.sessions.slot_votes import set_slot_votes
from thirdhalf.users.models import User

MAX_GUEST_NAME_LENGTH = 30

SELECT_GUESTS = select(Participant).order_by(Participant.answered_at.desc().nulls_last())


class NameChange(StrEnum):
    """The meaning of a new name from a browser that has answered before."""

    RENAME = "rename"
    ADD_GUEST = "add_guest"


def hash_guest_token(guest_token: str) -> str:
    return hashlib.sha256(guest_token.encode()).hexdigest()


def list_own_guests(db: Session, *, session_id: UUID, guest_token: str) -> list[Participant]:
    """Return the participants that `guest_token` holds, latest answer first."""
    token_hash = hash_guest_token(guest_token)
    statement = SELECT_GUESTS.filter_by(session_id=session_id, guest_token_hash=token_hash)
    return list(db.scalars(statement))


def get_active_guest(
    own_guests: list[Participant], participant_id: UUID | None
) -> Participant | None:
    """Return the guest with `participant_id`, by default the one who answered last."""
    default_guest = own_guests[0] if own_guests else None
    return next((guest for guest in own_guests if guest.id == participant_id), default_guest)


def find_last_guest_name(db: Session, *, guest_token: str) -> str | None:
    """Return the name under which `guest_token` last answered in any session."""
    token_hash = hash_guest_token(guest_token)
    guest = db.scalar(SELECT_GUESTS.filter_by(guest_token_hash=token_hash).limit(1))
    return guest.guest_name if guest else None


def parse_guest_name(display_name: str) -> str:
    name = normalise_line(display_name)
    if not name:
        raise InvalidInputError("name_required", "displayName is empty", field="displayName")
    if len(name) > MAX_GUEST_NAME_LENGTH:
        message = f"displayName has {len(name)} characters; the limit is {MAX_GUEST_NAME_LENGTH}"
        raise InvalidInputError("name_too_long", message, field="displayName")
    return name


def set_guest_name(db: Session, *, guest: Participant, name: str) -> None:
    """Assign `name`, unless a guest or member of the session already has it."""
    existing_names = db.scalars(
        select(func.coalesce(Participant.guest_name, User.display_name, ""))
        .outerjoin(User, User.id == Participant.user_id)
        .where(Participant.session_id == guest.session_id)
    )
    name_key = get_comparison_key(name)
    if name_key in map(get_comparison_key, existing_names):
        raise ConflictError(
            "name_taken", "displayName belongs to another participant", field="displayName"
        )
    guest.guest_name = name
    guest.guest_name_key = name_key


def add_guest(db: Session, *, session: SportSession, name: str, guest_token: str) -> Participant:
    guest = Participant(session_id=session.id, guest_token_hash=hash_guest_token(guest_token))
    set_guest_name(db, guest=guest, name=name)
    add_participant(db, session=session, participant=guest, display_name=name)
    return guest


def set_guest_slot_votes(
    db: Session,
    *,
    session: SportSession,
    guest_token: str,
    display_name: str,
    slot_ids: list[UUID],
    participant_id: UUID | None = None,
    name_change: NameChange | None = None,
) -> None:
    """Store the votes of the guest named `display_name`, who is added or renamed as needed."""
    require_status(session, SessionStatus.VOTING)
    name = parse_guest_name(display_name)
    own_guests = list_own_guests(db, session_id=session.id, guest_token=guest_token)
    guests_by_name_key = {guest.guest_name_key: guest for guest in own_guests}
    active_guest = get_active_guest(own_guests, participant_id)

    if get_comparison_key(name) in guests_by_name_key:
        guest = guests_by_name_key[get_comparison_key(name)]
        guest.guest_name = name
    elif active_guest is None or name_change == NameChange.ADD_GUEST:
        if not slot_ids:
            raise InvalidInputError("slot_required", "slotIds is empty for a new guest")
        guest = add_guest(db, session=session, name=name, guest_token=guest_token)
    elif name_change == NameChange.RENAME:
        guest = active_guest
        set_guest_name(db, guest=guest, name=name)
    else:
        raise ConflictError("name_change_unclear", "displayName is new and nameChange is missing")
    set_slot_votes(db, session=session, participant=guest, slot_ids=slot_ids)
