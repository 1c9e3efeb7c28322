"""Divides a settlement into blocks by cutting its districts with side streets, recursively."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import product
from random import Random
from typing import cast

import shapely
from shapely import LineString, Point, Polygon
from shapely.geometry.base import BaseGeometry
from shapely.ops import split

from .plan import RAILWAY, RIVER_AREA, Settlement, Street, smooth_line
from .vocabulary import VOCABULARY

CORE_BLOCK_AREA = 4_600
OUTER_BLOCK_AREA = 13_000
MIN_BLOCK_AREA = 500
MAX_ALLEY_LENGTH = 75


@dataclass(frozen=True)
class StreetLayout:
    streets: list[Street]
    blocks: list[Polygon]


def list_polygons(geometry: BaseGeometry) -> list[Polygon]:
    parts = shapely.get_parts(geometry)
    return [part for part in parts if isinstance(part, Polygon) and not part.is_empty]


def is_in_core(settlement: Settlement, geometry: BaseGeometry) -> bool:
    return settlement.centre.distance(geometry.centroid) < settlement.core_radius


def get_long_axis_angle(polygon: Polygon) -> float:
    first, second, third = shapely.get_coordinates(polygon.minimum_rotated_rectangle)[:3]
    dx, dy = max(second - first, third - second, key=lambda side: math.hypot(*side))
    return math.atan2(dy, dx)


def build_cut(polygon: Polygon, irregularity: float, random: Random) -> LineString:
    """Return a curve across the long axis of `polygon`; `irregularity` 0 gives a straight one."""
    axis_angle = get_long_axis_angle(polygon) + random.uniform(-0.25, 0.25) * irregularity
    size = math.sqrt(polygon.area)
    offset = random.uniform(-0.16, 0.16) * size
    cos, sin = math.cos(axis_angle), math.sin(axis_angle)
    centroid = polygon.centroid
    points = []
    for across in (-4, -0.6, -0.2, 0.2, 0.6, 4):
        along = offset + random.uniform(-0.07, 0.07) * size * irregularity
        points.append(
            (
                centroid.x + along * cos - across * size * sin,
                centroid.y + along * sin + across * size * cos,
            )
        )
    return cast(LineString, smooth_line(*points).simplify(0.4))


def subdivide_district(
    settlement: Settlement, district: Polygon, random: Random
) -> tuple[list[LineString], list[Polygon]]:
    """Return the side streets and the blocks of `district`."""
    is_core = is_in_core(settlement, district)
    max_area = (CORE_BLOCK_AREA if is_core else OUTER_BLOCK_AREA) * random.uniform(0.8, 1.7)
    if district.area < max_area:
        return [], [district]
    cut = build_cut(district, 1.0 if is_core else 0.3, random)
    lines = [
        part
        for part in shapely.get_parts(cut.intersection(district))
        if isinstance(part, LineString)
    ]
    blocks: list[Polygon] = []
    for half in list_polygons(split(district, cut)):
        half_lines, half_blocks = subdivide_district(settlement, half, random)
        lines += half_lines
        blocks += half_blocks
    return lines, blocks


def iterate_names(prefix: str, key: str, random: Random) -> Iterator[str]:
    """Yield the street names under `key` in random order, then those of invented citizens."""
    names = VOCABULARY["streets"][key]
    words = VOCABULARY["words"]
    citizens = [" ".join(pair) for pair in product(words["given"], words["surname"])]
    for candidates in (names, citizens):
        yield from (f"{prefix} {name}" for name in random.sample(candidates, len(candidates)))


def name_side_streets(
    settlement: Settlement, lines: list[LineString], random: Random
) -> list[Street]:
    """Name the longest streets first, so that they get the best-known names."""
    alley_names = iterate_names("Vicolo", "alleys", random)
    core_names = iterate_names("Via", "core", random)
    outer_names = iterate_names("Via", "outer", random)
    streets = []
    for line in sorted(lines, key=lambda line: -line.length):
        if not is_in_core(settlement, line):
            streets.append(Street(next(outer_names), "residential", line))
        elif line.length < MAX_ALLEY_LENGTH:
            streets.append(Street(next(alley_names), "pedestrian", line))
        else:
            streets.append(Street(next(core_names), "residential", line))
    return streets


def build_embankments(settlement: Settlement, river_corridor: Polygon) -> list[Street]:
    banks = shapely.line_merge(river_corridor.exterior.intersection(settlement.boundary))
    lines = [part for part in shapely.get_parts(banks) if not part.is_empty]
    names = ["Lungofiume dei Mulini", "Lungofiume dei Tintori"]
    return [Street(name, "residential", line) for name, line in zip(names, lines, strict=False)]


def build_street_layout(settlement: Settlement, random: Random) -> StreetLayout:
    river_corridor = cast(Polygon, RIVER_AREA.buffer(16))
    land = settlement.boundary - river_corridor - RAILWAY.buffer(16)
    main_street_area = shapely.union_all(
        [street.line.buffer(0.5) for street in settlement.main_streets]
    )
    lines: list[LineString] = []
    blocks: list[Polygon] = []
    for district in list_polygons(land - main_street_area):
        district_lines, district_blocks = subdivide_district(settlement, district, random)
        lines += district_lines
        blocks += district_blocks
    return StreetLayout(
        streets=[
            *settlement.main_streets,
            *build_embankments(settlement, river_corridor),
            *name_side_streets(settlement, lines, random),
        ],
        blocks=[block for block in blocks if block.area > MIN_BLOCK_AREA],
    )


def find_block(blocks: list[Polygon], point: Point) -> Polygon:
    return min(blocks, key=point.distance)
