from collections import Counter

from tests.api_calls import get_card, send_concurrently
from tests.catalog_factories import create_catalog_place
from tests.factories import (
    build_review_body,
    create_auth_headers,
    create_member,
    create_moderator,
    create_report,
    create_review,
)


def build_post(place, headers=None, **fields):
    body = build_review_body(placeId=str(place.id), **fields)
    return ("POST", "/reviews", headers or create_auth_headers(), body)


def test_simultaneous_first_reviews_are_all_counted(app, client):
    place = create_catalog_place()
    requests = [build_post(place, score=score, lift="yes") for score in [3, 4] * 6]

    send_concurrently(app, requests)

    card = get_card(client, place.id)
    assert (card["reviewCount"], card["avgScore"]) == (12, 3.5)
    assert card["features"]["lift"]["yesCount"] == 12


def test_simultaneous_duplicates_create_one_review(app):
    statuses = send_concurrently(app, [build_post(create_catalog_place())] * 6)

    assert Counter(statuses) == {201: 1, 409: 5}


def test_simultaneous_deletes_subtract_the_review_once(app, client):
    place = create_review().place
    review = create_review(place)
    request = ("DELETE", f"/reviews/{review.id}", create_auth_headers(review.author), None)

    send_concurrently(app, [request] * 4)

    assert get_card(client, place.id)["reviewCount"] == 1


def test_only_one_of_simultaneous_rulings_applies(app):
    report = create_report(create_review())
    headers = create_auth_headers(create_moderator())
    paths = [f"/mod/reports/{report.id}/{ruling}" for ruling in ("restore", "remove") * 2]

    statuses = send_concurrently(app, [("POST", path, headers, None) for path in paths])

    assert Counter(statuses) == {200: 1, 409: 3}


def test_account_deletions_and_posts_on_shared_places_all_succeed(app, client):
    places = [create_catalog_place() for _ in range(3)]
    members = [create_member() for _ in range(4)]
    for member in members:
        for place in places:
            create_review(place, member)
        places.reverse()
    deletions = [("DELETE", "/me", create_auth_headers(member), None) for member in members]

    statuses = send_concurrently(app, deletions + [build_post(place) for place in places])

    assert Counter(statuses) == {204: 4, 201: 3}
    assert [get_card(client, place.id)["reviewCount"] for place in places] == [1, 1, 1]
