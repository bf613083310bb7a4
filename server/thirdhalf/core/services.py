"""Interfaces of the external services. Entry points supply the implementations."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from thirdhalf.core.schemas import Schema


class PushMessage(Schema):
    id: UUID
    kind: str
    session_id: UUID | None
    title: str
    body: str


class PushSender(Protocol):
    def send_message(
        self, *, user_id: UUID, push_tokens: list[str], message: PushMessage
    ) -> None: ...


@dataclass(frozen=True)
class Services:
    push_sender: PushSender
