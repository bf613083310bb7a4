"""The creation of next week's session from an earlier one."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    bindparam,
    select,
)
from sqlalchemy.orm import Session

from thirdhalf.core.clock import get_now
from thirdhalf.core.statements import execute_statement
from thirdhalf.places.time_zones import convert_to_utc, convert_to_wall_time
from thirdhalf.sessions.access import list_participants
from thirdhalf.sessions.creation import create_session
from thirdhalf.sessions.events import publish_vote_change
from thirdhalf.sessions.guest_subscriptions import list_confirmed_subscriptions
from thirdhalf.sessions.guest_tokens import SELECT_OWN_GUESTS, hash_token
from thirdhalf.sessions.invitations import announce_invitation
from thirdhalf.sessions.models import (
    GuestBrowser,
    GuestSubscription,
    Participant,
    RemovedMember,
    SportSession,
)
from thirdhalf.sessions.participants import add_participants
from thirdhalf.sessions.request_schemas import (
    MAX_FUTURE_SLOT_COUNT,
    SessionCreateRequest,
    SlotInput,
)
from thirdhalf.sessions.slots import list_slots
from thirdhalf.users.blocks import select_hidden_user_ids
from thirdhalf.users.models import User

NEXT_SESSION_ID = select(SportSession.next_session_id).filter_by(id=bindparam("session_id"))
SELECT_NEXT_SHARE_CODE = (
    SELECT_OWN_GUESTS.join(SportSession, SportSession.id == Participant.session_id)
    .where(SportSession.id == NEXT_SESSION_ID.correlate(None).scalar_subquery())
    .with_only_columns(SportSession.share_code)
    .limit(1)
)


def advance_by_weeks(local_start: datetime, time_zone: str) -> datetime:
    """Return the first later week in which `local_start` exists and is in the future."""
    while True:
        local_start += timedelta(weeks=1)
        start = convert_to_utc(local_start, time_zone)
        if start is not None and start > get_now():
            return local_start


def build_next_slots(db: Session, *, session: SportSession) -> list[SlotInput]:
    """Advance the slots. Where they coincide or exceed the limit, the locked and later ones win."""
    slots = list_slots(db, session_id=session.id)
    slots.sort(key=lambda slot: (slot.id == session.locked_slot_id, slot.start), reverse=True)
    durations_by_start: dict[datetime, int] = {}
    for slot in slots:
        local_start = convert_to_wall_time(slot.start, session.time_zone)
        next_start = advance_by_weeks(local_start, session.time_zone)
        durations_by_start.setdefault(next_start, slot.duration_min)
    return [
        SlotInput(local_start=local_start, duration_min=duration_min)
        for local_start, duration_min in durations_by_start.items()
    ][:MAX_FUTURE_SLOT_COUNT]


def list_returning_participants(db: Session, *, session: SportSession) -> list[Participant]:
    participants = list_participants(db, session_id=session.id)
    deleted_user_ids = select(User.id).where(
        User.id.in_(participant.user_id for participant in participants),
        User.deleted_at.is_not(None),
    )
    excluded_user_ids = {
        session.organiser_id,
        *db.scalars(select_hidden_user_ids(session.organiser_id)),
        *db.scalars(deleted_user_ids),
    }
    return [
        participant
        for participant in participants
        if participant.user_id not in excluded_user_ids and not participant.is_from_discover
    ]


def copy_participants(
    db: Session, *, sources: list[Participant], session: SportSession
) -> list[Participant]:
    """Add `sources` to `session`. A guest keeps their browsers and confirmed address."""
    copies = {
        source.id: Participant(
            session_id=session.id,
            user_id=source.user_id,
            guest_name=source.guest_name,
            guest_name_key=source.guest_name_key,
        )
        for source in sources
    }
    add_participants(db, session=session, participants=list(copies.values()))
    for browser in db.scalars(select(GuestBrowser).where(GuestBrowser.participant_id.in_(copies))):
        guest = copies[browser.participant_id]
        db.add(GuestBrowser(participant_id=guest.id, token_hash=browser.token_hash))
    for subscription in list_confirmed_subscriptions(db, guest_ids=list(copies)):
        guest, email = copies[subscription.participant_id], subscription.email
        db.add(GuestSubscription(participant_id=guest.id, email=email, is_confirmed=True))
    return list(copies.values())


def repeat_session(db: Session, *, session: SportSession, new_session_id: UUID) -> None:
    request = SessionCreateRequest(
        id=new_session_id,
        sport=session.sport,
        spot_name=session.spot_name,
        spot_lat=session.spot_lat,
        spot_lon=session.spot_lon,
        note=session.note,
        visibility=session.visibility,
        max_players=session.max_players,
        slots=build_next_slots(db, session=session),
    )
    new_session = create_session(db, organiser_id=session.organiser_id, request=request)
    if new_session is None:
        return
    session.next_session_id = new_session.id
    for user_id in db.scalars(select(RemovedMember.user_id).filter_by(session_id=session.id)):
        db.add(RemovedMember(session_id=new_session.id, user_id=user_id))
    invitees = copy_participants(
        db, sources=list_returning_participants(db, session=session), session=new_session
    )
    publish_vote_change(db, session=session)
    announce_invitation(db, session=new_session, invitees=invitees)


def find_next_share_code(db: Session, *, session_id: UUID, guest_token: str) -> str | None:
    """Return the code of the session's repeat, if a guest of `guest_token` carried over to it."""
    return execute_statement(
        db, SELECT_NEXT_SHARE_CODE, session_id=session_id, token_hash=hash_token(guest_token)
    ).scalar()
