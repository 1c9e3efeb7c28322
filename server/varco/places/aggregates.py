"""Keeps a place's aggregates equal to its reviews, at a cost independent of their number.

A write calls `lock_place`, then `subtract_review` and `add_review` around each change of a review,
then `recompute_place`. The caller commits.
"""

from collections.abc import Iterable
from uuid import UUID

from varco.catalog.models import CatalogPlace
from varco.clock import get_current_time
from varco.extensions import db
from varco.places.evidence import fetch_latest_reviews, resolve_place
from varco.places.features import Answer
from varco.places.map_index import update_map_index
from varco.places.models import Place
from varco.places.scores import compute_average_score, is_badge_earned
from varco.places.service import PlaceNotFoundError, find_place
from varco.places.views import build_place_view, build_unreviewed_place
from varco.reviews.models import Review, ReviewStatus


def lock_place(place_id: UUID) -> Place:
    """Lock the catalog row and return its `Place`, which is new before the first review.

    The lock is FOR NO KEY UPDATE, which admits foreign key checks. To avoid deadlocks, lock the
    member first, then places in the order of their ids.
    """
    catalog_place = db.session.get(
        CatalogPlace, place_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if catalog_place is None:
        raise PlaceNotFoundError(place_id)
    return find_place(place_id) or build_unreviewed_place(catalog_place)


def add_review(place: Place, review: Review) -> None:
    _count_review(place, review, 1)


def subtract_review(place: Place, review: Review) -> None:
    _count_review(place, review, -1)


def update_badge(place: Place) -> None:
    has_badge = is_badge_earned(place.review_count, place.avg_score, has_badge=place.has_badge)
    if has_badge != place.has_badge:
        place.has_badge = has_badge
        place.badge_since = get_current_time() if has_badge else None


def recompute_place(place: Place) -> None:
    """Resolve the answers and details again, and copy the result to the map index."""
    place.updated_at = get_current_time()
    resolve_place(place, fetch_latest_reviews(place))
    update_map_index(place.catalog_place, build_place_view(place.catalog_place, place))


def recompute_places(place_ids: Iterable[UUID]) -> None:
    """Recompute reviewed places whose OpenStreetMap values changed."""
    for place_id in sorted(place_ids):
        recompute_place(lock_place(place_id))


def _count_review(place: Place, review: Review, increment: int) -> None:
    is_visible = review.status is ReviewStatus.VISIBLE
    if is_visible:
        place.review_count += increment
        place.score_sum += increment * review.score
        place.avg_score = compute_average_score(place.score_sum, place.review_count)
    for feature, summary in place.feature_summaries.items():
        answer = review.get_answer(feature)
        if is_visible and answer is Answer.YES:
            summary.yes_count += increment
        elif is_visible and answer is Answer.NO:
            summary.no_count += increment
        elif review.status is ReviewStatus.REPORTED and answer is Answer.NO:
            summary.reported_no_count += increment
