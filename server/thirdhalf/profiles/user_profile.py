from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from thirdhalf.profiles.played_sessions import build_shared_session_count
from thirdhalf.profiles.schemas import UserProfile
from thirdhalf.users.models import Block, Contact, User
from thirdhalf.users.visibility import get_visible_user


def get_user_profile(db: Session, *, user_id: UUID, viewer_id: UUID) -> UserProfile:
    summary = get_visible_user(db, user_id=user_id, viewer_id=viewer_id)
    is_contact = exists().where(Contact.owner_id == viewer_id, Contact.contact_id == user_id)
    is_blocked = exists().where(Block.blocker_id == viewer_id, Block.blocked_id == user_id)
    relation = db.execute(
        select(
            is_contact.label("is_contact"),
            is_blocked.label("is_blocked"),
            build_shared_session_count(viewer_id),
        )
        .select_from(User)
        .where(User.id == user_id)
    ).one()
    return UserProfile(**dict(summary), **relation._asdict())
