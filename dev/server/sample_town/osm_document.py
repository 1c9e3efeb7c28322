"""Collects geometries in local metres and writes them as an OpenStreetMap file."""

import math
from datetime import UTC, datetime
from pathlib import Path

import osmium
from osmium.osm.mutable import Node, Way
from shapely import LineString, Point, Polygon

from .plan import ORIGIN_LAT, ORIGIN_LNG

METRES_PER_DEGREE = 111_195
EDIT_TIME = datetime(2025, 6, 14, tzinfo=UTC)
# Far above the ids in use, so that a sample place never shares its id with a real one.
FIRST_ID = 900_000_000_000


class OsmDocument:
    def __init__(self) -> None:
        self.nodes: list[Node] = []
        self.ways: list[Way] = []

    def add_node(self, point: Point, tags: dict[str, str]) -> None:
        self._append_node(point.x, point.y, tags)

    def add_line(self, line: LineString, tags: dict[str, str]) -> None:
        self._append_way([self._append_node(x, y, {}) for x, y in line.coords], tags)

    def add_area(self, polygon: Polygon, tags: dict[str, str]) -> None:
        node_ids = [self._append_node(x, y, {}) for x, y in polygon.exterior.coords[:-1]]
        self._append_way([*node_ids, node_ids[0]], tags)

    def write(self, path: Path) -> None:
        with osmium.SimpleWriter(path, overwrite=True) as writer:
            for node in self.nodes:
                writer.add_node(node)
            for way in self.ways:
                writer.add_way(way)

    def _append_node(self, x: float, y: float, tags: dict[str, str]) -> int:
        node_id = FIRST_ID + len(self.nodes)
        lng = ORIGIN_LNG + x / (METRES_PER_DEGREE * math.cos(math.radians(ORIGIN_LAT)))
        lat = ORIGIN_LAT + y / METRES_PER_DEGREE
        self.nodes.append(
            Node(id=node_id, version=1, timestamp=EDIT_TIME, location=(lng, lat), tags=tags)
        )
        return node_id

    def _append_way(self, node_ids: list[int], tags: dict[str, str]) -> None:
        way_id = FIRST_ID + len(self.ways)
        self.ways.append(Way(id=way_id, version=1, timestamp=EDIT_TIME, nodes=node_ids, tags=tags))
