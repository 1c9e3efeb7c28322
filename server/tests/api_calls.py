"""API calls that many tests make."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from tests.catalog_factories import create_catalog_place
from tests.factories import build_review_body, create_auth_headers


def get_card(client, place_id, headers=None):
    return client.get(f"/places/{place_id}", headers=headers).json


def post_review(client, place=None, headers=None, **fields):
    body = build_review_body(placeId=str((place or create_catalog_place()).id), **fields)
    return client.post("/reviews", json=body, headers=headers or create_auth_headers())


def list_review_ids(client, place_id, headers=None):
    page = client.get(f"/places/{place_id}/reviews", headers=headers).json
    return [review["id"] for review in page["reviews"]]


def send_concurrently(app, requests):
    """Send each (method, path, headers, body) from its own thread. Return the status codes."""
    barrier = Barrier(len(requests))

    def send(request):
        method, path, headers, body = request
        barrier.wait()
        return app.test_client().open(path, method=method, headers=headers, json=body).status_code

    with ThreadPoolExecutor(len(requests)) as executor:
        return list(executor.map(send, requests))
