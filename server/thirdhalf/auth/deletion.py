from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from thirdhalf.auth.models import EmailCode, Identity, PendingRevocation
from thirdhalf.auth.tokens import revoke_all_tokens


def delete_credentials(db: Session, *, user_id: UUID) -> None:
    """Delete the user's identities, codes, logins and sockets, and queue the Apple revocation."""
    refresh_tokens = db.scalars(
        delete(Identity).where(Identity.user_id == user_id).returning(Identity.refresh_token)
    ).all()
    db.add_all(PendingRevocation(refresh_token=token) for token in refresh_tokens if token)
    db.execute(delete(EmailCode).where(EmailCode.user_id == user_id))
    revoke_all_tokens(db, user_id=user_id)
