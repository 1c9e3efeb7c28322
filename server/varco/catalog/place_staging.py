"""Builds `staged_place`: a region's places, without duplicates and each with an address."""

from concurrent.futures import Future

from varco.catalog.bulk import StatementQueue, format_array
from varco.catalog.extract import Extract
from varco.catalog.geometry import EQUATOR_LENGTH_M, MERCATOR_SQL
from varco.catalog.models import derive_place_id
from varco.catalog.records import PlaceColumns, PlaceRecord

MAX_DUPLICATE_DISTANCE_M = 50
# Most places are within the first distance of a street, where far fewer segments are measured.
NEAR_STREET_DISTANCES_M = [30, 150]

PARSED_COLUMNS = (
    "id",
    "provider_place_id",
    "name",
    "alternative_names",
    "lat",
    "lng",
    "town_name",
    "street_address",
    "outline",
    *PlaceColumns._fields,
)


def _build_inherited_value(column_name: str) -> str:
    """Return the SQL of a duplicate pair's value: the remaining object's, if it has one."""
    values = f"remaining.{column_name}, removed.{column_name}"
    if column_name not in ("osm_wheelchair", "osm_toilets_wheelchair"):
        return f"coalesce({values})"
    # A wrong yes costs more than a wrong no, so the more restrictive answer wins.
    return f"""CASE WHEN 'no' IN ({values}) THEN 'no'
                    WHEN 'limited' IN ({values}) THEN 'limited'
                    ELSE coalesce({values}) END"""


INHERIT_VALUES_SQL = ", ".join(
    f"{name} = {_build_inherited_value(name)}" for name in ("street_address", *PlaceColumns._fields)
)

# `position` and `outline` are in Mercator metres; `scale` is Mercator metres per metre.
CREATE_PARSED_PLACES_SQL = f"""
CREATE TEMPORARY TABLE parsed_place (
    id uuid, provider_place_id text, name text, alternative_names text[], lat float, lng float,
    town_name text, street_address text, outline polygon, category text, subcategory text,
    phone text, website text, opening_hours text, level text, toilet_access text,
    has_toilet_fee boolean, osm_wheelchair text, osm_toilets_wheelchair text, osm_date date,
    position point GENERATED ALWAYS AS (
        {MERCATOR_SQL} * point({EQUATOR_LENGTH_M}, 0)
    ) STORED,
    scale float GENERATED ALWAYS AS (1 / cos(radians(lat))) STORED
) ON COMMIT DROP
"""

INDEX_PARSED_PLACES_SQL = """
CREATE INDEX ON parsed_place USING gist (position);
ANALYZE parsed_place (id, name);
"""

# Pairs each area with the nearest node of the same name and category. The node remains, unless only
# the area has reviews. When both have reviews, both remain, so that no review is hidden.
REMOVE_DUPLICATES_SQL = f"""
WITH pair AS (
    SELECT node.id AS node_id, area.id AS area_id,
           EXISTS (SELECT FROM place WHERE id = node.id) AS is_node_reviewed,
           EXISTS (SELECT FROM place WHERE id = area.id) AS is_area_reviewed
    FROM parsed_place AS area, LATERAL (
        SELECT id FROM parsed_place AS node
        WHERE node.position <@ box(
            (box(area.outline))[0] + point(:distance_m, :distance_m) * point(area.scale, 0),
            (box(area.outline))[1] - point(:distance_m, :distance_m) * point(area.scale, 0))
          AND node.outline IS NULL AND node.category = area.category
          AND lower(translate(node.name, '’', ''''))
              IS NOT DISTINCT FROM lower(translate(area.name, '’', ''''))
          AND node.position <-> area.outline <= :distance_m * area.scale
        ORDER BY node.position <-> area.outline, id LIMIT 1
    ) AS node
    WHERE area.outline IS NOT NULL
), removed AS (
    DELETE FROM parsed_place USING pair
    WHERE id = CASE WHEN NOT is_area_reviewed THEN area_id
                    WHEN NOT is_node_reviewed THEN node_id END
    RETURNING parsed_place.*, CASE WHEN id = area_id THEN node_id ELSE area_id END AS remaining_id
)
UPDATE parsed_place AS remaining
SET {INHERIT_VALUES_SQL}
FROM removed WHERE remaining.id = removed.remaining_id
"""

# The outer LIMIT stops the nested loop at the first distance that has a street.
CREATE_STAGED_PLACES_SQL = """
CREATE TEMPORARY TABLE staged_place ON COMMIT DROP AS
SELECT parsed_place.*,
       concat_ws(', ', coalesce(street_address, street_name), town_name) AS address,
       CASE WHEN street_address IS NOT NULL THEN 'exact'
            WHEN street_name IS NOT NULL THEN 'near' ELSE 'town' END AS address_kind
FROM (SELECT DISTINCT ON (id) * FROM parsed_place) AS parsed_place LEFT JOIN LATERAL (
    SELECT street_name FROM unnest(:distances_m) AS distance_m, LATERAL (
        SELECT street_name FROM staged_segment
        WHERE envelope && box(position + point(distance_m * scale, distance_m * scale),
                              position - point(distance_m * scale, distance_m * scale))
          AND position <-> line <= distance_m * scale
        ORDER BY position <-> line, street_name LIMIT 1
    ) AS candidate
    WHERE street_address IS NULL
    LIMIT 1
) AS nearest ON true
"""


def stage_places(extract: Extract, queue: StatementQueue) -> Future[int]:
    """Return the number of places. The statements of `staged_segment` are already on `queue`."""

    def build_row(place: PlaceRecord) -> tuple[object, ...]:
        record = place.record
        town = extract.town_locator.find_town(record.lat, record.lng, record.city_tag)
        return (
            derive_place_id(place.provider_id),
            place.provider_id,
            record.name,
            format_array(record.alternative_names),
            record.lat,
            record.lng,
            town and town.name,
            place.street_address,
            place.outline,
            *place.columns,
        )

    queue.execute_sql(CREATE_PARSED_PLACES_SQL)
    queue.copy_rows("parsed_place", PARSED_COLUMNS, map(build_row, extract.iterate_places()))
    queue.execute_sql(INDEX_PARSED_PLACES_SQL)
    queue.execute_sql(REMOVE_DUPLICATES_SQL, distance_m=MAX_DUPLICATE_DISTANCE_M)
    return queue.execute_sql(CREATE_STAGED_PLACES_SQL, distances_m=NEAR_STREET_DISTANCES_M)
