"""A new table fails here until `filled_user` fills it or it is listed as having no account data."""

import pytest
from sqlalchemy import text

from tests.support.accounts import EMAIL
from thirdhalf.account_data.tasks import repeat_pending_erasures
from thirdhalf.core.database import open_transaction
from thirdhalf.core.models import Model

TABLES_WITHOUT_ACCOUNT_DATA = {
    "guest_browsers",
    "personal_links",
    "places",
    "restaurant_options",
    "slots",
    "used_nonces",
    # The deletion itself writes these two, and their tasks empty them.
    "pending_erasures",
    "pending_revocations",
}


def find_tables_containing(*values):
    patterns = [f"%{value}%" for value in values]
    query = "SELECT count(*) FROM {} AS item WHERE item::text ILIKE ANY(:patterns)"
    with open_transaction() as db:
        return {
            name
            for name in Model.metadata.tables
            if db.scalar(text(query.format(name)), {"patterns": patterns})
        }


@pytest.fixture
def identifiers(filled_user):
    """The user's id and the ids of the user's participants."""
    query = text("SELECT id FROM participants WHERE user_id = :id")
    with open_transaction() as db:
        return [filled_user.user_id, *db.scalars(query, {"id": filled_user.user_id})]


def test_fixture_fills_every_table_with_account_data(identifiers):
    filled_tables = find_tables_containing(EMAIL, *identifiers)

    assert set(Model.metadata.tables) - filled_tables == TABLES_WITHOUT_ACCOUNT_DATA


def test_deletion_leaves_no_name_address_or_text(filled_user):
    filled_user.delete("/me")

    assert find_tables_containing("Zelda", EMAIL) == set()


def test_deletion_leaves_only_the_rows_of_placeholders(filled_user, identifiers, clock):
    filled_user.delete("/me")
    clock.move_to("2027-01-10T12:15Z")

    repeat_pending_erasures()

    assert find_tables_containing(*identifiers) == {
        "conversation_members",
        "conversations",
        "messages",
        "participants",
        "sessions",
        "users",
    }


def test_deletion_removes_the_files(filled_user, services):
    assert len(services.file_storage.list().collect()) == 6

    filled_user.delete("/me")

    assert services.file_storage.list().collect() == []
