from thirdhalf.core.errors import DomainError, InvalidInputError, UnauthorizedError


class ProviderUnavailableError(DomainError):
    status = 503

    def __init__(self, message: str) -> None:
        super().__init__("provider_unavailable", message)


class InvalidIdentityTokenError(UnauthorizedError):
    def __init__(self, reason: str) -> None:
        super().__init__("invalid_identity_token", f"idToken is refused: {reason}")


class InvalidCodeError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("code_invalid", "code is wrong, used or expired", field="code")
