"""The status transitions of a session. The caller holds the lock on the session row."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from thirdhalf.core.clock import get_now
from thirdhalf.core.errors import ConflictError
from thirdhalf.core.text import isolate_direction
from thirdhalf.notifications.models import NotificationKind
from thirdhalf.sessions.access import get_member, list_participants, require_status
from thirdhalf.sessions.announcements import notify_participants
from thirdhalf.sessions.attendance import add_slot_vote, assign_attendance
from thirdhalf.sessions.events import publish_status_change
from thirdhalf.sessions.meal import can_decide_restaurant, get_meal_end
from thirdhalf.sessions.models import (
    OPEN_STATUSES,
    RESTAURANT_PENDING_STATUSES,
    SCHEDULED_STATUSES,
    Attendance,
    RestaurantOption,
    SessionStatus,
    Slot,
    SlotVote,
    SportSession,
)
from thirdhalf.sessions.restaurant_options import get_option, refresh_options
from thirdhalf.sessions.restaurant_votes import find_sole_leader
from thirdhalf.sessions.slots import get_slot
from thirdhalf.sessions.titles import format_schedule, format_session_title


def clear_vote_deadline(session: SportSession) -> None:
    session.vote_deadline = None
    session.deadline_reminder_at = None
    session.locks_at_deadline = False


def announce_lock(db: Session, *, session: SportSession, slot: Slot, actor_id: UUID | None) -> None:
    participants = list_participants(db, session_id=session.id)
    waitlist = [item for item in participants if item.attendance == Attendance.WAITLISTED]
    others = [item for item in participants if item not in waitlist]
    schedule = format_schedule(session, slot)
    for recipients, body in [
        (others, schedule),
        (waitlist, f"{schedule}. You're on the waitlist."),
    ]:
        notify_participants(
            db,
            session=session,
            recipients=recipients,
            actor_id=actor_id,
            kind=NotificationKind.LOCKED,
            title=f"{isolate_direction(session.sport)} is locked in",
            body=body,
        )


def lock_session(
    db: Session,
    *,
    session: SportSession,
    slot_id: UUID,
    adds_organiser_vote: bool = False,
    is_automatic: bool = False,
) -> None:
    require_status(session, SessionStatus.VOTING)
    slot = get_slot(db, session_id=session.id, slot_id=slot_id)
    if slot.start <= get_now():
        raise ConflictError("slot_in_past", f"slot {slot_id} started at {slot.start.isoformat()}")
    if adds_organiser_vote:
        organiser = get_member(db, session_id=session.id, user_id=session.organiser_id)
        add_slot_vote(db, participant=organiser, slot_id=slot_id)
    select_voter_ids = select(SlotVote.participant_id).filter_by(slot_id=slot_id)
    voter_ids = list(db.scalars(select_voter_ids.order_by(SlotVote.id)))
    if not voter_ids:
        raise ConflictError("slot_without_votes", f"slot {slot_id} has no votes")

    session.locked_slot_id = slot_id
    clear_vote_deadline(session)
    assign_attendance(db, session=session, voter_ids=voter_ids)
    refresh_options(db, session=session)
    announce_lock(
        db, session=session, slot=slot, actor_id=None if is_automatic else session.organiser_id
    )
    publish_status_change(db, session=session)


def decide_restaurant(
    db: Session, *, session: SportSession, option: RestaurantOption | None, actor_id: UUID | None
) -> None:
    session.restaurant_id = option.id if option else None
    session.is_restaurant_decided = True
    plan = f"then {isolate_direction(option.name)}" if option else "no restaurant this time"
    notify_participants(
        db,
        session=session,
        actor_id=actor_id,
        kind=NotificationKind.RESTAURANT_FINAL,
        title="Your ticket is ready",
        body=f"{isolate_direction(session.sport)}, {plan}",
    )


def finalise_session(db: Session, *, session: SportSession, option_id: UUID | None) -> None:
    """Close the restaurant vote. A null `option_id` skips Act 2."""
    if session.status == SessionStatus.DONE:
        slot = db.get_one(Slot, session.locked_slot_id)
        meal_end = get_meal_end(start=slot.start, duration_min=slot.duration_min)
        if not can_decide_restaurant(
            status=session.status, is_decided=session.is_restaurant_decided, meal_end=meal_end
        ):
            raise ConflictError("session_done", "session is done and its restaurant is final")
    else:
        require_status(session, *RESTAURANT_PENDING_STATUSES)
        session.status = SessionStatus.FINALISED
    option = get_option(db, session_id=session.id, option_id=option_id) if option_id else None
    decide_restaurant(db, session=session, option=option, actor_id=session.organiser_id)
    publish_status_change(db, session=session)


def complete_session(db: Session, *, session: SportSession) -> None:
    """Mark the session done. A sole leader wins a restaurant vote that is still open."""
    require_status(session, *SCHEDULED_STATUSES)
    if session.status == SessionStatus.RESTAURANT_VOTING:
        leader = find_sole_leader(db, session_id=session.id)
        if leader is not None:
            decide_restaurant(db, session=session, option=leader, actor_id=None)
    else:
        # A `locked` session has no options, so nothing remains to be chosen.
        session.is_restaurant_decided = True
    session.status = SessionStatus.DONE
    publish_status_change(db, session=session)


def cancel_session(db: Session, *, session: SportSession, actor_id: UUID | None) -> None:
    require_status(session, *OPEN_STATUSES)
    session.status = SessionStatus.CANCELLED
    title = format_session_title(sport=session.sport, spot_name=session.spot_name)
    notify_participants(
        db,
        session=session,
        actor_id=actor_id,
        kind=NotificationKind.CANCELLED,
        title="Session cancelled",
        body=f"{title} is off",
    )
    publish_status_change(db, session=session)
