from uuid import UUID

from varco.auth.decorators import get_current_user, require_member, require_moderator
from varco.limits import consume_report_quota
from varco.moderation import service
from varco.moderation.schemas import NewReportSchema, ReportPageSchema
from varco.openapi import Blueprint
from varco.pagination import CursorQuerySchema, Page
from varco.places.schemas import PlaceResultSchema
from varco.places.views import PlaceView

blueprint = Blueprint("moderation", __name__)


@blueprint.post("/reviews/<uuid:review_id>/report")
@require_member
@blueprint.arguments(NewReportSchema)
@blueprint.response(200, PlaceResultSchema)
def report_review(body: dict[str, str], review_id: UUID) -> dict[str, PlaceView]:
    """Hide another member's review until a moderator rules on it."""
    place = service.report_review(
        get_current_user(), review_id, body.get("reason", ""), consume_quota=consume_report_quota
    )
    return {"place": place}


@blueprint.get("/mod/reports")
@require_moderator
@blueprint.arguments(CursorQuerySchema, location="query")
@blueprint.response(200, ReportPageSchema)
def list_reports(query: dict[str, str]) -> Page[service.ReportGroup]:
    """List open reports, grouped by review, oldest first."""
    return service.list_report_groups(get_current_user(), query.get("cursor"))


@blueprint.post("/mod/reports/<uuid:report_id>/restore")
@require_moderator
@blueprint.response(200, PlaceResultSchema)
def restore_review(report_id: UUID) -> dict[str, PlaceView]:
    """Show the review again and resolve all its reports."""
    return {"place": service.restore_review(get_current_user(), report_id)}


@blueprint.post("/mod/reports/<uuid:report_id>/remove")
@require_moderator
@blueprint.response(200, PlaceResultSchema)
def remove_review(report_id: UUID) -> dict[str, PlaceView]:
    """Remove the review for good and resolve all its reports."""
    return {"place": service.remove_review(get_current_user(), report_id)}
