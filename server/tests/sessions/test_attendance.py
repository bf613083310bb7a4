import pytest

from tests.support.clients import build_slots, create_user, get_error


def add_voters(app, session, names):
    users = [create_user(app, name) for name in names]
    for user in users:
        user.join_session(session)
        user.set_slot_votes(session, [0])
    return users


@pytest.fixture
def session(organiser):
    return organiser.create_session(maxPlayers=2)


@pytest.fixture
def voters(app, organiser, session):
    """Ana and Ben, who are confirmed, then Cam and Dee, who wait."""
    users = add_voters(app, session, ["Ana", "Ben", "Cam", "Dee"])
    organiser.lock_slot(session)
    return users


def list_confirmed(user, session):
    return [name for name, value in user.get_attendance(session).items() if value == "confirmed"]


def get_waitlist(user, session):
    participants = user.get_participants(session).values()
    waitlist = [item for item in participants if item["attendance"] == "waitlisted"]
    return {item["waitlistPosition"]: item["displayName"] for item in waitlist}


def test_lock_assigns_attendance_in_vote_order(organiser, session, voters):
    assert list_confirmed(organiser, session) == ["Ana", "Ben"]
    assert get_waitlist(organiser, session) == {1: "Cam", 2: "Dee"}


def test_organiser_who_adds_a_vote_at_lock_comes_first(app, organiser, session):
    add_voters(app, session, ["Ana", "Ben"])

    body = {"slotId": session["slots"][0]["id"], "addsOwnVote": True}
    organiser.post(f"/sessions/{session['id']}/lock", json=body)

    assert list_confirmed(organiser, session) == ["Léa", "Ana"]


def test_lock_notification_mentions_the_waitlist(voters, push_sender):
    [message] = push_sender.list_messages(voters[2], "locked")

    assert message.body == "Thu 8 Jul, 19:00 at Riverside Club. You're on the waitlist."


def test_withdrawal_promotes_the_eleventh_of_twelve_once(app, organiser, push_sender):
    session = organiser.create_session(maxPlayers=10)
    users = add_voters(app, session, [f"Player {number}" for number in range(1, 13)])
    organiser.lock_slot(session)

    users[3].set_attendance(session, False)
    users[3].set_attendance(session, False)

    assert get_waitlist(organiser, session) == {1: "Player 12"}
    assert len(push_sender.list_messages(users[10], "waitlist_promoted")) == 1


def test_withdrawal_notifies_the_organiser(organiser, session, voters, push_sender):
    voters[0].set_attendance(session, False)

    [message] = push_sender.list_messages(organiser, "player_left")
    assert message.title == "Ana can't make it"


def test_returning_player_goes_to_the_end_of_the_waitlist(organiser, session, voters):
    voters[0].set_attendance(session, False)

    voters[0].set_attendance(session, True)

    assert get_waitlist(organiser, session) == {1: "Dee", 2: "Ana"}


def test_confirming_again_keeps_the_waitlist_position(organiser, session, voters):
    voters[2].set_attendance(session, True)

    assert get_waitlist(organiser, session) == {1: "Cam", 2: "Dee"}


def test_removal_promotes_the_first_on_the_waitlist(organiser, session, voters):
    organiser.remove_participant(session, "Ana")

    assert list_confirmed(organiser, session) == ["Ben", "Cam"]


def test_member_who_joins_a_full_session_waits(organiser, stranger, session, voters):
    stranger.join_session(session)

    assert get_waitlist(organiser, session)[3] == "Tom"


def test_raising_the_limit_promotes(organiser, session, voters):
    organiser.update_settings(session, maxPlayers=3)

    assert list_confirmed(organiser, session) == ["Ana", "Ben", "Cam"]


def test_limit_cannot_fall_below_the_confirmed_players(organiser, session, voters):
    organiser.update_settings(session, maxPlayers=None)

    response = organiser.update_settings(session, maxPlayers=3)

    assert get_error(response) == (409, "max_players_too_low")


def test_attendance_closes_at_the_start(session, voters, clock):
    clock.move_to("2027-07-08T17:00Z")

    assert get_error(voters[0].set_attendance(session, False)) == (409, "session_started")


def test_declining_every_slot_replaces_the_votes(member, session):
    member.set_slot_votes(session, [0, 1])

    member.set_attendance(session, False)

    assert member.get_vote_counts(session) == [0, 0]
    assert member.get_attendance(session)["Noor"] == "declined"


def test_vote_replaces_declining_every_slot(member, session):
    member.set_attendance(session, False)

    member.set_slot_votes(session, [0])

    assert member.get_attendance(session)["Noor"] == "unanswered"


def test_full_slot_notifies_the_organiser_once(organiser, voters, push_sender):
    [message] = push_sender.list_messages(organiser, "slot_full")

    assert message.body == "2 can make Thu 8 Jul, 19:00 at Riverside Club"


def test_added_slot_asks_those_who_declined_again(organiser, member, session):
    member.set_attendance(session, False)

    organiser.post(
        f"/sessions/{session['id']}/slots", json={"slots": build_slots("2027-07-10T10:00:00")}
    )

    assert member.get_attendance(session)["Noor"] == "unanswered"


def test_nobody_is_promoted_after_the_start(organiser, session, voters, clock):
    clock.move_to("2027-07-08T17:10Z")

    organiser.remove_participant(session, "Ana")

    assert list_confirmed(organiser, session) == ["Ben"]


def test_raised_limit_is_announced_when_it_is_reached(app, organiser, session, push_sender):
    add_voters(app, session, ["Ana", "Ben"])
    organiser.update_settings(session, maxPlayers=3)

    add_voters(app, session, ["Cam"])

    assert push_sender.list_messages(organiser, "slot_full")[-1].body.startswith("3 can make")
