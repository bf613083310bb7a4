import pytest

from tests.support.memories import create_memory, post_comment, set_like


@pytest.fixture
def member_socket(connect_socket, member, session):
    client = connect_socket(member.token)
    client.call("room:join", {"type": "session", "id": session["id"]})
    return client


def test_memory_changes_reach_the_session_room(member_socket, organiser, session):
    memory = create_memory(organiser, session)
    set_like(organiser, memory)
    post_comment(organiser, memory)
    organiser.delete(f"/memories/{memory['id']}")

    payload = {"sessionId": session["id"], "memoryId": memory["id"]}
    assert [member_socket.receive(timeout=5) for _ in range(4)] == [
        ["memory:new", payload],
        ["memory:like", payload],
        ["memory:comment", payload],
        ["memory:deleted", payload],
    ]


def test_memory_of_a_blocked_user_sends_no_event(member_socket, organiser, member, session):
    member.put(f"/me/blocks/{organiser.user_id}").raise_for_status()
    create_memory(organiser, session)
    own_memory = create_memory(member, session)

    assert member_socket.receive(timeout=5)[1]["memoryId"] == own_memory["id"]
