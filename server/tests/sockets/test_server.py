import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError
from socketio.exceptions import TimeoutError as SocketTimeoutError

from tests.support.polling import wait_until


def join_room(client, session):
    return client.call("room:join", {"type": "session", "id": session["id"]})


@pytest.fixture
def member_socket(connect_socket, member, session):
    client = connect_socket(member.token)
    join_room(client, session)
    return client


def test_invalid_token_is_refused(connect_socket):
    with pytest.raises(SocketConnectionError):
        connect_socket("invalid")


def test_stranger_cannot_join_a_session_room(connect_socket, stranger, session):
    assert join_room(connect_socket(stranger.token), session) == {"error": "session_not_found"}


def test_join_acknowledges_the_current_revision(connect_socket, organiser, session):
    organiser.set_slot_votes(session, [0])

    assert join_room(connect_socket(organiser.token), session) == {"revision": 1}


def test_vote_reaches_the_session_room(member_socket, organiser, session):
    organiser.set_slot_votes(session, [0])

    expected_payload = {"sessionId": session["id"], "revision": 2, "status": "voting"}
    assert member_socket.receive(timeout=5) == ["vote:changed", expected_payload]


def test_status_change_reaches_the_session_room(member_socket, organiser, session):
    organiser.cancel_session(session)

    name, payload = member_socket.receive(timeout=5)
    assert (name, payload["status"]) == ("session:status", "cancelled")


def test_removal_is_the_last_event_of_a_removed_member(member_socket, organiser, session):
    organiser.remove_participant(session, "Noor")
    organiser.set_slot_votes(session, [0])

    assert member_socket.receive(timeout=5)[0] == "session:removed"
    with pytest.raises(SocketTimeoutError):
        member_socket.receive(timeout=0.3)


def test_oversized_packet_closes_the_socket(connect_socket, organiser):
    client = connect_socket(organiser.token).client

    client.emit("room:join", "x" * 5000)

    assert wait_until(lambda: not client.connected)
