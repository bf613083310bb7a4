from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from thirdhalf.core.clock import get_now
from thirdhalf.core.errors import ConflictError, InvalidInputError, NotFoundError
from thirdhalf.places.time_zones import convert_to_utc, convert_to_wall_time
from thirdhalf.sessions.access import require_status
from thirdhalf.sessions.events import publish_vote_change
from thirdhalf.sessions.models import (
    Attendance,
    Participant,
    SessionStatus,
    Slot,
    SlotVote,
    SportSession,
)
from thirdhalf.sessions.request_schemas import MAX_FUTURE_SLOT_COUNT, SlotInput

MAX_PLANNING_PERIOD = timedelta(days=5 * 365)


def resolve_future_time(*, wall_time: datetime, time_zone: str, field: str) -> datetime:
    """Return the UTC instant of `wall_time`. `field` is the path reported for an invalid one."""
    subject = f"{field} {wall_time.isoformat()} in {time_zone}"
    past_error = InvalidInputError("slot_in_past", f"{subject} is in the past", field=field)
    local_now = convert_to_wall_time(get_now(), time_zone)
    # The range check precedes the conversion, which overflows in the years 1 and 9999.
    if wall_time <= local_now:
        raise past_error
    if wall_time > local_now + MAX_PLANNING_PERIOD:
        raise InvalidInputError("slot_too_far", f"{subject} is over 5 years ahead", field=field)
    start = convert_to_utc(wall_time, time_zone)
    if start is None:
        raise InvalidInputError("slot_time_skipped", f"{subject} does not exist", field=field)
    # In a repeated hour, a later wall time can still be a past instant.
    if start <= get_now():
        raise past_error
    return start


def list_slots(db: Session, *, session_id: UUID) -> list[Slot]:
    return list(db.scalars(select(Slot).filter_by(session_id=session_id).order_by(Slot.start)))


def get_slot(db: Session, *, session_id: UUID, slot_id: UUID) -> Slot:
    slot = db.get(Slot, slot_id)
    if slot is None or slot.session_id != session_id:
        raise NotFoundError("slot_not_found", f"session {session_id} has no slot {slot_id}")
    return slot


def add_slots(db: Session, *, session: SportSession, slot_inputs: list[SlotInput]) -> None:
    require_status(session, SessionStatus.VOTING)
    existing_slots = list_slots(db, session_id=session.id)
    future_starts = {slot.start for slot in existing_slots if slot.start > get_now()}
    for index, slot_input in enumerate(slot_inputs):
        field = f"slots.{index}.localStart"
        start = resolve_future_time(
            wall_time=slot_input.local_start, time_zone=session.time_zone, field=field
        )
        if start in future_starts:
            message = f"another slot has localStart {slot_input.local_start.isoformat()}"
            raise InvalidInputError("slot_duplicate", message, field=field)
        future_starts.add(start)
        db.add(Slot(session_id=session.id, start=start, duration_min=slot_input.duration_min))
    if len(future_starts) > MAX_FUTURE_SLOT_COUNT:
        message = f"{len(future_starts)} future slots exceed the limit of {MAX_FUTURE_SLOT_COUNT}"
        raise InvalidInputError("too_many_slots", message, field="slots")
    # "I can't make any of these" did not cover the new slots.
    db.execute(
        update(Participant)
        .filter_by(session_id=session.id, attendance=Attendance.DECLINED)
        .values(attendance=Attendance.UNANSWERED)
    )
    publish_vote_change(db, session=session)


def remove_slot(db: Session, *, session: SportSession, slot_id: UUID) -> None:
    require_status(session, SessionStatus.VOTING)
    slot = get_slot(db, session_id=session.id, slot_id=slot_id)
    slot_ids = [session_slot.id for session_slot in list_slots(db, session_id=session.id)]
    if db.scalar(select(exists().where(SlotVote.slot_id.in_(slot_ids)))):
        raise ConflictError("voting_started", f"session {session.id} has votes; slots must stay")
    if len(slot_ids) == 1:
        raise ConflictError("last_slot", f"slot {slot_id} is the only slot of the session")
    db.delete(slot)
    publish_vote_change(db, session=session)
