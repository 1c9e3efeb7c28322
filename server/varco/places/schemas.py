from marshmallow import fields

from varco.catalog.categories import Category, Subcategory
from varco.catalog.models import AddressKind, ToiletAccess
from varco.places.features import (
    Answer,
    AnswerSource,
    ChipStatus,
    DoorWidthRange,
    EntranceSteps,
    Feature,
    RampType,
)
from varco.schemas import EnumField, ResponseSchema


class ResolvedFeatureSchema(ResponseSchema):
    resolved_answer = EnumField(Answer)
    answer_source = EnumField(AnswerSource, allow_none=True)


class FeatureEvidenceSchema(ResolvedFeatureSchema):
    chip_status = EnumField(ChipStatus)
    yes_count = fields.Integer()
    no_count = fields.Integer()
    answer_date = fields.Date(allow_none=True)
    last_visit_date = fields.Date(allow_none=True)


ResolvedFeaturesSchema = ResponseSchema.from_dict(
    {feature.value: fields.Nested(ResolvedFeatureSchema) for feature in Feature},
    name="ResolvedFeaturesSchema",
)

PlaceFeaturesSchema = ResponseSchema.from_dict(
    {feature.value: fields.Nested(FeatureEvidenceSchema) for feature in Feature},
    name="PlaceFeaturesSchema",
)


class AccessDetailsSchema(ResponseSchema):
    entrance_steps = EnumField(EntranceSteps, allow_none=True)
    has_handrail = fields.Boolean(allow_none=True)
    ramp_type = EnumField(RampType, allow_none=True)
    door_width_range = EnumField(DoorWidthRange, allow_none=True)


class OsmAccessSchema(ResponseSchema):
    wheelchair = fields.String(attribute="osm_wheelchair", allow_none=True)
    toilets_wheelchair = fields.String(attribute="osm_toilets_wheelchair", allow_none=True)
    date = fields.Date(attribute="osm_date", allow_none=True)


class NamedPlaceSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String(allow_none=True, metadata={"description": "Null for an unnamed toilet."})
    category = EnumField(Category)
    subcategory = EnumField(Subcategory)


class ReviewedPlaceSchema(NamedPlaceSchema):
    is_listed = fields.Boolean(metadata={"description": "False once it left OpenStreetMap."})


class PlaceSummarySchema(NamedPlaceSchema):
    lat = fields.Float()
    lng = fields.Float()
    review_count = fields.Integer()
    avg_score = fields.Float(metadata={"description": "0 without reviews."})
    has_badge = fields.Boolean()
    level = fields.String(allow_none=True, metadata={"description": "OpenStreetMap's `level`."})
    toilet_access = EnumField(ToiletAccess, allow_none=True)
    has_toilet_fee = fields.Boolean(allow_none=True)
    features = fields.Nested(ResolvedFeaturesSchema)
    details = fields.Nested(AccessDetailsSchema)


class PublicPlaceSchema(PlaceSummarySchema, ReviewedPlaceSchema):
    provider_place_id = fields.String()
    address = fields.String()
    address_kind = EnumField(AddressKind)
    phone = fields.String(allow_none=True)
    website = fields.String(allow_none=True)
    opening_hours = fields.String(allow_none=True)
    badge_since = fields.DateTime(allow_none=True)
    updated_at = fields.DateTime(allow_none=True)
    osm = fields.Nested(OsmAccessSchema)
    features = fields.Nested(PlaceFeaturesSchema)


class PlaceSchema(PublicPlaceSchema):
    # Referenced by name, since `varco.reviews.schemas` imports this module.
    own_review = fields.Nested("ReviewSchema", allow_none=True)


class PlaceResultSchema(ResponseSchema):
    place = fields.Nested(PlaceSchema)
