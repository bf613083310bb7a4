"""Transactions that lock rows of several tables. PostgreSQL aborts one of a deadlocked pair."""

from functools import partial

from tests.support.chat import list_bodies, list_messages, send_message, set_read_position
from tests.support.clients import create_user
from tests.support.concurrency import list_status_codes, run_behind_row_lock, run_concurrently
from thirdhalf.conversations.models import Conversation
from thirdhalf.notifications.models import Notification
from thirdhalf.users.models import User


def get_newest_notification_id(user):
    return user.get("/notifications").json()["items"][0]["id"]


def test_message_deletion_and_new_message_both_succeed(app, organiser, session):
    readers = [create_user(app, name) for name in ["Ana", "Ben", "Cam"]]
    for reader in readers:
        reader.join_session(session)
    message = send_message(organiser, session, "Court 3").json()
    # An update moves a row, so the notifications end up stored in descending order of user id.
    readers.sort(key=lambda reader: reader.user_id, reverse=True)
    for reader in readers:
        set_read_position(reader, session, 1)

    run_behind_row_lock(
        Notification,
        get_newest_notification_id(readers[1]),
        lambda: organiser.delete(f"/messages/{message['id']}"),
        lambda: send_message(organiser, session, "Court 4"),
    )

    assert list_bodies(organiser, session) == [None, "Court 4"]


def test_message_and_removal_of_its_sender_both_succeed(organiser, member, session):
    run_behind_row_lock(
        Conversation,
        session["id"],
        lambda: send_message(member, session, "Bye"),
        lambda: organiser.remove_participant(session, "Noor"),
    )

    assert list_bodies(organiser, session) == ["Bye"]
    assert list(organiser.get_participants(session)) == ["Léa"]


def test_message_just_after_the_removal_is_refused(organiser, member, session):
    responses = run_behind_row_lock(
        Conversation,
        session["id"],
        lambda: organiser.remove_participant(session, "Noor"),
        lambda: send_message(member, session, "Bye"),
    )

    assert list_status_codes(responses) == [200, 404]


def test_renaming_and_joining_both_succeed(organiser, stranger, session):
    run_behind_row_lock(
        User,
        stranger.user_id,
        lambda: stranger.patch("/me", json={"displayName": "Tommy"}),
        lambda: stranger.join_session(session),
    )

    assert list(organiser.get_participants(session)) == ["Léa", "Tommy"]


def test_simultaneous_messages_get_consecutive_sequences(organiser, member, session):
    senders = [organiser, member] * 3

    run_concurrently(*(partial(send_message, sender, session, "Hi") for sender in senders))

    assert [item["sequence"] for item in list_messages(member, session)] == [1, 2, 3, 4, 5, 6]


def test_account_deletion_and_marking_all_read_both_succeed(organiser, member, session):
    send_message(organiser, session, "Court 3")
    organiser.vote_and_lock(session)

    responses = run_behind_row_lock(
        Notification,
        get_newest_notification_id(member),
        lambda: organiser.delete("/me"),
        lambda: member.post("/notifications/read"),
    )

    assert list_status_codes(responses) == [204, 204]
    assert member.get_session(session)["status"] == "cancelled"
