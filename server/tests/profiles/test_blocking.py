import pytest

from tests.support.clients import get_error
from tests.support.community import create_public_session, list_display_names, list_spot_names


@pytest.fixture
def blocked_user(organiser, stranger):
    organiser.put(f"/me/blocks/{stranger.user_id}").raise_for_status()
    return stranger


def test_only_the_blocker_sees_the_block(organiser, blocked_user):
    assert list_display_names(organiser, "/me/blocks") == ["Tom"]
    assert list_display_names(blocked_user, "/me/blocks") == []


def test_blocker_can_still_open_the_profile(organiser, blocked_user):
    assert organiser.get(f"/users/{blocked_user.user_id}").json()["isBlocked"] is True


def test_blocked_user_cannot_open_the_profile(organiser, blocked_user):
    assert get_error(blocked_user.get(f"/users/{organiser.user_id}")) == (404, "user_not_found")


def test_block_hides_public_sessions_in_both_directions(organiser, blocked_user):
    create_public_session(organiser, spotName="Léa's court")
    create_public_session(blocked_user, spotName="Tom's court")

    assert list_spot_names(organiser) == ["Léa's court"]
    assert list_spot_names(blocked_user) == ["Tom's court"]


def test_blocked_user_cannot_join_with_a_share_code(session, blocked_user):
    assert blocked_user.join_session(session).status_code == 404


def test_block_keeps_a_shared_participant_list(organiser, member, session):
    organiser.put(f"/me/blocks/{member.user_id}")

    assert member.get_participants(session).keys() == {"Léa", "Noor"}


def test_blocked_user_cannot_become_a_contact(organiser, blocked_user):
    response = organiser.put(f"/me/contacts/{blocked_user.user_id}")

    assert get_error(response) == (409, "contact_blocked")


def test_unblock_does_not_restore_contacts(organiser, stranger):
    stranger.put(f"/me/contacts/{organiser.user_id}")
    organiser.put(f"/me/blocks/{stranger.user_id}")

    organiser.delete(f"/me/blocks/{stranger.user_id}")

    assert list_display_names(stranger, "/me/contacts") == []


def test_unblock_restores_public_sessions(organiser, blocked_user):
    create_public_session(organiser)

    organiser.delete(f"/me/blocks/{blocked_user.user_id}")

    assert list_spot_names(blocked_user) == ["Riverside Club"]


def test_caller_cannot_block_themselves(organiser):
    assert get_error(organiser.put(f"/me/blocks/{organiser.user_id}")) == (422, "target_is_caller")
