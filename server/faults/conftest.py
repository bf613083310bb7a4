from contextlib import ExitStack

import pytest

from faults.api_client import ApiClient
from faults.deployment import run_deployment
from faults.socket_client import SocketClient


@pytest.fixture(scope="session")
def deployment(tmp_path_factory):
    with run_deployment(tmp_path_factory.mktemp("logs", numbered=False)) as running_deployment:
        yield running_deployment


@pytest.fixture
def organiser(deployment):
    """A user of the first API instance."""
    return ApiClient(deployment.api_urls, "Léa")


@pytest.fixture
def session(organiser):
    return organiser.create_session()


@pytest.fixture
def member(deployment, session):
    """A user of the second API instance."""
    user = ApiClient(deployment.api_urls[::-1], "Noor")
    user.join_session(session)
    return user


@pytest.fixture
def open_socket(session):
    with ExitStack() as stack:
        yield lambda user: stack.enter_context(SocketClient(user, session))
