"""Members, reviews and reports, created through the services."""

from datetime import date
from uuid import uuid4

from sqlalchemy import select

from tests.catalog_factories import create_catalog_place
from varco.auth.tokens import create_token
from varco.extensions import db
from varco.moderation import service as moderation_service
from varco.moderation.models import Report
from varco.reviews import service as review_service
from varco.reviews.content import ReviewContent
from varco.users.models import Role
from varco.users.service import get_or_create_user, update_profile

VISIT_DATE = date(2025, 6, 1)


def create_member(email=None, display_name="Giulia", **columns):
    user = get_or_create_user(email or f"{uuid4().hex}@example.org")
    return update_profile(user, {"display_name": display_name, **columns})


def create_moderator():
    return create_member(role=Role.MODERATOR)


def create_auth_headers(user=None):
    """Sign `user` in, or a new member."""
    return {"Authorization": f"Bearer {create_token(user or create_member())}"}


def create_review(place=None, author=None, **content):
    """Post a review. `content` holds fields of `ReviewContent`."""
    return review_service.create_review(
        author or create_member(),
        (place or create_catalog_place()).id,
        ReviewContent(**{"score": 4, "visit_date": VISIT_DATE, **content}),
    ).review


def create_reviews(place, scores):
    return [create_review(place, score=score) for score in scores]


def create_report(review, reporter=None, reason=""):
    reporter = reporter or create_member()
    moderation_service.report_review(reporter, review.id, reason)
    return db.session.scalars(
        select(Report).filter_by(review_id=review.id, reporter_id=reporter.id)
    ).one()


def remove_review(review):
    moderation_service.remove_review(create_moderator(), create_report(review).id)


def build_review_body(**fields):
    return {"score": 4, "visitDate": VISIT_DATE.isoformat(), **fields}
