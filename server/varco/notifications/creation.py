"""Decides who gets each notification, and writes the rows. The caller commits.

`notification` has no foreign key to the member. Instead, an account deletion waits for a lock that
the notifying transaction holds: that of a reviewed place, or that of the member for a reminder.
"""

from datetime import UTC, datetime, time
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import (
    ColumnElement,
    Select,
    Text,
    Uuid,
    case,
    cast,
    exists,
    func,
    insert,
    literal,
    select,
)

from varco.clock import get_current_time
from varco.extensions import db
from varco.notifications.bodies import format_body
from varco.notifications.models import Notification, NotificationPrefs, NotificationType
from varco.places.models import Place
from varco.reviews.models import Review, ReviewStatus
from varco.users.models import Locale, User

RowSelect = Select[*tuple[Any, ...]]

REMINDER_LOCK_KEY = 1
HALF_UUID_LENGTH = 18

PREFERENCE_COLUMNS = {
    NotificationType.PLACE_UPDATE: NotificationPrefs.place_updates,
    NotificationType.BADGE_AWARDED: NotificationPrefs.badge_awarded,
    NotificationType.REMINDER: NotificationPrefs.monthly_reminder,
}


def create_place_update_notifications(place: Place, author_id: UUID, posted_at: datetime) -> None:
    """Notify the other reviewers of `place`, which must be locked, at most once per UTC day."""
    notification_type = NotificationType.PLACE_UPDATE
    today = posted_at.date()
    rows = _select_new_rows(notification_type, place, posted_at).where(User.id != author_id)
    if place.last_notified_date is None or place.last_notified_date < today:
        place.last_notified_date = today
        rows = rows.where(_is_reviewer(place))
    else:
        # The day's first post has already notified every reviewer from earlier days.
        day_start = datetime.combine(today, time.min, UTC)
        rows = rows.where(
            _is_reviewer(place, Review.created_at >= day_start),
            _is_not_notified_since(day_start, notification_type, place.id),
        )
    _insert_notifications(rows)


def create_badge_notifications(place: Place) -> None:
    """Notify every reviewer of `place`, which must be locked, that it gained the badge."""
    rows = _select_new_rows(NotificationType.BADGE_AWARDED, place, get_current_time())
    _insert_notifications(rows.where(_is_reviewer(place)))


def create_monthly_reminders() -> None:
    """Remind each member who joined before this month, once per month."""
    # A concurrent run waits here, and then sees this run's rows.
    db.session.execute(select(func.pg_advisory_xact_lock(REMINDER_LOCK_KEY)))
    current_time = get_current_time()
    month_start = datetime.combine(current_time.date().replace(day=1), time.min, UTC)
    rows = _select_new_rows(NotificationType.REMINDER, None, current_time).where(
        User.created_at < month_start,
        _is_not_notified_since(month_start, NotificationType.REMINDER, None),
    )
    _insert_notifications(rows.with_for_update(of=User, read=True, key_share=True))


def _is_reviewer(place: Place, *review_conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    return User.id.in_(
        select(Review.user_id).where(
            Review.place_id == place.id, Review.status != ReviewStatus.REMOVED, *review_conditions
        )
    )


def _is_not_notified_since(
    start_time: datetime, notification_type: NotificationType, place_id: UUID | None
) -> ColumnElement[bool]:
    is_notified = exists().where(
        Notification.user_id == User.id,
        Notification.sent_at >= start_time,
        Notification.type == notification_type,
        Notification.place_id == place_id,
    )
    # One subquery per partial index.
    is_pending = Notification.pushed_at.is_(None)
    return ~is_notified.where(is_pending) & ~is_notified.where(~is_pending)


def _select_new_rows(
    notification_type: NotificationType, place: Place | None, sent_at: datetime
) -> RowSelect:
    """Select a notification for each active member whose preference for its type is on."""
    place_id, place_name = (place.id, place.name) if place else (None, None)
    bodies = {locale: format_body(notification_type, locale, place_name) for locale in Locale}
    return (
        select(
            _build_id().label("id"),
            User.id.label("user_id"),
            literal(notification_type.value).label("type"),
            literal(place_id, Uuid).label("place_id"),
            case(*((User.locale == locale, body) for locale, body in bodies.items())).label("body"),
            literal(sent_at).label("sent_at"),
        )
        .outerjoin(NotificationPrefs, NotificationPrefs.user_id == User.id)
        .where(User.suspended_at.is_(None), PREFERENCE_COLUMNS[notification_type].is_not(False))
        # In the order of the pending index, which makes its inserts cheaper.
        .order_by(User.id)
    )


def _build_id() -> ColumnElement[UUID]:
    """Join half a random UUID to half the member's, in a quarter of `gen_random_uuid`'s time."""
    random_half = str(uuid4())[:HALF_UUID_LENGTH]
    return cast(random_half + func.right(cast(User.id, Text), HALF_UUID_LENGTH, type_=Text), Uuid)


def _insert_notifications(rows: RowSelect) -> None:
    db.session.execute(insert(Notification).from_select(rows.selected_columns.keys(), rows))
