from uuid import uuid4

import pytest

from tests.support.clients import get_error
from tests.support.community import complete_sessions_at, list_display_names, schedule_session


@pytest.fixture
def teammate(organiser, stranger, clock):
    """Tom, who played padel and then football with the organiser."""
    schedule_session(organiser, "2027-01-11T19:00:00", members=[stranger])
    schedule_session(organiser, "2027-01-12T19:00:00", members=[stranger], sport="Football")
    schedule_session(organiser, "2027-01-13T19:00:00", sport="Running")
    complete_sessions_at(clock, "2027-01-14T12:00Z")
    return stranger


def test_adding_a_contact_twice_lists_it_once(organiser, stranger):
    organiser.put(f"/me/contacts/{stranger.user_id}")
    organiser.put(f"/me/contacts/{stranger.user_id}").raise_for_status()

    assert list_display_names(organiser, "/me/contacts") == ["Tom"]


def test_contact_is_one_way(organiser, stranger):
    organiser.put(f"/me/contacts/{stranger.user_id}")

    assert organiser.get(f"/users/{stranger.user_id}").json()["isContact"] is True
    assert stranger.get(f"/users/{organiser.user_id}").json()["isContact"] is False


def test_removed_contact_is_not_listed(organiser, stranger):
    organiser.put(f"/me/contacts/{stranger.user_id}")

    organiser.delete(f"/me/contacts/{stranger.user_id}")

    assert list_display_names(organiser, "/me/contacts") == []


def test_caller_cannot_be_their_own_contact(organiser):
    response = organiser.put(f"/me/contacts/{organiser.user_id}")

    assert get_error(response) == (422, "target_is_caller")


def test_unknown_user_cannot_be_added(organiser):
    assert get_error(organiser.put(f"/me/contacts/{uuid4()}")) == (404, "user_not_found")


def test_each_contact_has_the_count_of_sessions_played_together(organiser, member, teammate):
    organiser.put(f"/me/contacts/{teammate.user_id}")
    organiser.put(f"/me/contacts/{member.user_id}")

    contacts = organiser.get("/me/contacts").json()["items"]

    assert [contact["sharedSessionCount"] for contact in contacts] == [2, 0]


def test_teammate_is_listed_once_with_the_last_shared_session(organiser, teammate):
    [item] = organiser.get("/me/teammates").json()["items"]

    assert (item["lastSport"], item["lastPlayedAt"]) == ("Football", "2027-01-12T18:00:00Z")


@pytest.mark.parametrize("collection", ["contacts", "blocks"])
def test_teammates_exclude_contacts_and_blocked_users(organiser, teammate, collection):
    organiser.put(f"/me/{collection}/{teammate.user_id}")

    assert list_display_names(organiser, "/me/teammates") == []


def test_profile_has_no_email_address(organiser, stranger):
    response = stranger.get(f"/users/{organiser.user_id}")

    assert response.json()["displayName"] == "Léa"
    assert "@" not in response.text
