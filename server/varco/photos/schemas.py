from flask_smorest.fields import Upload
from marshmallow import ValidationError, fields
from werkzeug.datastructures import FileStorage

from varco.photos.images import PhotoVariant
from varco.photos.models import PhotoLabel
from varco.photos.urls import build_photo_url
from varco.schemas import EnumField, RequestSchema, ResponseSchema


def validate_file_part(part: object) -> None:
    if not isinstance(part, FileStorage):
        raise ValidationError("Must be a multipart file part with a filename.")


class PhotoSchema(ResponseSchema):
    id = fields.UUID()
    label = EnumField(PhotoLabel)
    thumbnail_url = fields.Function(
        lambda photo: build_photo_url(photo, PhotoVariant.THUMBNAIL), metadata={"type": "string"}
    )
    url = fields.Function(
        lambda photo: build_photo_url(photo, PhotoVariant.DISPLAY), metadata={"type": "string"}
    )


class PhotoUploadSchema(RequestSchema):
    id = fields.UUID(
        required=True,
        metadata={"description": "Chosen by the client, so that a retry adds no duplicate."},
    )
    label = EnumField(PhotoLabel, required=True)
    file = Upload(
        required=True,
        validate=validate_file_part,
        metadata={"description": "JPEG, PNG, WebP or HEIC."},
    )


class PhotoQuerySchema(RequestSchema):
    signature = fields.String(metadata={"description": "Required while the review is reported."})
