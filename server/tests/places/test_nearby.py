import random

import pytest

from tests.catalog_factories import create_catalog_place
from tests.places.map_support import WORLD
from varco.catalog.geometry import compute_distance_m
from varco.coordinates import Coordinates
from varco.pagination import encode_cursor


def fetch_pages(client, query):
    pages, cursor = [], ""
    while cursor is not None:
        body = client.get(f"/places/nearby?{query}&cursor={cursor}").json
        pages.append([place["id"] for place in body["places"]])
        cursor = body["nextCursor"]
    return pages


@pytest.mark.parametrize(
    ("origin", "spread_degrees"),
    [(Coordinates(45, 11), 0.01), (Coordinates(60, 11), 25), (Coordinates(-17, 179.9), 2)],
    ids=["town", "continent", "antimeridian"],
)
def test_pages_follow_great_circle_distance(client, origin, spread_degrees):
    generator = random.Random(1)
    places = [
        create_catalog_place(
            lat=origin.lat + generator.uniform(-spread_degrees, spread_degrees),
            lng=(origin.lng + generator.uniform(-spread_degrees, spread_degrees) + 180) % 360 - 180,
        )
        for _ in range(45)
    ]
    places.sort(key=lambda place: compute_distance_m(origin, Coordinates(place.lat, place.lng)))
    ids = [str(place.id) for place in places]

    pages = fetch_pages(client, f"proximity={origin.lat},{origin.lng}&bbox={WORLD}")

    assert pages == [ids[:20], ids[20:40], ids[40:]]


def test_places_at_one_position_page_without_gap_or_repeat(client):
    ids = sorted(str(create_catalog_place().id) for _ in range(40))

    assert fetch_pages(client, "proximity=45,11") == [ids[:20], ids[20:]]


def test_without_bbox_the_radius_is_50_km(client):
    near_place = create_catalog_place(lat=45.44)
    create_catalog_place(lat=45.4, lng=11.5)

    assert fetch_pages(client, "proximity=45,11") == [[str(near_place.id)]]


def test_bbox_selects_places_however_far_from_the_origin(client):
    create_catalog_place(lat=45, lng=11)
    far_place = create_catalog_place(lat=38, lng=15)

    assert fetch_pages(client, "proximity=45,11&bbox=14,37,16,39") == [[str(far_place.id)]]


def test_origin_at_the_pole_finds_places(client):
    place = create_catalog_place(lat=89.9, lng=-120)

    assert fetch_pages(client, "proximity=90,0") == [[str(place.id)]]


def test_empty_area_is_one_empty_page(client):
    assert fetch_pages(client, "proximity=45,11") == [[]]


@pytest.mark.parametrize("cursor", ["!", encode_cursor("far", "x"), encode_cursor(1)])
def test_invalid_cursor_is_422(client, cursor):
    response = client.get(f"/places/nearby?proximity=45,11&cursor={cursor}")

    assert (response.status_code, list(response.json["errors"])) == (422, ["cursor"])
