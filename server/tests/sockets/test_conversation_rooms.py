import pytest
from socketio.exceptions import TimeoutError as SocketTimeoutError

from tests.support.chat import send_message


def join_room(client, conversation):
    return client.call("room:join", {"type": "conversation", "id": conversation["id"]})


def receive_event(client, expected_name, timeout=5):
    while True:
        name, payload = client.receive(timeout=timeout)
        if name == expected_name:
            return payload


@pytest.fixture
def member_socket(connect_socket, member, session):
    client = connect_socket(member.token)
    join_room(client, session)
    return client


def test_stranger_cannot_join(connect_socket, stranger, session):
    assert join_room(connect_socket(stranger.token), session) == {"error": "conversation_not_found"}


def test_new_message_reaches_the_room(member_socket, organiser, session):
    send_message(organiser, session, "Hi")

    assert receive_event(member_socket, "message:new")["body"] == "Hi"


def test_deletion_reaches_the_room(member_socket, organiser, session):
    message_id = send_message(organiser, session, "Hi").json()["id"]

    organiser.delete(f"/messages/{message_id}")

    payload = receive_event(member_socket, "message:deleted")
    assert (payload["id"], payload["body"]) == (message_id, None)


def test_member_outside_the_room_learns_of_the_change(connect_socket, organiser, member, session):
    client = connect_socket(member.token)

    send_message(organiser, session, "Hi")

    assert receive_event(client, "conversation:changed") == {"conversationId": session["id"]}


def test_removed_member_receives_no_message(member_socket, organiser, session):
    organiser.remove_participant(session, "Noor")

    send_message(organiser, session, "Hi")

    with pytest.raises(SocketTimeoutError):
        receive_event(member_socket, "message:new", timeout=0.3)
