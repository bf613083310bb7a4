from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from thirdhalf.core.clock import get_now
from thirdhalf.core.errors import InvalidInputError
from thirdhalf.sessions.access import require_status
from thirdhalf.sessions.announcements import publish_vote_change
from thirdhalf.sessions.models import Participant, SessionStatus, SlotVote, SportSession
from thirdhalf.sessions.slots import list_slots


def set_slot_votes(
    db: Session, *, session: SportSession, participant: Participant, slot_ids: list[UUID]
) -> None:
    """Replace the participant's votes on future slots. An unchanged vote keeps its row."""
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
        db.execute(
            insert(SlotVote).on_conflict_do_nothing(),
            [{"slot_id": slot_id, "participant_id": participant.id} for slot_id in chosen_ids],
        )
    participant.answered_at = get_now()
    publish_vote_change(db, session=session)
