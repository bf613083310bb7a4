"""Socket events for the members of a session."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import (
    bindparam,
    select,
)
from sqlalchemy.orm import Session

from thirdhalf.core.events import get_member_room, get_user_room, publish_event
from thirdhalf.core.statements import execute_statement
from thirdhalf.sessions.models import Participant, SportSession
from thirdhalf.sessions.response_schemas import SessionEvent

SELECT_MEMBER_IDS = select(Participant.user_id).where(
    Participant.session_id == bindparam("session_id"), Participant.user_id.is_not(None)
)


def list_member_ids(db: Session, *, session_id: UUID) -> Sequence[UUID]:
    return execute_statement(db, SELECT_MEMBER_IDS, session_id=session_id).scalars().all()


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
