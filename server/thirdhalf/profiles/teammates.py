"""The "Played with" list."""

from uuid import UUID

from sqlalchemy import (
    select,
)
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from thirdhalf.core.pagination import PagedSelect, PageQuery
from thirdhalf.profiles.played_sessions import IS_OTHER_PLAYER, OtherPlayer, select_player_sessions
from thirdhalf.profiles.schemas import Teammate, TeammatePage
from thirdhalf.sessions.models import SessionStatus, Slot, SportSession
from thirdhalf.users.blocks import VIEWER_ID
from thirdhalf.users.models import Contact, User
from thirdhalf.users.schemas import USER_SUMMARY_COLUMNS, build_user_summary
from thirdhalf.users.visibility import IS_LISTED_USER

LAST_SHARED_SESSIONS = (
    select_player_sessions(SessionStatus.DONE)
    .add_columns(OtherPlayer.user_id, SportSession.sport, Slot.start)
    .join(OtherPlayer, IS_OTHER_PLAYER)
    .join(Slot, Slot.id == SportSession.locked_slot_id)
    .ext(distinct_on(OtherPlayer.user_id))
    .order_by(OtherPlayer.user_id, Slot.start.desc())
    .subquery()
)
SELECT_TEAMMATES = PagedSelect(
    select(*USER_SUMMARY_COLUMNS, LAST_SHARED_SESSIONS.c.sport, LAST_SHARED_SESSIONS.c.start)
    .join(LAST_SHARED_SESSIONS, LAST_SHARED_SESSIONS.c.user_id == User.id)
    .where(User.id.not_in(select(Contact.contact_id).filter_by(owner_id=VIEWER_ID)))
    .where(IS_LISTED_USER),
    timestamp_column=LAST_SHARED_SESSIONS.c.start,
    id_column=User.id,
    is_descending=True,
)


def list_teammates(db: Session, *, user_id: UUID, query: PageQuery) -> TeammatePage:
    """Return the non-contacts who played a session with `user_id`, most recent first."""
    rows, next_cursor = SELECT_TEAMMATES.fetch_page(db, query, viewer_id=user_id)
    items = [
        Teammate(**dict(build_user_summary(row)), last_sport=row.sport, last_played_at=row.start)
        for row in rows
    ]
    return TeammatePage(items=items, next_cursor=next_cursor)
