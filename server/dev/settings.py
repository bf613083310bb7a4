"""Local defaults for the settings that production requires."""

import os
from pathlib import Path

from sqlalchemy import make_url

from thirdhalf.core.settings import Settings

STORAGE_ROOT = Path(__file__).parents[1] / ".storage"
DEFAULTS = {
    "DATABASE_URL": "postgresql://localhost/thirdhalf_dev",
    "REDIS_URL": "redis://localhost:6379/0",
    "PUBLIC_BASE_URL": "http://127.0.0.1:8000",
    "SMTP_URL": "smtp://127.0.0.1:1025",
    "SUPPORT_EMAIL": "support@example.com",
    "SECRET_KEY": "development-only-secret-key-0123456789",
}


def load_dev_settings(database_suffix: str | None = None) -> Settings:
    """`database_suffix`, by default DATABASE_SUFFIX, gives a test run its own database and keys."""
    values = {name.lower(): os.environ.get(name) or default for name, default in DEFAULTS.items()}
    url = make_url(values["database_url"])
    database_name = f"{url.database}{database_suffix or os.environ.get('DATABASE_SUFFIX', '')}"
    values["database_url"] = url.set(database=database_name).render_as_string(hide_password=False)
    storage_directory = STORAGE_ROOT / database_name
    storage_directory.mkdir(parents=True, exist_ok=True)
    values["file_storage_url"] = storage_directory.as_uri()
    return Settings(**values, redis_key_prefix=database_name)  # type: ignore[arg-type]
