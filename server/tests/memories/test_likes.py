from tests.support.memories import create_memory, list_liker_names, list_memories, set_like


def test_repeated_like_counts_once(member, memory):
    set_like(member, memory)

    assert set_like(member, memory).json()["likeCount"] == 1


def test_like_can_be_withdrawn(member, memory):
    set_like(member, memory)

    assert set_like(member, memory, is_liked=False).json()["likeCount"] == 0


def test_is_liked_depends_on_the_viewer(organiser, member, session, memory):
    set_like(member, memory)

    states = [list_memories(user, session)[0]["isLiked"] for user in (member, organiser)]

    assert states == [True, False]


def test_likes_are_counted_per_memory(organiser, session, memory):
    set_like(organiser, create_memory(organiser, session))

    assert [item["likeCount"] for item in list_memories(organiser, session)] == [1, 0]


def test_likes_are_listed_newest_first(organiser, member, memory):
    set_like(organiser, memory)
    set_like(member, memory)

    assert list_liker_names(organiser, memory) == ["Noor", "Léa"]
