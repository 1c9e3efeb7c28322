"""Creates the development database."""

from sqlalchemy import URL
from sqlalchemy.exc import DBAPIError
from sqlalchemy_utils import create_database, database_exists, drop_database


def prepare_database(url: URL, *, should_recreate: bool) -> None:
    """Create the database if it is missing. Exit with one line if the server refuses."""
    try:
        if should_recreate and database_exists(url):
            drop_database(url)
        if not database_exists(url):
            create_database(url, template="template0")
    except DBAPIError as error:
        reason = str(error.orig).strip().splitlines()[0]
        address = url.set(drivername="postgresql")
        raise SystemExit(f"Cannot use DATABASE_URL ({address}): {reason}") from None
