import pytest
import socketio


@pytest.fixture
def connect_socket(server_url):
    clients = []

    def connect_with_token(token):
        client = socketio.SimpleClient(reconnection=False)
        client.connect(server_url, auth={"token": token}, transports=["websocket"])
        clients.append(client)
        return client

    yield connect_with_token
    for client in clients:
        client.disconnect()
