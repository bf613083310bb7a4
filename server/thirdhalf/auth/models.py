from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from thirdhalf.core.models import CreationTime, Model, PrimaryKey


class IdentityProvider(StrEnum):
    EMAIL = "email"


class Identity(Model):
    """One way to sign in to an account. The subject of an email identity is the address."""

    __tablename__ = "identities"

    provider: Mapped[IdentityProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    password_hash: Mapped[str | None]


class Login(Model):
    """One signed-in device. Its bearer token is valid while this row exists."""

    __tablename__ = "logins"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    push_token: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]
