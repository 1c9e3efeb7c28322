"""Derives positions and outlines, for whole arrays because each shapely call has a fixed cost."""

from collections.abc import Sequence
from itertools import pairwise

import numpy as np
import orjson
import shapely
from msgspec import Struct
from numpy.typing import NDArray

from varco.catalog.geometry import EQUATOR_LENGTH_M, project_positions

Geometries = NDArray[np.object_]
# One (lng, lat) row per position.
Positions = NDArray[np.float64]

MIN_RING_POSITION_COUNT = 4
COORDINATE_DECIMALS = 7


class Shape(Struct):
    lat: float
    lng: float
    # From `format_outlines`: a way's nodes, or a relation's convex hull. Empty for a node.
    outline: str = ""
    # Between the ends of a way, in degrees.
    length: float = 0
    # What the object encloses, if a ring closes.
    area: shapely.Geometry | None = None


def build_way_shapes(lines: Sequence[shapely.Geometry], is_road: Sequence[bool]) -> list[Shape]:
    """A closed line encloses an area, unless it is a road. An open one lies at its middle node."""
    positions, line_indexes = shapely.get_coordinates(lines, return_index=True)
    counts = np.bincount(line_indexes)
    starts = counts.cumsum() - counts
    lengths = np.hypot(*(positions[starts + counts - 1] - positions[starts]).T)
    centres = (positions[starts + (counts - 1) // 2] + positions[starts + counts // 2]) / 2

    is_area = (counts >= MIN_RING_POSITION_COUNT) & (lengths == 0) & ~np.array(is_road)
    areas = np.full(len(lines), None)
    ring_indexes = np.arange(is_area.sum()).repeat(counts[is_area])
    rings = shapely.linearrings(positions[is_area[line_indexes]], indices=ring_indexes)
    areas[is_area] = shapely.polygons(rings)
    centres[is_area] = _find_inner_positions(areas[is_area])

    lngs, lats = centres.round(COORDINATE_DECIMALS).T.tolist()
    return list(map(Shape, lats, lngs, format_outlines(lines), lengths.tolist(), areas))


def build_relation_shape(parts: Sequence[shapely.Geometry]) -> Shape:
    # The union splits lines where they cross, which `build_area` requires.
    linework = shapely.union_all(parts)
    area = shapely.build_area(linework) or None
    centres = _find_inner_positions(np.array([area or linework]))
    [(lng, lat)] = centres.round(COORDINATE_DECIMALS).tolist()
    [outline] = format_outlines([linework.convex_hull])
    return Shape(lat, lng, outline, area=area)


def format_outlines(geometries: Sequence[shapely.Geometry]) -> list[str]:
    """Return each geometry's positions as `x,y,x,y` in Mercator metres, for a path or polygon.

    PostgreSQL compares those types with a tolerance of 1e-6, which is 40 m of the unit square.
    """
    metres = project_positions(shapely.get_coordinates(geometries)) * EQUATOR_LENGTH_M
    values = metres.astype(int).ravel().tolist()
    offsets = (2 * shapely.get_num_coordinates(geometries)).cumsum().tolist()
    return [_format_outline(values[start:end]) for start, end in pairwise([0, *offsets])]


def _format_outline(values: list[int]) -> str:
    # PostgreSQL puts a path of one position at distance 0 from everything, so that is repeated.
    return orjson.dumps(values * 2 if len(values) == 2 else values).decode().strip("[]")


def _find_inner_positions(geometries: Geometries) -> Positions:
    """Return each centroid, or a point on the geometry where the centroid lies outside."""
    points = shapely.centroid(geometries)
    is_outside = ~shapely.intersects(geometries, points)
    points[is_outside] = shapely.point_on_surface(geometries[is_outside])
    return shapely.get_coordinates(points)
