import pytest

from tests.support.clients import get_error
from tests.support.memories import create_memory, list_comment_texts, list_memories, post_comment


@pytest.fixture
def comment(member, memory):
    return post_comment(member, memory).raise_for_status().json()


def test_comments_are_counted_per_memory(organiser, session, comment):
    create_memory(organiser, session)

    assert [item["commentCount"] for item in list_memories(organiser, session)] == [0, 1]


def test_comments_are_listed_newest_first(organiser, memory, comment):
    post_comment(organiser, memory, "Thanks")

    assert list_comment_texts(organiser, memory) == ["Thanks", "Nice shot"]


def test_text_is_normalised(member, memory):
    assert post_comment(member, memory, " <b>Wow\x00</b>\n").json()["text"] == "<b>Wow</b>"


@pytest.mark.parametrize(
    ("text", "expected_status"), [(" ", 422), ("a" * 500, 201), ("a" * 501, 422)]
)
def test_text_has_1_to_500_characters(member, memory, text, expected_status):
    assert post_comment(member, memory, text).status_code == expected_status


def test_retry_stores_one_comment(member, memory, comment):
    post_comment(member, memory, comment_id=comment["id"]).raise_for_status()

    assert list_comment_texts(member, memory) == ["Nice shot"]


def test_id_of_another_comment_is_rejected(organiser, memory, comment):
    response = post_comment(organiser, memory, comment_id=comment["id"])

    assert get_error(response) == (409, "comment_id_taken")


def test_author_deletes_a_comment(member, memory, comment):
    member.delete(f"/memories/{memory['id']}/comments/{comment['id']}")

    assert list_comment_texts(member, memory) == []


def test_member_cannot_delete_the_comment_of_another(organiser, memory, comment):
    response = organiser.delete(f"/memories/{memory['id']}/comments/{comment['id']}")

    assert get_error(response) == (403, "author_required")
