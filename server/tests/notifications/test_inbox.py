from datetime import timedelta
from uuid import UUID, uuid4

from thirdhalf.core.database import open_transaction
from thirdhalf.notifications import inbox
from thirdhalf.notifications.creation import create_notifications
from thirdhalf.notifications.models import NotificationKind


def list_items(user):
    return user.get("/notifications").json()["items"]


def count_unread(user):
    return user.get("/notifications/unread-count").json()["count"]


def list_recent_kinds(user):
    return [item["kind"] for item in user.get("/notifications/recent-alerts").json()["items"]]


def notify_message(user, session, body, **options):
    with open_transaction() as db:
        create_notifications(
            db,
            user_ids=[user.user_id],
            kind=NotificationKind.MESSAGE,
            session_id=UUID(session["id"]),
            conversation_id=UUID(session["id"]),
            title="Padel",
            body=body,
            **options,
        )


def test_inbox_pages_from_the_latest(organiser, member, session):
    organiser.vote_and_lock(session)
    organiser.cancel_session(session)

    first_page = member.get("/notifications", params={"limit": 1}).json()
    second_page = member.get("/notifications", params={"cursor": first_page["nextCursor"]}).json()

    items = first_page["items"] + second_page["items"]
    assert [item["kind"] for item in items] == ["cancelled", "locked"]


def test_reading_one_notification_leaves_the_others(organiser, member, session):
    organiser.vote_and_lock(session)
    organiser.cancel_session(session)

    member.post(f"/notifications/{list_items(member)[0]['id']}/read")

    assert [item["isRead"] for item in list_items(member)] == [True, False]


def test_user_cannot_mark_another_users_notification(organiser, member):
    member.post(f"/notifications/{list_items(organiser)[0]['id']}/read")

    assert count_unread(organiser) == 1


def test_marking_all_read_affects_only_the_caller(organiser, member, session):
    organiser.vote_and_lock(session)

    member.post("/notifications/read")

    assert (count_unread(member), count_unread(organiser)) == (0, 1)


def test_opening_a_session_leaves_its_chat_unread(organiser, member, session):
    organiser.vote_and_lock(session)
    notify_message(member, session, "Hello")

    member.post(f"/sessions/{session['id']}/notifications/read")

    read_states = {item["kind"]: item["isRead"] for item in list_items(member)}
    assert read_states == {"locked": True, "message": False}


def test_busy_chat_keeps_one_inbox_row(member, session):
    for body in ["One", "Two", "Three"]:
        notify_message(member, session, body)

    assert [item["body"] for item in list_items(member)] == ["Three"]


def test_each_message_has_its_own_alert_id(member, session, push_sender):
    notify_message(member, session, "One")
    notify_message(member, session, "Two")

    assert len({message.id for message in push_sender.list_messages(member, "message")}) == 2


def test_new_message_makes_a_read_conversation_unread(member, session):
    notify_message(member, session, "One")
    member.post("/notifications/read")

    notify_message(member, session, "Two")

    assert count_unread(member) == 1


def test_deleted_source_leaves_no_notification(member, session):
    source_id = uuid4()
    notify_message(member, session, "Oops", source_id=source_id)

    with open_transaction() as db:
        inbox.delete_source_notifications(db, source_id=source_id)

    assert list_items(member) == []


def test_deleted_actor_leaves_no_notification(organiser, member, session):
    notify_message(member, session, "Hello", actor_id=organiser.user_id)

    with open_transaction() as db:
        inbox.delete_user_notifications(db, user_id=organiser.user_id)

    assert list_items(member) == []


def test_recent_alerts_cover_ten_minutes(organiser, member, session, clock):
    notify_message(member, session, "Hello")
    clock.shift(timedelta(minutes=11))

    organiser.vote_and_lock(session)

    assert list_recent_kinds(member) == ["locked"]


def test_recent_alerts_omit_muted_kinds(organiser, member, session):
    member.patch("/me/notification-settings", json={"mutedKinds": ["locked"]})

    organiser.vote_and_lock(session)

    assert list_recent_kinds(member) == []
