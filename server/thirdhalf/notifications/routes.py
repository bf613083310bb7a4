from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from thirdhalf.auth.dependencies import SignedInUser
from thirdhalf.core.database import open_reader, open_transaction
from thirdhalf.core.pagination import PageQuery
from thirdhalf.notifications import inbox, preferences, push
from thirdhalf.notifications.models import Notification
from thirdhalf.notifications.schemas import (
    NotificationPage,
    NotificationSettings,
    NotificationSettingsRequest,
    PushMessageList,
    PushTokenRequest,
    UnreadNotificationCount,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
def list_notifications(
    page_query: Annotated[PageQuery, Query()], user: SignedInUser
) -> NotificationPage:
    with open_reader() as db:
        return inbox.list_notifications(db, user_id=user.id, page_query=page_query)


@router.get("/notifications/unread-count")
def count_unread_notifications(user: SignedInUser) -> UnreadNotificationCount:
    with open_reader() as db:
        return UnreadNotificationCount(count=inbox.count_unread_notifications(db, user_id=user.id))


@router.get("/notifications/recent-alerts")
def list_recent_alerts(user: SignedInUser) -> PushMessageList:
    with open_reader() as db:
        return PushMessageList(items=push.list_recent_push_messages(db, user_id=user.id))


@router.post("/notifications/read", status_code=204)
def mark_all_notifications_read(user: SignedInUser) -> None:
    with open_transaction() as db:
        inbox.mark_notifications_read(db, user_id=user.id)


@router.post("/notifications/{notification_id}/read", status_code=204)
def mark_notification_read(notification_id: UUID, user: SignedInUser) -> None:
    with open_transaction() as db:
        inbox.mark_notifications_read(db, Notification.id == notification_id, user_id=user.id)


@router.post("/sessions/{session_id}/notifications/read", status_code=204)
def mark_session_notifications_read(session_id: UUID, user: SignedInUser) -> None:
    with open_transaction() as db:
        inbox.mark_session_notifications_read(db, user_id=user.id, session_id=session_id)


@router.get("/me/notification-settings")
def get_notification_settings(user: SignedInUser) -> NotificationSettings:
    with open_reader() as db:
        return preferences.get_notification_settings(db, user_id=user.id)


@router.patch("/me/notification-settings")
def update_notification_settings(
    body: NotificationSettingsRequest, user: SignedInUser
) -> NotificationSettings:
    with open_transaction() as db:
        preferences.update_notification_settings(db, user_id=user.id, changes=body)
        return preferences.get_notification_settings(db, user_id=user.id)


@router.put("/me/push-token", status_code=204)
def set_push_token(body: PushTokenRequest, user: SignedInUser) -> None:
    with open_transaction() as db:
        push.set_push_token(db, login_id=user.login_id, push_token=body.push_token)
