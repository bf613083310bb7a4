import pytest

from tests.support.chat import (
    get_conversation,
    list_bodies,
    open_direct_conversation,
    send_message,
)
from tests.support.clients import get_error
from thirdhalf.core.database import open_transaction
from thirdhalf.users.models import Block


@pytest.fixture(autouse=True)
def direct_conversation(organiser, member):
    """A conversation that was opened before `member` blocked `organiser`."""
    conversation = open_direct_conversation(organiser, member).json()
    with open_transaction() as db:
        db.add(Block(blocker_id=member.user_id, blocked_id=organiser.user_id))
    return conversation


def test_block_hides_session_messages_in_both_directions(organiser, member, session):
    send_message(organiser, session, "From Léa")
    send_message(member, session, "From Noor")

    assert list_bodies(organiser, session) == ["From Léa"]
    assert list_bodies(member, session) == ["From Noor"]


def test_hidden_message_leaves_no_trace_in_the_summary(organiser, member, session):
    send_message(organiser, session, "Hi")

    conversation = get_conversation(member, session)
    assert (conversation["unreadCount"], conversation["lastMessage"]) == (0, None)


def test_hidden_message_sends_no_notification(organiser, member, session, push_sender):
    send_message(organiser, session, "Hi")

    assert push_sender.list_messages(member, "message") == []


def test_block_stops_direct_messages(organiser, direct_conversation):
    response = send_message(organiser, direct_conversation, "Hi")

    assert get_error(response) == (403, "recipient_unavailable")


def test_blocked_direct_conversation_is_read_only(member, direct_conversation):
    assert get_conversation(member, direct_conversation)["canSend"] is False


def test_block_stops_opening_a_direct_conversation(organiser, member):
    assert get_error(open_direct_conversation(organiser, member)) == (404, "recipient_unavailable")
