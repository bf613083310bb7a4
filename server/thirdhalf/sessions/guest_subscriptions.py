"""The addresses that guests leave for updates, and their confirmation."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import (
    bindparam,
    select,
)
from sqlalchemy.orm import Session

from thirdhalf.core.runtime import get_settings
from thirdhalf.core.services import MailMessage
from thirdhalf.core.url_signing import create_link_token, read_link_token
from thirdhalf.mail.queue import queue_mail
from thirdhalf.sessions.models import GuestSubscription, Participant, SportSession
from thirdhalf.sessions.titles import format_session_title

TOKEN_PURPOSE = "guest-subscription"

SELECT_SUBSCRIPTION = select(GuestSubscription).filter_by(participant_id=bindparam("guest_id"))


def build_subscription_url(subscription: GuestSubscription, action: str) -> str:
    token = create_link_token(subscription.id.hex, purpose=TOKEN_PURPOSE)
    return f"{get_settings().public_base_url}/updates/{token}/{action}"


def find_subscription(db: Session, *, guest_id: UUID) -> GuestSubscription | None:
    return db.scalar(SELECT_SUBSCRIPTION, {"guest_id": guest_id})


def list_confirmed_subscriptions(
    db: Session, *, guest_ids: list[UUID]
) -> Sequence[GuestSubscription]:
    return db.scalars(
        select(GuestSubscription).where(
            GuestSubscription.participant_id.in_(guest_ids), GuestSubscription.is_confirmed
        )
    ).all()


def resolve_subscription_token(db: Session, *, token: str) -> GuestSubscription | None:
    """Return None if the token is authentic but its subscription has ended."""
    return db.get(GuestSubscription, UUID(read_link_token(token, purpose=TOKEN_PURPOSE)))


def set_guest_email(db: Session, *, session: SportSession, guest: Participant, email: str) -> None:
    """Replace the guest's address and ask its owner to confirm. An empty `email` deletes it."""
    if previous_subscription := find_subscription(db, guest_id=guest.id):
        db.delete(previous_subscription)
        db.flush()
    if not email:
        return
    subscription = GuestSubscription(id=uuid4(), participant_id=guest.id, email=email)
    db.add(subscription)
    title = format_session_title(sport=session.sport, spot_name=session.spot_name)
    message = MailMessage(
        recipient=email,
        subject="Confirm your email updates",
        paragraphs=[
            f"Confirm to get the final time and any changes for {title}.",
            "If you didn't ask for this, ignore it and you won't hear from us again.",
        ],
        action_label="Confirm updates",
        action_url=build_subscription_url(subscription, "confirm"),
    )
    queue_mail(db, message=message)
