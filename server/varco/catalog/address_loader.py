"""Replaces a region's towns, streets, house numbers and named objects."""

from collections.abc import Iterator
from typing import NamedTuple

from varco.catalog.bulk import StatementQueue, format_array
from varco.catalog.extract import Extract
from varco.catalog.records import Record
from varco.catalog.streets import Street, StreetRegistry
from varco.catalog.towns import Town

NAMED_ROW_COLUMNS = ("region_id", "name", "alternative_names", "town_name", "lat", "lng")

CREATE_STAGED_SEGMENTS_SQL = """
CREATE TEMPORARY TABLE staged_segment (
    street_name text,
    line path,
    envelope box GENERATED ALWAYS AS (box(polygon(pclose(line)))) STORED
) ON COMMIT DROP
"""

INDEX_STAGED_SEGMENTS_SQL = """
CREATE INDEX ON staged_segment USING gist (envelope);
ANALYZE staged_segment (street_name);
"""

DELETE_REGION_ROWS_SQL = """
DELETE FROM catalog_town WHERE region_id = :region_id;
DELETE FROM catalog_street WHERE region_id = :region_id;
DELETE FROM catalog_house_number WHERE region_id = :region_id;
DELETE FROM catalog_named_object WHERE region_id = :region_id;
"""

CREATE_STAGED_HOUSE_NUMBERS_SQL = """
CREATE TEMPORARY TABLE staged_house_number (
    street_id bigint, number text, lat float, lng float, is_on_named_object boolean
) ON COMMIT DROP
"""

# Shops repeat the address of their building. Equal numbers kilometres apart are different houses,
# on streets of one name in two villages of a municipality.
INSERT_HOUSE_NUMBERS_SQL = """
INSERT INTO catalog_house_number (region_id, street_id, number, lat, lng)
SELECT DISTINCT ON (street_id, lower(number), round(lat * 50), round(lng * 50))
       :region_id, street_id, number, lat, lng
FROM staged_house_number
ORDER BY street_id, lower(number), round(lat * 50), round(lng * 50), is_on_named_object, lat, lng
"""


class AddressCounts(NamedTuple):
    town_count: int
    street_count: int
    house_number_count: int
    named_object_count: int


class AddressLoader:
    """Call `stage_segments`, then `load_rows`. Both enqueue their statements on `queue`."""

    def __init__(self, extract: Extract, region_id: int, queue: StatementQueue) -> None:
        self._extract = extract
        self._region_id = region_id
        self._queue = queue
        self._registry = StreetRegistry(region_id, extract.town_locator)

    def stage_segments(self) -> None:
        """Put the streets' geometry in `staged_segment`, for places without an address."""
        rows = (
            (self._registry.register_segment(segment).name, f"[{segment.outline}]")
            for segment in self._extract.iterate_segments()
        )
        self._queue.execute_sql(CREATE_STAGED_SEGMENTS_SQL)
        self._queue.copy_rows("staged_segment", ("street_name", "line"), rows)
        self._queue.execute_sql(INDEX_STAGED_SEGMENTS_SQL)

    def load_rows(self) -> AddressCounts:
        """Replace the region's rows, and wait for `queue`."""
        self._queue.execute_sql(DELETE_REGION_ROWS_SQL, region_id=self._region_id)
        self._stage_house_numbers()
        house_numbers = self._queue.execute_sql(INSERT_HOUSE_NUMBERS_SQL, region_id=self._region_id)
        town_count = self._copy_towns()
        street_count = self._copy_streets()
        named_object_count = self._copy_named_objects()
        self._queue.wait_until_idle()
        return AddressCounts(town_count, street_count, house_numbers.result(), named_object_count)

    def _stage_house_numbers(self) -> None:
        def iterate_rows() -> Iterator[tuple[object, ...]]:
            for address in self._extract.iterate_addresses():
                record = address.record
                street = self._registry.register_address(record)
                for number in address.numbers:
                    yield street.id, number, record.lat, record.lng, address.is_on_named_object

        columns = ("street_id", "number", "lat", "lng", "is_on_named_object")
        self._queue.execute_sql(CREATE_STAGED_HOUSE_NUMBERS_SQL)
        self._queue.copy_rows("staged_house_number", columns, iterate_rows())

    def _copy_towns(self) -> int:
        def find_parent(town: Town) -> Town | None:
            parent = self._extract.town_locator.find_town(town.lat, town.lng)
            return None if parent is town or town.kind in ("city", "town") else parent

        rows = (
            (*self._build_named_row(town, find_parent(town)), town.kind, town.population)
            for town in self._extract.town_locator.towns
        )
        columns = (*NAMED_ROW_COLUMNS, "kind", "population")
        return self._queue.copy_rows("catalog_town", columns, rows)

    def _copy_streets(self) -> int:
        streets = self._registry.streets
        rows = ((*self._build_named_row(street, street.town), street.id) for street in streets)
        return self._queue.copy_rows("catalog_street", (*NAMED_ROW_COLUMNS, "id"), rows)

    def _copy_named_objects(self) -> int:
        find_town = self._extract.town_locator.find_town
        rows = (
            self._build_named_row(record, find_town(record.lat, record.lng, record.city_tag))
            for record in self._extract.iterate_named_objects()
        )
        return self._queue.copy_rows("catalog_named_object", NAMED_ROW_COLUMNS, rows)

    def _build_named_row(
        self, item: Town | Street | Record, town: Town | None
    ) -> tuple[object, ...]:
        names = format_array(item.alternative_names)
        return self._region_id, item.name, names, town and town.name, item.lat, item.lng
