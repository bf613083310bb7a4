from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from thirdhalf.core.schemas import Schema
from thirdhalf.users.schemas import Account

MAX_PASSWORD_LENGTH = 128

Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[str, Field(min_length=8, max_length=MAX_PASSWORD_LENGTH)]


class RegisterRequest(Schema):
    email: Email
    password: NewPassword


class LoginRequest(Schema):
    email: Email
    password: str = Field(max_length=MAX_PASSWORD_LENGTH)


class AuthResponse(Schema):
    token: str
    user: Account
