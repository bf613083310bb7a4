import pytest

from tests.support.clients import create_user, get_error
from thirdhalf.sessions.tasks import process_vote_deadlines


def send_reminder(user, session):
    return user.post(f"/sessions/{session['id']}/remind")


def set_deadline(user, session, local_deadline="2027-07-06T12:00:00", *, locks=False):
    body = {"localDeadline": local_deadline, "locksAtDeadline": locks}
    return user.put(f"/sessions/{session['id']}/vote-deadline", json=body)


@pytest.fixture
def pass_deadline(clock):
    def run_task_after_deadline():
        clock.move_to("2027-07-06T10:00Z")
        process_vote_deadlines()

    return run_task_after_deadline


def test_reminder_reaches_only_the_member_who_has_not_answered(
    app, organiser, session, push_sender
):
    users = [create_user(app, name) for name in ["Ana", "Ben", "Cam", "Dee"]]
    for user in users:
        user.join_session(session)
    users[0].set_slot_votes(session, [0])
    users[1].set_slot_votes(session, [1])
    users[2].set_attendance(session, False)

    send_reminder(organiser, session)

    assert [len(push_sender.list_messages(user, "vote_reminder")) for user in users] == [0, 0, 0, 1]


@pytest.mark.parametrize(
    ("now", "expected_status"), [("2027-01-10T23:59Z", 409), ("2027-01-11T00:01Z", 200)]
)
def test_reminder_is_limited_to_one_in_12_hours(organiser, session, clock, now, expected_status):
    send_reminder(organiser, session)
    clock.move_to(now)

    assert send_reminder(organiser, session).status_code == expected_status


def test_deadline_must_precede_the_last_slot(organiser, session):
    assert get_error(set_deadline(organiser, session, "2027-07-09T19:00:00")) == (
        422,
        "deadline_too_late",
    )


def test_deadline_reminds_once_three_hours_ahead(organiser, member, session, clock, push_sender):
    set_deadline(organiser, session)
    clock.move_to("2027-07-06T07:00Z")

    process_vote_deadlines()
    process_vote_deadlines()

    assert len(push_sender.list_messages(member, "vote_reminder")) == 1


def test_deadline_locks_a_sole_leader_if_chosen(organiser, session, pass_deadline):
    set_deadline(organiser, session, locks=True)
    organiser.set_slot_votes(session, [1])

    pass_deadline()

    assert organiser.get_session(session)["lockedSlotId"] == session["slots"][1]["id"]


@pytest.mark.parametrize(
    ("locks", "slot_indexes"),
    [(False, [0]), (True, [0, 1]), (True, [])],
    ids=["not chosen", "tie", "no votes"],
)
def test_deadline_otherwise_asks_the_organiser(
    organiser, session, pass_deadline, push_sender, locks, slot_indexes
):
    set_deadline(organiser, session, locks=locks)
    organiser.set_slot_votes(session, slot_indexes)

    pass_deadline()

    [message] = push_sender.list_messages(organiser, "vote_reminder")
    assert (message.title, organiser.get_session(session)["status"]) == ("Time to lock", "voting")


def test_reopened_session_has_no_deadline(organiser, session):
    set_deadline(organiser, session, locks=True)
    organiser.vote_and_lock(session)

    response = organiser.post(f"/sessions/{session['id']}/reopen")

    assert response.json()["localVoteDeadline"] is None
