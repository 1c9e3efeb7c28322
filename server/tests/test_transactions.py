import pytest
from sqlalchemy import select

from varco.extensions import db
from varco.transactions import commit_transaction, run_after_commit

pytestmark = pytest.mark.usefixtures("app")


def test_callback_runs_once_after_the_commit():
    observed_states = []
    db.session.execute(select(1))
    run_after_commit(lambda: observed_states.append(db.session().in_transaction()))

    commit_transaction()
    commit_transaction()

    assert observed_states == [False]


def test_rollback_discards_the_callback():
    calls = []
    db.session.execute(select(1))
    run_after_commit(lambda: calls.append("discarded"))

    db.session.rollback()
    commit_transaction()

    assert calls == []


def test_failed_callback_does_not_stop_the_next():
    calls = []
    run_after_commit(lambda: 1 / 0)
    run_after_commit(lambda: calls.append("second"))

    commit_transaction()

    assert calls == ["second"]
