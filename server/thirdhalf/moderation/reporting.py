from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import NoResultFound
from sqlalchemy.orm import Session

from thirdhalf.chat.history import get_visible_message
from thirdhalf.core.errors import InvalidInputError, NotFoundError
from thirdhalf.memories.access import get_visible_memory
from thirdhalf.memories.comments import get_visible_comment
from thirdhalf.memories.models import Comment
from thirdhalf.moderation.models import Report, ReportTargetType
from thirdhalf.moderation.schemas import ReportRequest
from thirdhalf.sessions.access import get_member
from thirdhalf.sessions.models import SportSession, Visibility
from thirdhalf.users.blocks import is_blocked
from thirdhalf.users.visibility import get_visible_user


def get_author_id(
    db: Session, *, target_type: ReportTargetType, target_id: UUID, viewer_id: UUID
) -> UUID:
    """Raises `NotFoundError` or `NoResultFound` unless `viewer_id` can see the target."""
    match target_type:
        case ReportTargetType.MESSAGE:
            return get_visible_message(db, message_id=target_id, user_id=viewer_id).sender_id
        case ReportTargetType.MEMORY:
            return get_visible_memory(db, memory_id=target_id, viewer_id=viewer_id).author_id
        case ReportTargetType.COMMENT:
            memory_id = db.get_one(Comment, target_id).memory_id
            get_visible_memory(db, memory_id=memory_id, viewer_id=viewer_id)
            return get_visible_comment(
                db, memory_id=memory_id, comment_id=target_id, viewer_id=viewer_id
            ).author_id
        case ReportTargetType.PROFILE:
            return get_visible_user(db, user_id=target_id, viewer_id=viewer_id).id
        case ReportTargetType.SESSION:
            session = db.get_one(SportSession, target_id)
            is_private = session.visibility == Visibility.PRIVATE
            if is_private or is_blocked(db, user_id=viewer_id, other_id=session.organiser_id):
                get_member(db, session_id=target_id, user_id=viewer_id)
            return session.organiser_id


def create_report(db: Session, *, reporter_id: UUID, request: ReportRequest) -> None:
    """A second report of the same target by the same user replaces and reopens the first."""
    target_type, target_id = request.target_type, request.target_id
    try:
        author_id = get_author_id(
            db, target_type=target_type, target_id=target_id, viewer_id=reporter_id
        )
    except (NotFoundError, NoResultFound) as error:
        message = f"{target_type} {target_id} does not exist or is hidden from the caller"
        raise NotFoundError("report_target_not_found", message) from error
    if author_id == reporter_id:
        raise InvalidInputError("target_is_caller", f"{target_type} {target_id} is the caller's")
    db.execute(
        insert(Report)
        .values(**dict(request), reporter_id=reporter_id, author_id=author_id)
        .on_conflict_do_update(
            index_elements=[Report.target_id, Report.target_type, Report.reporter_id],
            set_={"reason": request.reason, "details": request.details, "resolved_at": None},
        )
    )
