import pytest
from sqlalchemy import update

from tests.support.accounts import (
    CREDENTIALS,
    EMAIL,
    create_user_client,
    log_in_with_provider,
    update_user,
)
from tests.support.chat import open_direct_conversation, send_message
from tests.support.media import upload_media
from tests.support.memories import create_memory, post_comment, set_like
from tests.support.places import create_place
from thirdhalf.core.clock import get_now
from thirdhalf.core.database import open_transaction
from thirdhalf.core.services import MailMessage
from thirdhalf.mail.models import QueuedMail
from thirdhalf.sessions.models import GuestSubscription, SportSession


def fill_account(user, client):
    user.patch("/me", json={"displayName": "Zelda", "termsAccepted": True})
    user.patch("/me", json={"photoId": upload_media(user)["id"]})
    user.put("/me/push-token", json={"pushToken": "zelda-phone"}).raise_for_status()
    user.patch("/me/notification-settings", json={"isEmailEnabled": False})
    update_user(user, email_verified_at=get_now())
    log_in_with_provider(client, "apple").raise_for_status()
    client.post("/auth/password-reset/code", json={"email": EMAIL})


def fill_membership(user, organiser, session):
    create_place("Chez Paul")
    user.join_session(session)
    user.set_slot_votes(session, [0])
    user.set_restaurant_vote(organiser.lock_slot(session).json(), 0)
    send_message(user, session, "Zelda has spare balls")
    send_message(user, session, type="photo", mediaId=upload_media(user)["id"]).raise_for_status()
    send_message(user, open_direct_conversation(user, organiser).json(), "Zelda here")
    memory = create_memory(user, session)
    set_like(user, memory)
    post_comment(user, memory, "Zelda's smash")


def fill_organised_session(user, organiser, guest):
    session = user.create_session()
    user.set_slot_votes(session, [0])
    user.put(f"/me/contacts/{organiser.user_id}")
    invitation = {"userIds": [str(organiser.user_id)]}
    user.post(f"/sessions/{session['id']}/invitations", json=invitation).raise_for_status()
    guest.set_slot_votes(session, "Kim", [0])
    guest_id = user.get_participants(session)["Kim"]["id"]
    subjects = {EMAIL: "Your code", organiser.get("/me").json()["email"]: "Zelda invited you"}
    with open_transaction() as db:
        db.execute(update(SportSession).filter_by(id=session["id"]).values(note="Ask for Zelda"))
        db.add(GuestSubscription(participant_id=guest_id, email=EMAIL))
        for recipient, subject in subjects.items():
            message = MailMessage(recipient=recipient, subject=subject, paragraphs=[])
            retry_time = get_now().replace(year=2028)
            db.add(QueuedMail(message=message.model_dump(), next_attempt_at=retry_time))


def fill_safety_records(user, stranger):
    session = stranger.create_session()
    user.join_session(session)
    stranger.remove_participant(session, "Zelda")
    pairs = [(user, stranger), (stranger, user)]
    for reporter, target in pairs:
        report = {"targetType": "profile", "targetId": str(target.user_id), "reason": "other"}
        reporter.post("/reports", json=report | {"details": "Tom and Zelda argued"})
    for blocker, target in pairs:
        blocker.put(f"/me/blocks/{target.user_id}")


@pytest.fixture
def filled_user(app, client, organiser, stranger, guest, session):
    """Zelda, who has a row in every table that can hold an account's data.

    Each text of hers, or about her, contains her name.
    """
    user = create_user_client(app, client.post("/auth/register", json=CREDENTIALS))
    fill_account(user, client)
    fill_membership(user, organiser, session)
    fill_organised_session(user, organiser, guest)
    fill_safety_records(user, stranger)
    organiser.put(f"/me/contacts/{user.user_id}")
    return user
