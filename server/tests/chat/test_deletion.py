import pytest

from tests.support.chat import (
    get_conversation,
    list_messages,
    open_direct_conversation,
    send_message,
)
from tests.support.clients import get_error
from thirdhalf.chat.deletion import erase_user_messages
from thirdhalf.core.clock import get_now
from thirdhalf.core.database import open_transaction
from thirdhalf.users.models import User


@pytest.fixture
def message_path(organiser, member, session):
    return f"/messages/{send_message(organiser, session, 'Wrong chat').json()['id']}"


def erase_account(user):
    with open_transaction() as db:
        account = db.get_one(User, user.user_id)
        account.display_name, account.deleted_at = None, get_now()
        erase_user_messages(db, user_id=user.user_id)


def test_deleted_message_becomes_a_placeholder(organiser, member, session, message_path):
    organiser.delete(message_path)

    [message] = list_messages(member, session)
    assert (message["deleted"], message["body"]) == (True, None)


def test_deleted_message_is_not_unread(organiser, member, session, message_path):
    organiser.delete(message_path)

    assert get_conversation(member, session)["unreadCount"] == 0


def test_member_cannot_delete_another_members_message(member, message_path):
    assert get_error(member.delete(message_path)) == (403, "sender_required")


def test_stranger_cannot_find_the_message(stranger, message_path):
    assert get_error(stranger.delete(message_path)) == (404, "message_not_found")


def test_message_of_a_deleted_account_shows_deleted_user(organiser, member, session):
    send_message(member, session, "Hi")

    erase_account(member)

    [message] = list_messages(organiser, session)
    assert (message["senderName"], message["body"]) == ("Deleted user", None)


def test_direct_conversation_with_a_deleted_account_is_read_only(organiser, stranger):
    conversation = open_direct_conversation(organiser, stranger).json()

    erase_account(stranger)

    conversation = get_conversation(organiser, conversation)
    assert (conversation["title"], conversation["canSend"]) == ("Deleted user", False)
