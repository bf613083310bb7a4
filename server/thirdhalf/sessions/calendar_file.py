"""The calendar event of a ticket, for the app and as an iCalendar file."""

from icalendar import Calendar, Event

from thirdhalf.core.clock import get_now
from thirdhalf.core.errors import ConflictError
from thirdhalf.sessions.meal import get_meal_end
from thirdhalf.sessions.models import SessionStatus
from thirdhalf.sessions.response_schemas import (
    CalendarEvent,
    RestaurantOptionDetail,
    SessionDetail,
    SlotTime,
)


def build_calendar_event(
    *,
    sport: str,
    spot_name: str,
    note: str,
    slot: SlotTime,
    restaurant: RestaurantOptionDetail | None,
) -> CalendarEvent:
    title = sport
    notes = f"Act 1: {sport} at {spot_name}, {slot.local_start:%H:%M} – {slot.local_end:%H:%M}"
    if restaurant is not None:
        title += f", then {restaurant.name}"
        destination = ", ".join(filter(None, [restaurant.name, restaurant.address]))
        notes += f"\nAct 2: {destination}, from {slot.local_end:%H:%M}"
    return CalendarEvent(
        title=title,
        start=slot.start,
        end=get_meal_end(start=slot.start, duration_min=slot.duration_min),
        location=spot_name,
        notes=f"{notes}\n{note}".strip(),
    )


def render_calendar_file(session: SessionDetail) -> bytes:
    """Return a file whose stable UID and rising SEQUENCE make it update an earlier import."""
    if session.calendar_event is None:
        raise ConflictError("session_voting", f"session {session.id} has no locked slot")
    event = Event()
    event.add("uid", f"{session.id}@thirdhalf")
    event.add("sequence", session.revision)
    event.add("dtstamp", get_now())
    event.add("dtstart", session.calendar_event.start)
    event.add("dtend", session.calendar_event.end)
    event.add("summary", session.calendar_event.title)
    event.add("location", session.calendar_event.location)
    event.add("description", session.calendar_event.notes)
    event.add("geo", (session.spot_lat, session.spot_lon))
    event.add("status", "CANCELLED" if session.status == SessionStatus.CANCELLED else "CONFIRMED")
    calendar = Calendar()
    calendar.add("prodid", "-//Third Half//Ticket//EN")
    calendar.add("version", "2.0")
    calendar.add_component(event)
    return bytes(calendar.to_ical())
