from collections import Counter
from datetime import timedelta

import pytest
import time_machine

from tests.api_calls import post_review, send_concurrently
from tests.catalog_factories import create_catalog_place
from tests.factories import build_review_body, create_auth_headers
from varco.clock import get_current_time

DAY_SECONDS = 24 * 60 * 60


@pytest.fixture
def headers(app):
    return create_auth_headers()


@pytest.fixture
def reviews(client, headers):
    """The 20 reviews that exhaust the member's quota."""
    return [post_review(client, headers=headers).json["review"] for _ in range(20)]


@pytest.mark.usefixtures("reviews")
def test_21st_review_is_a_429_that_says_when_to_retry(client, headers):
    response = post_review(client, headers=headers)

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) == pytest.approx(DAY_SECONDS, abs=120)


@pytest.mark.usefixtures("reviews")
def test_limit_does_not_affect_another_member(client):
    assert post_review(client).status_code == 201


def test_window_moves_with_each_review(client, headers):
    start_time = get_current_time()
    post_review(client, headers=headers)
    with time_machine.travel(start_time + timedelta(hours=23)):
        for _ in range(19):
            post_review(client, headers=headers)

    with time_machine.travel(start_time + timedelta(hours=25)):
        statuses = [post_review(client, headers=headers).status_code for _ in range(2)]

    assert statuses == [201, 429]


def test_edit_works_at_the_limit(client, headers, reviews):
    response = client.put(f"/reviews/{reviews[0]['id']}", json=build_review_body(), headers=headers)

    assert response.status_code == 200


def test_delete_refunds_nothing(client, headers, reviews):
    client.delete(f"/reviews/{reviews[0]['id']}", headers=headers)

    assert post_review(client, headers=headers).status_code == 429


def test_refused_posts_cost_nothing(client, headers):
    place = create_catalog_place()
    for _ in range(21):
        post_review(client, place, headers)
        post_review(client, place, headers, score=0)

    assert post_review(client, headers=headers).status_code == 201


def test_30_simultaneous_posts_create_exactly_20_reviews(app, client, headers):
    bodies = [build_review_body(placeId=str(create_catalog_place().id)) for _ in range(30)]

    statuses = send_concurrently(app, [("POST", "/reviews", headers, body) for body in bodies])

    assert Counter(statuses) == {201: 20, 429: 10}
    assert client.get("/me/reviews", headers=headers).json["totalCount"] == 20
