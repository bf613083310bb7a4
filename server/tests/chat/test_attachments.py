from tests.support.chat import send_message
from tests.support.clients import get_error
from thirdhalf.core.database import open_transaction
from thirdhalf.media.models import Media


def create_upload(user, media_type, **columns):
    with open_transaction() as db:
        media = Media(owner_id=user.user_id, type=media_type, **columns)
        db.add(media)
    return str(media.id)


def test_photo_message_has_a_signed_thumbnail_url(organiser, session):
    media_id = create_upload(organiser, "photo")

    message = send_message(organiser, session, type="photo", mediaId=media_id).json()

    assert f"/media/{media_id}/thumbnail?expires=" in message["thumbnailUrl"]


def test_voice_message_has_the_measured_duration(organiser, session):
    media_id = create_upload(organiser, "voice", duration_sec=14)

    message = send_message(organiser, session, type="voice", mediaId=media_id).json()

    assert message["durationSec"] == 14


def test_resent_photo_message_is_accepted(organiser, session):
    fields = {"type": "photo", "mediaId": create_upload(organiser, "photo")}
    message_id = send_message(organiser, session, **fields).json()["id"]

    assert send_message(organiser, session, id=message_id, **fields).status_code == 200


def test_upload_of_another_user_is_rejected(organiser, member, session):
    media_id = create_upload(organiser, "photo")

    response = send_message(member, session, type="photo", mediaId=media_id)

    assert get_error(response) == (422, "media_unavailable")


def test_upload_of_another_type_is_rejected(organiser, session):
    media_id = create_upload(organiser, "video")

    response = send_message(organiser, session, type="photo", mediaId=media_id)

    assert get_error(response) == (422, "media_unavailable")


def test_deleting_a_message_discards_its_upload(organiser, session):
    media_id = create_upload(organiser, "photo")
    message = send_message(organiser, session, type="photo", mediaId=media_id).json()

    organiser.delete(f"/messages/{message['id']}")

    with open_transaction() as db:
        assert db.get_one(Media, media_id).state == "discarded"
