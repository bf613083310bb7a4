from uuid import UUID

from fastapi import APIRouter

from thirdhalf.auth.dependencies import LoginId, get_current_user
from thirdhalf.core.database import open_transaction
from thirdhalf.sessions import slot_votes, slots
from thirdhalf.sessions.access import get_organised_session, get_session_for_update
from thirdhalf.sessions.detail import get_session_detail
from thirdhalf.sessions.participants import join_session
from thirdhalf.sessions.request_schemas import SlotsRequest, SlotVotesRequest
from thirdhalf.sessions.response_schemas import SessionDetail

router = APIRouter(prefix="/sessions/{session_id}")


@router.post("/slots")
def add_slots(session_id: UUID, body: SlotsRequest, login_id: LoginId) -> SessionDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_organised_session(db, session_id=session_id, user_id=user.id)
        slots.add_slots(db, session=session, slot_inputs=body.slots)
        return get_session_detail(db, session_id=session_id, user_id=user.id)


@router.delete("/slots/{slot_id}")
def remove_slot(session_id: UUID, slot_id: UUID, login_id: LoginId) -> SessionDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_organised_session(db, session_id=session_id, user_id=user.id)
        slots.remove_slot(db, session=session, slot_id=slot_id)
        return get_session_detail(db, session_id=session_id, user_id=user.id)


@router.put("/slot-votes")
def set_slot_votes(session_id: UUID, body: SlotVotesRequest, login_id: LoginId) -> SessionDetail:
    """Replace the caller's slot votes. A caller who may join becomes a member."""
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_session_for_update(db, session_id=session_id)
        member = join_session(db, session=session, user_id=user.id, share_code=body.share_code)
        slot_votes.set_slot_votes(
            db,
            session=session,
            participant=member,
            slot_ids=body.slot_ids,
            is_declined=body.is_declined,
        )
        return get_session_detail(db, session_id=session_id, user_id=user.id)
