import pytest

from tests.support.places import create_place


@pytest.fixture
def locked_session(organiser, member, session):
    """`session` locked on 8 July, 17:00 to 18:30 UTC, with the options Sole and Ramen Ya."""
    create_place("Sole", meters_north=200, street_address="Mill Street 14")
    create_place("Ramen Ya", meters_north=400)
    return organiser.vote_and_lock(session)
