"""Interfaces of the external services. Entry points supply the implementations."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from obstore.store import ObjectStore

from thirdhalf.core.schemas import Schema


class PushMessage(Schema):
    id: UUID
    kind: str
    session_id: UUID | None
    conversation_id: UUID | None
    title: str
    body: str


class PushSender(Protocol):
    def send_message(
        self, *, user_id: UUID, push_tokens: list[str], message: PushMessage
    ) -> None: ...


class MailMessage(Schema):
    """The content of an email as plain text. The sender applies the layout and escapes it."""

    recipient: str
    subject: str
    paragraphs: list[str]
    # A one-time code, displayed prominently.
    code: str | None = None
    action_label: str | None = None
    action_url: str | None = None
    unsubscribe_url: str | None = None
    # The text of an iCalendar attachment.
    calendar_file: str | None = None


class MailSender(Protocol):
    def send_message(self, message: MailMessage) -> None: ...


@dataclass(frozen=True)
class Services:
    push_sender: PushSender
    mail_sender: MailSender
    file_storage: ObjectStore
