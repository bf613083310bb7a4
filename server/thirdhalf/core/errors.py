"""Domain exceptions. `code` is stable, and clients map it to their own text."""

from typing import ClassVar


class DomainError(Exception):
    status: ClassVar[int]

    def __init__(self, code: str, message: str, *, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field = field
        self.headers: dict[str, str] = {}


class UnauthorizedError(DomainError):
    status = 401


class ForbiddenError(DomainError):
    status = 403


class NotFoundError(DomainError):
    status = 404


class ConflictError(DomainError):
    status = 409


class InvalidInputError(DomainError):
    status = 422


class RateLimitError(DomainError):
    status = 429

    def __init__(self, code: str, message: str, retry_after_seconds: int) -> None:
        super().__init__(code, message)
        self.headers["Retry-After"] = str(retry_after_seconds)
