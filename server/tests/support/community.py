from tests.support.clients import build_slots
from tests.support.places import METERS_PER_LATITUDE_DEGREE, SPOT_LAT
from thirdhalf.sessions.tasks import complete_ended_sessions


def create_public_session(organiser, *, meters_north=0, **overrides):
    spot_lat = SPOT_LAT + meters_north / METERS_PER_LATITUDE_DEGREE
    return organiser.create_session(visibility="public", spotLat=spot_lat, **overrides)


def discover_sessions(user, **params):
    return user.get("/discover", params=params).raise_for_status().json()["items"]


def list_spot_names(user, **params):
    return [session["spotName"] for session in discover_sessions(user, **params)]


def list_display_names(user, path):
    return [item["displayName"] for item in user.get(path).raise_for_status().json()["items"]]


def schedule_session(organiser, local_start, *, members=(), **overrides):
    """Lock a 90-minute session in Paris for which the organiser and `members` voted."""
    session = organiser.create_session(slots=build_slots(local_start), **overrides)
    for member in members:
        member.join_session(session)
        member.set_slot_votes(session, [0])
    return organiser.vote_and_lock(session)


def complete_sessions_at(clock, now):
    clock.move_to(now)
    complete_ended_sessions()


def create_report(user, target_type, target_id):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": "spam"}
    return user.post("/reports", json=body)
