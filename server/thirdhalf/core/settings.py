from typing import Annotated

from pydantic import AfterValidator, Field, HttpUrl, PostgresDsn, RedisDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


def normalise_base_url(url: str) -> str:
    return str(HttpUrl(url)).rstrip("/")


class Settings(BaseSettings):
    """Process configuration. Each field is read from the upper-case environment variable."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn
    redis_url: RedisDsn
    # Redis pub/sub ignores the database number, so deployments that share Redis need a prefix.
    redis_key_prefix: str = "thirdhalf"
    secret_key: SecretStr = Field(min_length=32)
    public_base_url: Annotated[str, AfterValidator(normalise_base_url)]
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None
