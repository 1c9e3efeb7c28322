"""HTTP and Socket.IO clients that act as the phone app does."""

import itertools
from ipaddress import IPv6Address
from uuid import uuid4

import requests
import socketio

from tests.integration.support.processes import DEFAULT_TIMEOUT_SECONDS, wait_until
from tests.integration.support.services import extract_code

# The app's own timeout: a slower response fails the test as it would fail on the phone.
REQUEST_TIMEOUT_SECONDS = 10

_client_indexes = itertools.count(1)


class ApiClient:
    def __init__(self, stack):
        index = next(_client_indexes)
        self.email = f"member{index}@example.org"
        self.token = None
        self._stack = stack
        # As the reverse proxy would set it. Sign-in is limited per client address.
        self._headers = {"X-Forwarded-For": str(IPv6Address("2001:db8::") + (index << 64))}

    def request(self, method, path, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        return requests.request(
            method,
            self._stack.api_url + path,
            headers=self._headers | authorization,
            timeout=REQUEST_TIMEOUT_SECONDS,
            **options,
        )

    def request_json(self, method, path, **options):
        response = self.request(method, path, **options)
        assert response.ok, response.text
        return response.json() if response.content else None

    def request_code(self, **fields):
        return self.request("POST", "/auth/request", json={"email": self.email, **fields})

    def sign_in(self):
        self.request_code().raise_for_status()
        code = extract_code(self._stack.smtp.get_latest_message(self.email))
        body = self.request_json("POST", "/auth/verify", json={"email": self.email, "code": code})
        self.token = body["token"]
        self.user_id = body["user"]["id"]
        self._stack.issued_tokens.append(self.token)
        self.request_json("PATCH", "/me", json={"displayName": "Member"})

    def post_review(self, place_id, **fields):
        body = {"placeId": place_id, "score": 5, "visitDate": "2024-05-01", **fields}
        return self.request("POST", "/reviews", json=body)

    def create_review(self, place_id, **fields):
        response = self.post_review(place_id, **fields)
        assert response.status_code == 201, response.text
        return response.json()["review"]

    def upload_photo(self, review_id, content):
        return self.request(
            "POST",
            f"/reviews/{review_id}/photos",
            data={"id": str(uuid4()), "label": "entrance"},
            files={"file": ("photo.jpg", content)},
        )


class SocketClient:
    """Records what one socket receives."""

    def __init__(self):
        self.notifications = []
        self.places = []
        self.connect_errors = []
        self.client = socketio.Client(
            reconnection=False,
            handle_sigint=False,
            # websocket-client validates UTF-8 byte by byte in Python, which slows many sockets.
            websocket_extra_options={"skip_utf8_validation": True},
        )
        self.client.on("notification", self.notifications.append)
        self.client.on("placeChanged", self.places.append)
        self.client.on("connect_error", self.connect_errors.append)

    def connect(self, url, auth):
        self.client.connect(
            url, auth=auth, transports=["websocket"], wait_timeout=DEFAULT_TIMEOUT_SECONDS
        )

    def list_notifications(self, notification_type):
        return [item for item in self.notifications if item["type"] == notification_type]

    def wait_for_notification(self, notification_type):
        return wait_until(
            lambda: self.list_notifications(notification_type), f"a {notification_type} event"
        )[0]

    def wait_for_place(self, place_id, review_count):
        def find_place():
            matches = (place for place in self.places if place["id"] == place_id)
            return next((place for place in matches if place["reviewCount"] == review_count), None)

        return wait_until(find_place, f"a placeChanged event with reviewCount {review_count}")

    def wait_for_disconnection(self):
        wait_until(lambda: not self.client.connected, "the socket to close")
