from typing import Any

from varco.auth.decorators import get_current_session, get_current_user, require_member
from varco.notifications import service
from varco.notifications.models import NotificationPrefs
from varco.notifications.schemas import (
    DeviceRegistrationSchema,
    NotificationPageSchema,
    NotificationPrefsSchema,
    NotificationSelectionSchema,
)
from varco.openapi import Blueprint
from varco.pagination import CursorQuerySchema

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/prefs")
@require_member
@blueprint.response(200, NotificationPrefsSchema)
def get_prefs() -> NotificationPrefs:
    """Return the caller's notification preferences. All are on by default."""
    return service.get_prefs(get_current_user())


@blueprint.put("/prefs")
@require_member
@blueprint.arguments(NotificationPrefsSchema)
@blueprint.response(200, NotificationPrefsSchema)
def update_prefs(values: dict[str, bool]) -> NotificationPrefs:
    """Replace the caller's notification preferences."""
    return service.update_prefs(get_current_user(), values)


@blueprint.post("/devices")
@require_member
@blueprint.arguments(DeviceRegistrationSchema)
@blueprint.response(204)
def register_device(device: dict[str, Any]) -> None:
    """Set the device token of the caller's session."""
    service.register_device(get_current_session(), device["token"], device["platform"])


@blueprint.get("/notifications")
@require_member
@blueprint.arguments(CursorQuerySchema, location="query")
@blueprint.response(200, NotificationPageSchema)
def list_notifications(query: dict[str, str]) -> service.NotificationPage:
    """List the caller's notifications, newest first."""
    return service.list_notifications(get_current_user(), query.get("cursor"))


@blueprint.post("/notifications/read")
@require_member
@blueprint.arguments(NotificationSelectionSchema)
@blueprint.response(204)
def mark_notifications_read(selection: dict[str, Any]) -> None:
    """Mark the caller's notifications as read."""
    service.mark_notifications_read(get_current_user(), selection.get("ids"))
