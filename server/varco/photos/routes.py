from typing import Any
from uuid import UUID

from flask import Request
from webargs.multidictproxy import MultiDictProxy
from werkzeug import Response
from werkzeug.datastructures import CombinedMultiDict
from werkzeug.exceptions import RequestEntityTooLarge

from varco.auth.decorators import allow_anonymous, get_current_user, require_member
from varco.limits import consume_upload_quota
from varco.openapi import ArgumentsParser, Blueprint
from varco.photos import service
from varco.photos.images import MAX_FILE_BYTES, PhotoVariant
from varco.photos.models import Photo
from varco.photos.schemas import PhotoQuerySchema, PhotoSchema, PhotoUploadSchema

MULTIPART_OVERHEAD_BYTES = 64 * 1024


class MultipartParser(ArgumentsParser):
    """Loads text parts beside file parts, so that one schema describes the whole body."""

    def load_files(self, req: Request, schema: Any) -> Any:
        req.max_content_length = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
        try:
            return MultiDictProxy(CombinedMultiDict([req.form, req.files]), schema)
        except RequestEntityTooLarge:
            raise service.PhotoTooLargeError from None


class MultipartBlueprint(Blueprint):
    ARGUMENTS_PARSER = MultipartParser()


blueprint = MultipartBlueprint("photos", __name__)


@blueprint.post("/reviews/<uuid:review_id>/photos")
@require_member
@blueprint.arguments(PhotoUploadSchema, location="files")
@blueprint.response(201, PhotoSchema)
def upload_photo(upload: dict[str, Any], review_id: UUID) -> Photo:
    """Add a photo to the caller's review. Repeating an `id` returns the stored photo."""
    consume_upload_quota()
    return service.add_photo(
        get_current_user(), review_id, upload["id"], upload["label"], upload["file"].stream
    )


@blueprint.delete("/photos/<uuid:photo_id>")
@require_member
@blueprint.response(204)
def delete_photo(photo_id: UUID) -> None:
    """Delete a photo of the caller's review."""
    service.delete_photo(get_current_user(), photo_id)


@blueprint.get(f"/photos/<uuid:photo_id>/<any({', '.join(PhotoVariant)}):variant>")
@allow_anonymous
@blueprint.arguments(PhotoQuerySchema, location="query")
@blueprint.response(302, description="A redirect to the JPEG image.")
def download_photo(query: dict[str, str], photo_id: UUID, variant: str) -> Response:
    """The target of a photo's `thumbnailUrl` and `url`."""
    return service.create_download_response(
        photo_id, PhotoVariant(variant), query.get("signature", "")
    )
