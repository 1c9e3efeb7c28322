"""Create the catalog tables and the map cells."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

from varco.catalog.geometry import MERCATOR_SQL, Point

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "catalog_region",
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("name", sa.Text, nullable=False, unique=True),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
    )
    _create_place_table()
    _create_named_region_table(
        "catalog_town",
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("population", sa.Integer),
    )
    _create_named_region_table("catalog_street")
    _create_named_region_table("catalog_named_object")
    _create_region_table(
        "catalog_house_number",
        sa.Column("street_id", sa.BigInteger, nullable=False),
        sa.Column("number", sa.Text, nullable=False),
    )
    op.create_index(None, "catalog_house_number", ["street_id", "number"])
    op.create_table(
        "map_cell",
        sa.Column("sum_x", sa.BigInteger, nullable=False),
        sa.Column("sum_y", sa.BigInteger, nullable=False),
        sa.Column("place_count", sa.Integer, nullable=False),
        sa.Column("level", sa.Integer, nullable=False),
        sa.Column("cell_x", sa.Integer, nullable=False),
        sa.Column("cell_y", sa.Integer, nullable=False),
        sa.Column("filter_mask", sa.Integer, nullable=False),
        sa.Column("category", sa.Text, nullable=False),
    )
    op.create_index(None, "map_cell", ["level", "cell_x", "cell_y", "filter_mask"])


def downgrade() -> None:
    op.drop_table("map_cell")
    op.drop_table("catalog_house_number")
    op.drop_table("catalog_named_object")
    op.drop_table("catalog_street")
    op.drop_table("catalog_town")
    op.drop_table("catalog_place")
    op.drop_table("catalog_region")


def _create_place_table() -> None:
    op.create_table(
        "catalog_place",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("provider_place_id", sa.Text, nullable=False),
        sa.Column("region_ids", ARRAY(sa.Integer), nullable=False),
        sa.Column("is_listed", sa.Boolean, nullable=False),
        sa.Column("name", sa.Text),
        sa.Column("alternative_names", ARRAY(sa.Text), nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("subcategory", sa.String(32), nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("mercator", Point, sa.Computed(MERCATOR_SQL, persisted=True), nullable=False),
        sa.Column("address", sa.Text, nullable=False),
        sa.Column("address_kind", sa.String(32), nullable=False),
        sa.Column("town_name", sa.Text),
        sa.Column("phone", sa.Text),
        sa.Column("website", sa.Text),
        sa.Column("opening_hours", sa.Text),
        sa.Column("level", sa.Text),
        sa.Column("toilet_access", sa.String(32)),
        sa.Column("has_toilet_fee", sa.Boolean),
        sa.Column("osm_wheelchair", sa.Text),
        sa.Column("osm_toilets_wheelchair", sa.Text),
        sa.Column("osm_date", sa.Date),
        sa.Column("review_count", sa.Integer, nullable=False),
        sa.Column("avg_score", sa.Double),
        sa.Column("has_badge", sa.Boolean, nullable=False),
        sa.Column("features", sa.JSON, nullable=False),
        sa.Column("details", sa.JSON, nullable=False),
        sa.Column("filter_mask", sa.Integer, nullable=False),
    )
    for name, condition in (
        ("ix_catalog_place_mercator", "is_listed"),
        ("ix_catalog_place_filtered_mercator", "is_listed AND filter_mask > 0"),
        ("ix_catalog_place_badge_mercator", "is_listed AND has_badge"),
    ):
        op.create_index(
            name,
            "catalog_place",
            ["mercator"],
            postgresql_using="gist",
            postgresql_where=sa.text(condition),
        )


def _create_region_table(name: str, *columns: sa.Column[Any]) -> None:
    op.create_table(
        name,
        sa.Column("id", sa.BigInteger, primary_key=True),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("region_id", sa.Integer, nullable=False, index=True),
        *columns,
    )


def _create_named_region_table(name: str, *columns: sa.Column[Any]) -> None:
    _create_region_table(
        name,
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("alternative_names", ARRAY(sa.Text), nullable=False),
        sa.Column("town_name", sa.Text),
        *columns,
    )
