"""Web Mercator coordinates, distances, and PostgreSQL's built-in `point` type."""

import math
from collections.abc import Iterable, Sequence
from typing import Any

from sqlalchemy.types import UserDefinedType

from varco.coordinates import Coordinates

EARTH_RADIUS_M = 6_371_008.8
METRES_PER_DEGREE = math.radians(EARTH_RADIUS_M)
EQUATOR_LENGTH_M = 360 * METRES_PER_DEGREE
MAX_MERCATOR_LAT = 85.05

# SQL equivalent of `project_to_mercator`, for generated columns.
MERCATOR_SQL = (
    "point((lng + 180) / 360, 0.5 + asinh(tan(radians("
    f"least(greatest(lat, -{MAX_MERCATOR_LAT}), {MAX_MERCATOR_LAT})))) / (2 * pi()))"
)


class Point(UserDefinedType[str]):
    cache_ok = True

    def get_col_spec(self, **_options: Any) -> str:
        return "POINT"


def project_to_mercator(lat: float, lng: float) -> tuple[float, float]:
    """Return (x, y) in the unit square; x grows eastward and y northward."""
    if abs(lat) > MAX_MERCATOR_LAT:
        lat = math.copysign(MAX_MERCATOR_LAT, lat)
    return (lng + 180) / 360, 0.5 + math.asinh(math.tan(math.radians(lat))) / math.tau


def unproject_from_mercator(x: float, y: float) -> Coordinates:
    return Coordinates(math.degrees(math.atan(math.sinh((y - 0.5) * math.tau))), x * 360 - 180)


def compute_distance_m(origin: Coordinates, destination: Coordinates) -> float:
    """Return the great-circle (haversine) distance."""
    origin_lat, destination_lat = math.radians(origin.lat), math.radians(destination.lat)
    haversine = (
        math.sin((destination_lat - origin_lat) / 2) ** 2
        + math.cos(origin_lat)
        * math.cos(destination_lat)
        * math.sin(math.radians(destination.lng - origin.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * math.asin(math.sqrt(min(haversine, 1)))


def format_mercator_points(points: Iterable[Sequence[float]]) -> str:
    """Return [lng, lat] `points` as `(x,y),(x,y)` in Mercator metres, for a path or polygon.

    PostgreSQL compares those types with a tolerance of 1e-6, which is 40 m of the unit square.
    """
    positions = [project_to_mercator(lat, lng) for lng, lat in points]
    return ",".join(
        [f"({int(x * EQUATOR_LENGTH_M)},{int(y * EQUATOR_LENGTH_M)})" for x, y in positions]
    )
