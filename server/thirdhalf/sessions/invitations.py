"""Members whom the organiser adds."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from thirdhalf.core.errors import InvalidInputError
from thirdhalf.notifications.models import NotificationKind
from thirdhalf.sessions.access import require_status
from thirdhalf.sessions.announcements import notify_participants
from thirdhalf.sessions.events import list_member_ids, publish_vote_change
from thirdhalf.sessions.models import OPEN_STATUSES, Participant, RemovedMember, SportSession
from thirdhalf.sessions.participants import add_participants
from thirdhalf.sessions.titles import format_named_title, format_session_title
from thirdhalf.users.blocks import select_hidden_user_ids
from thirdhalf.users.models import Contact, User


def announce_invitation(db: Session, *, session: SportSession, invitees: list[Participant]) -> None:
    organiser_name = db.get_one(User, session.organiser_id).display_name or ""
    notify_participants(
        db,
        session=session,
        recipients=invitees,
        actor_id=session.organiser_id,
        kind=NotificationKind.INVITED,
        title=format_named_title(NotificationKind.INVITED, organiser_name),
        body=format_session_title(sport=session.sport, spot_name=session.spot_name),
    )


def invite_contacts(db: Session, *, session: SportSession, user_ids: list[UUID]) -> None:
    """Add the organiser's contacts as members. An invitation lifts an earlier removal."""
    require_status(session, *OPEN_STATUSES)
    contact_ids = db.scalars(
        select(Contact.contact_id).where(
            Contact.owner_id == session.organiser_id,
            Contact.contact_id.not_in(select_hidden_user_ids(session.organiser_id)),
        )
    )
    if unknown_ids := set(user_ids).difference(contact_ids):
        message = f"user {min(unknown_ids)} is not a contact of the organiser"
        raise InvalidInputError("contact_not_found", message, field="userIds")

    member_ids = list_member_ids(db, session_id=session.id)
    invitees = [
        Participant(session_id=session.id, user_id=user_id)
        for user_id in dict.fromkeys(user_ids)
        if user_id not in member_ids
    ]
    add_participants(db, session=session, participants=invitees)
    db.execute(
        delete(RemovedMember).where(
            RemovedMember.session_id == session.id, RemovedMember.user_id.in_(user_ids)
        )
    )
    announce_invitation(db, session=session, invitees=invitees)
    publish_vote_change(db, session=session)
