"""Notification preferences, devices, and the creation and reading of notifications."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, time
from uuid import UUID

from sqlalchemy import ColumnElement, Text, Uuid, case, exists, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from varco.auth.models import AuthSession
from varco.clock import get_current_time
from varco.extensions import db
from varco.notifications.bodies import format_body
from varco.notifications.models import (
    DevicePlatform,
    DeviceToken,
    Notification,
    NotificationPrefs,
    NotificationType,
)
from varco.pagination import fetch_page
from varco.places.models import Place
from varco.reviews.models import Review, ReviewStatus
from varco.transactions import commit_transaction
from varco.users.models import Locale, User

PREFERENCE_COLUMNS = {
    NotificationType.PLACE_UPDATE: NotificationPrefs.place_updates,
    NotificationType.BADGE_AWARDED: NotificationPrefs.badge_awarded,
    NotificationType.REMINDER: NotificationPrefs.monthly_reminder,
}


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
    prefs = db.session.scalars(
        insert(NotificationPrefs)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[NotificationPrefs.user_id], set_=values)
        .returning(NotificationPrefs)
    ).one()
    commit_transaction()
    return prefs


def register_device(session: AuthSession, token: str, platform: DevicePlatform) -> None:
    values = {"token": token, "platform": platform, "updated_at": get_current_time()}
    db.session.execute(
        insert(DeviceToken)
        .values(user_id=session.user_id, session_id=session.id, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.session_id], set_=values)
    )
    commit_transaction()


def list_notifications(user: User, cursor: str | None) -> NotificationPage:
    is_own = Notification.user_id == user.id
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
        Notification.user_id == user.id, Notification.read_at.is_(None)
    )
    if notification_ids is not None:
        statement = statement.where(Notification.id.in_(notification_ids))
    db.session.execute(statement.values(read_at=get_current_time()))
    commit_transaction()


def create_place_update_notifications(place: Place, author_id: UUID) -> None:
    """Notify the other reviewers of `place`, at most once per UTC day. The caller commits."""
    day_start = datetime.combine(get_current_time().date(), time.min, UTC)
    key = f"{NotificationType.PLACE_UPDATE}:{place.id}:{day_start.date()}"
    review_conditions = [Review.user_id != author_id]
    if db.session.scalar(select(exists().where(Notification.deduplication_key == key))):
        # Today's first review already notified every reviewer from earlier days.
        review_conditions.append(Review.created_at >= day_start)
    is_recipient = _is_reviewer(place, *review_conditions)
    _insert_notifications(NotificationType.PLACE_UPDATE, is_recipient, place, key)


def create_badge_notifications(place: Place) -> None:
    """Notify every reviewer of `place` that it gained the badge. The caller commits."""
    _insert_notifications(NotificationType.BADGE_AWARDED, _is_reviewer(place), place, None)


def create_monthly_reminders() -> None:
    """Remind each member who joined before this month, once per month. The caller commits."""
    month_start = datetime.combine(get_current_time().date().replace(day=1), time.min, UTC)
    key = f"{NotificationType.REMINDER}:{month_start:%Y-%m}"
    _insert_notifications(NotificationType.REMINDER, User.created_at < month_start, None, key)


def _is_reviewer(place: Place, *review_conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    return User.id.in_(
        select(Review.user_id).where(
            Review.place_id == place.id, Review.status != ReviewStatus.REMOVED, *review_conditions
        )
    )


def _insert_notifications(
    notification_type: NotificationType,
    is_recipient: ColumnElement[bool],
    place: Place | None,
    deduplication_key: str | None,
) -> None:
    """Insert one row per recipient whose preference for `notification_type` is on."""
    place_id, place_name = (place.id, place.name) if place else (None, None)
    bodies = {locale: format_body(notification_type, locale, place_name) for locale in Locale}
    values = {
        "user_id": User.id,
        "type": literal(notification_type.value),
        "place_id": literal(place_id, Uuid),
        "body": case(*((User.locale == locale, body) for locale, body in bodies.items())),
        "deduplication_key": literal(deduplication_key, Text),
        "sent_at": literal(get_current_time()),
    }
    recipients = (
        select(*values.values())
        .outerjoin(NotificationPrefs, NotificationPrefs.user_id == User.id)
        .where(
            is_recipient,
            User.suspended_at.is_(None),
            PREFERENCE_COLUMNS[notification_type].is_not(False),
        )
        # Skips an account that is being deleted, whose row would violate the foreign key.
        .with_for_update(of=User, read=True, key_share=True)
    )
    db.session.execute(
        insert(Notification).from_select(list(values), recipients).on_conflict_do_nothing()
    )
