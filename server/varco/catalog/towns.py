"""Decides which town a position belongs to, also where no municipal boundary closes."""

import math
import re
from collections import Counter, defaultdict
from dataclasses import dataclass
from functools import cache
from itertools import product

import shapely

from varco.catalog.geometry import METRES_PER_DEGREE, compute_distance_m
from varco.catalog.tags import build_name_key, split_name_keys
from varco.coordinates import Coordinates

# The usual radius of each kind of settlement. Districts of a town name no address.
SETTLEMENT_RADIUS_M = {"city": 8000, "town": 3000, "village": 1200, "hamlet": 400}
TOWN_KINDS = frozenset({*SETTLEMENT_RADIUS_M, "suburb", "quarter", "neighbourhood"})
# A position further than this many radii from every settlement has no town.
MAX_RELATIVE_DISTANCE = 4
# A name refers to the nearest town of that name within this distance.
MAX_NAMESAKE_DISTANCE_M = 25_000
# Two objects of one name within this distance map the same town.
MAX_DUPLICATE_DISTANCE_M = 2000
# An `addr:city` that names no mapped town needs this many uses to count as one.
MIN_CITY_TAG_COUNT = 3
CELL_SIZE_DEGREES = 0.004

# A postcode before the name, or a province code after it: "20121 Milano (MI)".
CITY_TAG_NOISE_PATTERN = re.compile(r"^\d+ |,? \(?[A-Z]{2}\)?$")

Cell = tuple[int, int]


@dataclass(eq=False, slots=True)
class Town:
    name: str
    alternative_names: list[str]
    kind: str
    population: int | None
    lat: float
    lng: float

    def measure_distance_m(self, lat: float, lng: float) -> float:
        return compute_distance_m(Coordinates(self.lat, self.lng), Coordinates(lat, lng))


