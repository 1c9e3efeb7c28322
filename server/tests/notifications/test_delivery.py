from unittest.mock import patch

import pytest

from tests.api_calls import get_card, post_review
from tests.factories import create_review, create_reviews
from varco.notifications.gateway import PushError
from varco.notifications.tasks import push_pending_notifications


@pytest.fixture
def review(place, member):
    return create_review(place, member)


@pytest.fixture
def pending_notification(client, place, review, push_gateway):
    with patch.object(push_gateway, "send", side_effect=PushError):
        post_review(client, place)


def list_payloads(push_gateway, user_id):
    """List the sends to `user_id`, or the broadcasts for None."""
    return [event.payload for event in push_gateway.events if event.user_id == user_id]


def test_notification_is_pushed_to_its_member(
    client, place, review, push_gateway, list_notifications
):
    post_review(client, place)

    assert list_payloads(push_gateway, review.user_id) == [list_notifications()[0]]


@pytest.mark.usefixtures("pending_notification")
def test_periodic_task_pushes_a_pending_notification_once(member, push_gateway):
    push_pending_notifications.run()
    push_pending_notifications.run()

    assert len(list_payloads(push_gateway, member.id)) == 1


@pytest.mark.usefixtures("pending_notification")
def test_periodic_task_skips_a_notification_that_was_read(client, member, headers, push_gateway):
    client.post("/notifications/read", json={}, headers=headers)

    push_pending_notifications.run()

    assert list_payloads(push_gateway, member.id) == []


def test_failure_within_a_batch_leaves_only_the_rest_pending(place, push_gateway):
    with patch.object(push_gateway, "send", side_effect=PushError):
        create_reviews(place, [4, 4, 4])
    with patch.object(push_gateway, "send", side_effect=[None, PushError]):
        push_pending_notifications.run()

    push_pending_notifications.run()

    assert len([event for event in push_gateway.events if event.user_id]) == 1


def test_failed_broadcast_does_not_block_notifications(client, place, review, push_gateway):
    with patch.object(push_gateway, "broadcast_place", side_effect=PushError):
        post_review(client, place)

    assert len(list_payloads(push_gateway, review.user_id)) == 1


def test_broadcast_is_the_card_without_own_review(client, place, push_gateway):
    post_review(client, place)

    expected_place = get_card(client, place.id)
    del expected_place["ownReview"]
    assert list_payloads(push_gateway, None) == [expected_place]


@pytest.mark.parametrize("path", ["/reviews/{review_id}", "/me"])
def test_deletion_is_broadcast(client, review, headers, push_gateway, path):
    client.delete(path.format(review_id=review.id), headers=headers)

    assert [place["reviewCount"] for place in list_payloads(push_gateway, None)] == [1, 0]


def test_refused_write_is_not_broadcast(client, place, review, headers, push_gateway):
    post_review(client, place, headers)

    assert len(list_payloads(push_gateway, None)) == 1
