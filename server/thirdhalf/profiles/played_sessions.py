"""A member plays a session unless they declined it or stayed on its waitlist."""

from sqlalchemy import (
    Select,
    func,
    select,
)
from sqlalchemy.orm import aliased

from thirdhalf.core.statements import inline_text
from thirdhalf.sessions.models import Attendance, Participant, SessionStatus, SportSession
from thirdhalf.users.blocks import VIEWER_ID
from thirdhalf.users.models import User

PLAYING_ATTENDANCES = (inline_text(Attendance.UNANSWERED), inline_text(Attendance.CONFIRMED))

OtherPlayer = aliased(Participant)
IS_OTHER_PLAYER = (
    (OtherPlayer.session_id == Participant.session_id)
    & (OtherPlayer.id != Participant.id)
    & OtherPlayer.attendance.in_(PLAYING_ATTENDANCES)
)


def select_player_sessions(*statuses: SessionStatus) -> Select[()]:
    """Select from the sessions in `statuses` that the viewer plays. The caller adds the columns."""
    return (
        select()
        .join_from(Participant, SportSession, SportSession.id == Participant.session_id)
        .where(
            Participant.user_id == VIEWER_ID,
            Participant.attendance.in_(PLAYING_ATTENDANCES),
            SportSession.status.in_([inline_text(status) for status in statuses]),
        )
    )


# A column of a `User` query: the done sessions that the user and the viewer both played.
SHARED_SESSION_COUNT = (
    select_player_sessions(SessionStatus.DONE)
    .add_columns(func.count())
    .join(OtherPlayer, IS_OTHER_PLAYER)
    .where(OtherPlayer.user_id == User.id)
    .label("shared_session_count")
)
