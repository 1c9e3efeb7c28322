from datetime import date, datetime, timedelta, timezone
from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from varco.photos.schemas import PhotoSchema
from varco.places.features import DETAILS, Answer, DoorWidthRange, EntranceSteps, RampType
from varco.places.schemas import AccessDetailsSchema, PlaceResultSchema, ReviewedPlaceSchema
from varco.reviews.models import ReviewStatus
from varco.schemas import (
    EnumField,
    RequestSchema,
    ResponseSchema,
    TrimmedString,
    convert_to_camel_case,
)

MAX_TEXT_LENGTH = 1000
# No phone's local date is ahead of the date in this time zone.
EASTERNMOST_TIME_ZONE = timezone(timedelta(hours=14))


def validate_visit_date(visit_date: date) -> None:
    if visit_date > datetime.now(EASTERNMOST_TIME_ZONE).date():
        raise ValidationError(f"visitDate ({visit_date}) must not be in the future.")


class ReviewContentSchema(RequestSchema):
    score = fields.Integer(required=True, strict=True, validate=validate.Range(min=1, max=5))
    step_free = EnumField(Answer)
    ramp = EnumField(Answer)
    toilet = EnumField(Answer)
    lift = EnumField(Answer)
    parking = EnumField(Answer)
    wide_doors = EnumField(Answer)
    entrance_steps = EnumField(EntranceSteps, allow_none=True)
    has_handrail = fields.Boolean(allow_none=True, truthy={True}, falsy={False})
    ramp_type = EnumField(RampType, allow_none=True)
    door_width_range = EnumField(DoorWidthRange, allow_none=True)
    text = TrimmedString(validate=validate.Length(max=MAX_TEXT_LENGTH))
    visit_date = fields.Date(required=True, validate=validate_visit_date)

    @validates_schema
    def validate_details(self, data: dict[str, Any], **kwargs: Any) -> None:
        errors = {}
        for detail in DETAILS:
            value = data.get(detail.column_name)
            if value is None:
                continue
            implied_answer = detail.answers_by_value[value]
            if data.get(detail.feature.column_name) is not implied_answer:
                name = convert_to_camel_case(detail.column_name)
                errors[name] = [f"{name} ({value}) requires {detail.feature} {implied_answer}."]
        if errors:
            raise ValidationError(errors)


class NewReviewSchema(ReviewContentSchema):
    id = fields.UUID(
        metadata={"description": "Chosen by the client, so that it can recognize its own retry."}
    )
    place_id = fields.UUID(required=True)


class ReviewSchema(AccessDetailsSchema):
    id = fields.UUID()
    place_id = fields.UUID()
    user_id = fields.UUID()
    author_name = fields.String(attribute="author.display_name")
    score = fields.Integer()
    step_free = EnumField(Answer)
    ramp = EnumField(Answer)
    toilet = EnumField(Answer)
    lift = EnumField(Answer)
    parking = EnumField(Answer)
    wide_doors = EnumField(Answer)
    text = fields.String()
    visit_date = fields.Date()
    status = EnumField(ReviewStatus)
    created_at = fields.DateTime()
    updated_at = fields.DateTime()
    photos = fields.List(fields.Nested(PhotoSchema))


class ReviewResultSchema(PlaceResultSchema):
    review = fields.Nested(ReviewSchema)


class ReviewPageSchema(ResponseSchema):
    reviews = fields.List(fields.Nested(ReviewSchema), attribute="items")
    next_cursor = fields.String(allow_none=True)


class MyReviewSchema(ReviewSchema):
    place = fields.Nested(ReviewedPlaceSchema, attribute="place.catalog_place")


class MyReviewPageSchema(ResponseSchema):
    reviews = fields.List(fields.Nested(MyReviewSchema), attribute="items")
    next_cursor = fields.String(allow_none=True)
    total_count = fields.Integer()
