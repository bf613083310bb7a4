from typing import Annotated, Literal

from pydantic import AfterValidator, EmailStr, Field, TypeAdapter

from thirdhalf.core.schemas import Schema
from thirdhalf.users.schemas import Account

MAX_PASSWORD_LENGTH = 128


def extract_digits(text: str) -> str:
    return "".join(str(int(character)) for character in text if character.isdecimal())


Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[str, Field(min_length=8, max_length=MAX_PASSWORD_LENGTH)]
# People paste a code with spaces or a hyphen, and some keyboards type non-ASCII digits.
Code = Annotated[str, Field(max_length=32), AfterValidator(extract_digits)]
OpaqueToken = Annotated[str, Field(max_length=8192, pattern=r"^[!-~]+$")]

EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(Email)


class RegisterRequest(Schema):
    email: Email
    password: NewPassword


class LoginRequest(Schema):
    email: Email
    password: str = Field(max_length=MAX_PASSWORD_LENGTH)


class NonceResponse(Schema):
    nonce: str


class ProviderSignInRequest(Schema):
    provider: Literal["google", "apple"]
    id_token: OpaqueToken
    nonce: OpaqueToken = Field(description="The value from POST /auth/nonce, not hashed.")
    authorization_code: OpaqueToken | None = None
    display_name: str | None = Field(default=None, max_length=1000)


class EmailVerificationRequest(Schema):
    code: Code


class ResetCodeRequest(Schema):
    email: Email


class PasswordResetRequest(Schema):
    email: Email
    code: Code
    password: NewPassword


class AuthResponse(Schema):
    token: str
    user: Account
    suggested_name: str | None = Field(description="The provider's name for the user.")
