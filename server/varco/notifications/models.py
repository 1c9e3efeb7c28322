from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, ForeignKey, Index, func, select, text
from sqlalchemy.orm import Mapped, column_property, mapped_column

from varco.auth.models import AuthSession
from varco.catalog.models import CatalogPlace
from varco.extensions import Base
from varco.users.models import User


class NotificationType(StrEnum):
    PLACE_UPDATE = "placeUpdate"
    BADGE_AWARDED = "badgeAwarded"
    REMINDER = "reminder"


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class NotificationPrefs(Base):
    """A member without a row has every preference on."""

    __tablename__ = "notification_prefs"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    place_updates: Mapped[bool]
    badge_awarded: Mapped[bool]
    monthly_reminder: Mapped[bool]


class DeviceToken(Base):
    """The device of one session. Signing out deletes the session, and this row with it."""

    __tablename__ = "device_token"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey(AuthSession.id, ondelete="CASCADE"), unique=True
    )
    token: Mapped[str]
    platform: Mapped[DevicePlatform]
    updated_at: Mapped[datetime]


class Notification(Base):
    """One review can write thousands of these, so an insert touches only the small pending index.

    The table therefore has no primary or foreign key. `delete_account` deletes a member's rows, and
    a reviewed place is never deleted. Select a member's rows with `is_addressed_to`.
    """

    __tablename__ = "notification"
    __table_args__ = (
        Index("ix_notification_pending", "user_id", postgresql_where=text("pushed_at IS NULL")),
        Index(
            "ix_notification_pushed",
            *("user_id", "sent_at"),
            postgresql_where=text("pushed_at IS NOT NULL"),
        ),
    )
    __mapper_args__ = {"primary_key": ["id"]}  # noqa: RUF012

    id: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    user_id: Mapped[UUID]
    type: Mapped[NotificationType]
    place_id: Mapped[UUID | None] = mapped_column()
    body: Mapped[str]
    # When the notification entered the member's list.
    sent_at: Mapped[datetime]
    # When the push gateway accepted it.
    pushed_at: Mapped[datetime | None]
    read_at: Mapped[datetime | None]

    place_name: Mapped[str | None] = column_property(
        select(CatalogPlace.name).where(CatalogPlace.id == place_id).scalar_subquery()
    )

    @classmethod
    def is_addressed_to(cls, user_id: UUID) -> ColumnElement[bool]:
        # The second condition is always true. It lets PostgreSQL use the two partial indexes,
        # though only for a constant `user_id`: a join needs one subquery per index.
        return (cls.user_id == user_id) & (cls.pushed_at.is_(None) | cls.pushed_at.is_not(None))
