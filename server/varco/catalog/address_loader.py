"""Replaces a region's towns, streets, house numbers and named objects."""

from collections.abc import Iterable
from typing import NamedTuple

from sqlalchemy import delete

from varco.catalog.bulk import copy_rows, execute_sql, format_array
from varco.catalog.extract import Extract
from varco.catalog.models import CatalogHouseNumber, CatalogNamedObject, CatalogStreet, CatalogTown
from varco.catalog.records import Record
from varco.catalog.streets import Street, StreetRegistry
from varco.catalog.towns import Town
from varco.extensions import db

NAMED_ROW_COLUMNS = ("region_id", "name", "alternative_names", "town_name", "lat", "lng")

CREATE_STAGING_TABLES_SQL = """
CREATE TEMPORARY TABLE staged_segment (
    street_name text,
    line path,
    envelope box GENERATED ALWAYS AS (box(polygon(pclose(line)))) STORED
) ON COMMIT DROP;
CREATE TEMPORARY TABLE staged_house_number (
    street_id bigint, number text, lat float, lng float, is_on_named_object boolean
) ON COMMIT DROP;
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


def load_addresses(extract: Extract, region_id: int) -> AddressCounts:
    """Also leaves the streets' geometry in `staged_segment`, for places without an address."""
    for model in (CatalogTown, CatalogStreet, CatalogHouseNumber, CatalogNamedObject):
        db.session.execute(
            delete(model).where(model.region_id == region_id),
            execution_options={"synchronize_session": False},
        )
    execute_sql(CREATE_STAGING_TABLES_SQL)
    registry = StreetRegistry(region_id, extract.town_locator)
    _stage_segments(extract, registry)
    _stage_house_numbers(extract, registry)
    return AddressCounts(
        _copy_towns(extract, region_id),
        _copy_streets(registry.streets, region_id),
        execute_sql(INSERT_HOUSE_NUMBERS_SQL, region_id=region_id),
        _copy_named_objects(extract, region_id),
    )


def _stage_segments(extract: Extract, registry: StreetRegistry) -> None:
    rows = (
        (registry.register_segment(record, length).name, f"[{mercator_points}]")
        for record, length, mercator_points in extract.iterate_segments()
    )
    copy_rows("staged_segment", ("street_name", "line"), rows)


def _stage_house_numbers(extract: Extract, registry: StreetRegistry) -> None:
    rows = (
        (registry.register_address(record).id, number, record.lat, record.lng, is_on_named_object)
        for record, numbers, is_on_named_object in extract.iterate_addresses()
        for number in numbers
    )
    columns = ("street_id", "number", "lat", "lng", "is_on_named_object")
    copy_rows("staged_house_number", columns, rows)


def _copy_towns(extract: Extract, region_id: int) -> int:
    def find_parent(town: Town) -> Town | None:
        parent = extract.town_locator.find_town(town.lat, town.lng)
        return None if parent is town or town.kind in ("city", "town") else parent

    rows = (
        (*_build_named_row(region_id, town, find_parent(town)), town.kind, town.population)
        for town in extract.town_locator.towns
    )
    return copy_rows("catalog_town", (*NAMED_ROW_COLUMNS, "kind", "population"), rows)


def _copy_streets(streets: Iterable[Street], region_id: int) -> int:
    rows = ((*_build_named_row(region_id, street, street.town), street.id) for street in streets)
    return copy_rows("catalog_street", (*NAMED_ROW_COLUMNS, "id"), rows)


def _copy_named_objects(extract: Extract, region_id: int) -> int:
    find_town = extract.town_locator.find_town
    rows = (
        _build_named_row(region_id, record, find_town(record.lat, record.lng, record.city_tag))
        for record in extract.iterate_named_objects()
    )
    return copy_rows("catalog_named_object", NAMED_ROW_COLUMNS, rows)


def _build_named_row(
    region_id: int, item: Town | Street | Record, town: Town | None
) -> tuple[object, ...]:
    names = format_array(item.alternative_names)
    return region_id, item.name, names, town and town.name, item.lat, item.lng
