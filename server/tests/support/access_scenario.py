"""One client for each role, and three sessions in which each has that role."""

from dataclasses import dataclass
from urllib.parse import parse_qsl, urlsplit
from uuid import UUID, uuid4

from fastapi.testclient import TestClient

from tests.support.chat import send_message
from tests.support.clients import Guest, create_user
from tests.support.media import upload_media
from tests.support.memories import create_memory, post_comment
from tests.support.snapshots import Snapshot
from thirdhalf.sessions.guest_merging import create_merge_token

ROLES = ("anonymous", "guest", "stranger", "removed", "blocked", "member", "organiser")
# Every text that only participants may read contains this word.
PRIVATE_WORD = "Confidential"


@dataclass(frozen=True)
class AccessScenario:
    clients: dict[str, TestClient]
    # The values of the placeholders in a rule, by session kind and by role.
    session_values: dict[str, dict[str, str]]
    role_values: dict[str, dict[str, str]]
    snapshot: Snapshot

    def get_values(self, *, session_kind, role):
        return self.session_values[session_kind] | self.role_values[role]


def create_group_session(clients, **overrides):
    organiser = clients["organiser"]
    session = organiser.create_session(note=f"{PRIVATE_WORD} note", **overrides)
    clients["member"].join_session(session)
    clients["removed"].join_session(session)
    organiser.remove_participant(session, "Removed")
    clients["guest"].set_slot_votes(session, f"{PRIVATE_WORD} guest", [])
    clients["guest"].submit_form(session, "email", email="guest@example.com")
    return organiser.get_session(session)


def lock_with_option(organiser, session):
    organiser.vote_and_lock(session)
    path = f"/sessions/{session['id']}/restaurant-options"
    return organiser.post(path, json={"name": "Chez Léa"}).raise_for_status().json()


def create_session_values(clients, session):
    """Add the organiser's message, memory and comment. Return every id that a request can name."""
    organiser = clients["organiser"]
    participant_ids = {item["role"]: item["id"] for item in session["participants"]}
    memory = create_memory(organiser, session)
    return {
        "session_id": session["id"],
        "conversation_id": session["id"],
        "share_code": session["shareCode"],
        "slot_id": session["slots"][0]["id"],
        "option_id": next((item["id"] for item in session["restaurantOptions"]), str(uuid4())),
        "participant_id": participant_ids["guest"],
        "member_participant_id": participant_ids["member"],
        "merge_token": create_merge_token(
            session_id=UUID(session["id"]), guest_id=UUID(participant_ids["guest"])
        ),
        "message_id": send_message(organiser, session, f"{PRIVATE_WORD} message").json()["id"],
        "memory_id": memory["id"],
        "comment_id": post_comment(organiser, memory, f"{PRIVATE_WORD} comment").json()["id"],
        "media_id": memory["media"]["id"],
        "variant": "original",
        **dict(parse_qsl(urlsplit(memory["media"]["url"]).query)),
        "notification_id": organiser.get("/notifications").json()["items"][0]["id"],
        "user_id": str(organiser.user_id),
        "contact_id": str(clients["member"].user_id),
        "new_id": str(uuid4()),
    }


def create_role_values(client):
    is_signed_in = "Authorization" in client.headers
    return {"own_media_id": upload_media(client)["id"] if is_signed_in else str(uuid4())}


def create_access_scenario(app):
    clients = {
        "anonymous": TestClient(app),
        "guest": Guest(app),
        "stranger": create_user(app, "Stranger"),
        "removed": create_user(app, "Removed"),
        "blocked": create_user(app, "Blocked"),
        "member": create_user(app, f"{PRIVATE_WORD} member"),
        "organiser": create_user(app, "Organiser"),
    }
    organiser = clients["organiser"]
    organiser.put(f"/me/blocks/{clients['blocked'].user_id}").raise_for_status()
    organiser.put(f"/me/contacts/{clients['member'].user_id}").raise_for_status()
    sessions = {
        "private": create_group_session(clients),
        "public": create_group_session(clients, visibility="public"),
        "locked": lock_with_option(organiser, create_group_session(clients)),
    }
    return AccessScenario(
        clients=clients,
        session_values={kind: create_session_values(clients, sessions[kind]) for kind in sessions},
        role_values={role: create_role_values(clients[role]) for role in ROLES},
        snapshot=Snapshot(),
    )
