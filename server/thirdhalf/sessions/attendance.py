"""Who plays: the player limit, the waitlist and its automatic promotion."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from thirdhalf.core.clock import get_now
from thirdhalf.core.text import isolate_direction
from thirdhalf.notifications.models import NotificationKind
from thirdhalf.sessions.access import get_display_name, get_upcoming_locked_slot, list_participants
from thirdhalf.sessions.announcements import notify_organiser, notify_participants
from thirdhalf.sessions.events import publish_vote_change
from thirdhalf.sessions.models import (
    SCHEDULED_STATUSES,
    Attendance,
    Participant,
    RestaurantVote,
    SessionStatus,
    Slot,
    SlotVote,
    SportSession,
)
from thirdhalf.sessions.titles import format_schedule, format_session_title


def count_free_places(session: SportSession, participants: list[Participant]) -> int:
    """Without a player limit, every participant has a place."""
    confirmed_count = sum(item.attendance == Attendance.CONFIRMED for item in participants)
    return (session.max_players or len(participants)) - confirmed_count


def request_place(
    session: SportSession, participants: list[Participant], participant: Participant
) -> None:
    """Confirm `participant` if a place is free, or else append them to the waitlist."""
    has_free_place = count_free_places(session, participants) > 0
    participant.attendance = Attendance.CONFIRMED if has_free_place else Attendance.WAITLISTED
    participant.waitlist_order = max(item.waitlist_order for item in participants) + 1


def assign_places(db: Session, *, session: SportSession, voter_ids: list[UUID]) -> None:
    """Give the locked slot's voters their places in the order of `voter_ids`, organiser first."""
    participants = list_participants(db, session_id=session.id)
    voters = [participant for participant in participants if participant.id in voter_ids]
    voters.sort(
        key=lambda voter: (voter.user_id != session.organiser_id, voter_ids.index(voter.id))
    )
    for voter in voters:
        request_place(session, participants, voter)


def promote_waitlist(db: Session, *, session: SportSession) -> None:
    if session.status not in SCHEDULED_STATUSES:
        return
    participants = list_participants(db, session_id=session.id)
    waitlist = [item for item in participants if item.attendance == Attendance.WAITLISTED]
    waitlist.sort(key=lambda participant: participant.waitlist_order)
    promoted_participants = waitlist[: count_free_places(session, participants)]
    for participant in promoted_participants:
        participant.attendance = Attendance.CONFIRMED
    notify_participants(
        db,
        session=session,
        recipients=promoted_participants,
        kind=NotificationKind.WAITLIST_PROMOTED,
        title=f"A place opened up. You're in for {isolate_direction(session.sport)}",
        body=format_schedule(session, db.get_one(Slot, session.locked_slot_id)),
    )


def announce_withdrawal(db: Session, *, session: SportSession, participant: Participant) -> None:
    """Tell the organiser that `participant`, if confirmed, is about to give up a place."""
    if participant.attendance == Attendance.CONFIRMED and session.status in SCHEDULED_STATUSES:
        notify_organiser(
            db,
            session=session,
            actor_id=participant.user_id,
            kind=NotificationKind.PLAYER_LEFT,
            title=f"{isolate_direction(get_display_name(db, participant))} can't make it",
            body=format_session_title(sport=session.sport, spot_name=session.spot_name),
        )


def set_attendance(
    db: Session, *, session: SportSession, participant: Participant, is_attending: bool
) -> None:
    """Confirm or withdraw. During voting, withdrawing means that none of the slots works."""
    delete_slot_votes = delete(SlotVote).filter_by(participant_id=participant.id)
    if session.status == SessionStatus.VOTING:
        participant.attendance = Attendance.UNANSWERED if is_attending else Attendance.DECLINED
        if not is_attending:
            db.execute(delete_slot_votes)
    else:
        slot = get_upcoming_locked_slot(db, session=session)
        if not is_attending:
            participant.attendance = Attendance.DECLINED
            # Without the vote, reopening and locking again cannot reconfirm the participant.
            db.execute(delete_slot_votes.filter_by(slot_id=slot.id))
            db.execute(delete(RestaurantVote).filter_by(participant_id=participant.id))
            promote_waitlist(db, session=session)
        elif participant.attendance in (Attendance.UNANSWERED, Attendance.DECLINED):
            request_place(session, list_participants(db, session_id=session.id), participant)
    participant.answered_at = get_now()
    publish_vote_change(db, session=session)


def set_own_attendance(
    db: Session, *, session: SportSession, participant: Participant, is_attending: bool
) -> None:
    """Apply the participant's own answer, of which the organiser does not know yet."""
    if not is_attending:
        announce_withdrawal(db, session=session, participant=participant)
    set_attendance(db, session=session, participant=participant, is_attending=is_attending)
