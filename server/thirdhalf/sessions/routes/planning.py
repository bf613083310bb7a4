"""The organiser's changes of plan."""

from uuid import UUID

from fastapi import APIRouter

from thirdhalf.auth.dependencies import LoginId, get_current_user
from thirdhalf.core.database import open_transaction
from thirdhalf.sessions import editing, repetition, rescheduling, vote_deadlines, vote_reminders
from thirdhalf.sessions.access import get_organised_session
from thirdhalf.sessions.detail import get_session_detail
from thirdhalf.sessions.request_schemas import (
    RepeatRequest,
    SessionSettings,
    SlotInput,
    VoteDeadlineRequest,
)
from thirdhalf.sessions.response_schemas import SessionDetail

router = APIRouter(prefix="/sessions/{session_id}")


@router.put("/settings")
def update_session_settings(
    session_id: UUID, body: SessionSettings, login_id: LoginId
) -> SessionDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_organised_session(db, session_id=session_id, user_id=user.id)
        editing.update_settings(db, session=session, settings=body)
        return get_session_detail(db, session_id=session_id, user_id=user.id)


@router.post("/share-code")
def replace_share_code(session_id: UUID, login_id: LoginId) -> SessionDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_organised_session(db, session_id=session_id, user_id=user.id)
        editing.replace_share_code(db, session=session)
        return get_session_detail(db, session_id=session_id, user_id=user.id)


@router.post("/reschedule")
def change_locked_time(session_id: UUID, body: SlotInput, login_id: LoginId) -> SessionDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_organised_session(db, session_id=session_id, user_id=user.id)
        rescheduling.change_locked_time(db, session=session, slot_input=body)
        return get_session_detail(db, session_id=session_id, user_id=user.id)


@router.post("/reopen")
def reopen_voting(session_id: UUID, login_id: LoginId) -> SessionDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_organised_session(db, session_id=session_id, user_id=user.id)
        rescheduling.reopen_voting(db, session=session)
        return get_session_detail(db, session_id=session_id, user_id=user.id)


@router.put("/vote-deadline")
def set_vote_deadline(
    session_id: UUID, body: VoteDeadlineRequest, login_id: LoginId
) -> SessionDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_organised_session(db, session_id=session_id, user_id=user.id)
        vote_deadlines.set_vote_deadline(db, session=session, request=body)
        return get_session_detail(db, session_id=session_id, user_id=user.id)


@router.post("/remind")
def send_vote_reminder(session_id: UUID, login_id: LoginId) -> SessionDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_organised_session(db, session_id=session_id, user_id=user.id)
        vote_reminders.send_vote_reminder(db, session=session)
        return get_session_detail(db, session_id=session_id, user_id=user.id)


@router.post("/repeat", status_code=201)
def repeat_session(session_id: UUID, body: RepeatRequest, login_id: LoginId) -> SessionDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_organised_session(db, session_id=session_id, user_id=user.id)
        repetition.repeat_session(db, session=session, new_session_id=body.id)
        return get_session_detail(db, session_id=body.id, user_id=user.id)
