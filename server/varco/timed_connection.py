"""A psycopg2 connection whose calls fail when PostgreSQL does not answer in time.

libpq has no read timeout, and its TCP settings miss a peer that acknowledges packets but never
answers. A watchdog thread shuts down the socket of an overdue call, which then raises
OperationalError. psycopg2's wait callback could do the same, but it holds the GIL while it sends
and makes libpq ignore connect_timeout.
"""

import logging
import os
import socket
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from functools import cache
from threading import Thread
from typing import Any

from psycopg2 import InterfaceError, extensions

WATCHDOG_INTERVAL_SECONDS = 0.25

logger = logging.getLogger(__name__)

_deadlines_by_connection: dict["TimedConnection", float] = {}


class TimedConnection(extensions.connection):
    def __init__(self, dsn: str, *, timeout_seconds: float) -> None:
        super().__init__(dsn)
        self.timeout_seconds = timeout_seconds
        self.cursor_factory = TimedCursor
        _start_watchdog(os.getpid())

    def commit(self) -> None:
        with _enforce_timeout(self):
            super().commit()

    def rollback(self) -> None:
        with _enforce_timeout(self):
            super().rollback()


class TimedCursor(extensions.cursor):
    connection: TimedConnection

    def execute(self, query: Any, vars: Any = None) -> None:
        with _enforce_timeout(self.connection):
            super().execute(query, vars)

    def executemany(self, query: Any, vars_list: Any) -> None:
        with _enforce_timeout(self.connection):
            super().executemany(query, vars_list)


@contextmanager
def _enforce_timeout(connection: TimedConnection) -> Iterator[None]:
    _deadlines_by_connection[connection] = time.monotonic() + connection.timeout_seconds
    try:
        yield
    finally:
        _deadlines_by_connection.pop(connection, None)


@cache
def _start_watchdog(process_id: int) -> None:
    """Start one thread per `process_id`, since a forked worker inherits no threads."""
    Thread(target=_run_watchdog, name=f"database-watchdog-{process_id}", daemon=True).start()


def _run_watchdog() -> None:
    while True:
        time.sleep(WATCHDOG_INTERVAL_SECONDS)
        for connection, deadline in _deadlines_by_connection.copy().items():
            if deadline < time.monotonic():
                _shut_down_socket(connection)


def _shut_down_socket(connection: TimedConnection) -> None:
    # Either error means that the connection closed in the meantime.
    with suppress(InterfaceError, OSError):
        with socket.socket(fileno=os.dup(connection.fileno())) as duplicate_socket:
            duplicate_socket.shutdown(socket.SHUT_RDWR)
        logger.error("PostgreSQL did not answer within %s s", connection.timeout_seconds)
