import gc

import pytest

from tests.apps import create_fake_adapters, open_migrated_app
from tests.database import delete_all_rows
from varco.extensions import limiter


def pytest_collection_finish():
    """Exempt the imported modules from garbage collection, which would rescan them throughout."""
    gc.freeze()


@pytest.fixture(scope="session")
def session_app(tmp_path_factory):
    """The application on a migrated database. It pushes no context and deletes no rows."""
    with open_migrated_app("test", tmp_path_factory.mktemp("photos")) as app:
        yield app


@pytest.fixture
def app(session_app, tmp_path):
    """The application with a pushed context and new fakes. All rows are deleted afterwards."""
    session_app.extensions["adapters"] = create_fake_adapters(tmp_path / "photos")
    with session_app.app_context():
        yield session_app
        delete_all_rows()
        limiter.reset()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def mailer(app):
    return app.extensions["adapters"].mailer


@pytest.fixture
def photo_storage(app):
    return app.extensions["adapters"].photo_storage


@pytest.fixture
def push_gateway(app):
    return app.extensions["adapters"].push_gateway
