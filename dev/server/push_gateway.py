"""A PushGateway that records events in memory, for the preview and the tests."""

from dataclasses import dataclass
from uuid import UUID

from varco.notifications.gateway import NOTIFICATION_EVENT, PLACE_CHANGED_EVENT, JsonObject


@dataclass(frozen=True)
class PushEvent:
    name: str
    user_id: UUID | None
    """None for a broadcast."""
    payload: JsonObject


class FakePushGateway:
    def __init__(self) -> None:
        self.events: list[PushEvent] = []

    def send(self, user_id: UUID, payload: JsonObject) -> None:
        self.events.append(PushEvent(NOTIFICATION_EVENT, user_id, payload))

    def broadcast_place(self, payload: JsonObject) -> None:
        self.events.append(PushEvent(PLACE_CHANGED_EVENT, None, payload))

    def list_events(self, user_id: UUID, start_index: int = 0) -> tuple[list[PushEvent], int]:
        """Return the events from `start_index` that reach `user_id`, and the next start index."""
        end_index = len(self.events)
        events = self.events[start_index:end_index]
        return [event for event in events if event.user_id in (user_id, None)], end_index
