from tests.support.chat import mute_conversation, send_message, set_read_position


def list_inbox(user):
    return user.get("/notifications").json()["items"]


def test_notification_names_the_sender_and_the_sport(organiser, member, session, push_sender):
    send_message(organiser, session, "Court 3\nis booked")

    [message] = push_sender.list_messages(member, "message")
    assert (message.title, message.body) == ("Léa · Padel", "Court 3 is booked")


def test_long_body_is_truncated(organiser, member, session, push_sender):
    send_message(organiser, session, "a" * 141)

    assert push_sender.list_messages(member, "message")[0].body == "a" * 140 + "…"


def test_sender_is_not_notified(organiser, member, session, push_sender):
    send_message(organiser, session, "Hi")

    assert push_sender.list_messages(organiser, "message") == []


def test_mute_stops_only_message_notifications(organiser, member, session):
    mute_conversation(member, session)

    send_message(organiser, session, "Hi")
    organiser.cancel_session(session)

    assert [item["kind"] for item in list_inbox(member)] == ["cancelled"]


def test_reading_the_chat_reads_its_notification(organiser, member, session):
    send_message(organiser, session, "Hi")

    set_read_position(member, session, 1)

    assert [item["isRead"] for item in list_inbox(member)] == [True]


def test_deleted_message_leaves_no_notification(organiser, member, session):
    message_id = send_message(organiser, session, "Wrong chat").json()["id"]

    organiser.delete(f"/messages/{message_id}")

    assert list_inbox(member) == []
