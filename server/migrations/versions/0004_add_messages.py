"""Add messages"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("text", "photo", "voice", name="messagetype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_messages_media_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id", "sequence", name=op.f("uq_messages_conversation_id_sequence")
        ),
    )
    op.create_index(op.f("ix_messages_media_id"), "messages", ["media_id"], unique=False)
    op.create_index(op.f("ix_messages_sender_id"), "messages", ["sender_id"], unique=False)
    op.add_column(
        "conversation_members",
        sa.Column("hidden_sequence", sa.Integer(), server_default="0", nullable=False),
    )
    op.add_column(
        "conversation_members",
        sa.Column("read_sequence", sa.Integer(), server_default="0", nullable=False),
    )
    op.add_column(
        "conversation_members",
        sa.Column("is_muted", sa.Boolean(), server_default="false", nullable=False),
    )
    op.add_column("conversations", sa.Column("direct_key", sa.Text(), nullable=True))
    op.add_column(
        "conversations",
        sa.Column("last_sequence", sa.Integer(), server_default="0", nullable=False),
    )
    op.create_unique_constraint(
        op.f("uq_conversations_direct_key"), "conversations", ["direct_key"]
    )


def downgrade() -> None:
    op.drop_constraint(op.f("uq_conversations_direct_key"), "conversations", type_="unique")
    op.drop_column("conversations", "last_sequence")
    op.drop_column("conversations", "direct_key")
    op.drop_column("conversation_members", "is_muted")
    op.drop_column("conversation_members", "read_sequence")
    op.drop_column("conversation_members", "hidden_sequence")
    op.drop_index(op.f("ix_messages_sender_id"), table_name="messages")
    op.drop_index(op.f("ix_messages_media_id"), table_name="messages")
    op.drop_table("messages")
