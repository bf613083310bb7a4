from sqlalchemy.orm import Session

from thirdhalf.core.services import MailMessage
from thirdhalf.core.task_queue import queue_task
from thirdhalf.mail.models import QueuedMail
from thirdhalf.mail.tasks import send_queued_mail


def queue_mail(db: Session, *, message: MailMessage) -> None:
    """Store `message`, which a worker sends once the transaction has committed."""
    db.add(QueuedMail(message=message.model_dump()))
    queue_task(db, send_queued_mail)
