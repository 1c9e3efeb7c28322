from marshmallow import fields, validate

from varco.catalog.categories import Category, Subcategory
from varco.coordinates import CoordinatesField
from varco.schemas import EnumField, RequestSchema, ResponseSchema, TrimmedString
from varco.search.service import SuggestionType

MAX_QUERY_LENGTH = 200


class SearchQuerySchema(RequestSchema):
    query = TrimmedString(
        data_key="q", required=True, validate=validate.Length(max=MAX_QUERY_LENGTH)
    )
    proximity = CoordinatesField()


class SuggestionSchema(ResponseSchema):
    type = EnumField(SuggestionType)
    name = fields.String(
        allow_none=True, metadata={"description": "Null for an unnamed public toilet."}
    )
    secondary_text = fields.String(
        metadata={"description": "A place's address, or an address's town. May be empty."}
    )
    lat = fields.Float()
    lng = fields.Float()
    place_id = fields.UUID(allow_none=True)
    category = EnumField(Category, allow_none=True)
    subcategory = EnumField(Subcategory, allow_none=True)


class SuggestionListSchema(ResponseSchema):
    suggestions = fields.List(fields.Nested(SuggestionSchema))
