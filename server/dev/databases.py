"""Creation and migration of development and test databases."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, text

from thirdhalf.core.runtime import build_driver_url

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str, *, drop_existing: bool) -> None:
    """Create the database if it is missing, and migrate it to the latest revision."""
    url = build_driver_url(database_url)
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    quoted_name = engine.dialect.identifier_preparer.quote(str(url.database))
    with engine.connect() as connection:
        if drop_existing:
            connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
        if url.database not in connection.scalars(text("SELECT datname FROM pg_database")):
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )
    command.upgrade(build_alembic_config(database_url), "head")
