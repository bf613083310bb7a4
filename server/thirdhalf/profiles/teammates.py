"""The "Played with" list."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from thirdhalf.core.pagination import PageQuery, fetch_page
from thirdhalf.profiles.played_sessions import IS_OTHER_PLAYER, OtherPlayer, select_player_sessions
from thirdhalf.profiles.schemas import Teammate, TeammatePage
from thirdhalf.sessions.models import SessionStatus, Slot, SportSession
from thirdhalf.users.models import Contact, User
from thirdhalf.users.schemas import USER_SUMMARY_COLUMNS, build_user_summary
from thirdhalf.users.visibility import build_listed_user_condition


def list_teammates(db: Session, *, user_id: UUID, query: PageQuery) -> TeammatePage:
    """Return the non-contacts who played a session with `user_id`, most recent first."""
    last_sessions = (
        select_player_sessions(user_id, SessionStatus.DONE)
        .add_columns(OtherPlayer.user_id, SportSession.sport, Slot.start)
        .join(OtherPlayer, IS_OTHER_PLAYER)
        .join(Slot, Slot.id == SportSession.locked_slot_id)
        .ext(distinct_on(OtherPlayer.user_id))
        .order_by(OtherPlayer.user_id, Slot.start.desc())
        .subquery()
    )
    contact_ids = select(Contact.contact_id).filter_by(owner_id=user_id)
    rows, next_cursor = fetch_page(
        db,
        select(*USER_SUMMARY_COLUMNS, last_sessions.c.sport, last_sessions.c.start)
        .join(last_sessions, last_sessions.c.user_id == User.id)
        .where(User.id.not_in(contact_ids), build_listed_user_condition(user_id)),
        page_query=query,
        timestamp_column=last_sessions.c.start,
        id_column=User.id,
        is_descending=True,
    )
    items = [
        Teammate(**dict(build_user_summary(row)), last_sport=row.sport, last_played_at=row.start)
        for row in rows
    ]
    return TeammatePage(items=items, next_cursor=next_cursor)
