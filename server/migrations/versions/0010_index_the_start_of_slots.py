"""Index the start of slots"""

from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_index("ix_slots_start", "slots", ["start"], unique=False)


def downgrade() -> None:
    op.drop_index("ix_slots_start", table_name="slots")
