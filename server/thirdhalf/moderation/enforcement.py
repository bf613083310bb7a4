"""Content removal, report dismissal and account suspension."""

from sqlalchemy import update
from sqlalchemy.orm import Session

from thirdhalf.auth.tokens import revoke_all_tokens
from thirdhalf.chat.deletion import delete_message
from thirdhalf.chat.models import Message
from thirdhalf.core.clock import get_now
from thirdhalf.media.attachments import discard_media
from thirdhalf.memories.comments import delete_comment
from thirdhalf.memories.models import Comment, Memory
from thirdhalf.memories.posting import delete_memory
from thirdhalf.moderation.models import Report
from thirdhalf.moderation.review import find_target
from thirdhalf.notifications.inbox import delete_notifications
from thirdhalf.notifications.models import Notification
from thirdhalf.sessions.access import get_session_for_update
from thirdhalf.sessions.lifecycle import cancel_session
from thirdhalf.sessions.models import OPEN_STATUSES, SportSession, Visibility
from thirdhalf.users.models import User


def reset_profile(db: Session, *, user: User) -> None:
    if user.deleted_at is None:
        user.display_name = "Player"
    if user.photo_id is not None:
        discard_media(db, media_ids=[user.photo_id])
        user.photo_id = None


def remove_session(db: Session, *, session: SportSession) -> None:
    """Replace the organiser's text and cancel. The members keep their chat and memories."""
    session.sport, session.spot_name, session.note = "Session", "a removed spot", ""
    session.visibility = Visibility.PRIVATE
    delete_notifications(db, Notification.session_id == session.id)
    if session.status in OPEN_STATUSES:
        cancel_session(db, session=session, actor_id=None)


def remove_target(db: Session, *, report: Report) -> None:
    match target := find_target(db, report=report):
        case Message():
            delete_message(db, message_id=target.id)
        case Memory():
            delete_memory(db, memory=target)
        case Comment():
            delete_comment(db, comment=target)
        case User():
            reset_profile(db, user=target)
        case SportSession():
            remove_session(db, session=get_session_for_update(db, session_id=target.id))


def resolve_target_reports(db: Session, *, report: Report) -> None:
    """Resolve `report` and the other reports of its target."""
    db.execute(
        update(Report)
        .filter_by(target_id=report.target_id, target_type=report.target_type, resolved_at=None)
        .values(resolved_at=get_now())
    )


def suspend_user(db: Session, *, user: User) -> None:
    user.suspended_at = get_now()
    revoke_all_tokens(db, user_id=user.id)
