"""Email and password identities."""

from passlib.context import CryptContext
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from thirdhalf.auth.models import Identity, IdentityProvider
from thirdhalf.core.errors import ConflictError, UnauthorizedError
from thirdhalf.users.models import User

# Argon2id with OWASP's recommended parameters: 19 MiB, 2 iterations, 1 lane.
password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19456, argon2__rounds=2, argon2__parallelism=1
)


def create_password_user(db: Session, *, email: str, password: str) -> User:
    password_hash = password_context.hash(password)
    user = User(email=email)
    db.add(user)
    db.flush()
    inserted_subject = db.scalar(
        insert(Identity)
        .values(
            provider=IdentityProvider.EMAIL,
            subject=email,
            user_id=user.id,
            password_hash=password_hash,
        )
        .on_conflict_do_nothing()
        .returning(Identity.subject)
    )
    if inserted_subject is None:
        raise ConflictError("email_taken", "email belongs to an existing account", field="email")
    return user


def authenticate_password(db: Session, *, email: str, password: str) -> User:
    identity = db.get(Identity, (IdentityProvider.EMAIL, email))
    # For a null hash passlib verifies a dummy one, so an unknown email takes equally long.
    is_valid = password_context.verify(password, identity.password_hash if identity else None)
    if identity is None or not is_valid:
        raise UnauthorizedError("invalid_credentials", "email and password match no account")
    return db.get_one(User, identity.user_id)
