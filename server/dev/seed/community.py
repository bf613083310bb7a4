"""More players around Helsinki: their public sessions, past games and the group's contacts."""

from datetime import time, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from dev.seed.group import SEED_NAMES, SPOTS, get_seed_email, seed_session
from thirdhalf.core.clock import get_now
from thirdhalf.notifications.inbox import delete_notifications
from thirdhalf.notifications.models import Notification
from thirdhalf.profiles.contacts import add_contact
from thirdhalf.sessions import lifecycle
from thirdhalf.sessions.models import SportSession, Visibility
from thirdhalf.sessions.slots import list_slots
from thirdhalf.users.models import User

OTHER_NAMES = ("Aino", "Mikko", "Jonas", "Priya", "Elias")
CONTACTS = {"Léa": ["Sam", "Noor", "Tom"], "Sam": ["Léa", "Tom"], "Noor": ["Léa"]}

# Sport, spot, days until each slot, and players with the organiser first. One slot is locked.
PUBLIC_SESSIONS = [
    ("Football", ("Väinämöisen kenttä", 60.1745, 24.9190), [4], [*OTHER_NAMES, "Sam", "Tom"]),
    ("Basketball", ("Brahenkenttä", 60.1877, 24.9490), [3, 5, 6], ["Mikko", "Tom"]),
    ("Volleyball", ("Hietaniemen uimaranta", 60.1738, 24.9065), [8, 9], ["Priya", "Aino"]),
    ("Padel", ("Jätkäsaaren liikuntapuisto", 60.1545, 24.9150), [2], ["Sam", "Jonas", "Elias"]),
    ("Tennis", ("Talin tenniskeskus", 60.2125, 24.8770), [7, 10], ["Jonas"]),
    ("Hiking", ("Nuuksion kansallispuisto", 60.3100, 24.5150), [9], ["Elias", "Priya", "Noor"]),
]
# Sport, days since it was played, and players.
PAST_SESSIONS = [
    ("Football", 8, ["Sam", "Léa", "Noor", "Aino"]),
    ("Padel", 15, ["Léa", "Sam", "Noor", "Mikko"]),
]


def seed_voted_session(
    db: Session, user_ids: dict[str, UUID], *, sport: str, day_offsets: list[int], names: list[str]
) -> SportSession:
    return seed_session(
        db,
        user_ids,
        sport=sport,
        spot_name=next(iter(SPOTS)),
        starts=[(day_offset, time(18)) for day_offset in day_offsets],
        votes={name: [0] for name in names},
    )


def seed_public_sessions(db: Session, user_ids: dict[str, UUID]) -> None:
    for sport, spot, day_offsets, names in PUBLIC_SESSIONS:
        session = seed_voted_session(
            db, user_ids, sport=sport, day_offsets=day_offsets, names=names
        )
        session.visibility = Visibility.PUBLIC
        session.spot_name, session.spot_lat, session.spot_lon = spot
        slots = list_slots(db, session_id=session.id)
        if len(slots) == 1:
            lifecycle.lock_session(db, session=session, slot_id=slots[0].id)


def seed_past_sessions(db: Session, user_ids: dict[str, UUID]) -> None:
    for sport, day_count, names in PAST_SESSIONS:
        session = seed_voted_session(db, user_ids, sport=sport, day_offsets=[1], names=names)
        [slot] = list_slots(db, session_id=session.id)
        lifecycle.lock_session(db, session=session, slot_id=slot.id)
        slot.start -= timedelta(days=day_count + 1)
        lifecycle.complete_session(db, session=session)
        delete_notifications(db, Notification.session_id == session.id)


def seed_community(db: Session) -> None:
    """Runs after `seed_group`. The other players cannot sign in."""
    db.add_all(User(email=get_seed_email(name), display_name=name) for name in OTHER_NAMES)
    user_ids = {
        name: db.scalars(select(User.id).filter_by(email=get_seed_email(name))).one()
        for name in (*SEED_NAMES, *OTHER_NAMES)
    }
    for owner_name, contact_names in CONTACTS.items():
        for name in contact_names:
            add_contact(db, owner_id=user_ids[owner_name], contact_id=user_ids[name])
    seed_public_sessions(db, user_ids)
    seed_past_sessions(db, user_ids)
    db.execute(update(Notification).values(pushed_at=get_now(), email_due_at=None))
