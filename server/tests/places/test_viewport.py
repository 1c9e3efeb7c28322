import random

import pytest

from tests.catalog.extract_builder import CAFE, ExtractBuilder, convert_to_degrees
from tests.catalog_factories import create_catalog_place
from tests.factories import create_review
from tests.places.map_support import (
    WORLD,
    count_places,
    format_bbox,
    get_viewport,
    read_wide_boxes_from_cells,
)
from varco.places.features import Answer
from varco.places.schemas import PlaceSummarySchema
from varco.places.service import find_place
from varco.places.views import build_place_view

STREET = format_bbox(45, 11, 0.004)
HALF_SIZES = (0.0005, 0.004, 0.02, 0.1, 1, 8, 44)


@pytest.fixture(autouse=True, params=["sparse", "dense"])
def catalog_density(request, monkeypatch):
    """A wide box reads the places of a sparse catalog, and the precomputed cells of a dense one."""
    if request.param == "dense":
        read_wide_boxes_from_cells(monkeypatch)


def import_cafes(directory, offsets_m):
    """Import a café at each (north, east) offset from 45, 11, and return their positions."""
    extract = ExtractBuilder(directory)
    for offset_m in offsets_m:
        extract.add_node(CAFE, *offset_m)
    extract.run_import()
    return [tuple(round(value, 7) for value in convert_to_degrees(*item)) for item in offsets_m]


def generate_offsets(count, *spreads_m):
    generator = random.Random(1)
    return [
        (generator.uniform(-spread, spread), generator.uniform(-spread, spread))
        for spread in spreads_m
        for _ in range(count)
    ]


def contains(bounds, lat, lng):
    return bounds["south"] <= lat <= bounds["north"] and bounds["west"] <= lng <= bounds["east"]


@pytest.mark.parametrize("bbox", [STREET, WORLD])
def test_pin_equals_the_dump_of_its_schema(client, bbox):
    place = create_catalog_place(level="1", has_toilet_fee=True, osm_wheelchair="limited")
    create_review(place, ramp=Answer.YES)

    expected_pin = PlaceSummarySchema().dump(build_place_view(place, find_place(place.id)))
    assert get_viewport(client, bbox)["places"] == [expected_pin]


@pytest.mark.parametrize("bbox", [STREET, WORLD])
def test_empty_area_has_no_items(client, bbox):
    assert get_viewport(client, bbox) == {"places": [], "clusters": [], "placeCount": 0}


@pytest.mark.parametrize("half_size", HALF_SIZES)
def test_single_place_outside_the_box_is_left_out(client, half_size):
    create_catalog_place(lat=45, lng=11 + half_size * 1.001)

    assert count_places(client, format_bbox(45, 11, half_size)) == 0


def test_place_on_the_edge_is_inside(client):
    create_catalog_place(lat=45.001, lng=11.001)

    assert count_places(client, "11,45,11.001,45.001") == 1


def test_no_zoom_level_drops_a_place(client, tmp_path):
    positions = import_cafes(tmp_path, generate_offsets(150, 50, 1000, 20_000, 900_000))

    for half_size in HALF_SIZES:
        viewport = get_viewport(client, format_bbox(45, 11, half_size))

        pins = {(pin["lat"], pin["lng"]) for pin in viewport["places"]}
        clustered = [
            (lat, lng)
            for lat, lng in positions
            if max(abs(lat - 45), abs(lng - 11)) <= half_size and (lat, lng) not in pins
        ]
        clusters = viewport["clusters"]
        assert len(pins) + len(clusters) <= 100
        assert sum(cluster["placeCount"] for cluster in clusters) >= len(clustered)
        assert all(any(contains(c["bounds"], *item) for c in clusters) for item in clustered)


def test_world_counts_every_place_once(client, tmp_path):
    import_cafes(tmp_path, generate_offsets(150, 50, 3_000_000))

    assert count_places(client, WORLD) == 300


@pytest.mark.parametrize("bbox", [STREET, "10.994,40,11.006,50"])
def test_100_places_in_a_narrow_box_are_all_pins(client, tmp_path, bbox):
    import_cafes(tmp_path, generate_offsets(100, 5))

    viewport = get_viewport(client, bbox)

    assert (len(viewport["places"]), viewport["clusters"]) == (100, [])


def test_places_at_one_position_form_a_cluster_with_point_bounds(client, tmp_path):
    import_cafes(tmp_path, [(0, 0)] * 101)

    bounds = {"west": 11, "south": 45, "east": 11, "north": 45}
    assert get_viewport(client, STREET)["clusters"] == [
        {"lat": 45, "lng": 11, "placeCount": 101, "bounds": bounds}
    ]


@pytest.mark.parametrize("catalog_density", ["dense"], indirect=True)
def test_wide_cluster_is_at_the_mean_position(client):
    create_catalog_place(lat=45, lng=11)
    create_catalog_place(lat=45, lng=13)

    [cluster] = get_viewport(client, WORLD)["clusters"]

    assert (cluster["lat"], cluster["lng"]) == pytest.approx((45, 12))


@pytest.mark.parametrize("bbox", ["179.998,-17.01,-179.998,-16.99", "170,-25,-170,-10"])
def test_box_across_the_antimeridian_has_both_sides(client, bbox):
    for lng in (179.999, 180, -180, -179.999, 0):
        create_catalog_place(lat=-17, lng=lng)

    assert count_places(client, bbox) == 4


def test_box_that_wraps_almost_around_the_world_counts_a_place_once(client):
    create_catalog_place(lat=45, lng=11)

    assert count_places(client, "12,-80,11.5,80") == 1


@pytest.mark.parametrize(("lat", "lng"), [(90, 180), (-90, -180)])
def test_world_includes_its_corners(client, lat, lng):
    create_catalog_place(lat=lat, lng=lng)

    assert len(get_viewport(client, WORLD)["places"]) == 1


@pytest.mark.parametrize(
    ("bbox", "expected_message"),
    [
        ("11,46.6,12,46.4", "bbox south (46.6) must be less than north (46.4)."),
        ("11,45,181,46", "bbox east (181.0) must be between -180 and 180."),
        ("11,nan,12,46", "bbox south (nan) must be between -90 and 90."),
        ("11,45,12", "Must be 4 comma-separated numbers: west,south,east,north."),
    ],
)
def test_invalid_bbox_is_422(client, bbox, expected_message):
    response = client.get(f"/places?bbox={bbox}")

    assert (response.status_code, response.json["errors"]) == (422, {"bbox": [expected_message]})


@pytest.mark.parametrize("catalog_density", ["sparse"], indirect=True)
def test_cluster_of_a_sparse_catalog_is_bounded_by_its_places(client, tmp_path):
    lats, lngs = zip(*import_cafes(tmp_path, generate_offsets(101, 500)), strict=True)

    [cluster] = get_viewport(client, WORLD)["clusters"]

    assert cluster["bounds"] == {
        "west": min(lngs),
        "south": min(lats),
        "east": max(lngs),
        "north": max(lats),
    }
