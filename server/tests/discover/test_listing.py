import pytest

from tests.support.clients import build_slots, get_error
from tests.support.community import create_public_session, discover_sessions, list_spot_names
from tests.support.places import SPOT_LAT, SPOT_LON, create_place

POSITION = {"lat": SPOT_LAT, "lon": SPOT_LON}


@pytest.fixture
def three_sessions(organiser):
    for name, meters_north, day in [("Far", 9000, 1), ("Near", 600, 2), ("Middle", 1400, 3)]:
        slots = build_slots(f"2027-07-0{day}T19:00:00")
        create_public_session(organiser, meters_north=meters_north, spotName=name, slots=slots)


def test_sessions_are_sorted_by_distance(stranger, three_sessions):
    sessions = discover_sessions(stranger, **POSITION)

    assert [session["distanceMeters"] for session in sessions] == [600, 1400, 9000]


def test_sessions_are_sorted_by_date_without_a_position(stranger, three_sessions):
    assert list_spot_names(stranger) == ["Far", "Near", "Middle"]


@pytest.mark.parametrize(("params", "expected_names"), [(POSITION, ["Far"]), ({}, ["Middle"])])
def test_cursor_continues_the_list(stranger, three_sessions, params, expected_names):
    cursor = stranger.get("/discover", params={**params, "limit": 2}).json()["nextCursor"]

    assert list_spot_names(stranger, **params, cursor=cursor) == expected_names


def test_pages_split_sessions_at_the_same_spot(organiser, stranger):
    session_ids = [create_public_session(organiser, meters_north=777)["id"] for _ in range(3)]

    first_page = stranger.get("/discover", params={**POSITION, "limit": 2}).json()
    other_items = discover_sessions(stranger, **POSITION, cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"] + other_items] == sorted(session_ids)


def test_radius_is_50_km(organiser, stranger):
    create_public_session(organiser, meters_north=49_000, spotName="Inside")
    create_public_session(organiser, meters_north=51_000, spotName="Outside")

    assert list_spot_names(stranger, **POSITION) == ["Inside"]


def test_private_session_is_not_listed(session, stranger):
    assert discover_sessions(stranger, query="Padel") == []


def test_listing_withholds_the_share_code_and_names(organiser, stranger):
    session = create_public_session(organiser)

    text = stranger.get("/discover").text

    assert session["id"] in text
    assert session["shareCode"] not in text
    assert "Léa" not in text


def test_session_in_restaurant_voting_shows_its_locked_slot(organiser, stranger):
    create_place("Chez Paul")
    session = create_public_session(organiser)
    organiser.set_slot_votes(session, [1])
    organiser.lock_slot(session, 1)

    [item] = discover_sessions(stranger)

    assert (item["isLocked"], item["nextSlot"]["localStart"]) == (True, "2027-07-09T18:30:00")


def test_locked_session_disappears_at_its_start(organiser, stranger, clock):
    organiser.vote_and_lock(create_public_session(organiser))

    clock.move_to("2027-07-08T17:00Z")

    assert discover_sessions(stranger) == []


def test_finalised_session_is_not_listed(organiser, stranger):
    organiser.finalise_session(organiser.vote_and_lock(create_public_session(organiser)), None)

    assert discover_sessions(stranger) == []


def test_cancelled_session_is_not_listed(organiser, stranger):
    organiser.cancel_session(create_public_session(organiser))

    assert discover_sessions(stranger) == []


def test_membership_is_reported_per_viewer(organiser, stranger):
    create_public_session(organiser)

    assert discover_sessions(organiser)[0]["isMember"] is True
    assert discover_sessions(stranger)[0]["isMember"] is False


def test_removed_member_no_longer_finds_the_session(organiser, stranger):
    session = create_public_session(organiser)
    stranger.join_session(session)

    organiser.remove_participant(session, "Tom")

    assert discover_sessions(stranger) == []


def test_date_cursor_is_rejected_with_a_position(stranger, three_sessions):
    cursor = stranger.get("/discover", params={"limit": 1}).json()["nextCursor"]

    response = stranger.get("/discover", params={**POSITION, "cursor": cursor})

    assert get_error(response) == (422, "invalid_cursor")


@pytest.mark.parametrize("lat", ["91", "nan", "1e999"])
def test_invalid_latitude_is_rejected(stranger, lat):
    assert stranger.get("/discover", params={"lat": lat, "lon": 0}).status_code == 422


def test_profile_lists_only_public_sessions_that_the_user_organises(organiser, stranger, session):
    create_public_session(organiser, spotName="Organised")
    organiser.join_session(create_public_session(stranger, spotName="Joined"))

    items = stranger.get(f"/users/{organiser.user_id}/sessions").json()["items"]

    assert [item["spotName"] for item in items] == ["Organised"]
