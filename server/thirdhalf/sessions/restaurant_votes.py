from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from thirdhalf.sessions.access import require_status
from thirdhalf.sessions.events import publish_vote_change
from thirdhalf.sessions.models import (
    Participant,
    RestaurantOption,
    RestaurantVote,
    SessionStatus,
    SportSession,
)
from thirdhalf.sessions.restaurant_options import get_option


def set_restaurant_vote(
    db: Session, *, session: SportSession, participant: Participant, option_id: UUID | None
) -> None:
    """Replace the participant's vote. A null `option_id` withdraws it."""
    require_status(session, SessionStatus.RESTAURANT_VOTING)
    db.execute(delete(RestaurantVote).filter_by(participant_id=participant.id))
    if option_id is not None:
        option = get_option(db, session_id=session.id, option_id=option_id)
        db.add(RestaurantVote(participant_id=participant.id, option_id=option.id))
    publish_vote_change(db, session=session)


def find_sole_leader(db: Session, *, session_id: UUID) -> RestaurantOption | None:
    """Return the option with the most votes, or None for a tie or no votes."""
    leaders = db.scalars(
        select(RestaurantOption)
        .join(RestaurantVote, RestaurantVote.option_id == RestaurantOption.id)
        .where(RestaurantOption.session_id == session_id)
        .group_by(RestaurantOption.id)
        .order_by(func.count().desc())
        .fetch(1, with_ties=True)
    ).all()
    return leaders[0] if len(leaders) == 1 else None
