from uuid import uuid4

import pytest

from tests.api_calls import list_review_ids
from tests.factories import (
    create_auth_headers,
    create_member,
    create_moderator,
    create_report,
    create_review,
)

RULINGS = ["restore", "remove"]


@pytest.fixture
def moderator(app):
    return create_moderator()


@pytest.fixture
def headers(moderator):
    return create_auth_headers(moderator)


def get_queue(client, headers, cursor=None):
    return client.get("/mod/reports", query_string={"cursor": cursor}, headers=headers).json


def post_ruling(client, headers, report_id, ruling):
    return client.post(f"/mod/reports/{report_id}/{ruling}", headers=headers)


def test_queue_groups_reports_by_review(client, headers):
    review = create_review(text="Buy my product")
    for reason in ("Spam", "", "Advertising"):
        create_report(review, reason=reason)

    [group] = get_queue(client, headers)["reports"]

    assert (group["review"]["text"], group["place"]["id"]) == (review.text, str(review.place_id))
    assert (group["reportCount"], group["reasons"]) == (3, ["Spam", "Advertising"])


def test_queue_pages_oldest_first(client, headers):
    reporter = create_member()
    expected_ids = [str(create_report(create_review(), reporter).id) for _ in range(21)]

    first_page = get_queue(client, headers)
    second_page = get_queue(client, headers, first_page["nextCursor"])

    assert [group["id"] for group in first_page["reports"] + second_page["reports"]] == expected_ids


def test_queue_omits_the_moderators_own_review(client, moderator, headers):
    create_report(create_review(author=moderator))

    assert get_queue(client, headers)["reports"] == []


def test_deleting_a_review_takes_it_out_of_the_queue(client, headers):
    review = create_report(create_review()).review

    client.delete(f"/reviews/{review.id}", headers=create_auth_headers(review.author))

    assert get_queue(client, headers)["reports"] == []


@pytest.mark.parametrize(("ruling", "expected_count"), [("restore", 1), ("remove", 0)])
def test_ruling_decides_whether_the_review_counts(client, headers, ruling, expected_count):
    report = create_report(create_review())

    card = post_ruling(client, headers, report.id, ruling).json["place"]

    assert card["reviewCount"] == len(list_review_ids(client, card["id"])) == expected_count


@pytest.mark.parametrize("ruling", RULINGS)
def test_one_ruling_resolves_all_reports_of_the_review(client, headers, ruling):
    report = create_report(create_review())
    create_report(report.review)

    post_ruling(client, headers, report.id, ruling)

    assert get_queue(client, headers)["reports"] == []


def test_second_ruling_is_a_409(client, headers):
    report = create_report(create_review())
    post_ruling(client, headers, report.id, "remove")

    response = post_ruling(client, headers, report.id, "restore")

    assert (response.status_code, response.json["code"]) == (409, "report_resolved")


def test_restored_review_returns_to_the_queue_with_only_its_new_report(client, headers):
    report = create_report(create_review(), reason="Old")
    post_ruling(client, headers, report.id, "restore")

    create_report(report.review, reason="New")

    assert [group["reasons"] for group in get_queue(client, headers)["reports"]] == [["New"]]


@pytest.mark.parametrize("ruling", RULINGS)
def test_moderator_cannot_rule_on_their_own_review(client, moderator, headers, ruling):
    report = create_report(create_review(author=moderator))

    assert post_ruling(client, headers, report.id, ruling).status_code == 403


def test_ruling_on_an_unknown_report_is_a_404(client, headers):
    assert post_ruling(client, headers, uuid4(), "remove").status_code == 404
