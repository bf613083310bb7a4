from uuid import UUID

from sqlalchemy import (
    Uuid,
    bindparam,
    delete,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from thirdhalf.core.clock import get_now
from thirdhalf.core.statements import NOW, execute_statement
from thirdhalf.sessions.access import require_status
from thirdhalf.sessions.events import publish_vote_change
from thirdhalf.sessions.models import (
    Participant,
    RestaurantOption,
    RestaurantVote,
    SessionStatus,
    SportSession,
)
from thirdhalf.sessions.restaurant_options import OptionNotFoundError

SELECT_NEW_VOTE = select(bindparam("voter_id", type_=Uuid), RestaurantOption.id, NOW).where(
    RestaurantOption.id == bindparam("chosen_id"),
    RestaurantOption.session_id == bindparam("session_id"),
)
INSERT_VOTE = insert(RestaurantVote).from_select(
    ["participant_id", "option_id", "created_at"], SELECT_NEW_VOTE
)
UPSERT_VOTE = INSERT_VOTE.on_conflict_do_update(
    index_elements=[RestaurantVote.participant_id], set_=dict(INSERT_VOTE.excluded.items())
).returning(RestaurantVote.option_id)


def set_restaurant_vote(
    db: Session, *, session: SportSession, participant: Participant, option_id: UUID | None
) -> None:
    """Replace the participant's vote. A null `option_id` withdraws it."""
    require_status(session, SessionStatus.RESTAURANT_VOTING)
    if option_id is None:
        db.execute(delete(RestaurantVote).filter_by(participant_id=participant.id))
    else:
        vote = execute_statement(
            db,
            UPSERT_VOTE,
            session_id=session.id,
            voter_id=participant.id,
            chosen_id=option_id,
            now=get_now(),
        ).first()
        if vote is None:
            raise OptionNotFoundError(session_id=session.id, option_id=option_id)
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
