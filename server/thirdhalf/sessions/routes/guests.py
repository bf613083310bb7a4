"""What account holders do with guests: the organiser answers for them, or a user merges one."""

from uuid import UUID

from fastapi import APIRouter

from thirdhalf.auth.dependencies import LoginId, get_current_user
from thirdhalf.core.database import open_transaction
from thirdhalf.sessions import guest_merging, guests, personal_links
from thirdhalf.sessions.access import get_guest, get_organised_session, get_session_for_update
from thirdhalf.sessions.attendance import set_attendance
from thirdhalf.sessions.detail import get_session_detail
from thirdhalf.sessions.request_schemas import (
    AttendanceRequest,
    GuestRequest,
    MergeRequest,
    SlotSelection,
)
from thirdhalf.sessions.response_schemas import MergePreview, PersonalLinkResponse, SessionDetail
from thirdhalf.sessions.slot_votes import set_slot_votes

router = APIRouter()


@router.post("/sessions/{session_id}/guests")
def add_guest(session_id: UUID, body: GuestRequest, login_id: LoginId) -> SessionDetail:
    """Add a player by name. After the lock, the player gets a place or joins the waitlist."""
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_organised_session(db, session_id=session_id, user_id=user.id)
        guest = guests.add_guest(db, session=session, display_name=body.display_name)
        set_attendance(db, session=session, participant=guest, is_attending=True)
        return get_session_detail(db, session_id=session_id, user_id=user.id)


@router.put("/sessions/{session_id}/guests/{participant_id}/slot-votes")
def set_guest_slot_votes(
    session_id: UUID, participant_id: UUID, body: SlotSelection, login_id: LoginId
) -> SessionDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_organised_session(db, session_id=session_id, user_id=user.id)
        guest = get_guest(db, session_id=session_id, participant_id=participant_id)
        set_slot_votes(
            db,
            session=session,
            participant=guest,
            slot_ids=body.slot_ids,
            is_declined=body.is_declined,
        )
        return get_session_detail(db, session_id=session_id, user_id=user.id)


@router.put("/sessions/{session_id}/guests/{participant_id}/attendance")
def set_guest_attendance(
    session_id: UUID, participant_id: UUID, body: AttendanceRequest, login_id: LoginId
) -> SessionDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_organised_session(db, session_id=session_id, user_id=user.id)
        guest = get_guest(db, session_id=session_id, participant_id=participant_id)
        set_attendance(db, session=session, participant=guest, is_attending=body.attending)
        return get_session_detail(db, session_id=session_id, user_id=user.id)


@router.post("/sessions/{session_id}/guests/{participant_id}/personal-link")
def create_personal_link(
    session_id: UUID, participant_id: UUID, login_id: LoginId
) -> PersonalLinkResponse:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        get_organised_session(db, session_id=session_id, user_id=user.id)
        guest = get_guest(db, session_id=session_id, participant_id=participant_id)
        return PersonalLinkResponse(url=personal_links.create_personal_link(db, guest_id=guest.id))


@router.post("/guest-merges/preview")
def preview_guest_merge(body: MergeRequest, login_id: LoginId) -> MergePreview:
    """Name the guest of a merge token. It is a POST to keep the token out of access logs."""
    _, guest_id = guest_merging.read_merge_token(body.merge_token)
    with open_transaction() as db:
        get_current_user(db, login_id)
        guest = guest_merging.get_guest_to_merge(db, guest_id=guest_id)
    return MergePreview(display_name=guest.guest_name or "")


@router.post("/guest-merges")
def merge_guest(body: MergeRequest, login_id: LoginId) -> SessionDetail:
    session_id, guest_id = guest_merging.read_merge_token(body.merge_token)
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        session = get_session_for_update(db, session_id=session_id)
        guest_merging.merge_guest(db, session=session, guest_id=guest_id, user_id=user.id)
        return get_session_detail(db, session_id=session_id, user_id=user.id)
