"""Changes to a session's spot, note, player limit and share code."""

from sqlalchemy.orm import Session

from thirdhalf.core.errors import ConflictError, InvalidInputError
from thirdhalf.core.text import isolate_direction
from thirdhalf.notifications.models import NotificationKind
from thirdhalf.places.time_zones import convert_to_wall_time, find_time_zone
from thirdhalf.sessions.access import list_participants, require_status
from thirdhalf.sessions.announcements import notify_participants
from thirdhalf.sessions.attendance import count_vacancies, promote_waitlist
from thirdhalf.sessions.events import publish_status_change, publish_vote_change
from thirdhalf.sessions.models import OPEN_STATUSES, Slot, SportSession
from thirdhalf.sessions.request_schemas import SessionSettings
from thirdhalf.sessions.restaurant_options import refresh_options
from thirdhalf.sessions.share_codes import generate_share_code
from thirdhalf.sessions.slot_votes import reset_full_slots
from thirdhalf.sessions.slots import list_slots
from thirdhalf.sessions.titles import format_schedule


def move_spot(db: Session, *, session: SportSession, lat: float, lon: float) -> None:
    time_zone = find_time_zone(lat=lat, lon=lon)
    for slot in list_slots(db, session_id=session.id):
        # Participants voted for wall times, which another UTC offset would change.
        local_start = convert_to_wall_time(slot.start, session.time_zone)
        if convert_to_wall_time(slot.start, time_zone) != local_start:
            message = f"spot is in {time_zone}; the slots are in {session.time_zone}"
            raise InvalidInputError("spot_in_other_time_zone", message, field="spotLat")
    session.spot_lat, session.spot_lon, session.time_zone = lat, lon, time_zone
    plan = f"at {isolate_direction(session.spot_name)}"
    if session.locked_slot_id is not None:
        refresh_options(db, session=session)
        # This notification supersedes an unsent email about the time, so it repeats the time.
        plan = format_schedule(session, db.get_one(Slot, session.locked_slot_id))
    notify_participants(
        db,
        session=session,
        actor_id=session.organiser_id,
        kind=NotificationKind.RESCHEDULED,
        title=f"{isolate_direction(session.sport)} has a new spot",
        body=f"It's now {plan}",
    )


def update_settings(db: Session, *, session: SportSession, settings: SessionSettings) -> None:
    require_status(session, *OPEN_STATUSES)
    session.spot_name = settings.spot_name
    session.note = settings.note
    session.max_players = settings.max_players
    if count_vacancies(session, list_participants(db, session_id=session.id)) < 0:
        message = f"maxPlayers {settings.max_players} is below the number of confirmed players"
        raise ConflictError("max_players_too_low", message, field="maxPlayers")
    if (settings.spot_lat, settings.spot_lon) != (session.spot_lat, session.spot_lon):
        move_spot(db, session=session, lat=settings.spot_lat, lon=settings.spot_lon)
    reset_full_slots(db, session=session)
    promote_waitlist(db, session=session)
    publish_status_change(db, session=session)


def replace_share_code(db: Session, *, session: SportSession) -> None:
    session.share_code = generate_share_code()
    publish_vote_change(db, session=session)
