import email
import email.policy
import socket

import pytest
from aiosmtpd.controller import Controller
from pydantic import AnyUrl

from thirdhalf.mail.smtp import SmtpMailSender


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.is_available = True

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if not self.is_available:
            return "451 Try again later"
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@pytest.fixture
def smtp_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def smtp_server(smtp_port, settings, mail_sender, monkeypatch):
    """A local SMTP server, to which the mail queue sends through `SmtpMailSender`."""
    handler = RecordingHandler()
    controller = Controller(handler, hostname="127.0.0.1", port=smtp_port)
    controller.start()
    smtp_url = AnyUrl(f"smtp://127.0.0.1:{smtp_port}")
    sender = SmtpMailSender(settings.model_copy(update={"smtp_url": smtp_url}))
    monkeypatch.setattr(mail_sender, "send_message", sender.send_message)
    yield handler
    controller.stop()
