import pytest

from tests.support.chat import (
    get_conversation,
    list_bodies,
    list_conversations,
    mute_conversation,
    open_direct_conversation,
    send_message,
    set_read_position,
)


@pytest.fixture
def conversation(organiser, member, session):
    """The conversation of `session`, with two messages that `member` has not read."""
    send_message(organiser, session, "1")
    send_message(organiser, session, "2")
    return session


def test_conversation_without_messages_is_not_listed(member):
    assert list_conversations(member) == []


def test_pages_are_ordered_by_latest_message(member, stranger, conversation):
    send_message(stranger, open_direct_conversation(stranger, member).json(), "Hi")

    first_page = member.get("/conversations", params={"limit": 1}).json()
    second_page = member.get("/conversations", params={"cursor": first_page["nextCursor"]}).json()

    items = first_page["items"] + second_page["items"]
    summaries = [(item["title"], item["lastMessage"]["body"]) for item in items]
    assert summaries == [("Tom", "Hi"), ("Padel", "2")]


def test_locked_session_gives_its_wall_time(organiser, conversation):
    organiser.vote_and_lock(conversation)

    assert list_conversations(organiser)[0]["lockedSlot"]["localStart"] == "2027-07-08T19:00:00"


def test_own_messages_are_not_unread(member, conversation):
    send_message(member, conversation, "3")

    assert list_conversations(member)[0]["unreadCount"] == 2


def test_read_position_never_moves_back(member, conversation):
    set_read_position(member, conversation, 2)

    set_read_position(member, conversation, 1)

    assert get_conversation(member, conversation)["unreadCount"] == 0


def test_read_position_stops_at_the_last_message(organiser, member, conversation):
    set_read_position(member, conversation, 10**30)

    send_message(organiser, conversation, "3")

    assert get_conversation(member, conversation)["unreadCount"] == 1


def test_unread_total_omits_muted_conversations(member, stranger, conversation):
    send_message(stranger, open_direct_conversation(stranger, member).json(), "Hi")

    mute_conversation(member, conversation)

    assert member.get("/conversations").json()["unreadCount"] == 1


def test_deleting_a_conversation_affects_only_the_caller(organiser, member, conversation):
    member.delete(f"/conversations/{conversation['id']}")

    assert list_conversations(member) == []
    assert list_bodies(organiser, conversation) == ["1", "2"]


def test_new_message_restores_a_deleted_conversation(organiser, member, conversation):
    member.delete(f"/conversations/{conversation['id']}")

    send_message(organiser, conversation, "3")

    assert [item["unreadCount"] for item in list_conversations(member)] == [1]
    assert list_bodies(member, conversation) == ["3"]
