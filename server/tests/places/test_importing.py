import osmium
import pytest
from osmium.osm.mutable import Node, Relation, Way
from sqlalchemy import select

from tests.support.places import create_place
from thirdhalf.core.database import open_transaction
from thirdhalf.places.geonames_reader import read_towns
from thirdhalf.places.importing import BUNDLED_EXTRACT_PATH, import_osm_extract
from thirdhalf.places.models import Place, PlaceKind

RESTAURANT_TAGS = {"amenity": "restaurant", "name": "Sole"}
SQUARE_NODES = [
    Node(id=index, location=location)
    for index, location in enumerate([(2.0, 48.0), (2.5, 48.0), (2.5, 48.5), (2.0, 48.5)], start=1)
]


def import_extract(path):
    with open_transaction() as db:
        import_osm_extract(db, path=path)
        return db.scalars(select(Place)).all()


@pytest.fixture
def import_objects(tmp_path):
    def write_and_import(*osm_objects):
        path = tmp_path / "extract.osm.pbf"
        with osmium.SimpleWriter(path, overwrite=True) as writer:
            for osm_object in osm_objects:
                writer.add(osm_object)
        return import_extract(path)

    return write_and_import


def build_node(tags):
    return Node(id=1, location=(2.35, 48.85), tags=tags)


def test_restaurant_keeps_its_address_and_first_cuisine(import_objects):
    tags = {"addr:street": "Mill Street", "addr:housenumber": "14", "cuisine": "steak_house;grill"}

    [place] = import_objects(build_node(RESTAURANT_TAGS | tags))

    assert (place.street_address, place.cuisine) == ("Mill Street 14", "Steak house")


def test_closed_way_is_stored_at_its_centre(import_objects):
    [place] = import_objects(*SQUARE_NODES, Way(id=7, nodes=[1, 2, 3, 4, 1], tags=RESTAURANT_TAGS))

    assert (place.id, place.lat, place.lon) == ("way/7", 48.25, 2.25)


def test_clipped_way_uses_its_known_nodes(import_objects):
    [place] = import_objects(*SQUARE_NODES, Way(id=7, nodes=[1, 2, 99, 1], tags=RESTAURANT_TAGS))

    assert (place.lat, place.lon) == (48.0, 2.25)


def test_multipolygon_is_imported(import_objects):
    tags = {"type": "multipolygon", "leisure": "park", "name": "North Park"}

    [place] = import_objects(
        *SQUARE_NODES,
        Way(id=7, nodes=[1, 2, 3, 4, 1]),
        Relation(id=9, members=[("w", 7, "outer")], tags=tags),
    )

    assert (place.id, place.kind) == ("relation/9", "park")


@pytest.mark.parametrize(
    "tags",
    [
        {"amenity": "restaurant"},
        {"leisure": "swimming_pool"},
        {"leisure": "pitch", "access": "private"},
    ],
)
def test_unnamed_object_is_skipped(import_objects, tags):
    assert import_objects(build_node(tags)) == []


def test_unnamed_pitch_is_labelled_with_sport_and_town(import_objects):
    create_place("Paris", kind=PlaceKind.TOWN)

    places = import_objects(build_node({"leisure": "pitch", "sport": "soccer"}))

    assert {place.name for place in places} == {"Paris", "Football pitch, Paris"}


def test_second_import_updates_the_place(import_objects):
    import_objects(build_node(RESTAURANT_TAGS))

    places = import_objects(build_node(RESTAURANT_TAGS | {"name": "Luna"}))

    assert [place.name for place in places] == ["Luna"]


def test_bundled_extract_has_the_restaurants_of_central_helsinki():
    places = import_extract(BUNDLED_EXTRACT_PATH)

    assert sum(place.kind == "restaurant" for place in places) == 213


def test_large_town_has_its_local_name_as_a_keyword():
    munich = next(town for town in read_towns() if town.name == "Munich")

    assert "München" in munich.keywords
