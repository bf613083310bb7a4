from concurrent.futures import ThreadPoolExecutor

from tests.support.clients import get_error


def test_lock_rejects_slot_without_votes(organiser, session):
    organiser.set_slot_votes(session, [1])

    assert get_error(organiser.lock_slot(session, 0)) == (409, "slot_without_votes")


def test_lock_rejects_past_slot(organiser, session, clock):
    organiser.set_slot_votes(session, [0])
    clock.move_to("2027-07-08T17:01Z")

    assert get_error(organiser.lock_slot(session)) == (409, "slot_in_past")


def test_member_cannot_lock(member, session):
    member.set_slot_votes(session, [0])

    assert get_error(member.lock_slot(session)) == (403, "organiser_required")


def test_concurrent_locks_have_one_winner(organiser, session):
    organiser.set_slot_votes(session, [0, 1])

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda index: organiser.lock_slot(session, index), [0, 1])

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_lock_confirms_the_voters_of_that_slot(organiser, member, guest, session):
    member.set_slot_votes(session, [1])
    guest.set_slot_votes(session, "Sam", [0])

    participants = organiser.lock_slot(session, 0).json()["participants"]

    attendance = {item["displayName"]: item["attendance"] for item in participants}
    assert attendance == {"Léa": "unanswered", "Noor": "unanswered", "Sam": "confirmed"}


def test_lock_notification_gives_the_wall_time_at_the_spot(member, locked_session, push_sender):
    [message] = push_sender.list_messages(member, "locked")

    assert message.body == "Thu 8 Jul, 19:00 at Riverside Club"


def test_finalise_stores_the_chosen_restaurant(organiser, locked_session):
    session = organiser.finalise_session(locked_session, 1).json()

    assert session["status"] == "finalised"
    assert session["restaurantId"] == locked_session["restaurantOptions"][1]["id"]


def test_finalise_can_skip_the_restaurant(organiser, locked_session):
    session = organiser.finalise_session(locked_session, None).json()

    assert (session["status"], session["restaurantId"]) == ("finalised", None)


def test_finalise_notifies_members(organiser, member, locked_session, push_sender):
    organiser.finalise_session(locked_session, 0)

    [message] = push_sender.list_messages(member, "restaurant_final")
    assert message.body == "Padel, then Sole"


def test_finalise_requires_a_lock(organiser, session):
    assert get_error(organiser.finalise_session(session, None)) == (409, "session_voting")


def test_finalised_session_can_be_cancelled(organiser, locked_session):
    organiser.finalise_session(locked_session, 0)

    assert organiser.cancel_session(locked_session).json()["status"] == "cancelled"


def test_cancel_notifies_members(organiser, member, session, push_sender):
    organiser.cancel_session(session)

    [message] = push_sender.list_messages(member, "cancelled")
    assert message.body == "Padel at Riverside Club is off"


def test_member_cannot_cancel(member, session):
    assert get_error(member.cancel_session(session)) == (403, "organiser_required")
