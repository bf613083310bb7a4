"""Index Discover by location and text"""

from alembic import op

revision = "0012"
down_revision = "0011"

LOCATION = "geography(ST_Point(spot_lon, spot_lat, 4326))"
SEARCH_TEXT = (
    "regexp_replace(pg_catalog.normalize(sport || ' ' || spot_name, 'NFKD'), "
    r"'[\u0300-\u036f]', '', 'g')"
)
CONDITION = "visibility = 'public' AND status IN ('voting', 'locked', 'restaurant_voting')"


def create_partial_index(name: str, definition: str) -> None:
    op.execute(f"CREATE INDEX {name} ON sessions USING {definition} WHERE {CONDITION}")


def upgrade() -> None:
    op.drop_index("ix_sessions_discover_location")
    op.drop_index("ix_sessions_discover_search_text")
    create_partial_index(
        "ix_sessions_discover", f"gist ({LOCATION}, {SEARCH_TEXT} gist_trgm_ops(siglen=256))"
    )


def downgrade() -> None:
    op.drop_index("ix_sessions_discover")
    create_partial_index("ix_sessions_discover_location", f"gist ({LOCATION})")
    create_partial_index("ix_sessions_discover_search_text", f"gin ({SEARCH_TEXT} gin_trgm_ops)")
