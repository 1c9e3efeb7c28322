from uuid import UUID

from varco.auth.decorators import allow_visitor, find_current_user
from varco.openapi import Blueprint
from varco.places import service
from varco.places.schemas import PlaceSchema
from varco.places.views import PlaceView

blueprint = Blueprint("places", __name__)


@blueprint.get("/places/<uuid:place_id>")
@allow_visitor
@blueprint.response(200, PlaceSchema)
def get_place(place_id: UUID) -> PlaceView:
    """Get a place card, with the member's own review."""
    return service.get_place_card(place_id, find_current_user())
