from sqlalchemy.orm import Mapped, mapped_column

from thirdhalf.core.models import CreationTime, Model
from thirdhalf.users.models import UserId


class PendingErasure(Model):
    """A recently deleted account, whose erasure a periodic task repeats."""

    __tablename__ = "pending_erasures"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]
