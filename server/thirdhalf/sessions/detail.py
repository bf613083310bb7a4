"""The read model of one session. It selects columns, which is faster than loading entities."""

import math
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Uuid,
    bindparam,
    func,
    select,
)
from sqlalchemy.orm import Session

from thirdhalf.core.statements import AnyRow, execute_statement, nest_rows
from thirdhalf.places.time_zones import convert_to_wall_time, format_time_zone
from thirdhalf.sessions.access import SessionNotFoundError
from thirdhalf.sessions.calendar_file import build_calendar_event
from thirdhalf.sessions.meal import can_decide_restaurant
from thirdhalf.sessions.models import (
    Attendance,
    Participant,
    RestaurantOption,
    RestaurantVote,
    Slot,
    SlotVote,
    SportSession,
)
from thirdhalf.sessions.response_schemas import (
    ParticipantDetail,
    RestaurantOptionDetail,
    Role,
    SessionDetail,
    SlotDetail,
)
from thirdhalf.sessions.share_codes import build_share_url
from thirdhalf.sessions.slot_times import build_slot_time
from thirdhalf.users.avatars import build_avatar
from thirdhalf.users.models import User

# 4.8 km/h on streets that are about a quarter longer than the straight line.
WALKING_METERS_PER_MINUTE = 65


SELECT_PARTICIPANTS = (
    select(
        Participant.id,
        Participant.user_id,
        Participant.attendance,
        func.rank()
        .over(partition_by=Participant.attendance, order_by=Participant.waitlist_order)
        .label("attendance_rank"),
        User.photo_id,
        func.coalesce(Participant.guest_name, User.display_name).label("display_name"),
    )
    .outerjoin(User, User.id == Participant.user_id)
    .where(Participant.session_id == SportSession.id)
    .order_by(Participant.joined_at, Participant.id)
)
SELECT_SLOTS = (
    select(
        Slot.id,
        Slot.start,
        Slot.duration_min,
        func.array(
            select(SlotVote.participant_id)
            .where(SlotVote.slot_id == Slot.id)
            .order_by(SlotVote.id)
            .scalar_subquery(),
            type_=ARRAY(Uuid),
        ).label("voter_ids"),
    )
    .where(Slot.session_id == SportSession.id)
    .order_by(Slot.start)
)
SELECT_OPTIONS = (
    select(
        RestaurantOption.__table__,
        func.array(
            select(RestaurantVote.participant_id)
            .where(RestaurantVote.option_id == RestaurantOption.id)
            .order_by(RestaurantVote.created_at)
            .scalar_subquery(),
            type_=ARRAY(Uuid),
        ).label("voter_ids"),
    )
    .where(RestaurantOption.session_id == SportSession.id)
    .order_by(RestaurantOption.distance_meters.nulls_first(), RestaurantOption.name)
)
# One statement reads one snapshot, so the revision always matches the votes.
SELECT_SESSION = select(
    SportSession.__table__,
    nest_rows(SELECT_PARTICIPANTS).label("participants"),
    nest_rows(SELECT_SLOTS).label("slots"),
    nest_rows(SELECT_OPTIONS).label("options"),
).where(SportSession.id == bindparam("session_id"))


def build_participant(row: AnyRow, *, organiser_id: UUID, show_names: bool) -> ParticipantDetail:
    if row.user_id is None:
        role = Role.GUEST
    else:
        role = Role.ORGANISER if row.user_id == organiser_id else Role.MEMBER
    is_identified = show_names or role == Role.ORGANISER
    avatar = build_avatar(
        owner_id=row.user_id or row.id,
        display_name=row.display_name,
        photo_id=row.photo_id if is_identified else None,
    )
    return ParticipantDetail(
        id=row.id,
        user_id=row.user_id if is_identified else None,
        display_name=row.display_name if is_identified else avatar.initial,
        avatar=avatar,
        role=role,
        attendance=row.attendance,
        waitlist_position=row.attendance_rank if row.attendance == Attendance.WAITLISTED else None,
    )


def build_slot(row: AnyRow, *, time_zone: str) -> SlotDetail:
    slot_time = build_slot_time(start=row.start, duration_min=row.duration_min, time_zone=time_zone)
    return SlotDetail(
        **dict(slot_time), id=row.id, vote_count=len(row.voter_ids), voter_ids=row.voter_ids
    )


def build_option(row: AnyRow) -> RestaurantOptionDetail:
    walking_minutes = None
    if row.distance_meters is not None:
        walking_minutes = max(1, math.ceil(row.distance_meters / WALKING_METERS_PER_MINUTE))
    return RestaurantOptionDetail(
        **row._asdict(), walking_minutes=walking_minutes, vote_count=len(row.voter_ids)
    )


def get_session_detail(
    db: Session, *, session_id: UUID, user_id: UUID | None = None, guest_id: UUID | None = None
) -> SessionDetail:
    """Return the session as the user or guest sees it. Non-participants get initials, not names."""
    session = execute_statement(db, SELECT_SESSION, session_id=session_id).one_or_none()
    if session is None:
        raise SessionNotFoundError(session_id)
    members = {row.user_id: row for row in session.participants if row.user_id is not None}
    viewer_id = members[user_id].id if user_id in members else guest_id
    is_participant = viewer_id is not None
    slots = [build_slot(row, time_zone=session.time_zone) for row in session.slots]

    options: list[RestaurantOptionDetail] = []
    calendar_event = None
    is_restaurant_pending = False
    if session.locked_slot_id is not None:
        options = [build_option(row) for row in session.options]
        calendar_event = build_calendar_event(
            sport=session.sport,
            spot_name=session.spot_name,
            note=session.note if is_participant else "",
            slot=next(slot for slot in slots if slot.id == session.locked_slot_id),
            restaurant=next((item for item in options if item.id == session.restaurant_id), None),
        )
        is_restaurant_pending = can_decide_restaurant(
            status=session.status,
            is_decided=session.is_restaurant_decided,
            meal_end=calendar_event.end,
        )

    return SessionDetail(
        id=session.id,
        revision=session.revision,
        status=session.status,
        sport=session.sport,
        spot_name=session.spot_name,
        spot_lat=session.spot_lat,
        spot_lon=session.spot_lon,
        time_zone=session.time_zone,
        time_zone_label=format_time_zone(session.time_zone),
        visibility=session.visibility,
        share_code=session.share_code if is_participant else None,
        share_url=build_share_url(session.share_code) if is_participant else None,
        note=session.note if is_participant else "",
        max_players=session.max_players,
        local_vote_deadline=session.vote_deadline
        and convert_to_wall_time(session.vote_deadline, session.time_zone),
        locks_at_deadline=session.locks_at_deadline,
        next_reminder_at=session.next_reminder_at,
        next_session_id=session.next_session_id if user_id == session.organiser_id else None,
        organiser_name=members[session.organiser_id].display_name,
        viewer_participant_id=viewer_id,
        locked_slot_id=session.locked_slot_id,
        restaurant_id=session.restaurant_id,
        is_restaurant_pending=is_restaurant_pending,
        slots=slots,
        participants=[
            build_participant(row, organiser_id=session.organiser_id, show_names=is_participant)
            for row in session.participants
        ],
        restaurant_options=options,
        calendar_event=calendar_event,
    )
