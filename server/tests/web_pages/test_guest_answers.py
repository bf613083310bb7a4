import pytest

from tests.support.clients import Guest
from tests.support.places import create_place


@pytest.fixture
def locked_session(organiser, guest, session):
    create_place("Sole")
    guest.set_slot_votes(session, "Sam", [0])
    return organiser.vote_and_lock(session)


def test_guest_declines_every_slot(organiser, guest, session):
    guest.set_slot_votes(session, "Sam", [], isDeclined="true")

    assert organiser.get_attendance(session)["Sam"] == "declined"


def test_guest_withdraws(organiser, guest, locked_session):
    guest.submit_form(locked_session, "attendance", displayName="Sam", attending="false")

    assert organiser.get_attendance(locked_session)["Sam"] == "declined"


def test_new_guest_joins_after_the_lock(app, organiser, locked_session):
    Guest(app).submit_form(locked_session, "attendance", displayName="Kim", attending="true")

    assert organiser.get_attendance(locked_session)["Kim"] == "confirmed"


def test_guest_votes_on_the_restaurant(organiser, guest, locked_session):
    option_id = locked_session["restaurantOptions"][0]["id"]

    guest.submit_form(locked_session, "restaurant-vote", optionId=option_id)

    assert organiser.get_session(locked_session)["restaurantOptions"][0]["voteCount"] == 1


def test_guest_deletes_their_response(organiser, guest, locked_session):
    guest.submit_form(locked_session, "deletion")

    assert list(organiser.get_participants(locked_session)) == ["Léa"]


def test_another_browser_cannot_delete_a_response(app, organiser, locked_session):
    sam_id = organiser.get_participants(locked_session)["Sam"]["id"]

    response = Guest(app).submit_form(locked_session, "deletion", participantId=sam_id)

    assert response.status_code == 404


def test_second_person_joins_in_the_same_browser_after_the_lock(organiser, guest, locked_session):
    guest.submit_form(
        locked_session, "attendance", displayName="Kim", attending="true", nameChange="add_guest"
    )

    attendance = organiser.get_attendance(locked_session)
    assert (attendance["Sam"], attendance["Kim"]) == ("confirmed", "confirmed")


def test_second_person_is_told_that_the_name_is_taken(guest, locked_session):
    page = guest.submit_form(
        locked_session, "attendance", displayName="Léa", attending="true", nameChange="add_guest"
    )

    assert "Someone here already has that name" in page.text


def test_guest_who_answered_is_not_told_to_join_by_code(guest, locked_session):
    page = guest.get_page(locked_session)

    assert "to keep your answer" in page.text
    assert "Join this one with code" not in page.text
