"""The steps that every change of a review shares, whoever makes it."""

from functools import partial
from uuid import UUID

from sqlalchemy import select

from varco.errors import ConflictError, ErrorCode, NotFoundError
from varco.extensions import db
from varco.notifications.creation import create_badge_notifications
from varco.notifications.tasks import enqueue_place_delivery
from varco.places.aggregates import lock_place, recompute_place, update_badge
from varco.places.models import Place
from varco.reviews.models import Review, ReviewStatus
from varco.transactions import run_after_commit


def lock_review(review_id: UUID) -> tuple[Review, Place]:
    """Lock the review's place, then read the review, which no other write can now change."""
    place_id = db.session.scalar(select(Review.place_id).where(Review.id == review_id))
    if place_id is not None:
        place = lock_place(place_id)
        review = db.session.get(Review, review_id, populate_existing=True)
        if review is not None and review.place_id == place_id:
            return review, place
    raise NotFoundError(f"Review {review_id} does not exist")


def check_not_removed(review: Review) -> None:
    if review.status is ReviewStatus.REMOVED:
        raise ConflictError(ErrorCode.REVIEW_REMOVED, f"Review {review.id} was removed")


def check_editable(review: Review) -> None:
    check_not_removed(review)
    if review.status is ReviewStatus.REPORTED:
        raise ConflictError(ErrorCode.REVIEW_REPORTED, f"Review {review.id} awaits a ruling")


def publish_place_change(place: Place, *, is_badge_trigger: bool = True) -> None:
    """Derive the rest of `place` from its new counts, and broadcast it after the commit."""
    had_badge = place.has_badge
    if is_badge_trigger:
        update_badge(place)
    recompute_place(place)
    if place.has_badge and not had_badge:
        create_badge_notifications(place)
    run_after_commit(partial(enqueue_place_delivery, place.id))
