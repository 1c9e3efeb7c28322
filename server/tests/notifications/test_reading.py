import pytest

from tests.catalog_factories import create_catalog_place
from tests.factories import create_auth_headers, create_review


@pytest.fixture
def create_notifications(member):
    def create(count):
        """Return the place id of each new notification, oldest first."""
        places = [create_catalog_place() for _ in range(count)]
        for place in places:
            create_review(place, member)
            create_review(place)
        return [str(place.id) for place in places]

    return create


def get_unread_count(client, headers):
    return client.get("/notifications", headers=headers).json["unreadCount"]


def test_pages_list_notifications_newest_first(client, headers, create_notifications):
    place_ids = create_notifications(21)

    first_page = client.get("/notifications", headers=headers).json
    query = {"cursor": first_page["nextCursor"]}
    second_page = client.get("/notifications", query_string=query, headers=headers).json

    notifications = first_page["notifications"] + second_page["notifications"]
    assert [item["placeId"] for item in notifications] == place_ids[::-1]


def test_member_lists_no_notification_of_another(client, create_notifications):
    create_notifications(1)

    page = client.get("/notifications", headers=create_auth_headers()).json

    assert page == {"notifications": [], "nextCursor": None, "unreadCount": 0}


def test_read_without_ids_marks_all(client, headers, create_notifications):
    create_notifications(2)

    client.post("/notifications/read", json={}, headers=headers)

    assert get_unread_count(client, headers) == 0


def test_read_with_ids_marks_only_those(client, headers, create_notifications, list_notifications):
    create_notifications(2)

    client.post(
        "/notifications/read", json={"ids": [list_notifications()[0]["id"]]}, headers=headers
    )

    assert [item["readAt"] is not None for item in list_notifications()] == [True, False]


def test_member_cannot_mark_the_notification_of_another(
    client, headers, create_notifications, list_notifications
):
    create_notifications(1)
    body = {"ids": [list_notifications()[0]["id"]]}

    client.post("/notifications/read", json=body, headers=create_auth_headers())

    assert get_unread_count(client, headers) == 1
