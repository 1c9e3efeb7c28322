from uuid import uuid4

import pytest
import time_machine

from tests.api_calls import list_review_ids
from tests.catalog_factories import create_catalog_place
from tests.factories import (
    create_auth_headers,
    create_member,
    create_report,
    create_review,
    create_reviews,
    remove_review,
)
from varco.clock import get_current_time
from varco.pagination import encode_cursor


@pytest.fixture
def place(app):
    return create_catalog_place()


def get_page(client, place, cursor=None):
    return client.get(f"/places/{place.id}/reviews", query_string={"cursor": cursor}).json


def get_ids(*pages):
    return [review["id"] for page in pages for review in page["reviews"]]


def test_20_reviews_are_one_page_newest_first(client, place):
    reviews = create_reviews(place, [4] * 20)

    page = get_page(client, place)

    assert get_ids(page) == [str(review.id) for review in reversed(reviews)]
    assert page["nextCursor"] is None


def test_paging_has_no_gap_or_repeat_while_reviews_arrive(client, place):
    expected_ids = [str(review.id) for review in reversed(create_reviews(place, [4] * 23))]
    first_page = get_page(client, place)
    create_reviews(place, [5] * 2)

    second_page = get_page(client, place, first_page["nextCursor"])

    assert get_ids(first_page, second_page) == expected_ids


def test_paging_continues_after_the_cursor_review_is_deleted(client, place):
    oldest_review, cursor_review, *_ = create_reviews(place, [4] * 21)
    cursor = get_page(client, place)["nextCursor"]
    client.delete(f"/reviews/{cursor_review.id}", headers=create_auth_headers(cursor_review.author))

    assert get_ids(get_page(client, place, cursor)) == [str(oldest_review.id)]


def test_paging_separates_reviews_with_equal_timestamps(client, place):
    with time_machine.travel(get_current_time(), tick=False):
        reviews = create_reviews(place, [4] * 22)

    first_page = get_page(client, place)
    second_page = get_page(client, place, first_page["nextCursor"])

    assert sorted(get_ids(first_page, second_page)) == sorted(str(review.id) for review in reviews)


@pytest.mark.parametrize(
    "cursor", ["x", "è", encode_cursor("2025-01-01"), encode_cursor("0001-01-01T00:00+14:00", 1)]
)
def test_malformed_cursor_is_a_field_error(client, place, cursor):
    assert list(get_page(client, place, cursor)["errors"]) == ["cursor"]


def test_reviews_of_an_unknown_place_are_a_404(client):
    assert client.get(f"/places/{uuid4()}/reviews").status_code == 404


def test_list_holds_no_email_address(client, place):
    create_review(place)

    assert "@" not in client.get(f"/places/{place.id}/reviews").text


def test_reported_review_is_hidden_from_other_members(client, place):
    create_report(create_review(place))

    assert list_review_ids(client, place.id, create_auth_headers()) == []


def test_reported_review_is_shown_to_its_author(client, place):
    review = create_review(place)
    create_report(review)

    assert list_review_ids(client, place.id, create_auth_headers(review.author)) == [str(review.id)]


def test_removed_review_is_hidden_from_its_author(client, place):
    review = create_review(place)
    remove_review(review)

    assert list_review_ids(client, place.id, create_auth_headers(review.author)) == []


def test_my_reviews_lists_only_own_reviews_in_every_status(client):
    member = create_member()
    create_review()
    remove_review(create_review(author=member))
    create_report(create_review(author=member))
    create_review(author=member)

    page = client.get("/me/reviews", headers=create_auth_headers(member)).json

    assert [review["status"] for review in page["reviews"]] == ["visible", "reported", "removed"]
    assert page["totalCount"] == 3


def test_my_reviews_names_a_place_that_left_the_catalog(client):
    place = create_catalog_place(name="Bar Sport", is_listed=False)
    review = create_review(place)

    page = client.get("/me/reviews", headers=create_auth_headers(review.author)).json

    assert page["reviews"][0]["place"] == {
        "id": str(place.id),
        "name": "Bar Sport",
        "category": "foodAndDrink",
        "subcategory": "cafe",
        "isListed": False,
    }
