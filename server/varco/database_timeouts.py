"""The database timeouts of the API and the worker. Commands and migrations have none."""

from functools import partial
from typing import Any

from flask import Flask
from sqlalchemy import event

from varco.extensions import db
from varco.timed_connection import TimedConnection

# With a failed ping and a failed reconnection, a request ends within the app's 10 s timeout.
REQUEST_STATEMENT_TIMEOUT_SECONDS = 4
# The monthly reminder inserts a row for every member in one statement.
TASK_STATEMENT_TIMEOUT_SECONDS = 120
# Lets a responsive server cancel the statement first. It would otherwise keep its locks.
RESPONSE_MARGIN_SECONDS = 1
# Releases the locks of an unreachable client. An upload can idle for the app's 120 s timeout.
IDLE_TRANSACTION_TIMEOUT_SECONDS = 150


def enable_database_timeouts(app: Flask, statement_timeout_seconds: float) -> None:
    """Call before the first connection of `app`."""
    with app.app_context():
        engine = db.engine

    @event.listens_for(engine, "do_connect")
    def set_connection_factory(
        _dialect: object, _record: object, _arguments: object, parameters: dict[str, Any]
    ) -> None:
        parameters["connection_factory"] = partial(
            TimedConnection, timeout_seconds=statement_timeout_seconds + RESPONSE_MARGIN_SECONDS
        )

    @event.listens_for(engine, "connect")
    def set_session_timeouts(connection: TimedConnection, _record: object) -> None:
        with connection.cursor() as cursor:
            cursor.execute(
                "SET statement_timeout = %s; SET idle_in_transaction_session_timeout = %s",
                (f"{statement_timeout_seconds}s", f"{IDLE_TRANSACTION_TIMEOUT_SECONDS}s"),
            )
        connection.commit()
