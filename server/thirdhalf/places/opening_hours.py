from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from zoneinfo import ZoneInfo

# The type stubs omit the exceptions.
from opening_hours import (  # type: ignore[attr-defined]
    OpeningHours,
    State,
    UnknownCountryError,
    validate,
)

from thirdhalf.places.models import Place
from thirdhalf.places.time_zones import read_country_codes

LOOKAHEAD = timedelta(hours=24)


@dataclass(frozen=True)
class OpeningStatus:
    # None if the hours are missing, invalid or only a comment.
    is_open: bool | None
    # The wall time at which an open place closes. None if that is a day or more away.
    local_closing_time: datetime | None = None


def parse_opening_hours(text: str, *, zone: ZoneInfo, coords: tuple[float, float]) -> OpeningHours:
    # `auto_country` loads 100 MiB of borders. The time zone also tells whose holidays apply.
    parse = partial(OpeningHours, text, timezone=zone, coords=coords, auto_country=False)
    try:
        return parse(country=read_country_codes().get(zone.key))
    except UnknownCountryError:
        return parse()


def evaluate_opening_hours(place: Place, *, instant: datetime, time_zone: str) -> OpeningStatus:
    if not place.opening_hours or not validate(place.opening_hours):
        return OpeningStatus(is_open=None)
    zone = ZoneInfo(time_zone)
    hours = parse_opening_hours(place.opening_hours, zone=zone, coords=(place.lat, place.lon))
    start = instant.astimezone(zone)
    _, end, state, comment = next(iter(hours.intervals(start, start + LOOKAHEAD)))
    if state != State.OPEN:
        return OpeningStatus(is_open=False if state == State.CLOSED else None)
    if end is None or end >= start + LOOKAHEAD:
        return OpeningStatus(is_open=None if comment else True)
    return OpeningStatus(is_open=True, local_closing_time=end.replace(tzinfo=None))
