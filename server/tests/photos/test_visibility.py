from datetime import timedelta

import pytest
import time_machine

from tests.factories import create_auth_headers, create_moderator, create_report


@pytest.fixture
def get_status(client):
    return lambda url: client.get(url, buffered=True).status_code


def test_photo_of_a_reported_review_is_hidden(review, photo, get_status):
    create_report(review)

    assert get_status(photo["url"]) == 404


def test_author_sees_the_photo_of_a_reported_review(review, photo, list_photos, get_status):
    create_report(review)

    assert get_status(list_photos()[0]["url"]) == 200


def test_moderator_sees_the_photo_of_a_reported_review(client, review, photo, get_status):
    create_report(review)

    queue = client.get("/mod/reports", headers=create_auth_headers(create_moderator())).json

    assert get_status(queue["reports"][0]["review"]["photos"][0]["url"]) == 200


def test_signed_url_expires_after_an_hour(review, photo, list_photos, get_status):
    create_report(review)
    url = list_photos()[0]["url"]

    with time_machine.travel(timedelta(minutes=61)):
        assert get_status(url) == 404


def test_signature_of_another_photo_is_refused(review, upload_photo, list_photos, get_status):
    upload_photo()
    second_photo = upload_photo().json
    create_report(review)

    _path, first_query = list_photos()[0]["url"].split("?")

    assert get_status(f"{second_photo['url']}?{first_query}") == 404


def test_photo_of_a_restored_review_is_public(client, review, photo, get_status):
    report = create_report(review)

    client.post(
        f"/mod/reports/{report.id}/restore", headers=create_auth_headers(create_moderator())
    )

    assert get_status(photo["url"]) == 200
