"""The forms of the session page. Each applies itself with the functions that members use."""

from abc import abstractmethod
from uuid import UUID

from pydantic import Field, ValidationError
from sqlalchemy.orm import Session

from thirdhalf.auth.schemas import EMAIL_ADAPTER
from thirdhalf.core.errors import InvalidInputError, NotFoundError
from thirdhalf.core.rate_limits import (
    ANSWERS_PER_SESSION_AND_ADDRESS,
    enforce_mail_limits,
    enforce_rate_limit,
)
from thirdhalf.core.schemas import Schema
from thirdhalf.sessions.access import require_status
from thirdhalf.sessions.attendance import set_own_attendance
from thirdhalf.sessions.guest_subscriptions import set_guest_email
from thirdhalf.sessions.guest_tokens import get_active_guest, list_own_guests
from thirdhalf.sessions.guests import NameChange, identify_guest
from thirdhalf.sessions.models import Participant, SessionStatus, SportSession
from thirdhalf.sessions.participants import leave_session
from thirdhalf.sessions.restaurant_votes import set_restaurant_vote
from thirdhalf.sessions.share_codes import parse_share_code
from thirdhalf.sessions.slot_votes import set_slot_votes


class GuestForm(Schema):
    """A form of a guest whom the browser already holds."""

    participant_id: UUID | None = None

    def enforce_limits(self, *, share_code: str, client_address: str) -> None:
        code = parse_share_code(share_code)
        enforce_rate_limit(ANSWERS_PER_SESSION_AND_ADDRESS, code, client_address)

    def resolve_guest(self, db: Session, session: SportSession, guest_token: str) -> Participant:
        own_guests = list_own_guests(db, session_id=session.id, guest_token=guest_token)
        guest = get_active_guest(own_guests, self.participant_id)
        if guest is None or self.participant_id not in (None, guest.id):
            raise NotFoundError("participant_not_found", "guestToken does not hold participantId")
        return guest

    @abstractmethod
    def apply_changes(self, db: Session, session: SportSession, guest: Participant) -> None: ...


class NamedGuestForm(GuestForm):
    """A form that a new guest can also submit, by giving a name."""

    display_name: str = ""
    name_change: NameChange | None = None

    def resolve_guest(self, db: Session, session: SportSession, guest_token: str) -> Participant:
        return identify_guest(
            db,
            session=session,
            guest_token=guest_token,
            display_name=self.display_name,
            participant_id=self.participant_id,
            name_change=self.name_change,
        )


class SlotVotesForm(NamedGuestForm):
    slot_ids: list[UUID] = Field(default_factory=list, max_length=100)
    # "I can't make any of these".
    is_declined: bool = False

    def resolve_guest(self, db: Session, session: SportSession, guest_token: str) -> Participant:
        # A stale page must learn that voting has closed, whatever is wrong with its name.
        require_status(session, SessionStatus.VOTING)
        return super().resolve_guest(db, session, guest_token)

    def apply_changes(self, db: Session, session: SportSession, guest: Participant) -> None:
        set_slot_votes(
            db,
            session=session,
            participant=guest,
            slot_ids=self.slot_ids,
            is_declined=self.is_declined,
        )


class AttendanceForm(NamedGuestForm):
    attending: bool

    def apply_changes(self, db: Session, session: SportSession, guest: Participant) -> None:
        set_own_attendance(db, session=session, participant=guest, is_attending=self.attending)


class RestaurantVoteForm(GuestForm):
    option_id: UUID | None = None

    def apply_changes(self, db: Session, session: SportSession, guest: Participant) -> None:
        set_restaurant_vote(db, session=session, participant=guest, option_id=self.option_id)


class EmailForm(GuestForm):
    # An empty value ends the updates.
    email: str = ""

    def parse_email(self) -> str:
        try:
            return self.email and EMAIL_ADAPTER.validate_python(self.email)
        except ValidationError as error:
            raise InvalidInputError("email_invalid", "email is not an address") from error

    def enforce_limits(self, *, share_code: str, client_address: str) -> None:
        super().enforce_limits(share_code=share_code, client_address=client_address)
        if email := self.parse_email():
            enforce_mail_limits(client_address=client_address, recipient=email)

    def apply_changes(self, db: Session, session: SportSession, guest: Participant) -> None:
        set_guest_email(db, session=session, guest=guest, email=self.parse_email())


class DeletionForm(GuestForm):
    def apply_changes(self, db: Session, session: SportSession, guest: Participant) -> None:
        leave_session(db, session=session, participant=guest)
