"""Fills blocks with buildings and numbers the doors along each street."""

from dataclasses import dataclass
from itertools import count
from random import Random

import shapely
from shapely import Point, Polygon, affinity
from shapely.geometry.base import BaseGeometry
from shapely.ops import split

from .plan import Street
from .streets import build_cut, list_polygons

DOOR_SPACING = 26
DOOR_OFFSET = 11
MAX_LOT_AREA = 620
MIN_BUILDING_AREA = 45


@dataclass(frozen=True)
class Address:
    street: str
    house_number: str
    town: str
    point: Point


def split_into_lots(polygon: Polygon, random: Random) -> list[Polygon]:
    if polygon.area < MAX_LOT_AREA * random.uniform(0.7, 1.6):
        return [polygon]
    halves = list_polygons(split(polygon, build_cut(polygon, 0, random)))
    return [lot for half in halves for lot in split_into_lots(half, random)]


def build_terraced_houses(block: Polygon, random: Random) -> list[Polygon]:
    """Return adjoining buildings along the edge of `block`, around a courtyard."""
    buildings = []
    for footprint in list_polygons(block.buffer(-4.5, join_style="mitre").simplify(0.8)):
        for lot in split_into_lots(footprint, random):
            courtyard = footprint.buffer(-random.uniform(10, 19), join_style="mitre")
            buildings += list_polygons((lot - courtyard).buffer(-0.35, join_style="mitre"))
    return [building for building in buildings if building.area > MIN_BUILDING_AREA]


def build_detached_houses(block: Polygon, random: Random) -> list[Polygon]:
    """Return separate buildings that face the streets around `block`."""
    houses: list[Polygon] = []
    buildable_area = block.buffer(-6)
    for frontage in list_polygons(block.buffer(-17, join_style="mitre")):
        ring = frontage.exterior
        for distance in range(0, int(ring.length), 25):
            position, ahead = ring.interpolate(distance), ring.interpolate(distance + 1)
            half_width, half_depth = random.uniform(6, 11), random.uniform(5, 8)
            dx, dy = ahead.x - position.x, ahead.y - position.y
            house = affinity.affine_transform(
                shapely.box(-half_width, -half_depth, half_width, half_depth),
                [dx, -dy, dy, dx, position.x, position.y],
            )
            if buildable_area.contains(house) and not shapely.dwithin(house, houses, 2).any():
                houses.append(house)
    return houses


def number_doors(street: Street, town: str, built_area: BaseGeometry) -> list[Address]:
    """Return odd numbers on the left of `street` and even ones on the right."""
    addresses = []
    for first_number, offset in ((1, DOOR_OFFSET), (2, -DOOR_OFFSET)):
        side = street.line.offset_curve(offset)
        points = shapely.line_interpolate_point(side, range(14, int(side.length), DOOR_SPACING))
        doors = points[shapely.contains(built_area, points)]
        addresses += [
            Address(street.name, str(number), town, door)
            for number, door in zip(count(first_number, 2), doors)
        ]
    return addresses
