"""Adding, deleting and serving the photos of a review."""

import logging
import os
from http import HTTPStatus
from typing import IO, cast
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, select, update
from sqlalchemy.dialects.postgresql import insert
from werkzeug import Response

from varco.adapters import get_adapters
from varco.clock import get_current_time
from varco.errors import (
    ApiError,
    ConflictError,
    ErrorCode,
    FieldError,
    ForbiddenError,
    NotFoundError,
)
from varco.extensions import db
from varco.photos.images import (
    MAX_FILE_BYTES,
    PhotoVariant,
    TooManyPixelsError,
    UnsupportedImageError,
    render_variants,
)
from varco.photos.models import Photo, PhotoLabel
from varco.photos.storage import StorageError, format_object_key
from varco.photos.tasks import enqueue_photo_cleanup
from varco.photos.urls import is_photo_public, is_signature_valid
from varco.reviews.changes import check_editable, lock_review
from varco.transactions import commit_transaction, run_after_commit
from varco.users.models import User

MAX_PHOTOS_PER_REVIEW = 3

logger = logging.getLogger(__name__)


class PhotoTooLargeError(ApiError):
    def __init__(self) -> None:
        message = f"file must be at most {MAX_FILE_BYTES} bytes"
        super().__init__(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, ErrorCode.PHOTO_TOO_LARGE, message)


def add_photo(
    user: User, review_id: UUID, photo_id: UUID, label: PhotoLabel, file: IO[bytes]
) -> Photo:
    """Reserve the row, store the objects, then publish the row. No lock spans the slow step."""
    photo = _reserve_photo(user, review_id, photo_id, label)
    commit_transaction()
    if photo.is_stored:
        return photo

    _store_variants(photo_id, _render_upload(file))

    _lock_editable_review(user, review_id)
    _check_photo_count(review_id, photo_id)
    photo.is_stored = True
    commit_transaction()
    return photo


def delete_photo(user: User, photo_id: UUID) -> None:
    photo = _get_stored_photo(photo_id)
    _lock_editable_review(user, cast(UUID, photo.review_id))
    _detach_photos(Photo.id == photo_id)
    commit_transaction()


def delete_review_photos(review_id: UUID) -> None:
    """Delete the photos of a review whose row is kept. The caller commits."""
    _detach_photos(Photo.review_id == review_id)


def create_download_response(photo_id: UUID, variant: PhotoVariant, signature: str) -> Response:
    photo = _get_stored_photo(photo_id)
    if not is_photo_public(photo) and not is_signature_valid(photo_id, signature):
        raise _build_not_found_error(photo_id)
    storage = get_adapters().photo_storage
    return storage.create_download_response(format_object_key(photo_id, variant))


def _detach_photos(condition: ColumnElement[bool]) -> None:
    db.session.execute(update(Photo).where(condition).values(review_id=None))
    run_after_commit(enqueue_photo_cleanup)


def _get_stored_photo(photo_id: UUID) -> Photo:
    photo = db.session.get(Photo, photo_id)
    if photo is None or not photo.is_stored or photo.review_id is None:
        raise _build_not_found_error(photo_id)
    return photo


def _build_not_found_error(photo_id: UUID) -> NotFoundError:
    return NotFoundError(f"Photo {photo_id} does not exist")


def _lock_editable_review(user: User, review_id: UUID) -> None:
    review, _place = lock_review(review_id)
    if review.user_id != user.id:
        raise ForbiddenError(f"Review {review_id} belongs to another member")
    check_editable(review)


def _check_photo_count(review_id: UUID, photo_id: UUID) -> None:
    other_photo_count = db.session.scalars(
        select(func.count()).where(
            Photo.review_id == review_id, Photo.is_stored, Photo.id != photo_id
        )
    ).one()
    if other_photo_count >= MAX_PHOTOS_PER_REVIEW:
        message = f"A review has at most {MAX_PHOTOS_PER_REVIEW} photos"
        raise ConflictError(ErrorCode.PHOTO_LIMIT_REACHED, message)


def _render_upload(file: IO[bytes]) -> dict[PhotoVariant, bytes]:
    if file.seek(0, os.SEEK_END) > MAX_FILE_BYTES:
        raise PhotoTooLargeError
    file.seek(0)
    try:
        return render_variants(file)
    except TooManyPixelsError as error:
        raise FieldError("file", str(error), ErrorCode.PHOTO_TOO_MANY_PIXELS) from None
    except UnsupportedImageError as error:
        raise FieldError("file", str(error), ErrorCode.PHOTO_UNSUPPORTED) from None


def _reserve_photo(user: User, review_id: UUID, photo_id: UUID, label: PhotoLabel) -> Photo:
    """Insert the row of a new upload, or return the row of an earlier attempt."""
    _lock_editable_review(user, review_id)
    _check_photo_count(review_id, photo_id)
    # A repeated attempt gets the full time before the clean-up task abandons it.
    renewed_time = case((Photo.is_stored, Photo.created_at), else_=get_current_time())
    photo = db.session.scalar(
        insert(Photo)
        .values(id=photo_id, review_id=review_id, label=label)
        .on_conflict_do_update(
            index_elements=[Photo.id],
            set_={"label": label, "created_at": renewed_time},
            where=Photo.review_id == review_id,
        )
        .returning(Photo)
    )
    if photo is None:
        raise ConflictError(ErrorCode.PHOTO_ID_CONFLICT, f"id ({photo_id}) is already in use")
    return photo


def _store_variants(photo_id: UUID, variants: dict[PhotoVariant, bytes]) -> None:
    storage = get_adapters().photo_storage
    try:
        for variant, jpeg_bytes in variants.items():
            storage.put_object(format_object_key(photo_id, variant), jpeg_bytes)
    except StorageError:
        logger.exception("Photo storage unavailable")
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            ErrorCode.STORAGE_UNAVAILABLE,
            "The photo storage is unavailable",
        ) from None
