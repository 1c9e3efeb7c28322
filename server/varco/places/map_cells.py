"""Place counts per map cell, precomputed so that a wide viewport reads no places.

At level L the Mercator square has 2^L by 2^L cells. A cell has rows for each category and filter
mask that occur in it, and total rows for unfiltered viewports. Rows with the same key add up, which
lets any number of transactions change one cell without waiting for each other.
"""

from sqlalchemy import BigInteger, Column, Index, Integer, Table, Text, text

from varco.extensions import Base, db

MIN_LEVEL = 3
MAX_LEVEL = 16
# Positions are summed as integers of this many bits (about 1 cm), so sums never drift.
POSITION_BITS = 32
TOTAL_MASK = -1

map_cell = Table(
    "map_cell",
    Base.metadata,
    Column("sum_x", BigInteger, nullable=False),
    Column("sum_y", BigInteger, nullable=False),
    Column("place_count", Integer, nullable=False),
    Column("level", Integer, nullable=False),
    Column("cell_x", Integer, nullable=False),
    Column("cell_y", Integer, nullable=False),
    # TOTAL_MASK and the empty string in a total row.
    Column("filter_mask", Integer, nullable=False),
    Column("category", Text, nullable=False),
    Index(None, "level", "cell_x", "cell_y", "filter_mask"),
)

# Each change absorbs the rows of its key that no other transaction has locked, and inserts their
# sum. A key therefore has one row, except after concurrent writes.
# MATERIALIZED keeps the lookup on the primary key: while an import fills a small catalog, the
# planner would otherwise scan the whole partial index on `is_listed`.
ADJUST_CELLS_SQL = f"""
WITH position AS MATERIALIZED (
    SELECT is_listed, category, filter_mask,
           least(floor(mercator[0] * {2**POSITION_BITS}), {2**POSITION_BITS - 1})::bigint AS x,
           floor(mercator[1] * {2**POSITION_BITS})::bigint AS y
    FROM catalog_place
    WHERE id IN ({{place_ids}})
), finest AS (
    SELECT x >> {POSITION_BITS - MAX_LEVEL} AS cell_x, y >> {POSITION_BITS - MAX_LEVEL} AS cell_y,
           key.filter_mask, key.category, count(*)::int AS place_count,
           sum(x)::bigint AS sum_x, sum(y)::bigint AS sum_y
    FROM position,
         LATERAL (VALUES (filter_mask, category::text), ({TOTAL_MASK}, ''))
             AS key (filter_mask, category)
    WHERE is_listed
    GROUP BY 1, 2, 3, 4
), change AS (
    SELECT level, (cell_x >> ({MAX_LEVEL} - level))::int AS cell_x,
           (cell_y >> ({MAX_LEVEL} - level))::int AS cell_y, filter_mask, category,
           :sign * sum(place_count) AS place_count,
           :sign * sum(sum_x)::bigint AS sum_x, :sign * sum(sum_y)::bigint AS sum_y
    FROM finest, generate_series({MIN_LEVEL}, {MAX_LEVEL}) AS level
    GROUP BY 1, 2, 3, 4, 5
), absorbed AS (
    DELETE FROM map_cell
    WHERE ctid = ANY (ARRAY(
        SELECT map_cell.ctid
        FROM map_cell JOIN change USING (level, cell_x, cell_y, filter_mask, category)
        FOR UPDATE OF map_cell SKIP LOCKED
    ))
    RETURNING level, cell_x, cell_y, filter_mask, category, place_count, sum_x, sum_y
)
INSERT INTO map_cell (level, cell_x, cell_y, filter_mask, category, place_count, sum_x, sum_y)
SELECT level, cell_x, cell_y, filter_mask, category, sum(place_count), sum(sum_x), sum(sum_y)
FROM (TABLE change UNION ALL TABLE absorbed) AS term
GROUP BY 1, 2, 3, 4, 5
HAVING (sum(place_count), sum(sum_x), sum(sum_y)) <> (0, 0, 0)
ORDER BY 1, 2, 3, 4
"""


def add_to_cells(place_ids_sql: str, **parameters: object) -> None:
    """Count the listed places among those that `place_ids_sql` selects, as they are stored now."""
    _adjust_cells(place_ids_sql, sign=1, **parameters)


def remove_from_cells(place_ids_sql: str, **parameters: object) -> None:
    """Reverse `add_to_cells`. The caller holds the places' row locks and has not changed them."""
    _adjust_cells(place_ids_sql, sign=-1, **parameters)


def _adjust_cells(place_ids_sql: str, **parameters: object) -> None:
    db.session.execute(text(ADJUST_CELLS_SQL.format(place_ids=place_ids_sql)), parameters)
