import logging
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from thirdhalf.core.celery_app import register_periodic_task
from thirdhalf.core.clock import get_now
from thirdhalf.core.database import open_transaction
from thirdhalf.core.runtime import get_services
from thirdhalf.core.services import MailMessage
from thirdhalf.mail.models import QueuedMail

MAX_ATTEMPT_COUNT = 10

logger = logging.getLogger(__name__)


def send_next_mail(db: Session) -> bool:
    """Attempt the oldest due email that no other worker holds. Return False if there is none."""
    mail = db.scalar(
        select(QueuedMail)
        .where(QueuedMail.next_attempt_at <= get_now())
        .order_by(QueuedMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if mail is None:
        return False
    try:
        get_services().mail_sender.send_message(MailMessage.model_validate(mail.message))
    except Exception as error:
        # The exception's text can contain the recipient, so only its type is logged.
        logger.warning("sending mail %s failed with %s", mail.id, type(error).__name__)
        mail.next_attempt_at = get_now() + timedelta(minutes=2**mail.attempt_count)
        mail.attempt_count += 1
        if mail.attempt_count < MAX_ATTEMPT_COUNT:
            return True
    db.delete(mail)
    return True


@register_periodic_task(interval_seconds=30)
def send_queued_mail() -> None:
    has_due_mail = True
    while has_due_mail:
        with open_transaction() as db:
            has_due_mail = send_next_mail(db)
