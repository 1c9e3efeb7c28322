import pytest
from flask import has_app_context
from flask.testing import FlaskClient
from flask_migrate import upgrade

from dev.server.mailer import FakeMailer
from dev.server.photo_storage import FakePhotoStorage
from dev.server.push_gateway import FakePushGateway
from dev.server.settings import build_dev_settings
from tests.database import create_test_database, delete_all_rows
from varco import create_app
from varco.adapters import Adapters
from varco.extensions import db, limiter


class IsolatedClient(FlaskClient):
    """Gives each request its own application context and database session, as in production."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        if has_app_context():
            db.session.expire_all()
        return response


def create_fake_adapters(photo_directory):
    return Adapters(FakeMailer(), FakePhotoStorage(photo_directory), FakePushGateway())


@pytest.fixture(scope="session")
def session_app(tmp_path_factory):
    """The application on a migrated database. It pushes no context and deletes no rows."""
    with create_test_database("test") as database_url:
        adapters = create_fake_adapters(tmp_path_factory.mktemp("photos"))
        app = create_app(build_dev_settings(database_url), adapters)
        app.test_client_class = IsolatedClient
        with app.app_context():
            upgrade()
        yield app
        with app.app_context():
            db.engine.dispose()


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
