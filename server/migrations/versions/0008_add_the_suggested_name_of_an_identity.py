"""Add the suggested name of an identity"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column("identities", sa.Column("suggested_name", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("identities", "suggested_name")
