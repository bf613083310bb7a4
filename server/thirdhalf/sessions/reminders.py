"""The reminder before a session: stored by a periodic task, and scheduled locally by the app.

Both copies have the same id, so a device that scheduled one does not alert for the other.
"""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic import Field
from sqlalchemy import (
    ARRAY,
    Uuid,
    any_,
    literal,
    select,
)
from sqlalchemy.orm import Session

from thirdhalf.core.clock import get_now
from thirdhalf.core.database import open_transaction
from thirdhalf.core.schemas import Schema
from thirdhalf.core.statements import (
    NOW,
    AnyRow,
    execute_statement,
)
from thirdhalf.core.text import isolate_direction
from thirdhalf.notifications.creation import create_notifications, derive_notification_id
from thirdhalf.notifications.models import Notification, NotificationKind
from thirdhalf.notifications.preferences import get_notification_settings
from thirdhalf.places.time_zones import convert_to_wall_time
from thirdhalf.sessions.models import (
    SCHEDULED_STATUSES,
    Attendance,
    Participant,
    Slot,
    SportSession,
)
from thirdhalf.sessions.slot_times import format_day_and_time
from thirdhalf.users.blocks import VIEWER_ID

REMINDER_LEAD_TIME = timedelta(hours=2)
# Android's notifee keeps 50 scheduled notifications per app, and iOS 64.
MAX_LOCAL_REMINDER_COUNT = 50


class Reminder(Schema):
    id: UUID = Field(description="Also the id of the stored notification.")
    session_id: UUID
    title: str
    body: str
    fire_at: datetime = Field(description="In the past during the last 2 hours before the start.")


class ReminderList(Schema):
    items: list[Reminder]


# One row per member who may play and locked session that has not started.
SELECT_RECIPIENTS = (
    select(Participant.user_id, Participant.session_id, Slot.start)
    .add_columns(SportSession.sport, SportSession.spot_name, SportSession.time_zone)
    .join_from(Participant, SportSession, SportSession.id == Participant.session_id)
    .join(Slot, Slot.id == SportSession.locked_slot_id)
    .where(SportSession.status.in_(SCHEDULED_STATUSES), Slot.start > NOW)
    .where(Participant.user_id.is_not(None))
    .where(Participant.attendance.not_in([Attendance.DECLINED, Attendance.WAITLISTED]))
    .order_by(Slot.start, Participant.id)
)
SELECT_DUE_RECIPIENTS = SELECT_RECIPIENTS.where(Slot.start <= NOW + REMINDER_LEAD_TIME)
SELECT_OWN_REMINDERS = SELECT_RECIPIENTS.where(Participant.user_id == VIEWER_ID).limit(
    MAX_LOCAL_REMINDER_COUNT
)


def build_event_key(row: AnyRow) -> str:
    return f"reminder:{row.session_id}:{row.start.timestamp():.0f}"


def build_reminder(row: AnyRow) -> Reminder:
    local_start = convert_to_wall_time(row.start, row.time_zone)
    return Reminder(
        id=derive_notification_id(user_id=row.user_id, event_key=build_event_key(row)),
        session_id=row.session_id,
        title=f"{isolate_direction(row.sport)} starts soon",
        body=f"{format_day_and_time(local_start)} at {isolate_direction(row.spot_name)}",
        fire_at=row.start - REMINDER_LEAD_TIME,
    )


def find_stored_ids(db: Session, *, reminders: list[Reminder]) -> set[UUID]:
    id_array = literal([reminder.id for reminder in reminders], ARRAY(Uuid))
    return set(db.scalars(select(Notification.id).where(Notification.id == any_(id_array))))


def store_due_reminders() -> None:
    with open_transaction() as db:
        rows = execute_statement(db, SELECT_DUE_RECIPIENTS, now=get_now()).all()
        reminders = [build_reminder(row) for row in rows]
        # This only saves writes. The primary key drops the duplicates of a concurrent worker.
        stored_ids = find_stored_ids(db, reminders=reminders)
    for row, reminder in zip(rows, reminders, strict=True):
        if reminder.id in stored_ids:
            continue
        with open_transaction() as db:
            create_notifications(
                db,
                user_ids=[row.user_id],
                kind=NotificationKind.REMINDER,
                session_id=row.session_id,
                title=reminder.title,
                body=reminder.body,
                event_key=build_event_key(row),
            )


def list_user_reminders(db: Session, *, user_id: UUID) -> list[Reminder]:
    if NotificationKind.REMINDER in get_notification_settings(db, user_id=user_id).muted_kinds:
        return []
    rows = execute_statement(db, SELECT_OWN_REMINDERS, viewer_id=user_id, now=get_now())
    return [build_reminder(row) for row in rows]
