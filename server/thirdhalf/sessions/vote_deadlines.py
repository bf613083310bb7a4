from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from thirdhalf.core.clock import get_now
from thirdhalf.core.errors import InvalidInputError
from thirdhalf.notifications.models import NotificationKind
from thirdhalf.sessions.access import require_status
from thirdhalf.sessions.announcements import notify_organiser
from thirdhalf.sessions.events import publish_vote_change
from thirdhalf.sessions.lifecycle import clear_vote_deadline, lock_session
from thirdhalf.sessions.models import SessionStatus, Slot, SlotVote, SportSession
from thirdhalf.sessions.request_schemas import VoteDeadlineRequest
from thirdhalf.sessions.slots import list_slots, resolve_future_time
from thirdhalf.sessions.titles import format_session_title
from thirdhalf.sessions.vote_reminders import notify_unanswered

REMINDER_LEAD_TIME = timedelta(hours=3)


def set_vote_deadline(db: Session, *, session: SportSession, request: VoteDeadlineRequest) -> None:
    require_status(session, SessionStatus.VOTING)
    clear_vote_deadline(session)
    if request.local_deadline is not None:
        deadline = resolve_future_time(
            wall_time=request.local_deadline, time_zone=session.time_zone, field="localDeadline"
        )
        if deadline >= list_slots(db, session_id=session.id)[-1].start:
            message = "localDeadline is not before the start of the last slot"
            raise InvalidInputError("deadline_too_late", message, field="localDeadline")
        session.vote_deadline = deadline
        session.locks_at_deadline = request.locks_at_deadline
        lead_time = min(REMINDER_LEAD_TIME, (deadline - get_now()) / 2)
        session.deadline_reminder_at = deadline - lead_time
    publish_vote_change(db, session=session)


def send_deadline_reminder(db: Session, *, session: SportSession) -> None:
    session.deadline_reminder_at = None
    notify_unanswered(db, session=session)


def apply_vote_deadline(db: Session, *, session: SportSession) -> None:
    """Lock a sole leading slot if the organiser chose that, or else ask the organiser to lock."""
    leader_ids = db.scalars(
        select(Slot.id)
        .join(SlotVote, SlotVote.slot_id == Slot.id)
        .where(Slot.session_id == session.id, Slot.start > get_now())
        .group_by(Slot.id)
        .order_by(func.count().desc())
        .fetch(1, with_ties=True)
    ).all()
    if session.locks_at_deadline and len(leader_ids) == 1:
        lock_session(db, session=session, slot_id=leader_ids[0], is_automatic=True)
        return
    clear_vote_deadline(session)
    title = format_session_title(sport=session.sport, spot_name=session.spot_name)
    notify_organiser(
        db,
        session=session,
        kind=NotificationKind.VOTE_REMINDER,
        title="Time to lock",
        body=f"The vote deadline for {title} has passed",
    )
    publish_vote_change(db, session=session)
