from uuid import UUID

from sqlalchemy import (
    delete,
    select,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from thirdhalf.core.errors import ConflictError, InvalidInputError
from thirdhalf.core.pagination import PagedSelect, PageQuery
from thirdhalf.profiles.played_sessions import SHARED_SESSION_COUNT
from thirdhalf.profiles.schemas import ContactPage, ContactSummary
from thirdhalf.users.blocks import VIEWER_ID, is_blocked
from thirdhalf.users.models import Contact, User
from thirdhalf.users.schemas import USER_SUMMARY_COLUMNS, build_user_summary
from thirdhalf.users.visibility import IS_LISTED_USER, get_visible_user

SELECT_CONTACTS = PagedSelect(
    select(*USER_SUMMARY_COLUMNS, SHARED_SESSION_COUNT)
    .join(Contact, Contact.contact_id == User.id)
    .where(Contact.owner_id == VIEWER_ID, IS_LISTED_USER),
    timestamp_column=Contact.created_at,
    id_column=Contact.contact_id,
    is_descending=False,
)


def list_contacts(db: Session, *, owner_id: UUID, query: PageQuery) -> ContactPage:
    rows, next_cursor = SELECT_CONTACTS.fetch_page(db, query, viewer_id=owner_id)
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
