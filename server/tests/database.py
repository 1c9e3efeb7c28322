"""Test databases, on the server that DATABASE_URL names."""

import os
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from sqlalchemy import text
from sqlalchemy_utils import create_database, database_exists, drop_database

from dev.server.settings import get_database_url
from varco.extensions import Base, db

LOCK_TIMEOUT_SECONDS = 60


@contextmanager
def create_test_database(name):
    """Yield the URL of an empty database that belongs to this pytest worker."""
    url = get_database_url(f"_{name}_{os.environ.get('PYTEST_XDIST_WORKER', 'main')}")
    if database_exists(url):
        drop_database(url)
    create_database(url, template="template0")
    # Test data need not survive a crash, so a commit does not wait for the disk.
    yield url.update_query_dict({"options": "-c synchronous_commit=off"})
    drop_database(url)


def get_server_address(engine):
    """Return the server's (host, port) pair, or the path of its Unix socket."""
    with engine.connect() as connection:
        info = connection.connection.dbapi_connection.info
        is_unix_socket = info.host.startswith("/")
        return f"{info.host}/.s.PGSQL.{info.port}" if is_unix_socket else (info.host, info.port)


def route_to_loopback_port(database_url, port):
    return database_url.set(host="127.0.0.1", port=port).difference_update_query(["host", "port"])


def delete_all_rows():
    db.session.rollback()
    tables = reversed(Base.metadata.sorted_tables)
    db.session.execute(text(";".join(f'DELETE FROM "{table.name}"' for table in tables)))
    db.session.commit()
    db.session.expunge_all()


def wait_for_lock():
    """Return once another connection waits for a lock that this session holds."""
    statement = text(
        "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))"
    )
    deadline = time.monotonic() + LOCK_TIMEOUT_SECONDS
    while not db.session.scalar(statement):
        assert time.monotonic() < deadline, "No connection waited for a lock"


def commit_while_blocking(app, function):
    """Call `function` in a thread, commit once it waits for this session, and return its result."""

    def call_in_context():
        with app.app_context():
            return function()

    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(call_in_context)
        try:
            wait_for_lock()
        finally:
            db.session.commit()
        return future.result(LOCK_TIMEOUT_SECONDS)
