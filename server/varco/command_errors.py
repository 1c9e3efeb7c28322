from collections.abc import Iterator
from contextlib import contextmanager

import click
import psycopg2
from psycopg2.errors import UndefinedTable
from sqlalchemy.exc import InterfaceError, OperationalError, ProgrammingError


@contextmanager
def report_command_errors(*error_classes: type[Exception]) -> Iterator[None]:
    """End an operator command with one line on a database failure or one of `error_classes`."""
    try:
        yield
    except error_classes as error:
        raise click.ClickException(str(error)) from error
    # COPY uses psycopg2's cursor, whose errors SQLAlchemy does not wrap.
    except (OperationalError, InterfaceError, psycopg2.OperationalError) as error:
        reason = str(getattr(error, "orig", error)).splitlines()[0]
        raise click.ClickException(f"The database at DATABASE_URL failed: {reason}") from error
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        message = "The database lacks a table; run `flask db upgrade` first"
        raise click.ClickException(message) from error
