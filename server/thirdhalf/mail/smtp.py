import asyncio
from io import BytesIO
from urllib.parse import unquote

from fastapi import UploadFile
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.schemas import MultipartSubtypeEnum
from pydantic import NameEmail, SecretStr
from starlette.datastructures import Headers

from thirdhalf.core.services import MailMessage
from thirdhalf.core.settings import Settings
from thirdhalf.mail.rendering import render_html, render_text


def build_calendar_attachment(calendar_file: str) -> UploadFile:
    return UploadFile(
        BytesIO(calendar_file.encode()),
        filename="third-half.ics",
        headers=Headers({"content-type": "text/calendar"}),
    )


class SmtpMailSender:
    """`smtps://` uses TLS. `smtp://` requires STARTTLS whenever it carries credentials."""

    def __init__(self, settings: Settings) -> None:
        url = settings.smtp_url
        uses_tls = url.scheme == "smtps"
        self.client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=url.host or "",
                MAIL_PORT=url.port or (465 if uses_tls else 587),
                MAIL_USERNAME=unquote(url.username or ""),
                MAIL_PASSWORD=SecretStr(unquote(url.password or "")),
                USE_CREDENTIALS=bool(url.username),
                MAIL_SSL_TLS=uses_tls,
                MAIL_STARTTLS=bool(url.username) and not uses_tls,
                MAIL_FROM=settings.support_email,
                MAIL_FROM_NAME="Third Half",
            )
        )

    def send_message(self, message: MailMessage) -> None:
        headers = {
            "List-Unsubscribe": f"<{message.unsubscribe_url}>",
            "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
        }
        calendar_file = message.calendar_file
        mime_message = MessageSchema(
            recipients=[NameEmail("", message.recipient)],
            subject=message.subject,
            body=render_text(message),
            alternative_body=render_html(message),
            subtype=MessageType.plain,
            multipart_subtype=MultipartSubtypeEnum.alternative,
            attachments=[build_calendar_attachment(calendar_file)] if calendar_file else [],
            headers=headers if message.unsubscribe_url else None,
        )
        asyncio.run(self.client.send_message(mime_message))
