import logging
from collections.abc import Sequence
from uuid import UUID

from celery import shared_task
from sqlalchemy import select, update

from varco.adapters import get_adapters
from varco.clock import get_current_time
from varco.extensions import db
from varco.jobs import enqueue_task
from varco.notifications.creation import create_monthly_reminders
from varco.notifications.gateway import PushError
from varco.notifications.models import Notification
from varco.notifications.schemas import NotificationSchema
from varco.places.schemas import PublicPlaceSchema
from varco.places.service import get_place_card

PUSH_BATCH_SIZE = 100

NOTIFICATION_SCHEMA = NotificationSchema()
PLACE_SCHEMA = PublicPlaceSchema()

logger = logging.getLogger(__name__)


def enqueue_place_delivery(place_id: UUID) -> None:
    """Call after a commit that changed the place or created notifications about it."""
    enqueue_task(deliver_place_change, str(place_id))


@shared_task
def deliver_place_change(place_id: str) -> None:
    """Broadcast the current state of the place, then push the pending notifications."""
    payload = PLACE_SCHEMA.dump(get_place_card(UUID(place_id)))
    try:
        get_adapters().push_gateway.broadcast_place(payload)
    except PushError as error:
        logger.info("Place change was not broadcast: %s", error)
    _push_pending_notifications()


@shared_task
def push_pending_notifications() -> None:
    """Push what an outage of Redis, a worker or the socket processes left pending."""
    _push_pending_notifications()


@shared_task
def send_monthly_reminders() -> None:
    create_monthly_reminders()
    db.session.commit()
    _push_pending_notifications()


def _push_pending_notifications() -> None:
    """Push each notification at least once. A crash before the commit repeats its batch."""
    statement = (
        select(Notification)
        .where(Notification.pushed_at.is_(None))
        # The order of the pending index. Any other would sort every pending row for each batch.
        .order_by(Notification.user_id)
        .limit(PUSH_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    try:
        while notifications := db.session.scalars(statement).all():
            _push_batch(notifications)
    except PushError as error:
        logger.info("Notifications remain pending: %s", error)


def _push_batch(notifications: Sequence[Notification]) -> None:
    """Commit those that were pushed, also when a later one raises."""
    gateway = get_adapters().push_gateway
    pushed = []
    try:
        for notification in notifications:
            if notification.read_at is None:
                gateway.send(notification.user_id, NOTIFICATION_SCHEMA.dump(notification))
            pushed.append(notification)
    finally:
        db.session.execute(
            update(Notification)
            .where(
                Notification.pushed_at.is_(None),
                Notification.user_id.in_([notification.user_id for notification in pushed]),
                Notification.id.in_([notification.id for notification in pushed]),
            )
            .values(pushed_at=get_current_time())
        )
        db.session.commit()
