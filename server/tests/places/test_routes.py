import pytest

from tests.support.places import SPOT_LAT, SPOT_LON, create_place
from thirdhalf.places.models import PlaceKind

ORIGIN = {"lat": SPOT_LAT, "lon": SPOT_LON}


def search_names(user, query, **parameters):
    response = user.get("/places", params={"query": query, **parameters})
    return [spot["name"] for spot in response.json()["items"]]


@pytest.mark.parametrize(
    "query", ["töölönlahden", "TOOLONLAHDEN", " puisto  töö", "Toolonlahdne", "toolnlahden puisto"]
)
def test_search_tolerates_case_accents_word_order_and_a_typo(organiser, query):
    create_place("Töölönlahden puisto", kind=PlaceKind.PARK)
    create_place("Riverside Club", kind=PlaceKind.VENUE)

    assert search_names(organiser, query, **ORIGIN) == ["Töölönlahden puisto"]


def test_search_ranks_nearer_places_first(organiser):
    create_place("Padel Far", kind=PlaceKind.VENUE, meters_north=400_000)
    create_place("Padel Middle", kind=PlaceKind.VENUE, meters_north=9000)
    create_place("Padel Near", kind=PlaceKind.VENUE, meters_north=300)

    assert search_names(organiser, "padel", **ORIGIN) == ["Padel Near", "Padel Middle", "Padel Far"]


def test_typo_ranks_a_nearby_place_above_a_more_similar_distant_one(organiser):
    create_place("Teni", kind=PlaceKind.TOWN, meters_north=900_000)
    create_place("Kaisaniemen tenniskentät", kind=PlaceKind.VENUE)

    assert search_names(organiser, "tenis", **ORIGIN) == ["Kaisaniemen tenniskentät", "Teni"]


def test_swapped_letters_rank_the_intended_word_above_a_nearer_similar_one(organiser):
    create_place("Paddington Green", kind=PlaceKind.PARK, meters_north=100)
    create_place("Padel Centre", kind=PlaceKind.VENUE, meters_north=9000)

    assert search_names(organiser, "padle", **ORIGIN) == ["Padel Centre", "Paddington Green"]


def test_search_without_a_location_tolerates_a_typo(organiser):
    create_place("Töölönlahden puisto", kind=PlaceKind.PARK)

    assert search_names(organiser, "Toolonlahdne") == ["Töölönlahden puisto"]


def test_town_ranks_above_many_nearer_venues_in_it(organiser):
    create_place("Paris", kind=PlaceKind.TOWN, meters_north=5000, population=2_000_000)
    for index in range(60):
        create_place(f"Court {index}", kind=PlaceKind.VENUE, locality="Paris")

    assert search_names(organiser, "paris", **ORIGIN)[0] == "Paris"


def test_search_without_a_location_ranks_larger_towns_first(organiser):
    create_place("Londerzeel", kind=PlaceKind.TOWN, population=17_000)
    create_place("London", kind=PlaceKind.TOWN, population=9_000_000)

    assert search_names(organiser, "lond") == ["London", "Londerzeel"]


def test_search_omits_restaurants(organiser):
    create_place("Padel Bistro")

    assert search_names(organiser, "padel") == []


@pytest.mark.parametrize("query", ["", "%", "_", "'", "\x00"])
def test_query_without_letters_matches_nothing(organiser, query):
    create_place("Riverside Club", kind=PlaceKind.VENUE)

    assert search_names(organiser, query) == []


def test_local_time_is_the_wall_time_at_the_coordinate(organiser):
    local_time = organiser.get("/places/local-time", params=ORIGIN).json()

    assert local_time["timeZone"] == "Europe/Paris"
    assert local_time["localNow"].startswith("2027-01-10T13:00:")
