from concurrent.futures import ThreadPoolExecutor, wait
from unittest.mock import patch
from uuid import UUID, uuid4

from tests.support.accounts import CREDENTIALS, create_user_client
from tests.support.chat import list_bodies, list_messages, open_direct_conversation, send_message
from tests.support.clients import get_error
from tests.support.community import complete_sessions_at, schedule_session
from tests.support.memories import create_memory, list_memories, post_comment, set_like
from thirdhalf.account_data.tasks import repeat_pending_erasures
from thirdhalf.chat import sending
from thirdhalf.chat.schemas import MessageRequest
from thirdhalf.conversations.access import get_conversation_for_update
from thirdhalf.core.database import open_transaction


def append_message(db, conversation, sender):
    request = MessageRequest(id=uuid4(), type="text", body="Late message")
    sending.append_message(
        db, conversation_id=conversation.id, sender_id=sender.user_id, request=request
    )


def test_token_is_refused_after_deletion(organiser):
    organiser.delete("/me")

    assert get_error(organiser.get("/me")) == (401, "invalid_token")


def test_address_can_register_again(app, client):
    user = create_user_client(app, client.post("/auth/register", json=CREDENTIALS))
    user.delete("/me")

    new_user = create_user_client(app, client.post("/auth/register", json=CREDENTIALS))

    assert new_user.user_id != user.user_id


def test_profile_is_not_found(organiser, stranger):
    organiser.delete("/me")

    assert get_error(stranger.get(f"/users/{organiser.user_id}")) == (404, "user_not_found")


def test_open_session_is_cancelled(organiser, member, session):
    organiser.delete("/me")

    detail = member.get_session(session)
    assert (detail["status"], detail["organiserName"]) == ("cancelled", "Deleted user")


def test_members_keep_one_cancellation_notice(organiser, member):
    organiser.delete("/me")

    repeat_pending_erasures()

    assert [item["kind"] for item in member.get("/notifications").json()["items"]] == ["cancelled"]


def test_done_session_stays_done(organiser, stranger, clock):
    session = schedule_session(organiser, "2027-01-11T19:00:00", members=[stranger])
    complete_sessions_at(clock, "2027-01-12T12:00Z")

    organiser.delete("/me")

    assert stranger.get_session(session)["status"] == "done"


def test_vacancy_goes_to_the_waitlist(organiser, member, stranger):
    members = [member, stranger]
    session = schedule_session(organiser, "2027-01-11T19:00:00", members=members, maxPlayers=2)

    member.delete("/me")

    assert organiser.get_participants(session)["Tom"]["attendance"] == "confirmed"


def test_direct_conversation_keeps_the_other_persons_messages(organiser, stranger):
    conversation = open_direct_conversation(organiser, stranger).json()
    send_message(organiser, conversation, "Thursday?")
    send_message(stranger, conversation, "Yes")

    organiser.delete("/me")

    messages = list_messages(stranger, conversation)
    assert [(item["senderName"], item["body"]) for item in messages] == [
        ("Deleted user", None),
        ("Tom", "Yes"),
    ]


def test_other_members_memory_stays_without_the_like_and_comment(organiser, member, session):
    memory = create_memory(member, session)
    set_like(organiser, memory)
    post_comment(organiser, memory)

    organiser.delete("/me")

    [item] = list_memories(member, session)
    assert (item["likeCount"], item["commentCount"]) == (0, 0)


def test_message_that_is_being_stored_is_erased(organiser, stranger):
    conversation = open_direct_conversation(organiser, stranger).json()

    with ThreadPoolExecutor() as executor, open_transaction() as db:
        locked_row = get_conversation_for_update(db, conversation_id=UUID(conversation["id"]))
        wait([executor.submit(organiser.delete, "/me")], timeout=0.5)
        append_message(db, locked_row, organiser)

    assert list_bodies(stranger, conversation) == [None]


def test_message_that_a_late_request_stores_is_erased(organiser, stranger):
    conversation = open_direct_conversation(organiser, stranger).json()
    organiser.delete("/me")
    with open_transaction() as db:
        locked_row = get_conversation_for_update(db, conversation_id=UUID(conversation["id"]))
        append_message(db, locked_row, organiser)

    repeat_pending_erasures()

    assert list_bodies(stranger, conversation) == [None]


def test_interrupted_erasure_is_completed(organiser, member, session, clock):
    with patch("thirdhalf.account_data.tasks.erase_personal_data", side_effect=ConnectionError):
        organiser.delete("/me")
    clock.move_to("2027-01-11T12:00Z")

    repeat_pending_erasures()

    assert member.get_session(session)["status"] == "cancelled"


def test_notification_about_a_similar_name_stays(organiser, member, guest, session):
    guest.set_slot_votes(session, "Noor B", [0])

    member.delete("/me")

    notifications = organiser.get("/notifications").json()["items"]
    assert [notification["title"] for notification in notifications] == ["Noor B joined"]
