"""The merge of a guest into an account, so that nobody counts twice."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from thirdhalf.core.errors import NotFoundError
from thirdhalf.core.url_signing import create_link_token, read_link_token
from thirdhalf.sessions.access import find_member
from thirdhalf.sessions.attendance import promote_waitlist
from thirdhalf.sessions.events import publish_vote_change
from thirdhalf.sessions.models import (
    Attendance,
    Participant,
    RestaurantVote,
    SlotVote,
    SportSession,
)
from thirdhalf.sessions.participants import add_participants, require_admission

TOKEN_PURPOSE = "guest-merge"
# Long enough to install the app and create an account.
TOKEN_LIFETIME = timedelta(minutes=30)
ATTENDANCE_PRIORITY = (
    Attendance.CONFIRMED,
    Attendance.WAITLISTED,
    Attendance.DECLINED,
    Attendance.UNANSWERED,
)


def create_merge_token(*, session_id: UUID, guest_id: UUID) -> str:
    return create_link_token(f"{session_id.hex}:{guest_id.hex}", purpose=TOKEN_PURPOSE)


def read_merge_token(merge_token: str) -> tuple[UUID, UUID]:
    """Return the session id and the guest id."""
    value = read_link_token(merge_token, purpose=TOKEN_PURPOSE, max_age=TOKEN_LIFETIME)
    session_id, guest_id = map(UUID, value.split(":"))
    return session_id, guest_id


def get_guest_to_merge(db: Session, *, guest_id: UUID) -> Participant:
    guest = db.get(Participant, guest_id)
    if guest is None:
        raise NotFoundError("link_invalid", f"guest {guest_id} has been merged or deleted")
    return guest


def move_votes(db: Session, *, guest: Participant, member: Participant) -> bool:
    """Give the guest's votes to `member`. Return True if the member now has a slot vote."""
    is_either = SlotVote.participant_id.in_([guest.id, member.id])
    votes = db.scalars(select(SlotVote).where(is_either).order_by(SlotVote.id.desc()))
    earliest_vote_ids = {vote.slot_id: vote.id for vote in votes}.values()
    db.execute(delete(SlotVote).where(is_either, SlotVote.id.not_in(earliest_vote_ids)))
    db.execute(update(SlotVote).where(is_either).values(participant_id=member.id))
    if db.get(RestaurantVote, member.id) is None:
        db.execute(
            update(RestaurantVote)
            .filter_by(participant_id=guest.id)
            .values(participant_id=member.id)
        )
    return bool(earliest_vote_ids)


def merge_guest(db: Session, *, session: SportSession, guest_id: UUID, user_id: UUID) -> None:
    """Replace the guest with the user's membership. A repeated merge changes nothing."""
    member = find_member(db, session_id=session.id, user_id=user_id)
    if member is not None and db.get(Participant, guest_id) is None:
        return
    guest = get_guest_to_merge(db, guest_id=guest_id)
    if member is None:
        require_admission(db, session=session, user_id=user_id)
        member = Participant(session_id=session.id, user_id=user_id)
        add_participants(db, session=session, participants=[member])

    has_slot_vote = move_votes(db, guest=guest, member=member)
    preferred = min(
        [member, guest],
        key=lambda item: (ATTENDANCE_PRIORITY.index(item.attendance), item.waitlist_order),
    )
    member.attendance, member.waitlist_order = preferred.attendance, preferred.waitlist_order
    if has_slot_vote and session.locked_slot_id is None:
        member.attendance = Attendance.UNANSWERED
    db.delete(guest)
    promote_waitlist(db, session=session)
    publish_vote_change(db, session=session)
