"""A real WebSocket client that records the events it receives."""

from queue import Queue

from socketio import Client

EVENT_TIMEOUT_SECONDS = 60


class RecordingSocket:
    def __init__(self, url, token, **client_options):
        self.events = Queue()
        self.client = Client(reconnection=False, **client_options)
        self.client.on("*", lambda name, payload: self.events.put((name, payload)))
        self.client.on("disconnect", lambda _reason: self.events.put(("disconnect", None)))
        self.client.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_SECONDS
        )

    def wait_for_event(self, expected_name):
        while True:
            name, payload = self.events.get(timeout=EVENT_TIMEOUT_SECONDS)
            if name == expected_name:
                return payload

    def discard_events(self):
        self.events = Queue()

    def close(self):
        # Skips the closing handshake, for which websocket-client waits 3 seconds.
        self.client.eio.ws.abort()
