from datetime import datetime
from uuid import UUID

from pydantic import Field

from thirdhalf.core.pagination import Page
from thirdhalf.core.schemas import Schema
from thirdhalf.core.services import PushMessage
from thirdhalf.notifications.models import NotificationKind


class NotificationDetail(Schema):
    id: UUID
    kind: NotificationKind
    session_id: UUID | None
    conversation_id: UUID | None
    title: str
    body: str
    is_read: bool
    created_at: datetime


class NotificationPage(Page[NotificationDetail]):
    pass


class UnreadNotificationCount(Schema):
    count: int


class PushMessageList(Schema):
    items: list[PushMessage]


class PushTokenRequest(Schema):
    push_token: str = Field(pattern=r"^[!-~]{1,512}$")


class NotificationSettings(Schema):
    muted_kinds: list[NotificationKind] = Field(
        max_length=len(NotificationKind), description="Listed in the inbox without an alert."
    )
    is_email_enabled: bool


class NotificationSettingsRequest(Schema):
    muted_kinds: list[NotificationKind] | None = Field(
        default=None, max_length=len(NotificationKind)
    )
    is_email_enabled: bool | None = None
