"""Interfaces of the external services. Entry points supply the implementations."""

from collections.abc import Mapping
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
    actor_id: UUID | None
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
class IdentityClaims:
    subject: str
    verified_email: str | None
    given_name: str | None


class IdentityVerifier(Protocol):
    def verify_token(self, id_token: str, *, nonce: str) -> IdentityClaims: ...


class AppleTokenClient(Protocol):
    def exchange_code(self, authorization_code: str) -> str:
        """Return the refresh token."""

    def revoke_token(self, refresh_token: str) -> None: ...


@dataclass(frozen=True)
class Services:
    push_sender: PushSender
    mail_sender: MailSender
    file_storage: ObjectStore
    # By provider name.
    identity_verifiers: Mapping[str, IdentityVerifier]
    apple_token_client: AppleTokenClient
