from sqlalchemy import Text, cast, func, select

from tests.api_calls import get_card, list_review_ids
from tests.catalog_factories import create_catalog_place
from tests.factories import (
    create_auth_headers,
    create_member,
    create_moderator,
    create_report,
    create_review,
    create_reviews,
    remove_review,
)
from varco.extensions import Base, db


def delete_account(client, member):
    assert client.delete("/me", headers=create_auth_headers(member)).status_code == 204


def find_tables_containing(text):
    return [
        table.name
        for table in Base.metadata.sorted_tables
        if db.session.scalar(
            select(func.count())
            .select_from(table)
            .where(cast(table.table_valued(), Text).contains(text))
        )
    ]


def test_deletion_removes_three_reviews_and_lowers_the_counts(client):
    member = create_member()
    other_reviews = [create_review(score=2) for _ in range(3)]
    for review in other_reviews:
        create_review(review.place, member, score=5)

    delete_account(client, member)

    for review in other_reviews:
        card = get_card(client, review.place_id)
        assert (card["reviewCount"], card["avgScore"]) == (1, 2.0)
        assert list_review_ids(client, review.place_id) == [str(review.id)]


def test_deletion_recomputes_the_badge(client):
    place = create_catalog_place()
    reviews = create_reviews(place, [1, 5, 5, 5, 5, 5])

    delete_account(client, reviews[0].author)

    assert get_card(client, place.id)["hasBadge"] is True


def test_deletion_leaves_no_trace_of_the_member_in_any_table(client):
    member = create_member(display_name="Private name")
    create_review(create_review(author=member, text="Private text").place)
    create_report(create_review(author=member, text="Private text"))
    remove_review(create_review(author=member, text="Private text"))
    create_report(create_review(), member)
    client.post("/auth/request", json={"email": member.email})
    traces = [str(member.id), member.email, "Private name", "Private text"]
    assert all(map(find_tables_containing, traces))

    delete_account(client, member)

    assert not any(map(find_tables_containing, traces))


def test_reports_that_the_member_filed_stay_open(client):
    reporter = create_member()
    report = create_report(create_review(), reporter)

    delete_account(client, reporter)

    queue = client.get("/mod/reports", headers=create_auth_headers(create_moderator())).json
    assert [group["id"] for group in queue["reports"]] == [str(report.id)]
