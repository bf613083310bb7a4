from uuid import UUID

from thirdhalf.core.schemas import Schema
from thirdhalf.users.avatars import Avatar, build_avatar
from thirdhalf.users.models import User


class Account(Schema):
    """A user as only that user sees it."""

    id: UUID
    email: str | None
    is_email_verified: bool
    display_name: str | None
    avatar: Avatar
    weekly_goal: int
    terms_accepted: bool


def build_account(user: User) -> Account:
    return Account(
        id=user.id,
        email=user.email,
        is_email_verified=user.email_verified_at is not None,
        display_name=user.display_name,
        avatar=build_avatar(
            owner_id=user.id, display_name=user.display_name or "", photo_id=user.photo_id
        ),
        weekly_goal=user.weekly_goal,
        terms_accepted=user.terms_accepted_at is not None,
    )
