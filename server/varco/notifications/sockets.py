"""The Socket.IO server. It authenticates members, relays events to them and handles none."""

import logging
from typing import Any
from uuid import UUID

from flask import Flask, request
from flask_socketio import SocketIO, join_room
from redis.backoff import NoBackoff
from redis.retry import Retry
from socketio import RedisManager  # type: ignore[import-untyped]
from socketio.exceptions import ConnectionRefusedError  # type: ignore[import-untyped]
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from varco.auth.models import AuthSession
from varco.auth.tokens import find_session
from varco.clock import get_current_time
from varco.extensions import db
from varco.notifications.gateway import REDIS_CHANNEL, format_user_room
from varco.users.models import User

NAMESPACE = "/"
REVOCATION_CHECK_INTERVAL_SECONDS = 2
# The only message that a client has to send is its token.
MAX_MESSAGE_BYTES = 4096
REDIS_RETRY_COUNT = 3

logger = logging.getLogger(__name__)


class SocketServer:
    """Serves Socket.IO from `app` under gunicorn's gevent worker."""

    def __init__(self, app: Flask) -> None:
        self._app = app
        self._session_ids_by_sid: dict[str, UUID] = {}
        # The type stubs lack the transports option and the server attribute.
        self._socketio: Any = SocketIO(  # type: ignore[call-arg]
            app,
            async_mode="gevent",
            client_manager=_create_redis_manager(app.config["REDIS_URL"]),
            transports=["websocket"],
            max_http_buffer_size=MAX_MESSAGE_BYTES,
            manage_session=False,
            # No cookie authenticates a socket, so a foreign origin gains nothing.
            cors_allowed_origins="*",
            # Loggers of our own keep the libraries from adding unredacted handlers.
            logger=_create_library_logger("socketio"),
            engineio_logger=_create_library_logger("engineio"),
        )
        self._socketio.on_event("connect", self._handle_connect)
        self._socketio.on_event("disconnect", self._handle_disconnect)

    def start_revocation_checks(self) -> None:
        """Close the sockets of revoked sessions. Polling the database works without Redis."""
        self._socketio.start_background_task(self._run_revocation_checks)

    def _handle_connect(self, auth: object) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            session = find_session(token) if isinstance(token, str) and token.isascii() else None
        except SQLAlchemyError:
            logger.exception("Socket authentication failed")
            self._close_transport(_get_sid())
            raise ConnectionRefusedError("service_unavailable") from None
        if session is None:
            raise ConnectionRefusedError("unauthorized")
        join_room(format_user_room(session.user_id))
        self._session_ids_by_sid[_get_sid()] = session.id

    def _handle_disconnect(self, _reason: str) -> None:
        self._session_ids_by_sid.pop(_get_sid(), None)

    def _close_transport(self, sid: str) -> None:
        """A client reconnects after a closed transport, but not after a refusal."""
        server = self._socketio.server
        server.eio.disconnect(server.manager.eio_sid_from_sid(sid, NAMESPACE))

    def _run_revocation_checks(self) -> None:
        while True:
            self._socketio.sleep(REVOCATION_CHECK_INTERVAL_SECONDS)
            try:
                self._disconnect_revoked_sessions()
            except Exception:
                logger.exception("Socket revocation check failed")

    def _disconnect_revoked_sessions(self) -> None:
        session_ids_by_sid = dict(self._session_ids_by_sid)
        if not session_ids_by_sid:
            return
        with self._app.app_context():
            active_ids = _filter_active_session_ids(set(session_ids_by_sid.values()))
        for sid, session_id in session_ids_by_sid.items():
            if session_id not in active_ids:
                self._socketio.server.disconnect(sid, ignore_queue=True)


def _create_redis_manager(redis_url: str) -> RedisManager:
    # redis-py subscribes again after a lost connection. Without a retry it then raises, and
    # RedisManager abandons that subscription, whose unread events would count as pushed.
    retry = Retry(NoBackoff(), REDIS_RETRY_COUNT)
    return RedisManager(redis_url, channel=REDIS_CHANNEL, redis_options={"retry": retry})


def _filter_active_session_ids(session_ids: set[UUID]) -> set[UUID]:
    return set(
        db.session.scalars(
            select(AuthSession.id)
            .join(AuthSession.user)
            .where(
                AuthSession.id.in_(session_ids),
                AuthSession.expires_at > get_current_time(),
                User.suspended_at.is_(None),
            )
        )
    )


def _get_sid() -> str:
    """Return the id that Flask-SocketIO sets on the request of a socket event."""
    sid: str = request.sid  # type: ignore[attr-defined]
    return sid


def _create_library_logger(name: str) -> logging.Logger:
    library_logger = logger.getChild(name)
    library_logger.setLevel(logging.ERROR)
    return library_logger
