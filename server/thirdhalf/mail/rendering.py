from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined

from thirdhalf.core.services import MailMessage

environment = Environment(
    loader=FileSystemLoader(Path(__file__).with_name("templates")),
    autoescape=True,
    undefined=StrictUndefined,
)


def render_html(message: MailMessage) -> str:
    return environment.get_template("message.html").render(message=message)


def render_text(message: MailMessage) -> str:
    action = message.action_url and f"{message.action_label}: {message.action_url}"
    unsubscribe = message.unsubscribe_url and f"Stop these emails: {message.unsubscribe_url}"
    return "\n\n".join(filter(None, [*message.paragraphs, message.code, action, unsubscribe]))
