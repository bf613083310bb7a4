"""Socket events for the members of a session."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from thirdhalf.core.events import get_member_room, get_user_room, publish_event
from thirdhalf.sessions.models import Participant, SportSession
from thirdhalf.sessions.response_schemas import SessionEvent


def list_member_ids(db: Session, *, session_id: UUID) -> list[UUID]:
    user_ids = db.scalars(select(Participant.user_id).filter_by(session_id=session_id))
    return [user_id for user_id in user_ids if user_id is not None]


def build_session_event(session: SportSession) -> SessionEvent:
    return SessionEvent(session_id=session.id, revision=session.revision, status=session.status)


def publish_to_members(db: Session, *, session: SportSession, name: str) -> None:
    user_ids = list_member_ids(db, session_id=session.id)
    rooms = [get_member_room("session", session.id, user_id) for user_id in user_ids]
    publish_event(db, name=name, payload=build_session_event(session), rooms=rooms)


def publish_vote_change(db: Session, *, session: SportSession) -> None:
    """Announce a change of votes, or of the slots, options or participants that they reference."""
    publish_to_members(db, session=session, name="vote:changed")


def publish_status_change(db: Session, *, session: SportSession) -> None:
    publish_to_members(db, session=session, name="session:status")


def publish_removal(db: Session, *, session: SportSession, user_id: UUID) -> None:
    """Tell every device of a former member to drop the session."""
    payload = build_session_event(session)
    publish_event(db, name="session:removed", payload=payload, rooms=[get_user_room(user_id)])
