"""Bounding boxes, in degrees and as Mercator rectangles."""

import math
from collections.abc import Iterable
from typing import NamedTuple

from varco.catalog.geometry import EARTH_RADIUS_M, METRES_PER_DEGREE, project_to_mercator
from varco.coordinates import Coordinates

# About 0.04 mm: keeps a place on the edge inside, whatever the rounding of the projection.
EDGE_MARGIN = 1e-12


class Rectangle(NamedTuple):
    """A part of the Mercator unit square."""

    min_x: float
    min_y: float
    max_x: float
    max_y: float


class Bounds(NamedTuple):
    """A box in degrees. It crosses the antimeridian when `west` is greater than `east`."""

    west: float
    south: float
    east: float
    north: float


def project_bounds(bounds: Bounds) -> list[Rectangle]:
    """Return one rectangle, or one on each side of the antimeridian."""
    min_x, min_y = project_to_mercator(bounds.south, bounds.west)
    max_x, max_y = project_to_mercator(bounds.north, bounds.east)
    if bounds.west <= bounds.east:
        return [Rectangle(min_x, min_y, max_x, max_y)]
    return [Rectangle(min_x, min_y, 1, max_y), Rectangle(0, min_y, max_x, max_y)]


def measure_width_m(bounds: Bounds) -> float:
    """Return the width along the middle latitude."""
    width = sum(rectangle.max_x - rectangle.min_x for rectangle in project_bounds(bounds))
    middle_lat = (bounds.south + bounds.north) / 2
    return width * 360 * METRES_PER_DEGREE * math.cos(math.radians(middle_lat))


def enclose_circle(centre: Coordinates, radius_m: float) -> Bounds:
    angle = radius_m / EARTH_RADIUS_M
    south, north = centre.lat - math.degrees(angle), centre.lat + math.degrees(angle)
    if south <= -90 or north >= 90:
        return Bounds(-180, max(south, -90), 180, min(north, 90))
    half_width = math.degrees(math.asin(math.sin(angle) / math.cos(math.radians(centre.lat))))
    west, east = ((centre.lng + offset + 180) % 360 - 180 for offset in (-half_width, half_width))
    return Bounds(west, south, east, north)


def intersect_rectangles(first: list[Rectangle], second: list[Rectangle]) -> list[Rectangle]:
    overlaps = (
        Rectangle(
            max(a.min_x, b.min_x),
            max(a.min_y, b.min_y),
            min(a.max_x, b.max_x),
            min(a.max_y, b.max_y),
        )
        for a in first
        for b in second
    )
    return [item for item in overlaps if item.min_x <= item.max_x and item.min_y <= item.max_y]


def format_boxes(rectangles: Iterable[Rectangle]) -> str:
    """Return the PostgreSQL `box[]` literal of `rectangles`."""
    boxes = (
        f"({min_x - EDGE_MARGIN},{min_y - EDGE_MARGIN}),"
        f"({max_x + EDGE_MARGIN},{max_y + EDGE_MARGIN})"
        for min_x, min_y, max_x, max_y in rectangles
    )
    return "{" + ";".join(boxes) + "}"
