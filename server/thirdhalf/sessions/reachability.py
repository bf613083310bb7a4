from uuid import UUID

from sqlalchemy import (
    bindparam,
    exists,
    select,
)
from sqlalchemy.orm import Session

from thirdhalf.notifications.email_fallback import IS_USER_EMAILABLE
from thirdhalf.sessions.models import GuestSubscription, Participant, SportSession
from thirdhalf.users.models import User

SELECT_UNREACHABLE_IDS = (
    select(Participant.id)
    .where(
        Participant.session_id == bindparam("session_id"),
        Participant.user_id.is_distinct_from(bindparam("organiser_id")),
        ~exists().where(User.id == Participant.user_id, IS_USER_EMAILABLE),
        ~exists().where(
            GuestSubscription.participant_id == Participant.id, GuestSubscription.is_confirmed
        ),
    )
    .order_by(Participant.joined_at)
)


def list_unreachable_ids(db: Session, *, session: SportSession) -> list[UUID]:
    """Return the participants, other than the organiser, to whom no email can be sent."""
    parameters = {"session_id": session.id, "organiser_id": session.organiser_id}
    return list(db.scalars(SELECT_UNREACHABLE_IDS, parameters))
