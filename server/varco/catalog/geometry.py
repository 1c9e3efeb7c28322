"""Web Mercator coordinates, distances, and PostgreSQL's built-in `point` type."""

import math
from typing import Any

import numpy as np
from numpy.typing import NDArray
from sqlalchemy.types import UserDefinedType

from varco.coordinates import Coordinates

EARTH_RADIUS_M = 6_371_008.8
METRES_PER_DEGREE = math.radians(EARTH_RADIUS_M)
EQUATOR_LENGTH_M = 360 * METRES_PER_DEGREE
MAX_MERCATOR_LAT = 85.05

# SQL equivalent of `project_positions`, for generated columns.
MERCATOR_SQL = (
    "point((lng + 180) / 360, 0.5 + asinh(tan(radians("
    f"least(greatest(lat, -{MAX_MERCATOR_LAT}), {MAX_MERCATOR_LAT})))) / (2 * pi()))"
)


class Point(UserDefinedType[str]):
    cache_ok = True

    def get_col_spec(self, **_options: Any) -> str:
        return "POINT"


def project_positions(positions: NDArray[np.float64]) -> NDArray[np.float64]:
    """Map (lng, lat) rows to (x, y) rows in the unit square; x grows eastward and y northward."""
    lngs, lats = positions.T
    radians = np.radians(lats.clip(-MAX_MERCATOR_LAT, MAX_MERCATOR_LAT))
    return np.column_stack([(lngs + 180) / 360, 0.5 + np.arcsinh(np.tan(radians)) / math.tau])


def project_to_mercator(lat: float, lng: float) -> tuple[float, float]:
    [(x, y)] = project_positions(np.array([(lng, lat)])).tolist()
    return x, y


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
