"""Changes to a locked time. Both are possible until the start, and both keep the votes."""

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from thirdhalf.core.text import isolate_direction
from thirdhalf.notifications.models import NotificationKind
from thirdhalf.sessions.access import get_upcoming_locked_slot
from thirdhalf.sessions.announcements import notify_participants
from thirdhalf.sessions.calendar_file import render_calendar_file
from thirdhalf.sessions.detail import get_session_detail
from thirdhalf.sessions.events import publish_status_change
from thirdhalf.sessions.models import (
    Attendance,
    Participant,
    SessionStatus,
    Slot,
    SlotVote,
    SportSession,
)
from thirdhalf.sessions.request_schemas import SlotInput
from thirdhalf.sessions.restaurant_options import refresh_options
from thirdhalf.sessions.slots import resolve_future_time
from thirdhalf.sessions.titles import format_schedule


def change_locked_time(db: Session, *, session: SportSession, slot_input: SlotInput) -> None:
    """Move the locked slot, or lock the slot that has the new start. Attendance is unchanged."""
    locked_slot = get_upcoming_locked_slot(db, session=session)
    start = resolve_future_time(
        wall_time=slot_input.local_start, time_zone=session.time_zone, field="localStart"
    )
    if (start, slot_input.duration_min) == (locked_slot.start, locked_slot.duration_min):
        return
    slot = db.scalar(select(Slot).filter_by(session_id=session.id, start=start)) or locked_slot
    slot.start = start
    slot.duration_min = slot_input.duration_min
    session.locked_slot_id = slot.id
    refresh_options(db, session=session)
    notify_participants(
        db,
        session=session,
        actor_id=session.organiser_id,
        kind=NotificationKind.RESCHEDULED,
        title=f"{isolate_direction(session.sport)} has a new time",
        body=format_schedule(session, slot),
    )
    publish_status_change(db, session=session)


def reopen_voting(db: Session, *, session: SportSession) -> None:
    slot = get_upcoming_locked_slot(db, session=session)
    cancellation = get_session_detail(db, session_id=session.id)
    cancellation.status = SessionStatus.CANCELLED
    session.status = SessionStatus.VOTING
    session.locked_slot_id = None
    session.restaurant_id = None
    session.is_restaurant_decided = False
    has_vote = exists().where(SlotVote.participant_id == Participant.id)
    db.execute(
        update(Participant)
        .filter_by(session_id=session.id)
        .where(has_vote | (Participant.attendance != Attendance.DECLINED))
        .values(attendance=Attendance.UNANSWERED)
    )
    notify_participants(
        db,
        session=session,
        actor_id=session.organiser_id,
        kind=NotificationKind.RESCHEDULED,
        title=f"Voting on {isolate_direction(session.sport)} is open again",
        body=f"{format_schedule(session, slot)} is no longer locked. Check your votes.",
        calendar_file=render_calendar_file(cancellation).decode(),
    )
    publish_status_change(db, session=session)
