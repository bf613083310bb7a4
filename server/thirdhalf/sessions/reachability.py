from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from thirdhalf.notifications.email_fallback import list_emailable_user_ids
from thirdhalf.sessions.access import list_participants
from thirdhalf.sessions.models import GuestSubscription, SportSession


def list_unreachable_ids(db: Session, *, session: SportSession) -> list[UUID]:
    """Return the participants, other than the organiser, to whom no email can be sent."""
    participants = list_participants(db, session_id=session.id)
    user_ids = [participant.user_id for participant in participants if participant.user_id]
    subscribed_guest_ids = select(GuestSubscription.participant_id).where(
        GuestSubscription.participant_id.in_(participant.id for participant in participants),
        GuestSubscription.is_confirmed,
    )
    reachable_ids = {
        session.organiser_id,
        *list_emailable_user_ids(db, user_ids=user_ids),
        *db.scalars(subscribed_guest_ids),
    }
    return [item.id for item in participants if (item.user_id or item.id) not in reachable_ids]
