import pytest

from tests.factories import (
    create_auth_headers,
    create_member,
    create_report,
    create_review,
    remove_review,
)
from varco.places.features import Answer


def post_report(client, review, headers=None, **body):
    return client.post(
        f"/reviews/{review.id}/report", json=body, headers=headers or create_auth_headers()
    )


def test_report_updates_count_average_and_chips_at_once(client):
    review = create_review(score=5, toilet=Answer.YES)
    create_review(review.place, score=2, toilet=Answer.YES)

    card = post_report(client, review).json["place"]

    assert (card["reviewCount"], card["avgScore"]) == (1, 2.0)
    assert card["features"]["toilet"]["chipStatus"] == "unverified"


def test_second_reporter_does_not_lower_the_count_again(client):
    review = create_review()
    create_report(review)

    assert post_report(client, review).json["place"]["reviewCount"] == 0


def test_member_cannot_report_their_own_review(client):
    review = create_review()

    assert post_report(client, review, create_auth_headers(review.author)).status_code == 403


def test_member_reports_a_review_once(client):
    review, reporter = create_review(), create_member()
    create_report(review, reporter)

    response = post_report(client, review, create_auth_headers(reporter))

    assert (response.status_code, response.json["code"]) == (409, "report_exists")


def test_removed_review_cannot_be_reported(client):
    review = create_review()
    remove_review(review)

    assert post_report(client, review).json["code"] == "review_removed"


@pytest.mark.parametrize(("length", "expected_status"), [(200, 200), (201, 422)])
def test_reason_has_at_most_200_characters(client, length, expected_status):
    assert post_report(client, create_review(), reason="a" * length).status_code == expected_status


def test_member_files_at_most_10_reports_a_day(client):
    headers = create_auth_headers()

    statuses = [post_report(client, create_review(), headers).status_code for _ in range(11)]

    assert statuses == [200] * 10 + [429]
