from uuid import UUID

from fastapi import APIRouter

from thirdhalf.auth.dependencies import LoginId, get_current_user
from thirdhalf.core.database import open_transaction
from thirdhalf.sessions import restaurant_options, restaurant_votes
from thirdhalf.sessions.access import get_member, get_organised_session, get_session_for_update
from thirdhalf.sessions.detail import get_session_detail
from thirdhalf.sessions.request_schemas import RestaurantOptionRequest, RestaurantVoteRequest
from thirdhalf.sessions.response_schemas import SessionDetail

router = APIRouter(prefix="/sessions/{session_id}")


@router.post("/restaurant-options")
def add_restaurant_option(
    session_id: UUID, body: RestaurantOptionRequest, login_id: LoginId
) -> SessionDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_organised_session(db, session_id=session_id, user_id=user.id)
        restaurant_options.add_named_option(
            db, session=session, name=body.name, address=body.address
        )
        return get_session_detail(db, session_id=session_id, user_id=user.id)


@router.put("/restaurant-vote")
def set_restaurant_vote(
    session_id: UUID, body: RestaurantVoteRequest, login_id: LoginId
) -> SessionDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_session_for_update(db, session_id=session_id)
        member = get_member(db, session_id=session_id, user_id=user.id)
        restaurant_votes.set_restaurant_vote(
            db, session=session, participant=member, option_id=body.option_id
        )
        return get_session_detail(db, session_id=session_id, user_id=user.id)
