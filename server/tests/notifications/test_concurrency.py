from datetime import timedelta
from uuid import uuid4

from sqlalchemy import delete, select

from tests.database import commit_while_blocking
from tests.factories import create_review
from tests.notifications.conftest import ALL_PREFS_ON
from varco.auth.models import AuthSession
from varco.clock import get_current_time
from varco.extensions import db
from varco.notifications.creation import create_monthly_reminders, create_place_update_notifications
from varco.notifications.models import Notification
from varco.notifications.tasks import send_monthly_reminders
from varco.places.aggregates import lock_place
from varco.users.models import User


def list_recipient_ids():
    return db.session.scalars(select(Notification.user_id)).all()


def test_simultaneous_reminder_runs_notify_once(app, clock, member):
    clock.shift(timedelta(days=22))
    create_monthly_reminders()

    commit_while_blocking(app, send_monthly_reminders.run)

    assert list_recipient_ids() == [member.id]


def test_account_deletion_includes_a_simultaneous_notification(app, client, clock, headers):
    clock.shift(timedelta(days=22))
    create_monthly_reminders()

    commit_while_blocking(app, lambda: client.delete("/me", headers=headers))

    assert list_recipient_ids() == []


def test_account_deletion_includes_a_simultaneous_place_update(app, client, member, headers, place):
    create_review(place, member)
    create_place_update_notifications(lock_place(place.id), uuid4(), get_current_time())

    commit_while_blocking(app, lambda: client.delete("/me", headers=headers))

    assert list_recipient_ids() == []


def test_device_registration_during_sign_out_is_a_401(app, client, headers):
    body = {"token": "phone", "platform": "ios"}
    db.session.execute(delete(AuthSession))

    response = commit_while_blocking(
        app, lambda: client.post("/devices", json=body, headers=headers)
    )

    assert response.status_code == 401


def test_prefs_change_during_account_deletion_is_a_401(app, client, headers):
    db.session.execute(delete(User))

    response = commit_while_blocking(
        app, lambda: client.put("/prefs", json=ALL_PREFS_ON, headers=headers)
    )

    assert response.status_code == 401
