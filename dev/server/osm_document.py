"""Collects geometries in local metres and writes them as an OpenStreetMap file."""

import math
from datetime import UTC, datetime
from pathlib import Path

import osmium
from osmium.osm.mutable import Node, Way
from shapely import LineString, Point, Polygon

METRES_PER_DEGREE = 111_195
EDIT_TIME = datetime(2025, 6, 14, tzinfo=UTC)


class OsmDocument:
    """Geometries are in metres east and north of the origin. Ids count up from `first_id`."""

    def __init__(self, origin_lat: float, origin_lng: float, first_id: int) -> None:
        self.origin_lat = origin_lat
        self.origin_lng = origin_lng
        self.first_id = first_id
        self.nodes: list[Node] = []
        self.ways: list[Way] = []

    def add_node(self, point: Point, tags: dict[str, str]) -> int:
        """Return the id of the new node."""
        return self._append_node(point.x, point.y, tags)

    def add_line(self, line: LineString, tags: dict[str, str]) -> None:
        self._append_way([self._append_node(x, y, {}) for x, y in line.coords], tags)

    def add_area(self, polygon: Polygon, tags: dict[str, str]) -> None:
        node_ids = [self._append_node(x, y, {}) for x, y in polygon.exterior.coords[:-1]]
        self._append_way([*node_ids, node_ids[0]], tags)

    def to_degrees(self, x: float, y: float) -> tuple[float, float]:
        lng = self.origin_lng + x / (METRES_PER_DEGREE * math.cos(math.radians(self.origin_lat)))
        lat = self.origin_lat + y / METRES_PER_DEGREE
        return lng, lat

    def write(self, path: Path) -> None:
        with osmium.SimpleWriter(path, overwrite=True) as writer:
            for node in self.nodes:
                writer.add_node(node)
            for way in self.ways:
                writer.add_way(way)

    def _append_node(self, x: float, y: float, tags: dict[str, str]) -> int:
        node_id = self.first_id + len(self.nodes)
        location = self.to_degrees(x, y)
        self.nodes.append(
            Node(id=node_id, version=1, timestamp=EDIT_TIME, location=location, tags=tags)
        )
        return node_id

    def _append_way(self, node_ids: list[int], tags: dict[str, str]) -> None:
        way_id = self.first_id + len(self.ways)
        self.ways.append(Way(id=way_id, version=1, timestamp=EDIT_TIME, nodes=node_ids, tags=tags))
