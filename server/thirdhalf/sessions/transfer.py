from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from thirdhalf.core.errors import ConflictError
from thirdhalf.notifications.models import NotificationKind
from thirdhalf.sessions.access import get_participant, require_status
from thirdhalf.sessions.announcements import notify_organiser
from thirdhalf.sessions.events import publish_vote_change
from thirdhalf.sessions.models import OPEN_STATUSES, SportSession
from thirdhalf.sessions.titles import format_session_title
from thirdhalf.users.models import User
from thirdhalf.users.visibility import IS_LISTED_USER


def transfer_session(db: Session, *, session: SportSession, participant_id: UUID) -> None:
    require_status(session, *OPEN_STATUSES)
    participant = get_participant(db, session_id=session.id, participant_id=participant_id)
    if participant.user_id is None:
        raise ConflictError("member_required", f"participant {participant_id} is a guest")
    select_successor = select(User.id).where(User.id == participant.user_id, IS_LISTED_USER)
    if not db.scalar(select_successor, {"viewer_id": session.organiser_id}):
        raise ConflictError("member_required", f"participant {participant_id} is unavailable")
    # A repeat is linked only between sessions of one organiser, who can open both.
    db.execute(
        update(SportSession)
        .filter_by(organiser_id=session.organiser_id, next_session_id=session.id)
        .values(next_session_id=None)
    )
    session.next_session_id = None
    session.organiser_id = participant.user_id
    notify_organiser(
        db,
        session=session,
        kind=NotificationKind.INVITED,
        title="You're the organiser now",
        body=format_session_title(sport=session.sport, spot_name=session.spot_name),
    )
    publish_vote_change(db, session=session)
