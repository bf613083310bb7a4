"""Stand-ins for the external services."""

from uuid import UUID

from thirdhalf.core.services import PushMessage, Services
from thirdhalf.notifications.push import SocketPushSender


class ConsolePushSender(SocketPushSender):
    """Prints each push message before it delivers it to the connected devices."""

    def send_message(self, *, user_id: UUID, push_tokens: list[str], message: PushMessage) -> None:
        print(f"push kind={message.kind} user_id={user_id} token_count={len(push_tokens)}")
        super().send_message(user_id=user_id, push_tokens=push_tokens, message=message)


def create_dev_services() -> Services:
    return Services(push_sender=ConsolePushSender())
