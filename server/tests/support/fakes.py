from dataclasses import dataclass
from uuid import UUID

from thirdhalf.core.services import PushMessage


@dataclass
class PushDelivery:
    user_id: UUID
    push_tokens: list[str]
    message: PushMessage


class RecordingPushSender:
    def __init__(self):
        self.deliveries = []

    def send_message(self, *, user_id, push_tokens, message):
        self.deliveries.append(PushDelivery(user_id, push_tokens, message))

    def list_messages(self, user, kind):
        return [
            delivery.message
            for delivery in self.deliveries
            if delivery.user_id == user.user_id and delivery.message.kind == kind
        ]


class RecordingMailSender:
    def __init__(self):
        self.messages = []

    def send_message(self, message):
        self.messages.append(message)
