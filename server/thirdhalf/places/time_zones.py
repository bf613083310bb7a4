"""Time zone of a coordinate, and conversion between its wall time and UTC."""

from datetime import UTC, datetime
from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

from tzfpy import get_tz

from thirdhalf.core.clock import get_now


@cache
def read_country_codes() -> dict[str, str]:
    """Return the ISO 3166 country code of each time zone that has one."""
    table = (files("tzdata") / "zoneinfo" / "zone.tab").read_text(encoding="utf-8")
    rows = [line.split("\t") for line in table.splitlines() if not line.startswith("#")]
    return {time_zone: country_code for country_code, _, time_zone, *_ in rows}


def find_time_zone(*, lat: float, lon: float) -> str:
    # tzfpy returns an empty string in the gaps between its simplified polygons.
    return get_tz(lon, lat) or "UTC"


def convert_to_wall_time(instant: datetime, time_zone: str) -> datetime:
    return instant.astimezone(ZoneInfo(time_zone)).replace(tzinfo=None)


def convert_to_utc(wall_time: datetime, time_zone: str) -> datetime | None:
    """Return the first occurrence of `wall_time`, or None if a clock change skips it."""
    instant = wall_time.replace(tzinfo=ZoneInfo(time_zone), fold=0).astimezone(UTC)
    return instant if convert_to_wall_time(instant, time_zone) == wall_time else None


def format_time_zone(time_zone: str) -> str:
    """Return "Paris time" for Europe/Paris, and "UTC+02" for a zone without a city."""
    if time_zone == "UTC" or time_zone.startswith("Etc/"):
        return f"UTC{get_now().astimezone(ZoneInfo(time_zone)):%z}".removesuffix("00")
    return f"{time_zone.rpartition('/')[2].replace('_', ' ')} time"
