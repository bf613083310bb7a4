"""A slot's wall times at the spot, and their text for notifications and web pages."""

from datetime import datetime, timedelta

from thirdhalf.places.time_zones import convert_to_wall_time
from thirdhalf.sessions.response_schemas import SlotTime


def build_slot_time(*, start: datetime, duration_min: int, time_zone: str) -> SlotTime:
    return SlotTime(
        start=start,
        local_start=convert_to_wall_time(start, time_zone),
        local_end=convert_to_wall_time(start + timedelta(minutes=duration_min), time_zone),
        duration_min=duration_min,
    )


def format_day(wall_time: datetime) -> str:
    return f"{wall_time:%a} {wall_time.day} {wall_time:%b}"


def format_day_and_time(wall_time: datetime) -> str:
    return f"{format_day(wall_time)}, {wall_time:%H:%M}"
