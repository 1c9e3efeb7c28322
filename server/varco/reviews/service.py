"""A member's own reviews, and the reviews of a place."""

from collections.abc import Callable
from dataclasses import asdict, dataclass
from uuid import UUID, uuid4

from sqlalchemy import and_, func, or_, select
from sqlalchemy.orm import joinedload

from varco.clock import get_current_time
from varco.errors import ConflictError, ErrorCode, FieldError, ForbiddenError
from varco.extensions import db
from varco.notifications.creation import create_place_update_notifications
from varco.pagination import Page, fetch_page
from varco.photos.tasks import enqueue_photo_cleanup
from varco.places.aggregates import add_review, lock_place, subtract_review
from varco.places.models import Place
from varco.places.service import find_own_review, get_catalog_place
from varco.places.views import PlaceView, build_place_view
from varco.reviews.changes import (
    check_editable,
    check_not_removed,
    lock_review,
    publish_place_change,
)
from varco.reviews.content import ReviewContent
from varco.reviews.models import Review, ReviewStatus
from varco.transactions import commit_transaction, run_after_commit
from varco.users.models import User
from varco.users.service import lock_user


@dataclass(frozen=True)
class ReviewResult:
    review: Review
    place: PlaceView


@dataclass(frozen=True)
class CountedReviewPage(Page[Review]):
    total_count: int


def create_review(
    author: User,
    place_id: UUID,
    content: ReviewContent,
    *,
    review_id: UUID | None = None,
    consume_quota: Callable[[], None] | None = None,
) -> ReviewResult:
    """Post a review. `consume_quota` runs after every other check, and raises to refuse."""
    lock_user(author)
    if author.display_name is None:
        raise ForbiddenError("Posting requires a displayName", ErrorCode.DISPLAY_NAME_REQUIRED)
    place = lock_place(place_id)
    _check_no_duplicate(author, place_id, review_id)
    if consume_quota:
        consume_quota()

    current_time = get_current_time()
    review = Review(
        id=review_id or uuid4(),
        place=place,
        author=author,
        status=ReviewStatus.VISIBLE,
        created_at=current_time,
        updated_at=current_time,
        **asdict(content),
    )
    db.session.add(review)
    add_review(place, review)
    publish_place_change(place)
    create_place_update_notifications(place, author.id, current_time)
    commit_transaction()
    return ReviewResult(review, _build_card(place, review))


def update_review(author: User, review_id: UUID, content: ReviewContent) -> ReviewResult:
    review, place = _lock_own_review(author, review_id)
    check_editable(review)
    subtract_review(place, review)
    for name, value in asdict(content).items():
        setattr(review, name, value)
    review.updated_at = get_current_time()
    add_review(place, review)
    publish_place_change(place)
    commit_transaction()
    return ReviewResult(review, _build_card(place, review))


def delete_review(author: User, review_id: UUID) -> PlaceView:
    review, place = _lock_own_review(author, review_id)
    check_not_removed(review)
    _delete_locked_review(place, review)
    run_after_commit(enqueue_photo_cleanup)
    commit_transaction()
    return _build_card(place, None)


def delete_all_reviews(author: User) -> None:
    """Delete the reviews of `author`, who must be locked. The caller commits."""
    review_ids = select(Review.id).where(Review.user_id == author.id).order_by(Review.place_id)
    for review_id in db.session.scalars(review_ids).all():
        review, place = lock_review(review_id)
        _delete_locked_review(place, review)
    run_after_commit(enqueue_photo_cleanup)


def list_place_reviews(place_id: UUID, user: User | None, cursor: str | None) -> Page[Review]:
    get_catalog_place(place_id)
    is_shown = Review.status == ReviewStatus.VISIBLE
    if user:
        is_own_reported = and_(Review.status == ReviewStatus.REPORTED, Review.user_id == user.id)
        is_shown = or_(is_shown, is_own_reported)
    statement = select(Review).where(Review.place_id == place_id, is_shown)
    return fetch_page(statement, Review.created_at, Review.id, cursor)


def list_own_reviews(author: User, cursor: str | None) -> CountedReviewPage:
    is_own = Review.user_id == author.id
    statement = select(Review).options(joinedload(Review.place).joinedload(Place.catalog_place))
    page = fetch_page(statement.where(is_own), Review.created_at, Review.id, cursor)
    total_count = db.session.scalars(select(func.count()).where(is_own)).one()
    return CountedReviewPage(page.items, page.next_cursor, total_count)


def _check_no_duplicate(author: User, place_id: UUID, review_id: UUID | None) -> None:
    existing_review = find_own_review(author, place_id)
    if existing_review:
        check_not_removed(existing_review)
        message = f"The member has already reviewed place {place_id}"
        raise ConflictError(ErrorCode.REVIEW_EXISTS, message, review_id=existing_review.id)
    if review_id and db.session.get(Review, review_id):
        raise FieldError("id", f"id ({review_id}) belongs to another review")


def _lock_own_review(author: User, review_id: UUID) -> tuple[Review, Place]:
    lock_user(author)
    review, place = lock_review(review_id)
    if review.user_id != author.id:
        raise ForbiddenError(f"Review {review_id} belongs to another member")
    return review, place


def _delete_locked_review(place: Place, review: Review) -> None:
    subtract_review(place, review)
    db.session.delete(review)
    publish_place_change(place)


def _build_card(place: Place, own_review: Review | None) -> PlaceView:
    return {**build_place_view(place.catalog_place, place), "own_review": own_review}
