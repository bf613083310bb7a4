from tests.support.clients import build_slots, get_error


def get_local_starts(session):
    return [slot["localStart"] for slot in session["slots"]]


def test_repeat_keeps_the_wall_time_across_a_clock_change(organiser):
    session = organiser.create_session(slots=build_slots("2027-03-25T19:00:00"))

    [slot] = organiser.repeat_session(session)["slots"]

    assert (slot["localStart"], slot["start"]) == ("2027-04-01T19:00:00", "2027-04-01T17:00:00Z")


def test_repeat_of_an_old_session_advances_by_whole_weeks(organiser, session, clock):
    clock.move_to("2027-07-26T12:00Z")

    next_session = organiser.repeat_session(session)

    assert get_local_starts(next_session) == ["2027-07-29T19:00:00", "2027-07-30T18:30:00"]


def test_slots_that_advance_to_the_same_time_become_one(organiser, clock):
    session = organiser.create_session(
        slots=build_slots("2027-07-01T19:00:00", "2027-07-08T19:00:00")
    )
    clock.move_to("2027-07-10T12:00Z")

    assert get_local_starts(organiser.repeat_session(session)) == ["2027-07-15T19:00:00"]


def test_repeat_copies_the_settings(organiser):
    settings = {"sport": "Football", "note": "Pitch 3", "visibility": "public", "maxPlayers": 10}

    next_session = organiser.repeat_session(organiser.create_session(**settings))

    assert {name: next_session[name] for name in settings} == settings


def test_participants_carry_over_unanswered(organiser, member, guest, session):
    guest.set_slot_votes(session, "Sam", [0])
    organiser.vote_and_lock(session)

    next_session = organiser.repeat_session(session)

    expected = {"Léa": "unanswered", "Noor": "unanswered", "Sam": "unanswered"}
    assert organiser.get_attendance(next_session) == expected
    assert organiser.get_vote_counts(next_session) == [0, 0]


def test_member_from_discover_does_not_carry_over(organiser, stranger):
    session = organiser.create_session(visibility="public")
    stranger.post(f"/sessions/{session['id']}/join")

    assert list(organiser.get_participants(organiser.repeat_session(session))) == ["Léa"]


def test_removed_member_cannot_join_the_repeat(organiser, member, session):
    organiser.remove_participant(session, "Noor")

    response = member.join_session(organiser.repeat_session(session))

    assert get_error(response) == (403, "member_removed")


def test_repeated_request_invites_once(organiser, member, session, push_sender):
    next_session = organiser.repeat_session(session)

    organiser.repeat_session(session, next_session["id"])

    assert len(push_sender.list_messages(member, "invited")) == 1


def test_carried_over_guest_votes_as_the_same_participant(organiser, guest, session):
    guest.set_slot_votes(session, "Sam", [0])
    next_session = organiser.repeat_session(session)

    guest.set_slot_votes(next_session, "Sam", [1])

    assert organiser.get_vote_counts(next_session) == [0, 1]


def test_old_page_shows_the_new_link_only_to_a_carried_over_guest(
    organiser, guest, client, session
):
    guest.set_slot_votes(session, "Sam", [0])

    share_code = organiser.repeat_session(session)["shareCode"]

    assert share_code in guest.get_page(session).text
    assert share_code not in client.get(session["shareUrl"]).text
