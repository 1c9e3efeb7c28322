import pytest

from tests.api_calls import get_card, post_review
from tests.catalog_factories import create_catalog_place
from tests.factories import (
    build_review_body,
    create_auth_headers,
    create_moderator,
    create_report,
    create_review,
    create_reviews,
)


@pytest.fixture
def place(app):
    return create_catalog_place()


def delete_review(client, review):
    return client.delete(f"/reviews/{review.id}", headers=create_auth_headers(review.author))


def test_fifth_review_of_5_awards_the_badge(client, place):
    create_reviews(place, [5] * 4)

    card = post_review(client, place, score=5).json["place"]

    assert card["hasBadge"] is True
    assert card["badgeSince"] is not None


def test_badge_since_is_unchanged_by_a_later_review(client, place):
    create_reviews(place, [5] * 5)
    badge_since = get_card(client, place.id)["badgeSince"]

    assert post_review(client, place, score=5).json["place"]["badgeSince"] == badge_since


def test_delete_review_keeps_badge_when_average_is_4_5(client, place):
    reviews = create_reviews(place, [5, 5, 5, 4, 4])

    card = delete_review(client, reviews[0]).json["place"]

    assert (card["reviewCount"], card["avgScore"], card["hasBadge"]) == (4, 4.5, True)


def test_review_that_lowers_the_average_below_4_3_removes_the_badge(client, place):
    delete_review(client, create_reviews(place, [5, 5, 5, 4, 4])[0])

    card = post_review(client, place, score=2).json["place"]

    assert (card["avgScore"], card["hasBadge"], card["badgeSince"]) == (4.0, False, None)


def test_edit_recomputes_the_badge(client, place):
    review = create_reviews(place, [5] * 5)[0]

    response = client.put(
        f"/reviews/{review.id}",
        json=build_review_body(score=1),
        headers=create_auth_headers(review.author),
    )

    assert response.json["place"]["hasBadge"] is False


def test_deleting_the_last_review_removes_the_badge(client, place):
    for review in create_reviews(place, [5] * 5):
        delete_review(client, review)

    assert get_card(client, place.id)["hasBadge"] is False


def test_report_does_not_award_the_badge(client, place):
    create_report(create_reviews(place, [1, 5, 5, 5, 5, 5])[0])

    card = get_card(client, place.id)

    assert (card["avgScore"], card["hasBadge"]) == (5.0, False)


def test_report_does_not_remove_the_badge(client, place):
    reviews = create_reviews(place, [5] * 5)
    create_review(place, score=1)

    create_report(reviews[0])

    card = get_card(client, place.id)
    assert (card["avgScore"], card["hasBadge"]) == (4.2, True)


@pytest.mark.parametrize(("ruling", "is_expected"), [("remove", True), ("restore", False)])
def test_ruling_recomputes_the_badge(client, place, ruling, is_expected):
    report = create_report(create_reviews(place, [1, 5, 5, 5, 5, 5])[0])

    response = client.post(
        f"/mod/reports/{report.id}/{ruling}", headers=create_auth_headers(create_moderator())
    )

    assert response.json["place"]["hasBadge"] is is_expected
