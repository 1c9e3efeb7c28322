"""Sends events from any server process to the members' sockets."""

import json
from typing import Any, Protocol
from uuid import UUID

from redis import Redis, RedisError
from socketio import PubSubManager  # type: ignore[import-untyped]

from varco.settings import REDIS_TIMEOUT_SECONDS, Settings

REDIS_CHANNEL = "varco:socketio"
NOTIFICATION_EVENT = "notification"
PLACE_CHANGED_EVENT = "placeChanged"

JsonObject = dict[str, Any]


class PushError(Exception):
    """The event reached no socket process."""


class PushGateway(Protocol):
    def send(self, user_id: UUID, payload: JsonObject) -> None:
        """Send a serialized Notification to the sockets of `user_id`, or raise PushError."""

    def broadcast_place(self, payload: JsonObject) -> None:
        """Send a serialized PublicPlace to every socket, or raise PushError."""


class SocketIoPushGateway:
    """Publishes to the Redis channel that the socket processes subscribe to."""

    def __init__(self, settings: Settings) -> None:
        self._publisher = _RedisPublisher(settings["REDIS_URL"])

    def send(self, user_id: UUID, payload: JsonObject) -> None:
        self._publisher.emit(NOTIFICATION_EVENT, payload, to=format_user_room(user_id))

    def broadcast_place(self, payload: JsonObject) -> None:
        self._publisher.emit(PLACE_CHANGED_EVENT, payload)


class _RedisPublisher(PubSubManager):  # type: ignore[misc]
    """A write-only Socket.IO backend that raises where RedisManager drops the event."""

    def __init__(self, redis_url: str) -> None:
        super().__init__(channel=REDIS_CHANNEL, write_only=True)
        self._redis = Redis.from_url(
            redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )

    def _publish(self, data: JsonObject) -> None:
        try:
            subscriber_count = self._redis.publish(REDIS_CHANNEL, json.dumps(data))
        except RedisError as error:
            raise PushError(f"PUBLISH to {REDIS_CHANNEL} failed") from error
        # After a Redis restart, publishers reconnect before the socket processes do.
        if subscriber_count == 0:
            raise PushError(f"channel {REDIS_CHANNEL} has no subscriber")


def format_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"
