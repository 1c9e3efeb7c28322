"""Create the photo table."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "photo",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "review_id", sa.Uuid, sa.ForeignKey("review.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("label", sa.String(32), nullable=False),
        sa.Column("is_stored", sa.Boolean, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(
        "ix_photo_unfinished", "photo", ["created_at"], postgresql_where=sa.text("NOT is_stored")
    )


def downgrade() -> None:
    op.drop_table("photo")
