"""Sign-in by a code sent by mail."""

import hmac
import logging
import secrets
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from varco.adapters import get_adapters
from varco.auth.code_mail import render_code_mail
from varco.auth.digests import compute_digest
from varco.auth.models import AuthSession, SignInCode
from varco.auth.tokens import create_token
from varco.clock import get_current_time
from varco.errors import ApiError, ErrorCode, FieldError, ForbiddenError
from varco.extensions import db
from varco.mail import MailError
from varco.transactions import commit_transaction
from varco.users.models import Locale, User
from varco.users.service import get_or_create_user

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SignInResult:
    token: str
    user: User


def send_code(email: str, locale: Locale) -> None:
    """Replace the pending code of `email` and mail the new one."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_digest": _compute_code_digest(email, code),
        "locale": locale,
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    commit_transaction()
    try:
        get_adapters().mailer.send(render_code_mail(email, locale, code, CODE_LIFETIME_MINUTES))
    except MailError as error:
        logger.error("Sign-in mail was not sent: %s", error)
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            ErrorCode.MAIL_UNAVAILABLE,
            "The mail server did not accept the message",
        ) from None


def verify_code(email: str, code: str) -> SignInResult:
    # The row lock makes concurrent attempts count one by one.
    pending_code = db.session.get(SignInCode, email, with_for_update=True)
    if (
        pending_code is None
        or pending_code.expires_at <= get_current_time()
        or pending_code.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        message = "code has expired, was used or had too many attempts; request a new one"
        raise FieldError("code", message, ErrorCode.EXPIRED_CODE)
    if not hmac.compare_digest(pending_code.code_digest, _compute_code_digest(email, code)):
        pending_code.attempt_count += 1
        commit_transaction()
        raise FieldError("code", "code does not match the latest one sent", ErrorCode.INVALID_CODE)

    user = get_or_create_user(email, pending_code.locale)
    if user.suspended_at is not None:
        raise ForbiddenError("The account is suspended", ErrorCode.ACCOUNT_SUSPENDED)
    db.session.delete(pending_code)
    return SignInResult(create_token(user), user)


def delete_session(session: AuthSession) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == session.id))
    commit_transaction()


def _compute_code_digest(email: str, code: str) -> str:
    return compute_digest(f"{email} {code}")
