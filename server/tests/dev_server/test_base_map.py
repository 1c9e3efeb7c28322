import mapbox_vector_tile
import pytest
from shapely import LineString, Point, box

from dev.server.base_map import BaseMap
from dev.server.osm_document import OsmDocument

# The origin (45, 9) lies in these tiles.
STREET_TILE = (15, 17203, 11787)
REGION_TILE = (10, 537, 368)


@pytest.fixture
def document():
    document = OsmDocument(origin_lat=45, origin_lng=9, first_id=1)
    document.add_line(LineString([(0, 0), (40, 0)]), {"highway": "residential", "name": "Via Uno"})
    return document


@pytest.fixture
def build_base_map(document, tmp_path):
    def build():
        document.write(tmp_path / "extract.osm")
        return BaseMap(tmp_path / "extract.osm")

    return build


def list_properties(tile):
    features = mapbox_vector_tile.decode(tile)["features"]["features"]
    return [feature["properties"] for feature in features]


def test_tile_contains_street_with_its_name(build_base_map):
    tile = build_base_map().get_tile(*STREET_TILE)

    assert list_properties(tile) == [{"kind": "street", "name": "Via Uno"}]


def test_region_tile_omits_buildings(document, build_base_map):
    document.add_area(box(0, 0, 300, 300), {"building": "yes"})
    document.add_area(box(0, 0, 300, 300), {"natural": "water"})

    tile = build_base_map().get_tile(*REGION_TILE)

    assert [properties["kind"] for properties in list_properties(tile)] == ["water"]


def test_way_with_missing_node_is_skipped(document, build_base_map):
    document.add_line(LineString([(0, 5), (40, 5)]), {"highway": "primary", "name": "Via Due"})
    document.nodes.pop()

    tile = build_base_map().get_tile(*STREET_TILE)

    assert [properties["name"] for properties in list_properties(tile)] == ["Via Uno"]


def test_centre_prefers_town_to_nearer_village(document, build_base_map):
    document.add_node(Point(0, 0), {"place": "village", "name": "Vicino"})
    document.add_node(Point(0, 5000), {"place": "town", "name": "Lontano"})

    assert build_base_map().centre_lat == pytest.approx(45.045, abs=0.001)
