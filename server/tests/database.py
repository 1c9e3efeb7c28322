"""Test databases, on the server that DATABASE_URL names."""

import os
from contextlib import contextmanager

from sqlalchemy import text
from sqlalchemy_utils import create_database, database_exists, drop_database

from dev.server.settings import get_database_url
from varco.extensions import Base, db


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


def delete_all_rows():
    db.session.rollback()
    tables = reversed(Base.metadata.sorted_tables)
    db.session.execute(text(";".join(f'DELETE FROM "{table.name}"' for table in tables)))
    db.session.commit()
    db.session.expunge_all()
