"""Derives a place's resolved answers and details from its counts and latest reviews."""

from collections.abc import Iterable, Sequence
from functools import cache

from sqlalchemy import ColumnElement, Executable, Select, bindparam, or_, select, union_all
from sqlalchemy.orm import lazyload

from varco.extensions import db
from varco.places.features import (
    DETAILS,
    Answer,
    AnswerSource,
    Detail,
    DetailValue,
    EntranceSteps,
    Feature,
)
from varco.places.models import Place
from varco.places.resolution import (
    LATEST_ANSWER_COUNT,
    LATEST_DETAIL_COUNT,
    OSM_LIMITED,
    DatedAnswer,
    read_osm_answer,
    resolve_answer,
)
from varco.reviews.models import Review, ReviewStatus


def fetch_latest_reviews(place: Place) -> Sequence[Review]:
    """Return the few reviews that `resolve_place` needs, however many the place has."""
    return db.session.scalars(_build_latest_reviews_query(), {"place_id": place.id}).unique().all()


def resolve_place(place: Place, reviews: Iterable[Review]) -> None:
    """Set the resolved answers and details of `place`, whose counts must be current."""
    latest_reviews = sorted(
        reviews, key=lambda review: (review.visit_date, review.created_at), reverse=True
    )
    for feature, summary in place.feature_summaries.items():
        latest_answers = [
            DatedAnswer(review.get_answer(feature), review.visit_date)
            for review in latest_reviews
            if _is_evidence(review, feature)
        ][:LATEST_ANSWER_COUNT]
        summary.last_visit_date = latest_answers[0].answer_date if latest_answers else None
        summary.resolved_answer, summary.answer_source, summary.answer_date = resolve_answer(
            summary.yes_count,
            summary.no_count + summary.reported_no_count,
            latest_answers,
            read_osm_answer(place.catalog_place, feature),
        )
    for detail in DETAILS:
        setattr(place, detail.column_name, _resolve_detail(place, detail, latest_reviews))

    entrance_source = place.feature_summaries[Feature.STEP_FREE].answer_source
    is_limited = place.catalog_place.osm_wheelchair == OSM_LIMITED
    if entrance_source is AnswerSource.OPEN_STREET_MAP and is_limited:
        place.entrance_steps = EntranceSteps.SINGLE_LOW_STEP


def _resolve_detail(
    place: Place, detail: Detail, latest_reviews: Sequence[Review]
) -> DetailValue | None:
    resolved_answer = place.feature_summaries[detail.feature].resolved_answer
    detailed_reviews = [
        review
        for review in latest_reviews
        if _is_evidence(review, detail.feature)
        and review.get_answer(detail.feature) is resolved_answer
        and getattr(review, detail.column_name) is not None
    ][:LATEST_DETAIL_COUNT]
    # A detail such as one low step can make a place fit, which a hidden review must not do alone.
    if not any(review.status is ReviewStatus.VISIBLE for review in detailed_reviews):
        return None
    latest_values = {getattr(review, detail.column_name) for review in detailed_reviews}
    return next((value for value in detail.answers_by_value if value in latest_values), None)


def _is_evidence(review: Review, feature: Feature) -> bool:
    """A visible review's yes or no counts, and so does a reported review's no."""
    answer = review.get_answer(feature)
    if review.status is ReviewStatus.REPORTED:
        return answer is Answer.NO
    return review.status is ReviewStatus.VISIBLE and answer is not Answer.UNKNOWN


@cache
def _build_latest_reviews_query() -> Executable:
    """Build one index scan with a LIMIT for each partial index of the review table."""
    answer_queries = [_select_latest(feature, LATEST_ANSWER_COUNT) for feature in Feature]
    detail_queries = [
        _select_latest(detail.feature, LATEST_DETAIL_COUNT).where(
            getattr(Review, detail.feature.column_name) == answer,
            getattr(Review, detail.column_name).is_not(None),
        )
        for detail in DETAILS
        for answer in sorted(set(detail.answers_by_value.values()))
    ]
    return (
        select(Review)
        .options(lazyload("*"))
        .from_statement(union_all(*answer_queries, *detail_queries))
    )


def _select_latest(feature: Feature, row_count: int) -> Select[Review]:
    """Select the latest reviews for which `_is_evidence` holds."""
    answer: ColumnElement[Answer] = getattr(Review, feature.column_name)
    return (
        select(Review)
        .where(
            Review.place_id == bindparam("place_id"),
            answer != Answer.UNKNOWN,
            Review.status != ReviewStatus.REMOVED,
            or_(Review.status == ReviewStatus.VISIBLE, answer == Answer.NO),
        )
        .order_by(Review.visit_date.desc(), Review.created_at.desc())
        .limit(row_count)
    )
