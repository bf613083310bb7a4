import asyncio
from email.message import Message
from io import BytesIO
from typing import cast
from urllib.parse import unquote

from fastapi import UploadFile
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.connection import Connection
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

    async def build_mime_message(self, message: MailMessage) -> Message:
        headers = {
            "List-Unsubscribe": f"<{message.unsubscribe_url}>",
            "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
        }
        calendar_file = message.calendar_file
        schema = MessageSchema(
            recipients=[NameEmail("", message.recipient)],
            subject=" ".join(message.subject.split()),
            body=render_text(message),
            alternative_body=render_html(message),
            subtype=MessageType.plain,
            multipart_subtype=MultipartSubtypeEnum.alternative,
            attachments=[build_calendar_attachment(calendar_file)] if calendar_file else [],
            headers=headers if message.unsubscribe_url else None,
        )
        mime_message = cast(Message, await self.client.get_message(schema))
        # fastapi-mail uses multipart/related, in which mail clients can hide an attachment, and
        # drops the attachment's charset.
        mime_message.set_type("multipart/mixed")
        for part in mime_message.walk():
            if part.get_content_type() == "text/calendar":
                part.set_param("charset", "utf-8")
        return mime_message

    async def deliver_message(self, message: MailMessage) -> None:
        mime_message = await self.build_mime_message(message)
        async with Connection(self.client.config) as connection:
            await connection.session.send_message(mime_message)

    def send_message(self, message: MailMessage) -> None:
        asyncio.run(self.deliver_message(message))
