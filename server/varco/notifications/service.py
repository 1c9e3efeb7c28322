"""Notification preferences, devices, and the list of notifications."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from varco.auth.models import AuthSession
from varco.auth.tokens import lock_session
from varco.clock import get_current_time
from varco.extensions import db
from varco.notifications.models import (
    DevicePlatform,
    DeviceToken,
    Notification,
    NotificationPrefs,
)
from varco.pagination import fetch_page
from varco.transactions import commit_transaction
from varco.users.models import User
from varco.users.service import lock_user


@dataclass(frozen=True)
class NotificationPage:
    notifications: Sequence[Notification]
    next_cursor: str | None
    unread_count: int


def get_prefs(user: User) -> NotificationPrefs:
    return db.session.get(NotificationPrefs, user.id) or NotificationPrefs(
        user_id=user.id, place_updates=True, badge_awarded=True, monthly_reminder=True
    )


def update_prefs(user: User, values: dict[str, bool]) -> NotificationPrefs:
    lock_user(user)
    prefs = db.session.scalars(
        insert(NotificationPrefs)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[NotificationPrefs.user_id], set_=values)
        .returning(NotificationPrefs)
    ).one()
    commit_transaction()
    return prefs


def register_device(session: AuthSession, token: str, platform: DevicePlatform) -> None:
    lock_session(session)
    values = {"token": token, "platform": platform, "updated_at": get_current_time()}
    db.session.execute(
        insert(DeviceToken)
        .values(user_id=session.user_id, session_id=session.id, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.session_id], set_=values)
    )
    commit_transaction()


def list_notifications(user: User, cursor: str | None) -> NotificationPage:
    is_own = Notification.is_addressed_to(user.id)
    page = fetch_page(
        select(Notification).where(is_own), Notification.sent_at, Notification.id, cursor
    )
    unread_count = db.session.scalars(
        select(func.count()).where(is_own, Notification.read_at.is_(None))
    ).one()
    return NotificationPage(page.items, page.next_cursor, unread_count)


def mark_notifications_read(user: User, notification_ids: list[UUID] | None) -> None:
    """Mark `notification_ids` as read, or all of the member's notifications for None."""
    statement = update(Notification).where(
        Notification.is_addressed_to(user.id), Notification.read_at.is_(None)
    )
    if notification_ids is not None:
        statement = statement.where(Notification.id.in_(notification_ids))
    db.session.execute(statement.values(read_at=get_current_time()))
    commit_transaction()
