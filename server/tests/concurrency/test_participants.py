from functools import partial

import pytest

from tests.support.clients import Guest, create_user
from tests.support.concurrency import list_status_codes, run_behind_row_lock, run_concurrently
from thirdhalf.sessions.models import SportSession


@pytest.fixture
def session(organiser):
    return organiser.create_session(maxPlayers=2)


def test_two_withdrawals_promote_two_different_players(app, organiser, session):
    voters = [create_user(app, name) for name in ["Ana", "Ben", "Cam", "Dee", "Eve"]]
    for voter in voters:
        voter.join_session(session)
        voter.set_slot_votes(session, [0])
    organiser.lock_slot(session)
    withdrawals = [partial(voter.set_attendance, session, False) for voter in voters[:2]]

    run_behind_row_lock(SportSession, session["id"], *withdrawals)

    assert organiser.get_attendance(session) == {
        "Léa": "unanswered",
        "Ana": "declined",
        "Ben": "declined",
        "Cam": "confirmed",
        "Dee": "confirmed",
        "Eve": "waitlisted",
    }


def test_last_vacancy_goes_to_the_first_of_two_players(app, organiser, session):
    organiser.vote_and_lock(session)
    joins = [partial(create_user(app, name).join_session, session) for name in ["Ana", "Ben"]]

    run_behind_row_lock(SportSession, session["id"], *joins)

    expected_attendance = {"Léa": "confirmed", "Ana": "confirmed", "Ben": "waitlisted"}
    assert organiser.get_attendance(session) == expected_attendance


def test_name_goes_to_the_first_of_two_guests(app, organiser, session):
    votes = [partial(Guest(app).set_slot_votes, session, name, [0]) for name in ["Gus", "GUS"]]

    responses = run_behind_row_lock(SportSession, session["id"], *votes)

    assert list_status_codes(responses) == [303, 409]
    assert list(organiser.get_participants(session)) == ["Léa", "Gus"]


def test_simultaneous_guest_votes_are_all_counted(app, organiser, session):
    names = [f"Player {number}" for number in range(8)]

    run_concurrently(*(partial(Guest(app).set_slot_votes, session, name, [0]) for name in names))

    assert organiser.get_vote_counts(session) == [8, 0]
