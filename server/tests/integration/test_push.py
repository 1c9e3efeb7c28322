import pytest

from tests.integration.support.processes import wait_until

ALL_PREFS_OFF = {"placeUpdates": False, "badgeAwarded": False, "monthlyReminder": False}


@pytest.fixture
def award_badge(stack, create_member, place_id, unreviewed_place_ids):
    def award(first_reviewer, socket):
        """Post five reviews, and return once `socket` has received all that they cause."""
        for reviewer in [first_reviewer, *(create_member() for _ in range(4))]:
            reviewer.create_review(place_id)
        wait_until(
            lambda: not stack.query_database("SELECT 1 FROM notification WHERE pushed_at IS NULL"),
            "all notifications to be pushed",
        )
        # Events arrive in order, so this later broadcast marks the end of the earlier ones.
        other_place_id = next(unreviewed_place_ids)
        reviewer.create_review(other_place_id)
        socket.wait_for_place(other_place_id, review_count=1)

    return award


def test_fifth_review_reaches_an_earlier_reviewer_once(
    member, connect_socket, award_badge, place_id
):
    socket = connect_socket(member)

    award_badge(member, socket)

    assert [item["placeId"] for item in socket.list_notifications("badgeAwarded")] == [place_id]


def test_reviewer_with_toggles_off_receives_no_notification(member, connect_socket, award_badge):
    member.request_json("PUT", "/prefs", json=ALL_PREFS_OFF)
    socket = connect_socket(member)

    award_badge(member, socket)

    assert socket.notifications == []


def test_notification_does_not_reach_another_member(create_member, connect_socket, award_badge):
    socket = connect_socket(create_member())

    award_badge(create_member(), socket)

    assert socket.notifications == []


def test_pushed_notification_equals_the_listed_one(member, create_member, connect_socket, place_id):
    socket = connect_socket(member)
    member.create_review(place_id)

    create_member().create_review(place_id)

    notification = socket.wait_for_notification("placeUpdate")
    assert member.request_json("GET", "/notifications")["notifications"] == [notification]


def test_review_reaches_a_connected_member_as_the_public_place(
    member, create_member, connect_socket, place_id
):
    socket = connect_socket(member)

    create_member().create_review(place_id, score=4)

    place = socket.wait_for_place(place_id, review_count=1)
    assert place | {"ownReview": None} == member.request_json("GET", f"/places/{place_id}")
