"""The status transitions of a session. The caller holds the lock on the session row."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from thirdhalf.core.clock import get_now
from thirdhalf.core.errors import ConflictError
from thirdhalf.core.text import isolate_direction
from thirdhalf.notifications.models import NotificationKind
from thirdhalf.places.time_zones import convert_to_wall_time
from thirdhalf.sessions.access import require_status
from thirdhalf.sessions.announcements import notify_members, publish_status_change
from thirdhalf.sessions.models import (
    MEAL_DURATION,
    OPEN_STATUSES,
    RESTAURANT_PENDING_STATUSES,
    SCHEDULED_STATUSES,
    Attendance,
    Participant,
    RestaurantOption,
    SessionStatus,
    Slot,
    SlotVote,
    SportSession,
)
from thirdhalf.sessions.restaurant_options import add_nearby_options, get_option
from thirdhalf.sessions.restaurant_votes import find_sole_leader
from thirdhalf.sessions.slot_times import format_day_and_time
from thirdhalf.sessions.slots import get_slot
from thirdhalf.sessions.titles import format_session_title


def get_meal_end(*, start: datetime, duration_min: int) -> datetime:
    return start + timedelta(minutes=duration_min) + MEAL_DURATION


def can_decide_restaurant(*, status: SessionStatus, is_decided: bool, meal_end: datetime) -> bool:
    """After the slot ends, the organiser can settle an undecided vote until `meal_end`."""
    if status == SessionStatus.DONE:
        return not is_decided and get_now() < meal_end
    return status in RESTAURANT_PENDING_STATUSES


def lock_session(db: Session, *, session: SportSession, slot_id: UUID) -> None:
    require_status(session, SessionStatus.VOTING)
    slot = get_slot(db, session_id=session.id, slot_id=slot_id)
    if slot.start <= get_now():
        raise ConflictError("slot_in_past", f"slot {slot_id} started at {slot.start.isoformat()}")
    voter_ids = db.scalars(select(SlotVote.participant_id).filter_by(slot_id=slot_id)).all()
    if not voter_ids:
        raise ConflictError("slot_without_votes", f"slot {slot_id} has no votes")

    db.execute(
        update(Participant)
        .where(Participant.id.in_(voter_ids))
        .values(attendance=Attendance.CONFIRMED)
    )
    options = add_nearby_options(db, session=session)
    session.locked_slot_id = slot_id
    session.status = SessionStatus.RESTAURANT_VOTING if options else SessionStatus.LOCKED

    local_start = convert_to_wall_time(slot.start, session.time_zone)
    notify_members(
        db,
        session=session,
        actor_id=session.organiser_id,
        kind=NotificationKind.LOCKED,
        title=f"{isolate_direction(session.sport)} is locked in",
        body=f"{format_day_and_time(local_start)} at {isolate_direction(session.spot_name)}",
    )
    publish_status_change(db, session=session)


def decide_restaurant(
    db: Session, *, session: SportSession, option: RestaurantOption | None, actor_id: UUID | None
) -> None:
    session.restaurant_id = option.id if option else None
    session.is_restaurant_decided = True
    plan = f"then {isolate_direction(option.name)}" if option else "no restaurant this time"
    notify_members(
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
    session.status = SessionStatus.DONE
    publish_status_change(db, session=session)


def cancel_session(db: Session, *, session: SportSession, actor_id: UUID | None) -> None:
    require_status(session, *OPEN_STATUSES)
    session.status = SessionStatus.CANCELLED
    title = format_session_title(sport=session.sport, spot_name=session.spot_name)
    notify_members(
        db,
        session=session,
        actor_id=actor_id,
        kind=NotificationKind.CANCELLED,
        title="Session cancelled",
        body=f"{title} is off",
    )
    publish_status_change(db, session=session)
