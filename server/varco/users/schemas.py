import unicodedata

from marshmallow import ValidationError, fields, validate

from varco.pasted_text import normalize_pasted_text
from varco.schemas import EnumField, RequestSchema, ResponseSchema, TrimmedString
from varco.users.models import Locale, Role


def validate_single_line(text: str) -> None:
    if any(unicodedata.category(character) in ("Cc", "Zl", "Zp") for character in text):
        raise ValidationError("Must not contain a line break or a control character.")


def validate_visible(text: str) -> None:
    if not normalize_pasted_text(text).strip():
        raise ValidationError("Must contain a visible character.")


class UserSchema(ResponseSchema):
    id = fields.UUID()
    email = fields.String()
    display_name = fields.String(allow_none=True)
    role = EnumField(Role)
    locale = EnumField(Locale)
    preferred_nav_app = fields.String(allow_none=True)
    terms_accepted_at = fields.DateTime(allow_none=True)
    created_at = fields.DateTime()


class ProfileChangesSchema(RequestSchema):
    display_name = TrimmedString(
        validate=[validate.Length(min=2, max=30), validate_single_line, validate_visible]
    )
    preferred_nav_app = TrimmedString(allow_none=True, validate=validate.Length(min=1, max=50))
    locale = EnumField(Locale, metadata={"description": "The language of notification bodies."})
