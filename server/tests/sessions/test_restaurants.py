from tests.support.clients import get_error
from tests.support.places import create_place


def get_option_values(session, field):
    return [option[field] for option in session["restaurantOptions"]]


def add_option(user, session, name):
    return user.post(f"/sessions/{session['id']}/restaurant-options", json={"name": name})


def test_lock_with_options_opens_the_restaurant_vote(locked_session):
    assert locked_session["status"] == "restaurant_voting"


def test_options_are_the_ten_nearest_restaurants(organiser, session):
    for meters in range(1200, 0, -100):
        create_place(f"Bistro {meters}", meters_north=meters)

    distances = get_option_values(organiser.vote_and_lock(session), "distanceMeters")

    assert distances == [100, 200, 300, 400, 500, 600, 700, 800, 900, 1000]


def test_radius_stays_at_1500_meters_when_it_has_a_restaurant(organiser, session):
    create_place("Inside", meters_north=1490)
    create_place("Outside", meters_north=1510)

    assert get_option_values(organiser.vote_and_lock(session), "name") == ["Inside"]


def test_radius_widens_to_5_kilometers(organiser, session):
    create_place("Inside", meters_north=4990)
    create_place("Outside", meters_north=5010)

    assert get_option_values(organiser.vote_and_lock(session), "name") == ["Inside"]


def test_status_stays_locked_without_restaurants(organiser, session):
    assert organiser.vote_and_lock(session)["status"] == "locked"


def test_missing_address_falls_back_to_distance_and_town(organiser, session):
    create_place("Sole", meters_north=1240, locality="Paris")

    assert get_option_values(organiser.vote_and_lock(session), "address") == ["1.2 km away, Paris"]


def test_restaurant_added_by_name_opens_the_vote(organiser, session):
    organiser.vote_and_lock(session)

    assert add_option(organiser, session, "Chez Léa").json()["status"] == "restaurant_voting"


def test_duplicate_restaurant_name_is_rejected(organiser, locked_session):
    assert get_error(add_option(organiser, locked_session, " sole ")) == (409, "option_duplicate")


def test_second_vote_replaces_the_first(member, locked_session):
    member.set_restaurant_vote(locked_session, 0)

    session = member.set_restaurant_vote(locked_session, 1).json()

    assert get_option_values(session, "voteCount") == [0, 1]


def test_vote_after_finalise_is_rejected(organiser, member, locked_session):
    organiser.finalise_session(locked_session, 0)

    assert get_error(member.set_restaurant_vote(locked_session, 1)) == (409, "session_finalised")
