from icalendar import Calendar

from tests.support.clients import get_error
from tests.support.places import SPOT_LAT, create_place


def change_time(user, session, local_start):
    body = {"localStart": local_start, "durationMin": 90}
    return user.post(f"/sessions/{session['id']}/reschedule", json=body)


def reopen_voting(user, session):
    return user.post(f"/sessions/{session['id']}/reopen")


def get_option_votes(session):
    return {option["name"]: option["voteCount"] for option in session["restaurantOptions"]}


def test_new_time_keeps_attendance(organiser, locked_session):
    change_time(organiser, locked_session, "2027-07-08T20:00:00")

    assert organiser.get_attendance(locked_session) == {"Léa": "confirmed", "Noor": "unanswered"}


def test_new_time_notifies_members(organiser, member, locked_session, push_sender):
    change_time(organiser, locked_session, "2027-07-08T20:00:00")

    [message] = push_sender.list_messages(member, "rescheduled")
    assert message.body == "Thu 8 Jul, 20:00 at Riverside Club"


def test_new_time_can_be_another_offered_slot(organiser, locked_session):
    session = change_time(organiser, locked_session, "2027-07-09T18:30:00").json()

    assert session["lockedSlotId"] == locked_session["slots"][1]["id"]


def test_new_time_updates_the_same_calendar_event(client, organiser, locked_session):
    url = f"{locked_session['shareUrl']}/event.ics"
    [original_event] = Calendar.from_ical(client.get(url).content).events

    change_time(organiser, locked_session, "2027-07-08T20:00:00")

    [event] = Calendar.from_ical(client.get(url).content).events
    assert (event["uid"], event.start.hour) == (original_event["uid"], 18)
    assert event["sequence"] > original_event["sequence"]


def test_time_cannot_change_after_the_start(organiser, locked_session, clock):
    clock.move_to("2027-07-08T17:00Z")

    response = change_time(organiser, locked_session, "2027-07-08T20:00:00")

    assert get_error(response) == (409, "session_started")


def test_winner_that_is_closed_at_the_new_time_reopens_the_vote(organiser, session):
    create_place("Early", meters_north=100, opening_hours="Mo-Su 11:00-21:00")
    create_place("Late", meters_north=200)
    locked_session = organiser.vote_and_lock(session)
    organiser.set_restaurant_vote(locked_session, 1)
    organiser.finalise_session(locked_session, 0)

    moved_session = change_time(organiser, session, "2027-07-08T20:00:00").json()

    assert moved_session["status"] == "restaurant_voting"
    assert get_option_votes(moved_session) == {"Late": 1}


def test_winner_that_remains_keeps_the_ticket_final(organiser, locked_session):
    organiser.finalise_session(locked_session, 0)

    session = change_time(organiser, locked_session, "2027-07-08T20:00:00").json()

    assert session["status"] == "finalised"


def test_new_spot_replaces_the_options_except_those_added_by_name(organiser, locked_session):
    create_place("Northern", meters_north=11_200)
    organiser.post(f"/sessions/{locked_session['id']}/restaurant-options", json={"name": "Home"})

    session = organiser.update_settings(locked_session, spotLat=SPOT_LAT + 0.1).json()

    assert get_option_votes(session) == {"Home": 0, "Northern": 0}


def test_spot_cannot_move_to_another_utc_offset(organiser, session):
    response = organiser.update_settings(session, spotLat=60.17, spotLon=24.94)

    assert get_error(response) == (422, "spot_in_other_time_zone")


def test_reopening_keeps_the_votes(organiser, locked_session):
    session = reopen_voting(organiser, locked_session).json()

    assert (session["status"], organiser.get_vote_counts(session)) == ("voting", [1, 0])


def test_second_lock_does_not_reconfirm_a_withdrawal(organiser, member, session):
    member.set_slot_votes(session, [0])
    organiser.vote_and_lock(session)
    member.set_attendance(session, False)
    reopen_voting(organiser, session)

    organiser.lock_slot(session)

    assert organiser.get_attendance(session) == {"Léa": "confirmed", "Noor": "declined"}


def test_second_lock_keeps_a_player_who_confirmed_after_the_first(
    organiser, member, locked_session
):
    member.set_attendance(locked_session, True)
    reopen_voting(organiser, locked_session)

    organiser.lock_slot(locked_session)

    assert organiser.get_attendance(locked_session)["Noor"] == "confirmed"


def test_new_spot_notification_repeats_the_time(organiser, member, locked_session, push_sender):
    organiser.update_settings(locked_session, spotName="North Park", spotLat=SPOT_LAT + 0.01)

    [message] = push_sender.list_messages(member, "rescheduled")
    assert message.body == "It's now Thu 8 Jul, 19:00 at North Park"
