from typing import Annotated

from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import (
    AfterValidator,
    AnyUrl,
    EmailStr,
    Field,
    HttpUrl,
    PostgresDsn,
    RedisDsn,
    SecretStr,
    UrlConstraints,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

# The iOS bundle identifier and the Android application id.
APPLICATION_ID = "app.thirdhalf"


def normalise_base_url(url: str) -> str:
    return str(HttpUrl(url)).rstrip("/")


def validate_private_key(pem: SecretStr) -> SecretStr:
    load_pem_private_key(pem.get_secret_value().encode(), password=None)
    return pem


class Settings(BaseSettings):
    """Process configuration. Each field is read from the upper-case environment variable."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn
    redis_url: RedisDsn
    # Redis pub/sub ignores the database number, so deployments that share Redis need a prefix.
    redis_key_prefix: str = "thirdhalf"
    secret_key: SecretStr = Field(min_length=32)
    public_base_url: Annotated[str, AfterValidator(normalise_base_url)]
    # A directory (file:///var/lib/thirdhalf) or an S3-compatible bucket (s3://name/prefix).
    file_storage_url: str
    smtp_url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)
    ]
    # The sender of every email, and the contact address on the support page.
    support_email: EmailStr
    # The OAuth client ids of the iOS and Android apps: the accepted audiences of Google's tokens.
    google_client_ids: list[str] = []
    apple_team_id: str | None = None
    # The id and the PEM text of a "Sign in with Apple" key, which token revocation needs.
    apple_key_id: str | None = None
    apple_private_key: Annotated[SecretStr, AfterValidator(validate_private_key)] | None = None
    # SHA-256 fingerprints of the certificates that sign the Android app.
    android_certificate_fingerprints: list[str] = []
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None
