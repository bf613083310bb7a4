from tests.support.accounts import EMAIL
from tests.support.chat import send_message
from tests.support.media import download_image
from tests.support.memories import create_memory


def test_export_has_the_account_and_every_category(filled_user):
    export = filled_user.get("/me/export").json()

    assert export["account"]["email"] == EMAIL
    assert [category for category, records in export["records"].items() if not records] == []


def test_export_has_no_password_hash(filled_user):
    assert "argon2" not in filled_user.get("/me/export").raise_for_status().text


def test_export_has_only_the_users_own_messages(organiser, member, session):
    send_message(organiser, session, "Court 3 is booked")
    send_message(member, session, "I have spare balls")

    text = organiser.get("/me/export").text

    assert "Court 3 is booked" in text
    assert "I have spare balls" not in text


def test_exported_file_can_be_downloaded(client, organiser, session):
    create_memory(organiser, session)

    [file_record] = organiser.get("/me/export").json()["records"]["files"]

    assert download_image(client, file_record["url"]).size == (64, 32)
