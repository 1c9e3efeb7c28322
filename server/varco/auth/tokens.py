"""Session tokens."""

from datetime import timedelta
from uuid import UUID

import jwt
from flask import current_app
from sqlalchemy import select

from varco.auth.models import AuthSession
from varco.clock import get_current_time
from varco.errors import UnauthorizedError
from varco.extensions import db
from varco.transactions import commit_transaction
from varco.users.models import User
from varco.users.service import lock_user

ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=180)


def create_token(user: User) -> str:
    """Start a session for `user`, commit, and return its token."""
    session = AuthSession(user_id=user.id, expires_at=get_current_time() + SESSION_LIFETIME)
    db.session.add(session)
    commit_transaction()
    claims = {"sub": user.auth_id, "jti": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, _load_key(), ALGORITHM)


def find_session(token: str) -> AuthSession | None:
    """Return the session of `token`, or None if it is invalid, expired or revoked."""
    try:
        claims = jwt.decode(token, _load_key(), [ALGORITHM], options={"require": ["exp", "jti"]})
    except jwt.InvalidTokenError:
        return None
    session = db.session.get(AuthSession, UUID(claims["jti"]))
    return session if session and session.user.suspended_at is None else None


def lock_session(session: AuthSession) -> None:
    """Keep `session` until the commit, and refuse the request if it was revoked meanwhile."""
    lock_user(session.user)
    statement = select(AuthSession.id).where(AuthSession.id == session.id).with_for_update()
    if db.session.scalar(statement) is None:
        raise UnauthorizedError


def _load_key() -> jwt.Key:
    return jwt.Key.from_secret(current_app.config["SECRET_KEY"], ALGORITHM)
