from typing import Any
from uuid import UUID

from varco.auth.decorators import (
    allow_visitor,
    find_current_user,
    get_current_user,
    require_member,
)
from varco.limits import consume_review_quota
from varco.openapi import Blueprint
from varco.pagination import CursorQuerySchema, Page
from varco.places.schemas import PlaceResultSchema
from varco.places.views import PlaceView
from varco.reviews import service
from varco.reviews.content import ReviewContent
from varco.reviews.models import Review
from varco.reviews.schemas import (
    MyReviewPageSchema,
    NewReviewSchema,
    ReviewContentSchema,
    ReviewPageSchema,
    ReviewResultSchema,
)

blueprint = Blueprint("reviews", __name__)


@blueprint.get("/places/<uuid:place_id>/reviews")
@allow_visitor
@blueprint.arguments(CursorQuerySchema, location="query")
@blueprint.response(200, ReviewPageSchema)
def list_place_reviews(query: dict[str, str], place_id: UUID) -> Page[Review]:
    """List the visible reviews of a place and the member's own reported one, newest first."""
    return service.list_place_reviews(place_id, find_current_user(), query.get("cursor"))


@blueprint.get("/me/reviews")
@require_member
@blueprint.arguments(CursorQuerySchema, location="query")
@blueprint.response(200, MyReviewPageSchema)
def list_my_reviews(query: dict[str, str]) -> service.CountedReviewPage:
    """List the member's reviews in every status, newest first."""
    return service.list_own_reviews(get_current_user(), query.get("cursor"))


@blueprint.post("/reviews")
@require_member
@blueprint.arguments(NewReviewSchema)
@blueprint.response(201, ReviewResultSchema)
def create_review(body: dict[str, Any]) -> service.ReviewResult:
    """Post a review. An omitted answer is `unknown`."""
    place_id = body.pop("place_id")
    review_id = body.pop("id", None)
    return service.create_review(
        get_current_user(),
        place_id,
        ReviewContent(**body),
        review_id=review_id,
        consume_quota=consume_review_quota,
    )


@blueprint.put("/reviews/<uuid:review_id>")
@require_member
@blueprint.arguments(ReviewContentSchema)
@blueprint.response(200, ReviewResultSchema)
def update_review(body: dict[str, Any], review_id: UUID) -> service.ReviewResult:
    """Replace the content of the member's review."""
    return service.update_review(get_current_user(), review_id, ReviewContent(**body))


@blueprint.delete("/reviews/<uuid:review_id>")
@require_member
@blueprint.response(200, PlaceResultSchema)
def delete_review(review_id: UUID) -> dict[str, PlaceView]:
    """Delete the member's review."""
    return {"place": service.delete_review(get_current_user(), review_id)}
