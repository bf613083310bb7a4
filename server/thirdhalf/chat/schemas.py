from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import BeforeValidator, Field, model_validator

from thirdhalf.chat.models import MessageType
from thirdhalf.conversations.models import ConversationKind
from thirdhalf.core.pagination import Page
from thirdhalf.core.schemas import Schema
from thirdhalf.core.text import INVISIBLE_CHARACTERS, VISIBLE_CHARACTER
from thirdhalf.sessions.response_schemas import SlotTime
from thirdhalf.users.avatars import Avatar

MAX_BODY_LENGTH = 4000


def normalise_body(value: object) -> object:
    """Trim a string and remove its control characters. Inner line breaks and spaces stay."""
    if not isinstance(value, str):
        return value
    body = INVISIBLE_CHARACTERS.sub("", value).strip()
    return body if VISIBLE_CHARACTER.search(body) else ""


MessageBody = Annotated[
    str, Field(min_length=1, max_length=MAX_BODY_LENGTH), BeforeValidator(normalise_body)
]


class MessageRequest(Schema):
    id: UUID = Field(description="Chosen by the client. A repeated id returns the stored message.")
    type: MessageType
    body: MessageBody | None = None
    media_id: UUID | None = None

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if self.type == MessageType.TEXT:
            if self.body is None or self.media_id is not None:
                raise ValueError("type text requires body and allows no mediaId")
        elif self.media_id is None or self.body is not None:
            raise ValueError(f"type {self.type} requires mediaId and allows no body")
        return self


class MessagePageQuery(Schema):
    cursor: str | None = Field(default=None, pattern=r"^[0-9]{1,9}$")
    limit: int = Field(default=50, ge=1, le=100)


class DirectConversationRequest(Schema):
    user_id: UUID


class MuteRequest(Schema):
    is_muted: bool


class ReadPositionRequest(Schema):
    sequence: int = Field(ge=0, description="The sequence of the newest displayed message.")


class MessageDetail(Schema):
    id: UUID
    conversation_id: UUID
    sequence: int = Field(description="The position in the conversation, from 1.")
    sender_id: UUID
    sender_name: str
    sender_avatar: Avatar | None = Field(description="Null if the sender deleted the account.")
    type: MessageType
    body: str | None
    media_url: str | None
    thumbnail_url: str | None
    width: int | None
    height: int | None
    duration_sec: int | None
    deleted: bool
    sent_at: datetime


class MessagePage(Page[MessageDetail]):
    pass


class MemberSummary(Schema):
    user_id: UUID
    display_name: str
    avatar: Avatar


class ConversationDetail(Schema):
    id: UUID
    kind: ConversationKind
    session_id: UUID | None
    title: str = Field(description="The session's sport, or the other user's name.")
    locked_slot: SlotTime | None
    member_count: int
    other_members: list[MemberSummary] = Field(description="The first three besides the viewer.")
    is_muted: bool
    can_send: bool
    unread_count: int
    last_message: MessageDetail | None


class ConversationPage(Page[ConversationDetail]):
    unread_count: int = Field(description="Unread messages in all unmuted conversations.")


class ConversationEvent(Schema):
    conversation_id: UUID
