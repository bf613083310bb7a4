from functools import partial

import pytest

from tests.support.clients import get_error
from tests.support.concurrency import run_behind_row_lock
from thirdhalf.sessions.models import SportSession


@pytest.fixture
def run_in_order(organiser, member, session):
    organiser.set_slot_votes(session, [0, 1])
    return partial(run_behind_row_lock, SportSession, session["id"])


def test_vote_just_before_the_lock_is_confirmed(run_in_order, organiser, member, session):
    run_in_order(lambda: member.set_slot_votes(session, [0]), lambda: organiser.lock_slot(session))

    assert organiser.get_attendance(session) == {"Léa": "confirmed", "Noor": "confirmed"}


def test_vote_just_after_the_lock_is_refused(run_in_order, organiser, member, session):
    _, vote_response = run_in_order(
        lambda: organiser.lock_slot(session), lambda: member.set_slot_votes(session, [0])
    )

    assert get_error(vote_response) == (409, "session_locked")
    assert organiser.get_vote_counts(session) == [1, 1]


def test_guest_vote_just_after_the_lock_adds_no_vote(run_in_order, organiser, guest, session):
    run_in_order(
        lambda: organiser.lock_slot(session), lambda: guest.set_slot_votes(session, "Gus", [0])
    )

    assert organiser.get_vote_counts(session) == [1, 1]


def test_first_of_two_locks_wins(run_in_order, organiser, session):
    _, second_response = run_in_order(
        lambda: organiser.lock_slot(session, 1), lambda: organiser.lock_slot(session, 0)
    )

    assert get_error(second_response) == (409, "session_locked")
    assert organiser.get_session(session)["lockedSlotId"] == session["slots"][1]["id"]


def test_double_lock_notifies_once(run_in_order, organiser, member, session, push_sender):
    run_in_order(lambda: organiser.lock_slot(session), lambda: organiser.lock_slot(session))

    assert len(push_sender.list_messages(member, "locked")) == 1
