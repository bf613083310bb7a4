import pytest

from tests.support.clients import get_error
from thirdhalf.sessions.tasks import (
    cancel_expired_sessions,
    complete_ended_sessions,
    request_new_slots,
)


@pytest.fixture
def tied_done_session(organiser, member, locked_session, clock):
    organiser.set_restaurant_vote(locked_session, 0)
    member.set_restaurant_vote(locked_session, 1)
    clock.move_to("2027-07-08T18:30Z")
    complete_ended_sessions()
    return organiser.get_session(locked_session)


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [("2027-07-08T18:29Z", "restaurant_voting"), ("2027-07-08T18:30Z", "done")],
)
def test_session_is_done_when_its_slot_ends(organiser, locked_session, clock, now, expected_status):
    clock.move_to(now)

    complete_ended_sessions()

    assert organiser.get_session(locked_session)["status"] == expected_status


def test_sole_leader_wins_an_open_restaurant_vote(member, locked_session, clock):
    member.set_restaurant_vote(locked_session, 1)
    clock.move_to("2027-07-08T18:30Z")

    complete_ended_sessions()

    expected_id = locked_session["restaurantOptions"][1]["id"]
    assert member.get_session(locked_session)["restaurantId"] == expected_id


def test_tie_leaves_the_restaurant_pending(tied_done_session):
    assert tied_done_session["restaurantId"] is None
    assert tied_done_session["isRestaurantPending"] is True


def test_organiser_can_settle_a_tie_for_two_hours(organiser, tied_done_session, clock):
    clock.move_to("2027-07-08T20:29Z")

    session = organiser.finalise_session(tied_done_session, 0).json()

    expected_id = tied_done_session["restaurantOptions"][0]["id"]
    assert (session["status"], session["restaurantId"]) == ("done", expected_id)


def test_tie_cannot_be_settled_after_two_hours(organiser, tied_done_session, clock):
    clock.move_to("2027-07-08T20:31Z")

    assert get_error(organiser.finalise_session(tied_done_session, 0)) == (409, "session_done")


def test_done_session_cannot_be_cancelled(organiser, tied_done_session):
    assert get_error(organiser.cancel_session(tied_done_session)) == (409, "session_done")


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [("2027-07-16T16:29Z", "voting"), ("2027-07-16T16:31Z", "cancelled")],
)
def test_unlocked_session_expires_7_days_after_its_last_slot(
    organiser, session, clock, now, expected_status
):
    clock.move_to(now)

    cancel_expired_sessions()

    assert organiser.get_session(session)["status"] == expected_status


def test_session_without_options_ends_with_no_restaurant_pending(organiser, session, clock):
    organiser.vote_and_lock(session)
    clock.move_to("2027-07-08T18:30Z")

    complete_ended_sessions()

    assert organiser.get_session(session)["isRestaurantPending"] is False


@pytest.mark.parametrize(
    ("now", "expected_count"), [("2027-07-08T17:10Z", 0), ("2027-07-09T16:40Z", 1)]
)
def test_organiser_is_asked_once_for_new_times(
    organiser, session, clock, push_sender, now, expected_count
):
    clock.move_to(now)

    request_new_slots()
    request_new_slots()

    assert len(push_sender.list_messages(organiser, "vote_reminder")) == expected_count
