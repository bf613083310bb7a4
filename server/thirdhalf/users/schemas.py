from uuid import UUID

from thirdhalf.core.runtime import get_settings
from thirdhalf.core.schemas import Schema
from thirdhalf.core.statements import AnyRow
from thirdhalf.users.avatars import Avatar, build_avatar
from thirdhalf.users.models import User

USER_SUMMARY_COLUMNS = (User.id, User.display_name, User.photo_id)


class UserSummary(Schema):
    """A user as other people see it."""

    id: UUID
    display_name: str
    avatar: Avatar


def build_user_summary(row: AnyRow) -> UserSummary:
    """`row` has the `USER_SUMMARY_COLUMNS`."""
    avatar = build_avatar(owner_id=row.id, display_name=row.display_name, photo_id=row.photo_id)
    return UserSummary(id=row.id, display_name=row.display_name, avatar=avatar)


class Account(Schema):
    """A user as only that user sees it."""

    id: UUID
    email: str | None
    is_email_verified: bool
    display_name: str | None
    avatar: Avatar
    profile_url: str
    weekly_goal: int
    terms_accepted: bool


def build_account(user: User | AnyRow) -> Account:
    return Account(
        id=user.id,
        email=user.email,
        is_email_verified=user.email_verified_at is not None,
        display_name=user.display_name,
        avatar=build_avatar(
            owner_id=user.id, display_name=user.display_name or "", photo_id=user.photo_id
        ),
        profile_url=f"{get_settings().public_base_url}/u/{user.id}",
        weekly_goal=user.weekly_goal,
        terms_accepted=user.terms_accepted_at is not None,
    )
