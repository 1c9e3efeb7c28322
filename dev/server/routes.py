"""The routes under /dev, which the preview and the end-to-end tests call. Never deployed."""

from dataclasses import dataclass
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from flask import Blueprint, Response, current_app, request, send_from_directory, url_for
from sqlalchemy import select

from dev.server.base_map import BaseMap
from dev.server.isolated_areas import PlaceRequest, import_isolated_area
from dev.server.mailer import CODE_PATTERN, FakeMailer
from dev.server.members import TEST_MEMBER, TEST_MODERATOR, MemberProfile, get_or_create_member
from dev.server.push_gateway import FakePushGateway
from varco.auth.decorators import get_current_user, require_member
from varco.auth.tokens import create_token
from varco.clock import get_current_time
from varco.extensions import db
from varco.notifications.bodies import format_body
from varco.notifications.models import Notification, NotificationType
from varco.notifications.tasks import push_pending_notifications
from varco.places.models import Place
from varco.transactions import commit_transaction
from varco.users.models import Role

MAILBOX_PAGE_SIZE = 10
MAX_DEVICE_FILE_BYTES = 100 * 1024 * 1024

JsonObject = dict[str, Any]

blueprint = Blueprint("dev", __name__, url_prefix="/dev")


@dataclass(frozen=True)
class DevState:
    base_map: BaseMap
    mailer: FakeMailer
    push_gateway: FakePushGateway
    device_file_directory: Path


def get_state() -> DevState:
    state: DevState = current_app.extensions["dev"]
    return state


@blueprint.get("/environment")
def get_environment() -> JsonObject:
    base_map = get_state().base_map
    return {
        "centre": {"lat": base_map.centre_lat, "lng": base_map.centre_lng},
        "testLogins": [
            {"email": login.email, "displayName": login.display_name, "role": login.role}
            for login in (TEST_MEMBER, TEST_MODERATOR)
        ],
    }


@blueprint.get("/tiles/<int:zoom>/<int:x>/<int:y>")
def get_tile(zoom: int, x: int, y: int) -> Response:
    tile = get_state().base_map.get_tile(zoom, x, y)
    return Response(tile, mimetype="application/vnd.mapbox-vector-tile")


@blueprint.get("/mailbox")
def list_mail() -> list[JsonObject]:
    """Return the latest messages, newest first; `recipient` narrows them to one address."""
    recipient = request.args.get("recipient")
    messages = [
        {
            "index": index,
            "recipient": message.recipient,
            "subject": message.subject,
            "code": next(iter(CODE_PATTERN.findall(message.text)), None),
        }
        for index, message in enumerate(get_state().mailer.messages)
        if recipient in (None, message.recipient)
    ]
    return messages[::-1][:MAILBOX_PAGE_SIZE]


@blueprint.post("/members")
def sign_in_member() -> JsonObject:
    """Create the member if the address is new, and start a session without a code."""
    body = request.get_json()
    user = get_or_create_member(
        MemberProfile(body["email"], body["displayName"], Role(body["role"]))
    )
    return {
        "id": user.id,
        "email": user.email,
        "displayName": user.display_name,
        "role": user.role,
        "token": create_token(user),
    }


@blueprint.post("/areas")
def create_area() -> JsonObject:
    area = import_isolated_area(
        [
            PlaceRequest(place["tags"], place["eastMeters"], place["northMeters"])
            for place in request.get_json()["places"]
        ]
    )
    return {"centre": {"lat": area.lat, "lng": area.lng}, "places": area.places}


@blueprint.get("/push-events")
@require_member
def list_push_events() -> JsonObject:
    """Return the caller's events from `startIndex`; without it, only the next index."""
    gateway = get_state().push_gateway
    start_index = request.args.get("startIndex", len(gateway.events), type=int)
    events, next_index = gateway.list_events(get_current_user().id, start_index)
    return {
        "events": [{"name": event.name, "payload": event.payload} for event in events],
        "nextIndex": next_index,
    }


@blueprint.post("/notifications")
@require_member
def send_notification() -> JsonObject:
    """Store and push a notification of `type`, whatever the caller's preferences."""
    user = get_current_user()
    notification_type = NotificationType(request.get_json()["type"])
    place = (
        None
        if notification_type is NotificationType.REMINDER
        else db.session.scalar(select(Place).order_by(Place.review_count.desc()).limit(1))
    )
    notification = Notification(
        user_id=user.id,
        type=notification_type,
        place_id=place.id if place else None,
        body=format_body(notification_type, user.locale, place.name if place else None),
        sent_at=get_current_time(),
    )
    db.session.add(notification)
    commit_transaction()
    push_pending_notifications()
    return {"id": notification.id}


@blueprint.post("/device-files")
def save_device_file() -> JsonObject:
    """Stand in for the phone's file system, where the photo picker keeps its copies."""
    request.max_content_length = MAX_DEVICE_FILE_BYTES
    file_id = uuid4()
    (get_state().device_file_directory / str(file_id)).write_bytes(request.get_data())
    return {"uri": url_for(".get_device_file", file_id=file_id)}


@blueprint.get("/device-files/<uuid:file_id>")
def get_device_file(file_id: UUID) -> Response:
    return send_from_directory(get_state().device_file_directory, str(file_id))


@blueprint.delete("/device-files/<uuid:file_id>")
def delete_device_file(file_id: UUID) -> Response:
    (get_state().device_file_directory / str(file_id)).unlink(missing_ok=True)
    return Response(status=204)
