import socket
import threading

import pytest
import socketio
import uvicorn


@pytest.fixture(scope="session")
def server_url(app):
    server = uvicorn.Server(uvicorn.Config(app, log_level="warning", timeout_graceful_shutdown=1))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = threading.Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join(timeout=5)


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
