"""Listing a user's notifications, marking them read and deleting them."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    delete,
    func,
    or_,
    select,
    update,
)
from sqlalchemy.orm import Session

from thirdhalf.core.events import get_user_room, publish_event
from thirdhalf.core.pagination import PagedSelect, PageQuery
from thirdhalf.core.schemas import Schema
from thirdhalf.core.statements import execute_statement
from thirdhalf.notifications.models import Notification, NotificationPreference
from thirdhalf.notifications.schemas import NotificationDetail, NotificationPage
from thirdhalf.users.blocks import VIEWER_ID

DETAIL_COLUMNS = [getattr(Notification, name) for name in NotificationDetail.model_fields]


SELECT_NOTIFICATIONS = PagedSelect(
    select(*DETAIL_COLUMNS).where(Notification.user_id == VIEWER_ID),
    timestamp_column=Notification.created_at,
    id_column=Notification.id,
    is_descending=True,
)
COUNT_UNREAD = select(func.count()).where(Notification.user_id == VIEWER_ID, ~Notification.is_read)


def list_notifications(db: Session, *, user_id: UUID, page_query: PageQuery) -> NotificationPage:
    rows, next_cursor = SELECT_NOTIFICATIONS.fetch_page(db, page_query, viewer_id=user_id)
    items = [NotificationDetail(**row._asdict()) for row in rows]
    return NotificationPage(items=items, next_cursor=next_cursor)


def count_unread_notifications(db: Session, *, user_id: UUID) -> int:
    return int(execute_statement(db, COUNT_UNREAD, viewer_id=user_id).scalar_one())


def publish_inbox_change(db: Session, *, user_ids: Iterable[UUID]) -> None:
    rooms = {get_user_room(user_id) for user_id in user_ids}
    publish_event(db, name="notification:changed", payload=Schema(), rooms=rooms)


def mark_notifications_read(db: Session, *conditions: ColumnElement[bool], user_id: UUID) -> None:
    # Locking in order of id prevents a deadlock with the erasure of an account.
    unread_ids = (
        select(Notification.id)
        .where(Notification.user_id == user_id, ~Notification.is_read, *conditions)
        .order_by(Notification.id)
        .with_for_update()
    )
    changed_user_ids = db.scalars(
        update(Notification)
        .where(Notification.id.in_(unread_ids))
        .values(is_read=True, email_due_at=None)
        .returning(Notification.user_id)
    )
    publish_inbox_change(db, user_ids=changed_user_ids)


def mark_session_notifications_read(db: Session, *, user_id: UUID, session_id: UUID) -> None:
    """Leaves the notification of the session's chat unread."""
    mark_notifications_read(
        db,
        Notification.session_id == session_id,
        Notification.conversation_id.is_(None),
        user_id=user_id,
    )


def mark_conversation_notifications_read(
    db: Session, *, user_id: UUID, conversation_id: UUID
) -> None:
    mark_notifications_read(db, Notification.conversation_id == conversation_id, user_id=user_id)


def delete_notifications(db: Session, *conditions: ColumnElement[bool]) -> None:
    user_ids = db.scalars(delete(Notification).where(*conditions).returning(Notification.user_id))
    publish_inbox_change(db, user_ids=user_ids)


def delete_source_notifications(db: Session, *, source_id: UUID) -> None:
    """Delete the notifications that quote `source_id`, such as a deleted message."""
    delete_notifications(db, Notification.source_id == source_id)


def delete_user_notifications(db: Session, *, user_id: UUID) -> None:
    """Delete the user's inbox and preferences, and others' notifications that name the user."""
    delete_notifications(db, or_(Notification.user_id == user_id, Notification.actor_id == user_id))
    db.execute(delete(NotificationPreference).filter_by(user_id=user_id))
