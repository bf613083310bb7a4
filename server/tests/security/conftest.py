from datetime import UTC, datetime

import pytest
import time_machine

from tests.support.access_scenario import create_access_scenario
from tests.support.snapshots import clear_stored_data


@pytest.fixture(scope="session")
def recorded_scenario(app):
    clear_stored_data()
    # Before the time of the `clock` fixture, because a token from the future is invalid.
    with time_machine.travel(datetime(2027, 1, 10, 11, 50, tzinfo=UTC)):
        return create_access_scenario(app)


@pytest.fixture
def scenario(recorded_scenario):
    recorded_scenario.snapshot.restore_data()
    return recorded_scenario
