from typing import Any

from marshmallow import RAISE

from varco.auth.decorators import allow_anonymous
from varco.coordinates import Coordinates
from varco.openapi import Blueprint
from varco.places.bounds import Bounds
from varco.places.list_schemas import (
    NearbyPlacesSchema,
    NearbyQuerySchema,
    ViewportQuerySchema,
    ViewportSchema,
)
from varco.places.list_sql import PlaceFilter
from varco.places.nearby import fetch_nearby_places
from varco.places.viewport import Viewport, fetch_viewport

# Unknown parameters are refused: ignoring `feature[]=ramp` would list unsuitable places.
blueprint = Blueprint("placeLists", __name__)


@blueprint.get("/places")
@allow_anonymous
@blueprint.arguments(ViewportQuerySchema(), location="query", as_kwargs=True, unknown=RAISE)
@blueprint.response(200, ViewportSchema)
def list_places(bbox: Bounds, **filter_values: Any) -> Viewport:
    """List the pins and clusters of a viewport, at most 100 in all."""
    return fetch_viewport(bbox, PlaceFilter(**filter_values))


@blueprint.get("/places/nearby")
@allow_anonymous
@blueprint.arguments(NearbyQuerySchema(), location="query", as_kwargs=True, unknown=RAISE)
@blueprint.response(200, NearbyPlacesSchema)
def list_nearby_places(
    proximity: Coordinates,
    bbox: Bounds | None = None,
    cursor: str | None = None,
    **filter_values: Any,
) -> dict[str, object]:
    """List places nearest first: those in `bbox`, or without it those within 50 km."""
    page = fetch_nearby_places(proximity, bbox, PlaceFilter(**filter_values), cursor)
    return {"places": page.items, "next_cursor": page.next_cursor}
