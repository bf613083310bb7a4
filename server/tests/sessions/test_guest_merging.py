import re
from datetime import timedelta
from uuid import UUID

import pytest

from tests.support.clients import get_error
from thirdhalf.sessions.guest_merging import create_merge_token
from thirdhalf.sessions.tasks import complete_ended_sessions


@pytest.fixture
def session(organiser):
    return organiser.create_session(maxPlayers=2)


@pytest.fixture
def merge_body(guest, session):
    """The token in the "Open in app" link of Sam, who voted for the first slot."""
    guest.set_slot_votes(session, "Sam", [0])
    return {"mergeToken": re.search(r'mergeToken=([^"]+)', guest.get_page(session).text).group(1)}


def test_preview_names_the_guest(stranger, merge_body):
    assert stranger.post("/guest-merges/preview", json=merge_body).json() == {"displayName": "Sam"}


def test_merge_counts_nobody_twice(organiser, member, session, merge_body):
    member.set_slot_votes(session, [0, 1])

    member.post("/guest-merges", json=merge_body)

    assert list(organiser.get_participants(session)) == ["Léa", "Noor"]
    assert organiser.get_vote_counts(session) == [1, 1]


def test_second_merge_changes_nothing(member, merge_body):
    first_result = member.post("/guest-merges", json=merge_body).json()

    second_result = member.post("/guest-merges", json=merge_body).json()

    assert second_result | {"revision": None} == first_result | {"revision": None}


def test_new_member_inherits_the_attendance_of_the_guest(
    organiser, member, stranger, session, merge_body
):
    member.set_slot_votes(session, [0])
    organiser.vote_and_lock(session)

    stranger.post("/guest-merges", json=merge_body)

    assert organiser.get_attendance(session) == {
        "Léa": "confirmed",
        "Noor": "waitlisted",
        "Tom": "confirmed",
    }


def test_merging_two_confirmed_players_creates_a_vacancy(organiser, member, session, merge_body):
    member.set_slot_votes(session, [0])
    organiser.vote_and_lock(session)

    organiser.post("/guest-merges", json=merge_body)

    assert organiser.get_attendance(session) == {"Léa": "confirmed", "Noor": "confirmed"}


def test_used_token_admits_nobody_else(member, stranger, merge_body):
    member.post("/guest-merges", json=merge_body)

    assert get_error(stranger.post("/guest-merges", json=merge_body)) == (404, "link_invalid")


def test_token_expires(member, merge_body, clock):
    clock.shift(timedelta(minutes=31))

    assert get_error(member.post("/guest-merges", json=merge_body)) == (404, "link_invalid")


def test_removed_member_cannot_return_through_a_guest(organiser, member, session, merge_body):
    organiser.remove_participant(session, "Noor")

    assert get_error(member.post("/guest-merges", json=merge_body)) == (403, "member_removed")


def test_guest_can_merge_after_the_game(organiser, stranger, session, merge_body, clock):
    organiser.vote_and_lock(session)
    clock.move_to("2027-07-08T19:00Z")
    complete_ended_sessions()
    sam_id = UUID(organiser.get_participants(session)["Sam"]["id"])
    merge_token = create_merge_token(session_id=UUID(session["id"]), guest_id=sam_id)

    stranger.post("/guest-merges", json={"mergeToken": merge_token})

    assert organiser.get_attendance(session) == {"Léa": "confirmed", "Tom": "confirmed"}
