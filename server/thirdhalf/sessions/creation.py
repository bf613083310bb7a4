from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from thirdhalf.conversations.session_conversations import (
    add_conversation_members,
    create_session_conversation,
)
from thirdhalf.core.errors import ConflictError
from thirdhalf.places.time_zones import find_time_zone
from thirdhalf.sessions.models import Participant, SportSession
from thirdhalf.sessions.request_schemas import SessionCreateRequest
from thirdhalf.sessions.share_codes import generate_share_code
from thirdhalf.sessions.slots import add_slots


def create_session(
    db: Session, *, organiser_id: UUID, request: SessionCreateRequest
) -> SportSession | None:
    """Return the new session, or None if an earlier attempt of the organiser created it."""
    session = db.scalar(
        insert(SportSession)
        .values(
            id=request.id,
            organiser_id=organiser_id,
            sport=request.sport,
            spot_name=request.spot_name,
            spot_lat=request.spot_lat,
            spot_lon=request.spot_lon,
            time_zone=find_time_zone(lat=request.spot_lat, lon=request.spot_lon),
            visibility=request.visibility,
            note=request.note,
            max_players=request.max_players,
            share_code=generate_share_code(),
        )
        .on_conflict_do_nothing(index_elements=[SportSession.id])
        .returning(SportSession)
    )
    if session is None:
        if db.get_one(SportSession, request.id).organiser_id != organiser_id:
            raise ConflictError("session_id_taken", f"id {request.id} is in use", field="id")
        return None
    create_session_conversation(db, session_id=session.id)
    add_conversation_members(db, session_id=session.id, user_ids=[organiser_id], sees_history=True)
    db.add(Participant(session_id=session.id, user_id=organiser_id))
    add_slots(db, session=session, slot_inputs=request.slots)
    return session
