from uuid import uuid4

from tests.support.media import upload_media


def post_memory(user, session, media, memory_id=None):
    body = {"id": memory_id or str(uuid4()), "mediaId": media["id"]}
    return user.post(f"/sessions/{session['id']}/memories", json=body)


def create_memory(user, session):
    return post_memory(user, session, upload_media(user)).raise_for_status().json()


def list_memories(user, session):
    return user.get(f"/sessions/{session['id']}/memories").raise_for_status().json()["items"]


def set_like(user, memory, is_liked=True):
    return user.put(f"/memories/{memory['id']}/like", json={"isLiked": is_liked})


def list_liker_names(user, memory):
    items = user.get(f"/memories/{memory['id']}/likes").raise_for_status().json()["items"]
    return [item["displayName"] for item in items]


def post_comment(user, memory, text="Nice shot", comment_id=None):
    body = {"id": comment_id or str(uuid4()), "text": text}
    return user.post(f"/memories/{memory['id']}/comments", json=body)


def list_comment_texts(user, memory):
    items = user.get(f"/memories/{memory['id']}/comments").raise_for_status().json()["items"]
    return [item["text"] for item in items]
