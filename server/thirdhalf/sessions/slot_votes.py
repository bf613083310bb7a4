from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from thirdhalf.core.clock import get_now
from thirdhalf.core.errors import InvalidInputError
from thirdhalf.core.text import isolate_direction
from thirdhalf.notifications.models import NotificationKind
from thirdhalf.sessions.access import require_status
from thirdhalf.sessions.announcements import notify_organiser
from thirdhalf.sessions.events import publish_vote_change
from thirdhalf.sessions.models import (
    Attendance,
    Participant,
    SessionStatus,
    Slot,
    SlotVote,
    SportSession,
)
from thirdhalf.sessions.slots import list_slots
from thirdhalf.sessions.titles import format_schedule


def add_slot_votes(db: Session, *, participant: Participant, slot_ids: set[UUID]) -> None:
    """Add the votes that are missing. An existing vote keeps its row, and so its order."""
    db.execute(
        insert(SlotVote).on_conflict_do_nothing(),
        [{"slot_id": slot_id, "participant_id": participant.id} for slot_id in slot_ids],
    )
    participant.attendance = Attendance.UNANSWERED


def announce_full_slots(db: Session, *, session: SportSession, actor_id: UUID | None) -> None:
    """Notify the organiser of each slot that has reached `max_players` for the first time."""
    vote_count = select(func.count()).where(SlotVote.slot_id == Slot.id).scalar_subquery()
    full_slots = db.scalars(
        update(Slot)
        .where(Slot.session_id == session.id, ~Slot.was_full, vote_count >= session.max_players)
        .values(was_full=True)
        .returning(Slot)
        .execution_options(synchronize_session=False)
    )
    for slot in full_slots.all():
        notify_organiser(
            db,
            session=session,
            actor_id=actor_id,
            kind=NotificationKind.SLOT_FULL,
            title=f"Enough players for {isolate_direction(session.sport)}",
            body=f"{session.max_players} can make {format_schedule(session, slot)}",
        )


def set_slot_votes(
    db: Session, *, session: SportSession, participant: Participant, slot_ids: list[UUID]
) -> None:
    """Replace the participant's votes on future slots."""
    require_status(session, SessionStatus.VOTING)
    slots = list_slots(db, session_id=session.id)
    if unknown_ids := set(slot_ids) - {slot.id for slot in slots}:
        message = f"session {session.id} has no slot {min(unknown_ids)}"
        raise InvalidInputError("slot_not_found", message, field="slotIds")

    future_ids = {slot.id for slot in slots if slot.start > get_now()}
    db.execute(
        delete(SlotVote).where(
            SlotVote.participant_id == participant.id,
            SlotVote.slot_id.in_(future_ids.difference(slot_ids)),
        )
    )
    if chosen_ids := future_ids.intersection(slot_ids):
        add_slot_votes(db, participant=participant, slot_ids=chosen_ids)
        if session.max_players is not None:
            announce_full_slots(db, session=session, actor_id=participant.user_id)
    participant.answered_at = get_now()
    publish_vote_change(db, session=session)
