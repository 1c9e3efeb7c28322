"""The pins and clusters of a map viewport."""

import math
from typing import Any, NamedTuple

from orjson import Fragment
from sqlalchemy import TextClause, text

from varco.catalog.geometry import unproject_from_mercator
from varco.extensions import db
from varco.places.bounds import Bounds, Rectangle, format_boxes, measure_width_m, project_bounds
from varco.places.list_sql import FILTER_SQL, PLACE_IN_AREA_SQL, SUMMARY_JSON_SQL, PlaceFilter
from varco.places.map_cells import MAX_LEVEL, MIN_LEVEL, POSITION_BITS, TOTAL_MASK

MAX_ITEM_COUNT = 100
# A box up to this wide is read from the places themselves, however tall it is.
STREET_LEVEL_WIDTH_M = 1100
# A wider box is too, if its cells hold at most this many places.
MAX_SCANNED_PLACE_COUNT = 1500
MAX_GRID_LEVEL = 28
COORDINATE_DECIMALS = 7
POSITION_UNIT = 2.0**-POSITION_BITS


class Cluster(NamedTuple):
    lat: float
    lng: float
    place_count: int
    bounds: Bounds


class Viewport(NamedTuple):
    # A serialized JSON array of `PlaceSummarySchema` objects.
    places: Fragment
    clusters: list[Cluster]
    place_count: int


CELL_IN_GRID_SQL = """
    level = :level
    AND cell_x = ANY (CAST(:cell_xs AS int[])) AND cell_y = ANY (CAST(:cell_ys AS int[]))
"""

COUNT_PLACES = text(f"""
SELECT coalesce(sum(place_count), 0) FROM map_cell
WHERE {CELL_IN_GRID_SQL} AND filter_mask = {TOTAL_MASK}
""")

# Each statement below returns the places, their count, and the clusters as arrays of
# (place_count, x, y, min_x, min_y, max_x, max_y). One statement reads one snapshot.

# Groups the places by grid cell, then splits the smallest groups into pins while items remain.
GROUP_PLACES = text(f"""
WITH cell AS (
    SELECT count(*) AS place_count, array_agg(catalog_place.ctid) AS row_ids,
           avg(mercator[0]) AS x, min(mercator[0]) AS min_x, max(mercator[0]) AS max_x,
           avg(mercator[1]) AS y, min(mercator[1]) AS min_y, max(mercator[1]) AS max_y
    FROM unnest(CAST(:areas AS box[])) AS area JOIN catalog_place ON {PLACE_IN_AREA_SQL}
    GROUP BY least(floor(mercator[0] * :grid_size), :grid_size - 1), floor(mercator[1] * :grid_size)
), item AS (
    SELECT *, count(*) OVER () + sum(place_count - 1) OVER (ORDER BY place_count, min_x, min_y)
              > {MAX_ITEM_COUNT} AS is_cluster
    FROM cell
)
SELECT CAST(array_to_json(coalesce(array_agg({SUMMARY_JSON_SQL}), '{{}}')) AS text), count(*),
       (SELECT json_agg(ARRAY[place_count, x, y, min_x, min_y, max_x, max_y])
        FROM item WHERE is_cluster)
FROM catalog_place
WHERE ctid = ANY (ARRAY(SELECT unnest(row_ids) FROM item WHERE NOT is_cluster))
""")


def _build_cells_statement(cell_condition: str) -> TextClause:
    """Read precomputed cells. The sums of a cell with one place are that place's position."""
    return text(f"""
WITH cell AS (
    SELECT CAST(cell_x AS float) AS cell_x, CAST(cell_y AS float) AS cell_y,
           sum(place_count) AS place_count,
           CAST(sum(sum_x) AS float) / sum(place_count) * {POSITION_UNIT} AS x,
           CAST(sum(sum_y) AS float) / sum(place_count) * {POSITION_UNIT} AS y
    FROM map_cell
    WHERE {CELL_IN_GRID_SQL} AND {cell_condition}
    GROUP BY map_cell.cell_x, map_cell.cell_y
    HAVING sum(place_count) > 0
)
SELECT CAST(array_to_json(coalesce(array_agg(summary), '{{}}')) AS text), count(*),
       (SELECT json_agg(ARRAY[place_count, x, y, cell_x / :grid_size, cell_y / :grid_size,
                              (cell_x + 1) / :grid_size, (cell_y + 1) / :grid_size])
        FROM cell WHERE place_count > 1)
FROM (
    SELECT box(point(x, y), point(x + {POSITION_UNIT}, y + {POSITION_UNIT})) AS area
    FROM cell WHERE place_count = 1
) AS single, LATERAL (
    SELECT {SUMMARY_JSON_SQL} AS summary, mercator
    FROM catalog_place WHERE {PLACE_IN_AREA_SQL} LIMIT 1
) AS pin
WHERE mercator <@ ANY (CAST(:areas AS box[]))
""")


