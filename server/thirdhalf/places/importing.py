"""Imports of whole datasets, with a progress bar on the terminal."""

from collections.abc import Iterable
from pathlib import Path

from rich.progress import track
from sqlalchemy import text
from sqlalchemy.orm import Session

from thirdhalf.places.geonames_reader import read_towns
from thirdhalf.places.osm_reader import convert_osm_object, count_osm_objects, read_osm_objects
from thirdhalf.places.records import PlaceRecord
from thirdhalf.places.storage import store_places

BUNDLED_EXTRACT_PATH = Path(__file__).parent / "data" / "helsinki.osm.pbf"


def import_records(db: Session, records: Iterable[PlaceRecord]) -> int:
    place_count = store_places(db, records)
    # Searches must use the indexes at once, not after the next autovacuum.
    db.execute(text("SELECT gin_clean_pending_list('ix_places_town_search')"))
    db.execute(text("ANALYZE places"))
    return place_count


def import_osm_extract(db: Session, *, path: Path) -> int:
    osm_objects = track(read_osm_objects(path), "Importing places", total=count_osm_objects(path))
    return import_records(db, filter(None, map(convert_osm_object, osm_objects)))


def import_bundled_places(db: Session) -> int:
    """Import the towns first: places without an address take their locality from them."""
    town_count = import_records(db, track(read_towns(), "Importing towns "))
    return town_count + import_osm_extract(db, path=BUNDLED_EXTRACT_PATH)
