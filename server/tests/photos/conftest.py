import io
from uuid import uuid4

import pytest

from tests.factories import create_auth_headers, create_review
from tests.photos.images import create_camera_file


@pytest.fixture
def review(app):
    return create_review()


@pytest.fixture
def author_headers(review):
    return create_auth_headers(review.author)


@pytest.fixture
def upload_photo(client, review, author_headers):
    def upload(content=None, *, review_id=review.id, headers=author_headers, **fields):
        file = (io.BytesIO(create_camera_file() if content is None else content), "photo.jpg")
        data = {"id": uuid4(), "label": "entrance", "file": file, **fields}
        return client.post(f"/reviews/{review_id}/photos", data=data, headers=headers)

    return upload


@pytest.fixture
def photo(upload_photo):
    return upload_photo().json


@pytest.fixture
def list_photos(client, review, author_headers):
    """Return the photos of `review` as its author sees them."""
    return lambda: client.get("/me/reviews", headers=author_headers).json["reviews"][0]["photos"]


@pytest.fixture
def list_stored_files(photo_storage):
    return lambda: list(photo_storage.directory.rglob("*.jpg"))
