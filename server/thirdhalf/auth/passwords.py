"""Email and password identities."""

from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from passlib.context import CryptContext
from sqlalchemy.orm import Session

from thirdhalf.auth.accounts import find_user_by_email
from thirdhalf.auth.models import Identity, IdentityProvider
from thirdhalf.core.errors import ConflictError, UnauthorizedError
from thirdhalf.users.models import User

# Argon2id with OWASP's recommended parameters: 19 MiB, 2 iterations, 1 lane.
password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19456, argon2__rounds=2, argon2__parallelism=1
)
# Every thread that has computed a hash keeps its 19 MiB, so only one thread computes them.
hashing_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password-hashing")


def set_password(db: Session, *, user_id: UUID, email: str, password: str) -> None:
    db.merge(
        Identity(
            provider=IdentityProvider.EMAIL,
            subject=email,
            user_id=user_id,
            password_hash=hashing_executor.submit(password_context.hash, password).result(),
        )
    )


def create_password_user(db: Session, *, email: str, password: str) -> User:
    if find_user_by_email(db, email=email) is not None:
        raise ConflictError("email_taken", "email belongs to an existing account", field="email")
    user = User(email=email)
    db.add(user)
    db.flush()
    set_password(db, user_id=user.id, email=email, password=password)
    return user


def authenticate_password(db: Session, *, email: str, password: str) -> User:
    # A concurrent reset waits for this shared lock, and then revokes this sign-in too.
    identity = db.get(Identity, (IdentityProvider.EMAIL, email), with_for_update={"read": True})
    # For a null hash passlib verifies a dummy one, so an unknown email takes equally long.
    password_hash = identity.password_hash if identity else None
    is_valid = hashing_executor.submit(password_context.verify, password, password_hash).result()
    if identity is None or not is_valid:
        raise UnauthorizedError("invalid_credentials", "email and password match no account")
    return db.get_one(User, identity.user_id)
