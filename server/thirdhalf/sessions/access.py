"""Row locking and the membership, role and status checks that precede every session write."""

from uuid import UUID

from sqlalchemy import (
    bindparam,
    select,
    update,
)
from sqlalchemy.orm import Session

from thirdhalf.core.clock import get_now
from thirdhalf.core.errors import ConflictError, ForbiddenError, NotFoundError
from thirdhalf.sessions.models import (
    SCHEDULED_STATUSES,
    Participant,
    SessionStatus,
    Slot,
    SportSession,
)
from thirdhalf.users.models import User

INCREMENT_REVISION = (
    select(SportSession)
    .from_statement(
        update(SportSession)
        .where(SportSession.id == bindparam("session_id"))
        .values(revision=SportSession.revision + 1)
        .returning(SportSession)
    )
    .execution_options(populate_existing=True)
)
SELECT_MEMBER = select(Participant).filter_by(
    session_id=bindparam("session_id"), user_id=bindparam("user_id")
)
SELECT_PARTICIPANTS = (
    select(Participant)
    .filter_by(session_id=bindparam("session_id"))
    .order_by(Participant.joined_at)
)


class SessionNotFoundError(NotFoundError):
    def __init__(self, session_id: UUID) -> None:
        super().__init__(
            "session_not_found", f"session {session_id} does not exist or the caller is no member"
        )


def get_session_for_update(db: Session, *, session_id: UUID) -> SportSession:
    """Increment the session's revision, which also locks its row until the commit."""
    session: SportSession | None = db.scalar(INCREMENT_REVISION, {"session_id": session_id})
    if session is None:
        raise SessionNotFoundError(session_id)
    return session


def find_member(db: Session, *, session_id: UUID, user_id: UUID) -> Participant | None:
    return db.scalar(SELECT_MEMBER, {"session_id": session_id, "user_id": user_id})


def get_member(db: Session, *, session_id: UUID, user_id: UUID) -> Participant:
    member = find_member(db, session_id=session_id, user_id=user_id)
    if member is None:
        raise SessionNotFoundError(session_id)
    return member


def list_participants(db: Session, *, session_id: UUID) -> list[Participant]:
    return list(db.scalars(SELECT_PARTICIPANTS, {"session_id": session_id}))


def get_participant(db: Session, *, session_id: UUID, participant_id: UUID) -> Participant:
    participant = db.get(Participant, participant_id)
    if participant is None or participant.session_id != session_id:
        raise NotFoundError(
            "participant_not_found", f"session {session_id} has no participant {participant_id}"
        )
    return participant


def get_guest(db: Session, *, session_id: UUID, participant_id: UUID) -> Participant:
    participant = get_participant(db, session_id=session_id, participant_id=participant_id)
    if participant.user_id is not None:
        raise ConflictError("guest_required", f"participant {participant_id} has an account")
    return participant


def get_display_name(db: Session, participant: Participant) -> str:
    return participant.guest_name or db.get_one(User, participant.user_id).display_name or ""


def get_member_revision(db: Session, *, session_id: UUID, user_id: UUID) -> int:
    """Return the session's revision, provided that `user_id` is a member."""
    revision = db.scalar(
        select(SportSession.revision)
        .join(Participant, Participant.session_id == SportSession.id)
        .where(SportSession.id == session_id, Participant.user_id == user_id)
    )
    if revision is None:
        raise SessionNotFoundError(session_id)
    return revision


def get_organised_session(db: Session, *, session_id: UUID, user_id: UUID) -> SportSession:
    """Return the session with its row locked, provided that `user_id` organises it."""
    session = get_session_for_update(db, session_id=session_id)
    require_organiser(db, session=session, user_id=user_id)
    return session


def require_organiser(db: Session, *, session: SportSession, user_id: UUID) -> None:
    if session.organiser_id != user_id:
        get_member(db, session_id=session.id, user_id=user_id)
        raise ForbiddenError("organiser_required", f"caller does not organise session {session.id}")


def require_status(session: SportSession, *allowed_statuses: SessionStatus) -> None:
    """Raise a conflict whose code names the actual status, such as `session_cancelled`."""
    if session.status not in allowed_statuses:
        raise ConflictError(
            f"session_{session.status}",
            f"session status is {session.status}; expected {' or '.join(allowed_statuses)}",
        )


def get_upcoming_locked_slot(db: Session, *, session: SportSession) -> Slot:
    """Return the locked slot, provided that it has not started."""
    require_status(session, *SCHEDULED_STATUSES)
    slot = db.get_one(Slot, session.locked_slot_id)
    if slot.start <= get_now():
        raise ConflictError("session_started", f"session started at {slot.start.isoformat()}")
    return slot
