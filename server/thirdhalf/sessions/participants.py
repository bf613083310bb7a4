from uuid import UUID

from sqlalchemy.orm import Session

from thirdhalf.conversations.session_conversations import (
    add_conversation_member,
    remove_conversation_member,
)
from thirdhalf.core.errors import ConflictError, ForbiddenError, NotFoundError
from thirdhalf.core.text import isolate_direction
from thirdhalf.notifications.models import NotificationKind
from thirdhalf.sessions.access import SessionNotFoundError, find_member, require_status
from thirdhalf.sessions.announcements import notify_members, publish_removal, publish_vote_change
from thirdhalf.sessions.models import (
    OPEN_STATUSES,
    Attendance,
    Participant,
    RemovedMember,
    SportSession,
    Visibility,
)
from thirdhalf.sessions.share_codes import parse_share_code
from thirdhalf.sessions.titles import format_session_title
from thirdhalf.users.blocks import is_blocked
from thirdhalf.users.models import User


def add_participant(
    db: Session, *, session: SportSession, participant: Participant, display_name: str
) -> None:
    """Store a new member or guest and notify the other members of the arrival."""
    require_status(session, *OPEN_STATUSES)
    if session.locked_slot_id is not None:
        participant.attendance = Attendance.CONFIRMED
    db.add(participant)
    db.flush()
    notify_members(
        db,
        session=session,
        actor_id=participant.user_id,
        kind=NotificationKind.ARRIVAL,
        title=f"{isolate_direction(display_name)} joined",
        body=format_session_title(sport=session.sport, spot_name=session.spot_name),
    )
    publish_vote_change(db, session=session)


def join_session(
    db: Session, *, session: SportSession, user_id: UUID, share_code: str | None
) -> Participant:
    """Return the user's membership, created if the session is public or `share_code` matches."""
    member = find_member(db, session_id=session.id, user_id=user_id)
    if member is not None:
        return member
    has_share_code = parse_share_code(share_code or "") == session.share_code
    if session.visibility == Visibility.PRIVATE and not has_share_code:
        raise SessionNotFoundError(session.id)
    if is_blocked(db, user_id=user_id, other_id=session.organiser_id):
        raise SessionNotFoundError(session.id)
    if db.get(RemovedMember, {"session_id": session.id, "user_id": user_id}):
        raise ForbiddenError("member_removed", f"caller was removed from session {session.id}")
    add_conversation_member(
        db,
        session_id=session.id,
        user_id=user_id,
        sees_history=session.visibility == Visibility.PRIVATE,
    )
    member = Participant(session_id=session.id, user_id=user_id)
    display_name = db.get_one(User, user_id).display_name or ""
    add_participant(db, session=session, participant=member, display_name=display_name)
    return member


def get_participant(db: Session, *, session_id: UUID, participant_id: UUID) -> Participant:
    participant = db.get(Participant, participant_id)
    if participant is None or participant.session_id != session_id:
        raise NotFoundError(
            "participant_not_found", f"session {session_id} has no participant {participant_id}"
        )
    return participant


def delete_participant(db: Session, *, session: SportSession, participant: Participant) -> None:
    """Delete `participant`. The foreign keys cascade to the votes."""
    if participant.user_id == session.organiser_id:
        raise ConflictError("organiser_cannot_leave", "participant is the session's organiser")
    db.delete(participant)
    if participant.user_id is not None:
        remove_conversation_member(db, session_id=session.id, user_id=participant.user_id)
        publish_removal(db, session=session, user_id=participant.user_id)
    publish_vote_change(db, session=session)


def remove_participant(db: Session, *, session: SportSession, participant_id: UUID) -> None:
    """Delete a participant for the organiser, and prevent a member from rejoining."""
    participant = get_participant(db, session_id=session.id, participant_id=participant_id)
    delete_participant(db, session=session, participant=participant)
    if participant.user_id is not None:
        db.add(RemovedMember(session_id=session.id, user_id=participant.user_id))
