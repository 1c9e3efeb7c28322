"""Create the place, feature summary, review and report tables."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

ANSWER_COLUMN_NAMES = ("step_free", "ramp", "toilet", "lift", "parking", "wide_doors")
ANSWER_COLUMN_NAMES_BY_DETAIL = {
    "entrance_steps": "step_free",
    "has_handrail": "step_free",
    "ramp_type": "ramp",
    "door_width_range": "wide_doors",
}


def upgrade() -> None:
    _create_place_tables()
    _create_review_table()
    _create_report_table()


def downgrade() -> None:
    for table_name in ("report", "review", "feature_summary", "place"):
        op.drop_table(table_name)


def _build_detail_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("entrance_steps", sa.String(32)),
        sa.Column("has_handrail", sa.Boolean),
        sa.Column("ramp_type", sa.String(32)),
        sa.Column("door_width_range", sa.String(32)),
    ]


def _create_place_tables() -> None:
    op.create_table(
        "place",
        sa.Column("id", sa.Uuid, sa.ForeignKey("catalog_place.id"), primary_key=True),
        sa.Column("review_count", sa.Integer, nullable=False),
        sa.Column("score_sum", sa.Integer, nullable=False),
        sa.Column("avg_score", sa.Double, nullable=False),
        sa.Column("has_badge", sa.Boolean, nullable=False),
        sa.Column("badge_since", sa.DateTime(timezone=True)),
        sa.Column("updated_at", sa.DateTime(timezone=True)),
        *_build_detail_columns(),
    )
    op.create_table(
        "feature_summary",
        sa.Column(
            "place_id", sa.Uuid, sa.ForeignKey("place.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("feature", sa.String(32), primary_key=True),
        sa.Column("yes_count", sa.Integer, nullable=False),
        sa.Column("no_count", sa.Integer, nullable=False),
        sa.Column("reported_no_count", sa.Integer, nullable=False),
        sa.Column("resolved_answer", sa.String(32), nullable=False),
        sa.Column("answer_source", sa.String(32)),
        sa.Column("answer_date", sa.Date),
        sa.Column("last_visit_date", sa.Date),
    )


def _create_review_table() -> None:
    op.create_table(
        "review",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("place_id", sa.Uuid, sa.ForeignKey("place.id"), nullable=False),
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("user_profile.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("score", sa.Integer, nullable=False),
        *(sa.Column(name, sa.String(32), nullable=False) for name in ANSWER_COLUMN_NAMES),
        *_build_detail_columns(),
        sa.Column("text", sa.Text, nullable=False),
        sa.Column("visit_date", sa.Date, nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("user_id", "place_id"),
        sa.Index("ix_review_place_id_created_at_id", "place_id", "created_at", "id"),
    )
    for name in ANSWER_COLUMN_NAMES:
        op.create_index(
            f"ix_review_latest_{name}",
            "review",
            ["place_id", "visit_date", "created_at"],
            postgresql_where=sa.text(f"{name} <> 'unknown'"),
        )
    for name, answer_column_name in ANSWER_COLUMN_NAMES_BY_DETAIL.items():
        op.create_index(
            f"ix_review_latest_{name}",
            "review",
            ["place_id", answer_column_name, "visit_date", "created_at"],
            postgresql_where=sa.text(f"{name} IS NOT NULL"),
        )


def _create_report_table() -> None:
    op.create_table(
        "report",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "review_id", sa.Uuid, sa.ForeignKey("review.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column(
            "reporter_id",
            sa.Uuid,
            sa.ForeignKey("user_profile.id", ondelete="SET NULL"),
            index=True,
        ),
        sa.Column("reason", sa.Text, nullable=False),
        sa.Column("resolved", sa.Boolean, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("review_id", "reporter_id"),
        sa.Index("ix_report_open", "created_at", "id", postgresql_where=sa.text("NOT resolved")),
    )
