from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from tests.support.clients import build_slots
from thirdhalf.core.database import open_transaction
from thirdhalf.sessions.models import Attendance, Participant, Slot
from thirdhalf.sessions.reminders import store_due_reminders

REMINDER_TIME = datetime(2027, 1, 13, 16, tzinfo=UTC)


def list_stored_reminders(user):
    items = user.get("/notifications").json()["items"]
    return [item for item in items if item["kind"] == "reminder"]


def list_local_reminders(user):
    return user.get("/me/reminders").json()["items"]


def postpone_slots(delay):
    with open_transaction() as db:
        db.execute(update(Slot).values(start=Slot.start + delay))


@pytest.fixture
def session(organiser):
    """Locked 3 days ahead, for 19:00 in Paris."""
    slots = build_slots("2027-01-13T19:00:00")
    return organiser.vote_and_lock(organiser.create_session(slots=slots))


@pytest.fixture
def run_task(clock):
    def run_task_at(time=REMINDER_TIME):
        clock.move_to(time)
        store_due_reminders()

    return run_task_at


def test_reminder_names_the_wall_time_at_the_spot(member, run_task):
    run_task()

    [reminder] = list_stored_reminders(member)
    assert reminder["title"] == "Padel starts soon"
    assert reminder["body"] == "Wed 13 Jan, 19:00 at Riverside Club"


@pytest.mark.parametrize("offset_minutes", [-1, 121])
def test_no_reminder_outside_the_last_two_hours(member, run_task, offset_minutes):
    run_task(REMINDER_TIME + timedelta(minutes=offset_minutes))

    assert list_stored_reminders(member) == []


def test_two_workers_running_twice_send_one_reminder_per_member(
    organiser, member, clock, push_sender
):
    clock.move_to(REMINDER_TIME)

    with ThreadPoolExecutor(max_workers=2) as executor:
        for future in [executor.submit(store_due_reminders) for _ in range(4)]:
            future.result()

    counts = [len(push_sender.list_messages(user, "reminder")) for user in (organiser, member)]
    assert counts == [1, 1]


def test_new_start_gets_a_new_reminder(member, run_task):
    run_task()
    postpone_slots(timedelta(hours=1))

    run_task(REMINDER_TIME + timedelta(hours=1))

    assert [reminder["body"] for reminder in list_stored_reminders(member)] == [
        "Wed 13 Jan, 20:00 at Riverside Club",
        "Wed 13 Jan, 19:00 at Riverside Club",
    ]


@pytest.mark.parametrize("attendance", [Attendance.DECLINED, Attendance.WAITLISTED])
def test_member_who_does_not_play_has_no_reminder(member, run_task, attendance):
    with open_transaction() as db:
        db.execute(update(Participant).values(attendance=attendance))

    run_task()

    assert (list_stored_reminders(member), list_local_reminders(member)) == ([], [])


def test_cancelled_session_has_no_reminder(organiser, member, session, run_task):
    organiser.cancel_session(session)

    run_task()

    assert (list_stored_reminders(member), list_local_reminders(member)) == ([], [])


def test_local_reminder_fires_two_hours_before_the_start(member):
    assert [item["fireAt"] for item in list_local_reminders(member)] == ["2027-01-13T16:00:00Z"]


def test_local_reminder_follows_a_new_start(member):
    postpone_slots(timedelta(days=1))

    assert [item["fireAt"] for item in list_local_reminders(member)] == ["2027-01-14T16:00:00Z"]


def test_local_and_stored_reminder_share_their_id(member, run_task):
    [local_reminder] = list_local_reminders(member)

    run_task()

    assert list_stored_reminders(member)[0]["id"] == local_reminder["id"]


def test_former_member_has_no_local_reminder(organiser, member, session):
    organiser.remove_participant(session, "Noor")

    assert list_local_reminders(member) == []


def test_muted_reminders_are_not_scheduled_locally(member):
    member.patch("/me/notification-settings", json={"mutedKinds": ["reminder"]})

    assert list_local_reminders(member) == []
