from marshmallow import fields, validate

from varco.notifications.models import DevicePlatform, NotificationType
from varco.schemas import EnumField, RequestSchema, ResponseSchema, TrimmedString

MAX_DEVICE_TOKEN_LENGTH = 512
MAX_READ_ID_COUNT = 500


class NotificationPrefsSchema(RequestSchema):
    place_updates = fields.Boolean(required=True)
    badge_awarded = fields.Boolean(required=True)
    monthly_reminder = fields.Boolean(required=True)


class DeviceRegistrationSchema(RequestSchema):
    token = TrimmedString(required=True, validate=validate.Length(1, MAX_DEVICE_TOKEN_LENGTH))
    platform = EnumField(DevicePlatform, required=True)


class NotificationSchema(ResponseSchema):
    id = fields.UUID()
    type = EnumField(NotificationType)
    place_id = fields.UUID(allow_none=True)
    place_name = fields.String(allow_none=True)
    body = fields.String(metadata={"description": "In the member's `locale` at that time."})
    sent_at = fields.DateTime()
    read_at = fields.DateTime(allow_none=True)


class NotificationPageSchema(ResponseSchema):
    notifications = fields.List(fields.Nested(NotificationSchema))
    next_cursor = fields.String(allow_none=True)
    unread_count = fields.Integer()


class NotificationSelectionSchema(RequestSchema):
    ids = fields.List(
        fields.UUID(),
        validate=validate.Length(max=MAX_READ_ID_COUNT),
        metadata={"description": "Omit to select all of the caller's notifications."},
    )
