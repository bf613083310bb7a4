"""The token and revocation endpoints of the Sign in with Apple REST API."""

from datetime import timedelta

import jwt
import requests

from thirdhalf.auth.errors import ProviderUnavailableError
from thirdhalf.auth.identity_tokens import APPLE_ISSUER, PROVIDER_TIMEOUT_SECONDS
from thirdhalf.core.clock import get_now
from thirdhalf.core.settings import APPLICATION_ID, Settings

CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


def create_client_secret(settings: Settings) -> str:
    if not (settings.apple_team_id and settings.apple_key_id and settings.apple_private_key):
        raise ProviderUnavailableError("APPLE_TEAM_ID, APPLE_KEY_ID or APPLE_PRIVATE_KEY is unset")
    claims = {
        "iss": settings.apple_team_id,
        "sub": APPLICATION_ID,
        "aud": APPLE_ISSUER,
        "iat": get_now(),
        "exp": get_now() + CLIENT_SECRET_LIFETIME,
    }
    key = jwt.Key.load(settings.apple_private_key.get_secret_value(), "ES256")
    return jwt.encode(claims, key, "ES256", headers={"kid": settings.apple_key_id})


class AppleApiClient:
    def __init__(self, settings: Settings, *, base_url: str = APPLE_ISSUER) -> None:
        self.settings = settings
        self.base_url = base_url

    def post_form(self, path: str, **fields: str) -> requests.Response:
        client_secret = create_client_secret(self.settings)
        try:
            response = requests.post(
                f"{self.base_url}{path}",
                data={"client_id": APPLICATION_ID, "client_secret": client_secret, **fields},
                timeout=PROVIDER_TIMEOUT_SECONDS,
            )
            response.raise_for_status()
        except requests.RequestException as error:
            raise ProviderUnavailableError(f"POST {path} failed: {error}") from error
        return response

    def exchange_code(self, authorization_code: str) -> str:
        response = self.post_form(
            "/auth/token", grant_type="authorization_code", code=authorization_code
        )
        return str(response.json()["refresh_token"])

    def revoke_token(self, refresh_token: str) -> None:
        self.post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")
