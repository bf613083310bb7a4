"""A mail sender that keeps messages in Redis, and the pages that show them."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from redis import Redis

from thirdhalf.core.runtime import get_settings
from thirdhalf.core.services import MailMessage
from thirdhalf.mail.rendering import render_html

router = APIRouter(prefix="/dev/mailbox", include_in_schema=False)


def connect_redis() -> Redis:
    return Redis.from_url(str(get_settings().redis_url))


def get_mailbox_key(recipient: str) -> str:
    return f"{get_settings().redis_key_prefix}:mailbox:{recipient}"


class MailboxSender:
    def send_message(self, message: MailMessage) -> None:
        connect_redis().lpush(get_mailbox_key(message.recipient), message.model_dump_json())
        url = f"{get_settings().public_base_url}/dev/mailbox/{message.recipient}/0"
        print(f'mail "{message.subject}": {url}')


@router.get("/{recipient}")
def list_messages(recipient: str) -> list[MailMessage]:
    """Return the messages to `recipient`, latest first."""
    values = connect_redis().lrange(get_mailbox_key(recipient), 0, -1)
    return [MailMessage.model_validate_json(value) for value in values]


@router.get("/{recipient}/{index}")
def get_message_page(recipient: str, index: int) -> HTMLResponse:
    return HTMLResponse(render_html(list_messages(recipient)[index]))
