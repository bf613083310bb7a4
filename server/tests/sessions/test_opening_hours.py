import pytest

from tests.support.clients import build_slots
from tests.support.places import create_place
from thirdhalf.core.clock import get_now
from thirdhalf.places.models import Place
from thirdhalf.places.opening_hours import evaluate_opening_hours
from thirdhalf.places.time_zones import read_country_codes


@pytest.mark.parametrize(
    ("opening_hours", "expected"),
    [
        ("Mo-Fr 11:00-23:00", [(True, "2027-07-08T23:00:00")]),
        ("Th 18:00-02:00", [(True, "2027-07-09T02:00:00")]),
        ("24/7", [(True, None)]),
        (None, [(False, None)]),
        ("ask the chef", [(False, None)]),
        ('"by appointment"', [(False, None)]),
        ("Mo-Su 11:00-20:00", []),
        ("Mo-Su 11:00-23:00; Th off", []),
    ],
)
def test_hours_are_evaluated_at_the_slot_end_on_thursday_20_30(
    organiser, session, opening_hours, expected
):
    create_place("Sole", opening_hours=opening_hours)

    options = organiser.vote_and_lock(session)["restaurantOptions"]

    assert [(item["hasListedHours"], item["localClosingTime"]) for item in options] == expected


def test_radius_widens_when_every_near_restaurant_is_closed(organiser, session):
    create_place("Lunch only", opening_hours="Mo-Su 11:00-14:00")
    create_place("Further", meters_north=3000)

    [option] = organiser.vote_and_lock(session)["restaurantOptions"]

    assert option["name"] == "Further"


def test_restaurant_that_closes_on_public_holidays_is_omitted_on_14_july(organiser):
    create_place("Sole", opening_hours="Mo-Su 11:00-23:00; PH off")
    session = organiser.create_session(slots=build_slots("2027-07-14T19:00:00"))

    assert organiser.vote_and_lock(session)["restaurantOptions"] == []


def test_hours_are_evaluated_in_the_time_zone_of_every_country():
    place = Place(opening_hours="24/7", lat=0, lon=0)

    statuses = {
        evaluate_opening_hours(place, instant=get_now(), time_zone=time_zone).is_open
        for time_zone in read_country_codes()
    }

    assert statuses == {True}
