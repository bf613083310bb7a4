from pydantic import Field, NaiveDatetime

from thirdhalf.core.schemas import Schema
from thirdhalf.places.models import PlaceKind


class Spot(Schema):
    id: str
    kind: PlaceKind
    name: str
    locality: str | None = Field(description="Town of a venue or park; country of a town.")
    lat: float
    lon: float
    distance_meters: int | None


class SpotList(Schema):
    items: list[Spot]


class LocalTime(Schema):
    time_zone: str
    time_zone_label: str
    local_now: NaiveDatetime
