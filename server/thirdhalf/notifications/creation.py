from collections.abc import Iterable
from uuid import UUID, uuid4, uuid5

from sqlalchemy import (
    ARRAY,
    Uuid,
    bindparam,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from thirdhalf.core.statements import execute_statement
from thirdhalf.core.task_queue import queue_task
from thirdhalf.notifications.email_fallback import cancel_outdated_emails, get_email_due_time
from thirdhalf.notifications.models import Notification, NotificationKind
from thirdhalf.notifications.tasks import push_notifications

SHARED_COLUMNS = (
    Notification.kind,
    Notification.session_id,
    Notification.conversation_id,
    Notification.source_id,
    Notification.actor_id,
    Notification.title,
    Notification.body,
    Notification.email_due_at,
)
# Arrays keep the SQL identical for any number of recipients, so it stays prepared.
INSERT_NOTIFICATIONS = insert(Notification).from_select(
    [Notification.id, Notification.user_id, *SHARED_COLUMNS],
    select(
        func.unnest(bindparam("ids", type_=ARRAY(Uuid))),
        func.unnest(bindparam("user_ids", type_=ARRAY(Uuid))),
        *(bindparam(column.key, type_=column.type) for column in SHARED_COLUMNS),
    ),
)
INSERT_MISSING_NOTIFICATIONS = INSERT_NOTIFICATIONS.on_conflict_do_nothing()
REPLACE_CONVERSATION_NOTIFICATIONS = INSERT_NOTIFICATIONS.on_conflict_do_update(
    index_elements=[Notification.conversation_id, Notification.user_id],
    index_where=Notification.conversation_id.is_not(None),
    set_=dict(INSERT_NOTIFICATIONS.excluded.items()),
)


def derive_notification_id(*, user_id: UUID, event_key: str) -> UUID:
    return uuid5(user_id, event_key)


def create_notifications(
    db: Session,
    *,
    user_ids: Iterable[UUID],
    kind: NotificationKind,
    session_id: UUID | None,
    title: str,
    body: str,
    conversation_id: UUID | None = None,
    source_id: UUID | None = None,
    actor_id: UUID | None = None,
    event_key: str | None = None,
) -> None:
    """Store one notification per user and queue their delivery.

    With `conversation_id`, it replaces the user's previous notification of that conversation.
    With `event_key`, a user who already has a notification for that key gets no second one.
    """
    # Concurrent upserts lock their rows in the same order, which prevents a deadlock.
    recipient_ids = sorted(set(user_ids))
    if not recipient_ids:
        return
    if session_id:
        cancel_outdated_emails(db, user_ids=recipient_ids, kind=kind, session_id=session_id)
    notification_ids = [
        derive_notification_id(user_id=user_id, event_key=event_key) if event_key else uuid4()
        for user_id in recipient_ids
    ]
    execute_statement(
        db,
        REPLACE_CONVERSATION_NOTIFICATIONS if conversation_id else INSERT_MISSING_NOTIFICATIONS,
        ids=notification_ids,
        user_ids=recipient_ids,
        kind=kind,
        session_id=session_id,
        conversation_id=conversation_id,
        source_id=source_id,
        actor_id=actor_id,
        title=title,
        body=body,
        email_due_at=get_email_due_time(kind),
    )
    queue_task(db, push_notifications)
