"""Add sign-in providers, email codes and notification preferences"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "pending_revocations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_revocations")),
    )
    op.create_table(
        "used_nonces",
        sa.Column("value", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("value", name=op.f("pk_used_nonces")),
    )
    op.create_table(
        "email_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "email_verification",
                "password_reset",
                name="codepurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("issue_count", sa.Integer(), nullable=False),
        sa.Column("window_started_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_email_codes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "notification_preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("muted_kinds", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_email_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_notification_preferences_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_notification_preferences")),
    )
    op.add_column("identities", sa.Column("refresh_token", sa.Text(), nullable=True))
    op.add_column(
        "logins",
        sa.Column(
            "last_used_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
    )
    op.create_index(op.f("ix_logins_last_used_at"), "logins", ["last_used_at"], unique=False)
    op.add_column("notifications", sa.Column("conversation_id", sa.Uuid(), nullable=True))
    op.add_column("notifications", sa.Column("source_id", sa.Uuid(), nullable=True))
    op.add_column("notifications", sa.Column("actor_id", sa.Uuid(), nullable=True))
    op.add_column(
        "notifications", sa.Column("email_due_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.create_index(
        op.f("ix_notifications_actor_id"),
        "notifications",
        ["actor_id"],
        unique=False,
        postgresql_where=sa.text("actor_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_conversation_id_user_id"),
        "notifications",
        ["conversation_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("conversation_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_email_due_at"),
        "notifications",
        ["email_due_at"],
        unique=False,
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_source_id"),
        "notifications",
        ["source_id"],
        unique=False,
        postgresql_where=sa.text("source_id IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT is_read"),
    )
    op.create_foreign_key(
        op.f("fk_notifications_conversation_id"),
        "notifications",
        "conversations",
        ["conversation_id"],
        ["id"],
        ondelete="CASCADE",
    )
    op.create_foreign_key(
        op.f("fk_notifications_actor_id"),
        "notifications",
        "users",
        ["actor_id"],
        ["id"],
        ondelete="CASCADE",
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_notifications_actor_id"), "notifications", type_="foreignkey")
    op.drop_constraint(
        op.f("fk_notifications_conversation_id"), "notifications", type_="foreignkey"
    )
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("NOT is_read"),
    )
    op.drop_index(
        op.f("ix_notifications_source_id"),
        table_name="notifications",
        postgresql_where=sa.text("source_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_notifications_email_due_at"),
        table_name="notifications",
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_notifications_conversation_id_user_id"),
        table_name="notifications",
        postgresql_where=sa.text("conversation_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_notifications_actor_id"),
        table_name="notifications",
        postgresql_where=sa.text("actor_id IS NOT NULL"),
    )
    op.drop_column("notifications", "email_due_at")
    op.drop_column("notifications", "actor_id")
    op.drop_column("notifications", "source_id")
    op.drop_column("notifications", "conversation_id")
    op.drop_index(op.f("ix_logins_last_used_at"), table_name="logins")
    op.drop_column("logins", "last_used_at")
    op.drop_column("identities", "refresh_token")
    op.drop_table("notification_preferences")
    op.drop_table("email_codes")
    op.drop_table("used_nonces")
    op.drop_table("pending_revocations")
