"""The listing of reports and their content for the operator."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from thirdhalf.chat.models import Message
from thirdhalf.core.models import Model
from thirdhalf.core.url_signing import build_media_url
from thirdhalf.memories.models import Comment, Memory
from thirdhalf.moderation.models import Report, ReportTargetType
from thirdhalf.sessions.models import SportSession
from thirdhalf.users.models import User

TARGET_MODELS: dict[ReportTargetType, type[Model]] = {
    ReportTargetType.MESSAGE: Message,
    ReportTargetType.MEMORY: Memory,
    ReportTargetType.COMMENT: Comment,
    ReportTargetType.PROFILE: User,
    ReportTargetType.SESSION: SportSession,
}


def list_unresolved_reports(db: Session, *, limit: int) -> Sequence[Report]:
    statement = select(Report).filter_by(resolved_at=None).order_by(Report.created_at)
    return db.scalars(statement.limit(limit)).all()


def find_target(db: Session, *, report: Report) -> Model | None:
    return db.get(TARGET_MODELS[report.target_type], report.target_id)


def get_content(target: Model | None) -> tuple[str | None, UUID | None]:
    """Return the current text and media id of `target`."""
    match target:
        case Message():
            return target.body, target.media_id
        case Memory():
            return None, target.media_id
        case Comment():
            return target.text, None
        case User():
            return target.display_name, target.photo_id
        case SportSession():
            return f"{target.sport} | {target.spot_name} | {target.note}", None
        case _:
            return None, None


def format_report(db: Session, *, report: Report) -> str:
    """Users' text is quoted with `repr`, which escapes line breaks and terminal controls."""
    text, media_id = get_content(find_target(db, report=report))
    author_name = db.get_one(User, report.author_id).display_name
    content = [repr(text)] if text else []
    if media_id:
        content.append(build_media_url(media_id, "original"))
    return (
        f"Report {report.id} ({report.created_at:%Y-%m-%d %H:%M} UTC)\n"
        f"  reason:   {report.reason} {report.details!r}\n"
        f"  reporter: {report.reporter_id}\n"
        f"  author:   {report.author_id} {author_name!r}\n"
        f"  target:   {report.target_type} {report.target_id}\n"
        f"  content:  {' '.join(content) or '(deleted)'}"
    )
