"""Decides who gets each notification, and writes the rows. The caller commits."""

from datetime import UTC, datetime, time
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, case, exists, func, insert, literal, select

from varco.clock import get_current_time
from varco.extensions import db
from varco.notifications.bodies import format_body
from varco.notifications.models import Notification, NotificationPrefs, NotificationType
from varco.places.models import Place
from varco.reviews.models import Review, ReviewStatus
from varco.users.models import Locale, User

REMINDER_LOCK_KEY = 1

PREFERENCE_COLUMNS = {
    NotificationType.PLACE_UPDATE: NotificationPrefs.place_updates,
    NotificationType.BADGE_AWARDED: NotificationPrefs.badge_awarded,
    NotificationType.REMINDER: NotificationPrefs.monthly_reminder,
}


def create_place_update_notifications(place: Place, author_id: UUID) -> None:
    """Notify the other reviewers of `place`, which must be locked, at most once per UTC day."""
    day_start = datetime.combine(get_current_time().date(), time.min, UTC)
    conditions = [Review.user_id != author_id]
    is_from_today = Review.created_at >= day_start
    if db.session.scalar(
        select(exists().where(Review.place_id == place.id, is_from_today, *conditions))
    ):
        # That review has already notified every reviewer from earlier days.
        conditions.append(is_from_today)
    _insert_notifications(
        NotificationType.PLACE_UPDATE, _is_reviewer(place, *conditions), place, once_since=day_start
    )


def create_badge_notifications(place: Place) -> None:
    """Notify every reviewer of `place` that it gained the badge."""
    _insert_notifications(NotificationType.BADGE_AWARDED, _is_reviewer(place), place)


def create_monthly_reminders() -> None:
    """Remind each member who joined before this month, once per month."""
    # A concurrent run waits here, and then sees this run's rows.
    db.session.execute(select(func.pg_advisory_xact_lock(REMINDER_LOCK_KEY)))
    month_start = datetime.combine(get_current_time().date().replace(day=1), time.min, UTC)
    _insert_notifications(
        NotificationType.REMINDER, User.created_at < month_start, None, once_since=month_start
    )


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
    *,
    once_since: datetime | None = None,
) -> None:
    """Insert one row per recipient whose preference for `notification_type` is on.

    With `once_since`, skip those who have had this type and place since that time.
    """
    place_id, place_name = (place.id, place.name) if place else (None, None)
    bodies = {locale: format_body(notification_type, locale, place_name) for locale in Locale}
    values = {
        "user_id": User.id,
        "type": literal(notification_type.value),
        "place_id": literal(place_id, Uuid),
        "body": case(*((User.locale == locale, body) for locale, body in bodies.items())),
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
        # Takes the place of a foreign key: an account deletion waits for the commit.
        .with_for_update(of=User, read=True, key_share=True)
    )
    if once_since:
        recipients = recipients.where(
            ~exists().where(
                Notification.user_id == User.id,
                Notification.sent_at >= once_since,
                Notification.type == notification_type,
                Notification.place_id == place_id,
            )
        )
    db.session.execute(insert(Notification).from_select(list(values), recipients))