READ_TOTAL_CELLS = _build_cells_statement(f"filter_mask = {TOTAL_MASK}")
READ_FILTERED_CELLS = _build_cells_statement(FILTER_SQL)


def fetch_viewport(bounds: Bounds, place_filter: PlaceFilter) -> Viewport:
    """Return at most MAX_ITEM_COUNT items, which account for every matching place in `bounds`."""
    places_json, pin_count, cluster_rows = db.session.execute(
        *choose_viewport_query(bounds, place_filter)
    ).one()
    clusters = [_build_cluster(*row) for row in cluster_rows or ()]
    place_count = pin_count + sum(cluster.place_count for cluster in clusters)
    return Viewport(Fragment(places_json), clusters, place_count)


def choose_viewport_query(
    bounds: Bounds, place_filter: PlaceFilter
) -> tuple[TextClause, dict[str, Any]]:
    rectangles = project_bounds(bounds)
    level = _choose_level(rectangles)
    parameters = {
        **place_filter.build_parameters(),
        "areas": format_boxes(rectangles),
        "grid_size": 2**level,
    }
    if level > MAX_LEVEL or measure_width_m(bounds) <= STREET_LEVEL_WIDTH_M:
        return GROUP_PLACES, parameters
    cell_xs, cell_ys = _list_cells(rectangles, level)
    grid = {"level": level, "cell_xs": cell_xs, "cell_ys": cell_ys}
    if db.session.scalar(COUNT_PLACES, grid) <= MAX_SCANNED_PLACE_COUNT:
        return GROUP_PLACES, parameters
    return READ_FILTERED_CELLS if any(place_filter) else READ_TOTAL_CELLS, parameters | grid


def _choose_level(rectangles: list[Rectangle]) -> int:
    """Return the finest level at which at most MAX_ITEM_COUNT cells cover `rectangles`."""
    width = sum(item.max_x - item.min_x for item in rectangles)
    longest_side = max(width, rectangles[0].max_y - rectangles[0].min_y, 2**-MAX_GRID_LEVEL)
    finest_level = min(int(math.log2(MAX_ITEM_COUNT / longest_side)), MAX_GRID_LEVEL)
    for level in range(finest_level, MIN_LEVEL, -1):
        cell_xs, cell_ys = _list_cells(rectangles, level)
        if len(cell_xs) * len(cell_ys) <= MAX_ITEM_COUNT:
            return level
    return MIN_LEVEL


def _list_cells(rectangles: list[Rectangle], level: int) -> tuple[list[int], list[int]]:
    """Return the grid columns and rows that `rectangles`, which share their latitudes, touch."""
    grid_size = 1 << level

    def list_indexes(minimum: float, maximum: float) -> range:
        first, last = (min(int(value * grid_size), grid_size - 1) for value in (minimum, maximum))
        return range(first, last + 1)

    cell_xs = {index for item in rectangles for index in list_indexes(item.min_x, item.max_x)}
    return list(cell_xs), list(list_indexes(rectangles[0].min_y, rectangles[0].max_y))


def _build_cluster(place_count: float, *position: float) -> Cluster:
    (lat, lng), (south, west), (north, east) = (
        (round(degrees, COORDINATE_DECIMALS) for degrees in unproject_from_mercator(x, y))
        for x, y in zip(position[::2], position[1::2], strict=True)
    )
    return Cluster(lat, lng, int(place_count), Bounds(west, south, east, north))
