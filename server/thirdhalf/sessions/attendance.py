"""Who plays: the player limit, the waitlist and its automatic promotion."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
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
from thirdhalf.sessions.titles import format_named_title, format_schedule, format_session_title


def count_vacancies(session: SportSession, participants: list[Participant]) -> int:
    """Without a player limit, every participant can be confirmed."""
    confirmed_count = sum(item.attendance == Attendance.CONFIRMED for item in participants)
    return (session.max_players or len(participants)) - confirmed_count


def confirm_or_waitlist(
    session: SportSession, participants: list[Participant], participant: Participant
) -> None:
    """Confirm `participant` if there is a vacancy, or else append them to the waitlist."""
    has_vacancy = count_vacancies(session, participants) > 0
    participant.attendance = Attendance.CONFIRMED if has_vacancy else Attendance.WAITLISTED
    participant.waitlist_order = max(item.waitlist_order for item in participants) + 1


def assign_attendance(db: Session, *, session: SportSession, voter_ids: list[UUID]) -> None:
    """Confirm the locked slot's voters in the order of `voter_ids`, the organiser first."""
    participants = list_participants(db, session_id=session.id)
    voters = [participant for participant in participants if participant.id in voter_ids]
    voters.sort(
        key=lambda voter: (voter.user_id != session.organiser_id, voter_ids.index(voter.id))
    )
    for voter in voters:
        confirm_or_waitlist(session, participants, voter)


def add_slot_vote(db: Session, *, participant: Participant, slot_id: UUID) -> None:
    statement = insert(SlotVote).values(slot_id=slot_id, participant_id=participant.id)
    db.execute(statement.on_conflict_do_nothing())


def attend_locked_slot(db: Session, *, session: SportSession, participant: Participant) -> None:
    slot = get_upcoming_locked_slot(db, session=session)
    # With the vote, reopening and locking the same slot again keeps the participant.
    add_slot_vote(db, participant=participant, slot_id=slot.id)
    confirm_or_waitlist(session, list_participants(db, session_id=session.id), participant)


def is_awaiting_start(db: Session, *, session: SportSession) -> bool:
    is_scheduled = session.status in SCHEDULED_STATUSES
    return is_scheduled and db.get_one(Slot, session.locked_slot_id).start > get_now()


def promote_waitlist(db: Session, *, session: SportSession) -> None:
    if not is_awaiting_start(db, session=session):
        return
    participants = list_participants(db, session_id=session.id)
    waitlist = [item for item in participants if item.attendance == Attendance.WAITLISTED]
    waitlist.sort(key=lambda participant: participant.waitlist_order)
    promoted_participants = waitlist[: count_vacancies(session, participants)]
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
    """Tell the organiser that `participant`, if confirmed, is about to withdraw."""
    if participant.attendance == Attendance.CONFIRMED and session.status in SCHEDULED_STATUSES:
        notify_organiser(
            db,
            session=session,
            actor_id=participant.user_id,
            kind=NotificationKind.PLAYER_LEFT,
            title=format_named_title(
                NotificationKind.PLAYER_LEFT, get_display_name(db, participant)
            ),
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
            attend_locked_slot(db, session=session, participant=participant)
    participant.answered_at = get_now()
    publish_vote_change(db, session=session)


def set_own_attendance(
    db: Session, *, session: SportSession, participant: Participant, is_attending: bool
) -> None:
    """Apply the participant's own answer, of which the organiser does not know yet."""
    if not is_attending:
        announce_withdrawal(db, session=session, participant=participant)
    set_attendance(db, session=session, participant=participant, is_attending=is_attending)
