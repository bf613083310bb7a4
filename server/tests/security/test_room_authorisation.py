from typing import get_args

import pytest
import socketio

from tests.support.access_scenario import ROLES
from thirdhalf.sockets.rooms import RoomRequest

# In the order of ROLES: anonymous, guest, stranger, removed, blocked, member, organiser.
MEMBERS = ("refused", "refused", "denied", "denied", "denied", "joined", "joined")
ROOM_RULES = {"session": MEMBERS, "conversation": MEMBERS}


def get_join_result(server_url, client, room):
    """A guest presents the token of the cookie."""
    token = getattr(client, "token", None) or client.cookies.get("guestToken")
    with socketio.SimpleClient(reconnection=False) as socket:
        try:
            socket.connect(server_url, auth={"token": token}, transports=["websocket"])
        except socketio.exceptions.ConnectionError:
            return "refused"
        return "denied" if "error" in socket.call("room:join", room) else "joined"


def test_matrix_has_every_room_type():
    assert set(ROOM_RULES) == set(get_args(RoomRequest.model_fields["type"].annotation))


@pytest.mark.parametrize("session_kind", ["private", "public"])
@pytest.mark.parametrize("room_type", ROOM_RULES)
def test_each_role_gets_its_join_result(scenario, server_url, room_type, session_kind):
    room = {"type": room_type, "id": scenario.session_values[session_kind][f"{room_type}_id"]}

    results = {role: get_join_result(server_url, scenario.clients[role], room) for role in ROLES}

    assert results == dict(zip(ROLES, ROOM_RULES[room_type], strict=True))
