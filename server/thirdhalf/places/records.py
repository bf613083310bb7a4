from dataclasses import dataclass

from thirdhalf.places.models import PlaceKind


@dataclass
class PlaceRecord:
    """A place as a source describes it, before it is stored."""

    id: str
    kind: PlaceKind
    name: str
    lat: float
    lon: float
    # False when `name` is a generic label, such as "Tennis court".
    is_named: bool = True
    keywords: str = ""
    street_address: str | None = None
    locality: str | None = None
    cuisine: str | None = None
    opening_hours: str | None = None
    population: int | None = None
