from celery import shared_task
from sqlalchemy import delete

from varco.auth.models import AuthSession, SignInCode
from varco.clock import get_current_time
from varco.extensions import db


@shared_task
def delete_expired_credentials() -> None:
    """Delete expired sign-in codes, and expired sessions with their device tokens."""
    current_time = get_current_time()
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at < current_time))
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at < current_time))
    db.session.commit()
