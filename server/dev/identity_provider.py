"""A stand-in for the servers of Google and Apple. The production clients call it over HTTP."""

import hashlib
from collections import Counter
from datetime import timedelta
from typing import Annotated, Any, Literal

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from fastapi import APIRouter, Depends, Form, HTTPException, Response
from jwt.algorithms import RSAAlgorithm

from thirdhalf.auth.schemas import Email
from thirdhalf.core.clock import get_now
from thirdhalf.core.schemas import Schema

GOOGLE_CLIENT_ID = "development.apps.googleusercontent.com"
APPLE_CLIENT_ID = "app.thirdhalf"
APPLE_TEAM_ID = "DEVTEAM123"
ISSUERS = {"google": "https://accounts.google.com", "apple": "https://appleid.apple.com"}
AUDIENCES = {"google": GOOGLE_CLIENT_ID, "apple": APPLE_CLIENT_ID}

KEY_ID = "development"
SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
APPLE_CLIENT_KEY = ec.generate_private_key(ec.SECP256R1())
APPLE_CLIENT_KEY_PEM = APPLE_CLIENT_KEY.private_bytes(
    Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
).decode()

FormField = Annotated[str, Form()]

router = APIRouter(prefix="/dev", include_in_schema=False)
request_counts: Counter[str] = Counter()
revoked_tokens: list[str] = []


class IdentityTokenRequest(Schema):
    provider: Literal["google", "apple"]
    email: Email
    nonce: str


def build_claims(*, provider: str, email: str, nonce: str) -> dict[str, Any]:
    return {
        "iss": ISSUERS[provider],
        "aud": AUDIENCES[provider],
        "sub": hashlib.sha256(f"{provider}:{email}".encode()).hexdigest()[:21],
        "iat": get_now(),
        "exp": get_now() + timedelta(minutes=10),
        "nonce": hashlib.sha256(nonce.encode()).hexdigest() if provider == "apple" else nonce,
        "email": email,
        "email_verified": True,
    }


def sign_claims(claims: dict[str, Any], key: rsa.RSAPrivateKey = SIGNING_KEY) -> str:
    return jwt.encode(claims, jwt.Key.load(key, "RS256"), "RS256", headers={"kid": KEY_ID})


def authenticate_apple_client(client_id: FormField, client_secret: FormField) -> None:
    try:
        jwt.decode(
            client_secret,
            jwt.Key.load(APPLE_CLIENT_KEY.public_key(), "ES256"),
            algorithms=["ES256"],
            issuer=APPLE_TEAM_ID,
            audience=ISSUERS["apple"],
            subject=client_id,
            options={"require": ["iat", "exp", "sub"]},
        )
    except jwt.InvalidTokenError as error:
        raise HTTPException(400, "invalid_client") from error


@router.post("/identity-tokens")
def issue_identity_token(body: IdentityTokenRequest) -> dict[str, str]:
    """Return what the provider's sign-in sheet gives the app."""
    claims = build_claims(provider=body.provider, email=body.email, nonce=body.nonce)
    name = body.email.partition("@")[0].title()
    if body.provider == "google":
        return {"idToken": sign_claims(claims | {"given_name": name})}
    authorization_code = f"code-{claims['sub']}"
    return {
        "idToken": sign_claims(claims),
        "authorizationCode": authorization_code,
        "displayName": name,
    }


@router.get("/auth/keys")
def list_keys() -> dict[str, Any]:
    request_counts["keys"] += 1
    key = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
    return {"keys": [{**key, "kid": KEY_ID, "alg": "RS256", "use": "sig"}]}


@router.post("/auth/token", dependencies=[Depends(authenticate_apple_client)])
def exchange_code(grant_type: FormField, code: FormField) -> dict[str, str]:
    if grant_type != "authorization_code" or not code.startswith("code-"):
        raise HTTPException(400, "invalid_grant")
    return {"refresh_token": code.replace("code-", "refresh-")}


@router.post("/auth/revoke", dependencies=[Depends(authenticate_apple_client)])
def revoke_token(token: FormField) -> Response:
    revoked_tokens.append(token)
    return Response()
