"""Batched, idempotent storage of place records."""

from collections.abc import Iterable
from itertools import islice

from sqlalchemy import text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from thirdhalf.places.models import Place
from thirdhalf.places.records import PlaceRecord
from thirdhalf.places.search_key import build_search_key

BATCH_SIZE = 2000
MAX_TOWN_DISTANCE_METERS = 30_000

SELECT_NEAREST_TOWNS = text("""
    SELECT (
        SELECT name FROM places
        WHERE kind = 'town' AND ST_DWithin(location, point, :max_distance)
        ORDER BY location <-> point
        LIMIT 1
    )
    FROM unnest(CAST(:points AS text[])::geography[]) WITH ORDINALITY AS points(point, position)
    ORDER BY position
""")


def fill_localities(db: Session, records: list[PlaceRecord]) -> None:
    """Set the missing `locality` of each record to the nearest stored town."""
    incomplete_records = [record for record in records if record.locality is None]
    points = [f"POINT({record.lon} {record.lat})" for record in incomplete_records]
    town_names = db.scalars(
        SELECT_NEAREST_TOWNS, {"points": points, "max_distance": MAX_TOWN_DISTANCE_METERS}
    )
    for record, town_name in zip(incomplete_records, town_names, strict=True):
        record.locality = town_name


def build_row(record: PlaceRecord) -> dict[str, object]:
    name = record.name
    if not record.is_named and record.locality:
        name = f"{name}, {record.locality}"
    return {
        "id": record.id,
        "kind": record.kind,
        "name": name,
        "lat": record.lat,
        "lon": record.lon,
        "street_address": record.street_address,
        "locality": record.locality,
        "cuisine": record.cuisine,
        "opening_hours": record.opening_hours,
        "population": record.population,
        "search_name": build_search_key(record.name),
        "search_text": build_search_key(f"{name} {record.locality or ''} {record.keywords}"),
    }


def store_places(db: Session, records: Iterable[PlaceRecord]) -> int:
    """Insert `records`, replacing the places with the same id; return the record count."""
    record_iterator = iter(records)
    record_count = 0
    while batch := list(islice(record_iterator, BATCH_SIZE)):
        fill_localities(db, batch)
        rows = [build_row(record) for record in batch]
        statement = insert(Place)
        new_values = {column: statement.excluded[column] for column in rows[0]}
        db.connection().execute(
            statement.on_conflict_do_update(index_elements=[Place.id], set_=new_values), rows
        )
        record_count += len(batch)
    return record_count
