from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from tests.support.clients import get_error
from tests.support.media import build_video, build_voice_clip, upload_media
from tests.support.memories import create_memory, list_memories, post_memory


def test_member_sees_a_posted_video(organiser, member, session):
    post_memory(organiser, session, upload_media(organiser, build_video(), "video"))

    [memory] = list_memories(member, session)

    assert (memory["author"]["displayName"], memory["media"]["type"]) == ("Léa", "video")


def test_cancelled_session_accepts_memories(organiser, session):
    organiser.cancel_session(session)

    assert post_memory(organiser, session, upload_media(organiser)).status_code == 201


def test_stranger_cannot_post(stranger, session):
    response = post_memory(stranger, session, upload_media(stranger))

    assert get_error(response) == (404, "session_not_found")


def test_upload_of_another_user_cannot_be_attached(organiser, member, session):
    response = post_memory(member, session, upload_media(organiser))

    assert get_error(response) == (422, "media_unavailable")


def test_upload_cannot_be_attached_twice(organiser, session, memory):
    assert get_error(post_memory(organiser, session, memory["media"])) == (422, "media_unavailable")


def test_voice_clip_is_not_a_memory(organiser, session):
    media = upload_media(organiser, build_voice_clip(), "voice")

    assert get_error(post_memory(organiser, session, media)) == (422, "media_unavailable")


def test_concurrent_retries_store_one_memory(organiser, session):
    arguments = (organiser, session, upload_media(organiser), str(uuid4()))

    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(post_memory, *arguments) for _ in range(4)]

    assert [future.result().status_code for future in futures] == [201, 201, 201, 201]
    assert len(list_memories(organiser, session)) == 1


def test_id_of_another_memory_is_rejected(member, session, memory):
    response = post_memory(member, session, upload_media(member), memory["id"])

    assert get_error(response) == (409, "memory_id_taken")


def test_memories_are_paginated_newest_first(organiser, session):
    memory_ids = [create_memory(organiser, session)["id"] for _ in range(3)]
    path = f"/sessions/{session['id']}/memories"

    first_page = organiser.get(path, params={"limit": 2}).json()
    second_page = organiser.get(path, params={"cursor": first_page["nextCursor"]}).json()

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == memory_ids[::-1]


def test_author_deletes_a_memory(organiser, session, memory):
    organiser.delete(f"/memories/{memory['id']}")

    assert list_memories(organiser, session) == []


def test_deleted_memory_is_no_longer_served(organiser, memory):
    organiser.delete(f"/memories/{memory['id']}")

    assert organiser.get(memory["media"]["url"]).status_code == 404


def test_member_cannot_delete_the_memory_of_another(member, memory):
    assert get_error(member.delete(f"/memories/{memory['id']}")) == (403, "author_required")
