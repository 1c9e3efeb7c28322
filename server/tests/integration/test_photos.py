import pytest
import requests

from tests.integration.support.clients import REQUEST_TIMEOUT_SECONDS
from tests.integration.support.processes import wait_until
from tests.photos.images import create_camera_file, decode_image, is_upright, list_metadata_keys


@pytest.fixture
def review(member, place_id):
    return member.create_review(place_id)


@pytest.fixture
def photo(member, review):
    response = member.upload_photo(review["id"], create_camera_file())
    assert response.status_code == 201, response.text
    return response.json()


def download_photo(url):
    return requests.get(url, timeout=REQUEST_TIMEOUT_SECONDS)


def test_photo_comes_back_upright(photo):
    assert is_upright(decode_image(download_photo(photo["url"]).content))


def test_photo_comes_back_without_gps_tags(photo):
    assert list_metadata_keys(decode_image(download_photo(photo["url"]).content)) == []


def test_object_is_private_without_its_signature(photo):
    object_url, _query = download_photo(photo["url"]).url.split("?")

    assert download_photo(object_url).status_code == 403


def test_worker_deletes_the_objects_of_a_deleted_review(stack, member, review, photo):
    assert len(stack.s3.list_photo_keys(photo["id"])) == 2

    member.request_json("DELETE", f"/reviews/{review['id']}")

    wait_until(lambda: not stack.s3.list_photo_keys(photo["id"]), "the objects to be deleted")


@pytest.mark.parametrize("megabyte_count", [16, 60])
def test_oversized_upload_gets_a_response_instead_of_a_reset(member, review, megabyte_count):
    response = member.upload_photo(review["id"], bytes(megabyte_count * 1024 * 1024))

    assert (response.status_code, response.json()["code"]) == (413, "photo_too_large")
