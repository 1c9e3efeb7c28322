"""Create the search tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "search_entry",
        sa.Column("id", sa.BigInteger, primary_key=True),
        sa.Column("entry_type", sa.String(32), nullable=False),
        sa.Column("region_id", sa.Integer, index=True),
        sa.Column("place_id", sa.Uuid),
        sa.Column("street_id", sa.BigInteger),
        sa.Column("subcategory", sa.String(32)),
        sa.Column("town_kind", sa.Text),
        sa.Column("prominence", sa.Double, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("name", sa.Text),
        sa.Column("name_variants", ARRAY(sa.Text), nullable=False),
        sa.Column("town_name", sa.Text),
        sa.Column("address", sa.Text),
        sa.Column("keys", TSVECTOR, nullable=False),
    )
    op.create_index("ix_search_entry_keys", "search_entry", ["keys"], postgresql_using="gin")
    op.create_index(
        "ix_search_entry_place_id",
        "search_entry",
        ["place_id"],
        postgresql_where=sa.text("place_id IS NOT NULL"),
    )
    op.create_table("search_word", sa.Column("word", sa.Text(collation="C"), primary_key=True))


def downgrade() -> None:
    op.drop_table("search_word")
    op.drop_table("search_entry")
