from thirdhalf.core.text import isolate_direction
from thirdhalf.notifications.models import NotificationKind
from thirdhalf.places.time_zones import convert_to_wall_time
from thirdhalf.sessions.models import Slot, SportSession
from thirdhalf.sessions.slot_times import format_day_and_time

# The notification titles that contain a player's name. Account deletion erases them by value.
NAMED_TITLE_TEMPLATES = {
    NotificationKind.ARRIVAL: "{} joined",
    NotificationKind.INVITED: "{} invited you",
    NotificationKind.PLAYER_LEFT: "{} can't make it",
}


def format_named_title(kind: NotificationKind, display_name: str) -> str:
    return NAMED_TITLE_TEMPLATES[kind].format(isolate_direction(display_name))


def format_session_title(*, sport: str, spot_name: str) -> str:
    return f"{isolate_direction(sport)} at {isolate_direction(spot_name)}"


def format_schedule(session: SportSession, slot: Slot) -> str:
    local_start = convert_to_wall_time(slot.start, session.time_zone)
    return f"{format_day_and_time(local_start)} at {isolate_direction(session.spot_name)}"
