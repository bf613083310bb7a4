"""Row locking and the membership, role and status checks that precede every session write."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from thirdhalf.core.errors import ConflictError, ForbiddenError, NotFoundError
from thirdhalf.sessions.models import Participant, SessionStatus, SportSession


class SessionNotFoundError(NotFoundError):
    def __init__(self, session_id: UUID) -> None:
        super().__init__(
            "session_not_found", f"session {session_id} does not exist or the caller is no member"
        )


def get_session_for_update(db: Session, *, session_id: UUID) -> SportSession:
    """Increment the session's revision, which also locks its row until the commit."""
    session = db.scalar(
        update(SportSession)
        .where(SportSession.id == session_id)
        .values(revision=SportSession.revision + 1)
        .returning(SportSession)
        .execution_options(populate_existing=True, synchronize_session=False)
    )
    if session is None:
        raise SessionNotFoundError(session_id)
    return session


def find_member(db: Session, *, session_id: UUID, user_id: UUID) -> Participant | None:
    return db.scalar(select(Participant).filter_by(session_id=session_id, user_id=user_id))


def get_member(db: Session, *, session_id: UUID, user_id: UUID) -> Participant:
    member = find_member(db, session_id=session_id, user_id=user_id)
    if member is None:
        raise SessionNotFoundError(session_id)
    return member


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
    if session.organiser_id != user_id:
        get_member(db, session_id=session_id, user_id=user_id)
        raise ForbiddenError("organiser_required", f"caller does not organise session {session_id}")
    return session


def require_status(session: SportSession, *allowed_statuses: SessionStatus) -> None:
    """Raise a conflict whose code names the actual status, such as `session_cancelled`."""
    if session.status not in allowed_statuses:
        raise ConflictError(
            f"session_{session.status}",
            f"session status is {session.status}; expected {' or '.join(allowed_statuses)}",
        )
