from datetime import date
from uuid import uuid4

import pytest

from tests.api_calls import get_card
from tests.catalog_factories import create_catalog_place
from tests.factories import create_auth_headers, create_report, create_review, remove_review
from varco.extensions import db
from varco.places.aggregates import recompute_places
from varco.places.features import Answer, DoorWidthRange, EntranceSteps, RampType


@pytest.fixture
def place(app):
    return create_catalog_place()


def get_entrance(client, place):
    return get_card(client, place.id)["features"]["stepFree"]


def create_step_reviews(place, *entrance_steps):
    for steps in entrance_steps:
        create_review(place, step_free=Answer.NO, entrance_steps=steps)


def test_unknown_place_is_a_404(client):
    assert client.get(f"/places/{uuid4()}").status_code == 404


def test_unreviewed_place_has_no_score(client, place):
    card = get_card(client, place.id)

    assert (card["reviewCount"], card["avgScore"], card["hasBadge"]) == (0, 0, False)


def test_card_carries_the_openstreetmap_values(client):
    place = create_catalog_place(osm_wheelchair="yes", osm_date=date(2023, 4, 5))

    assert get_card(client, place.id)["osm"] == {
        "wheelchair": "yes",
        "toiletsWheelchair": None,
        "date": "2023-04-05",
    }


def test_openstreetmap_does_not_verify_a_chip(client):
    entrance = get_entrance(client, create_catalog_place(osm_wheelchair="yes"))

    assert (entrance["chipStatus"], entrance["resolvedAnswer"]) == ("unverified", "yes")


def test_wheelchair_limited_is_a_single_low_step(client):
    place = create_catalog_place(osm_wheelchair="limited")

    assert get_card(client, place.id)["details"]["entranceSteps"] == "singleLowStep"


def test_wheelchair_limited_gives_no_steps_once_a_review_answers(client):
    place = create_catalog_place(osm_wheelchair="limited")
    create_review(place, step_free=Answer.NO)

    assert get_card(client, place.id)["details"]["entranceSteps"] is None


def test_own_review_is_returned_to_its_author(client, place):
    review = create_review(place)

    card = get_card(client, place.id, create_auth_headers(review.author))

    assert card["ownReview"]["id"] == str(review.id)


def test_own_review_is_null_for_another_member(client, place):
    create_review(place)

    assert get_card(client, place.id, create_auth_headers())["ownReview"] is None


def test_two_recent_no_answers_override_five_old_yes_answers(client, place):
    for _ in range(2):
        create_review(place, step_free=Answer.NO, visit_date=date(2025, 5, 1))
    # Posted later, but about earlier visits.
    for _ in range(5):
        create_review(place, step_free=Answer.YES, visit_date=date(2023, 1, 1))

    assert get_entrance(client, place) == {
        "chipStatus": "yes",
        "yesCount": 5,
        "noCount": 2,
        "resolvedAnswer": "no",
        "answerSource": "recentReviews",
        "answerDate": "2025-05-01",
        "lastVisitDate": "2025-05-01",
    }


def test_visits_on_one_day_are_ordered_by_posting_time(client, place):
    for answer in (Answer.NO, Answer.YES, Answer.YES):
        create_review(place, step_free=answer)

    assert get_entrance(client, place)["resolvedAnswer"] == "yes"


def test_unknown_answers_are_not_among_the_latest(client, place):
    for answer in (Answer.YES, Answer.YES, Answer.NO, Answer.UNKNOWN, Answer.UNKNOWN):
        create_review(place, step_free=answer)

    assert get_entrance(client, place)["answerSource"] == "recentReviews"


def test_reported_no_counts_for_the_resolved_answer_but_not_the_chip(client, place):
    create_report(create_review(place, step_free=Answer.NO))

    entrance = get_entrance(client, place)

    assert (entrance["noCount"], entrance["resolvedAnswer"]) == (0, "no")


def test_reported_yes_does_not_count(client, place):
    create_report(create_review(place, step_free=Answer.YES))

    assert get_entrance(client, place)["resolvedAnswer"] == "unknown"


def test_removed_no_does_not_count(client, place):
    remove_review(create_review(place, step_free=Answer.NO))

    assert get_entrance(client, place)["resolvedAnswer"] == "unknown"


@pytest.mark.parametrize(
    ("answers", "column_name", "values", "field_name"),
    [
        ({"step_free": Answer.NO}, "has_handrail", (False, True), "hasHandrail"),
        ({"ramp": Answer.YES}, "ramp_type", (RampType.PORTABLE, RampType.FIXED), "rampType"),
        (
            {"step_free": Answer.NO},
            "entrance_steps",
            (EntranceSteps.MULTIPLE_STEPS, EntranceSteps.SINGLE_HIGH_STEP),
            "entranceSteps",
        ),
        (
            {"wide_doors": Answer.YES},
            "door_width_range",
            (DoorWidthRange.CM_80_TO_89, DoorWidthRange.CM_90_PLUS),
            "doorWidthRange",
        ),
    ],
)
def test_detail_is_the_most_restrictive_value(
    client, place, answers, column_name, values, field_name
):
    for value in values:
        create_review(place, **answers, **{column_name: value})

    assert get_card(client, place.id)["details"][field_name] == values[0]


@pytest.mark.parametrize(
    ("later_review_count", "expected_steps"), [(2, "multipleSteps"), (3, "singleLowStep")]
)
def test_detail_comes_from_the_three_latest_reviews_that_give_it(
    client, place, later_review_count, expected_steps
):
    later_steps = [EntranceSteps.SINGLE_LOW_STEP] * later_review_count
    create_step_reviews(place, EntranceSteps.MULTIPLE_STEPS, *later_steps, None, None)

    assert get_card(client, place.id)["details"]["entranceSteps"] == expected_steps


def test_detail_that_disagrees_with_the_resolved_answer_is_ignored(client, place):
    create_review(place, wide_doors=Answer.NO, door_width_range=DoorWidthRange.CM_BELOW_70)
    for _ in range(2):
        create_review(place, wide_doors=Answer.YES, door_width_range=DoorWidthRange.CM_90_PLUS)

    assert get_card(client, place.id)["details"]["doorWidthRange"] == "cm90Plus"


def test_recompute_applies_changed_openstreetmap_values(client, place):
    create_review(place, step_free=Answer.YES)
    place.osm_wheelchair = "no"

    recompute_places([place.id])
    db.session.commit()

    assert get_entrance(client, place)["resolvedAnswer"] == "unknown"


def test_reported_review_alone_gives_no_detail(client):
    review = create_review(step_free=Answer.NO, entrance_steps=EntranceSteps.SINGLE_LOW_STEP)

    create_report(review)

    assert get_card(client, review.place_id)["details"]["entranceSteps"] is None


def test_reported_review_still_restricts_a_detail(client):
    place = create_review(step_free=Answer.NO, entrance_steps=EntranceSteps.SINGLE_LOW_STEP).place
    review = create_review(place, step_free=Answer.NO, entrance_steps=EntranceSteps.MULTIPLE_STEPS)

    create_report(review)

    assert get_card(client, place.id)["details"]["entranceSteps"] == "multipleSteps"
