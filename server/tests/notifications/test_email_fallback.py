from datetime import timedelta
from uuid import UUID

import pytest

from tests.support.accounts import update_user
from tests.support.clients import create_user
from thirdhalf.core.clock import get_now
from thirdhalf.core.database import open_transaction
from thirdhalf.notifications.creation import create_notifications
from thirdhalf.notifications.email_fallback import build_unsubscribe_url
from thirdhalf.notifications.models import NotificationKind
from thirdhalf.sessions.notification_emails import email_unread_notifications


def is_email_enabled(user):
    return user.get("/me/notification-settings").json()["isEmailEnabled"]


@pytest.fixture(autouse=True)
def unread_lock(organiser, member, session):
    update_user(member, email="noor@example.com", email_verified_at=get_now())
    organiser.vote_and_lock(session)


@pytest.fixture
def collect_mail(clock, mail_sender):
    def run_task_after(*, minutes=11):
        clock.shift(timedelta(minutes=minutes))
        email_unread_notifications()
        return mail_sender.messages

    return run_task_after


def test_unread_lock_is_emailed_in_the_time_zone_of_the_spot(collect_mail, session):
    [message] = collect_mail()

    assert (message.recipient, message.subject) == ("noor@example.com", "Padel is locked in")
    assert message.paragraphs[0].startswith("Thu 8 Jul, 19:00 at Riverside Club")
    assert message.action_url == session["shareUrl"]


def test_nothing_is_emailed_before_ten_minutes(collect_mail):
    assert collect_mail(minutes=9) == []


def test_notification_is_emailed_once(collect_mail):
    collect_mail()

    assert len(collect_mail()) == 1


def test_opening_the_session_prevents_the_email(collect_mail, member, session):
    member.post(f"/sessions/{session['id']}/notifications/read")

    assert collect_mail() == []


def test_unverified_address_gets_no_email(collect_mail, member):
    update_user(member, email_verified_at=None)

    assert collect_mail() == []


def test_setting_prevents_the_email(collect_mail, member):
    member.patch("/me/notification-settings", json={"isEmailEnabled": False})

    assert collect_mail() == []


def test_removed_member_gets_no_email(collect_mail, organiser, session):
    organiser.remove_participant(session, "Noor")

    assert collect_mail() == []


@pytest.mark.parametrize("kind", ["rescheduled", "invited", "waitlist_promoted"])
def test_other_changes_of_plan_are_emailed(collect_mail, member, session, kind):
    with open_transaction() as db:
        create_notifications(
            db,
            user_ids=[member.user_id],
            kind=NotificationKind(kind),
            session_id=UUID(session["id"]),
            title="Change of plan",
            body="Padel",
        )

    assert "Change of plan" in [message.subject for message in collect_mail()]


def test_arrival_is_not_emailed(collect_mail, stranger, session):
    stranger.join_session(session).raise_for_status()

    assert [message.subject for message in collect_mail()] == ["Padel is locked in"]


def test_cancellation_replaces_the_pending_lock_email(collect_mail, organiser, session):
    organiser.cancel_session(session)

    assert [message.subject for message in collect_mail()] == ["Session cancelled"]


def test_unverified_and_unsubscribed_members_are_unreachable(
    app, organiser, member, stranger, session
):
    update_user(stranger, email_verified_at=get_now())
    stranger.patch("/me/notification-settings", json={"isEmailEnabled": False})
    expected_ids = [
        user.join_session(session).json()["viewerParticipantId"]
        for user in (stranger, create_user(app, "Sam"))
    ]

    response = organiser.get(f"/sessions/{session['id']}/unreachable-participants")

    assert response.json() == {"participantIds": expected_ids}


def test_opening_the_unsubscribe_page_changes_nothing(collect_mail, client, member):
    client.get(collect_mail()[0].unsubscribe_url).raise_for_status()

    assert is_email_enabled(member) is True


def test_one_click_post_unsubscribes(collect_mail, client, member):
    client.post(collect_mail()[0].unsubscribe_url, data={"List-Unsubscribe": "One-Click"})

    assert is_email_enabled(member) is False


def test_truncated_unsubscribe_link_changes_nothing(client, member):
    response = client.post(build_unsubscribe_url(member.user_id)[:-3])

    assert (response.status_code, is_email_enabled(member)) == (404, True)
