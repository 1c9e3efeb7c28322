from datetime import UTC, datetime

import pytest
import time_machine

from tests.catalog_factories import create_catalog_place
from tests.factories import create_auth_headers, create_member

ALL_PREFS_ON = {"placeUpdates": True, "badgeAwarded": True, "monthlyReminder": True}


@pytest.fixture(autouse=True)
def clock():
    """Start far from midnight and from the end of the month, where the limits reset."""
    with time_machine.travel(datetime(2026, 3, 10, 12, tzinfo=UTC)) as traveller:
        yield traveller


@pytest.fixture
def member(app):
    return create_member()


@pytest.fixture
def headers(member):
    return create_auth_headers(member)


@pytest.fixture
def place(app):
    return create_catalog_place(name="Caffè Aurora")


@pytest.fixture
def turn_off_preference(client, headers):
    return lambda name: client.put("/prefs", json=ALL_PREFS_ON | {name: False}, headers=headers)


@pytest.fixture
def list_notifications(client, headers):
    """Return the first page of the notifications of `member`, optionally of one type."""

    def list_of_type(notification_type=None):
        notifications = client.get("/notifications", headers=headers).json["notifications"]
        return [item for item in notifications if notification_type in (None, item["type"])]

    return list_of_type
