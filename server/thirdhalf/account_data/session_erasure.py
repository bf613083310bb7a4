from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from thirdhalf.conversations.session_conversations import remove_conversation_member
from thirdhalf.sessions.access import find_member, get_session_for_update
from thirdhalf.sessions.events import publish_vote_change
from thirdhalf.sessions.lifecycle import cancel_session
from thirdhalf.sessions.models import OPEN_STATUSES, Participant, SportSession
from thirdhalf.sessions.participants import delete_participant


def lock_member_sessions(db: Session, *, user_id: UUID) -> list[SportSession]:
    """The order by id prevents a deadlock between the erasures of two members."""
    session_ids = db.scalars(
        select(Participant.session_id).filter_by(user_id=user_id).order_by(Participant.session_id)
    ).all()
    return [get_session_for_update(db, session_id=session_id) for session_id in session_ids]


def erase_organiser(db: Session, *, session: SportSession, organiser: Participant) -> None:
    session.note = ""
    if session.status in OPEN_STATUSES:
        # Without an actor, the notifications outlive the erasure of the organiser's.
        cancel_session(db, session=session, actor_id=None)
    # The votes cascade. A session needs an organiser, so an empty participant replaces the row.
    db.delete(organiser)
    db.flush()
    db.add(
        Participant(session_id=session.id, user_id=organiser.user_id, joined_at=session.created_at)
    )
    remove_conversation_member(db, session_id=session.id, user_id=session.organiser_id)
    publish_vote_change(db, session=session)


def erase_membership(db: Session, *, session: SportSession, user_id: UUID) -> None:
    member = find_member(db, session_id=session.id, user_id=user_id)
    if member is None:
        return
    if session.organiser_id == user_id:
        erase_organiser(db, session=session, organiser=member)
    else:
        delete_participant(db, session=session, participant=member)
