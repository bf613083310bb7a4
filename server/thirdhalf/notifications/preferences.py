from uuid import UUID

from sqlalchemy import (
    bindparam,
    select,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from thirdhalf.core.statements import execute_statement
from thirdhalf.notifications.models import NotificationPreference
from thirdhalf.notifications.schemas import NotificationSettings, NotificationSettingsRequest

SELECT_PREFERENCE = select(NotificationPreference.__table__).filter_by(user_id=bindparam("user_id"))


def get_notification_settings(db: Session, *, user_id: UUID) -> NotificationSettings:
    preference = execute_statement(db, SELECT_PREFERENCE, user_id=user_id).first()
    if preference is None:
        return NotificationSettings(muted_kinds=[], is_email_enabled=True)
    return NotificationSettings.model_validate(preference, from_attributes=True)


def update_notification_settings(
    db: Session, *, user_id: UUID, changes: NotificationSettingsRequest
) -> None:
    values = {"user_id": user_id, **changes.model_dump(exclude_none=True, by_alias=False)}
    db.execute(
        insert(NotificationPreference)
        .values(values)
        .on_conflict_do_update(index_elements=[NotificationPreference.user_id], set_=values)
    )
