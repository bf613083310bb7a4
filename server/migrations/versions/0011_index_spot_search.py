"""Index spot search"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.drop_index(
        op.f("ix_places_spot_location"),
        table_name="places",
        postgresql_using="gist",
        postgresql_where="((kind)::text <> 'restaurant'::text)",
    )
    op.drop_index(
        op.f("ix_places_spot_search_text"),
        table_name="places",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_using="gin",
        postgresql_where="((kind)::text <> 'restaurant'::text)",
    )
    op.create_index(
        "ix_places_spot_search",
        "places",
        ["location", "search_text"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={"search_text": "gist_trgm_ops(siglen=256)"},
        postgresql_where=sa.text("kind <> 'restaurant'"),
    )
    op.create_index(
        "ix_places_town_name",
        "places",
        ["search_name"],
        unique=False,
        postgresql_where=sa.text("kind = 'town'"),
    )
    op.create_index(
        "ix_places_town_search",
        "places",
        ["search_name", "search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops", "search_text": "gin_trgm_ops"},
        postgresql_where=sa.text("kind = 'town'"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_places_town_search",
        table_name="places",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops", "search_text": "gin_trgm_ops"},
        postgresql_where=sa.text("kind = 'town'"),
    )
    op.drop_index(
        "ix_places_town_name", table_name="places", postgresql_where=sa.text("kind = 'town'")
    )
    op.drop_index(
        "ix_places_spot_search",
        table_name="places",
        postgresql_using="gist",
        postgresql_ops={"search_text": "gist_trgm_ops(siglen=256)"},
        postgresql_where=sa.text("kind <> 'restaurant'"),
    )
    op.create_index(
        op.f("ix_places_spot_search_text"),
        "places",
        ["search_text"],
        unique=False,
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_using="gin",
        postgresql_where="((kind)::text <> 'restaurant'::text)",
    )
    op.create_index(
        op.f("ix_places_spot_location"),
        "places",
        ["location"],
        unique=False,
        postgresql_using="gist",
        postgresql_where="((kind)::text <> 'restaurant'::text)",
    )
