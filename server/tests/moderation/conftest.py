import pytest

from tests.support.chat import send_message
from tests.support.memories import create_memory, post_comment


@pytest.fixture
def target_ids(organiser, member, session):
    """The organiser's content of each reportable type. `member` can see all of it."""
    memory = create_memory(organiser, session)
    return {
        "message": send_message(organiser, session, "Buy my rackets").json()["id"],
        "memory": memory["id"],
        "comment": post_comment(organiser, memory, "Cheap rackets").json()["id"],
        "profile": str(organiser.user_id),
        "session": session["id"],
    }
