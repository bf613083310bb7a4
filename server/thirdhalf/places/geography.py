from typing import Any

from geoalchemy2 import Geography
from sqlalchemy import ColumnElement, Computed, Double, bindparam, func, literal_column
from sqlalchemy.orm import MappedColumn, mapped_column


def define_location_column(*, lat_column: str, lon_column: str) -> MappedColumn[Any]:
    """Return a geography column that PostgreSQL derives from two coordinate columns."""
    return mapped_column(
        Geography("POINT", srid=4326, spatial_index=False),
        Computed(f"ST_Point({lon_column}, {lat_column}, 4326)::geography", persisted=True),
        deferred=True,
    )


def bind_point(lat_parameter: str, lon_parameter: str) -> ColumnElement[Any]:
    lat, lon = bindparam(lat_parameter, type_=Double), bindparam(lon_parameter, type_=Double)
    return func.geography(func.ST_Point(lon, lat, literal_column("4326")))


ORIGIN = bind_point("lat", "lon")
