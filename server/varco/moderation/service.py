"""Reports, the moderation queue and rulings."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select, tuple_, update
from sqlalchemy.orm import aliased, contains_eager

from varco.catalog.models import CatalogPlace
from varco.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from varco.extensions import db
from varco.moderation.models import Report
from varco.pagination import Page, fetch_page
from varco.photos.service import delete_review_photos
from varco.places.aggregates import add_review, subtract_review
from varco.places.models import Place
from varco.places.service import get_place_card
from varco.places.views import PlaceView
from varco.reviews.changes import check_not_removed, lock_review, publish_place_change
from varco.reviews.models import Review, ReviewStatus
from varco.transactions import commit_transaction
from varco.users.models import User
from varco.users.service import lock_user


@dataclass(frozen=True)
class ReportGroup:
    """The open reports of one review, identified by the oldest."""

    id: UUID
    created_at: datetime
    review: Review
    place: CatalogPlace
    report_count: int
    reasons: list[str]


def report_review(
    reporter: User,
    review_id: UUID,
    reason: str = "",
    *,
    consume_quota: Callable[[], None] | None = None,
) -> PlaceView:
    """Hide a review until a ruling. `consume_quota` runs after every other check."""
    lock_user(reporter)
    review, place = lock_review(review_id)
    if review.user_id == reporter.id:
        raise ForbiddenError("A member cannot report their own review")
    check_not_removed(review)
    is_duplicate = exists().where(Report.review_id == review_id, Report.reporter_id == reporter.id)
    if db.session.scalar(select(is_duplicate)):
        raise ConflictError(ErrorCode.REPORT_EXISTS, f"The member has already reported {review_id}")
    if consume_quota:
        consume_quota()

    db.session.add(Report(review_id=review_id, reporter_id=reporter.id, reason=reason))
    _set_status(place, review, ReviewStatus.REPORTED)
    publish_place_change(place, is_badge_trigger=False)
    commit_transaction()
    return get_place_card(place.id, reporter)


def list_report_groups(moderator: User, cursor: str | None) -> Page[ReportGroup]:
    """List the reviews that `moderator` can rule on, the longest waiting first."""
    older_report = aliased(Report)
    has_older_open_report = exists().where(
        older_report.review_id == Report.review_id,
        ~older_report.resolved,
        tuple_(older_report.created_at, older_report.id) < tuple_(Report.created_at, Report.id),
    )
    statement = (
        select(Report)
        .join(Report.review)
        .where(~Report.resolved, ~has_older_open_report, Review.user_id != moderator.id)
        .options(
            contains_eager(Report.review).joinedload(Review.place).joinedload(Place.catalog_place)
        )
    )
    page = fetch_page(statement, Report.created_at, Report.id, cursor, is_newest_first=False)
    open_reports = db.session.scalars(
        select(Report)
        .where(~Report.resolved, Report.review_id.in_([report.review_id for report in page.items]))
        .order_by(Report.created_at)
    ).all()
    return Page([_build_group(report, open_reports) for report in page.items], page.next_cursor)


def restore_review(moderator: User, report_id: UUID) -> PlaceView:
    return _apply_ruling(moderator, report_id, ReviewStatus.VISIBLE)


def remove_review(moderator: User, report_id: UUID) -> PlaceView:
    return _apply_ruling(moderator, report_id, ReviewStatus.REMOVED)


def _apply_ruling(moderator: User, report_id: UUID, status: ReviewStatus) -> PlaceView:
    review_id = db.session.scalar(select(Report.review_id).where(Report.id == report_id))
    if review_id is None:
        raise NotFoundError(f"Report {report_id} does not exist")
    review, place = lock_review(review_id)
    if review.user_id == moderator.id:
        raise ForbiddenError("A moderator cannot rule on their own review")
    # Read after the lock, since another ruling may have held it.
    if not db.session.scalar(select(exists().where(Report.id == report_id, ~Report.resolved))):
        raise ConflictError(ErrorCode.REPORT_RESOLVED, f"Report {report_id} is already resolved")

    db.session.execute(update(Report).where(Report.review_id == review_id).values(resolved=True))
    _set_status(place, review, status)
    publish_place_change(place)
    if status is ReviewStatus.REMOVED:
        delete_review_photos(review_id)
    commit_transaction()
    return get_place_card(place.id, moderator)


def _set_status(place: Place, review: Review, status: ReviewStatus) -> None:
    subtract_review(place, review)
    review.status = status
    add_review(place, review)


def _build_group(oldest_report: Report, open_reports: Sequence[Report]) -> ReportGroup:
    reports = [report for report in open_reports if report.review_id == oldest_report.review_id]
    return ReportGroup(
        id=oldest_report.id,
        created_at=oldest_report.created_at,
        review=oldest_report.review,
        place=oldest_report.review.place.catalog_place,
        report_count=len(reports),
        reasons=[report.reason for report in reports if report.reason],
    )
