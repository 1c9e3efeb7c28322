from marshmallow import fields, validate

from varco.places.schemas import ReviewedPlaceSchema
from varco.reviews.schemas import ReviewSchema
from varco.schemas import RequestSchema, ResponseSchema, TrimmedString

MAX_REASON_LENGTH = 200


class NewReportSchema(RequestSchema):
    reason = TrimmedString(validate=validate.Length(max=MAX_REASON_LENGTH))


class ReportGroupSchema(ResponseSchema):
    id = fields.UUID(metadata={"description": "The oldest open report of the review."})
    review = fields.Nested(ReviewSchema)
    place = fields.Nested(ReviewedPlaceSchema)
    report_count = fields.Integer()
    reasons = fields.List(fields.String(), metadata={"description": "The non-empty reasons."})
    created_at = fields.DateTime()


class ReportPageSchema(ResponseSchema):
    reports = fields.List(fields.Nested(ReportGroupSchema), attribute="items")
    next_cursor = fields.String(allow_none=True)
