"""A member plays a session unless they declined it or stayed on its waitlist."""

from uuid import UUID

from sqlalchemy import Label, Select, func, select
from sqlalchemy.orm import aliased

from thirdhalf.sessions.models import Attendance, Participant, SessionStatus, SportSession
from thirdhalf.users.models import User

PLAYING_ATTENDANCES = (Attendance.UNANSWERED, Attendance.CONFIRMED)

OtherPlayer = aliased(Participant)
IS_OTHER_PLAYER = (
    (OtherPlayer.session_id == Participant.session_id)
    & (OtherPlayer.id != Participant.id)
    & OtherPlayer.attendance.in_(PLAYING_ATTENDANCES)
)


def select_player_sessions(user_id: UUID, *statuses: SessionStatus) -> Select[()]:
    """Select from the sessions in `statuses` that `user_id` plays. The caller adds the columns."""
    return (
        select()
        .join_from(Participant, SportSession, SportSession.id == Participant.session_id)
        .where(
            Participant.user_id == user_id,
            Participant.attendance.in_(PLAYING_ATTENDANCES),
            SportSession.status.in_(statuses),
        )
    )


def build_shared_session_count(viewer_id: UUID) -> Label[int]:
    """Return a column of a `User` query: the done sessions that both users played."""
    return (
        select_player_sessions(viewer_id, SessionStatus.DONE)
        .add_columns(func.count())
        .join(OtherPlayer, IS_OTHER_PLAYER)
        .where(OtherPlayer.user_id == User.id)
        .label("shared_session_count")
    )
