import pytest

from tests.support.chat import get_messages_path, list_bodies, send_message
from tests.support.clients import get_error


def test_new_message_does_not_shift_the_next_page(organiser, session):
    for body in "123":
        send_message(organiser, session, body)
    path = get_messages_path(session)
    cursor = organiser.get(path, params={"limit": 2}).json()["nextCursor"]
    send_message(organiser, session, "4")

    page = organiser.get(path, params={"limit": 2, "cursor": cursor}).json()

    assert ([item["body"] for item in page["items"]], page["nextCursor"]) == (["1"], None)


@pytest.mark.parametrize("cursor", ["abc", "-1", "9" * 30])
def test_invalid_cursor_is_rejected(organiser, session, cursor):
    assert organiser.get(get_messages_path(session), params={"cursor": cursor}).status_code == 422


@pytest.mark.parametrize(
    ("visibility", "expected"), [("private", ["Before", "After"]), ("public", ["After"])]
)
def test_history_of_a_new_member_depends_on_visibility(organiser, stranger, visibility, expected):
    session = organiser.create_session(visibility=visibility)
    send_message(organiser, session, "Before")

    stranger.join_session(session)
    send_message(organiser, session, "After")

    assert list_bodies(stranger, session) == expected


@pytest.mark.parametrize(
    "path", ["/sessions/{id}/conversation", "/conversations/{id}", "/conversations/{id}/messages"]
)
def test_removed_member_has_no_access(organiser, member, session, path):
    organiser.remove_participant(session, "Noor")

    response = member.get(path.format(id=session["id"]))

    assert get_error(response) == (404, "conversation_not_found")
