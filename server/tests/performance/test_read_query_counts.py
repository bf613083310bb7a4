"""Each count includes the query that authenticates the caller."""

from datetime import UTC, datetime

import pytest

from tests.support.chat import send_message
from tests.support.clients import create_user
from tests.support.community import complete_sessions_at, create_public_session
from tests.support.memories import create_memory, post_comment, set_like
from tests.support.places import SPOT_LAT, SPOT_LON, create_place
from thirdhalf.places.models import PlaceKind

pytestmark = pytest.mark.parametrize("row_count", [1, 5])


@pytest.fixture
def members(app, session, row_count):
    users = [create_user(app, f"Player {index}") for index in range(row_count)]
    for user in users:
        user.join_session(session)
        user.set_slot_votes(session, [0, 1])
    return users


@pytest.fixture
def count_reads(count_queries, organiser):
    return lambda paths: {path: count_queries(organiser, "GET", path) for path in paths}


def test_counts_do_not_grow_with_participants(count_reads, organiser, session, members):
    for member in members:
        create_place(f"Bistro {member.user_id}")
        send_message(member, session, "Hello")
        organiser.put(f"/me/contacts/{member.user_id}")
    organiser.vote_and_lock(session)
    expected_counts = {
        f"/sessions/{session['id']}": 2,
        f"/sessions/{session['id']}/unreachable-participants": 3,
        f"/conversations/{session['id']}": 2,
        f"/conversations/{session['id']}/messages": 2,
        f"/s/{session['shareCode']}": 4,
        "/me/contacts": 2,
        "/notifications": 2,
    }

    assert count_reads(expected_counts) == expected_counts


def test_counts_do_not_grow_with_listed_sessions(count_reads, organiser, row_count):
    for _ in range(row_count):
        session = organiser.vote_and_lock(create_public_session(organiser))
        send_message(organiser, session, "Hello")
    expected_counts = {
        "/sessions?period=upcoming": 2,
        "/conversations": 3,
        "/me/reminders": 3,
        "/discover": 2,
        f"/discover?query=padel&lat={SPOT_LAT}&lon={SPOT_LON}": 3,
        f"/users/{organiser.user_id}/sessions": 2,
    }

    assert count_reads(expected_counts) == expected_counts


def test_counts_do_not_grow_with_a_played_session(count_reads, clock, organiser, session, members):
    organiser.vote_and_lock(session)
    complete_sessions_at(clock, datetime(2027, 7, 9, tzinfo=UTC))
    memory = create_memory(organiser, session)
    for member in members:
        create_memory(member, session)
        set_like(member, memory)
        post_comment(member, memory)
    expected_counts = {
        f"/sessions/{session['id']}/memories": 3,
        f"/memories/{memory['id']}/likes": 3,
        f"/memories/{memory['id']}/comments": 3,
        "/me/teammates": 2,
    }

    assert count_reads(expected_counts) == expected_counts


def test_count_does_not_grow_with_matching_places(count_queries, organiser, row_count):
    for index in range(row_count):
        create_place(f"Padel {index}", kind=PlaceKind.VENUE)

    assert count_queries(organiser, "GET", "/places?query=padel") == 2
