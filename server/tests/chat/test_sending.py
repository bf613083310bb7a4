from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from uuid import uuid4

import pytest
import time_machine

from tests.support.chat import list_bodies, list_messages, send_message
from tests.support.clients import get_error

MESSAGE_ID = "6f1c1b0e-58a4-4c0b-9d55-0d6a3f6a2b11"


def test_member_reads_a_message_of_the_session_conversation(organiser, member, session):
    conversation = organiser.get(f"/sessions/{session['id']}/conversation").json()

    send_message(organiser, conversation, "Court 3 is booked")

    [message] = list_messages(member, conversation)
    assert (message["senderName"], message["body"]) == ("Léa", "Court 3 is booked")


def test_resent_message_is_stored_and_notified_once(organiser, member, session, push_sender):
    first_response = send_message(organiser, session, "Hi", id=MESSAGE_ID)

    second_response = send_message(organiser, session, "Hi", id=MESSAGE_ID)

    assert second_response.json() == first_response.json()
    assert list_bodies(member, session) == ["Hi"]
    assert len(push_sender.list_messages(member, "message")) == 1


def test_concurrent_retries_store_one_message(organiser, session):
    with ThreadPoolExecutor(4) as executor:
        futures = [
            executor.submit(send_message, organiser, session, "Hi", id=MESSAGE_ID) for _ in range(4)
        ]

    assert [future.result().json()["sequence"] for future in futures] == [1, 1, 1, 1]


def test_concurrent_messages_get_consecutive_sequences(organiser, member, session):
    with ThreadPoolExecutor(6) as executor:
        for sender in [organiser, member] * 3:
            executor.submit(send_message, sender, session, "Hi")

    assert [item["sequence"] for item in list_messages(member, session)] == [1, 2, 3, 4, 5, 6]


def test_two_messages_at_the_same_instant_both_arrive_in_order(organiser, member, session):
    with time_machine.travel(datetime(2027, 1, 10, 13, tzinfo=UTC), tick=False):
        send_message(organiser, session, "1")
        send_message(organiser, session, "2")

    assert list_bodies(member, session) == ["1", "2"]


def test_id_of_another_users_message_is_rejected(organiser, member, session):
    send_message(organiser, session, "Hi", id=MESSAGE_ID)

    response = send_message(member, session, "Hello", id=MESSAGE_ID)

    assert get_error(response) == (409, "message_id_taken")


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("  Bring:\n- balls\n-  water \n", "Bring:\n- balls\n-  water"),
        ("<b>Al</b> & 👨‍👩‍👧", "<b>Al</b> & 👨‍👩‍👧"),
        ("a\x00b", "ab"),
    ],
)
def test_body_loses_only_outer_spaces_and_control_characters(organiser, session, body, expected):
    assert send_message(organiser, session, body).json()["body"] == expected


@pytest.mark.parametrize(
    "fields",
    [
        {"body": None},
        {"body": " \n\u200b"},
        {"body": "a" * 4001},
        {"body": "Hi", "mediaId": str(uuid4())},
        {"type": "photo"},
    ],
)
def test_invalid_content_is_rejected(organiser, session, fields):
    assert get_error(send_message(organiser, session, **fields)) == (422, "invalid_input")


def test_stranger_cannot_send(stranger, session):
    assert get_error(send_message(stranger, session, "Hi")) == (404, "conversation_not_found")


def test_cancelled_session_keeps_its_chat(organiser, member, session):
    organiser.cancel_session(session)

    send_message(member, session, "Next week then")

    assert list_bodies(organiser, session) == ["Next week then"]
