"""Photo URLs. Image views send no bearer token, so a hidden photo's URL carries a signature."""

from uuid import UUID

from flask import current_app, url_for
from itsdangerous import BadData, URLSafeTimedSerializer

from varco.photos.images import PhotoVariant
from varco.photos.models import Photo
from varco.reviews.models import ReviewStatus

SIGNATURE_LIFETIME_SECONDS = 3600


def build_photo_url(photo: Photo, variant: PhotoVariant) -> str:
    """Return an absolute URL. Only its author and moderators are sent a hidden review."""
    signature = None if is_photo_public(photo) else _create_serializer().dumps(str(photo.id))
    return url_for(
        "photos.download_photo",
        photo_id=photo.id,
        variant=variant,
        signature=signature,
        _external=True,
    )


def is_photo_public(photo: Photo) -> bool:
    return photo.review is not None and photo.review.status is ReviewStatus.VISIBLE


def is_signature_valid(photo_id: UUID, signature: str) -> bool:
    try:
        signed_id: str = _create_serializer().loads(signature, max_age=SIGNATURE_LIFETIME_SECONDS)
    except BadData:
        return False
    return signed_id == str(photo_id)


def _create_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(current_app.config["SECRET_KEY"], salt="photo-url")
