from uuid import UUID

from fastapi import APIRouter, Depends

from thirdhalf.auth.dependencies import LoginId, get_current_user
from thirdhalf.core.database import open_reader, open_transaction
from thirdhalf.core.guess_limit import limit_share_code_guesses
from thirdhalf.sessions import invitations, participants, transfer
from thirdhalf.sessions.access import (
    SessionNotFoundError,
    get_member,
    get_organised_session,
    get_session_for_update,
    require_organiser,
)
from thirdhalf.sessions.attendance import set_own_attendance
from thirdhalf.sessions.detail import get_session_detail
from thirdhalf.sessions.models import SportSession
from thirdhalf.sessions.reachability import list_unreachable_ids
from thirdhalf.sessions.request_schemas import (
    AttendanceRequest,
    InvitationRequest,
    JoinRequest,
    TransferRequest,
)
from thirdhalf.sessions.response_schemas import SessionDetail, UnreachableParticipants
from thirdhalf.sessions.share_codes import resolve_share_code

router = APIRouter(prefix="/sessions")


@router.post("/join", dependencies=[Depends(limit_share_code_guesses)])
def join_session(body: JoinRequest, login_id: LoginId) -> SessionDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session_id = resolve_share_code(db, text=body.share_code)
        session = get_session_for_update(db, session_id=session_id)
        participants.join_session(db, session=session, user_id=user.id, share_code=body.share_code)
        return get_session_detail(db, session_id=session_id, user_id=user.id)


@router.post("/{session_id}/join")
def join_public_session(session_id: UUID, login_id: LoginId) -> SessionDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_session_for_update(db, session_id=session_id)
        participants.join_session(db, session=session, user_id=user.id, share_code=None)
        return get_session_detail(db, session_id=session_id, user_id=user.id)


@router.post("/{session_id}/leave", status_code=204)
def leave_session(session_id: UUID, login_id: LoginId) -> None:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_session_for_update(db, session_id=session_id)
        member = get_member(db, session_id=session_id, user_id=user.id)
        participants.leave_session(db, session=session, participant=member)


@router.delete("/{session_id}/participants/{participant_id}")
def remove_participant(session_id: UUID, participant_id: UUID, login_id: LoginId) -> SessionDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_organised_session(db, session_id=session_id, user_id=user.id)
        participants.remove_participant(db, session=session, participant_id=participant_id)
        return get_session_detail(db, session_id=session_id, user_id=user.id)


@router.put("/{session_id}/attendance")
def set_attendance(session_id: UUID, body: AttendanceRequest, login_id: LoginId) -> SessionDetail:
    """Confirm or withdraw. During voting, `attending: false` means that no slot works."""
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_session_for_update(db, session_id=session_id)
        member = get_member(db, session_id=session_id, user_id=user.id)
        set_own_attendance(db, session=session, participant=member, is_attending=body.attending)
        return get_session_detail(db, session_id=session_id, user_id=user.id)


@router.post("/{session_id}/invitations")
def invite_contacts(session_id: UUID, body: InvitationRequest, login_id: LoginId) -> SessionDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_organised_session(db, session_id=session_id, user_id=user.id)
        invitations.invite_contacts(db, session=session, user_ids=body.user_ids)
        return get_session_detail(db, session_id=session_id, user_id=user.id)


@router.post("/{session_id}/transfer")
def transfer_session(session_id: UUID, body: TransferRequest, login_id: LoginId) -> SessionDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_organised_session(db, session_id=session_id, user_id=user.id)
        transfer.transfer_session(db, session=session, participant_id=body.participant_id)
        return get_session_detail(db, session_id=session_id, user_id=user.id)


@router.get("/{session_id}/unreachable-participants")
def list_unreachable_participants(session_id: UUID, login_id: LoginId) -> UnreachableParticipants:
    """Tell the organiser to whom a change of plan cannot be emailed."""
    with open_reader() as db:
        user = get_current_user(db, login_id)
        session = db.get(SportSession, session_id)
        if session is None:
            raise SessionNotFoundError(session_id)
        require_organiser(db, session=session, user_id=user.id)
        return UnreachableParticipants(participant_ids=list_unreachable_ids(db, session=session))
