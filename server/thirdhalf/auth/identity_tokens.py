"""Verification of the OpenID Connect ID tokens of Google and Apple."""

import hashlib
from collections.abc import Mapping
from typing import Any

import google.auth.jwt
import jwt
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from thirdhalf.auth.errors import InvalidIdentityTokenError, ProviderUnavailableError
from thirdhalf.core.services import IdentityClaims
from thirdhalf.core.settings import APPLICATION_ID

GOOGLE_ISSUERS = ("accounts.google.com", "https://accounts.google.com")
GOOGLE_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"
APPLE_ISSUER = "https://appleid.apple.com"
APPLE_KEYS_URL = f"{APPLE_ISSUER}/auth/keys"

CLOCK_SKEW_SECONDS = 30
KEY_CACHE_SECONDS = 3600
PROVIDER_TIMEOUT_SECONDS = 5


def create_key_client(keys_url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(keys_url, lifespan=KEY_CACHE_SECONDS, timeout=PROVIDER_TIMEOUT_SECONDS)


def fetch_signing_key(key_client: jwt.PyJWKClient, id_token: str) -> jwt.PyJWK:
    try:
        return key_client.get_signing_key_from_jwt(id_token)
    except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError) as error:
        raise ProviderUnavailableError(f"fetching keys from {key_client.uri} failed") from error
    except jwt.PyJWTError as error:
        raise InvalidIdentityTokenError("it is malformed or its kid is unknown") from error


def read_claims(claims: Mapping[str, Any], *, expected_nonce: str) -> IdentityClaims:
    if claims.get("nonce") != expected_nonce:
        raise InvalidIdentityTokenError("its nonce claim does not match nonce")
    # Apple sends this claim as either a boolean or a string.
    is_email_verified = claims.get("email_verified") in (True, "true")
    email = claims.get("email") if is_email_verified else None
    return IdentityClaims(
        subject=claims["sub"],
        verified_email=email.lower() if email else None,
        given_name=claims.get("given_name"),
    )


class GoogleVerifier:
    def __init__(self, *, client_ids: list[str], keys_url: str = GOOGLE_KEYS_URL) -> None:
        self.client_ids = client_ids
        self.key_client = create_key_client(keys_url)

    def verify_token(self, id_token: str, *, nonce: str) -> IdentityClaims:
        if not self.client_ids:
            raise ProviderUnavailableError("GOOGLE_CLIENT_IDS is empty")
        # google-auth's own `verify_oauth2_token` would download the keys on every call.
        public_key = fetch_signing_key(self.key_client, id_token).key
        try:
            claims = google.auth.jwt.decode(  # type: ignore[no-untyped-call]
                id_token,
                certs=public_key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo),
                audience=self.client_ids,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except ValueError as error:
            raise InvalidIdentityTokenError("its signature, aud or exp is invalid") from error
        if claims.get("iss") not in GOOGLE_ISSUERS:
            raise InvalidIdentityTokenError("its iss is not Google")
        return read_claims(claims, expected_nonce=nonce)


class AppleVerifier:
    def __init__(self, *, keys_url: str = APPLE_KEYS_URL) -> None:
        self.key_client = create_key_client(keys_url)

    def verify_token(self, id_token: str, *, nonce: str) -> IdentityClaims:
        signing_key = fetch_signing_key(self.key_client, id_token)
        try:
            claims = jwt.decode(
                id_token,
                signing_key,
                algorithms=["RS256"],
                issuer=APPLE_ISSUER,
                audience=APPLICATION_ID,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "sub"]},
            )
        except jwt.InvalidTokenError as error:
            raise InvalidIdentityTokenError("its signature, iss, aud or exp is invalid") from error
        # The iOS library sends Apple the digest of the nonce.
        return read_claims(claims, expected_nonce=hashlib.sha256(nonce.encode()).hexdigest())
