from uuid import uuid4

import pytest

from tests.api_calls import get_card, list_review_ids, post_review
from tests.catalog_factories import create_catalog_place
from tests.factories import (
    build_review_body,
    create_auth_headers,
    create_member,
    create_report,
    create_review,
    remove_review,
)
from varco.places.features import Answer, EntranceSteps


@pytest.fixture
def review(app):
    return create_review(
        score=2, step_free=Answer.NO, entrance_steps=EntranceSteps.MULTIPLE_STEPS, text="Steep"
    )


@pytest.fixture
def headers(review):
    return create_auth_headers(review.author)


def put_review(client, review, headers, **fields):
    return client.put(f"/reviews/{review.id}", json=build_review_body(**fields), headers=headers)


def test_first_review_sets_the_average_and_leaves_the_chip_unverified(client):
    response = post_review(client, score=4, stepFree="yes")

    card = response.json["place"]
    assert (response.status_code, card["reviewCount"], card["avgScore"]) == (201, 1, 4.0)
    assert card["features"]["stepFree"]["chipStatus"] == "unverified"


def test_post_returns_the_card_that_a_later_read_returns(client):
    place, headers = create_catalog_place(), create_auth_headers()

    response = post_review(client, place, headers, stepFree="no", hasHandrail=True)

    assert response.json["place"] == get_card(client, place.id, headers)


def test_post_stores_every_field(client):
    fields = {
        "id": str(uuid4()),
        "score": 3,
        "stepFree": "no",
        "ramp": "yes",
        "toilet": "yes",
        "lift": "no",
        "parking": "unknown",
        "wideDoors": "no",
        "entranceSteps": "singleHighStep",
        "hasHandrail": False,
        "rampType": "portable",
        "doorWidthRange": "cm70To79",
        "text": "<b>Ring</b> the bell'); -- 100% worth it",
        "visitDate": "2025-02-03",
    }

    assert post_review(client, **fields).json["review"].items() >= fields.items()


def test_omitted_answers_are_unknown_and_text_is_empty(client):
    review = post_review(client).json["review"]

    assert (review["stepFree"], review["wideDoors"], review["text"]) == ("unknown", "unknown", "")


def test_post_needs_a_display_name(client):
    response = post_review(client, headers=create_auth_headers(create_member(display_name=None)))

    assert (response.status_code, response.json["code"]) == (403, "display_name_required")


def test_post_for_an_unknown_place_is_a_404(client):
    body = build_review_body(placeId=str(uuid4()))

    assert client.post("/reviews", json=body, headers=create_auth_headers()).status_code == 404


def test_second_post_names_the_existing_review(client, review, headers):
    response = post_review(client, review.place, headers)

    assert (response.status_code, response.json["code"]) == (409, "review_exists")
    assert response.json["reviewId"] == str(review.id)


def test_id_of_another_review_is_a_field_error(client, review):
    assert list(post_review(client, id=str(review.id)).json["errors"]) == ["id"]


def test_edit_replaces_the_whole_content(client, review, headers):
    edited_review = put_review(client, review, headers, score=5).json["review"]

    expected_fields = {"score": 5, "stepFree": "unknown", "entranceSteps": None, "text": ""}
    assert edited_review.items() >= expected_fields.items()


def test_edit_updates_the_aggregates(client, review, headers):
    card = put_review(client, review, headers, score=5, stepFree="yes").json["place"]

    entrance = card["features"]["stepFree"]
    assert (card["reviewCount"], card["avgScore"]) == (1, 5.0)
    assert (entrance["yesCount"], entrance["noCount"]) == (1, 0)


def test_edit_keeps_the_position_in_the_list(client, review, headers):
    later_review = create_review(review.place)

    put_review(client, review, headers)

    assert list_review_ids(client, review.place_id) == [str(later_review.id), str(review.id)]


def test_delete_returns_the_card_without_the_review(client, review, headers):
    card = client.delete(f"/reviews/{review.id}", headers=headers).json["place"]

    assert (card["reviewCount"], card["ownReview"]) == (0, None)


def test_second_delete_is_a_404(client, review, headers):
    path = f"/reviews/{review.id}"
    client.delete(path, headers=headers)

    assert client.delete(path, headers=headers).status_code == 404


def test_member_can_post_again_after_deleting(client, review, headers):
    place = review.place.catalog_place
    client.delete(f"/reviews/{review.id}", headers=headers)

    assert post_review(client, place, headers).status_code == 201


def test_reported_review_cannot_be_edited(client, review, headers):
    create_report(review)

    response = put_review(client, review, headers)

    assert (response.status_code, response.json["code"]) == (409, "review_reported")


def test_reported_review_can_be_deleted(client, review, headers):
    create_report(review)

    assert client.delete(f"/reviews/{review.id}", headers=headers).status_code == 200


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_removed_review_cannot_be_changed(client, review, headers, method):
    remove_review(review)

    response = client.open(
        f"/reviews/{review.id}", method=method, json=build_review_body(), headers=headers
    )

    assert (response.status_code, response.json["code"]) == (409, "review_removed")


def test_removed_review_cannot_be_posted_again(client, review, headers):
    remove_review(review)

    response = post_review(client, review.place, headers)

    assert (response.status_code, response.json["code"]) == (409, "review_removed")
