from datetime import datetime
from enum import StrEnum

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from thirdhalf.core.models import CreationTime, Model, PrimaryKey
from thirdhalf.users.models import UserId


class IdentityProvider(StrEnum):
    EMAIL = "email"
    GOOGLE = "google"
    APPLE = "apple"


class CodePurpose(StrEnum):
    EMAIL_VERIFICATION = "email_verification"
    PASSWORD_RESET = "password_reset"


class Identity(Model):
    """One way to sign in to an account. The subject of an email identity is the address."""

    __tablename__ = "identities"

    provider: Mapped[IdentityProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    password_hash: Mapped[str | None]
    # Prefills profile setup. Apple sends the name with the first sign-in only.
    suggested_name: Mapped[str | None]
    # Apple's refresh token, stored only so that it can be revoked.
    refresh_token: Mapped[str | None]


class Login(Model):
    """One signed-in device. Its bearer token is valid while this row exists and is not idle."""

    __tablename__ = "logins"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    push_token: Mapped[str | None] = mapped_column(unique=True)
    last_used_at: Mapped[CreationTime] = mapped_column(server_default=func.now(), index=True)
    created_at: Mapped[CreationTime]


class EmailCode(Model):
    """The latest one-time code that was emailed to a user for one purpose."""

    __tablename__ = "email_codes"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    issued_at: Mapped[datetime]
    # The number of codes issued since `window_started_at`.
    issue_count: Mapped[int]
    window_started_at: Mapped[datetime]


class UsedNonce(Model):
    __tablename__ = "used_nonces"

    value: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]


class PendingRevocation(Model):
    """The Apple refresh token of a deleted identity. The row is deleted once Apple revokes it."""

    __tablename__ = "pending_revocations"

    id: Mapped[PrimaryKey]
    refresh_token: Mapped[str]
    next_attempt_at: Mapped[CreationTime]
    created_at: Mapped[CreationTime]
