from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from thirdhalf.conversations.session_conversations import (
    add_conversation_members,
    remove_conversation_member,
)
from thirdhalf.core.errors import ConflictError, ForbiddenError
from thirdhalf.notifications.models import NotificationKind
from thirdhalf.sessions.access import (
    SessionNotFoundError,
    find_member,
    get_display_name,
    get_participant,
    require_status,
)
from thirdhalf.sessions.announcements import notify_participants
from thirdhalf.sessions.attendance import (
    announce_withdrawal,
    attend_locked_slot,
    is_awaiting_start,
    promote_waitlist,
)
from thirdhalf.sessions.events import publish_removal, publish_vote_change
from thirdhalf.sessions.models import (
    OPEN_STATUSES,
    Participant,
    RemovedMember,
    SportSession,
    Visibility,
)
from thirdhalf.sessions.share_codes import parse_share_code
from thirdhalf.sessions.titles import format_named_title, format_session_title
from thirdhalf.users.models import User
from thirdhalf.users.visibility import IS_LISTED_USER

MAX_PARTICIPANT_COUNT = 200

SELECT_VISIBLE_ORGANISER = (
    select(User.id)
    .join(SportSession, SportSession.organiser_id == User.id)
    .where(SportSession.id == bindparam("session_id"), IS_LISTED_USER)
)


def add_participants(
    db: Session, *, session: SportSession, participants: list[Participant]
) -> None:
    """Store new members or guests, who have not answered yet."""
    stored_count = db.scalars(
        select(func.count()).where(Participant.session_id == session.id)
    ).one()
    if stored_count + len(participants) > MAX_PARTICIPANT_COUNT:
        message = f"session {session.id} would exceed {MAX_PARTICIPANT_COUNT} participants"
        raise ConflictError("too_many_participants", message)
    db.add_all(participants)
    db.flush()
    if user_ids := [item.user_id for item in participants if item.user_id is not None]:
        add_conversation_members(
            db,
            session_id=session.id,
            user_ids=user_ids,
            sees_history=session.visibility == Visibility.PRIVATE,
        )


def announce_arrival(db: Session, *, session: SportSession, participant: Participant) -> None:
    notify_participants(
        db,
        session=session,
        actor_id=participant.user_id,
        kind=NotificationKind.ARRIVAL,
        title=format_named_title(NotificationKind.ARRIVAL, get_display_name(db, participant)),
        body=format_session_title(sport=session.sport, spot_name=session.spot_name),
    )


def require_visible_organiser(db: Session, *, session_id: UUID, user_id: UUID) -> None:
    """Hide the session from a non-member if its organiser is suspended or they have a block."""
    if not db.scalar(SELECT_VISIBLE_ORGANISER, {"session_id": session_id, "viewer_id": user_id}):
        raise SessionNotFoundError(session_id)


def require_admission(db: Session, *, session: SportSession, user_id: UUID) -> None:
    require_visible_organiser(db, session_id=session.id, user_id=user_id)
    if db.get(RemovedMember, {"session_id": session.id, "user_id": user_id}):
        raise ForbiddenError("member_removed", f"caller was removed from session {session.id}")


def join_session(
    db: Session, *, session: SportSession, user_id: UUID, share_code: str | None
) -> Participant:
    """Return the user's membership, created if the session is public or `share_code` matches.

    A user who joins between the lock and the start is confirmed or waitlisted.
    """
    member = find_member(db, session_id=session.id, user_id=user_id)
    if member is not None:
        return member
    has_share_code = parse_share_code(share_code or "") == session.share_code
    if session.visibility == Visibility.PRIVATE and not has_share_code:
        raise SessionNotFoundError(session.id)
    require_admission(db, session=session, user_id=user_id)
    require_status(session, *OPEN_STATUSES)
    member = Participant(
        session_id=session.id, user_id=user_id, is_from_discover=not has_share_code
    )
    add_participants(db, session=session, participants=[member])
    if is_awaiting_start(db, session=session):
        attend_locked_slot(db, session=session, participant=member)
    announce_arrival(db, session=session, participant=member)
    publish_vote_change(db, session=session)
    return member


def delete_participant(db: Session, *, session: SportSession, participant: Participant) -> None:
    """Delete `participant`. The foreign keys cascade to the votes."""
    if participant.user_id == session.organiser_id:
        raise ConflictError("organiser_cannot_leave", "participant is the session's organiser")
    db.delete(participant)
    if participant.user_id is not None:
        remove_conversation_member(db, session_id=session.id, user_id=participant.user_id)
        publish_removal(db, session=session, user_id=participant.user_id)
    promote_waitlist(db, session=session)
    publish_vote_change(db, session=session)


def leave_session(db: Session, *, session: SportSession, participant: Participant) -> None:
    announce_withdrawal(db, session=session, participant=participant)
    delete_participant(db, session=session, participant=participant)


def remove_participant(db: Session, *, session: SportSession, participant_id: UUID) -> None:
    """Delete a participant for the organiser, and prevent a member from rejoining."""
    participant = get_participant(db, session_id=session.id, participant_id=participant_id)
    delete_participant(db, session=session, participant=participant)
    if participant.user_id is not None:
        db.add(RemovedMember(session_id=session.id, user_id=participant.user_id))
