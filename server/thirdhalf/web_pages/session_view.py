"""The values that the templates of the session page display."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from thirdhalf.core.clock import get_now
from thirdhalf.sessions.detail import get_session_detail
from thirdhalf.sessions.guest_merging import create_merge_token
from thirdhalf.sessions.guest_subscriptions import find_subscription
from thirdhalf.sessions.guest_tokens import find_last_guest_name, get_active_guest, list_own_guests
from thirdhalf.sessions.models import (
    OPEN_STATUSES,
    Attendance,
    GuestSubscription,
    Participant,
    SessionStatus,
)
from thirdhalf.sessions.repetition import find_next_share_code
from thirdhalf.sessions.response_schemas import (
    ParticipantDetail,
    RestaurantOptionDetail,
    SessionDetail,
    SlotDetail,
)
from thirdhalf.sessions.share_codes import build_share_url, parse_share_code, resolve_share_code
from thirdhalf.sessions.slot_times import format_day_and_time
from thirdhalf.sessions.titles import format_session_title
from thirdhalf.web_pages.sport_styles import SportStyle, get_sport_style


@dataclass(frozen=True)
class SessionView:
    session: SessionDetail
    share_code: str
    own_guests: list[Participant]
    guest_name: str
    subscription: GuestSubscription | None
    next_share_code: str | None

    @property
    def guest(self) -> ParticipantDetail | None:
        guest_id = self.session.viewer_participant_id
        return next((item for item in self.session.participants if item.id == guest_id), None)

    @property
    def is_open(self) -> bool:
        return self.session.status in OPEN_STATUSES

    @property
    def app_url(self) -> str:
        url = f"thirdhalf://s/{self.share_code}"
        if self.guest is None:
            return url
        merge_token = create_merge_token(session_id=self.session.id, guest_id=self.guest.id)
        return f"{url}?mergeToken={merge_token}"

    @property
    def title(self) -> str:
        return format_session_title(sport=self.session.sport, spot_name=self.session.spot_name)

    @property
    def share_url(self) -> str:
        return build_share_url(self.share_code)

    @property
    def style(self) -> SportStyle:
        return get_sport_style(self.session.sport)

    @property
    def future_slots(self) -> list[SlotDetail]:
        return [slot for slot in self.session.slots if slot.start > get_now()]

    @property
    def voted_slot_ids(self) -> list[UUID]:
        guest_id = self.session.viewer_participant_id
        return [slot.id for slot in self.future_slots if guest_id in slot.voter_ids]

    @property
    def locked_slot(self) -> SlotDetail | None:
        slots = self.session.slots
        return next((slot for slot in slots if slot.id == self.session.locked_slot_id), None)

    @property
    def displayed_slots(self) -> list[SlotDetail]:
        return [self.locked_slot] if self.locked_slot else self.future_slots

    @property
    def restaurant(self) -> RestaurantOptionDetail | None:
        options = self.session.restaurant_options
        return next((option for option in options if option.id == self.session.restaurant_id), None)

    @property
    def players(self) -> list[ParticipantDetail]:
        participants = self.session.participants
        return [player for player in participants if player.attendance == Attendance.CONFIRMED]

    @property
    def utc_offsets_minutes(self) -> dict[str, int]:
        """The spot's UTC offset by slot start, which the script compares with the browser's."""
        return {
            slot.start.isoformat(): (slot.local_start - slot.start.replace(tzinfo=None))
            // timedelta(minutes=1)
            for slot in self.displayed_slots
        }

    @property
    def preview_description(self) -> str:
        if self.session.status == SessionStatus.CANCELLED:
            return "This session was cancelled."
        if not self.displayed_slots:
            return "Waiting for new times."
        times = " or ".join(format_day_and_time(slot.local_start) for slot in self.displayed_slots)
        call_to_action = "" if self.locked_slot else " Vote in one tap, no account needed."
        return f"{times} ({self.session.time_zone_label}).{call_to_action}"

    def list_participants(self, participant_ids: list[UUID]) -> list[ParticipantDetail]:
        by_id = {participant.id: participant for participant in self.session.participants}
        return [by_id[key] for key in participant_ids if key in by_id]


def load_session_view(
    db: Session, *, share_code: str, guest_token: str, participant_id: UUID | None
) -> SessionView:
    session_id = resolve_share_code(db, text=share_code)
    own_guests = list_own_guests(db, session_id=session_id, guest_token=guest_token)
    guest = get_active_guest(own_guests, participant_id)
    guest_name = guest.guest_name if guest else find_last_guest_name(db, guest_token=guest_token)
    return SessionView(
        session=get_session_detail(db, session_id=session_id, guest_id=guest.id if guest else None),
        share_code=parse_share_code(share_code),
        own_guests=own_guests,
        guest_name=guest_name or "",
        subscription=find_subscription(db, guest_id=guest.id) if guest else None,
        next_share_code=find_next_share_code(db, session_id=session_id, guest_token=guest_token)
        if guest
        else None,
    )
