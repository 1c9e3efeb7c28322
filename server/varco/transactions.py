"""The end of a transaction: its commit, the side effects that follow, and clean-up."""

import logging
from collections.abc import Callable
from contextlib import suppress

from sqlalchemy import event, exc
from sqlalchemy.orm import Session

from varco.extensions import db

logger = logging.getLogger(__name__)

CALLBACKS_KEY = "after_commit_callbacks"


def run_after_commit(callback: Callable[[], object]) -> None:
    """Register `callback` for the next `commit_transaction`. A rollback discards it."""
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


def commit_transaction() -> None:
    """Commit, then run the callbacks. A failed callback is logged, since the write succeeded."""
    db.session.commit()
    for callback in db.session.info.pop(CALLBACKS_KEY, []):
        try:
            callback()
        except Exception:
            logger.exception("After-commit callback failed")


def close_session(error: BaseException | None) -> None:
    """Close the session at teardown, where a lost connection would void a finished response."""
    with suppress(exc.OperationalError, exc.InterfaceError):
        db.session.close()


@event.listens_for(db.session, "after_rollback")
def _discard_callbacks(session: Session) -> None:
    session.info.pop(CALLBACKS_KEY, None)
