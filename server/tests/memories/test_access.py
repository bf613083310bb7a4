import pytest

from tests.support.clients import create_user, get_error
from tests.support.memories import (
    create_memory,
    list_comment_texts,
    list_liker_names,
    list_memories,
    post_comment,
    set_like,
)


def block_user(user, other):
    user.put(f"/me/blocks/{other.user_id}").raise_for_status()


@pytest.fixture
def blocked_member(app, member, session):
    """A third member, whom `member` has blocked."""
    user = create_user(app, "Kim")
    user.join_session(session)
    block_user(member, user)
    return user


def test_stranger_cannot_list_the_memories_of_a_public_session(organiser, stranger):
    session = organiser.create_session(visibility="public")

    assert stranger.get(f"/sessions/{session['id']}/memories").status_code == 404


@pytest.mark.parametrize("collection", ["likes", "comments"])
def test_stranger_cannot_read_reactions(stranger, memory, collection):
    assert stranger.get(f"/memories/{memory['id']}/{collection}").status_code == 404


@pytest.mark.parametrize("send_reaction", [set_like, post_comment])
def test_removed_member_cannot_react(organiser, member, session, memory, send_reaction):
    organiser.remove_participant(session, "Noor")

    assert get_error(send_reaction(member, memory)) == (404, "memory_not_found")


def test_private_session_shows_earlier_memories(stranger, session, memory):
    stranger.join_session(session)

    assert len(list_memories(stranger, session)) == 1


def test_public_session_shows_memories_from_the_time_of_joining(organiser, stranger):
    session = organiser.create_session(visibility="public")
    create_memory(organiser, session)
    stranger.join_session(session)
    later_memory = create_memory(organiser, session)

    assert [item["id"] for item in list_memories(stranger, session)] == [later_memory["id"]]


def test_block_hides_memories_in_both_directions(member, blocked_member, session):
    create_memory(member, session)
    create_memory(blocked_member, session)

    author_names = [
        [item["author"]["displayName"] for item in list_memories(user, session)]
        for user in (member, blocked_member)
    ]

    assert author_names == [["Noor"], ["Kim"]]


def test_block_hides_likes(member, blocked_member, session, memory):
    set_like(blocked_member, memory).raise_for_status()

    assert list_liker_names(member, memory) == []
    assert list_memories(member, session)[0]["likeCount"] == 0


def test_block_hides_comments(member, blocked_member, session, memory):
    post_comment(blocked_member, memory).raise_for_status()

    assert list_comment_texts(member, memory) == []
    assert list_memories(member, session)[0]["commentCount"] == 0


def test_media_url_is_stable_for_hours(organiser, session, memory, clock):
    clock.shift(6 * 60 * 60)

    assert list_memories(organiser, session)[0]["media"]["url"] == memory["media"]["url"]
