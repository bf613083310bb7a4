"""Add reports and the Discover indexes"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "message",
                "memory",
                "comment",
                "profile",
                "session",
                name="reporttargettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "harassment",
                "inappropriate",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_reports_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "target_id",
            "target_type",
            "reporter_id",
            name=op.f("uq_reports_target_id_target_type_reporter_id"),
        ),
    )
    op.create_index(op.f("ix_reports_author_id"), "reports", ["author_id"], unique=False)
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(
        "ix_reports_unresolved",
        "reports",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(
        "ix_sessions_discover_location",
        "sessions",
        [sa.literal_column("geography(ST_Point(spot_lon, spot_lat, 4326))")],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text(
            "visibility = 'public' AND status IN ('voting', 'locked', 'restaurant_voting')"
        ),
    )
    op.create_index(
        "ix_sessions_discover_search_text",
        "sessions",
        [
            sa.literal_column(
                "regexp_replace(pg_catalog.normalize(sport || ' ' || spot_name, 'NFKD'), "
                r"'[\u0300-\u036f]', '', 'g')"
            ).label("search_text")
        ],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_where=sa.text(
            "visibility = 'public' AND status IN ('voting', 'locked', 'restaurant_voting')"
        ),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_sessions_discover_search_text",
        table_name="sessions",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_where=sa.text(
            "visibility = 'public' AND status IN ('voting', 'locked', 'restaurant_voting')"
        ),
    )
    op.drop_index(
        "ix_sessions_discover_location",
        table_name="sessions",
        postgresql_using="gist",
        postgresql_where=sa.text(
            "visibility = 'public' AND status IN ('voting', 'locked', 'restaurant_voting')"
        ),
    )
    op.drop_index(
        "ix_reports_unresolved",
        table_name="reports",
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_author_id"), table_name="reports")
    op.drop_table("reports")
