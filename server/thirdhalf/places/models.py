from enum import StrEnum
from typing import Any

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from thirdhalf.core.models import Model
from thirdhalf.core.statements import inline_text
from thirdhalf.places.geography import define_location_column


class PlaceKind(StrEnum):
    RESTAURANT = "restaurant"
    VENUE = "venue"
    PARK = "park"
    TOWN = "town"


def define_location_index(name: str, condition: str) -> Index:
    return Index(name, "location", postgresql_using="gist", postgresql_where=text(condition))


class Place(Model):
    __tablename__ = "places"
    __table_args__ = (
        define_location_index("ix_places_restaurant_location", "kind = 'restaurant'"),
        define_location_index("ix_places_town_location", "kind = 'town'"),
        # One scan yields the matches of a text in order of distance, and stops at its limit.
        Index(
            "ix_places_spot_search",
            "location",
            "search_text",
            postgresql_using="gist",
            postgresql_ops={"search_text": "gist_trgm_ops(siglen=256)"},
            postgresql_where=text("kind <> 'restaurant'"),
        ),
        Index(
            "ix_places_town_search",
            "search_name",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops", "search_text": "gin_trgm_ops"},
            postgresql_where=text("kind = 'town'"),
        ),
        Index("ix_places_town_name", "search_name", postgresql_where=text("kind = 'town'")),
    )

    # The identifier in the source: node/1, way/1, relation/1 or geonames/1.
    id: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[PlaceKind]
    name: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    location: Mapped[Any] = define_location_column(lat_column="lat", lon_column="lon")
    street_address: Mapped[str | None]
    # The town of a place, or the country of a town.
    locality: Mapped[str | None]
    cuisine: Mapped[str | None]
    opening_hours: Mapped[str | None]
    population: Mapped[int | None]
    # Both are `build_search_key` values. `search_text` adds other names, the sport and locality.
    search_name: Mapped[str]
    search_text: Mapped[str]


# The kinds are inlined in the SQL: a prepared statement cannot match a partial index otherwise.
IS_RESTAURANT = Place.kind == inline_text(PlaceKind.RESTAURANT)
IS_TOWN = Place.kind == inline_text(PlaceKind.TOWN)
IS_SPOT = ~IS_RESTAURANT
