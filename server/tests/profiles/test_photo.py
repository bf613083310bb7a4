import pytest

from tests.support.clients import get_error
from tests.support.media import upload_media


def get_photo_url(user):
    return user.get("/me").json()["avatar"]["photoUrl"]


@pytest.fixture
def photo_id(organiser):
    media_id = upload_media(organiser)["id"]
    organiser.patch("/me", json={"photoId": media_id}).raise_for_status()
    return media_id


def test_other_change_keeps_the_photo(organiser, photo_id):
    organiser.patch("/me", json={"weeklyGoal": 5})

    assert photo_id in get_photo_url(organiser)


def test_null_removes_the_photo(organiser, photo_id):
    organiser.patch("/me", json={"photoId": None})

    assert get_photo_url(organiser) is None


def test_retry_with_the_same_photo_succeeds(organiser, photo_id):
    assert organiser.patch("/me", json={"photoId": photo_id}).status_code == 200


def test_replaced_photo_is_no_longer_served(client, organiser, photo_id):
    previous_url = get_photo_url(organiser)

    organiser.patch("/me", json={"photoId": upload_media(organiser)["id"]})

    assert client.get(previous_url).status_code == 404


def test_upload_of_another_user_is_rejected(organiser, stranger):
    response = organiser.patch("/me", json={"photoId": upload_media(stranger)["id"]})

    assert get_error(response) == (422, "media_unavailable")
