from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.orm import Session

from thirdhalf.core.database import run_after_commit
from thirdhalf.notifications.models import Notification, NotificationKind
from thirdhalf.notifications.tasks import push_notifications


def create_notifications(
    db: Session,
    *,
    user_ids: Iterable[UUID],
    kind: NotificationKind,
    session_id: UUID | None,
    title: str,
    body: str,
) -> None:
    """Store one notification per user and queue their delivery."""
    rows = [
        {"user_id": user_id, "kind": kind, "session_id": session_id, "title": title, "body": body}
        for user_id in user_ids
    ]
    if rows:
        db.execute(insert(Notification), rows)
        run_after_commit(db, push_notifications.delay)
