"""Access levels. Every route declares one, directly below its route decorator."""

from collections.abc import Callable
from enum import StrEnum, auto
from functools import wraps
from typing import Any

from flask import g, request

from varco.auth.models import AuthSession
from varco.auth.tokens import find_session
from varco.errors import ForbiddenError, UnauthorizedError
from varco.openapi import SECURITY_SCHEME_NAME, Blueprint
from varco.users.models import Role, User

View = Callable[..., Any]

BEARER_SECURITY: dict[str, list[str]] = {SECURITY_SCHEME_NAME: []}


class AccessLevel(StrEnum):
    ANONYMOUS = auto()
    OPTIONAL_MEMBER = auto()
    MEMBER = auto()
    MODERATOR = auto()


def allow_anonymous(view: View) -> View:
    """Never read the token, so the request cannot be linked to a member."""
    vars(view)["access_level"] = AccessLevel.ANONYMOUS
    return view


def allow_visitor(view: View) -> View:
    """Treat a request without a token as a visitor's. An invalid token is still a 401."""
    return _authenticate_view(view, AccessLevel.OPTIONAL_MEMBER, [{}, BEARER_SECURITY])


def require_member(view: View) -> View:
    return _authenticate_view(view, AccessLevel.MEMBER, [BEARER_SECURITY])


def require_moderator(view: View) -> View:
    return _authenticate_view(view, AccessLevel.MODERATOR, [BEARER_SECURITY])


def get_current_session() -> AuthSession:
    session: AuthSession = g.auth_session
    return session


def get_current_user() -> User:
    return get_current_session().user


def find_current_user() -> User | None:
    """Return the member, or None for a visitor, in a view marked `allow_visitor`."""
    return get_current_user() if g.auth_session else None


def _authenticate_view(
    view: View, access_level: AccessLevel, security: list[dict[str, list[str]]]
) -> View:
    @wraps(view)
    def authenticate(*args: Any, **kwargs: Any) -> Any:
        g.auth_session = _find_request_session()
        is_visitor = access_level is AccessLevel.OPTIONAL_MEMBER and request.authorization is None
        if g.auth_session is None and not is_visitor:
            raise UnauthorizedError
        if access_level is AccessLevel.MODERATOR and get_current_user().role is not Role.MODERATOR:
            raise ForbiddenError("The moderator role is required")
        return view(*args, **kwargs)

    vars(authenticate)["access_level"] = access_level
    documented_view: View = Blueprint.doc(security=security)(authenticate)
    return documented_view


def _find_request_session() -> AuthSession | None:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        return None
    return find_session(authorization.token)
