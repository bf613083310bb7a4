import re

import pytest
from fastapi_mail.errors import ConnectionErrors
from pydantic import AnyUrl

from tests.support.accounts import CREDENTIALS, EMAIL
from thirdhalf.core.services import MailMessage
from thirdhalf.mail.smtp import SmtpMailSender

MESSAGE = MailMessage(recipient=EMAIL, subject="Padel is locked in", paragraphs=["See you there"])


def read_code(mime_message):
    return re.search(r"\d{6}", mime_message.get_body("plain").get_content()).group()


@pytest.fixture
def send_message(smtp_server, mail_sender):
    def send_and_receive(**overrides):
        mail_sender.send_message(MESSAGE.model_copy(update=overrides))
        return smtp_server.messages[-1]

    return send_and_receive


def test_message_has_the_sender_and_recipient(send_message):
    message = send_message()

    assert (message["From"], message["To"]) == ("Third Half <support@example.com>", EMAIL)


def test_subject_keeps_non_ascii_text(send_message):
    assert send_message(subject="🎾 Léa invited سارة")["Subject"] == "🎾 Léa invited سارة"


def test_subject_stays_on_one_line(send_message):
    assert send_message(subject="Padel\r\ntonight")["Subject"] == "Padel tonight"


def test_html_part_escapes_markup(send_message):
    html = send_message(paragraphs=["<b>Al</b> joined"]).get_body("html").get_content()

    assert "<p>&lt;b&gt;Al&lt;/b&gt; joined</p>" in html


def test_text_part_keeps_markup_as_typed(send_message):
    message = send_message(paragraphs=["<b>Al</b> joined"])

    assert message.get_body("plain").get_content() == "<b>Al</b> joined"


def test_calendar_file_is_attached_beside_the_alternatives(send_message):
    message = send_message(calendar_file="BEGIN:VCALENDAR")

    assert message.get_content_type() == "multipart/mixed"
    assert [(part.get_content_type(), part.get_filename()) for part in message.iter_parts()] == [
        ("multipart/alternative", None),
        ("text/calendar", "third-half.ics"),
    ]


def test_calendar_file_keeps_non_ascii_text(send_message):
    [attachment] = send_message(calendar_file="LOCATION:Chez Léa\r\n").iter_attachments()

    assert attachment.get_content() == "LOCATION:Chez Léa\r\n"


def test_unsubscribe_url_adds_one_click_headers(send_message):
    url = f"https://example.com/unsubscribe/{'a' * 90}"

    headers = dict(send_message(unsubscribe_url=url).raw_items())

    assert headers["List-Unsubscribe"].strip() == f"<{url}>"
    assert headers["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


def test_credentials_require_starttls(settings, smtp_server, smtp_port):
    smtp_url = AnyUrl(f"smtp://user:secret@127.0.0.1:{smtp_port}")
    sender = SmtpMailSender(settings.model_copy(update={"smtp_url": smtp_url}))

    with pytest.raises(ConnectionErrors, match="STARTTLS"):
        sender.send_message(MESSAGE)


def test_delivered_code_verifies_the_address(organiser, smtp_server):
    organiser.post("/auth/email-verification/code")

    body = {"code": read_code(smtp_server.messages[0])}

    assert organiser.post("/auth/email-verification", json=body).json()["isEmailVerified"] is True


def test_delivered_code_resets_the_password(client, smtp_server):
    client.post("/auth/register", json=CREDENTIALS)
    client.post("/auth/password-reset/code", json={"email": EMAIL})

    body = CREDENTIALS | {"code": read_code(smtp_server.messages[0])}

    assert client.post("/auth/password-reset", json=body).status_code == 200
