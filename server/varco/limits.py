"""Rate limits, over a moving window. Each function counts one use or raises a 429.

Flask-Limiter identifies a `with limiter.limit(...)` block by its source line, and all threads share
that entry. So each limit has its own line, and its key comes from the request context, never from
a closure.
"""

from flask import current_app, g

from varco.auth.decorators import get_current_user
from varco.auth.digests import compute_digest
from varco.extensions import limiter

REVIEW_LIMIT = "20 per 24 hours"
REPORT_LIMIT = "10 per 24 hours"
UPLOAD_LIMIT = "30 per minute"


def get_member_key() -> str:
    return str(get_current_user().id)


def consume_review_quota() -> None:
    with limiter.limit(REVIEW_LIMIT, key_func=get_member_key):
        pass


def consume_report_quota() -> None:
    with limiter.limit(REPORT_LIMIT, key_func=get_member_key):
        pass


def consume_upload_quota() -> None:
    with limiter.limit(UPLOAD_LIMIT, key_func=get_member_key):
        pass


def consume_sign_in_quota(email: str) -> None:
    # The key is a digest, since it reaches Redis and the limiter's log.
    g.address_key = compute_digest(email)
    with limiter.limit(current_app.config["SIGN_IN_LIMIT_PER_CLIENT"]):
        pass
    with limiter.limit(
        current_app.config["SIGN_IN_LIMIT_PER_ADDRESS"], key_func=lambda: g.address_key
    ):
        pass
