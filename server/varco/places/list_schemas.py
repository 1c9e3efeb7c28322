from typing import Any

from marshmallow import ValidationError, fields

from varco.catalog.categories import Category
from varco.coordinates import CoordinatesField, parse_numbers, validate_degrees
from varco.pagination import CursorQuerySchema
from varco.places.bounds import Bounds
from varco.places.features import Feature
from varco.places.schemas import PlaceSummarySchema
from varco.schemas import EnumField, RequestSchema, ResponseSchema


class BoundsField(fields.Field[Bounds]):
    """`west,south,east,north` in degrees."""

    def __init__(self, **kwargs: Any) -> None:
        metadata = {
            "type": "string",
            "description": "west,south,east,north. West exceeds east across the antimeridian.",
            "examples": ["11.34,46.49,11.36,46.51"],
        }
        super().__init__(metadata=metadata, **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Bounds:
        bounds = Bounds(*parse_numbers(value, Bounds._fields))
        for name, degrees in bounds._asdict().items():
            validate_degrees(f"bbox {name}", degrees, 180 if name in ("west", "east") else 90)
        if bounds.south >= bounds.north:
            raise ValidationError(
                f"bbox south ({bounds.south}) must be less than north ({bounds.north})."
            )
        return bounds


class SerializedPlacesField(fields.List[Any]):
    """Places that PostgreSQL has serialized from the fields of `PlaceSummarySchema`."""

    def __init__(self) -> None:
        super().__init__(fields.Nested(PlaceSummarySchema))

    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        return value


class PlaceFilterQuerySchema(RequestSchema):
    categories = fields.List(
        EnumField(Category),
        data_key="category",
        metadata={"description": "A place must be in one of these."},
    )
    features = fields.List(
        EnumField(Feature),
        data_key="feature",
        metadata={"description": "The resolved answer must be yes for all of these."},
    )
    has_badge = fields.Boolean(metadata={"description": "When true, only places with the badge."})


class ViewportQuerySchema(PlaceFilterQuerySchema):
    bbox = BoundsField(required=True)


class NearbyQuerySchema(PlaceFilterQuerySchema, CursorQuerySchema):
    proximity = CoordinatesField(required=True)
    bbox = BoundsField()


class BoundsSchema(ResponseSchema):
    west = fields.Float()
    south = fields.Float()
    east = fields.Float()
    north = fields.Float()


class ClusterSchema(ResponseSchema):
    lat = fields.Float()
    lng = fields.Float()
    place_count = fields.Integer()
    bounds = fields.Nested(
        BoundsSchema,
        metadata={"description": "Contains the cluster's places. A point when they coincide."},
    )


class ViewportSchema(ResponseSchema):
    places = SerializedPlacesField()
    clusters = fields.List(fields.Nested(ClusterSchema))
    place_count = fields.Integer(
        metadata={"description": "Pins plus clustered places; a cluster may cross the box's edge."}
    )


class NearbyPlacesSchema(ResponseSchema):
    places = SerializedPlacesField()
    next_cursor = fields.String(allow_none=True)
