"""Streaming reader of OpenStreetMap extracts."""

from collections.abc import Iterator
from pathlib import Path

from osmium import FileProcessor, osm
from osmium.filter import TagFilter

from thirdhalf.places.osm_tags import PLACE_KINDS, build_place_record
from thirdhalf.places.records import PlaceRecord

Geometry = osm.Node | osm.Way | osm.Area


def count_osm_objects(path: Path) -> int:
    """Return an upper bound of the number of objects that `read_osm_objects` yields."""
    return sum(1 for _ in FileProcessor(path).with_filter(TagFilter(*PLACE_KINDS)))


def read_osm_objects(path: Path) -> Iterator[Geometry]:
    """Yield each node, way and multipolygon with place tags. It is valid until the next one."""
    tag_filter = TagFilter(*PLACE_KINDS)
    for osm_object in FileProcessor(path).with_areas(tag_filter).with_filter(tag_filter):
        # Closed ways are read as ways, because a way clipped by the extract forms no area.
        if isinstance(osm_object, osm.Area) and osm_object.from_way():
            continue
        if isinstance(osm_object, Geometry):
            yield osm_object


def convert_osm_object(osm_object: Geometry) -> PlaceRecord | None:
    """Return the place at the centre of the bounding box of the object's known nodes."""
    if isinstance(osm_object, osm.Node):
        place_id = f"node/{osm_object.id}"
        locations = [osm_object.location]
    elif isinstance(osm_object, osm.Way):
        place_id = f"way/{osm_object.id}"
        locations = [node.location for node in osm_object.nodes]
    else:
        place_id = f"relation/{osm_object.orig_id()}"
        locations = [node.location for ring in osm_object.outer_rings() for node in ring]
    latitudes = [location.lat for location in locations if location.valid()]
    longitudes = [location.lon for location in locations if location.valid()]
    if not latitudes:
        return None
    return build_place_record(
        place_id=place_id,
        tags={tag.k: tag.v for tag in osm_object.tags},
        lat=(min(latitudes) + max(latitudes)) / 2,
        lon=(min(longitudes) + max(longitudes)) / 2,
    )
