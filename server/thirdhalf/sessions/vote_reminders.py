"""Reminders for participants who have not answered."""

from datetime import timedelta

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from thirdhalf.core.clock import get_now
from thirdhalf.core.errors import ConflictError
from thirdhalf.notifications.models import NotificationKind
from thirdhalf.sessions.access import require_status
from thirdhalf.sessions.announcements import notify_participants
from thirdhalf.sessions.models import (
    OPEN_STATUSES,
    Attendance,
    Participant,
    Slot,
    SlotVote,
    SportSession,
)
from thirdhalf.sessions.titles import format_session_title

MIN_REMINDER_INTERVAL = timedelta(hours=12)


def notify_unanswered(db: Session, *, session: SportSession) -> None:
    statement = select(Participant).filter_by(
        session_id=session.id, attendance=Attendance.UNANSWERED
    )
    if session.locked_slot_id is None:
        has_future_vote = exists().where(
            SlotVote.participant_id == Participant.id,
            SlotVote.slot_id == Slot.id,
            Slot.start > get_now(),
        )
        statement = statement.where(~has_future_vote)
    title = format_session_title(sport=session.sport, spot_name=session.spot_name)
    notify_participants(
        db,
        session=session,
        recipients=list(db.scalars(statement)),
        actor_id=session.organiser_id,
        kind=NotificationKind.VOTE_REMINDER,
        title="Can you play?",
        body=f"{title} is waiting for your answer",
    )


def send_vote_reminder(db: Session, *, session: SportSession) -> None:
    require_status(session, *OPEN_STATUSES)
    if session.next_reminder_at is not None and session.next_reminder_at > get_now():
        message = f"the next reminder is allowed at {session.next_reminder_at.isoformat()}"
        raise ConflictError("reminded_recently", message)
    session.next_reminder_at = get_now() + MIN_REMINDER_INTERVAL
    notify_unanswered(db, session=session)
