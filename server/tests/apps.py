"""Applications with fakes for every service except PostgreSQL."""

from contextlib import contextmanager

from flask import has_app_context
from flask.testing import FlaskClient
from flask_migrate import upgrade

from dev.server.mailer import FakeMailer
from dev.server.photo_storage import FakePhotoStorage
from dev.server.push_gateway import FakePushGateway
from dev.server.settings import build_dev_settings
from tests.database import create_test_database
from varco import create_app
from varco.adapters import Adapters
from varco.extensions import db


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


@contextmanager
def open_app(database_url, photo_directory):
    """Yield an application that pushes no context, and close its connections afterwards."""
    app = create_app(build_dev_settings(database_url), create_fake_adapters(photo_directory))
    app.test_client_class = IsolatedClient
    yield app
    with app.app_context():
        db.engine.dispose()


@contextmanager
def open_migrated_app(database_name, photo_directory):
    with (
        create_test_database(database_name) as database_url,
        open_app(database_url, photo_directory) as app,
    ):
        with app.app_context():
            upgrade()
        yield app
