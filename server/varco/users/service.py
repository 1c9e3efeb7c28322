"""Accounts and profiles."""

from collections.abc import Mapping

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from varco.auth.models import AuthSession
from varco.clock import get_current_time
from varco.errors import NotFoundError, UnauthorizedError
from varco.extensions import db
from varco.pasted_text import normalize_pasted_text
from varco.transactions import commit_transaction
from varco.users.models import Locale, Role, User


def normalize_email(email: str) -> str:
    return normalize_pasted_text(email).strip().lower()


def get_or_create_user(email: str, locale: Locale = Locale.EN) -> User:
    """Return the account of `email`, with `locale` as its language. The caller commits."""
    return db.session.scalars(
        insert(User)
        .values(email=normalize_email(email), locale=locale)
        .on_conflict_do_update(index_elements=[User.email], set_={"locale": locale})
        .returning(User)
        .execution_options(populate_existing=True)
    ).one()


def lock_user(user: User) -> None:
    """Serialize one member's writes, and refuse them once the account is deleted or suspended."""
    locked_user = db.session.get(
        User, user.id, with_for_update={"key_share": True}, populate_existing=True
    )
    if locked_user is None or locked_user.suspended_at is not None:
        raise UnauthorizedError


def update_profile(user: User, changes: Mapping[str, object]) -> User:
    """Apply `changes`, by column name. The first display name also accepts the terms."""
    lock_user(user)
    for name, value in changes.items():
        setattr(user, name, value)
    if user.display_name is not None and user.terms_accepted_at is None:
        user.terms_accepted_at = get_current_time()
    commit_transaction()
    return user


def set_role(email: str, role: Role) -> None:
    _get_user_by_email(email).role = role
    commit_transaction()


def suspend_user(email: str) -> None:
    """Revoke every token of the account and refuse its sign-in. Its reviews stay."""
    user = _get_user_by_email(email)
    user.suspended_at = user.suspended_at or get_current_time()
    db.session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
    commit_transaction()


def unsuspend_user(email: str) -> None:
    _get_user_by_email(email).suspended_at = None
    commit_transaction()


def _get_user_by_email(email: str) -> User:
    user = db.session.scalar(select(User).where(User.email == normalize_email(email)))
    if user is None:
        raise NotFoundError(f"No account has the address {email}; it must sign in once first")
    return user
