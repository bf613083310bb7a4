import pytest

from tests.support.places import create_place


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
