import threading
from contextlib import suppress

import socketio

from faults.processes import wait_until

RECONNECT_DELAY_SECONDS = 0.5


class SocketClient:
    """Follows the protocol of `src/services/realtime.js`: it reconnects, rejoins and refetches.

    It never polls, so `revision` is current only if the server sent an event or a disconnection.
    """

    def __init__(self, user, session):
        self.user = user
        self.session = session
        self.events = []
        self.refusals = []
        self.replayed_alerts = []
        self.joined_revision = 0
        self.connection_count = 0
        self.is_connected = False
        self.stop_event = threading.Event()
        self.thread = threading.Thread(target=self.maintain_connection, daemon=True)

    def __enter__(self):
        self.thread.start()
        return self

    def __exit__(self, *exception_info):
        self.stop_event.set()
        self.thread.join(timeout=10)

    def maintain_connection(self):
        while not self.stop_event.is_set() and "invalid_token" not in self.refusals:
            client = socketio.Client(reconnection=False, handle_sigint=False)
            client.on("*", lambda name, payload: self.events.append((name, payload)))
            client.on("connect_error", self.record_refusal)
            with suppress(socketio.exceptions.SocketIOError):
                self.hold_connection(client)
            self.is_connected = False
            client.disconnect()
            self.stop_event.wait(RECONNECT_DELAY_SECONDS)

    def record_refusal(self, error):
        # A transport failure is reported as a string.
        if isinstance(error, dict):
            self.refusals.append(error["message"])

    def hold_connection(self, client):
        auth = {"token": self.user.token}
        client.connect(self.user.api_urls[0], auth=auth, transports=["websocket"], wait_timeout=5)
        room = {"id": self.session["id"]}
        client.call("room:join", room | {"type": "conversation"}, timeout=5)
        acknowledgement = client.call("room:join", room | {"type": "session"}, timeout=5)
        self.joined_revision = acknowledgement["revision"]
        self.replayed_alerts += self.user.list_items("/notifications/recent-alerts")
        self.connection_count += 1
        self.is_connected = True
        while client.connected and not self.stop_event.is_set():
            self.stop_event.wait(0.1)

    def wait_until_connected(self):
        wait_until(lambda: self.is_connected)
        return self

    def list_payloads(self, event_name):
        return [payload for name, payload in self.events if name == event_name]

    def list_pushes(self, kind):
        return [push for push in self.list_payloads("notification:new") if push["kind"] == kind]

    def get_alerted_session_ids(self, kind):
        alerts = [*self.list_payloads("notification:new"), *self.replayed_alerts]
        return {alert["sessionId"] for alert in alerts if alert["kind"] == kind}

    @property
    def revision(self):
        revisions = [payload["revision"] for payload in self.list_payloads("vote:changed")]
        return max([self.joined_revision, *revisions])
