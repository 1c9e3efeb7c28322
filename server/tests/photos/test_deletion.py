from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine

from tests.factories import create_auth_headers, create_report, remove_review
from varco.photos.storage import StorageError
from varco.photos.tasks import delete_orphaned_photos


@pytest.fixture
def interrupted_upload(upload_photo, photo_storage):
    """Store the first object of a photo, and fail on the second."""
    put_object = photo_storage.put_object

    def put_only_thumbnail(key, jpeg_bytes):
        if "thumbnail" not in key:
            raise StorageError
        put_object(key, jpeg_bytes)

    with patch.object(photo_storage, "put_object", put_only_thumbnail):
        upload_photo()


@pytest.mark.parametrize("path", ["/photos/{photo_id}", "/reviews/{review_id}", "/me"])
def test_deletion_removes_the_objects(
    client, review, photo, author_headers, list_stored_files, path
):
    assert len(list_stored_files()) == 2

    client.delete(path.format(photo_id=photo["id"], review_id=review.id), headers=author_headers)

    assert list_stored_files() == []


def test_removal_ruling_removes_the_objects(review, photo, list_stored_files):
    remove_review(review)

    assert list_stored_files() == []


def test_deleting_a_photo_keeps_the_others(client, upload_photo, author_headers, list_photos):
    first_photo, second_photo = upload_photo().json, upload_photo().json

    client.delete(f"/photos/{first_photo['id']}", headers=author_headers)

    assert list_photos() == [second_photo]


def test_another_member_cannot_delete_a_photo(client, photo):
    response = client.delete(f"/photos/{photo['id']}", headers=create_auth_headers())

    assert response.status_code == 403


def test_photo_of_a_reported_review_cannot_be_deleted(client, review, photo, author_headers):
    create_report(review)

    response = client.delete(f"/photos/{photo['id']}", headers=author_headers)

    assert response.json["code"] == "review_reported"


def test_deleted_photo_is_hidden_while_the_storage_is_down(
    client, photo, author_headers, photo_storage
):
    with patch.object(photo_storage, "delete_object", side_effect=StorageError):
        client.delete(f"/photos/{photo['id']}", headers=author_headers)

    assert client.get(photo["url"]).status_code == 404


def test_cleanup_finishes_a_deletion_that_the_storage_refused(
    client, photo, author_headers, photo_storage, list_stored_files
):
    with patch.object(photo_storage, "delete_object", side_effect=StorageError):
        client.delete("/me", headers=author_headers)

    delete_orphaned_photos.run()

    assert list_stored_files() == []


@pytest.mark.usefixtures("interrupted_upload")
@pytest.mark.parametrize(("minute_count", "expected_file_count"), [(59, 1), (61, 0)])
def test_cleanup_removes_an_unfinished_upload_after_an_hour(
    list_stored_files, minute_count, expected_file_count
):
    with time_machine.travel(timedelta(minutes=minute_count)):
        delete_orphaned_photos.run()

    assert len(list_stored_files()) == expected_file_count


def test_cleanup_keeps_a_published_photo(photo, list_stored_files):
    with time_machine.travel(timedelta(days=1)):
        delete_orphaned_photos.run()

    assert len(list_stored_files()) == 2
