"""Deletion without the app. An emailed link authenticates the user of any identity provider."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from thirdhalf.core.errors import NotFoundError
from thirdhalf.core.runtime import get_settings
from thirdhalf.core.services import MailMessage
from thirdhalf.core.url_signing import create_link_token, read_link_token
from thirdhalf.mail.queue import queue_mail
from thirdhalf.users.models import User

LINK_PURPOSE = "account-deletion"
LINK_LIFETIME = timedelta(hours=1)


def send_deletion_links(db: Session, *, email: str) -> None:
    """Queue one email for each account that has the address `email`."""
    for user_id in db.scalars(select(User.id).filter_by(email=email, deleted_at=None)).all():
        token = create_link_token(str(user_id), purpose=LINK_PURPOSE)
        message = MailMessage(
            recipient=email,
            subject="Delete your Third Half account",
            paragraphs=[
                "We got a request to delete your account. Use this link within an hour to confirm.",
                "If that wasn't you, ignore this email and nothing will change.",
            ],
            action_label="Review and delete",
            action_url=f"{get_settings().public_base_url}/delete-account/confirm?token={token}",
        )
        queue_mail(db, message=message)


def get_linked_user(db: Session, *, token: str) -> User:
    user_id = UUID(read_link_token(token, purpose=LINK_PURPOSE, max_age=LINK_LIFETIME))
    user = db.scalar(select(User).filter_by(id=user_id, deleted_at=None))
    if user is None:
        raise NotFoundError("link_invalid", f"account {user_id} has been deleted already")
    return user
