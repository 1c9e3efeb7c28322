from datetime import date, timedelta

import pytest

from varco.catalog.categories import Subcategory
from varco.catalog.models import CatalogPlace
from varco.places.features import Answer, Feature
from varco.places.resolution import (
    DatedAnswer,
    derive_chip_status,
    read_osm_answer,
    resolve_answer,
)

OSM_DATE = date(2020, 1, 1)
FIRST_VISIT_DATE = date(2025, 1, 1)


def resolve_history(history, osm_answer="unknown"):
    """Resolve `history`, the answers of visits on consecutive days, oldest first."""
    answers = history.split()
    dated_answers = [
        DatedAnswer(Answer(answer), FIRST_VISIT_DATE + timedelta(days=index))
        for index, answer in enumerate(answers)
    ]
    return resolve_answer(
        answers.count("yes"),
        answers.count("no"),
        dated_answers[::-1][:2],
        DatedAnswer(Answer(osm_answer), OSM_DATE),
    )


@pytest.mark.parametrize(
    ("yes_count", "no_count", "expected_status"),
    [
        (0, 0, "unverified"),
        (1, 0, "unverified"),
        (0, 1, "unverified"),
        (1, 1, "unverified"),
        (2, 0, "yes"),
        (2, 1, "yes"),
        (3, 2, "yes"),
        (0, 2, "no"),
        (1, 2, "no"),
        (2, 2, "no"),
    ],
)
def test_chip_status(yes_count, no_count, expected_status):
    assert derive_chip_status(yes_count, no_count) == expected_status


def test_yes_majority_with_two_latest_no_is_no():
    assert resolve_history("yes yes yes no no")[:2] == ("no", "recentReviews")


@pytest.mark.parametrize("history", ["yes yes no", "yes no yes", "no no no yes yes"])
def test_majority_that_the_latest_answers_dispute_is_unknown(history):
    assert resolve_history(history)[:2] == ("unknown", "recentReviews")


@pytest.mark.parametrize(
    ("history", "expected_answer"),
    [
        ("yes yes", "yes"),
        ("no no yes yes yes", "yes"),
        ("no no", "no"),
        ("no no yes", "no"),
        ("yes yes no no", "no"),
    ],
)
def test_undisputed_majority_is_the_answer(history, expected_answer):
    assert resolve_history(history)[:2] == (expected_answer, "reviews")


def test_majority_overrides_openstreetmap():
    assert resolve_history("yes yes", osm_answer="no")[:2] == ("yes", "reviews")


@pytest.mark.parametrize("history", ["no", "no yes", "yes no"])
def test_one_no_is_no(history):
    assert resolve_history(history, osm_answer="yes")[:2] == ("no", "singleReview")


@pytest.mark.parametrize("osm_answer", ["yes", "unknown"])
def test_one_yes_is_yes(osm_answer):
    assert resolve_history("yes", osm_answer)[:2] == ("yes", "singleReview")


def test_one_yes_is_unknown_when_openstreetmap_says_no():
    assert resolve_history("yes", osm_answer="no")[:2] == ("unknown", "singleReview")


@pytest.mark.parametrize("osm_answer", ["yes", "no"])
def test_openstreetmap_answers_without_reviews(osm_answer):
    assert resolve_history("", osm_answer) == (osm_answer, "openStreetMap", OSM_DATE)


def test_no_evidence_is_unknown_without_a_source():
    assert resolve_history("") == ("unknown", None, None)


def test_answer_date_is_that_of_the_latest_supporting_visit():
    assert resolve_history("no yes").answer_date == FIRST_VISIT_DATE


@pytest.mark.parametrize(
    ("wheelchair", "expected_answer"),
    [
        ("yes", "yes"),
        ("designated", "yes"),
        ("limited", "no"),
        ("no", "no"),
        ("partial", "unknown"),
        (None, "unknown"),
    ],
)
def test_wheelchair_tag_gives_the_entrance(wheelchair, expected_answer):
    catalog_place = CatalogPlace(osm_wheelchair=wheelchair)

    assert read_osm_answer(catalog_place, Feature.STEP_FREE).answer == expected_answer


@pytest.mark.parametrize(
    ("subcategory", "wheelchair", "toilets_wheelchair", "expected_answer"),
    [
        (Subcategory.CAFE, None, "yes", "yes"),
        (Subcategory.CAFE, "yes", "no", "no"),
        (Subcategory.CAFE, "yes", None, "unknown"),
        (Subcategory.PUBLIC_TOILET, "yes", None, "yes"),
        (Subcategory.PUBLIC_TOILET, "limited", None, "no"),
        (Subcategory.PUBLIC_TOILET, "yes", "no", "no"),
        (Subcategory.PUBLIC_TOILET, "yes", "bad", "unknown"),
    ],
)
def test_tags_give_the_toilet(subcategory, wheelchair, toilets_wheelchair, expected_answer):
    catalog_place = CatalogPlace(
        subcategory=subcategory,
        osm_wheelchair=wheelchair,
        osm_toilets_wheelchair=toilets_wheelchair,
    )

    assert read_osm_answer(catalog_place, Feature.TOILET).answer == expected_answer


@pytest.mark.parametrize(
    "feature", [Feature.RAMP, Feature.LIFT, Feature.PARKING, Feature.WIDE_DOORS]
)
def test_tags_say_nothing_about_other_features(feature):
    assert read_osm_answer(CatalogPlace(osm_wheelchair="yes"), feature).answer == "unknown"
