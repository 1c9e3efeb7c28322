from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch
from uuid import uuid4

import pytest

from tests.factories import create_auth_headers, create_report, create_review, remove_review
from varco.photos.storage import StorageError


def test_photo_is_listed_with_its_review(client, review, upload_photo):
    photo = upload_photo(label="toilet").json

    reviews = client.get(f"/places/{review.place_id}/reviews").json["reviews"]

    assert reviews[0]["photos"] == [photo | {"label": "toilet"}]


def test_photos_are_listed_in_upload_order(upload_photo, list_photos):
    photos = [upload_photo().json for _ in range(3)]

    assert list_photos() == photos


def test_repeated_upload_adds_no_duplicate(upload_photo, list_photos):
    photos = [upload_photo().json for _ in range(3)]

    response = upload_photo(id=photos[0]["id"])

    assert (response.status_code, list_photos()) == (201, photos)


def test_fourth_photo_is_refused(upload_photo):
    for _ in range(3):
        upload_photo()

    response = upload_photo()

    assert (response.status_code, response.json["code"]) == (409, "photo_limit_reached")


def test_concurrent_uploads_store_three_photos(upload_photo):
    with ThreadPoolExecutor(6) as executor:
        statuses = list(executor.map(lambda _: upload_photo().status_code, range(6)))

    assert sorted(statuses) == [201, 201, 201, 409, 409, 409]


def test_id_of_another_review_is_refused(upload_photo, photo):
    other_review = create_review()
    headers = create_auth_headers(other_review.author)

    response = upload_photo(id=photo["id"], review_id=other_review.id, headers=headers)

    assert (response.status_code, response.json["code"]) == (409, "photo_id_conflict")


def test_refused_file_leaves_the_review_without_photos(upload_photo, list_photos):
    upload_photo(b"not an image")

    assert list_photos() == []


@pytest.mark.parametrize(
    ("field_name", "value"), [("id", "1"), ("label", "kitchen"), ("file", "text")]
)
def test_invalid_field_is_named(upload_photo, field_name, value):
    assert list(upload_photo(**{field_name: value}).json["errors"]) == [field_name]


def test_upload_to_another_members_review_is_forbidden(upload_photo):
    assert upload_photo(headers=create_auth_headers()).status_code == 403


def test_upload_to_an_unknown_review_is_not_found(upload_photo):
    assert upload_photo(review_id=uuid4()).status_code == 404


@pytest.mark.parametrize(
    ("hide_review", "expected_code"),
    [(create_report, "review_reported"), (remove_review, "review_removed")],
)
def test_upload_to_a_hidden_review_is_refused(review, upload_photo, hide_review, expected_code):
    hide_review(review)

    assert upload_photo().json["code"] == expected_code


def test_upload_succeeds_when_repeated_after_a_storage_failure(upload_photo, photo_storage):
    photo_id = uuid4()
    with patch.object(photo_storage, "put_object", side_effect=StorageError):
        assert upload_photo(id=photo_id).json["code"] == "storage_unavailable"

    assert upload_photo(id=photo_id).status_code == 201


def test_uploads_are_limited_to_30_a_minute(upload_photo):
    statuses = [upload_photo(b"").status_code for _ in range(31)]

    assert statuses == [422] * 30 + [429]
