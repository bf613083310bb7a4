"""Add weekly organising"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "guest_browsers",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("participant_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["participant_id"],
            ["participants.id"],
            name=op.f("fk_guest_browsers_participant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", "participant_id", name=op.f("pk_guest_browsers")),
    )
    op.create_index(
        op.f("ix_guest_browsers_participant_id"), "guest_browsers", ["participant_id"], unique=False
    )
    op.create_table(
        "guest_subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("participant_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("is_confirmed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["participant_id"],
            ["participants.id"],
            name=op.f("fk_guest_subscriptions_participant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guest_subscriptions")),
        sa.UniqueConstraint("participant_id", name=op.f("uq_guest_subscriptions_participant_id")),
    )
    op.create_table(
        "personal_links",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("participant_id", sa.Uuid(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["participant_id"],
            ["participants.id"],
            name=op.f("fk_personal_links_participant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_personal_links")),
    )
    op.create_index(
        op.f("ix_personal_links_participant_id"), "personal_links", ["participant_id"], unique=False
    )
    op.add_column(
        "participants",
        sa.Column("waitlist_order", sa.Integer(), server_default="0", nullable=False),
    )
    op.add_column(
        "participants",
        sa.Column(
            "is_from_discover", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
    )
    op.drop_index(op.f("ix_participants_guest_token_hash"), table_name="participants")
    op.drop_column("participants", "guest_token_hash")
    op.add_column(
        "restaurant_options",
        sa.Column(
            "has_listed_hours", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
    )
    op.add_column(
        "restaurant_options", sa.Column("local_closing_time", sa.DateTime(), nullable=True)
    )
    op.add_column("sessions", sa.Column("vote_deadline", sa.DateTime(timezone=True), nullable=True))
    op.add_column(
        "sessions",
        sa.Column(
            "locks_at_deadline", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
    )
    op.add_column(
        "sessions", sa.Column("deadline_reminder_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column(
        "sessions", sa.Column("next_reminder_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column("sessions", sa.Column("next_session_id", sa.Uuid(), nullable=True))
    op.create_index(
        op.f("ix_sessions_deadline_reminder_at"), "sessions", ["deadline_reminder_at"], unique=False
    )
    op.create_index(op.f("ix_sessions_vote_deadline"), "sessions", ["vote_deadline"], unique=False)
    op.create_foreign_key(
        op.f("fk_sessions_next_session_id"), "sessions", "sessions", ["next_session_id"], ["id"]
    )
    op.add_column(
        "slots",
        sa.Column("was_full", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )


def downgrade() -> None:
    op.drop_column("slots", "was_full")
    op.drop_constraint(op.f("fk_sessions_next_session_id"), "sessions", type_="foreignkey")
    op.drop_index(op.f("ix_sessions_vote_deadline"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_deadline_reminder_at"), table_name="sessions")
    op.drop_column("sessions", "next_session_id")
    op.drop_column("sessions", "next_reminder_at")
    op.drop_column("sessions", "deadline_reminder_at")
    op.drop_column("sessions", "locks_at_deadline")
    op.drop_column("sessions", "vote_deadline")
    op.drop_column("restaurant_options", "local_closing_time")
    op.drop_column("restaurant_options", "has_listed_hours")
    op.add_column(
        "participants", sa.Column("guest_token_hash", sa.TEXT(), autoincrement=False, nullable=True)
    )
    op.create_index(
        op.f("ix_participants_guest_token_hash"), "participants", ["guest_token_hash"], unique=False
    )
    op.drop_column("participants", "is_from_discover")
    op.drop_column("participants", "waitlist_order")
    op.drop_index(op.f("ix_personal_links_participant_id"), table_name="personal_links")
    op.drop_table("personal_links")
    op.drop_table("guest_subscriptions")
    op.drop_index(op.f("ix_guest_browsers_participant_id"), table_name="guest_browsers")
    op.drop_table("guest_browsers")
