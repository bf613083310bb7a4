"""A group in central Helsinki with a session in each stage."""

from datetime import datetime, time, timedelta
from uuid import UUID, uuid4

from anyascii import anyascii
from sqlalchemy import select
from sqlalchemy.orm import Session

from thirdhalf.auth.passwords import create_password_user
from thirdhalf.core.clock import get_now
from thirdhalf.notifications.inbox import delete_notifications
from thirdhalf.notifications.models import Notification
from thirdhalf.sessions import lifecycle
from thirdhalf.sessions.access import get_member
from thirdhalf.sessions.creation import create_session
from thirdhalf.sessions.guests import add_guest
from thirdhalf.sessions.models import RestaurantOption, SportSession, Visibility
from thirdhalf.sessions.participants import join_session
from thirdhalf.sessions.request_schemas import SessionCreateRequest, SlotInput
from thirdhalf.sessions.restaurant_votes import set_restaurant_vote
from thirdhalf.sessions.slot_votes import set_slot_votes
from thirdhalf.sessions.slots import list_slots

SEED_NAMES = ("Léa", "Sam", "Noor", "Tom")
SEED_PASSWORD = "play-and-eat"
MAX_PLAYERS = {"Padel": 4, "Football": 10}
SPOTS = {
    "Kaisaniemen puisto": (60.1750, 24.9457),
    "Kaisaniemen tenniskentät": (60.1742, 24.9458),
    "Esplanadinpuisto": (60.1675, 24.9477),
    "Vanha kirkkopuisto": (60.1660, 24.9397),
}


def get_seed_email(name: str) -> str:
    return f"{anyascii(name).lower()}@example.com"


def seed_users(db: Session) -> dict[str, UUID]:
    user_ids = {}
    for name in SEED_NAMES:
        user = create_password_user(db, email=get_seed_email(name), password=SEED_PASSWORD)
        user.display_name = name
        user.weekly_goal = 3
        user.terms_accepted_at = user.email_verified_at = get_now()
        user_ids[name] = user.id
    return user_ids


def seed_session(
    db: Session,
    user_ids: dict[str, UUID],
    *,
    sport: str,
    spot_name: str,
    starts: list[tuple[int, time]],
    votes: dict[str, list[int]],
    visibility: Visibility = Visibility.PRIVATE,
) -> SportSession:
    """`starts` holds days from today; `votes` holds slot indexes by name, organiser first."""
    today = get_now().date()
    request = SessionCreateRequest(
        id=uuid4(),
        sport=sport,
        spot_name=spot_name,
        spot_lat=SPOTS[spot_name][0],
        spot_lon=SPOTS[spot_name][1],
        visibility=visibility,
        max_players=MAX_PLAYERS.get(sport),
        slots=[
            SlotInput(local_start=datetime.combine(today + timedelta(days), start), duration_min=90)
            for days, start in starts
        ],
    )
    create_session(db, organiser_id=user_ids[next(iter(votes))], request=request)
    session = db.get_one(SportSession, request.id)
    slots = list_slots(db, session_id=session.id)
    for name, slot_indexes in votes.items():
        slot_ids = [slots[index].id for index in slot_indexes]
        if name in user_ids:
            voter = join_session(
                db, session=session, user_id=user_ids[name], share_code=session.share_code
            )
        else:
            voter = add_guest(db, session=session, display_name=name)
        if slot_ids:
            set_slot_votes(db, session=session, participant=voter, slot_ids=slot_ids)
    return session


def seed_restaurant_votes(db: Session, *, session: SportSession, voter_ids: list[UUID]) -> UUID:
    """Lock the first slot, vote for one restaurant and return that option's id."""
    lifecycle.lock_session(db, session=session, slot_id=list_slots(db, session_id=session.id)[0].id)
    option_id = db.scalars(
        select(RestaurantOption.id)
        .filter_by(session_id=session.id)
        .order_by(RestaurantOption.cuisine.is_(None), RestaurantOption.distance_meters)
        .limit(1)
    ).one()
    for user_id in voter_ids:
        member = get_member(db, session_id=session.id, user_id=user_id)
        set_restaurant_vote(db, session=session, participant=member, option_id=option_id)
    return option_id


def seed_group(db: Session) -> dict[str, UUID]:
    """Return the ids of the group's users by name."""
    user_ids = seed_users(db)
    seed_session(
        db,
        user_ids,
        sport="Football",
        spot_name="Kaisaniemen puisto",
        starts=[(5, time(19)), (6, time(18, 30)), (7, time(10))],
        votes={"Léa": [], "Sam": [0, 1], "Noor": [0], "Tom": [0], "Inès": [0, 1], "Kim": [2]},
    )
    running = seed_session(
        db,
        user_ids,
        sport="Running",
        spot_name="Esplanadinpuisto",
        starts=[(6, time(11))],
        votes={"Noor": [0], "Léa": [0], "Kim": [0]},
        visibility=Visibility.PUBLIC,
    )
    seed_restaurant_votes(db, session=running, voter_ids=[user_ids["Noor"]])

    padel = seed_session(
        db,
        user_ids,
        sport="Padel",
        spot_name="Kaisaniemen tenniskentät",
        starts=[(3, time(19)), (4, time(18))],
        votes={"Léa": [0], "Sam": [0, 1], "Noor": [0], "Tom": [0]},
    )
    padel.note = "Court 3. Bring a light shirt."
    winner_id = seed_restaurant_votes(db, session=padel, voter_ids=list(user_ids.values()))
    lifecycle.finalise_session(db, session=padel, option_id=winner_id)

    basketball = seed_session(
        db,
        user_ids,
        sport="Basketball",
        spot_name="Vanha kirkkopuisto",
        starts=[(2, time(18))],
        votes={"Tom": [0], "Léa": [0], "Sam": [0]},
    )
    seed_restaurant_votes(db, session=basketball, voter_ids=[user_ids["Tom"]])
    list_slots(db, session_id=basketball.id)[0].start -= timedelta(days=3)
    lifecycle.complete_session(db, session=basketball)
    # These name the date that the slot had before it was moved into the past.
    delete_notifications(db, Notification.session_id == basketball.id)
    return user_ids
