from functools import partial
from uuid import uuid4

from tests.support.chat import list_bodies, send_message
from tests.support.clients import build_session_body, get_error
from tests.support.concurrency import list_status_codes, run_behind_row_lock
from thirdhalf.conversations.models import Conversation
from thirdhalf.users.models import User


def test_overlapping_retry_creates_one_session(organiser):
    create_session = partial(organiser.post, "/sessions", json=build_session_body())

    responses = run_behind_row_lock(User, organiser.user_id, create_session, create_session)

    assert list_status_codes(responses) == [201, 201]
    assert responses[0].json() == responses[1].json()
    assert len(organiser.get("/sessions").json()["items"]) == 1


def test_session_id_goes_to_the_first_of_two_users(organiser, stranger):
    body = build_session_body()

    _, second_response = run_behind_row_lock(
        User,
        organiser.user_id,
        lambda: organiser.post("/sessions", json=body),
        lambda: stranger.post("/sessions", json=body),
    )

    assert get_error(second_response) == (409, "session_id_taken")


def test_overlapping_retry_stores_one_message(organiser, member, session):
    send_greeting = partial(send_message, member, session, "Hi", id=str(uuid4()))

    responses = run_behind_row_lock(Conversation, session["id"], send_greeting, send_greeting)

    assert [response.json()["sequence"] for response in responses] == [1, 1]
    assert list_bodies(organiser, session) == ["Hi"]
