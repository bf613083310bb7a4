"""The names of participants without an account."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from thirdhalf.core.errors import ConflictError, InvalidInputError
from thirdhalf.core.text import get_comparison_key, normalise_line
from thirdhalf.sessions.access import require_status
from thirdhalf.sessions.guest_tokens import add_guest_browser, get_active_guest, list_own_guests
from thirdhalf.sessions.models import OPEN_STATUSES, Participant, SportSession
from thirdhalf.sessions.participants import add_participants, announce_arrival
from thirdhalf.users.models import User

MAX_GUEST_NAME_LENGTH = 30


class NameChange(StrEnum):
    """The meaning of a new name from a browser that has answered before."""

    RENAME = "rename"
    ADD_GUEST = "add_guest"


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


def add_guest(db: Session, *, session: SportSession, display_name: str) -> Participant:
    require_status(session, *OPEN_STATUSES)
    guest = Participant(session_id=session.id)
    set_guest_name(db, guest=guest, name=parse_guest_name(display_name))
    add_participants(db, session=session, participants=[guest])
    return guest


def identify_guest(
    db: Session,
    *,
    session: SportSession,
    guest_token: str,
    display_name: str,
    participant_id: UUID | None = None,
    name_change: NameChange | None = None,
) -> Participant:
    """Return the browser's guest named `display_name`, who is added or renamed as needed."""
    name = parse_guest_name(display_name)
    own_guests = list_own_guests(db, session_id=session.id, guest_token=guest_token)
    guests_by_name_key = {guest.guest_name_key: guest for guest in own_guests}
    active_guest = get_active_guest(own_guests, participant_id)

    if get_comparison_key(name) in guests_by_name_key:
        guest = guests_by_name_key[get_comparison_key(name)]
        guest.guest_name = name
    elif active_guest is None or name_change == NameChange.ADD_GUEST:
        guest = add_guest(db, session=session, display_name=name)
        add_guest_browser(db, guest_id=guest.id, guest_token=guest_token)
        announce_arrival(db, session=session, participant=guest)
    elif name_change == NameChange.RENAME:
        guest = active_guest
        set_guest_name(db, guest=guest, name=name)
    else:
        raise ConflictError("name_change_unclear", "displayName is new and nameChange is missing")
    return guest
