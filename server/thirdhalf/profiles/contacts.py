from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from thirdhalf.core.errors import ConflictError, InvalidInputError
from thirdhalf.core.pagination import PageQuery, fetch_page
from thirdhalf.profiles.played_sessions import build_shared_session_count
from thirdhalf.profiles.schemas import ContactPage, ContactSummary
from thirdhalf.users.blocks import is_blocked
from thirdhalf.users.models import Contact, User
from thirdhalf.users.schemas import USER_SUMMARY_COLUMNS, build_user_summary
from thirdhalf.users.visibility import build_listed_user_condition, get_visible_user


def list_contacts(db: Session, *, owner_id: UUID, query: PageQuery) -> ContactPage:
    rows, next_cursor = fetch_page(
        db,
        select(*USER_SUMMARY_COLUMNS, build_shared_session_count(owner_id))
        .join(Contact, Contact.contact_id == User.id)
        .where(Contact.owner_id == owner_id, build_listed_user_condition(owner_id)),
        page_query=query,
        timestamp_column=Contact.created_at,
        id_column=Contact.contact_id,
        is_descending=False,
    )
    items = [
        ContactSummary(
            **dict(build_user_summary(row)), shared_session_count=row.shared_session_count
        )
        for row in rows
    ]
    return ContactPage(items=items, next_cursor=next_cursor)


def add_contact(db: Session, *, owner_id: UUID, contact_id: UUID) -> None:
    if contact_id == owner_id:
        raise InvalidInputError("target_is_caller", "the caller cannot be their own contact")
    get_visible_user(db, user_id=contact_id, viewer_id=owner_id)
    if is_blocked(db, user_id=owner_id, other_id=contact_id):
        raise ConflictError("contact_blocked", f"the caller has blocked user {contact_id}")
    db.execute(
        insert(Contact).values(owner_id=owner_id, contact_id=contact_id).on_conflict_do_nothing()
    )


def remove_contact(db: Session, *, owner_id: UUID, contact_id: UUID) -> None:
    db.execute(delete(Contact).filter_by(owner_id=owner_id, contact_id=contact_id))
