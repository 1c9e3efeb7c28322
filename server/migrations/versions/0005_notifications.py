"""Create the notification, preference and device token tables."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def _create_owner_column(name: str, target: str, **options: Any) -> sa.Column[Any]:
    return sa.Column(name, sa.Uuid, sa.ForeignKey(target, ondelete="CASCADE"), **options)


def upgrade() -> None:
    op.create_table(
        "notification_prefs",
        _create_owner_column("user_id", "user_profile.id", primary_key=True),
        sa.Column("place_updates", sa.Boolean, nullable=False),
        sa.Column("badge_awarded", sa.Boolean, nullable=False),
        sa.Column("monthly_reminder", sa.Boolean, nullable=False),
    )
    op.create_table(
        "device_token",
        sa.Column("id", sa.Uuid, primary_key=True),
        _create_owner_column("user_id", "user_profile.id", nullable=False, index=True),
        _create_owner_column("session_id", "auth_session.id", nullable=False, unique=True),
        sa.Column("token", sa.Text, nullable=False),
        sa.Column("platform", sa.String(32), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "notification",
        sa.Column("id", sa.Uuid, nullable=False, server_default=sa.func.gen_random_uuid()),
        sa.Column("user_id", sa.Uuid, nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("place_id", sa.Uuid),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pushed_at", sa.DateTime(timezone=True)),
        sa.Column("read_at", sa.DateTime(timezone=True)),
        sa.PrimaryKeyConstraint("user_id", "sent_at", "id"),
    )
    op.create_index(
        "ix_notification_pending",
        "notification",
        ["sent_at"],
        postgresql_where=sa.text("pushed_at IS NULL"),
    )


def downgrade() -> None:
    op.drop_table("notification")
    op.drop_table("device_token")
    op.drop_table("notification_prefs")
