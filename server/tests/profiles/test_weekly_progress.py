import pytest

from tests.support.clients import get_error
from tests.support.community import complete_sessions_at, schedule_session


def get_progress(user, time_zone="Europe/Paris"):
    return user.get("/me/weekly-progress", params={"timeZone": time_zone}).raise_for_status().json()


def get_sports_by_day(progress):
    return {day["day"]: item["sport"] for day in progress["days"] for item in day["sessions"]}


def test_done_session_counts(organiser, clock):
    schedule_session(organiser, "2027-01-12T19:00:00")

    complete_sessions_at(clock, "2027-01-13T12:00Z")

    assert get_progress(organiser)["doneCount"] == 1


def test_scheduled_session_is_listed_without_counting(organiser, clock):
    schedule_session(organiser, "2027-01-14T19:00:00")
    clock.move_to("2027-01-13T12:00Z")

    progress = get_progress(organiser)

    assert (progress["doneCount"], get_sports_by_day(progress)) == (0, {"2027-01-14": "Padel"})


def test_session_from_sunday_2330_belongs_to_the_week_of_its_start(organiser, clock):
    schedule_session(organiser, "2027-01-17T23:30:00")
    clock.move_to("2027-01-17T22:45Z")

    progress = get_progress(organiser)

    assert progress["days"][0]["day"] == "2027-01-11"
    assert get_sports_by_day(progress) == {"2027-01-17": "Padel"}


def test_done_session_from_sunday_2330_counts_in_the_week_of_11_january(organiser, clock):
    schedule_session(organiser, "2027-01-17T23:30:00")

    complete_sessions_at(clock, "2027-01-18T00:00Z")

    # It is still Sunday there, so that week is the current one.
    progress = get_progress(organiser, "Atlantic/Azores")
    assert (progress["days"][0]["day"], progress["doneCount"]) == ("2027-01-11", 1)


def test_session_from_sunday_2330_does_not_count_in_the_week_of_its_end(organiser, clock):
    schedule_session(organiser, "2027-01-17T23:30:00")

    complete_sessions_at(clock, "2027-01-18T00:00Z")

    progress = get_progress(organiser)
    assert (progress["doneCount"], progress["totalDoneCount"]) == (0, 1)


def test_week_follows_the_time_zone_of_the_device(organiser, clock):
    schedule_session(organiser, "2027-01-17T23:30:00")

    complete_sessions_at(clock, "2027-01-18T00:00Z")

    assert get_sports_by_day(get_progress(organiser, "Europe/Helsinki")) == {"2027-01-18": "Padel"}


def test_week_with_a_clock_change_ends_at_local_midnight(organiser, clock):
    schedule_session(organiser, "2027-03-29T00:30:00")

    clock.move_to("2027-03-27T12:00Z")

    assert get_sports_by_day(get_progress(organiser)) == {}


def test_session_counts_for_a_member_who_did_not_answer(organiser, member, session, clock):
    organiser.vote_and_lock(session)

    complete_sessions_at(clock, "2027-07-09T12:00Z")

    assert get_progress(member)["doneCount"] == 1


def test_declined_session_does_not_count(organiser, stranger, clock):
    session = schedule_session(organiser, "2027-01-12T19:00:00", members=[stranger])
    stranger.put(f"/sessions/{session['id']}/attendance", json={"attending": False})

    complete_sessions_at(clock, "2027-01-13T12:00Z")

    assert get_progress(stranger)["doneCount"] == 0


def test_waitlisted_session_does_not_count(organiser, member, stranger, clock):
    schedule_session(organiser, "2027-01-12T19:00:00", members=[member, stranger], maxPlayers=2)

    complete_sessions_at(clock, "2027-01-13T12:00Z")

    assert get_progress(stranger)["doneCount"] == 0


def test_cancelled_session_is_not_listed(organiser, clock):
    organiser.cancel_session(schedule_session(organiser, "2027-01-12T19:00:00"))

    complete_sessions_at(clock, "2027-01-13T12:00Z")

    assert get_sports_by_day(get_progress(organiser)) == {}


@pytest.mark.parametrize("time_zone", ["", "Europe", "Mars/Olympus", "UTC\x00"])
def test_unknown_time_zone_is_rejected(organiser, time_zone):
    response = organiser.get("/me/weekly-progress", params={"timeZone": time_zone})

    assert get_error(response) == (422, "invalid_time_zone")
