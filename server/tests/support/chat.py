"""Chat requests. A session can be passed as `conversation`, because both have the same id."""

from uuid import uuid4


def get_messages_path(conversation):
    return f"/conversations/{conversation['id']}/messages"


def send_message(user, conversation, body=None, **fields):
    request = {"id": str(uuid4()), "type": "text", "body": body, **fields}
    return user.post(get_messages_path(conversation), json=request)


def list_messages(user, conversation):
    """Return the first page, oldest first."""
    return user.get(get_messages_path(conversation)).raise_for_status().json()["items"][::-1]


def list_bodies(user, conversation):
    return [message["body"] for message in list_messages(user, conversation)]


def list_conversations(user):
    return user.get("/conversations").raise_for_status().json()["items"]


def get_conversation(user, conversation):
    return user.get(f"/conversations/{conversation['id']}").raise_for_status().json()


def open_direct_conversation(user, recipient):
    return user.post("/conversations", json={"userId": str(recipient.user_id)})


def mute_conversation(user, conversation):
    return user.put(f"/conversations/{conversation['id']}/mute", json={"isMuted": True})


def set_read_position(user, conversation, sequence):
    path = f"/conversations/{conversation['id']}/read-position"
    return user.put(path, json={"sequence": sequence})
