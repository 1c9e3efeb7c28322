import logging

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DataError

from varco.extensions import db
from varco.logs import RedactingFormatter

SEARCH_TEXT = "via roma"


def format_record(message, error=None):
    exception_info = (type(error), error, error.__traceback__) if error else None
    record = logging.makeLogRecord({"msg": message, "exc_info": exception_info})
    return RedactingFormatter().format(record)


@pytest.fixture
def database_error(app):
    """An error whose message quotes a statement parameter."""
    with pytest.raises(DataError, match=SEARCH_TEXT) as error_info:
        db.session.execute(text("SELECT CAST(:value AS integer)"), {"value": SEARCH_TEXT})
    return error_info.value


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("Error handling GET /search?q=via+roma", "Error handling GET /search?[query]"),
        ("Invalid request from ip=192.0.2.1: Invalid HTTP Version: 'roma'", "Invalid request"),
        ("Refused anna.rossi+varco@example.org today", "Refused [email] today"),
        ("GET /anna@example.org 404", "GET /[email] 404"),
        ("celery@worker1 ready.", "celery@worker1 ready."),
        ("Connected to redis://:**@127.0.0.1:6379", "Connected to redis://:**@127.0.0.1:6379"),
    ],
)
def test_message_omits_only_personal_data(message, expected):
    assert format_record(message) == expected


def test_traceback_omits_sql_parameters(database_error):
    assert SEARCH_TEXT not in format_record("Request failed", database_error)


def test_message_that_quotes_its_exception_omits_sql_parameters(database_error):
    line = format_record(f"Task raised {database_error!r}", database_error).splitlines()[0]

    assert line == "Task raised DataError"


def test_traceback_names_the_cause_and_its_sqlstate(database_error):
    line = format_record("Request failed", database_error).splitlines()[-1]

    assert line == "psycopg2.errors.InvalidTextRepresentation pgcode=22P02"
