import pytest

from tests.support.memories import create_memory


@pytest.fixture
def memory(organiser, session):
    return create_memory(organiser, session)