class TownLocator:
    """Call the `add_` methods, then `build_indexes` once, then `find_town`."""

    def __init__(self) -> None:
        self.towns: list[Town] = []
        self._towns_by_key: dict[str, list[Town]] = defaultdict(list)
        self._boundaries: list[tuple[Town, shapely.Geometry]] = []
        self._city_tag_counts: Counter[tuple[str, Cell]] = Counter()
        self._address_counts: dict[Cell, Counter[Town]] = defaultdict(Counter)
        self._town_by_city_tag: dict[tuple[str, Cell], Town] = {}
        self._list_boundaries = cache(self._list_boundaries_of_cell)
        self._estimate_town = cache(self._estimate_town_of_cell)

    def add_town(self, town: Town) -> None:
        """Add a settlement or a district. Of a node and its area, the first one added remains."""
        if not self._find_named_town(town.name, town.lat, town.lng, MAX_DUPLICATE_DISTANCE_M):
            self._register_town(town)

    def add_municipality(self, town: Town, boundary: shapely.Geometry) -> None:
        """Give `boundary` to the settlement of the same name, which was added before, if any."""
        namesake = self._find_named_town(town.name, town.lat, town.lng, MAX_NAMESAKE_DISTANCE_M)
        if namesake is None:
            self._register_town(town)
        shapely.prepare(boundary)
        self._boundaries.append((namesake or town, boundary))

    def add_city_tags(self, counts: Counter[tuple[str, Cell]]) -> None:
        """`counts` holds the uses of each `addr:city` value in each cell."""
        self._city_tag_counts.update(counts)

    def build_indexes(self) -> None:
        self._boundary_tree = shapely.STRtree([boundary for _, boundary in self._boundaries])
        self._settlements = [town for town in self.towns if town.kind in SETTLEMENT_RADIUS_M]
        self._settlement_tree = shapely.STRtree(list(map(_build_reach, self._settlements)))
        # Most used first, so that an unmapped town gets its usual spelling and densest cell.
        for (city_tag, cell), count in self._city_tag_counts.most_common():
            if town := self._resolve_city_tag(city_tag, cell, count):
                self._town_by_city_tag[city_tag, cell] = town
                self._address_counts[cell][town] += count

    def find_town(self, lat: float, lng: float, city_tag: str | None = None) -> Town | None:
        """Try the object's `addr:city`, a boundary, nearby addresses, then nearby settlements."""
        cell = get_cell(lat, lng)
        if city_tag and (town := self._town_by_city_tag.get((city_tag, cell))):
            return town
        for town, boundary, is_cell_covered in self._list_boundaries(cell):
            if is_cell_covered or shapely.intersects_xy(boundary, lng, lat):
                return town
        return self._estimate_town(cell)

    def _register_town(self, town: Town) -> None:
        self.towns.append(town)
        names = (town.name, *town.alternative_names)
        for key in {*map(build_name_key, names), *split_name_keys(town.name)}:
            self._towns_by_key[key].append(town)

    def _find_named_town(
        self, name: str, lat: float, lng: float, max_distance_m: float
    ) -> Town | None:
        namesakes = self._towns_by_key.get(build_name_key(name), ())
        town = min(namesakes, key=lambda town: town.measure_distance_m(lat, lng), default=None)
        return town if town and town.measure_distance_m(lat, lng) <= max_distance_m else None

    def _resolve_city_tag(self, city_tag: str, cell: Cell, count: int) -> Town | None:
        name = CITY_TAG_NOISE_PATTERN.sub("", city_tag)
        lat, lng = _get_cell_centre(cell)
        town = self._find_named_town(name, lat, lng, MAX_NAMESAKE_DISTANCE_M)
        if town is None and (count >= MIN_CITY_TAG_COUNT or not self._settlements):
            town = Town(name, [], "village", None, lat, lng)
            self._register_town(town)
        return town

    def _list_boundaries_of_cell(self, cell: Cell) -> list[tuple[Town, shapely.Geometry, bool]]:
        """Return each boundary that touches `cell`, and whether it covers the whole cell."""
        lat, lng = _get_cell_centre(cell)
        area = _build_square(lat, lng, CELL_SIZE_DEGREES / 2)
        candidates = (self._boundaries[index] for index in sorted(self._boundary_tree.query(area)))
        return [
            (town, boundary, boundary.contains_properly(area))
            for town, boundary in candidates
            if boundary.intersects(area)
        ]

    def _estimate_town_of_cell(self, cell: Cell) -> Town | None:
        counts: Counter[Town] = Counter(self._address_counts.get(cell))
        if not counts:
            for row, column in product((-1, 0, 1), repeat=2):
                counts.update(self._address_counts.get((cell[0] + row, cell[1] + column)))
        if counts:
            return counts.most_common(1)[0][0]
        return self._find_nearest_settlement(*_get_cell_centre(cell))

    def _find_nearest_settlement(self, lat: float, lng: float) -> Town | None:
        def measure_relative_distance(town: Town) -> float:
            return town.measure_distance_m(lat, lng) / SETTLEMENT_RADIUS_M[town.kind]

        indexes = self._settlement_tree.query(shapely.Point(lng, lat))
        candidates = (self._settlements[index] for index in indexes)
        town = min(candidates, key=measure_relative_distance, default=None)
        return town if town and measure_relative_distance(town) <= MAX_RELATIVE_DISTANCE else None


def get_cell(lat: float, lng: float) -> Cell:
    return round(lat / CELL_SIZE_DEGREES), round(lng / CELL_SIZE_DEGREES)


def _get_cell_centre(cell: Cell) -> Coordinates:
    return Coordinates(*(round(index * CELL_SIZE_DEGREES, 7) for index in cell))


def _build_square(lat: float, lng: float, half_size: float) -> shapely.Polygon:
    return shapely.box(lng - half_size, lat - half_size, lng + half_size, lat + half_size)


def _build_reach(town: Town) -> shapely.Polygon:
    """Return a square that contains every position for which `town` can be the estimate."""
    reach_degrees = MAX_RELATIVE_DISTANCE * SETTLEMENT_RADIUS_M[town.kind] / METRES_PER_DEGREE
    return _build_square(town.lat, town.lng, reach_degrees / math.cos(math.radians(town.lat)))
