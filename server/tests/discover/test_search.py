import pytest

from tests.support.community import create_public_session, list_spot_names
from tests.support.places import SPOT_LAT, SPOT_LON, create_place
from thirdhalf.places.models import PlaceKind


@pytest.fixture(autouse=True)
def sessions(organiser):
    create_public_session(organiser, sport="Tennis", spotName="Töölön kenttä")
    create_public_session(
        organiser, sport="Table tennis", spotName="St Mary's Hall", meters_north=200_000
    )


@pytest.mark.parametrize("query", ["toolon", " TÖÖLÖ ", "kentta, tennis", "too\x00lon"])
def test_search_ignores_case_accents_and_word_order(stranger, query):
    assert list_spot_names(stranger, query=query) == ["Töölön kenttä"]


def test_search_accepts_a_typographic_apostrophe(stranger):
    assert list_spot_names(stranger, query="mary’s") == ["St Mary's Hall"]


def test_search_is_not_limited_to_the_radius(stranger):
    names = list_spot_names(stranger, query="table", lat=SPOT_LAT, lon=SPOT_LON)

    assert names == ["St Mary's Hall"]


@pytest.mark.parametrize("query", ["%", "_", "\\", "％"])
def test_wildcard_characters_match_nothing(stranger, query):
    assert list_spot_names(stranger, query=query) == []


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [("paris", ["Töölön kenttä"]), ("tennis Paris", ["Töölön kenttä"]), ("golf paris", [])],
)
def test_town_name_matches_the_sessions_around_it(stranger, query, expected_names):
    create_place("Paris", kind=PlaceKind.TOWN, population=2_000_000)

    assert list_spot_names(stranger, query=query) == expected_names


def test_sport_filter_matches_the_whole_name(stranger):
    assert list_spot_names(stranger, sport="tennis") == ["Töölön kenttä"]


def test_nearest_of_two_towns_with_one_name_is_searched(stranger):
    create_place("Valencia", kind=PlaceKind.TOWN, population=800_000)
    create_place("Valencia", kind=PlaceKind.TOWN, population=1_600_000, meters_north=900_000)

    spot_names = list_spot_names(stranger, query="valencia", lat=SPOT_LAT, lon=SPOT_LON)

    assert spot_names == ["Töölön kenttä"]
