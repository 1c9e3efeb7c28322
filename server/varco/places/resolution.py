"""Pure rules that turn reviews and OpenStreetMap tags into one answer per feature."""

from collections.abc import Sequence
from datetime import date
from typing import NamedTuple

from varco.catalog.categories import Subcategory
from varco.catalog.models import CatalogPlace
from varco.places.features import Answer, AnswerSource, ChipStatus, Feature

CHIP_MIN_ANSWER_COUNT = 2
LATEST_ANSWER_COUNT = 2
LATEST_DETAIL_COUNT = 3

OSM_LIMITED = "limited"
ANSWERS_BY_OSM_VALUE: dict[str | None, Answer] = {
    "yes": Answer.YES,
    "designated": Answer.YES,
    OSM_LIMITED: Answer.NO,
    "no": Answer.NO,
}


class DatedAnswer(NamedTuple):
    answer: Answer
    answer_date: date | None


class Resolution(NamedTuple):
    resolved_answer: Answer
    answer_source: AnswerSource | None
    answer_date: date | None


def derive_chip_status(yes_count: int, no_count: int) -> ChipStatus:
    if yes_count > no_count and yes_count >= CHIP_MIN_ANSWER_COUNT:
        return ChipStatus.YES
    if no_count >= yes_count and no_count >= CHIP_MIN_ANSWER_COUNT:
        return ChipStatus.NO
    return ChipStatus.UNVERIFIED


def read_osm_answer(catalog_place: CatalogPlace, feature: Feature) -> DatedAnswer:
    value = None
    if feature is Feature.STEP_FREE:
        value = catalog_place.osm_wheelchair
    elif feature is Feature.TOILET:
        value = catalog_place.osm_toilets_wheelchair
        if value is None and catalog_place.subcategory is Subcategory.PUBLIC_TOILET:
            value = catalog_place.osm_wheelchair
    return DatedAnswer(ANSWERS_BY_OSM_VALUE.get(value, Answer.UNKNOWN), catalog_place.osm_date)


def resolve_answer(
    yes_count: int, no_count: int, latest_answers: Sequence[DatedAnswer], osm_answer: DatedAnswer
) -> Resolution:
    """Resolve one feature. `latest_answers` are its two latest yes/no answers, latest first."""
    if not latest_answers:
        if osm_answer.answer is Answer.UNKNOWN:
            return Resolution(Answer.UNKNOWN, None, None)
        return Resolution(osm_answer.answer, AnswerSource.OPEN_STREET_MAP, osm_answer.answer_date)

    answer, source = _resolve_review_answers(
        yes_count, no_count, [latest.answer for latest in latest_answers], osm_answer.answer
    )
    supporting_answers = [latest for latest in latest_answers if latest.answer is answer]
    return Resolution(answer, source, (supporting_answers or latest_answers)[0].answer_date)


def _resolve_review_answers(
    yes_count: int, no_count: int, latest_answers: list[Answer], osm_answer: Answer
) -> tuple[Answer, AnswerSource]:
    chip_status = derive_chip_status(yes_count, no_count)
    if chip_status is ChipStatus.YES:
        if Answer.YES not in latest_answers:
            return Answer.NO, AnswerSource.RECENT_REVIEWS
        if Answer.NO in latest_answers:
            return Answer.UNKNOWN, AnswerSource.RECENT_REVIEWS
        return Answer.YES, AnswerSource.REVIEWS
    if chip_status is ChipStatus.NO:
        if Answer.NO not in latest_answers:
            return Answer.UNKNOWN, AnswerSource.RECENT_REVIEWS
        return Answer.NO, AnswerSource.REVIEWS
    if no_count > 0:
        return Answer.NO, AnswerSource.SINGLE_REVIEW
    if osm_answer is Answer.NO:
        return Answer.UNKNOWN, AnswerSource.SINGLE_REVIEW
    return Answer.YES, AnswerSource.SINGLE_REVIEW
