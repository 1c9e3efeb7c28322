"""Base schemas and fields that every feature shares."""

import re
from enum import StrEnum
from typing import Any, TypeVar

from marshmallow import Schema, ValidationError, fields

EnumT = TypeVar("EnumT", bound=StrEnum)

# PostgreSQL text cannot hold NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class CamelCaseSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class RequestSchema(CamelCaseSchema):
    """A request body or query string."""


class ResponseSchema(CamelCaseSchema):
    """A response body. Every field is present; a field without a value sets `allow_none`."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True


class EnumField(fields.Enum[EnumT]):
    """An enum by value, which the OpenAPI file lists as a component named after its class."""

    def __init__(self, enum: type[EnumT], **kwargs: Any) -> None:
        super().__init__(enum, by_value=fields.String, **kwargs)


class TrimmedString(fields.String):
    """User text. Validators see it trimmed, so lengths count code points after trimming."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if UNSTORABLE_CHARACTER_PATTERN.search(text):
            raise ValidationError("Must not contain NUL or a lone surrogate.")
        return text.strip()
