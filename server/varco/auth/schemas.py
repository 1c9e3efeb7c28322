from typing import Any

from marshmallow import fields, validate

from varco.pasted_text import normalize_pasted_text
from varco.schemas import EnumField, RequestSchema, ResponseSchema, TrimmedString
from varco.users.models import Locale
from varco.users.schemas import UserSchema
from varco.users.service import normalize_email

MAX_EMAIL_LENGTH = 254
# Narrower than `validate.Email`: no quoted or non-ASCII local part, and no address literal.
EMAIL_PATTERN = r"^[A-Za-z0-9.!#$%&'*+/=?^_`{|}~-]+@[^@\s\[]+\.[^@\s]+$"


class EmailField(TrimmedString):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return normalize_email(super()._deserialize(value, attr, data, **kwargs))


class CodeField(TrimmedString):
    """Accepts a pasted code that contains spaces."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        return "".join(normalize_pasted_text(text).split())


class EmailSchema(RequestSchema):
    email = EmailField(
        required=True,
        validate=[
            validate.Length(max=MAX_EMAIL_LENGTH),
            validate.Email(),
            validate.Regexp(EMAIL_PATTERN, error="Must have the form name@example.org."),
        ],
    )


class CodeRequestSchema(EmailSchema):
    locale = EnumField(Locale, metadata={"description": "The mail's language; `en` if omitted."})


class CodeVerificationSchema(EmailSchema):
    code = CodeField(
        required=True, validate=validate.Regexp(r"^[0-9]{6}$", error="Must be 6 digits.")
    )


class SignInResultSchema(ResponseSchema):
    token = fields.String()
    user = fields.Nested(UserSchema)
