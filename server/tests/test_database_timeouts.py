import pytest
from psycopg2.errors import QueryCanceled
from sqlalchemy import exc, func, select, text

from tests.apps import open_app
from tests.database import get_server_address, route_to_loopback_port
from tests.tcp_proxy import Fault, TcpProxy
from varco.database_timeouts import enable_database_timeouts
from varco.extensions import db

STATEMENT_TIMEOUT_SECONDS = 0.5


@pytest.fixture
def proxy(session_app):
    with session_app.app_context():
        address = get_server_address(db.engine)
    with TcpProxy(address) as tcp_proxy:
        yield tcp_proxy


@pytest.fixture
def timed_app(session_app, proxy, tmp_path):
    database_url = route_to_loopback_port(session_app.config["DATABASE_URL"], proxy.port)
    with open_app(database_url, tmp_path) as app:
        enable_database_timeouts(app, STATEMENT_TIMEOUT_SECONDS)
        with app.app_context():
            yield app


@pytest.mark.usefixtures("timed_app")
@pytest.mark.parametrize(
    "call_database",
    [
        lambda connection: connection.execute(select(1)),
        lambda connection: connection.execute(text("SELECT :value"), [{"value": 1}, {"value": 2}]),
        lambda connection: connection.commit(),
        lambda connection: connection.rollback(),
    ],
    ids=["execute", "executemany", "commit", "rollback"],
)
def test_unanswered_call_fails(proxy, call_database):
    with db.engine.connect() as connection:
        connection.execute(select(1))

        with proxy.inject_fault(Fault.HUNG), pytest.raises(exc.OperationalError):
            call_database(connection)


@pytest.mark.usefixtures("timed_app")
def test_server_cancels_a_slow_statement():
    with pytest.raises(exc.OperationalError) as raised:
        db.session.execute(select(func.pg_sleep(60)))

    assert isinstance(raised.value.orig, QueryCanceled)


@pytest.mark.usefixtures("timed_app")
def test_timeout_applies_to_each_statement_and_not_to_their_sum():
    backend_pid = db.session.scalar(select(func.pg_backend_pid()))

    for _ in range(40):
        db.session.execute(select(func.pg_sleep(STATEMENT_TIMEOUT_SECONDS / 10)))

    assert db.session.scalar(select(func.pg_backend_pid())) == backend_pid


@pytest.mark.usefixtures("timed_app")
def test_idle_transaction_timeout_outlasts_a_rollback():
    db.session.execute(select(1))

    db.session.rollback()

    assert db.session.scalar(text("SHOW idle_in_transaction_session_timeout")) == "150s"


@pytest.mark.usefixtures("app")
def test_commands_have_no_statement_timeout():
    assert db.session.scalar(text("SHOW statement_timeout")) == "0"
