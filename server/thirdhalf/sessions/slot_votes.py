from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Uuid,
    any_,
    bindparam,
    delete,
    func,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from thirdhalf.core.clock import get_now
from thirdhalf.core.errors import InvalidInputError
from thirdhalf.core.statements import NOW, execute_statement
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
from thirdhalf.sessions.titles import format_schedule

SESSION_SLOTS = (
    select(
        Slot.id,
        (Slot.start > NOW).label("is_future"),
        (Slot.id == any_(bindparam("slot_ids", type_=ARRAY(Uuid)))).label("is_chosen"),
    )
    .where(Slot.session_id == bindparam("session_id"))
    .cte()
)
VOTER_ID = bindparam("voter_id", type_=Uuid[UUID]())
DELETE_OTHER_VOTES = delete(SlotVote).where(
    SlotVote.participant_id == VOTER_ID,
    SlotVote.slot_id == SESSION_SLOTS.c.id,
    SESSION_SLOTS.c.is_future & ~SESSION_SLOTS.c.is_chosen,
)
# An existing vote keeps its row, and so its order.
INSERT_MISSING_VOTES = (
    insert(SlotVote)
    .from_select(
        [SlotVote.slot_id, SlotVote.participant_id, SlotVote.created_at],
        select(SESSION_SLOTS.c.id, VOTER_ID, NOW).filter_by(is_future=True, is_chosen=True),
    )
    .on_conflict_do_nothing()
)
REPLACE_VOTES = select(SESSION_SLOTS).add_cte(DELETE_OTHER_VOTES.cte(), INSERT_MISSING_VOTES.cte())

VOTE_COUNT = select(func.count()).where(SlotVote.slot_id == Slot.id).scalar_subquery()
MARK_FULL_SLOTS = (
    update(Slot)
    .where(Slot.session_id == bindparam("voting_session_id"), ~Slot.was_full)
    .where(bindparam("max_players") <= VOTE_COUNT)
    .values(was_full=True)
    .returning(Slot.id)
)


def announce_full_slots(db: Session, *, session: SportSession, actor_id: UUID | None) -> None:
    """Notify the organiser of each slot that has reached `max_players` for the first time."""
    full_slot_ids = execute_statement(
        db, MARK_FULL_SLOTS, voting_session_id=session.id, max_players=session.max_players
    ).scalars()
    for slot_id in full_slot_ids.all():
        slot = db.get_one(Slot, slot_id)
        notify_organiser(
            db,
            session=session,
            actor_id=actor_id,
            kind=NotificationKind.SLOT_FULL,
            title=f"Enough players for {isolate_direction(session.sport)}",
            body=f"{session.max_players} can make {format_schedule(session, slot)}",
        )


def reset_full_slots(db: Session, *, session: SportSession) -> None:
    """After a change of `max_players`, let each slot that is below it be announced again."""
    db.execute(
        update(Slot)
        .where(Slot.session_id == session.id, (session.max_players or 0) > VOTE_COUNT)
        .values(was_full=False)
    )


def set_slot_votes(
    db: Session,
    *,
    session: SportSession,
    participant: Participant,
    slot_ids: list[UUID],
    is_declined: bool = False,
) -> None:
    """Replace the votes on future slots. With none, `is_declined` means that no slot works."""
    require_status(session, SessionStatus.VOTING)
    slots = execute_statement(
        db,
        REPLACE_VOTES,
        session_id=session.id,
        voter_id=participant.id,
        slot_ids=slot_ids,
        now=get_now(),
    ).all()
    if unknown_ids := set(slot_ids) - {slot.id for slot in slots}:
        message = f"session {session.id} has no slot {min(unknown_ids)}"
        raise InvalidInputError("slot_not_found", message, field="slotIds")

    has_vote = any(slot.is_future and slot.is_chosen for slot in slots)
    participant.attendance = (
        Attendance.DECLINED if is_declined and not has_vote else Attendance.UNANSWERED
    )
    if has_vote and session.max_players is not None:
        announce_full_slots(db, session=session, actor_id=participant.user_id)
    participant.answered_at = get_now()
    publish_vote_change(db, session=session)
