"""Make notifications cheaper to write: two partial indexes, and a place's last notified day."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def _create_index(name: str, column_names: list[str], condition: str) -> None:
    op.create_index(name, "notification", column_names, postgresql_where=sa.text(condition))


def upgrade() -> None:
    op.add_column("place", sa.Column("last_notified_date", sa.Date))
    op.execute("""
        UPDATE place SET last_notified_date = (sent_at AT TIME ZONE 'UTC')::date
        FROM (
            SELECT place_id, max(sent_at) AS sent_at FROM notification
            WHERE type = 'placeUpdate' GROUP BY place_id
        ) AS latest
        WHERE place.id = latest.place_id
    """)
    op.drop_constraint("pk_notification", "notification")
    op.drop_index("ix_notification_pending")
    _create_index("ix_notification_pending", ["user_id"], "pushed_at IS NULL")
    _create_index("ix_notification_pushed", ["user_id", "sent_at"], "pushed_at IS NOT NULL")


def downgrade() -> None:
    op.drop_index("ix_notification_pushed")
    op.drop_index("ix_notification_pending")
    _create_index("ix_notification_pending", ["sent_at"], "pushed_at IS NULL")
    op.create_primary_key("pk_notification", "notification", ["user_id", "sent_at", "id"])
    op.drop_column("place", "last_notified_date")
