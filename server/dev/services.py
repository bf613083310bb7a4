"""Stand-ins for the external services."""

from dataclasses import replace
from uuid import UUID

from dev.mailbox import MailboxSender
from thirdhalf.core.services import PushMessage, Services
from thirdhalf.core.settings import Settings
from thirdhalf.notifications.push import SocketPushSender
from thirdhalf.production_services import create_production_services


class ConsolePushSender(SocketPushSender):
    """Prints each push message before it delivers it to the connected devices."""

    def send_message(self, *, user_id: UUID, push_tokens: list[str], message: PushMessage) -> None:
        print(f"push kind={message.kind} user_id={user_id} token_count={len(push_tokens)}")
        super().send_message(user_id=user_id, push_tokens=push_tokens, message=message)


def create_dev_services(settings: Settings) -> Services:
    return replace(
        create_production_services(settings),
        push_sender=ConsolePushSender(),
        mail_sender=MailboxSender(),
    )
