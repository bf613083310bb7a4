from sqlalchemy.orm import Session

from thirdhalf.core.database import run_after_commit
from thirdhalf.core.services import MailMessage
from thirdhalf.mail.models import QueuedMail
from thirdhalf.mail.tasks import send_queued_mail


def queue_mail(db: Session, *, message: MailMessage) -> None:
    """Store `message`, which a worker sends once the transaction has committed."""
    db.add(QueuedMail(message=message.model_dump()))
    run_after_commit(db, send_queued_mail.delay)
