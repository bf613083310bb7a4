import threading

from tests.support.accounts import CREDENTIALS, EMAIL, create_user_client
from thirdhalf.auth.deletion import delete_credentials
from thirdhalf.core.database import open_transaction


def watch_disconnection(socket_client):
    disconnection = threading.Event()
    socket_client.client.on("disconnect", lambda reason: disconnection.set())
    return disconnection


def test_sign_out_disconnects_the_socket(connect_socket, organiser):
    disconnection = watch_disconnection(connect_socket(organiser.token))

    organiser.post("/auth/logout")

    assert disconnection.wait(timeout=5)


def test_sign_out_leaves_another_device_connected(app, client, connect_socket):
    phone = create_user_client(app, client.post("/auth/register", json=CREDENTIALS))
    tablet = create_user_client(app, client.post("/auth/login", json=CREDENTIALS))
    disconnection = watch_disconnection(connect_socket(tablet.token))

    phone.post("/auth/logout")

    assert not disconnection.wait(timeout=0.3)


def test_password_reset_disconnects_the_sockets(client, connect_socket, mail_sender):
    token = client.post("/auth/register", json=CREDENTIALS).json()["token"]
    disconnection = watch_disconnection(connect_socket(token))
    client.post("/auth/password-reset/code", json={"email": EMAIL})

    client.post("/auth/password-reset", json=CREDENTIALS | {"code": mail_sender.messages[0].code})

    assert disconnection.wait(timeout=5)


def test_credential_deletion_disconnects_every_socket(connect_socket, organiser):
    disconnections = [watch_disconnection(connect_socket(organiser.token)) for _ in range(2)]

    with open_transaction() as db:
        delete_credentials(db, user_id=organiser.user_id)

    assert [disconnection.wait(timeout=5) for disconnection in disconnections] == [True, True]
