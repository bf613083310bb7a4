from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from sqlalchemy.orm import Session

from thirdhalf.auth.dependencies import LoginId, get_current_user
from thirdhalf.core.database import open_reader, open_transaction
from thirdhalf.core.guess_limit import limit_share_code_guesses
from thirdhalf.sessions import creation, lifecycle, listing, recent_spots
from thirdhalf.sessions.access import SessionNotFoundError, get_organised_session
from thirdhalf.sessions.detail import get_session_detail
from thirdhalf.sessions.models import OPEN_STATUSES, Visibility
from thirdhalf.sessions.participants import require_visible_organiser
from thirdhalf.sessions.request_schemas import (
    FinaliseRequest,
    LockRequest,
    SessionCreateRequest,
    SessionListQuery,
    ShareCodeInput,
)
from thirdhalf.sessions.response_schemas import RecentSpotList, SessionDetail, SessionPage
from thirdhalf.sessions.share_codes import resolve_share_code

router = APIRouter(prefix="/sessions")


def get_visible_session(db: Session, *, session_id: UUID, user_id: UUID) -> SessionDetail:
    session = get_session_detail(db, session_id=session_id, user_id=user_id)
    if session.viewer_participant_id is None:
        require_visible_organiser(db, session_id=session_id, user_id=user_id)
    return session


@router.post("", status_code=201)
def create_session(body: SessionCreateRequest, login_id: LoginId) -> SessionDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        creation.create_session(db, organiser_id=user.id, request=body)
        return get_session_detail(db, session_id=body.id, user_id=user.id)


@router.get("")
def list_sessions(query: Annotated[SessionListQuery, Query()], login_id: LoginId) -> SessionPage:
    with open_reader() as db:
        user = get_current_user(db, login_id)
        return listing.list_member_sessions(db, user_id=user.id, query=query)


@router.get("/recent-spots")
def list_recent_spots(login_id: LoginId) -> RecentSpotList:
    with open_reader() as db:
        user = get_current_user(db, login_id)
        return RecentSpotList(items=recent_spots.list_recent_spots(db, organiser_id=user.id))


@router.get("/preview", dependencies=[Depends(limit_share_code_guesses)])
def preview_session(
    share_code: Annotated[ShareCodeInput, Query(alias="shareCode")], login_id: LoginId
) -> SessionDetail:
    """Return the session behind a share code, without joining it."""
    with open_reader() as db:
        user = get_current_user(db, login_id)
        session_id = resolve_share_code(db, text=share_code)
        return get_visible_session(db, session_id=session_id, user_id=user.id)


@router.get("/{session_id}")
def get_session(session_id: UUID, login_id: LoginId) -> SessionDetail:
    """Return a session of the caller, or the preview of an open public one."""
    with open_reader() as db:
        user = get_current_user(db, login_id)
        session = get_visible_session(db, session_id=session_id, user_id=user.id)
    is_open_to_all = session.visibility == Visibility.PUBLIC and session.status in OPEN_STATUSES
    if session.viewer_participant_id is None and not is_open_to_all:
        raise SessionNotFoundError(session_id)
    return session


@router.post("/{session_id}/lock")
def lock_session(session_id: UUID, body: LockRequest, login_id: LoginId) -> SessionDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_organised_session(db, session_id=session_id, user_id=user.id)
        lifecycle.lock_session(
            db, session=session, slot_id=body.slot_id, adds_organiser_vote=body.adds_own_vote
        )
        return get_session_detail(db, session_id=session_id, user_id=user.id)


@router.post("/{session_id}/finalise")
def finalise_session(session_id: UUID, body: FinaliseRequest, login_id: LoginId) -> SessionDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_organised_session(db, session_id=session_id, user_id=user.id)
        lifecycle.finalise_session(db, session=session, option_id=body.option_id)
        return get_session_detail(db, session_id=session_id, user_id=user.id)


@router.post("/{session_id}/cancel")
def cancel_session(session_id: UUID, login_id: LoginId) -> SessionDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_organised_session(db, session_id=session_id, user_id=user.id)
        lifecycle.cancel_session(db, session=session, actor_id=user.id)
        return get_session_detail(db, session_id=session_id, user_id=user.id)
