"""Merges `staged_place` into the catalog, writing only the places that differ."""

import json
from typing import NamedTuple

from sqlalchemy import Uuid, column, select, table, text

from varco.catalog.bulk import copy_rows, execute_sql, iterate_batches
from varco.catalog.categories import Subcategory
from varco.catalog.models import CatalogPlace
from varco.catalog.records import PlaceColumns
from varco.extensions import db
from varco.places.aggregates import recompute_places
from varco.places.map_cells import add_to_cells, remove_from_cells
from varco.places.map_index import IndexValues, build_index_values
from varco.places.views import build_place_view
from varco.search.indexing import index_places

RECOMPUTE_BATCH_SIZE = 500

OSM_COLUMNS = (
    "provider_place_id",
    "name",
    "alternative_names",
    "lat",
    "lng",
    "address",
    "address_kind",
    "town_name",
    *PlaceColumns._fields,
)
WRITTEN_COLUMNS = (*OSM_COLUMNS, *IndexValues._fields)
# These determine the index values of a place without reviews.
ANSWER_COLUMNS = ("subcategory", "osm_wheelchair", "osm_toilets_wheelchair")

CHANGED_IDS_SQL = "SELECT id FROM changed_place"


def _qualify_columns(table_name: str, column_names: tuple[str, ...]) -> str:
    return ", ".join(f"{table_name}.{name}" for name in column_names)


FIND_CHANGES_SQL = f"""
ANALYZE staged_place (id);
CREATE TEMPORARY TABLE changed_place ON COMMIT DROP AS
SELECT id, stored.id IS NULL AS is_new, false AS is_missing
FROM staged_place AS staged LEFT JOIN catalog_place AS stored USING (id)
WHERE stored.id IS NULL OR :region_id <> ALL (region_ids)
   OR ({_qualify_columns("staged", OSM_COLUMNS)})
      IS DISTINCT FROM ({_qualify_columns("stored", OSM_COLUMNS)})
UNION ALL
SELECT id, false, true FROM catalog_place AS stored
WHERE :region_id = ANY (region_ids) AND NOT EXISTS (SELECT FROM staged_place WHERE id = stored.id);
ANALYZE changed_place;
CREATE TEMPORARY TABLE unreviewed_values (
    subcategory text, osm_wheelchair text, osm_toilets_wheelchair text, review_count int,
    avg_score float, has_badge boolean, features json, details json, filter_mask int
) ON COMMIT DROP
"""

# In id order, like a review write that changes several places, so that neither can deadlock.
LOCK_PLACES_SQL = f"""
SELECT count(*) FROM (
    SELECT FROM catalog_place WHERE id IN ({CHANGED_IDS_SQL}) ORDER BY id FOR UPDATE
) AS locked
"""

# In map order, so that the places of one viewport share few pages.
UPSERT_PLACES_SQL = f"""
INSERT INTO catalog_place (id, region_ids, is_listed, {", ".join(WRITTEN_COLUMNS)})
SELECT id, ARRAY[:region_id], true, {_qualify_columns("staged", OSM_COLUMNS)},
       {_qualify_columns("answers", IndexValues._fields)}
FROM staged_place AS staged
JOIN changed_place USING (id)
JOIN unreviewed_values AS answers
    ON ARRAY[{_qualify_columns("staged", ANSWER_COLUMNS)}]
     = ARRAY[{_qualify_columns("answers", ANSWER_COLUMNS)}]
ORDER BY floor(lat * 10), floor(lng * 10), floor(lat * 200), lng
ON CONFLICT (id) DO UPDATE
SET region_ids = array_remove(catalog_place.region_ids, :region_id) || :region_id, is_listed = true,
    ({", ".join(WRITTEN_COLUMNS)}) = ({_qualify_columns("excluded", WRITTEN_COLUMNS)})
"""

DELETE_MISSING_PLACES_SQL = f"""
DELETE FROM catalog_place
WHERE id IN ({CHANGED_IDS_SQL} WHERE is_missing) AND region_ids = ARRAY[:region_id]
  AND NOT EXISTS (SELECT FROM place WHERE place.id = catalog_place.id)
"""

DETACH_MISSING_PLACES_SQL = f"""
UPDATE catalog_place
SET region_ids = array_remove(region_ids, :region_id), is_listed = region_ids <> ARRAY[:region_id]
WHERE id IN ({CHANGED_IDS_SQL} WHERE is_missing)
RETURNING is_listed
"""

COUNT_UPSERTS_SQL = """
SELECT count(*) FILTER (WHERE is_new), count(*) FILTER (WHERE NOT is_new)
FROM changed_place WHERE NOT is_missing
"""


class PlaceChanges(NamedTuple):
    added_count: int
    updated_count: int
    deleted_count: int
    unlisted_count: int


def merge_places(region_id: int) -> PlaceChanges:
    """Also updates the map cells, the search index and the answers of reviewed places."""
    execute_sql(FIND_CHANGES_SQL, region_id=region_id)
    copy_rows("unreviewed_values", (*ANSWER_COLUMNS, *IndexValues._fields), _list_answer_rows())

    execute_sql(LOCK_PLACES_SQL)
    remove_from_cells(f"{CHANGED_IDS_SQL} WHERE NOT is_new")
    execute_sql(UPSERT_PLACES_SQL, region_id=region_id)
    deleted_count = execute_sql(DELETE_MISSING_PLACES_SQL, region_id=region_id)
    listed_flags = db.session.scalars(text(DETACH_MISSING_PLACES_SQL), {"region_id": region_id})
    unlisted_count = sum(not is_listed for is_listed in listed_flags)
    execute_sql("ANALYZE catalog_place (id, is_listed)")
    add_to_cells(CHANGED_IDS_SQL)
    _recompute_reviewed_places()
    index_places(select(table("changed_place", column("id", Uuid)).c.id))

    added_count, updated_count = db.session.execute(text(COUNT_UPSERTS_SQL)).one()
    return PlaceChanges(added_count, updated_count, deleted_count, unlisted_count)


def _list_answer_rows() -> list[tuple[object, ...]]:
    rows: list[tuple[object, ...]] = []
    statement = text(f"SELECT DISTINCT {', '.join(ANSWER_COLUMNS)} FROM staged_place")
    for subcategory, wheelchair, toilets_wheelchair in db.session.execute(statement).all():
        example = CatalogPlace(
            subcategory=Subcategory(subcategory),
            osm_wheelchair=wheelchair,
            osm_toilets_wheelchair=toilets_wheelchair,
        )
        values = build_index_values(build_place_view(example, None))
        columns = (
            json.dumps(value, separators=(",", ":")) if isinstance(value, dict) else value
            for value in values
        )
        rows.append((subcategory, wheelchair, toilets_wheelchair, *columns))
    return rows


def _recompute_reviewed_places() -> None:
    """Restore the index values that the upsert reset, from the new OpenStreetMap values."""
    db.session.expire_all()
    statement = text("SELECT id FROM changed_place JOIN place USING (id) WHERE NOT is_missing")
    place_ids = db.session.scalars(statement.columns(id=Uuid)).all()
    for batch in iterate_batches(place_ids, RECOMPUTE_BATCH_SIZE):
        recompute_places(batch)
